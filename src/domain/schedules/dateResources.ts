import { difference, partition } from 'es-toolkit'
import { setStatus } from '../rules/actions'
import { whenSetTo } from '../rules/conditions'
import { ruleFor, scheduleFor, sensorFor } from '../rules/resources'
import { resourceOf, type Operation } from '../sync/diff'
import { tagKeyOf } from '../sync/resolveTags'
import type { BridgeResource, DesiredResource } from '../sync/resource'
import { letterOf, tagFor } from '../sync/tag'
import { DAY, parseInstant, SECOND } from '../time/time'
import { wallTimeAt } from '../time/wallTime'
import { exceptionOn, pauseOn, startBefore } from './firing'
import { PARTS, type PlanContext } from './parts'
import { nominalTime, type DatedAlarm } from './schedule'
import { leadSec, onceAt } from './timings'

/** A tag has room for four digits. */
const TAG_NUMBERS = 10_000

/**
 * A schedule for each coming date of an alarm at a time of day. They reach the trigger
 * through a sensor and a rule of their own, so that a new look leaves them as they are.
 */
export function dateResources(
    alarm: DatedAlarm,
    triggerTag: string,
    { zone, plannedAt }: PlanContext,
): DesiredResource[] {
    const tag = tagFor(alarm.id, PARTS.date)
    const time = nominalTime(alarm.trigger)
    const schedules = regularDates(
        alarm,
        wallTimeAt(plannedAt, zone).date,
    ).flatMap((date): DesiredResource[] => {
        const start = startBefore({ date, time }, alarm.fadeMin, zone)
        const instant = start && start - leadSec(alarm) * SECOND
        if (instant === null || instant <= plannedAt) return []
        return [
            scheduleFor(
                tag + dayNumber(date),
                onceAt(instant, zone),
                setStatus(tag, 1),
            ),
        ]
    })

    return [
        sensorFor(tag, [time, alarm.fadeMin]),
        ruleFor(triggerTag, whenSetTo(tag, 1), [setStatus(triggerTag, 1)]),
        ...schedules,
    ]
}

/** An alarm's dates from today on, without those that are skipped, moved or paused. */
export function regularDates(alarm: DatedAlarm, today: string): string[] {
    return alarm.dates.filter(
        (date) =>
            date >= today && !pauseOn(date, alarm) && !exceptionOn(date, alarm),
    )
}

/**
 * Dates can fill the bridge, so there is no space to write them all beside the old ones.
 * Those that are dropped go first, and each other goes as soon as it has been replaced.
 */
export function orderDateOperations(operations: Operation[]): Operation[] {
    const [oldDates, others] = partition(
        operations,
        (each): boolean => each.kind === 'delete' && isDateSchedule(each.held),
    )
    const replacing = others.flatMap((operation) => [
        operation,
        ...oldDates.filter((old) => isForSamePart(old, operation)),
    ])
    return [...difference(oldDates, replacing), ...replacing]
}

export function isDateSchedule(resource: BridgeResource): boolean {
    return resource.type === 'schedule' && letterOf(resource) === PARTS.date
}

function isForSamePart(a: Operation, b: Operation): boolean {
    return tagKeyOf(resourceOf(a)) === tagKeyOf(resourceOf(b))
}

// Unlike its place in the list, this stays the same when earlier dates pass.
function dayNumber(date: string): string {
    const days = parseInstant(`${date}T00:00Z`) / DAY
    return String(days % TAG_NUMBERS).padStart(4, '0')
}
