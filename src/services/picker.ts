import type { ComponentType } from 'react'

export interface PickerProps {
    mode: 'date' | 'time'
    /** Wall-clock text in no zone: "2027-03-01" for a date, "07:30" for a time. */
    value: string
    title: string
    uses24HourClock: boolean
    onPick: (value: string) => void
    onDismiss: () => void
}

/** The system's date or time dialog. It is open for as long as it is mounted. */
export type Picker = ComponentType<PickerProps>
