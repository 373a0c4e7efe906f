import { isEqual } from 'es-toolkit'
import { LinearGradient } from 'expo-linear-gradient'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { FadeIn, useReducedMotion } from 'react-native-reanimated'

const FADE_MS = 240

/** Fills its parent with a gradient, and fades to new colours unless motion is reduced. */
export function FadingGradient({
    colors,
}: Readonly<{ colors: string[] }>): ReactElement {
    const isMotionReduced = useReducedMotion()
    const [shown, setShown] = useState({ previous: colors, current: colors })
    if (!isEqual(shown.current, colors))
        setShown({ previous: shown.current, current: colors })

    if (isMotionReduced) return <Gradient colors={colors} />
    return (
        <>
            <Gradient colors={shown.previous} />
            {shown.current !== shown.previous && (
                <Animated.View
                    key={shown.current.join()}
                    entering={FadeIn.duration(FADE_MS)}
                    style={StyleSheet.absoluteFill}
                >
                    <Gradient colors={shown.current} />
                </Animated.View>
            )}
        </>
    )
}

function Gradient({ colors }: Readonly<{ colors: string[] }>): ReactElement {
    const [first = 'transparent', second, ...rest] = colors
    if (second === undefined)
        return (
            <View
                style={[StyleSheet.absoluteFill, { backgroundColor: first }]}
            />
        )
    return (
        <LinearGradient
            testID="gradient"
            colors={[first, second, ...rest]}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 1 }}
            style={StyleSheet.absoluteFill}
        />
    )
}
