import { useLocalSearchParams, useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppIconButton } from '../../components/controls/AppIconButton'
import { StatusNotices } from '../../components/connection/StatusNotices'
import { GoneScreen } from '../../components/screen/GoneScreen'
import { Notice } from '../../components/controls/Notice'
import { Screen } from '../../components/screen/Screen'
import { lightIcon } from '../../components/light/icons'
import { LiveControls } from '../../components/light/LiveControls'
import { useAppSelector } from '../../context/RuntimeProvider'
import { lightTarget } from '../../domain/lights/target'
import { selectIsReadOnly } from '../../store/core/connection/selectors'
import { selectLight } from '../../store/core/home/selectors'
import { LightSettings } from './LightSettings'

export function LightScreen(): ReactElement {
    const { t } = useTranslation()
    const router = useRouter()
    const { id } = useLocalSearchParams<{ id: string }>()
    const light = useAppSelector((state) => selectLight(state, id))
    const isReadOnly = useAppSelector(selectIsReadOnly)
    if (!light) return <GoneScreen />

    return (
        <Screen
            title={light.name}
            actions={
                <AppIconButton
                    icon="pencil-outline"
                    name={t('common.rename')}
                    disabled={isReadOnly}
                    onPress={() => {
                        router.push({
                            pathname: '/rename-light',
                            params: { id },
                        })
                    }}
                />
            }
        >
            <StatusNotices />
            {!light.reachable && <Notice text={t('light.unreachable')} />}
            <LiveControls
                name={light.name}
                icon={lightIcon(light)}
                target={lightTarget(id)}
            />
            <LightSettings light={light} disabled={isReadOnly} />
        </Screen>
    )
}
