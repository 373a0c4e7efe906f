import { useTranslation } from 'react-i18next'
import { useAppSelector } from '../context/RuntimeProvider'
import type { Schedule } from '../domain/schedules/schedule'
import { isSleepTimer } from '../domain/schedules/sleepTimer'
import { parseInstant, SECOND } from '../domain/time/time'
import { wallTimeAt } from '../domain/time/wallTime'
import { selectZone } from '../store/core/bridgeResources/calendar'
import { useFormats } from './useFormats'

/** A schedule's own name, or else its kind and time, such as "Alarm 07:00". */
export function useScheduleName(): (schedule: Schedule) => string {
    const { t } = useTranslation()
    const formats = useFormats()
    const zone = useAppSelector(selectZone)

    function timeOf(schedule: Schedule): string {
        if (schedule.kind === 'timer')
            return formats.span(schedule.durationSec * SECOND)
        if (schedule.kind === 'event')
            return formats.moment(wallTimeAt(parseInstant(schedule.at), zone))
        return formats.trigger(schedule.trigger)
    }

    return (schedule) =>
        schedule.name ??
        (isSleepTimer(schedule)
            ? t('schedules.sleep.title')
            : t(`schedules.${schedule.kind}.name`, { time: timeOf(schedule) }))
}
