import { isMatch } from 'date-fns/isMatch'
import { useState, type ReactElement } from 'react'
import { AppDialog } from '../../src/components/controls/AppDialog'
import { TextField } from '../../src/components/form/TextField'
import type { PickerProps } from '../../src/services/picker'

export const PICKER_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' }

/** Stands in for the system's pickers: the value is typed. */
export function TypedPicker({
    mode,
    title,
    value,
    onPick,
    onDismiss,
}: Readonly<PickerProps>): ReactElement {
    const [text, setText] = useState(value)
    const pattern = PICKER_PATTERNS[mode]
    const isValid = text.length === pattern.length && isMatch(text, pattern)
    const ok = {
        label: 'OK',
        onPress: () => {
            onPick(text)
        },
    }

    return (
        <AppDialog
            title={title}
            confirm={isValid ? ok : undefined}
            onDismiss={onDismiss}
        >
            <TextField label={pattern} value={text} onChange={setText} />
        </AppDialog>
    )
}
