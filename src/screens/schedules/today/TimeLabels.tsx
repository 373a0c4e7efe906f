import { clamp } from 'es-toolkit'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, useTheme } from 'react-native-paper'
import { Muted } from '../../../components/layout/Muted'
import { useAppSelector } from '../../../context/RuntimeProvider'
import { MAX_HEADER_SCALE } from '../../../context/theme'
import type { TimeSpan } from '../../../domain/plan/lanes'
import { wallTimeAt } from '../../../domain/time/wallTime'
import { useFormats } from '../../../hooks/useFormats'
import { selectZone } from '../../../store/core/bridgeResources/calendar'
import { percent, shareOf } from './chartGeometry'

const LABEL_WIDTH = 96
/** No label is centred nearer to an end than this share of the day, so none is cut off. */
const MARGIN = 0.09

interface Props {
    day: TimeSpan
    labels: { at: number; icon?: string }[]
}

/** Times along a day's track, each centred on its place. */
export function TimeLabels({ day, labels }: Readonly<Props>): ReactElement {
    const { colors } = useTheme()
    const formats = useFormats()
    const zone = useAppSelector(selectZone)

    return (
        <View style={styles.labels}>
            {labels.map(({ at, icon }) => (
                <View
                    key={at}
                    style={[
                        styles.label,
                        {
                            left: percent(
                                clamp(shareOf(at, day), MARGIN, 1 - MARGIN),
                            ),
                        },
                    ]}
                >
                    {icon !== undefined && (
                        <Icon source={icon} size={16} color={colors.primary} />
                    )}
                    <Muted
                        variant="labelSmall"
                        maxFontSizeMultiplier={MAX_HEADER_SCALE}
                    >
                        {formats.time(wallTimeAt(at, zone).time)}
                    </Muted>
                </View>
            ))}
        </View>
    )
}

const styles = StyleSheet.create({
    labels: { height: 20 },
    label: {
        position: 'absolute',
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 3,
        width: LABEL_WIDTH,
        marginLeft: -LABEL_WIDTH / 2,
    },
})
