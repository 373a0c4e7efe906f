import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../components/controls/Notice'
import { useAppDispatch, useAppSelector } from '../../context/RuntimeProvider'
import { isTransient } from '../../domain/common/appError'
import type { Product } from '../../domain/effects/product'
import {
    selectInterruption,
    selectIsRestorePending,
} from '../../store/features/effects/selectors'
import { interruptionSeen } from '../../store/features/effects/sessionSlice'

/** Says why this effect stopped, if something went wrong. */
export function InterruptionNotice({
    effect,
}: Readonly<{ effect: Product }>): ReactElement | null {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const interruption = useAppSelector(selectInterruption)
    const isRestorePending = useAppSelector(selectIsRestorePending)
    if (interruption?.effect !== effect) return null

    const { errorCode } = interruption
    const isWaiting = isRestorePending && isTransient(errorCode)
    return (
        <Notice
            tone="error"
            text={t(
                isWaiting ? 'effects.restorePending' : 'effects.interrupted',
                {
                    reason: t(`errorCode.${errorCode}`),
                },
            )}
            action={
                isRestorePending
                    ? undefined
                    : {
                          label: t('common.ok'),
                          onPress: () => dispatch(interruptionSeen()),
                      }
            }
        />
    )
}
