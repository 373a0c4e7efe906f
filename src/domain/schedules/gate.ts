import { compact, range, sortBy, uniq } from 'es-toolkit'
import { setStatus } from '../rules/actions'
import { hasStatus } from '../rules/conditions'
import { scheduleFor, sensorFor } from '../rules/resources'
import type { Condition, DesiredResource } from '../sync/resource'
import { numbered, tagFor } from '../sync/tag'
import type { Timing } from '../sync/timing'
import { DAY, HOUR, SECOND, shiftWeekday } from '../time/time'
import {
    instantAt,
    shiftDate,
    wallTimeAt,
    weekdayOf,
    type Zone,
} from '../time/wallTime'
import { exceptionOn, movedStarts, pauseOn, startBefore } from './firing'
import { DAYS_AHEAD } from './nextFirings'
import { PARTS, type PlanContext } from './parts'
import { isAlarmDay, type Alarm } from './schedule'
import { onceAt, weeklyTiming } from './timings'

// A rule knows no dates. So an alarm that is skipped, moved or paused gets a gate: a sensor
// that its rules check, and that dated schedules close and open.

/** A sensor that has lost its value reads 0, and must let the alarm fire. */
const OPEN = 0
const CLOSED = 1

/** Longer than the rules of one start take, and less than half the time between two starts. */
const MARGIN_MS = 20 * SECOND
/** From this long before a day's noon, for 24 hours, any dusk or dawn is that day's. */
const SUN_DAY_BEFORE_NOON_MS = { dusk: 3.5 * HOUR, dawn: 12.5 * HOUR }

/** A start of the alarm, with the time for which the gate must be open or closed for it. */
interface Start {
    from: number
    until: number
    status: number
}

export function gateOf(
    alarm: Alarm,
    context: PlanContext,
): { resources: DesiredResource[]; conditions: Condition[] } {
    const starts = startsAhead(alarm, context)
    if (starts.every(({ status }) => status === OPEN))
        return { resources: [], conditions: [] }

    const tag = tagFor(alarm.id, PARTS.gate)
    const [first, ...changes] = starts.filter(
        ({ status }, index) => status !== starts[index - 1]?.status,
    )
    const schedules = changes.map(({ from, status }, index) =>
        scheduleFor(
            numbered(tag, index),
            index === changes.length - 1
                ? lastOpening(from, context)
                : onceAt(from, context.zone),
            setStatus(tag, status),
        ),
    )
    return {
        resources: [sensorFor(tag, changes, first?.status), ...schedules],
        conditions: [hasStatus(tag, OPEN)],
    }
}

/** In order. Between two of them, all other starts are like the earlier one. */
function startsAhead(alarm: Alarm, { zone, plannedAt }: PlanContext): Start[] {
    const { dates, exceptions = [], pauses = [], trigger } = alarm
    // Such an alarm has a schedule for each date, and none for a day that is left out.
    if (dates && trigger.kind === 'time') return []

    const edges = [
        ...(dates ?? []).flatMap((date) => [date, shiftDate(date, 1)]),
        ...exceptions.flatMap(({ date }) => [date, shiftDate(date, 1)]),
        ...pauses.flatMap(({ from, until }) => [from, until]),
    ]
    if (edges.length === 0) return []

    const today = wallTimeAt(plannedAt, zone).date
    const firstDates = uniq([
        ...range(-1, 3).map((days) => shiftDate(today, days)),
        ...edges,
    ])
    const regular = compact(
        firstDates.map((date) => firstStartFrom(date, alarm, zone)),
    )
    // The moved start of a dusk or dawn alarm does not pass through the gate.
    const moved = trigger.kind === 'time' ? movedStarts(alarm, zone) : []
    return sortBy(
        [
            ...regular,
            ...moved.map((start) => ({ ...around(start), status: OPEN })),
        ],
        ['from'],
    ).filter(({ until }) => until > plannedAt)
}

function firstStartFrom(
    firstDate: string,
    alarm: Alarm,
    zone: Zone,
): Start | null {
    for (const days of range(DAYS_AHEAD)) {
        const date = shiftDate(firstDate, days)
        const span = alarm.weekdays.includes(weekdayOf(date))
            ? spanOn(date, alarm, zone)
            : null
        const isLeftOut =
            !isAlarmDay(date, alarm) ||
            (pauseOn(date, alarm) ?? exceptionOn(date, alarm)) !== undefined
        if (span) return { ...span, status: isLeftOut ? CLOSED : OPEN }
    }
    return null
}

function spanOn(
    date: string,
    { trigger, fadeMin }: Alarm,
    zone: Zone,
): Omit<Start, 'status'> | null {
    if (trigger.kind === 'time') {
        const start = startBefore({ date, time: trigger.time }, fadeMin, zone)
        return start === null ? null : around(start)
    }
    const noon = instantAt({ date, time: '12:00' }, zone)
    if (noon === null) return null
    const from = noon - SUN_DAY_BEFORE_NOON_MS[trigger.kind]
    // An hour short of a day, so that it is over when the next begins, also in spring.
    return { from, until: from + DAY - HOUR }
}

function around(start: number): Omit<Start, 'status'> {
    return { from: start - MARGIN_MS, until: start + MARGIN_MS }
}

// A bridge that is without power at a dated schedule's time may never run it. Within the
// coming week, the opening is therefore weekly, on all the days from its own onwards.
function lastOpening(
    instant: number,
    { zone, plannedAt }: PlanContext,
): Timing {
    const dayCount = Math.ceil((plannedAt + 7 * DAY - HOUR - instant) / DAY)
    if (dayCount <= 0) return onceAt(instant, zone)

    const { date, time } = wallTimeAt(instant, zone)
    const weekdays = range(dayCount).map((days) =>
        shiftWeekday(weekdayOf(date), days),
    )
    return weeklyTiming(weekdays, time, (instant / SECOND) % 60)
}
