import { noop } from 'es-toolkit'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppButton } from '../../components/controls/AppButton'
import { Notice } from '../../components/controls/Notice'
import {
    useAppDispatch,
    useAppSelector,
    useServices,
} from '../../context/RuntimeProvider'
import type { Product } from '../../domain/effects/product'
import { selectIsReadOnly } from '../../store/core/connection/selectors'
import { selectStartError } from '../../store/features/effects/selectors'
import { startEffect, stopEffect } from '../../store/features/effects/session'
import { startErrorCleared } from '../../store/features/effects/sessionSlice'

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
    const error = useAppSelector(selectStartError)
    const errorCode = error?.effect === effect ? error.errorCode : null
    const name = t(`effects.${effect}.title`)
    const verb = busyWith ?? (isRunning ? 'stop' : 'start')

    async function startOrStop(): Promise<void> {
        setBusyWith(verb)
        // A failure of either shows in the state.
        await dispatch(isRunning ? stopEffect() : startEffect(effect)).catch(
            noop,
        )
        setBusyWith(null)
    }

    const openSettings = {
        label: t('common.openSettings'),
        onPress: () => void lifecycle.openSystemSettings(),
    }
    const dismiss = {
        label: t('common.ok'),
        onPress: () => dispatch(startErrorCleared()),
    }
    return (
        <>
            {errorCode && (
                <Notice
                    tone="error"
                    text={t(`errorCode.${errorCode}`)}
                    action={
                        errorCode === 'noMicrophone' ? openSettings : dismiss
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
