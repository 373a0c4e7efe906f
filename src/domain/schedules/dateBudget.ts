import { countBy, sortBy, takeWhile } from 'es-toolkit'
import { spaceTakenBy } from '../sync/capacity'
import type { DesiredResource } from '../sync/resource'
import { letterOf } from '../sync/tag'
import { WEEKDAYS } from '../time/time'
import { regularDates } from './dateResources'
import { withoutPastDates } from './exceptions'
import { PARTS } from './parts'
import {
    hasDates,
    type Alarm,
    type DatedAlarm,
    type Schedule,
} from './schedule'

/** Dates leave this many schedules to timers, skips and other apps. */
const SPARE_SCHEDULES = 10

/** At dusk or dawn a date opens and closes the gate, and an edit writes that beside the old one. */
export function schedulesPerDate({ trigger }: Alarm): number {
    return trigger.kind === 'time' ? 1 : 4
}

/** How many of the bridge's schedules these resources take, apart from the schedule's dates. */
export function schedulesBesideDates(
    schedule: Schedule,
    resources: DesiredResource[],
): number {
    const letters = hasDates(schedule) ? [PARTS.date, PARTS.gate] : []
    return spaceTakenBy(
        resources.filter((each) => !letters.includes(letterOf(each))),
    ).schedules
}

/**
 * How many dates each alarm gets of `space` schedules, by its id. Each gets its next
 * date, and after that the nearest go first, whichever alarm they belong to.
 */
export function shareOutDates(
    alarms: DatedAlarm[],
    space: number,
    today: string,
): Record<string, number> {
    const queue = sortBy(
        alarms.flatMap((alarm) =>
            regularDates(alarm, today).map((date, index) => ({
                id: alarm.id,
                date,
                isLater: index > 0,
                size: schedulesPerDate(alarm),
            })),
        ),
        ['isLater', 'date', 'id'],
    )
    let left = space - Math.min(SPARE_SCHEDULES, Math.floor(space / 2))
    const fitting = takeWhile(queue, ({ size }) => {
        left -= size
        return left >= 0
    })
    return countBy(fitting, ({ id }) => id)
}

/** The last date that the bridge gets. Null if it gets them all. */
export function lastCoveredDate(
    schedule: Schedule,
    today: string,
    maxDates: number,
): string | null {
    const dates = hasDates(schedule) ? regularDates(schedule, today) : []
    return dates.length > maxDates ? (dates[maxDates - 1] ?? null) : null
}

/** The alarm with only the dates that the bridge is to hold. With none left, it is off. */
export function withCoveredDates(
    alarm: DatedAlarm,
    today: string,
    coveredUntil: string | null,
): DatedAlarm {
    const { dates: recent = [] } = withoutPastDates(alarm, today)
    const dates = recent.filter((date) => date <= (coveredUntil ?? date))
    return {
        ...alarm,
        dates,
        weekdays: [...WEEKDAYS],
        enabled: alarm.enabled && dates.length > 0,
    }
}
