import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Text, useTheme } from 'react-native-paper'
import { useAppSelector } from '../../context/RuntimeProvider'
import type { ErrorCode } from '../../domain/common/appError'
import type { ScheduleView } from '../../domain/schedules/scheduleView'
import { needsAttention } from '../../domain/sync/syncRecord'
import { wallTimeAt } from '../../domain/time/wallTime'
import { useFormats } from '../../hooks/useFormats'
import { selectZone } from '../../store/core/bridgeResources/calendar'
import { selectStatus } from '../../store/core/connection/selectors'
import { selectPossibleFirings } from '../../store/features/schedules/selectors'
import { selectSyncRecord } from '../../store/sync/selectors'

/** When a schedule next fires, or why it will not. */
export function StatusLine({
    view,
    now,
}: Readonly<{ view: ScheduleView; now: number }>): ReactElement {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const formats = useFormats()
    const zone = useAppSelector(selectZone)
    const { schedule, status, firesAt, isBeingDeleted, isPast } = view
    const possible = useAppSelector((state) =>
        status.kind === 'failed'
            ? selectPossibleFirings(state, schedule.id)
            : 'none',
    )
    const isUnconfirmed = useAppSelector(
        (state) => selectSyncRecord(state, schedule.id).isWriteUnconfirmed,
    )
    const isRevoked = useAppSelector(selectStatus) === 'revoked'

    function describeFiring(): string {
        if (firesAt === null) return t('schedules.status.sunUnknown')

        const moment = formats.moment(wallTimeAt(firesAt, zone))
        if (schedule.kind === 'timer')
            return t('schedules.status.ends', { moment })

        const wait = t('schedules.status.in', {
            span: formats.span(firesAt - now),
        })
        if (schedule.kind === 'event') return wait

        const sun = schedule.trigger.kind === 'time' ? [] : [moment]
        const fade =
            schedule.fadeMin > 0
                ? [t('schedules.status.fade', { minutes: schedule.fadeMin })]
                : []
        return [wait, ...sun, ...fade].join(' · ')
    }

    function describeFailure(errorCode: ErrorCode): string {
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
                return t(
                    `schedules.status.${schedule.kind === 'timer' ? 'cancelled' : 'off'}`,
                )
            default:
                return t(`schedules.status.${status.kind}`)
        }
    }

    return (
        <Text
            variant="bodyMedium"
            style={{
                color: needsAttention(status)
                    ? colors.error
                    : colors.onSurfaceVariant,
            }}
        >
            {describe()}
        </Text>
    )
}
