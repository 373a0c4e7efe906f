import { sortBy } from 'es-toolkit'
import { MINUTES_PER_DAY, minutesOf } from '../time/time'
import {
    shiftDate,
    wallTimeAt,
    type WallTime,
    type Zone,
} from '../time/wallTime'
import { firingOn, type Calendar, type Firing } from './firing'
import type { Alarm, AlarmException, Pause } from './schedule'

/** A firing that is moved by at most this much may cross midnight. */
const NEARBY_MIN = 6 * 60
/** No firing lasts beyond the second day after its own. */
const KEPT_DAYS = 2

export function withoutException(alarm: Alarm, date: string): Alarm {
    const exceptions = (alarm.exceptions ?? []).filter(
        (each) => each.date !== date,
    )
    return { ...alarm, exceptions }
}

export function withException(alarm: Alarm, exception: AlarmException): Alarm {
    const { exceptions = [] } = withoutException(alarm, exception.date)
    return {
        ...alarm,
        exceptions: sortBy([...exceptions, exception], ['date']),
    }
}

/** Pauses may overlap, so one from outside the alarm is simply added to its own. */
export function withPause(alarm: Alarm, pause: Pause): Alarm {
    return { ...alarm, pauses: [...(alarm.pauses ?? []), pause] }
}

/** Without the dates, exceptions and pauses that are long over. */
export function withoutPastDates(alarm: Alarm, today: string): Alarm {
    const firstKept = shiftDate(today, -KEPT_DAYS)
    const { dates, exceptions = [], pauses = [] } = alarm
    return {
        ...alarm,
        ...(dates && { dates: dates.filter((date) => date >= firstKept) }),
        exceptions: exceptions.filter(({ date }) => date >= firstKept),
        pauses: pauses.filter(({ until }) => until > firstKept),
    }
}

/** Where a picked time puts a firing: 00:30 in place of 23:00 means later that night. */
export function moveTarget({ at }: Firing, time: string, zone: Zone): WallTime {
    const usual = wallTimeAt(at, zone)
    const laterMin = minutesOf(time) - minutesOf(usual.time)
    const crossesMidnight = Math.abs(laterMin) >= MINUTES_PER_DAY - NEARBY_MIN
    return {
        date: shiftDate(usual.date, crossesMidnight ? -Math.sign(laterMin) : 0),
        time,
    }
}

/** Why a firing cannot be moved so, or null if it can. */
export function moveError(
    alarm: Alarm,
    move: AlarmException,
    calendar: Calendar,
    now: number,
): 'pastTime' | 'wouldNotFire' | null {
    const firing = firingOn(move.date, withException(alarm, move), calendar)
    if (firing === null) return 'wouldNotFire'
    return firing.at <= now ? 'pastTime' : null
}

/** The exceptions that can still be undone, since their firing is not over. */
export function comingExceptions(
    alarm: Alarm,
    calendar: Calendar,
    now: number,
): AlarmException[] {
    return (alarm.exceptions ?? []).filter(({ date, movedTo }) => {
        const firing = firingOn(
            date,
            movedTo ? alarm : withoutException(alarm, date),
            calendar,
        )
        return firing !== null && firing.fadeEndsAt > now
    })
}

export function comingPauses({ pauses = [] }: Alarm, today: string): Pause[] {
    return pauses.filter(({ until }) => until > today)
}
