import { clamp } from 'es-toolkit'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, useTheme } from 'react-native-paper'
import { LabelledSlider } from '../../components/controls/LabelledSlider'
import { ToggleRow } from '../../components/controls/ToggleRow'
import type { Field } from '../../components/form/useField'
import { useLastValue } from '../../components/form/useLastValue'
import { Muted } from '../../components/layout/Muted'
import { Panel } from '../../components/layout/Panel'
import { GUTTER } from '../../context/theme'
import { DARK_LEVELS } from '../../domain/accessories/setup'
import { describeLightLevel } from './describeAccessory'

const MARKER_WIDTH = 72

/** The track of a slider ends this far from its edges. */
const TRACK_INSET = 14

/** The threshold of "only when dark", with the present light level marked on its track. */
export function DarknessField({
    lightLevel,
    value,
    onChange,
}: Readonly<
    Field<number | null> & { lightLevel: number | null }
>): ReactElement {
    const { t } = useTranslation()
    const lastLevel = useLastValue(value) ?? DARK_LEVELS.default

    return (
        <Panel>
            <ToggleRow
                title={t('accessories.editor.onlyWhenDark')}
                leading="weather-night"
                value={value !== null}
                onChange={(isOn) => {
                    onChange(isOn ? lastLevel : null)
                }}
            />
            {value !== null && (
                <View style={styles.threshold}>
                    <LabelledSlider
                        name={t('accessories.editor.threshold')}
                        value={value}
                        min={DARK_LEVELS.min}
                        max={DARK_LEVELS.max}
                        step={500}
                        describe={(level) => describeLightLevel(level, t)}
                        onChange={onChange}
                    />
                    {lightLevel !== null && (
                        <>
                            <Marker level={lightLevel} />
                            <Muted>
                                {t(
                                    `accessories.editor.${lightLevel <= value ? 'isDark' : 'isBright'}`,
                                    { lux: describeLightLevel(lightLevel, t) },
                                )}
                            </Muted>
                        </>
                    )}
                </View>
            )}
        </Panel>
    )
}

function Marker({ level }: Readonly<{ level: number }>): ReactElement {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const { min, max } = DARK_LEVELS
    const share = clamp((level - min) / (max - min), 0, 1)

    return (
        <View aria-hidden style={styles.track}>
            <View style={{ flex: share }} />
            <View style={styles.marker}>
                <Icon
                    source="triangle"
                    size={10}
                    color={colors.onSurfaceVariant}
                />
                <Muted variant="labelSmall">{t('accessories.fact.now')}</Muted>
            </View>
            <View style={{ flex: 1 - share }} />
        </View>
    )
}

const styles = StyleSheet.create({
    threshold: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
    track: {
        flexDirection: 'row',
        marginHorizontal: TRACK_INSET - MARKER_WIDTH / 2,
        marginTop: -12,
        marginBottom: 8,
        pointerEvents: 'none',
    },
    marker: { width: MARKER_WIDTH, alignItems: 'center' },
})
