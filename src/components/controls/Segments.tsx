import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { SegmentedButtons } from 'react-native-paper'
import { MAX_LABEL_SCALE } from '../../context/theme'

interface Props<Value> {
    values: readonly Value[]
    value: Value
    labelOf: (value: Value) => string
    onChange: (value: Value) => void
}

export function Segments<Value extends string>({
    values,
    value,
    labelOf,
    onChange,
}: Readonly<Props<Value>>): ReactElement {
    return (
        <SegmentedButtons
            value={value}
            onValueChange={onChange}
            buttons={values.map((each) => ({
                value: each,
                label: labelOf(each),
                labelStyle: styles.label,
                labelMaxFontSizeMultiplier: MAX_LABEL_SCALE,
            }))}
        />
    )
}

const styles = StyleSheet.create({
    // Makes each segment 48 dp high, and lets a long label use its padding.
    label: { paddingVertical: 5, marginHorizontal: -14 },
})
