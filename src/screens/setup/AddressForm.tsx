import { yupResolver } from '@hookform/resolvers/yup'
import type { ReactElement } from 'react'
import { useForm, useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { object } from 'yup'
import { AppButton } from '../../components/controls/AppButton'
import {
    addressRule,
    errorKey,
    type InputErrorCode,
} from '../../components/form/inputRules'
import { ADDRESS_INPUT, TextField } from '../../components/form/TextField'
import { useField } from '../../components/form/useField'
import { useAppDispatch } from '../../context/RuntimeProvider'
import { errorCodeOf } from '../../domain/common/appError'
import { parseAddress } from '../../domain/connection/address'
import type { FoundBridge } from '../../domain/connection/bridge'
import { lookUpBridge } from '../../store/features/pairing/pairing'

const schema = object({
    address: addressRule.trim().required(errorKey('empty')),
})

interface Props {
    onFound: (bridge: FoundBridge) => void
    onEdit?: () => void
}

function inputErrorOf(error: unknown): InputErrorCode {
    const errorCode = errorCodeOf(error)
    return errorCode === 'notABridge' || errorCode === 'busy'
        ? errorCode
        : 'noAnswer'
}

export function AddressForm({
    onFound,
    onEdit,
}: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const form = useForm({
        resolver: yupResolver(schema),
        defaultValues: { address: '' },
    })
    const field = useField(form, 'address')
    const { isSubmitting } = useFormState({ control: form.control })

    const connect = form.handleSubmit(async (values) => {
        const { address } = parseAddress(values.address)
        if (address === null) return
        await dispatch(lookUpBridge(address)).then(
            onFound,
            (error: unknown) => {
                form.setError('address', {
                    message: errorKey(inputErrorOf(error)),
                })
            },
        )
    })

    return (
        <>
            <TextField
                {...field}
                {...ADDRESS_INPUT}
                label={t('setup.address')}
                onChange={(text) => {
                    field.onChange(text)
                    onEdit?.()
                }}
                onSubmitEditing={() => void connect()}
            />
            <AppButton
                mode="contained-tonal"
                loading={isSubmitting}
                onPress={() => void connect()}
            >
                {t('setup.connect')}
            </AppButton>
        </>
    )
}
