import { colord } from 'colord'
import { uniqBy } from 'es-toolkit'
import { LinearGradient } from 'expo-linear-gradient'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { screenColor } from '../../../components/light/screenColor'
import { MAX_BRI, type LightState } from '../../../domain/lights/light'
import type { Lane, LitSpan, TimeSpan } from '../../../domain/plan/lanes'
import { SECOND } from '../../../domain/time/time'
import { useSkyColors } from '../useSkyColors'
import { placeIn } from './chartGeometry'

const MAX_STRIPES = 3
/** Anything shorter is far less than a pixel wide. */
const MIN_PART_MS = 10 * SECOND
const MIN_OPACITY = 0.5
const ACROSS = { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } }

function colorOf(state: LightState): string {
    const level = Math.sqrt((state.bri ?? MAX_BRI) / MAX_BRI)
    return colord(screenColor(state))
        .alpha(MIN_OPACITY + (1 - MIN_OPACITY) * level)
        .toRgbString()
}

/** When a room is lit, in the colours of its lights, and a ring where it is only switched off. */
export function LaneBars({
    lane,
    day,
}: Readonly<{
    lane: Pick<Lane, 'bars' | 'offs'>
    day: TimeSpan
}>): ReactElement {
    const { night, onNight } = useSkyColors()
    const faint = (alpha: number): string =>
        colord(onNight).alpha(alpha).toRgbString()

    return (
        <View style={styles.fill}>
            {lane.bars.map((bar) => (
                <View
                    key={bar.from}
                    style={[
                        placeIn(bar, day),
                        styles.bar,
                        { backgroundColor: night, borderColor: night },
                    ]}
                >
                    {bar.parts
                        .filter(
                            ({ from, until }) => until - from >= MIN_PART_MS,
                        )
                        .map((part) => (
                            <View key={part.from} style={placeIn(part, bar)}>
                                <Stripes part={part} />
                            </View>
                        ))}
                </View>
            ))}
            {lane.offs.map((off) => (
                <View key={off.until} style={[placeIn(off, day), styles.off]}>
                    <LinearGradient
                        {...ACROSS}
                        colors={[faint(0.7), faint(0.1)]}
                        style={styles.tail}
                    />
                    <View
                        style={[
                            styles.ring,
                            { backgroundColor: night, borderColor: onNight },
                        ]}
                    />
                </View>
            ))}
        </View>
    )
}

/** One for each colour in the room. A fade is a gradient. */
function Stripes({ part }: Readonly<{ part: LitSpan }>): ReactElement {
    const stripes = uniqBy(part.states, ([, last]) => screenColor(last)).slice(
        0,
        MAX_STRIPES,
    )
    return (
        <>
            {stripes.map(([first, last]) => (
                <LinearGradient
                    key={screenColor(last)}
                    {...ACROSS}
                    colors={[colorOf(first), colorOf(last)]}
                    style={styles.fill}
                />
            ))}
        </>
    )
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    bar: {
        minWidth: 4,
        borderWidth: StyleSheet.hairlineWidth,
        borderRadius: 5,
        overflow: 'hidden',
    },
    off: { justifyContent: 'center' },
    tail: { height: 4, borderRadius: 2 },
    ring: {
        position: 'absolute',
        right: -4,
        width: 8,
        height: 8,
        borderWidth: 1.5,
        borderRadius: 4,
    },
})
