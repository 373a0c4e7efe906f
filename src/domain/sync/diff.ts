import { difference, isEqual, isSubset, sortBy } from 'es-toolkit'
import { hasSameLights } from '../lights/group'
import type { LightChanges } from '../lights/light'
import {
    firesOnTime,
    isSameChange,
    storesChanges,
    type ChangeComparison,
} from './compare'
import { lightIdsOf } from './contents'
import { waitingForLights, withoutGoneLights } from './goneLights'
import { resolveTags, tagKeyOf, type IdsByTag } from './resolveTags'
import {
    isAutomation,
    type BridgeResource,
    type DesiredResource,
} from './resource'
import {
    isStoredPart,
    isSupportingPart,
    letterOf,
    TIMER_PART,
    TRIGGER_PART,
} from './tag'

export type Operation =
    | { kind: 'create'; desired: DesiredResource }
    | { kind: 'update'; desired: DesiredResource; held: BridgeResource }
    | { kind: 'delete'; held: BridgeResource }

export interface Diff {
    operations: Operation[]
    /** The ids of the held resources that stay. */
    ids: IdsByTag
}

/** What the bridge holds of one item. */
export interface Actual {
    resources: BridgeResource[]
    /** What its scenes store, by scene id. */
    sceneChanges: Record<string, LightChanges>
    /** Desired lights that the bridge says it does not have. */
    goneLightIds: string[]
    /** How far the bridge's clock is ahead of the phone's. */
    skewMs: number
    /** The bridge has no space for a scene, so an outdated one must be overwritten. */
    isOutOfScenes: boolean
}

/**
 * The operations that turn what the bridge holds of an item into what is desired.
 *
 * They make before they break: the new version is complete before anything of
 * the old one is deleted, so the item works wherever they are cut off. Parts are
 * written in the order of their tags and deleted in reverse. So a part may rely
 * on those before it, as the start of a fade ("s") relies on its main part ("m").
 */
export function diff(
    allDesired: DesiredResource[],
    actual: Actual,
    isSame: ChangeComparison = isSameChange,
): Diff {
    const { resources, goneLightIds } = actual
    const desired = withoutGoneLights(allDesired, goneLightIds)
    const kept = waitingForLights(allDesired, resources, goneLightIds)
    const writes: Operation[] = []
    const ids: IdsByTag = {}

    for (const wanted of inWriteOrder(desired)) {
        const resolved = resolveTags(wanted, ids)
        const candidates = resources.filter(
            (held) => tagKeyOf(held) === tagKeyOf(wanted),
        )
        const equal = candidates.find((held) =>
            matches(held, resolved, actual, isSame),
        )
        const held =
            equal ??
            candidates.find((each) =>
                canUpdate(each, resolved, desired, actual),
            )

        if (!held) {
            writes.push({ kind: 'create', desired: wanted })
            continue
        }
        if (!equal) writes.push({ kind: 'update', desired: wanted, held })
        kept.push(held)
        ids[tagKeyOf(held)] = held.id
    }

    const deletions = inDeleteOrder(difference(resources, kept)).map(
        (held): Operation => ({ kind: 'delete', held }),
    )
    return { operations: [...writes, ...deletions], ids }
}

export function resourceOf(
    operation: Operation,
): DesiredResource | BridgeResource {
    return operation.kind === 'delete' ? operation.held : operation.desired
}

/** Deleting a scene that is no longer used changes nothing that the owner could see. */
export function isCleanUp(operation: Operation): boolean {
    return operation.kind === 'delete' && operation.held.type === 'scene'
}

export function inDeleteOrder(resources: BridgeResource[]): BridgeResource[] {
    return inWriteOrder(resources).reverse()
}

// Scenes and sensors come first, since schedules and rules refer to them. So do rules to timers.
function inWriteOrder<Resource extends DesiredResource | BridgeResource>(
    resources: Resource[],
): Resource[] {
    return sortBy(resources, [
        isAutomation,
        (resource) => letterOf(resource) !== TIMER_PART,
        ({ tag }) => tag,
        ({ type }) => type === 'rule',
    ])
}

function matches(
    held: BridgeResource,
    wanted: DesiredResource,
    { sceneChanges, goneLightIds, skewMs }: Actual,
    isSame: ChangeComparison,
): boolean {
    if (wanted.type === 'sensor')
        return (
            held.type === 'sensor' &&
            held.enabled &&
            held.version === (wanted.version ?? '')
        )
    if (wanted.type === 'scene') {
        const stored = sceneChanges[held.id] ?? {}
        const isAlike = isStoredPart(wanted) ? (): boolean => true : isSame
        return storesChanges(stored, wanted.changes, goneLightIds, isAlike)
    }
    return (
        isAutomation(held) &&
        held.hasOurCredential &&
        firesOnTime(held, wanted, skewMs) &&
        isEqual(held.actions, wanted.actions)
    )
}

// An update needs no space, and keeps a rule's running delay. But it is safe
// only where a mix of updated and old parts still works.
function canUpdate(
    held: BridgeResource,
    wanted: DesiredResource,
    desired: DesiredResource[],
    actual: Actual,
): boolean {
    if (!isAutomation(held)) {
        return (
            held.type === 'scene' &&
            actual.isOutOfScenes &&
            hasSameLights(lightIdsOf([held]), lightIdsOf([wanted]))
        )
    }
    if (!held.hasOurCredential || !held.enabled) return false
    if (held.type === 'schedule') {
        // Old rules still need their own timers. The trigger changes over to the new rules in one step.
        if (isSupportingPart(held)) return false
        if (letterOf(held) === TRIGGER_PART) return true
    }
    const isOnlyAction = hasOneAction(desired) && hasOneAction(actual.resources)
    // A dropped light would get the old start of a fade, and then no main part.
    const keepsAllLights = isSubset(
        lightIdsOf(desired),
        lightIdsOf(actual.resources),
    )
    return isOnlyAction || (firesOnTime(held, wanted) && keepsAllLights)
}

/** Whether all the schedules and rules do the same, so that each works without the others. */
function hasOneAction(
    resources: (DesiredResource | BridgeResource)[],
): boolean {
    const actions = resources.filter(isAutomation).map((each) => each.actions)
    return (
        actions.length > 0 && actions.every((each) => isEqual(each, actions[0]))
    )
}
