import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ChoiceDialog, type Choice } from '../controls/ChoiceDialog'
import { useDisclosure } from '../../hooks/useDisclosure'
import { ButtonField } from './ButtonField'
import type { Field } from './useField'

interface Props<Value> extends Field<Value> {
    label: string
    choices: Choice<Value>[]
    disabled?: boolean
}

export function SelectField<Value extends string | null>({
    label,
    choices,
    value,
    errorCode,
    disabled,
    onChange,
}: Readonly<Props<Value>>): ReactElement {
    const { t } = useTranslation()
    const dialog = useDisclosure()
    const chosen = choices.find((choice) => choice.value === value)

    return (
        <>
            <ButtonField
                label={label}
                text={chosen?.label ?? t('common.choose')}
                errorCode={errorCode}
                disabled={disabled}
                onPress={dialog.open}
            />
            {dialog.isOpen && (
                <ChoiceDialog
                    title={label}
                    choices={choices}
                    selected={value}
                    onChoose={onChange}
                    onDismiss={dialog.close}
                />
            )}
        </>
    )
}
