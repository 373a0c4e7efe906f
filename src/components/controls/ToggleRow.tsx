import type { ReactElement, ReactNode } from 'react'
import { Row } from '../layout/Row'
import { Toggle } from './Toggle'

interface Props {
    title: string
    detail?: string
    /** The name of an icon, or a picture. */
    leading?: ReactNode
    value: boolean
    disabled?: boolean
    onChange: (value: boolean) => void
}

/** A row with a switch, which is named after the row. */
export function ToggleRow({
    title,
    detail,
    leading,
    value,
    disabled,
    onChange,
}: Readonly<Props>): ReactElement {
    return (
        <Row
            title={title}
            detail={detail}
            leading={leading}
            controls={
                <Toggle
                    name={title}
                    value={value}
                    disabled={disabled}
                    onChange={onChange}
                />
            }
        />
    )
}
