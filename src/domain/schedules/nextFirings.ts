import { DAY } from '../time/time'
import { shiftDate, wallTimeAt } from '../time/wallTime'
import {
    firingOn,
    oneOffFiring,
    pauseOn,
    type Calendar,
    type Firing,
} from './firing'
import { dueAt, type Alarm, type Schedule } from './schedule'

/** Two weeks, since daylight saving can skip a weekly alarm once. */
export const DAYS_AHEAD = 15

/** A firing can start the day before its own, and last until the second day after. */
const DAYS_AROUND = 2

/**
 * A schedule's firings that are not over at `from`, for at least so many days. Every time
 * that the app shows for a schedule, on a card or in the plan, comes from here.
 */
function* firingsFrom(
    schedule: Schedule,
    calendar: Calendar,
    from: number,
    days: number,
): Generator<Firing> {
    if (schedule.kind !== 'alarm') {
        if (dueAt(schedule) >= from) yield oneOffFiring(schedule, calendar.zone)
        return
    }

    let date: string | undefined = shiftDate(
        wallTimeAt(from, calendar.zone).date,
        -DAYS_AROUND,
    )
    for (let left = days + 2 * DAYS_AROUND; date && left > 0; left -= 1) {
        const firing = firingOn(date, schedule, calendar)
        if (firing && (firing.endsAt ?? firing.fadeEndsAt) >= from) yield firing
        date = nextPossibleDay(date, schedule)
    }
}

/** Passes over a pause, and over the days between an alarm's dates. */
function nextPossibleDay(date: string, alarm: Alarm): string | undefined {
    const next = pauseOn(date, alarm)?.until ?? shiftDate(date, 1)
    return alarm.dates ? alarm.dates.find((each) => each >= next) : next
}

/** The firings of which any part lies at or after `from`, and before `until`. */
export function firingsBetween(
    schedule: Schedule,
    calendar: Calendar,
    from: number,
    until: number,
): Firing[] {
    if (!schedule.enabled) return []

    const days = Math.ceil((until - from) / DAY)
    return [...firingsFrom(schedule, calendar, from, days)].filter(
        ({ startsAt }) => startsAt < until,
    )
}

/**
 * A schedule's next firing, if the bridge has held it since `heldSince`. Null if none
 * is in sight, or if the time of dusk or dawn is not known.
 */
export function nextFiring(
    schedule: Schedule,
    calendar: Calendar,
    now: number,
    heldSince: number = now,
): Firing | null {
    const exceptions =
        schedule.kind === 'alarm' ? (schedule.exceptions ?? []) : []
    const days = DAYS_AHEAD + 7 * exceptions.length

    // The bridge's clock may have been set back since.
    const since = Math.min(heldSince, now)
    for (const firing of firingsFrom(schedule, calendar, now, days)) {
        if (firing.at > now && !missesItsTrigger(firing, since)) return firing
    }
    return null
}

/** A rule that is written during its delay has not seen its dusk or dawn. */
export function missesItsTrigger(
    { triggeredAt, startsAt }: Firing,
    heldSince: number,
): boolean {
    return triggeredAt <= heldSince && heldSince < startsAt
}
