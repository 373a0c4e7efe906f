import type { ReactElement } from 'react'
import { ActionField } from './ActionField'
import type { InputErrorCode } from './inputRules'

interface Props {
    label: string
    value: string | null
    errorCode?: InputErrorCode
    onChange: (presetId: string) => void
    /** If set, "Nothing" is offered too. */
    onClear?: () => void
}

/** An `ActionField` for places that can hold a preset, but not Off. */
export function PresetIdField({
    value,
    onChange,
    ...props
}: Readonly<Props>): ReactElement {
    return (
        <ActionField
            {...props}
            withoutOff
            value={value === null ? null : { kind: 'preset', presetId: value }}
            onChange={(action) => {
                if (action.kind === 'preset') onChange(action.presetId)
            }}
        />
    )
}
