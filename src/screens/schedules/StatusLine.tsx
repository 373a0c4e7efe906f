import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Text, useTheme } from 'react-native-paper'
import { useAppSelector } from '../../context/RuntimeProvider'
import type { ErrorCode } from '../../domain/common/appError'
import { hasDates } from '../../domain/schedules/schedule'
import type { ScheduleView } from '../../domain/schedules/scheduleView'
import { needsAttention } from '../../domain/sync/syncRecord'
import { selectCalendar } from '../../store/core/bridgeResources/calendar'
import { selectStatus } from '../../store/core/connection/selectors'
import {
    selectPossibleFirings,
    selectWaitingScheduleIds,
} from '../../store/features/schedules/selectors'
import { selectSyncRecord } from '../../store/sync/selectors'
import { useFiringTexts } from './useFiringTexts'

/** When a schedule next fires, or why it will not. */
export function StatusLine({
    view,
    now,
}: Readonly<{ view: ScheduleView; now: number }>): ReactElement {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const texts = useFiringTexts()
    const knowsSky = useAppSelector(selectCalendar).sky !== null
    const { schedule, status, isBeingDeleted, isPast, limitations } = view
    const possible = useAppSelector((state) =>
        status.kind === 'failed'
            ? selectPossibleFirings(state, schedule.id)
            : 'none',
    )
    const isUnconfirmed = useAppSelector(
        (state) => selectSyncRecord(state, schedule.id).isWriteUnconfirmed,
    )
    const isRevoked = useAppSelector(selectStatus) === 'revoked'
    const isWaiting = useAppSelector((state) =>
        selectWaitingScheduleIds(state).includes(schedule.id),
    )

    function describeFiring(): string {
        const { fading, endsAt, next } = view
        if (fading) return texts.fading(schedule, fading)
        if (endsAt !== null) return texts.end(endsAt, now)
        if (next) return texts.next(schedule, next, now)
        if (
            hasDates(schedule) &&
            (knowsSky || schedule.trigger.kind === 'time') &&
            view.coveredUntil === null
        )
            return t('schedules.dates.noneLeft')
        return t(
            knowsSky
                ? 'schedules.status.notSoon'
                : 'schedules.status.sunUnknown',
        )
    }

    function describeFailure(errorCode: ErrorCode): string {
        if (isWaiting) return t('schedules.status.waiting')
        const reason = t(`errorCode.${errorCode}`)
        if (isRevoked || (isPast && possible === 'none'))
            return t('schedules.status.failed.none', { reason })
        if (isBeingDeleted)
            return t('schedules.status.deleteFailed', { reason })
        if (!schedule.enabled)
            return t('schedules.status.offFailed', { reason })
        if (
            isUnconfirmed &&
            (possible === 'newTime' || possible === 'eitherTime')
        )
            return t(`schedules.status.unconfirmed.${possible}`, { reason })
        return t(`schedules.status.failed.${possible}`, { reason })
    }

    function describe(): string {
        switch (status.kind) {
            case 'active':
                return describeFiring()
            case 'failed':
                return describeFailure(status.errorCode)
            case 'done':
                return t(
                    `schedules.status.${schedule.kind === 'timer' ? 'fired' : 'done'}`,
                )
            case 'off':
                if (hasDates(schedule) && schedule.enabled)
                    return t('schedules.dates.noneLeft')
                return t(
                    `schedules.status.${schedule.kind === 'timer' ? 'cancelled' : 'off'}`,
                )
            default:
                return t(`schedules.status.${status.kind}`)
        }
    }

    return (
        <>
            <Text
                variant="bodyMedium"
                style={{
                    color:
                        needsAttention(status) && !isWaiting
                            ? colors.error
                            : colors.onSurfaceVariant,
                }}
            >
                {describe()}
            </Text>
            {view.coveredUntil !== null && (
                <Text variant="bodyMedium">
                    {texts.coveredUntil(view.coveredUntil)}
                </Text>
            )}
            {limitations.length > 0 && (
                <Text variant="bodyMedium" style={{ color: colors.error }}>
                    {texts.limits(limitations, view.limitReason)}
                </Text>
            )}
        </>
    )
}
