import Slider from '@react-native-community/slider'
import { colord } from 'colord'
import { clamp } from 'es-toolkit'
import type { ReactElement, ReactNode } from 'react'
import {
    Platform,
    StyleSheet,
    View,
    type AccessibilityActionEvent,
} from 'react-native'
import { useTheme } from 'react-native-paper'
import { TOUCH_SIZE } from '../../context/theme'
import { useDrag } from '../../hooks/useDrag'

/** A screen reader crosses a long track in about this many swipes. */
const SWIPES = 20

export interface ValueSliderProps {
    name: string
    value: number
    min: number
    max: number
    step?: number
    /** The value as people read it. */
    describe: (value: number) => string
    disabled?: boolean
    /** "bare" draws no track, for a slider that lies on a picture. */
    variant?: 'active' | 'idle' | 'bare'
    /** For a slider that lies on a light's colour. */
    color?: string
    onChange: (value: number) => void
}

export function ValueSlider({
    step = 1,
    disabled = false,
    variant = 'active',
    color,
    onChange,
    ...scale
}: Readonly<ValueSliderProps>): ReactElement {
    const { colors } = useTheme()
    // The native thumb is reset only when `value` changes. Passing the dragged value
    // makes it change, so the thumb jumps back after a drag that the bridge refused.
    const { dragged, grab, move, release } = useDrag<number>(disabled)
    const themeTint =
        variant === 'idle' || disabled ? colors.outline : colors.primary
    const opacity = disabled ? 0.4 : 1
    const tint = color ? colord(color).alpha(opacity).toRgbString() : themeTint
    const restTint = color
        ? colord(color).alpha(0.25).toRgbString()
        : colors.outlineVariant

    return (
        <Adjustable
            {...scale}
            step={step}
            disabled={disabled}
            onValueChange={onChange}
        >
            <Slider
                // Remounts it: a native slider that is disabled mid-drag ignores `value`
                // from then on.
                key={String(disabled)}
                importantForAccessibility="no"
                value={dragged ?? scale.value}
                minimumValue={scale.min}
                maximumValue={scale.max}
                step={step}
                disabled={disabled}
                tapToSeek
                thumbTintColor={variant === 'bare' ? BARE_THUMB : tint}
                minimumTrackTintColor={
                    variant === 'bare' ? 'transparent' : tint
                }
                maximumTrackTintColor={
                    variant === 'bare' ? 'transparent' : restTint
                }
                style={styles.slider}
                onSlidingStart={grab}
                onValueChange={(next) => {
                    move(next)
                    onChange(next)
                }}
                onSlidingComplete={release}
            />
        </Adjustable>
    )
}

interface AdjustableProps extends Required<
    Omit<ValueSliderProps, 'variant' | 'color' | 'onChange'>
> {
    onValueChange: (value: number) => void
    children: ReactNode
}

/**
 * The element that screen readers adjust, since the slider library does not report
 * VoiceOver's swipes.
 */
function Adjustable({
    name,
    value,
    min,
    max,
    step,
    describe,
    disabled,
    onValueChange,
    children,
}: Readonly<AdjustableProps>): ReactElement {
    function swipe({ nativeEvent }: AccessibilityActionEvent): void {
        const increment =
            step * Math.max(1, Math.floor((max - min) / step / SWIPES))
        const sign = nativeEvent.actionName === 'increment' ? 1 : -1
        if (!disabled) onValueChange(clamp(value + sign * increment, min, max))
    }

    return (
        <View
            accessible
            accessibilityRole="adjustable"
            aria-label={name}
            aria-valuetext={describe(value)}
            aria-disabled={disabled}
            accessibilityActions={[
                { name: 'increment' },
                { name: 'decrement' },
            ]}
            onAccessibilityAction={swipe}
        >
            {children}
        </View>
    )
}

/** Dark in both themes, since it is drawn on the warm-to-cool gradient. */
const BARE_THUMB = '#3C332C'

const styles = StyleSheet.create({
    slider: {
        height: TOUCH_SIZE,
        // The library applies this style to a wrapper view. As a row, that stretches
        // Android's thin slider to the full height.
        flexDirection: Platform.OS === 'android' ? 'row' : 'column',
    },
})
