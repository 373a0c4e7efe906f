import { compact } from 'es-toolkit'
import { SECOND } from '../time/time'
import type { Zone } from '../time/wallTime'
import type { BridgeResource, BridgeSchedule } from './resource'
import type { OneOff, SyncItem } from './syncItem'
import type { Ending, SyncRecord } from './syncRecord'
import { isSupportingPart } from './tag'
import {
    COUNTDOWN_TOLERANCE_MS,
    firingInstant,
    isSameTiming,
    onBridgeClock,
    type OneOffTiming,
} from './timing'

/** Rewritten any later than this before its time, a one-off could fire twice, or not at all. */
const LAST_MOMENT_MS = 10 * SECOND

/** "firing": it is about to fire, or the bridge has yet to show that it did. It must be left alone. */
export type Progress = 'ahead' | 'firing' | Ending

export interface Clocks {
    phoneNow: number
    /** How far the bridge's clock is ahead of the phone's. */
    skewMs: number
    /** How long ago the bridge's resources were read. */
    readingAgeMs: number
    zone: Zone
}

/**
 * How far a timer or an event has come. Either clock can be wrong, so it is over
 * only when the bridge shows that it fired, or when both clocks are past it.
 */
export function oneOffProgress(
    item: SyncItem,
    record: SyncRecord,
    held: BridgeResource[],
    clocks: Clocks,
): Progress {
    const { oneOff } = item
    if (oneOff === null) return 'ahead'
    const { phoneNow, skewMs, readingAgeMs, zone } = clocks
    const schedule = scheduleOf(oneOff, record, held, skewMs)
    const firesAt = firingInstant(
        oneOffTimingOf(schedule) ?? onBridgeClock(oneOff.timing, skewMs),
        zone,
    )
    const leftOnBridge = (firesAt ?? oneOff.dueAt) - (phoneNow + skewMs)
    const leftOnPhone = oneOff.dueAt - phoneNow
    const isOver = Math.max(leftOnBridge, leftOnPhone) <= 0

    if (!schedule)
        return isOver ? endingWithoutSchedule(oneOff, record) : 'ahead'
    if (!schedule.enabled) {
        const isDue =
            Math.min(leftOnBridge, leftOnPhone) <= COUNTDOWN_TOLERANCE_MS
        return isDue ? endingOfDisabled(schedule, record) : 'ahead'
    }
    const wasOverdue = (leftMs: number): boolean =>
        leftMs + readingAgeMs < -COUNTDOWN_TOLERANCE_MS
    // The bridge was without power, or is of a kind that leaves a fired one-off enabled.
    if (wasOverdue(leftOnBridge) && wasOverdue(leftOnPhone)) return 'past'
    // A new zone or a wrong clock can pass over its time, and then it must be written again.
    const isNearOnBridge =
        leftOnBridge <= LAST_MOMENT_MS && !wasOverdue(leftOnBridge)
    const isNear = isNearOnBridge || leftOnPhone <= LAST_MOMENT_MS
    return isNear && item.resources.length > 0 ? 'firing' : 'ahead'
}

export function oneOffTimingOf(
    resource: BridgeResource | undefined,
): OneOffTiming | null {
    const timing = resource?.type === 'schedule' ? resource.timing : null
    return timing?.kind === 'once' || timing?.kind === 'countdown'
        ? timing
        : null
}

// The recorded timing finds the schedule also after the bridge's zone or clock has changed.
function scheduleOf(
    oneOff: OneOff,
    record: SyncRecord,
    held: BridgeResource[],
    skewMs: number,
): BridgeSchedule | undefined {
    const written = wasWritten(oneOff, record) ? record.oneOff?.timing : null
    const timings = compact([onBridgeClock(oneOff.timing, skewMs), written])
    return held
        .filter((resource) => resource.type === 'schedule')
        .filter((schedule) => !isSupportingPart(schedule))
        .find(({ timing }) =>
            timings.some((each) =>
                isSameTiming(each, timing, COUNTDOWN_TOLERANCE_MS),
            ),
        )
}

function wasWritten({ dueAt }: OneOff, record: SyncRecord): boolean {
    return record.oneOff?.dueAt === dueAt
}

// The bridge disables a one-off when it fires. So can another app, beforehand.
function endingOfDisabled(
    schedule: BridgeSchedule,
    record: SyncRecord,
): Ending {
    const { status } = record
    if (status.kind === 'changed')
        return wasSeenStopped(record) ? 'missed' : 'past'
    if (schedule.hasOurCredential) return 'done'
    // Under a revoked credential a schedule runs out as usual, but switches nothing.
    const wasRevoked =
        status.kind === 'failed' && status.errorCode === 'notPaired'
    return wasRevoked ? 'missed' : 'past'
}

function endingWithoutSchedule(oneOff: OneOff, record: SyncRecord): Ending {
    const { isWriteRequested, isWriteUnconfirmed } = record
    const wasNeverWritten =
        isWriteRequested && !isWriteUnconfirmed && !wasWritten(oneOff, record)
    return wasSeenStopped(record) || wasNeverWritten ? 'missed' : 'past'
}

/** Before its time, someone was seen to have removed or disabled it. */
function wasSeenStopped({ status, oneOff }: SyncRecord): boolean {
    return (
        status.kind === 'missing' ||
        (status.kind === 'changed' && oneOff === null)
    )
}
