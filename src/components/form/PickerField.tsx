import type { ReactElement } from 'react'
import { useDisclosure } from '../../hooks/useDisclosure'
import { useFormats } from '../../hooks/useFormats'
import { ButtonField } from './ButtonField'
import { PickerDialog } from './PickerDialog'
import type { Field } from './useField'

interface Props extends Field<string> {
    label: string
    mode: 'date' | 'time'
}

export function PickerField({
    label,
    mode,
    value,
    errorCode,
    onChange,
}: Readonly<Props>): ReactElement {
    const formats = useFormats()
    const picker = useDisclosure()
    const [text, icon] =
        mode === 'date'
            ? [formats.date(value), 'calendar']
            : [formats.time(value), 'clock-outline']

    return (
        <>
            <ButtonField
                label={label}
                text={text}
                icon={icon}
                errorCode={errorCode}
                onPress={picker.open}
            />
            {picker.isOpen && (
                <PickerDialog
                    mode={mode}
                    title={label}
                    value={value}
                    onPick={onChange}
                    onDismiss={picker.close}
                />
            )}
        </>
    )
}
