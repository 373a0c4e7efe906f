import { compact, range } from 'es-toolkit'
import { isDaylightAt, sunEventAt, type Sky } from '../time/sun'
import { DAY, MINUTE, SECOND } from '../time/time'
import {
    instantAt,
    instantAtOrAfter,
    shiftDate,
    shiftWallTime,
    wallTimeAt,
    type WallTime,
    type Zone,
} from '../time/wallTime'
import { endOf, endsNextDay, needsDarknessRule, requiredDaylight } from './end'
import {
    dueAt,
    isAlarmDay,
    type Alarm,
    type AlarmException,
    type Pause,
    type Schedule,
} from './schedule'
import { leadSec } from './timings'

/** Two weeks, since daylight saving can skip a weekly alarm once. */
export const DAYS_AHEAD = 15
/** A firing can start the day before its own, and last until the second day after. */
const DAYS_AROUND = 2

export interface Calendar {
    zone: Zone
    /** Null until the phone knows where the home is. */
    sky: Sky | null
}

/** One run of a schedule. A timer's instants are on the phone's clock, all others on the bridge's. */
export interface Firing {
    /** The day that it belongs to, also where it reaches over midnight. */
    date: string
    /** Its dusk or dawn, before any delay. For any other firing, its start. */
    triggeredAt: number
    /** When the lights first change. */
    startsAt: number
    /** The time that the owner set: the end of the fade, or after dusk or dawn its start. */
    at: number
    fadeEndsAt: number
    /** When the lights go off again. Null if they stay on, or the time is not known. */
    endsAt: number | null
}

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

export function oneOffFiring(
    schedule: Schedule,
    zone: Zone,
    at: number = dueAt(schedule),
): Firing {
    const startsAt = at - (schedule.fadeMin ?? 0) * MINUTE
    const { date } = wallTimeAt(at, zone)
    return {
        date,
        triggeredAt: startsAt,
        startsAt,
        at,
        fadeEndsAt: at,
        endsAt: null,
    }
}

/** Null if the alarm does not fire on that day. Where the sky is not known, it counts as dark enough. */
export function firingOn(
    date: string,
    alarm: Alarm,
    calendar: Calendar,
): Firing | null {
    const times = timesOn(date, alarm, calendar)
    if (times === null) return null

    const { sky, zone } = calendar
    const leadMs = needsDarknessRule(alarm) ? leadSec(alarm) * SECOND : 0
    const isSkyWrong = requiredDaylight(alarm).some(
        (daylight) =>
            sky !== null &&
            isDaylightAt(times.startsAt - leadMs, sky, zone) !== daylight,
    )
    const endsAt = endAfter(times, alarm, calendar)
    return isSkyWrong || (endsAt ?? Infinity) <= times.startsAt
        ? null
        : { ...times, endsAt }
}

export function pauseOn(date: string, { pauses }: Alarm): Pause | undefined {
    return pauses?.find(({ from, until }) => from <= date && date < until)
}

export function exceptionOn(
    date: string,
    { exceptions }: Alarm,
): AlarmException | undefined {
    return exceptions?.find((exception) => exception.date === date)
}

export function movedStarts(alarm: Alarm, zone: Zone): number[] {
    return (alarm.exceptions ?? []).flatMap(
        ({ date }) =>
            firingOn(date, alarm, { zone, sky: null })?.startsAt ?? [],
    )
}

/**
 * The bridge knows only when a fade starts. On a night when the clocks change, that
 * time can be skipped, or lie on the other side of the change.
 */
export function startBefore(
    time: WallTime,
    fadeMin: number,
    zone: Zone,
): number | null {
    return instantAt(shiftWallTime(time, -fadeMin), zone)
}

type Times = Omit<Firing, 'endsAt'>

function timesOn(
    date: string,
    alarm: Alarm,
    { zone, sky }: Calendar,
): Times | null {
    const { trigger, fadeMin } = alarm
    if (!isAlarmDay(date, alarm) || pauseOn(date, alarm)) return null

    function fadingUntil(time: WallTime | null): Times | null {
        const startsAt = time && startBefore(time, fadeMin, zone)
        if (startsAt === null) return null
        const at = startsAt + fadeMin * MINUTE
        return { date, triggeredAt: startsAt, startsAt, at, fadeEndsAt: at }
    }

    const exception = exceptionOn(date, alarm)
    if (exception) return fadingUntil(exception.movedTo)
    if (trigger.kind === 'time')
        return fadingUntil({ date, time: trigger.time })

    const triggeredAt = sky && sunEventAt(trigger.kind, date, sky, zone)
    if (triggeredAt === null) return null
    const at = triggeredAt + trigger.delayMin * MINUTE
    return {
        date,
        triggeredAt,
        startsAt: at,
        at,
        fadeEndsAt: at + fadeMin * MINUTE,
    }
}

/** An end at a time of day is that day's own, so it can lie before the start. */
function endAfter(
    { date, startsAt, fadeEndsAt }: Times,
    alarm: Alarm,
    { zone, sky }: Calendar,
): number | null {
    const end = endOf(alarm)
    if (!end) return null
    if (end.kind === 'after') return fadeEndsAt + end.minutes * MINUTE
    if (end.kind === 'time') {
        const endDate = shiftDate(
            date,
            endsNextDay(alarm.trigger, end.time) ? 1 : 0,
        )
        const endOn = (day: string): number =>
            instantAtOrAfter({ date: day, time: end.time }, zone)
        // A firing that is moved to before the previous day's end gets that one.
        const previous = endOn(shiftDate(endDate, -1))
        return previous > startsAt ? previous : endOn(endDate)
    }
    const events = range(3).map(
        (days) => sky && sunEventAt(end.kind, shiftDate(date, days), sky, zone),
    )
    return compact(events).find((event) => event > startsAt) ?? null
}
