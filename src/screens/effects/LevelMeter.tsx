import { clamp, range } from 'es-toolkit'
import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    type SharedValue,
} from 'react-native-reanimated'
import { useAppDispatch } from '../../context/RuntimeProvider'
import { GUTTER } from '../../context/theme'
import { followMeter } from '../../store/effects/meter'

const BAR_COUNT = 28
const QUIETEST_DB = -60

interface Bar {
    /** From 0 to 1. */
    height: number
    isBeat: boolean
}

/** The card's artwork until the microphone has been heard. */
const RESTING_BARS: Bar[] = range(BAR_COUNT).map((index) => ({
    height:
        (0.95 - 0.2 * (index % 4)) *
        (0.55 + 0.45 * Math.sin((index / BAR_COUNT) * Math.PI)),
    isBeat: index % 4 === 0,
}))

/** The last second and a half of sound, with the beats at full strength. A reading renders nothing. */
export function LevelMeter({
    palette,
}: Readonly<{ palette: string[] }>): ReactElement {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const bars = useSharedValue(RESTING_BARS)

    useEffect(() => {
        let latest = RESTING_BARS
        return dispatch(
            followMeter(({ levelDb, isBeat }) => {
                latest = [
                    ...latest.slice(1),
                    {
                        height: clamp(1 - levelDb / QUIETEST_DB, 0.04, 1),
                        isBeat,
                    },
                ]
                bars.set(latest)
            }),
        )
    }, [bars, dispatch])

    return (
        <View
            accessible
            role="img"
            aria-label={t('effects.music.meter')}
            style={styles.meter}
        >
            {range(BAR_COUNT).map((index) => (
                <MeterBar
                    key={index}
                    index={index}
                    bars={bars}
                    color={
                        palette[
                            Math.floor((index * palette.length) / BAR_COUNT)
                        ]
                    }
                />
            ))}
        </View>
    )
}

function MeterBar({
    index,
    bars,
    color,
}: Readonly<{
    index: number
    bars: SharedValue<Bar[]>
    color?: string
}>): ReactElement {
    const level = useAnimatedStyle(() => {
        const bar = bars.get()[index]
        return {
            opacity: bar?.isBeat ? 1 : 0.5,
            transform: [{ scaleY: bar?.height ?? 0 }],
        }
    })
    return (
        <Animated.View
            style={[styles.bar, { backgroundColor: color }, level]}
        />
    )
}

const styles = StyleSheet.create({
    meter: { flex: 1, flexDirection: 'row', gap: 5, padding: GUTTER },
    bar: { flex: 1, borderRadius: 4 },
})
