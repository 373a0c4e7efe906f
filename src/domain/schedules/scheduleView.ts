import type { SyncItem } from '../sync/syncItem'
import { statusOf, type SyncRecord, type SyncStatus } from '../sync/syncRecord'
import { firingInstant } from '../sync/timing'
import { nextFiring, type Calendar } from './firing'
import { dueAt, type Schedule } from './schedule'

export interface ScheduleView {
    schedule: Schedule
    status: SyncStatus
    isBeingDeleted: boolean
    /** The time of a timer or an event has passed. */
    isPast: boolean
    /** On the bridge's clock. Null unless the bridge holds it and the time is known. */
    firesAt: number | null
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
    item: SyncItem,
    record: SyncRecord,
    moment: Moment,
): ScheduleView {
    const recorded = statusOf(item, record)
    const due = dueOnBridge(
        schedule,
        recorded.kind === 'active' ? record : null,
        moment,
    )
    const isPast = due <= moment.now
    const status = statusAsShown(schedule, recorded, isPast)
    const view = { schedule, status, isPast, isBeingDeleted: record.isDeleting }

    if (status.kind !== 'active') return { ...view, firesAt: null }
    if (schedule.kind !== 'alarm') return { ...view, firesAt: due }
    return {
        ...view,
        firesAt: nextFiring(
            schedule,
            moment.calendar,
            moment.now,
            status.since,
        ),
    }
}

function dueOnBridge(
    schedule: Schedule,
    record: SyncRecord | null,
    { calendar, skewMs }: Moment,
): number {
    if (schedule.kind === 'timer') return dueAt(schedule) + skewMs
    // If the bridge's zone has changed, an event may fire by the wall time that it was given.
    const timing = record?.oneOff?.timing
    return (timing && firingInstant(timing, calendar.zone)) ?? dueAt(schedule)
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
