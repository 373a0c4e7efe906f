import hash from '@emotion/hash'
import type { ErrorCode } from '../common/appError'
import type { Operation } from './diff'
import type { DesiredResource } from './resource'
import type { OneOffTiming } from './timing'

/** A timer or an event. */
export interface OneOff {
    /** The instant that the owner chose. */
    dueAt: number
    timing: OneOffTiming
}

/** One of the owner's items, such as a preset or an alarm, as the reconciler sees it. */
export interface SyncItem {
    id: string
    /** All that the bridge must hold for it. Empty while it is switched off. */
    resources: DesiredResource[]
    /** Simpler sets of resources, best first, for a bridge that is full or refuses a rule. */
    fallbacks: DesiredResource[][]
    /** Also set while it is switched off. */
    oneOff: OneOff | null
    /** Why it cannot be put on the bridge. With no resources, its old version is still removed. */
    errorCode: ErrorCode | null
    /** It works without its scenes, only more slowly, so it gives way when space is short. */
    isOptional: boolean
    /** Hash of the desired state. */
    hash: string
    /** For an item whose old and new rules would get in each other's way in the usual order of a write. */
    reorder?: (operations: Operation[]) => Operation[]
}

export function createSyncItem({
    id,
    resources,
    fallbacks = [],
    oneOff = null,
    errorCode = null,
    isOptional = false,
}: Pick<SyncItem, 'id' | 'resources'> & Partial<SyncItem>): SyncItem {
    // An item that has lost its lights differs from one that is switched off.
    const state = [resources.length > 0 ? resources : errorCode, oneOff?.dueAt]
    return {
        id,
        resources,
        fallbacks,
        oneOff,
        errorCode,
        isOptional,
        hash: hash(JSON.stringify(state)),
    }
}

export function alternativesOf({
    resources,
    fallbacks,
}: SyncItem): DesiredResource[][] {
    return [resources, ...fallbacks]
}

/** The item with its nth fallback as its resources. At 0, it keeps its own. */
export function atLevel(item: SyncItem, level = 0): SyncItem {
    return { ...item, resources: alternativesOf(item)[level] ?? item.resources }
}

/** The version of an item of which the bridge must hold nothing. */
export function withoutResources({
    id,
    isOptional,
}: Pick<SyncItem, 'id' | 'isOptional'>): SyncItem {
    return createSyncItem({ id, isOptional, resources: [] })
}
