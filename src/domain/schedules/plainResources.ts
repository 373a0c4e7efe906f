import { isEmptyObject } from 'es-toolkit'
import type { LightChanges } from '../lights/light'
import { hasColor } from '../lights/lightChange'
import { ruleFor, scheduleFor } from '../rules/resources'
import type { BridgeAction, DesiredResource } from '../sync/resource'
import { MAIN_PART, REPEAT_PART, tagFor } from '../sync/tag'
import type { Timing } from '../sync/timing'
import { SECONDS_PER_DAY } from '../time/time'
import { endOf, endsNextDay } from './end'
import { offChanges } from './endResources'
import type { Fade } from './fade'
import { PARTS, type PlanContext } from './parts'
import type { Alarm, Schedule } from './schedule'
import { isSunTiming, sunConditions, type SunTiming } from './sunRule'
import { FADE_LEAD_SEC, leadSec, oneOffTiming, weeklyTiming } from './timings'

/** A change of the lights that the bridge makes at some time. */
interface Step {
    part: string
    changes: LightChanges
    timing: Timing | SunTiming
}

/** A schedule as scenes that are each recalled at their own time, with no conditions. */
export function plainResources(
    schedule: Schedule,
    fade: Fade,
    { zone, daylightId }: PlanContext,
): DesiredResource[] {
    const allSteps: Step[] =
        schedule.kind === 'alarm'
            ? [...alarmSteps(schedule, fade), ...endSteps(schedule, fade)]
            : [
                  {
                      part: MAIN_PART,
                      changes: fade.main,
                      timing: oneOffTiming(schedule, zone),
                  },
              ]
    const steps = allSteps.filter(({ changes }) => !isEmptyObject(changes))

    return steps.flatMap((step): DesiredResource[] => {
        const { part, changes, timing } = step
        const sceneTag = tagFor(schedule.id, part)
        const tags = needsRepeat(step, steps)
            ? [sceneTag, tagFor(schedule.id, REPEAT_PART)]
            : [sceneTag]
        return [
            { type: 'scene', tag: sceneTag, changes },
            ...tags.map((tag) =>
                automationOf(tag, sceneTag, timing, daylightId),
            ),
        ]
    })
}

/** Whether an alarm's start and end are both times of day, so that neither can overtake the other. */
export function hasPlainEnd(alarm: Alarm): boolean {
    const kind = endOf(alarm)?.kind
    return (
        alarm.trigger.kind === 'time' && (kind === 'time' || kind === 'after')
    )
}

function alarmSteps(
    alarm: Alarm,
    { start, main, plugs, lengthSec }: Fade,
): Step[] {
    const mainSec = lengthSec > 0 ? FADE_LEAD_SEC : 0
    return [
        { part: PARTS.start, changes: start, timing: timingAfter(alarm, 0) },
        { part: MAIN_PART, changes: main, timing: timingAfter(alarm, mainSec) },
        {
            part: PARTS.plugs,
            changes: plugs,
            timing: timingAfter(alarm, mainSec + lengthSec),
        },
    ]
}

function endSteps(alarm: Alarm, fade: Fade): Step[] {
    const { trigger, weekdays } = alarm
    const end = endOf(alarm)
    const step = { part: PARTS.end, changes: offChanges(fade) }
    if (trigger.kind !== 'time') return []
    if (end?.kind === 'after')
        return [
            {
                ...step,
                timing: weeklyTiming(weekdays, trigger.time, end.minutes * 60),
            },
        ]
    if (end?.kind !== 'time') return []

    const offsetSec = endsNextDay(trigger, end.time) ? SECONDS_PER_DAY : 0
    return [{ ...step, timing: weeklyTiming(weekdays, end.time, offsetSec) }]
}

/** So many seconds after the bridge first acts for an alarm. */
function timingAfter(alarm: Alarm, seconds: number): Step['timing'] {
    const { trigger, weekdays, fadeMin } = alarm
    return trigger.kind === 'time'
        ? weeklyTiming(
              weekdays,
              trigger.time,
              seconds - fadeMin * 60 - leadSec(alarm),
          )
        : {
              kind: trigger.kind,
              weekdays,
              delaySec: trigger.delayMin * 60 + seconds,
          }
}

// The colour that comes with the end of a colour loop can be lost, so it must be sent
// twice. The start and the main part of a fade usually do that between them.
function needsRepeat(step: Step, steps: Step[]): boolean {
    const others = steps.filter((other) => other !== step)
    return Object.entries(step.changes).some(
        ([id, { endsLoop }]) =>
            endsLoop &&
            !others.some((other) => hasColor(other.changes[id] ?? {})),
    )
}

function automationOf(
    tag: string,
    sceneTag: string,
    timing: Step['timing'],
    daylightId: string,
): DesiredResource {
    const recall: BridgeAction = { kind: 'recallScene', sceneId: sceneTag }
    return isSunTiming(timing)
        ? ruleFor(tag, sunConditions(timing, daylightId), [recall])
        : scheduleFor(tag, timing, recall)
}
