import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Text, useTheme } from 'react-native-paper'
import { useFormats } from '../../components/useFormats'
import { useAppSelector } from '../../context/RuntimeProvider'
import { wallTimeAt } from '../../domain/homeTime'
import { needsAttention } from '../../domain/placement'
import type { Problem } from '../../domain/problem'
import { dueAt } from '../../domain/schedule'
import { selectStatus } from '../../store/connection/selectors'
import { selectZone } from '../../store/home/calendar'
import {
    selectIsArmed,
    type ScheduleView,
} from '../../store/schedules/selectors'

/** When a schedule next fires, or why it will not. */
export function StatusLine({
    view,
    now,
}: Readonly<{ view: ScheduleView; now: number }>): ReactElement {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const formats = useFormats()
    const zone = useAppSelector(selectZone)
    const { schedule, status, firesAt, isBeingDeleted } = view
    const isArmed = useAppSelector(
        (state) =>
            status.kind === 'failed' && selectIsArmed(state, schedule.id),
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

    function describeFailure(problem: Problem): string {
        const reason = t(`problem.${problem}`)
        const isAhead = (dueAt(schedule) ?? Infinity) > now
        if (isRevoked || !(isAhead || isArmed))
            return t('schedules.status.failed', { reason })
        if (isBeingDeleted)
            return t('schedules.status.deleteFailed', { reason })
        if (!schedule.enabled)
            return t('schedules.status.offFailed', { reason })
        return t(`schedules.status.${isArmed ? 'editFailed' : 'failed'}`, {
            reason,
        })
    }

    function describe(): string {
        switch (status.kind) {
            case 'active':
                return describeFiring()
            case 'failed':
                return describeFailure(status.problem)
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
