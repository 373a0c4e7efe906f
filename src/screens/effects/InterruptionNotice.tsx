import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../components/layout/Notice'
import { useAppDispatch, useAppSelector } from '../../context/RuntimeProvider'
import { isPassing } from '../../domain/problem'
import type { Product } from '../../domain/product'
import {
    selectInterruption,
    selectIsRestoreOwed,
} from '../../store/effects/selectors'
import { interruptionSeen } from '../../store/effects/showSlice'

/** Says why this effect stopped, if something went wrong. */
export function InterruptionNotice({
    effect,
}: Readonly<{ effect: Product }>): ReactElement | null {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const interruption = useAppSelector(selectInterruption)
    const isRestoreOwed = useAppSelector(selectIsRestoreOwed)
    if (interruption?.effect !== effect) return null

    const { problem } = interruption
    const isWaiting = isRestoreOwed && isPassing(problem)
    return (
        <Notice
            tone="problem"
            text={t(isWaiting ? 'effects.restoreOwed' : 'effects.interrupted', {
                reason: t(`problem.${problem}`),
            })}
            action={
                isRestoreOwed
                    ? undefined
                    : {
                          label: t('common.ok'),
                          onPress: () => dispatch(interruptionSeen()),
                      }
            }
        />
    )
}
