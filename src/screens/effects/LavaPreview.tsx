import { useIsFocused } from 'expo-router'
import { useEffect, useId, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, {
    cancelAnimation,
    Easing,
    useAnimatedProps,
    useAnimatedStyle,
    useReducedMotion,
    useSharedValue,
    withRepeat,
    withTiming,
    type SharedValue,
} from 'react-native-reanimated'
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg'
import { lavaStepMs } from '../../domain/effects/lava'
import { colorAlong } from './colorAlong'
import { Glow } from './Glow'
import {
    ARTWORK_HEIGHT,
    heightOf,
    PLUMES,
    swayOf,
    waxPath,
    type Drop,
    type Plume,
} from './waxShape'

const AnimatedPath = Animated.createAnimatedComponent(Path)

const STEPS_PER_CYCLE = 7
const HEAT = '#FFF3DC'
const DROPS = PLUMES.flatMap((plume) =>
    plume.drops.map((drop) => ({ plume, drop })),
)

interface WaxProps {
    palette: string[]
    width: number
    cycle: SharedValue<number>
}

/** Wax in the palette's colours, rising and sinking at the effect's speed. */
export function LavaPreview({
    palette,
    speed,
}: Readonly<{ palette: string[]; speed: number }>): ReactElement {
    const { t } = useTranslation()
    const isFocused = useIsFocused()
    const isMotionReduced = useReducedMotion()
    const [width, setWidth] = useState(0)
    const cycle = useSharedValue(0)
    const isMoving = isFocused && !isMotionReduced && width > 0
    const wax = { palette, width, cycle }

    useEffect(() => {
        if (!isMoving) return
        const duration = lavaStepMs(speed, 1) * STEPS_PER_CYCLE
        const easing = Easing.linear
        cycle.set(
            withRepeat(withTiming(cycle.get() + 1, { duration, easing }), -1),
        )
        return () => {
            cancelAnimation(cycle)
        }
    }, [cycle, speed, isMoving])

    return (
        <View
            accessible
            role="img"
            aria-label={t('effects.lava.preview')}
            style={StyleSheet.absoluteFill}
            onLayout={({ nativeEvent }) => {
                setWidth(nativeEvent.layout.width)
            }}
        >
            {DROPS.map((place, index) => (
                <DropGlow key={index} part="halo" {...wax} {...place} />
            ))}
            <Wax {...wax} />
            {DROPS.map((place, index) => (
                <DropGlow key={index} part="core" {...wax} {...place} />
            ))}
        </View>
    )
}

function Wax({ palette, width, cycle }: Readonly<WaxProps>): ReactElement {
    const id = useId()
    const shape = useAnimatedProps(() => ({ d: waxPath(width, cycle.get()) }))
    return (
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
            <Defs>
                <LinearGradient
                    id={id}
                    gradientUnits="userSpaceOnUse"
                    x1={0.3 * width}
                    y1={1.1 * ARTWORK_HEIGHT}
                    x2={0.7 * width}
                    y2={-0.1 * ARTWORK_HEIGHT}
                >
                    {palette.map((color, index) => (
                        <Stop
                            key={index}
                            offset={index / (palette.length - 1)}
                            stopColor={color}
                        />
                    ))}
                </LinearGradient>
            </Defs>
            <AnimatedPath animatedProps={shape} fill={`url(#${id})`} />
        </Svg>
    )
}

interface DropGlowProps extends WaxProps {
    plume: Plume
    drop: Drop
    /** The halo around a drop, or its bright core. */
    part: 'halo' | 'core'
}

// A view of its own, so that its gradient is moved and not drawn again.
function DropGlow({
    palette,
    width,
    cycle,
    plume,
    drop,
    part,
}: Readonly<DropGlowProps>): ReactElement {
    const isHalo = part === 'halo'
    const size = drop.radius * (isHalo ? 5.6 : 2.2)
    const motion = useAnimatedStyle(() => {
        const y = heightOf(drop, cycle.get())
        const x = plume.x * width + swayOf(plume, y, cycle.get())
        const afloat = Math.max(0, 1 - (y / ARTWORK_HEIGHT) ** 3)
        return {
            opacity: isHalo ? 0.5 : 0.45 * afloat,
            transform: [
                { translateX: x - size / 2 },
                { translateY: y - size / 2 },
            ],
        }
    })
    return (
        <Animated.View
            style={[styles.glow, { width: size, height: size }, motion]}
        >
            <Glow
                color={isHalo ? colorAlong(palette, Math.round(plume.x)) : HEAT}
            />
        </Animated.View>
    )
}

const styles = StyleSheet.create({
    glow: { position: 'absolute' },
})
