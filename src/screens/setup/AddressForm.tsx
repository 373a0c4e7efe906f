import { yupResolver } from '@hookform/resolvers/yup'
import type { ReactElement } from 'react'
import { useForm, useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { object } from 'yup'
import { AppButton } from '../../components/AppButton'
import { ADDRESS_INPUT, TextField } from '../../components/form/TextField'
import { useField } from '../../components/form/useField'
import { useAppDispatch } from '../../context/RuntimeProvider'
import { parseAddress } from '../../domain/address'
import type { FoundBridge } from '../../domain/bridge'
import { addressRule, fault } from '../../domain/inputRules'
import { problemOf } from '../../domain/problem'
import { lookUpBridge } from '../../store/connection/pairing'

const schema = object({ address: addressRule.trim().required(fault('empty')) })

export function AddressForm({
    onFound,
}: Readonly<{ onFound: (bridge: FoundBridge) => void }>): ReactElement {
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
                    message: fault(
                        problemOf(error) === 'notABridge'
                            ? 'notABridge'
                            : 'noAnswer',
                    ),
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
