import type { ReactElement } from 'react'
import { useAppSelector, useServices } from '../../context/RuntimeProvider'
import { useDisclosure } from '../../hooks/useDisclosure'
import { useFormats } from '../../hooks/useFormats'
import { ButtonField } from './ButtonField'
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
    const { Picker } = useServices()
    const formats = useFormats()
    const picker = useDisclosure()
    const uses24HourClock = useAppSelector(
        (state) => state.phone.uses24HourClock,
    )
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
                <Picker
                    mode={mode}
                    title={label}
                    value={value}
                    uses24HourClock={uses24HourClock}
                    onDismiss={picker.close}
                    onPick={(picked) => {
                        picker.close()
                        onChange(picked)
                    }}
                />
            )}
        </>
    )
}
