import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../components/controls/Notice'
import { useAppDispatch, useAppSelector } from '../../context/RuntimeProvider'
import type { Product } from '../../domain/effects/product'
import {
    selectDueRestoreCount,
    selectInterruption,
} from '../../store/features/effects/selectors'
import { interruptionSeen } from '../../store/features/effects/sessionSlice'

/** Says why this effect stopped, if something went wrong. */
export function InterruptionNotice({
    effect,
}: Readonly<{ effect: Product }>): ReactElement | null {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const interruption = useAppSelector(selectInterruption)
    const isWaiting = useAppSelector(selectDueRestoreCount) > 0
    if (interruption?.effect !== effect) return null

    const { errorCode } = interruption
    return (
        <Notice
            tone="error"
            text={t(
                isWaiting ? 'effects.restorePending' : 'effects.interrupted',
                {
                    reason: t(`errorCode.${errorCode}`),
                },
            )}
            action={{
                label: t('common.ok'),
                onPress: () => dispatch(interruptionSeen()),
            }}
        />
    )
}
