import { mapValues, omitBy, pickBy } from 'es-toolkit'
import type { Cue, Timing } from './cue'
import { wallTextAt, type Zone } from './homeTime'
import { MIN_BRI, type LightChanges, type Lights } from './light'
import type { Alarm, Schedule } from './schedule'
import {
    DAY,
    minutesOf,
    SECOND,
    shiftWeekday,
    timeAt,
    WEEKDAYS,
    type Weekday,
} from './time'

/** Long enough for the bridge to have recalled one scene before the next is due. */
export const FADE_LEAD_SEC = 5

const SECONDS_PER_DAY = DAY / SECOND

/** The times of day at which daylight saving moves the clocks, or to which. */
const CLOCK_CHANGE_TIMES = ['01:00', '02:00', '03:00', '04:00']

/** The scenes and timings by which the bridge makes these changes when the schedule is due. */
export function scheduleCues(
    schedule: Schedule,
    changes: LightChanges,
    lights: Lights,
    zone: Zone,
): Cue[] {
    const cues: Cue[] =
        schedule.kind === 'alarm' && schedule.fadeMin > 0
            ? fadeCues(schedule, changes, lights)
            : [{ part: 'main', changes, timing: timingOf(schedule, zone) }]
    return cues.filter((cue) => Object.keys(cue.changes).length > 0)
}

export function timingOf(schedule: Schedule, zone: Zone): Timing {
    switch (schedule.kind) {
        case 'alarm':
            return alarmTiming(schedule, 0)
        case 'event':
            return {
                kind: 'once',
                wallTime: wallTextAt(Date.parse(schedule.at), zone),
            }
        case 'timer':
            // Unlike a time of day, a countdown is not upset by daylight saving.
            return { kind: 'countdown', endsAt: Date.parse(schedule.endsAt) }
    }
}

/** How long before its time an alarm starts to act. The bridge cannot act ahead of the sun. */
export function leadSec({ trigger, fadeMin }: Alarm): number {
    if (trigger.kind !== 'time' || fadeMin === 0) return 0

    // A skipped hour must take both parts of a fade or neither: alone, one leaves
    // the lamps at their minimum and the other lights them at full blast.
    const startTime = timeAt(minutesOf(trigger.time) - fadeMin)
    return (
        fadeMin * 60 +
        (CLOCK_CHANGE_TIMES.includes(startTime) ? 0 : FADE_LEAD_SEC)
    )
}

function fadeCues(alarm: Alarm, changes: LightChanges, lights: Lights): Cue[] {
    const fadeSec = alarm.fadeMin * 60
    const startSec = 0 - leadSec(alarm)
    const dims = (_: unknown, id: string): boolean =>
        lights[id]?.abilities.dims ?? false
    const fading = pickBy(changes, dims) as LightChanges
    const rising = pickBy(fading, ({ on }) => on === true) as LightChanges

    return [
        {
            // From off, a lamp would jump to its old brightness and fade from there.
            part: 'start',
            changes: mapValues(rising, (change) => ({
                ...change,
                bri: MIN_BRI,
                transitionMs: 0,
            })),
            timing: alarmTiming(alarm, startSec),
        },
        {
            part: 'main',
            changes: mapValues(fading, (change) => ({
                ...change,
                transitionMs: fadeSec * SECOND,
            })),
            timing: alarmTiming(alarm, startSec + FADE_LEAD_SEC),
        },
        {
            // A plug cannot fade, and must not switch half an hour early.
            part: 'end',
            changes: omitBy(changes, dims) as LightChanges,
            timing: alarmTiming(alarm, startSec + FADE_LEAD_SEC + fadeSec),
        },
    ]
}

function alarmTiming({ trigger, weekdays }: Alarm, offsetSec: number): Timing {
    if (trigger.kind !== 'time') {
        return {
            kind: trigger.kind,
            weekdays: shiftAll(weekdays, 0),
            delaySec: trigger.delayMin * 60 + offsetSec,
        }
    }
    const seconds = minutesOf(trigger.time) * 60 + offsetSec
    const days = Math.floor(seconds / SECONDS_PER_DAY)
    return {
        kind: 'weekly',
        weekdays: shiftAll(weekdays, days),
        secondOfDay: seconds - days * SECONDS_PER_DAY,
    }
}

function shiftAll(weekdays: Weekday[], days: number): Weekday[] {
    return WEEKDAYS.filter((weekday) =>
        weekdays.includes(shiftWeekday(weekday, -days)),
    )
}
