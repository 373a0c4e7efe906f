import type { Schema } from 'yup'

interface Condition {
    is: string
    then: <Field extends Schema>(field: Field) => Field
}

/** For yup's `when('kind', …)`: makes a field required for this kind only. */
export function requiredFor(kind: string): Condition {
    return { is: kind, then: (field) => field.required() as typeof field }
}
