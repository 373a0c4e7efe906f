import { mapValues, omitBy, pick, pickBy } from 'es-toolkit'
import { MIN_BRI, type LightChanges } from '../lights/light'
import type { Layout } from '../lights/target'
import { MAIN_PART } from '../sync/tag'
import type { OneOffTiming, Timing } from '../sync/timing'
import {
    DAY,
    minutesOf,
    parseInstant,
    SECOND,
    shiftWeekday,
    timeAt,
    WEEKDAYS,
    type Weekday,
} from '../time/time'
import { wallTextAt, type Zone } from '../time/wallTime'
import type { Alarm, OneOffEvent, Schedule, Timer } from './schedule'
import type { SunTiming } from './sunRule'

/** Long enough for the bridge to have recalled one scene before the next is due. */
export const FADE_LEAD_SEC = 5

const SECONDS_PER_DAY = DAY / SECOND

/** The times of day at which daylight saving moves the clocks, or to which. */
const CLOCK_CHANGE_TIMES = ['01:00', '02:00', '03:00', '04:00']

/** The letters by which the tags of a fade's start and end differ from its main part's. */
const START_PART = 's'
const END_PART = 'e'

/** A change of the lights that the bridge makes at some time. */
export interface Step {
    part: string
    changes: LightChanges
    timing: Timing | SunTiming
}

/** The steps by which the bridge makes these changes when the schedule is due. */
export function stepsOf(
    schedule: Schedule,
    changes: LightChanges,
    lights: Layout['lights'],
    zone: Zone,
): Step[] {
    const steps: Step[] =
        schedule.kind === 'alarm'
            ? alarmSteps(schedule, changes, lights)
            : [
                  {
                      part: MAIN_PART,
                      changes,
                      timing: oneOffTiming(schedule, zone),
                  },
              ]
    return steps.filter((step) => Object.keys(step.changes).length > 0)
}

export function oneOffTiming(
    schedule: Timer | OneOffEvent,
    zone: Zone,
): OneOffTiming {
    switch (schedule.kind) {
        case 'event':
            return {
                kind: 'once',
                wallTime: wallTextAt(parseInstant(schedule.at), zone),
            }
        case 'timer':
            // Unlike a time of day, a countdown is not upset by daylight saving.
            return { kind: 'countdown', endsAt: parseInstant(schedule.endsAt) }
    }
}

/** How long before its time an alarm starts to act. The bridge cannot act ahead of the sun. */
export function leadSec({ trigger, fadeMin }: Alarm): number {
    if (trigger.kind !== 'time' || fadeMin === 0) return 0

    // A skipped hour must take both parts of a fade or neither: alone, one leaves
    // the lights at their minimum and the other lights them at full blast.
    const startTime = timeAt(minutesOf(trigger.time) - fadeMin)
    return (
        fadeMin * 60 +
        (CLOCK_CHANGE_TIMES.includes(startTime) ? 0 : FADE_LEAD_SEC)
    )
}

function alarmSteps(
    alarm: Alarm,
    changes: LightChanges,
    lights: Layout['lights'],
): Step[] {
    if (alarm.fadeMin === 0)
        return [{ part: MAIN_PART, changes, timing: alarmTiming(alarm, 0) }]
    const fadeSec = alarm.fadeMin * 60
    const startSec = 0 - leadSec(alarm)
    const dims = (_: unknown, id: string): boolean =>
        lights[id]?.abilities.dims ?? false
    const fading = pickBy(changes, dims) as LightChanges
    const rising = pickBy(fading, ({ on }) => on === true) as LightChanges

    return [
        {
            // From off, a light would jump to its old brightness and fade from there.
            part: START_PART,
            changes: mapValues(rising, (change) => ({
                ...change,
                bri: MIN_BRI,
                transitionMs: 0,
            })),
            timing: alarmTiming(alarm, startSec),
        },
        {
            part: MAIN_PART,
            changes: mapValues(fading, (change, id) => ({
                // The start has already set the colour.
                ...(lights[id]?.abilities.fadesOneAtATime
                    ? pick(change, ['on', 'bri'])
                    : change),
                transitionMs: fadeSec * SECOND,
            })),
            timing: alarmTiming(alarm, startSec + FADE_LEAD_SEC),
        },
        {
            // A plug cannot fade, and must not switch half an hour early.
            part: END_PART,
            changes: omitBy(changes, dims) as LightChanges,
            timing: alarmTiming(alarm, startSec + FADE_LEAD_SEC + fadeSec),
        },
    ]
}

function alarmTiming(
    { trigger, weekdays }: Alarm,
    offsetSec: number,
): Step['timing'] {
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
