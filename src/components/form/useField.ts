import {
    useController,
    type FieldPath,
    type FieldPathValue,
    type FieldValues,
    type UseFormReturn,
} from 'react-hook-form'
import type { InputErrorCode } from './inputRules'

/** One value of a form, as an input needs it. */
export interface Field<Value> {
    value: Value
    onChange: (value: Value) => void
    errorCode?: InputErrorCode
}

export function useField<
    Values extends FieldValues,
    Name extends FieldPath<Values>,
>(
    form: UseFormReturn<Values>,
    name: Name,
): Field<FieldPathValue<Values, Name>> {
    const { field, fieldState } = useController({ control: form.control, name })
    return {
        value: field.value,
        // Wrapped as an event, or react-hook-form would mistake a value with a `target`
        // field for one.
        onChange: (value) => {
            field.onChange({ target: { value } })
        },
        errorCode: fieldState.error?.message as InputErrorCode | undefined,
    }
}
