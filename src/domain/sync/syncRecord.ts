import { isEqual } from 'es-toolkit'
import type { ErrorCode } from '../common/appError'
import { lightIdsOf } from './contents'
import type { IdsByTag } from './resolveTags'
import { isAutomation, type BridgeResource } from './resource'
import { revisionsOf } from './revision'
import type { SyncItem } from './syncItem'
import type { OneOffTiming } from './timing'

/** Someone else removed the item from the bridge, changed it, or wrote it from another phone. */
export const CONFLICTS = ['missing', 'changed', 'otherPhone'] as const
export type Conflict = (typeof CONFLICTS)[number]

/** A timer or an event fired, did not fire, or is over with no evidence either way. */
export const ENDINGS = ['done', 'missed', 'past'] as const
export type Ending = (typeof ENDINGS)[number]

export type SyncStatus =
    | { kind: 'saving' | 'deleting' | 'off' | Conflict | Ending }
    /** The bridge has held its present times since this instant of the bridge's clock. */
    | { kind: 'active'; since: number }
    | { kind: 'failed'; errorCode: ErrorCode }

/** Which of an item's fallbacks the bridge holds, counted from 1, and why it took no better one. */
export interface Fallback {
    level: number
    errorCode: ErrorCode
}

/**
 * What the phone knows about an item on the bridge. It is stored before anything
 * is written, and outlives the item, so that nothing is left behind on the bridge.
 */
export interface SyncRecord {
    status: SyncStatus
    /** Hash of the desired state that `status` describes. Null where that is not known. */
    hash: string | null
    /**
     * The revision of each resource, by `identityOf`, when the item was last in
     * sync. Any difference is someone else's doing. Null if it never was in sync.
     */
    revisions: Record<string, string> | null
    /** The ids of its resources at that time. */
    ids: IdsByTag
    fallback: Fallback | null
    /** The owner asked for a write, or one has begun. It goes ahead whatever others did. */
    isWriteRequested: boolean
    /** A write is under way or was cut off, so the bridge may hold either version. */
    isWriteUnconfirmed: boolean
    /** The owner deleted the item. It stays listed until the bridge is rid of it. */
    isDeleting: boolean
    /**
     * For a timer or an event: the one that the bridge was given, with its timing
     * there. Null again once it is switched off, here or on the bridge.
     */
    oneOff: { dueAt: number; timing: OneOffTiming | null } | null
    /** For an item that is gone: when the bridge was first seen to hold nothing of it. */
    emptySince: number | null
}

/** By item id. */
export type SyncRecords = Record<string, SyncRecord>

export const NEW_RECORD: SyncRecord = {
    status: { kind: 'saving' },
    hash: null,
    revisions: null,
    ids: {},
    fallback: null,
    isWriteRequested: false,
    isWriteUnconfirmed: false,
    isDeleting: false,
    oneOff: null,
    emptySince: null,
}

/** What the record says of an event that fired at this instant, on another bridge or for another phone. */
export function doneRecord(dueAt: number): Partial<SyncRecord> {
    return { status: { kind: 'done' }, oneOff: { dueAt, timing: null } }
}

/** Whether the item was in sync, and neither it nor the bridge has changed since. */
export function isStillInSync(
    item: SyncItem,
    record: SyncRecord,
    held: BridgeResource[],
): boolean {
    return (
        record.hash === item.hash &&
        ['active', 'off'].includes(statusOf(item, record).kind) &&
        held.filter(isAutomation).every((each) => each.hasOurCredential) &&
        // No locked scene is waiting to be deleted, and no light to be added again.
        held.length === item.resources.length &&
        lightIdsOf(held).length === lightIdsOf(item.resources).length &&
        isEqual(record.revisions, revisionsOf(held))
    )
}

export function isConflict({ kind }: SyncStatus): boolean {
    return CONFLICTS.some((conflict) => conflict === kind)
}

export function isEnding({ kind }: SyncStatus): boolean {
    return ENDINGS.some((ending) => ending === kind)
}

export function needsAttention(status: SyncStatus): boolean {
    return status.kind === 'failed' || isConflict(status)
}

/** A timer or an event that is over stays so, however its preset or its lights change. */
export function hasEnded(item: SyncItem, record: SyncRecord): boolean {
    return (
        isEnding(record.status) && record.oneOff?.dueAt === item.oneOff?.dueAt
    )
}

/** The status of the item as it is now. That of an earlier version does not count. */
export function statusOf(item: SyncItem, record: SyncRecord): SyncStatus {
    const { status, isDeleting, isWriteUnconfirmed } = record
    if (isDeleting)
        return status.kind === 'failed' ? status : { kind: 'deleting' }
    if (hasEnded(item, record)) return status
    const isOutdated = (record.hash ?? item.hash) !== item.hash
    const isBeingWritten = isWriteUnconfirmed && status.kind !== 'failed'
    return isOutdated || isBeingWritten ? { kind: 'saving' } : status
}

export function statusIn(records: SyncRecords, item: SyncItem): SyncStatus {
    return statusOf(item, records[item.id] ?? NEW_RECORD)
}
