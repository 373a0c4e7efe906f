import Slider from '@react-native-community/slider'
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
    onChange: (value: number) => void
}

export function ValueSlider({
    step = 1,
    disabled = false,
    variant = 'active',
    onChange,
    ...scale
}: Readonly<ValueSliderProps>): ReactElement {
    const { colors } = useTheme()
    // The native thumb moves only when the prop changes. Following the finger
    // makes sure that it does, also where the value ends up as it was.
    const { dragged, grab, move, release } = useDrag<number>(disabled)
    const tint =
        variant === 'idle' || disabled ? colors.outline : colors.primary

    return (
        <Adjustable
            {...scale}
            step={step}
            disabled={disabled}
            onValueChange={onChange}
        >
            <Slider
                // Disabled mid-drag, a native slider would go on ignoring its value.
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
                    variant === 'bare' ? 'transparent' : colors.outlineVariant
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
    Omit<ValueSliderProps, 'variant' | 'onChange'>
> {
    onValueChange: (value: number) => void
    children: ReactNode
}

/** Stands in for the slider with screen readers, since the library passes none of VoiceOver's swipes on. */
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
        const stride =
            step * Math.max(1, Math.floor((max - min) / step / SWIPES))
        const sign = nativeEvent.actionName === 'increment' ? 1 : -1
        if (!disabled) onValueChange(clamp(value + sign * stride, min, max))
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

/** Dark in both themes, since it lies on a light's whites. */
const BARE_THUMB = '#3C332C'

const styles = StyleSheet.create({
    slider: {
        height: TOUCH_SIZE,
        // The style reaches only a wrapper. In a row, Android's thin bar stretches to fill it.
        flexDirection: Platform.OS === 'android' ? 'row' : 'column',
    },
})
