import Slider from '@react-native-community/slider'
import { useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { useTheme } from 'react-native-paper'
import { TOUCH_SIZE } from '../context/theme'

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
    look?: 'active' | 'idle' | 'bare'
    onChange: (value: number) => void
}

export function ValueSlider({
    name,
    value,
    min,
    max,
    step = 1,
    describe,
    disabled = false,
    look = 'active',
    onChange,
}: Readonly<ValueSliderProps>): ReactElement {
    const { colors } = useTheme()
    // The native thumb moves only when the prop changes. Following the finger
    // makes sure that it does, also where the value ends up as it was.
    const [dragged, setDragged] = useState<number | null>(null)
    const shown = dragged ?? value
    const tint = look === 'idle' || disabled ? colors.outline : colors.primary

    return (
        <Slider
            accessibilityLabel={name}
            aria-valuetext={describe(shown)}
            value={shown}
            minimumValue={min}
            maximumValue={max}
            step={step}
            disabled={disabled}
            tapToSeek
            thumbTintColor={look === 'bare' ? BARE_THUMB : tint}
            minimumTrackTintColor={look === 'bare' ? 'transparent' : tint}
            maximumTrackTintColor={
                look === 'bare' ? 'transparent' : colors.outlineVariant
            }
            style={styles.slider}
            onSlidingStart={setDragged}
            onValueChange={(next) => {
                // A screen reader changes the value without a drag.
                setDragged((current) => (current === null ? null : next))
                onChange(next)
            }}
            onSlidingComplete={() => {
                setDragged(null)
            }}
        />
    )
}

/** Dark in both themes, since it lies on a lamp's whites. */
const BARE_THUMB = '#3C332C'

const styles = StyleSheet.create({
    slider: { height: TOUCH_SIZE },
})
