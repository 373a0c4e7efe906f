import { compact, range } from 'es-toolkit'
import { isDaylightAt, sunEventAt, type Sky } from '../time/sun'
import { MINUTE, SECOND } from '../time/time'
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
