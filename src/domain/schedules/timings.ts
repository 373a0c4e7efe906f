import type { OneOffTiming, Timing } from '../sync/timing'
import {
    minutesOf,
    secondOfDay,
    SECONDS_PER_DAY,
    secondsOf,
    shiftWeekday,
    timeAt,
    WEEKDAYS,
    type Weekday,
} from '../time/time'
import { wallTextAt, type Zone } from '../time/wallTime'
import { dueAt, type OneOffEvent, type Schedule, type Timer } from './schedule'

/** Long enough for a few lights to have reached their minimum before their fade begins. */
export const FADE_LEAD_SEC = 5

/** The times of day at which daylight saving moves the clocks, or to which. */
const CLOCK_CHANGE_TIMES = ['01:00', '02:00', '03:00', '04:00']

/** How long before its fade the bridge starts to act. It cannot act ahead of the sun. */
export function leadSec(schedule: Schedule): number {
    if (!schedule.fadeMin) return 0
    if (schedule.kind !== 'alarm') return FADE_LEAD_SEC
    const { trigger, fadeMin } = schedule
    if (trigger.kind !== 'time') return 0

    // A change of clocks must never fall between the lead and its fade.
    const startTime = timeAt(minutesOf(trigger.time) - fadeMin)
    return CLOCK_CHANGE_TIMES.includes(startTime) ? 0 : FADE_LEAD_SEC
}

export function onceAt(instant: number, zone: Zone): OneOffTiming {
    return { kind: 'once', wallTime: wallTextAt(instant, zone) }
}

/** Unlike a time of day, a timer's countdown is not upset by daylight saving. */
export function oneOffTiming(
    schedule: Timer | OneOffEvent,
    zone: Zone,
    instant: number = dueAt(schedule),
): OneOffTiming {
    return schedule.kind === 'timer'
        ? { kind: 'countdown', endsAt: instant }
        : onceAt(instant, zone)
}

/** So many seconds after a time on these weekdays. The offset may lead into another day. */
export function weeklyTiming(
    weekdays: Weekday[],
    time: string,
    offsetSec: number,
): Timing {
    const seconds = secondsOf(time) + offsetSec
    const days = Math.floor(seconds / SECONDS_PER_DAY)
    return {
        kind: 'weekly',
        weekdays: WEEKDAYS.filter((weekday) =>
            weekdays.includes(shiftWeekday(weekday, -days)),
        ),
        secondOfDay: secondOfDay(seconds),
    }
}
