import { useLocalSearchParams, useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppIconButton } from '../../components/AppIconButton'
import { StatusNotices } from '../../components/connection/StatusNotices'
import { GoneScreen } from '../../components/layout/GoneScreen'
import { Notice } from '../../components/layout/Notice'
import { Screen } from '../../components/layout/Screen'
import { lightIcon } from '../../components/light/icons'
import { LiveControls } from '../../components/light/LiveControls'
import { useAppSelector } from '../../context/RuntimeProvider'
import { lightTarget } from '../../domain/target'
import { selectIsReadOnly } from '../../store/connection/selectors'
import { selectLight } from '../../store/home/selectors'
import { LampSettings } from './LampSettings'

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
            {!light.reachable && <Notice text={t('lamp.unreachable')} />}
            <LiveControls
                name={light.name}
                icon={lightIcon(light)}
                target={lightTarget(id)}
            />
            <LampSettings light={light} disabled={isReadOnly} />
        </Screen>
    )
}
