import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { SegmentedButtons } from 'react-native-paper'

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
            }))}
        />
    )
}

const styles = StyleSheet.create({
    // Makes each segment 48 dp high.
    label: { paddingVertical: 4 },
})
