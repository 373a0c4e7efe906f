import { useLocalSearchParams, useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StatusNotices } from '../../components/connection/StatusNotices'
import { AppIconButton } from '../../components/controls/AppIconButton'
import { Notice } from '../../components/controls/Notice'
import { Panel } from '../../components/layout/Panel'
import { BrightnessSlider } from '../../components/light/BrightnessSlider'
import { lightIcon } from '../../components/light/icons'
import { useLiveLights } from '../../components/light/useLiveLights'
import { LiveColorControls } from '../../components/lightCards/LiveColorControls'
import { PowerCard } from '../../components/lightCards/PowerCard'
import { SaveAsPresetButton } from '../../components/lightCards/SaveAsPresetButton'
import { SleepTimerPanel } from '../../components/sleepTimer/SleepTimerPanel'
import { LightEffects } from '../../components/lightEffects/LightEffects'
import { GoneScreen } from '../../components/screen/GoneScreen'
import { Screen } from '../../components/screen/Screen'
import { canChangeColor } from '../../domain/lights/lightSet'
import { lightTarget } from '../../domain/lights/target'
import { GradientPanel } from './GradientPanel'
import { LightForeignSchedules } from './LightForeignSchedules'
import { LightSchedules } from './LightSchedules'
import { LightSettings } from './LightSettings'

export function LightScreen(): ReactElement {
    const { t } = useTranslation()
    const router = useRouter()
    const { id } = useLocalSearchParams<{ id: string }>()
    const target = lightTarget(id)
    const live = useLiveLights(target)
    const {
        lights: [light],
        isReadOnly,
    } = live
    if (!light) return <GoneScreen />

    const hasColorControls = canChangeColor(light.abilities)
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
            <PowerCard
                name={light.name}
                icon={lightIcon(light)}
                live={live}
                hasBrightness={light.abilities.dims && !hasColorControls}
            />
            {hasColorControls && (
                <Panel padded>
                    <LiveColorControls live={live} />
                    <BrightnessSlider
                        state={live.state}
                        disabled={isReadOnly}
                        onChange={live.adjust}
                    />
                </Panel>
            )}
            <GradientPanel light={light} disabled={isReadOnly} />
            <LightEffects target={target} />
            <SleepTimerPanel target={target} />
            <SaveAsPresetButton target={target} mode="contained-tonal" />
            <LightSchedules lightId={id} />
            <LightForeignSchedules lightId={id} />
            <LightSettings light={light} disabled={isReadOnly} />
        </Screen>
    )
}
