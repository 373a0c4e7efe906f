import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppButton } from '../../components/controls/AppButton'
import { Notice } from '../../components/controls/Notice'
import {
    useAppDispatch,
    useAppSelector,
    useServices,
} from '../../context/RuntimeProvider'
import {
    ignoreAppErrors,
    errorCodeOf,
    type ErrorCode,
} from '../../domain/common/appError'
import type { Product } from '../../domain/effects/product'
import { selectIsReadOnly } from '../../store/core/connection/selectors'
import { startEffect, stopEffect } from '../../store/features/effects/session'

/** The Start or Stop button, with the reason if a start fails. */
export function StartButton({
    effect,
    isRunning,
}: Readonly<{ effect: Product; isRunning: boolean }>): ReactElement {
    const { t } = useTranslation()
    const { lifecycle } = useServices()
    const dispatch = useAppDispatch()
    const isReadOnly = useAppSelector(selectIsReadOnly)
    const [busyWith, setBusyWith] = useState<'start' | 'stop' | null>(null)
    const [errorCode, setErrorCode] = useState<ErrorCode | null>(null)
    const name = t(`effects.${effect}.title`)
    const verb = busyWith ?? (isRunning ? 'stop' : 'start')

    async function startOrStop(): Promise<void> {
        setBusyWith(verb)
        // A stop that fails is shown as an interruption.
        const work = isRunning
            ? dispatch(stopEffect()).catch(ignoreAppErrors)
            : dispatch(startEffect(effect))
        setErrorCode(await work.then(() => null, errorCodeOf))
        setBusyWith(null)
    }

    const openSettings = {
        label: t('common.openSettings'),
        onPress: () => void lifecycle.openSystemSettings(),
    }
    return (
        <>
            {errorCode && (
                <Notice
                    tone="error"
                    text={t(`errorCode.${errorCode}`)}
                    action={
                        errorCode === 'noMicrophone' ? openSettings : undefined
                    }
                />
            )}
            <AppButton
                mode="contained"
                icon={verb === 'stop' ? 'stop' : 'play'}
                accessibilityLabel={t(`effects.${verb}Named`, { name })}
                disabled={isReadOnly}
                loading={busyWith !== null}
                onPress={() => void startOrStop()}
            >
                {t(`effects.${verb}`)}
            </AppButton>
        </>
    )
}
