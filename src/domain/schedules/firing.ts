import { range } from 'es-toolkit'
import { sunEventAt, type Sky } from '../time/sun'
import {
    MINUTE,
    MINUTES_PER_DAY,
    minutesOf,
    SECOND,
    timeAt,
} from '../time/time'
import {
    instantAt,
    shiftDate,
    wallTimeAt,
    weekdayOf,
    type Zone,
} from '../time/wallTime'
import { dueAt, type Alarm, type Schedule } from './schedule'
import { leadSec } from './steps'

/** Two weeks, since daylight saving can skip a weekly alarm once. */
const DAYS_AHEAD = 15

export interface Calendar {
    zone: Zone
    /** Null until the phone knows where the home is. */
    sky: Sky | null
}

/**
 * When a schedule next fires, if the bridge has held it since `heldSince`. Null
 * if it never will, or if the time of dusk or dawn is not known.
 */
export function nextFiring(
    schedule: Schedule,
    calendar: Calendar,
    now: number,
    heldSince: number = now,
): number | null {
    if (schedule.kind !== 'alarm') {
        const due = dueAt(schedule)
        return due > now ? due : null
    }

    const today = wallTimeAt(now, calendar.zone).date
    // The bridge's clock may have been set back since.
    const earliest = Math.min(heldSince, now) + runUpMs(schedule)
    for (const days of range(-1, DAYS_AHEAD)) {
        const firing = firingOn(shiftDate(today, days), schedule, calendar)
        if (firing !== null && firing > Math.max(now, earliest)) return firing
    }
    return null
}

/** How long before it fires the bridge must hold an alarm: from the start of its fade, or of its delay. */
function runUpMs(alarm: Alarm): number {
    return alarm.trigger.kind === 'time'
        ? leadSec(alarm) * SECOND
        : alarm.trigger.delayMin * MINUTE
}

function firingOn(
    date: string,
    { trigger, weekdays, fadeMin }: Alarm,
    { zone, sky }: Calendar,
): number | null {
    if (!weekdays.includes(weekdayOf(date))) return null
    if (trigger.kind === 'time')
        return clockFiringOn(date, trigger.time, fadeMin, zone)

    const event = sky && sunEventAt(trigger.kind, date, sky, zone)
    return event === null ? null : event + trigger.delayMin * MINUTE
}

// The bridge knows only when the fade starts. On a night when the clocks
// change, that time can be skipped, or lie on the other side of the change.
function clockFiringOn(
    date: string,
    time: string,
    fadeMin: number,
    zone: Zone,
): number | null {
    const startMin = minutesOf(time) - fadeMin
    const startDate = shiftDate(date, Math.floor(startMin / MINUTES_PER_DAY))
    const start = instantAt({ date: startDate, time: timeAt(startMin) }, zone)
    return start === null ? null : start + fadeMin * MINUTE
}
