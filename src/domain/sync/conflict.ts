import { difference, isSubset } from 'es-toolkit'
import { isSameLook } from './compare'
import { lightIdsInRule, lightIdsOf, recalledSceneIds } from './contents'
import { diff, isCleanUp, type Actual, type Operation } from './diff'
import { tagKeyOf } from './resolveTags'
import {
    canFire,
    identityOf,
    isAutomation,
    type BridgeResource,
} from './resource'
import { revisionOf } from './revision'
import { alternativesOf, type SyncItem } from './syncItem'
import { isConflict, type Conflict, type SyncRecord } from './syncRecord'
import { withoutRepeat } from './tag'

/** What someone else did to an item on the bridge, such that these operations would undo it. */
export function findConflict(
    item: SyncItem,
    record: SyncRecord,
    actual: Actual,
    operations: Operation[],
): Conflict | null {
    if (record.isWriteRequested || operations.length === 0) return null
    const automations = actual.resources.filter(isAutomation)
    const cannotFire = automations.length > 0 && !automations.some(canFire)
    if (item.resources.length === 0 && cannotFire) return null
    if (isWrittenByOtherPhone(record, actual.resources)) {
        // After a reinstall, an equal item is taken over, since that loses nothing.
        const isFirstSync = record.revisions === null
        return isFirstSync && isSameToOwner(item, actual) ? null : 'otherPhone'
    }
    // A scene that only the app recalls is simply mended.
    const isSceneOnly =
        automations.length === 0 && !item.resources.some(isAutomation)
    if (isSceneOnly || operations.every(isCleanUp)) return null
    if (!isChangedByOthers(item, record, actual.resources)) return null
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

/** Ignores the credential, and what one release adds for the lights' quirks and another does not. */
function isSameToOwner(item: SyncItem, actual: Actual): boolean {
    const resources = withoutRepeat(actual.resources).map((resource) => ({
        ...resource,
        hasOurCredential: true,
    }))
    return alternativesOf(item).some((desired) =>
        diff(
            withoutRepeat(desired),
            { ...actual, resources },
            isSameLook,
        ).operations.every(isCleanUp),
    )
}

function isChangedByOthers(
    item: SyncItem,
    record: SyncRecord,
    held: BridgeResource[],
): boolean {
    const { revisions, ids } = record
    if (revisions === null) return isConflict(record.status)

    // Nobody can delete a scene that is in use. The bridge itself does, with its
    // last light, and then also disables the rules that recall it or name that light.
    const removed = difference(Object.keys(revisions), held.map(identityOf))
    if (removed.some((identity) => !identity.startsWith('scene/'))) return true
    const goneIds = difference(
        Object.values(ids),
        held.map(({ id }) => id),
    )

    return held.some((resource) => {
        const recorded = revisions[identityOf(resource)]
        if (recorded === revisionOf(resource)) return false
        // A second copy of a part is left over from a write whose reply was lost.
        if (recorded === undefined)
            return isAutomation(resource) && !(tagKeyOf(resource) in ids)
        // A bridge may count the removal of a light as an edit. Then the item has changed too.
        if (resource.type === 'scene') return record.hash === item.hash
        return (
            !recalledSceneIds(resource).some((id) => goneIds.includes(id)) &&
            isSubset(lightIdsOf(held), lightIdsInRule(resource))
        )
    })
}
