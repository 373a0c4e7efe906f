import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useAppSelector } from '../../context/RuntimeProvider'
import { GUTTER } from '../../context/theme'
import { useRun } from '../../hooks/useRun'
import { selectIsReadOnly } from '../../store/core/connection/selectors'
import {
    setScenePlaying,
    setSceneSpeed,
    setSmartSceneActive,
} from '../../store/features/dynamicScenes/play'
import type {
    DynamicScene,
    SmartScene,
} from '../../store/features/dynamicScenes/selectors'
import { AppIconButton } from '../controls/AppIconButton'
import { LabelledSlider } from '../controls/LabelledSlider'
import { ToggleRow } from '../controls/ToggleRow'
import { Row } from '../layout/Row'
import { screenColor, xyToHex } from '../light/screenColor'
import { Swatch } from '../light/Swatch'

const MORNING_TO_EVENING = [200, 330, 500].map((ct) => screenColor({ ct }))

export function DynamicSceneRow({
    scene,
}: Readonly<{ scene: DynamicScene }>): ReactElement {
    const { t } = useTranslation()
    const run = useRun()
    const isReadOnly = useAppSelector(selectIsReadOnly)
    const { name, group, palette, speed, isPlaying } = scene

    return (
        <View>
            <Row
                title={name}
                detail={
                    isPlaying
                        ? t('dynamicScenes.playing', { place: group.name })
                        : undefined
                }
                leading={<Swatch colors={palette.map(xyToHex)} size={36} />}
                controls={
                    <AppIconButton
                        icon={
                            isPlaying
                                ? 'stop-circle-outline'
                                : 'play-circle-outline'
                        }
                        name={t(
                            isPlaying
                                ? 'dynamicScenes.stopNamed'
                                : 'dynamicScenes.playNamed',
                            { name },
                        )}
                        disabled={isReadOnly}
                        onPress={() =>
                            void run(setScenePlaying(scene, !isPlaying))
                        }
                    />
                }
            />
            {isPlaying && (
                <View style={styles.speed}>
                    <LabelledSlider
                        name={t('dynamicScenes.speed')}
                        value={Math.round(speed * 100)}
                        min={0}
                        max={100}
                        describe={(percent) => t('lights.percent', { percent })}
                        disabled={isReadOnly}
                        onChange={(percent) =>
                            void run(setSceneSpeed(scene, percent / 100))
                        }
                    />
                </View>
            )}
        </View>
    )
}

export function SmartSceneRow({
    scene,
}: Readonly<{ scene: SmartScene }>): ReactElement {
    const { t } = useTranslation()
    const run = useRun()
    const isReadOnly = useAppSelector(selectIsReadOnly)

    return (
        <ToggleRow
            title={scene.name}
            detail={t('dynamicScenes.smart', { place: scene.group.name })}
            leading={
                <Swatch
                    colors={MORNING_TO_EVENING}
                    icon="sun-clock-outline"
                    size={36}
                />
            }
            value={scene.isActive}
            disabled={isReadOnly}
            onChange={(isActive) =>
                void run(setSmartSceneActive(scene, isActive))
            }
        />
    )
}

const styles = StyleSheet.create({
    speed: { paddingHorizontal: GUTTER },
})
