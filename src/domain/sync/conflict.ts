import { isEqual, omitBy } from 'es-toolkit'
import { diff, isCleanUp, type Actual, type Operation } from './diff'
import { identityOf, isAutomation, type BridgeResource } from './resource'
import type { SyncItem } from './syncItem'
import {
    isConflict,
    revisionsOf,
    type Conflict,
    type SyncRecord,
} from './syncRecord'

/** What someone else did to an item on the bridge, such that these operations would undo it. */
export function findConflict(
    item: SyncItem,
    record: SyncRecord,
    actual: Actual,
    operations: Operation[],
): Conflict | null {
    if (record.isWriteRequested || operations.length === 0) return null
    const automations = actual.resources.filter(isAutomation)
    const cannotFire =
        automations.length > 0 && automations.every(({ enabled }) => !enabled)
    if (item.resources.length === 0 && cannotFire) return null
    if (isWrittenByOtherPhone(record, actual.resources)) {
        // After a reinstall, an equal item is taken over, since that loses nothing.
        const isFirstSync = record.revisions === null
        return isFirstSync && isEqualButForCredential(item, actual)
            ? null
            : 'otherPhone'
    }
    // A scene that only the app recalls is simply mended.
    const isSceneOnly =
        automations.length === 0 && !item.resources.some(isAutomation)
    if (isSceneOnly || operations.every(isCleanUp)) return null
    if (!isChangedByOthers(item, record, actual)) return null
    return automations.length > 0 ? 'changed' : 'missing'
}

/** A phone replaces what it does not own, so another one's write shows as a new resource. */
export function isWrittenByOtherPhone(
    { revisions }: SyncRecord,
    held: BridgeResource[],
): boolean {
    return held.some(
        (resource) =>
            !resource.hasOurCredential &&
            revisions?.[identityOf(resource)] === undefined,
    )
}

function isEqualButForCredential(item: SyncItem, actual: Actual): boolean {
    const resources = actual.resources.map((resource) => ({
        ...resource,
        hasOurCredential: true,
    }))
    const { operations } = diff(item.resources, { ...actual, resources })
    return operations.every(isCleanUp)
}

function isChangedByOthers(
    item: SyncItem,
    { revisions, status, hash }: SyncRecord,
    { resources }: Actual,
): boolean {
    if (revisions === null) return isConflict(status)
    const current = revisionsOf(resources)
    if (hash === item.hash) return !isEqual(revisions, current)
    // The item has changed too. Scenes prove nothing then, because the bridge
    // itself edits them when a light is removed.
    return !isEqual(withoutScenes(revisions), withoutScenes(current))
}

function withoutScenes(revisions: Record<string, string>): object {
    return omitBy(revisions, (_, identity) => identity.startsWith('scene/'))
}
