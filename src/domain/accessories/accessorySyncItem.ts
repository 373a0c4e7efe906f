import type { ErrorCode } from '../common/appError'
import { ALL_LIGHTS } from '../lights/group'
import { findGroup, type Layout } from '../lights/home'
import type { KnownGroup } from '../lights/knownGroups'
import type { Preset } from '../presets/preset'
import { readsSensor } from '../sync/contents'
import type { DesiredResource, DesiredRule } from '../sync/resource'
import { createSyncItem, type SyncItem } from '../sync/syncItem'
import { letterOf, tagPrefixOf } from '../sync/tag'
import type { Accessory } from './accessory'
import type { KnownAccessory } from './knownAccessories'
import { motionResources } from './motionResources'
import type { AccessorySetup } from './setup'
import { switchResources } from './switchResources'
import { orderSwitchOperations } from './writeOrder'

export interface AccessoryContext {
    accessories: KnownAccessory[]
    knownGroups: KnownGroup[]
    presets: Preset[]
    layout: Layout
    lacksZone: boolean
    /** The bridge's rules know delays and time windows. */
    canUseRules: boolean
}

/** What the bridge must hold for a switch or a motion sensor. */
export function accessorySyncItem(
    setup: AccessorySetup,
    context: AccessoryContext,
): SyncItem {
    const { id, groupId } = setup
    const { presets, layout } = context
    const failing = (errorCode: ErrorCode): SyncItem =>
        createSyncItem({ id, resources: [], errorCode })

    const accessory = context.accessories.find((each) => each.id === id)
    const room = findGroup(layout, groupId)
    const roomAbsence = context.knownGroups.find(
        ({ group }) => group.id === groupId,
    )?.absence
    if (!context.canUseRules) return failing('bridgeTooOld')
    if (!accessory || setupKindOf(accessory) !== setup.kind)
        return failing('noAccessory')
    if (!room || roomAbsence?.isConfirmed) return failing('noRoom')

    const parts = { accessory, room, presets, layout }
    const resources = withMainRule(
        setup.kind === 'motion'
            ? motionResources(setup, parts)
            : switchResources(setup, parts),
    )

    // A dial's address is longer than the documented limit. If it is refused, the buttons still work.
    const { dial } = accessory.sensorIds
    const fallbacks =
        dial === undefined
            ? []
            : [resources.filter((each) => !readsSensor(each, dial))]

    // An accessory or a room that has only just gone absent keeps its rules. The bridge may have
    // given its number to another, so the error keeps new rules from being written.
    function findErrorCode(): ErrorCode | null {
        if (accessory?.absentSince !== null) return 'noAccessory'
        if (roomAbsence) return 'noRoom'
        if (context.lacksZone && resources.some(readsClock)) return 'noTimeZone'
        const hasPreset =
            setup.kind === 'motion' &&
            setup.slots.some(({ presetId }) => presetId !== null)
        return hasPreset && resources.length === 0 ? 'noLights' : null
    }

    return {
        ...createSyncItem({
            id,
            resources,
            fallbacks,
            errorCode: findErrorCode(),
        }),
        reorder: orderSwitchOperations,
    }
}

/** Null for an accessory that rules cannot use, or whose buttons the app does not know. */
export function setupKindOf({
    model,
    buttonCount,
}: Accessory): AccessorySetup['kind'] | null {
    if (model === 'motion') return 'motion'
    return buttonCount > 0 ? 'switch' : null
}

/**
 * The reconciler tells whether an item still works by its parts without a number, so one rule
 * loses the number from its tag. A rule that names the room is preferred, since the bridge
 * disables that rule when the room is deleted.
 */
function withMainRule(resources: DesiredResource[]): DesiredResource[] {
    const rules = resources.filter((each) => each.type === 'rule')
    const namesRoom = ({ conditions, actions }: DesiredRule): boolean =>
        [...conditions, ...actions].some(
            (part) =>
                'bridgeGroupId' in part && part.bridgeGroupId !== ALL_LIGHTS,
        )
    const main = rules.find(namesRoom) ?? rules[0]
    return resources.map((each) =>
        each.type === 'rule' && each.tag === main?.tag
            ? { ...each, tag: `${tagPrefixOf(each)}:${letterOf(each)}` }
            : each,
    )
}

function readsClock(resource: DesiredResource): boolean {
    return (
        resource.type === 'rule' &&
        resource.conditions.some(({ kind }) => kind === 'timeWindow')
    )
}
