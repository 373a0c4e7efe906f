import { setStatus } from '../rules/actions'
import { whenSetTo } from '../rules/conditions'
import { ruleFor, scheduleFor, sensorFor } from '../rules/resources'
import type { Condition, DesiredResource } from '../sync/resource'
import { numbered, tagFor, TRIGGER_PART } from '../sync/tag'
import type { Timing } from '../sync/timing'
import { MINUTE, SECOND } from '../time/time'
import { dateResources } from './dateResources'
import { endOf, requiredDaylight } from './end'
import type { Fade } from './fade'
import { movedStarts } from './firing'
import { gateOf } from './gate'
import { PARTS, type PlanContext } from './parts'
import { dueAt, hasDates, type Alarm, type Schedule } from './schedule'
import { sunConditions } from './sunRule'
import { leadSec, onceAt, oneOffTiming, weeklyTiming } from './timings'

/** What sets a schedule's rules off. */
interface Trigger {
    resources: DesiredResource[]
    /** The conditions of a rule that is to fire this long after each start. */
    after: (delaySec: number) => Condition[]
    /** False where the rules watch the sun themselves. */
    usesSensor: boolean
}

// Each look has a sensor of its own. So its rules can be written beside the old look's,
// and one request to the weekly schedule then changes over to them.
export function triggerOf(
    schedule: Schedule,
    fade: Fade,
    context: PlanContext,
): Trigger {
    const tag = tagFor(schedule.id, TRIGGER_PART)
    const start = setStatus(tag, 1)
    const singleStarts = singleTimings(schedule, context).map((timing, index) =>
        scheduleFor(
            numbered(tagFor(schedule.id, PARTS.singleStart), index),
            timing,
            start,
        ),
    )
    const bySensor = (
        resources: DesiredResource[],
        conditions: Condition[],
    ): Trigger => ({
        resources: [
            sensorFor(tag, [fade, endOf(schedule), requiredDaylight(schedule)]),
            ...singleStarts,
            ...resources,
        ],
        after: (delaySec) => [...whenSetTo(tag, 1, delaySec), ...conditions],
        usesSensor: true,
    })
    if (schedule.kind !== 'alarm') return bySensor([], [])

    const { trigger, weekdays, fadeMin } = schedule
    const gate = gateOf(schedule, context)
    if (trigger.kind === 'time') {
        const timing = weeklyTiming(
            weekdays,
            trigger.time,
            -fadeMin * 60 - leadSec(schedule),
        )
        const starts = hasDates(schedule)
            ? dateResources(schedule, tag, context)
            : [scheduleFor(tag, timing, start)]
        return bySensor([...gate.resources, ...starts], gate.conditions)
    }

    const after = (delaySec: number): Condition[] => [
        ...sunConditions(
            {
                kind: trigger.kind,
                weekdays,
                delaySec: trigger.delayMin * 60 + delaySec,
            },
            context.daylightId,
            endTimeOf(schedule),
        ),
        ...gate.conditions,
    ]
    if (singleStarts.length === 0)
        return { resources: gate.resources, after, usesSensor: false }
    return bySensor([...gate.resources, ruleFor(tag, after(0), [start])], [])
}

/** The starts that happen once, and are still to come: a timer's, an event's, or a moved firing's. */
export function singleTimings(
    schedule: Schedule,
    { zone, plannedAt }: PlanContext,
): Timing[] {
    const starts =
        schedule.kind === 'alarm'
            ? movedStarts(schedule, zone)
            : [dueAt(schedule) - (schedule.fadeMin ?? 0) * MINUTE]
    return starts
        .map((start) => start - leadSec(schedule) * SECOND)
        .filter((instant) => instant > plannedAt)
        .map((instant) =>
            schedule.kind === 'alarm'
                ? onceAt(instant, zone)
                : oneOffTiming(schedule, zone, instant),
        )
}

function endTimeOf(alarm: Alarm): string | undefined {
    const end = endOf(alarm)
    return end?.kind === 'time' ? end.time : undefined
}
