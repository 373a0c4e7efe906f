import { pick } from 'es-toolkit'
import { hasSameLights, type Group } from '../lights/group'
import { replaceReferences } from '../userData/references'
import type { UserData } from '../userData/userData'
import { asCreatable, matchGroups } from './matchGroups'
import { listedGroups, type Choices, type Destination } from './preview'

/** What becomes of one group of a snapshot. */
export interface GroupPlan {
    group: Group
    /** "differs": the bridge has it, but with other members. */
    kind: 'same' | 'differs' | 'new' | 'notCreatable'
    /** The bridge's group, or the one to create. */
    onBridge: Group
    /** Whether items aim at `onBridge`. If not, they get the lights of `group`. */
    isUsed: boolean
}

/** The groups must already have the light ids of the destination. */
export function planGroups(
    groups: Group[],
    destination: Destination,
    { usesGroup }: Choices,
): GroupPlan[] {
    const existing = listedGroups(destination)
    const matches = matchGroups(groups, existing)

    return groups.map((group): GroupPlan => {
        const match = matches.get(group)
        if (match && hasSameLights(group.lightIds, match.lightIds))
            return { group, kind: 'same', onBridge: match, isUsed: true }
        if (match)
            return {
                group,
                kind: 'differs',
                onBridge: match,
                isUsed: usesGroup[group.id] ?? false,
            }

        const draft = asCreatable(group, destination.bridge, existing)
        if (!draft)
            return {
                group,
                kind: 'notCreatable',
                onBridge: group,
                isUsed: false,
            }
        const isUsed = usesGroup[group.id] ?? true
        // A later room must not count on the lights of this one.
        if (isUsed) existing.push(draft)
        return { group, kind: 'new', onBridge: draft, isUsed }
    })
}

export function groupsToCreate(plans: GroupPlan[]): Group[] {
    return plans
        .filter(({ kind, isUsed }) => kind === 'new' && isUsed)
        .map(({ onBridge }) => onBridge)
}

/** Redirects each reference to a group to the bridge's group, or else to its lights. */
export function repointGroups(
    userData: UserData,
    plans: GroupPlan[],
): UserData {
    const byId = new Map<string | null, GroupPlan>(
        plans.map((plan) => [plan.group.id, plan]),
    )
    // A preset also stores lights that have left its group. Without the group, it would reach them again.
    const presets = userData.presets.map((preset) => {
        const plan = byId.get(preset.groupId)
        return plan?.isUsed === false
            ? { ...preset, states: pick(preset.states, plan.group.lightIds) }
            : preset
    })
    const targets = new Map(
        plans.map(({ group, onBridge, isUsed }) => [
            group.id,
            isUsed ? onBridge.id : group,
        ]),
    )
    // A room keeps its place in the order, even if its lights differ.
    const roomOrder = userData.roomOrder.flatMap(
        (id) => byId.get(id)?.onBridge.id ?? [],
    )
    const repointed = replaceReferences(
        { ...userData, presets },
        {
            group: (id) => targets.get(id) ?? id,
            requiredGroup(id) {
                const plan = byId.get(id)
                const isOnBridge =
                    plan && (plan.isUsed || plan.kind === 'differs')
                return isOnBridge ? plan.onBridge.id : null
            },
        },
    )
    return { ...repointed, roomOrder }
}
