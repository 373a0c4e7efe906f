import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Icon, useTheme } from 'react-native-paper'
import { Row } from '../layout/Row'
import { AppDialog } from './AppDialog'

export interface Choice<Value> {
    value: Value
    label: string
    detail?: string
    /** The name of an icon, or a picture. */
    leading?: ReactNode
}

interface Props<Value> {
    title: string
    choices: Choice<Value>[]
    selected?: Value
    onChoose: (value: Value) => void
    onDismiss: () => void
}

/** Calls `onDismiss` after a choice too. */
export function ChoiceDialog<Value extends string | null>({
    title,
    choices,
    selected,
    onChoose,
    onDismiss,
}: Readonly<Props<Value>>): ReactElement {
    const { colors } = useTheme()
    return (
        <AppDialog title={title} onDismiss={onDismiss}>
            {choices.map(({ value, label, detail, leading }) => (
                <Row
                    key={value}
                    title={label}
                    detail={detail}
                    leading={leading}
                    isSelected={value === selected}
                    trailing={
                        value === selected && (
                            <Icon
                                source="check"
                                size={24}
                                color={colors.primary}
                            />
                        )
                    }
                    style={styles.row}
                    onPress={() => {
                        onDismiss()
                        onChoose(value)
                    }}
                />
            ))}
        </AppDialog>
    )
}

const styles = StyleSheet.create({
    row: { marginHorizontal: -16 },
})
