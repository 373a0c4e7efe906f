import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Avatar, useTheme } from 'react-native-paper'
import { AppIconButton } from '../../components/controls/AppIconButton'
import { Panel } from '../../components/layout/Panel'
import { Row } from '../../components/layout/Row'
import { useAppDispatch } from '../../context/RuntimeProvider'
import { wakeUpCardDismissed } from '../../store/core/preferences/preferencesSlice'

export function WakeUpCard(): ReactElement {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const router = useRouter()
    const dispatch = useAppDispatch()

    return (
        <Panel>
            <Row
                isProminent
                isDense
                title={t('lights.wakeUpTitle')}
                detail={t('lights.wakeUpText')}
                leading={
                    <Avatar.Icon
                        icon="weather-sunset-up"
                        size={36}
                        color={colors.onPrimaryContainer}
                        style={{ backgroundColor: colors.primaryContainer }}
                    />
                }
                controls={
                    <AppIconButton
                        icon="close"
                        name={t('lights.wakeUpDismiss')}
                        onPress={() => dispatch(wakeUpCardDismissed())}
                    />
                }
                onPress={() => {
                    router.push({
                        pathname: '/alarm',
                        params: { start: 'wakeUp' },
                    })
                }}
            />
        </Panel>
    )
}
