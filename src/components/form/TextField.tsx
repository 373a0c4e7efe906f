import type { ReactElement } from 'react'
import { View } from 'react-native'
import { TextInput, type TextInputProps } from 'react-native-paper'
import { FieldError } from './FieldError'
import type { Field } from './useField'

type InputOptions = Pick<
    TextInputProps,
    | 'placeholder'
    | 'keyboardType'
    | 'autoCapitalize'
    | 'autoCorrect'
    | 'onSubmitEditing'
>

interface Props extends Field<string>, InputOptions {
    label: string
}

/** For host names and IP addresses. */
export const ADDRESS_INPUT: InputOptions = {
    keyboardType: 'url',
    autoCapitalize: 'none',
    autoCorrect: false,
}

export function TextField({
    label,
    value,
    onChange,
    errorCode,
    ...options
}: Readonly<Props>): ReactElement {
    return (
        <View>
            <TextInput
                {...options}
                mode="outlined"
                label={label}
                accessibilityLabel={label}
                value={value}
                error={errorCode !== undefined}
                onChangeText={onChange}
            />
            <FieldError errorCode={errorCode} />
        </View>
    )
}
