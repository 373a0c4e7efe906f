import type { ReactElement } from 'react'
import { useAppSelector, useServices } from '../../context/RuntimeProvider'
import type { PickerProps } from '../../services/picker'

/** The phone's picker without a field. Calls `onDismiss` after a pick too. */
export function PickerDialog({
    onPick,
    ...props
}: Readonly<Omit<PickerProps, 'uses24HourClock'>>): ReactElement {
    const { Picker } = useServices()
    const uses24HourClock = useAppSelector(
        (state) => state.phone.uses24HourClock,
    )
    return (
        <Picker
            {...props}
            uses24HourClock={uses24HourClock}
            onPick={(picked) => {
                props.onDismiss()
                onPick(picked)
            }}
        />
    )
}
