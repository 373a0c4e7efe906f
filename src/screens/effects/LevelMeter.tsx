import { clamp, range } from 'es-toolkit'
import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    type SharedValue,
} from 'react-native-reanimated'
import { useAppDispatch, useAppSelector } from '../../context/RuntimeProvider'
import { GUTTER } from '../../context/theme'
import { followMeter } from '../../store/features/effects/meter'
import { selectIsRunning } from '../../store/features/effects/selectors'
import { colorAlong } from './colorAlong'
import { Glow } from './Glow'

const BAR_COUNT = 30
const BAR_HEIGHT = 116
const QUIETEST_DB = -50
const GLOW_PLACES = [
    { share: 0, left: '-25%' },
    { share: 0.75, left: '20%' },
    { share: 1, left: '50%' },
] as const

interface Bar {
    /** From 0 to 1. */
    height: number
    isBeat: boolean
}

/** The card's artwork while the microphone is off. */
const RESTING_BARS: Bar[] = range(BAR_COUNT).map((index) => {
    const swell = Math.sin(((index + 0.5) / BAR_COUNT) * Math.PI)
    return {
        height: 0.08 + swell * (0.62 + 0.3 * Math.cos((index - 14) * 0.9)),
        isBeat: true,
    }
})

/** The last second and a half of sound, with the beats lit. Readings cause no React render. */
export function LevelMeter({
    palette,
}: Readonly<{ palette: string[] }>): ReactElement {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const isListening = useAppSelector((state) =>
        selectIsRunning(state, 'music'),
    )
    const bars = useSharedValue(RESTING_BARS)

    useEffect(() => {
        if (!isListening) return
        let latest = RESTING_BARS
        const unfollow = dispatch(
            followMeter(({ levelDb, isBeat }) => {
                const height = clamp(1 - levelDb / QUIETEST_DB, 0.04, 1)
                latest = [...latest.slice(1), { height, isBeat }]
                bars.set(latest)
            }),
        )
        return () => {
            unfollow()
            bars.set(RESTING_BARS)
        }
    }, [bars, dispatch, isListening])

    return (
        <View
            accessible
            role="img"
            aria-label={t('effects.music.meter')}
            style={styles.meter}
        >
            {GLOW_PLACES.map(({ share, left }) => (
                <View key={left} style={[styles.glow, { left }]}>
                    <Glow color={colorAlong(palette, share)} />
                </View>
            ))}
            {range(BAR_COUNT).map((index) => (
                <MeterBar
                    key={index}
                    index={index}
                    bars={bars}
                    color={colorAlong(palette, index / (BAR_COUNT - 1))}
                />
            ))}
        </View>
    )
}

interface BarProps {
    index: number
    bars: SharedValue<Bar[]>
    color: string
}

function MeterBar({ index, bars, color }: Readonly<BarProps>): ReactElement {
    const level = useAnimatedStyle(() => {
        const bar = bars.get()[index]
        return {
            opacity: bar?.isBeat ? 1 : 0.5,
            transform: [
                { scaleY: bar?.height ?? 0 },
                { scaleX: bar?.isBeat ? 1 : 0.6 },
            ],
        }
    })
    const tint = { backgroundColor: color, boxShadow: `0 0 12px ${color}` }
    return <Animated.View style={[styles.bar, tint, level]} />
}

const styles = StyleSheet.create({
    meter: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingHorizontal: GUTTER,
        paddingTop: GUTTER,
    },
    glow: {
        position: 'absolute',
        top: 0,
        width: '75%',
        height: '130%',
        opacity: 0.3,
    },
    bar: { width: 5, height: BAR_HEIGHT, borderRadius: 3 },
})
