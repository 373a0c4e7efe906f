import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Text, useTheme } from 'react-native-paper'
import { useFormats } from '../../components/useFormats'
import { useAppSelector } from '../../context/RuntimeProvider'
import { wallTimeAt } from '../../domain/homeTime'
import { needsAttention } from '../../domain/placement'
import { selectZone } from '../../store/home/calendar'
import type { ScheduleView } from '../../store/schedules/selectors'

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

    function describe(): string {
        switch (status.kind) {
            case 'active':
                return describeFiring()
            case 'failed':
                return t(
                    `schedules.status.${isBeingDeleted ? 'deleteFailed' : 'failed'}`,
                    { reason: t(`problem.${status.problem}`) },
                )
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
