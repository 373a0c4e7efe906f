import { LinearGradient } from 'expo-linear-gradient'
import { useIsFocused } from 'expo-router'
import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View, type DimensionValue } from 'react-native'
import Animated, {
    cancelAnimation,
    Easing,
    useAnimatedStyle,
    useSharedValue,
    withRepeat,
    withTiming,
    type SharedValue,
} from 'react-native-reanimated'
import { lavaStepMs, paletteIndexAt } from '../../domain/effects/lava'

const STEPS_PER_CYCLE = 4

interface Drop {
    left: DimensionValue
    size: number
    /** Its place in the cycle, from 0 to 1. */
    phase: number
}

const DROPS: Drop[] = [
    { left: '-4%', size: 118, phase: 0.1 },
    { left: '25%', size: 62, phase: 0.68 },
    { left: '38%', size: 132, phase: 0.36 },
    { left: '66%', size: 48, phase: 0.82 },
    { left: '76%', size: 104, phase: 0.55 },
]

/** Drops of wax in the palette's colours, rising and sinking at the effect's speed. */
export function LavaPreview({
    palette,
    speed,
}: Readonly<{ palette: string[]; speed: number }>): ReactElement {
    const { t } = useTranslation()
    const isFocused = useIsFocused()
    const cycle = useSharedValue(0)
    const colorAt = (step: number): string =>
        palette[paletteIndexAt(step, palette.length)] ?? ''

    // Reanimated leaves the drops still where the phone asks for reduced motion.
    useEffect(() => {
        if (!isFocused) return
        const duration = lavaStepMs(speed, 1) * STEPS_PER_CYCLE
        cycle.set(
            withRepeat(
                withTiming(cycle.get() + 1, {
                    duration,
                    easing: Easing.linear,
                }),
                -1,
            ),
        )
        return () => {
            cancelAnimation(cycle)
        }
    }, [cycle, speed, isFocused])

    return (
        <View
            accessible
            role="img"
            aria-label={t('effects.lava.preview')}
            style={styles.lamp}
        >
            <LinearGradient
                colors={['transparent', colorAt(0)]}
                style={styles.glow}
            />
            {DROPS.map((drop, index) => (
                <WaxDrop
                    key={drop.phase}
                    drop={drop}
                    cycle={cycle}
                    from={colorAt(index)}
                    to={colorAt(index + 1)}
                />
            ))}
        </View>
    )
}

interface DropProps {
    drop: Drop
    cycle: SharedValue<number>
    from: string
    to: string
}

function WaxDrop({
    drop: { left, size, phase },
    cycle,
    from,
    to,
}: Readonly<DropProps>): ReactElement {
    const motion = useAnimatedStyle(() => {
        const angle = (cycle.get() + phase) * 2 * Math.PI
        const stretch = 1 + 0.1 * Math.cos(2 * angle)
        return {
            transform: [
                { translateY: 48 * Math.sin(angle) },
                { scaleY: stretch },
                { scaleX: 1 / stretch },
            ],
        }
    })

    return (
        <Animated.View
            style={[
                styles.drop,
                { left, borderRadius: size / 2, boxShadow: `0 0 32px ${from}` },
                motion,
            ]}
        >
            <LinearGradient
                colors={[to, from]}
                style={{ width: size, height: size, borderRadius: size / 2 }}
            />
        </Animated.View>
    )
}

const styles = StyleSheet.create({
    lamp: { flex: 1, justifyContent: 'center' },
    glow: { position: 'absolute', inset: 0, opacity: 0.35 },
    drop: { position: 'absolute', opacity: 0.92 },
})
