import { isEqual } from 'es-toolkit'
import { useState } from 'react'

/** The value, or the last one while there is none. A field uses it to bring back an earlier choice. */
export function useLastValue<Value>(value: Value | null): Value | null {
    const [last, setLast] = useState(value)
    if (value !== null && !isEqual(value, last)) setLast(value)
    return value ?? last
}
