import type { ErrorCode } from '../common/appError'
import { statusOf, type SyncRecord, type SyncStatus } from '../sync/syncRecord'
import { firingInstant } from '../sync/timing'
import type { Zone } from '../time/wallTime'
import { oneOffFiring, type Calendar, type Firing } from './firing'
import { firingsBetween, missesItsTrigger, nextFiring } from './nextFirings'
import { dueAt, type Schedule } from './schedule'
import { heldVariant, type ScheduleItem } from './scheduleSyncItem'
import type { Limitation } from './variants'

export interface ScheduleView {
    schedule: Schedule
    status: SyncStatus
    isBeingDeleted: boolean
    /** The time of a timer or an event has passed. */
    isPast: boolean
    /** On the bridge's clock. Null unless the bridge holds it and the time is known. */
    firesAt: number | null
    /** The firing that `firesAt` is the time of. */
    next: Firing | null
    /** The firing whose fade is running. */
    fading: Firing | null
    /** When the lights of a firing that has started go off again. */
    endsAt: number | null
    /** What the variant on the bridge cannot do, and why. */
    limitations: Limitation[]
    limitReason: ErrorCode
    /** The last of an alarm's dates that the bridge holds. Null if it holds them all. */
    coveredUntil: string | null
}

interface Moment {
    calendar: Calendar
    /** How far the bridge's clock is ahead of the phone's. */
    skewMs: number
    /** On the bridge's clock. */
    now: number
}

/** How a schedule stands at a moment. */
export function scheduleView(
    schedule: Schedule,
    item: ScheduleItem,
    record: SyncRecord,
    moment: Moment,
): ScheduleView {
    const recorded = statusOf(item, record)
    const due = dueOnBridge(
        schedule,
        recorded.kind === 'active' ? record : null,
        moment.calendar.zone,
        moment.skewMs,
    )
    const isPast = due <= moment.now
    const status = statusAsShown(schedule, recorded, isPast)
    const held =
        status.kind === 'active' ? heldVariant(item, record) : undefined
    const { next, current } =
        status.kind === 'active'
            ? firingsAround(
                  held?.schedule ?? schedule,
                  due,
                  status.since,
                  moment,
              )
            : { next: null, current: null }

    return {
        schedule,
        status,
        isPast,
        isBeingDeleted: record.isDeleting,
        firesAt: next?.at ?? null,
        next,
        fading: current && current.fadeEndsAt > moment.now ? current : null,
        endsAt: current?.endsAt ?? null,
        limitations: held?.limitations ?? [],
        limitReason: record.fallback?.errorCode ?? item.limitReason,
        coveredUntil: held ? item.coveredUntil : null,
    }
}

function firingsAround(
    schedule: Schedule,
    due: number,
    heldSince: number,
    { calendar, now }: Moment,
): { next: Firing | null; current: Firing | null } {
    if (schedule.kind !== 'alarm') {
        const next = oneOffFiring(schedule, calendar.zone, due)
        return { next, current: next.startsAt <= now ? next : null }
    }
    const takesTime = schedule.fadeMin > 0 || schedule.end !== undefined
    const current = takesTime
        ? firingsBetween(schedule, calendar, now, now + 1).at(-1)
        : undefined
    return {
        next: nextFiring(schedule, calendar, now, heldSince),
        current:
            current && !missesItsTrigger(current, heldSince) ? current : null,
    }
}

/** When a timer or an event fires, on the bridge's clock. */
export function dueOnBridge(
    schedule: Schedule,
    record: SyncRecord | null,
    zone: Zone,
    skewMs: number,
): number {
    if (schedule.kind === 'timer') return dueAt(schedule) + skewMs
    // If the bridge's zone has changed, an event may fire by the wall time that it was given.
    const timing = record?.oneOff?.timing
    return (timing && firingInstant(timing, zone)) ?? dueAt(schedule)
}

function statusAsShown(
    { enabled }: Schedule,
    status: SyncStatus,
    isPast: boolean,
): SyncStatus {
    // It is "done" only once the bridge has shown that it fired.
    if (status.kind === 'active' && isPast) return { kind: 'past' }
    if (status.kind === 'missing' && isPast) return { kind: 'missed' }
    const hasRunOut = status.kind === 'missed' || status.kind === 'past'
    return hasRunOut && !enabled ? { kind: 'off' } : status
}
