import { pick, unionBy } from 'es-toolkit'
import { idOf } from '../common/idOf'
import type { V2Device } from '../v2/device'
import {
    resourcesOfType,
    type Behavior,
    type V2Resources,
} from '../v2/resource'
import type { Accessory } from './accessory'

/** The bridge reuses ids, so it takes both of these to find a rule again. */
export interface RuleIdentity {
    id: string
    createdAt: number | null
}

/** An enabled rule of another app that a switch or a motion sensor sets off. */
export interface OtherRule extends RuleIdentity {
    accessoryIds: string[]
}

/** What other apps make an accessory do. */
export interface OtherSetups {
    rules: OtherRule[]
    behaviors: Behavior[]
}

/** Another app's set-up of an accessory, as it was before the owner took the accessory over. */
export interface Takeover {
    /** It counts only on this bridge, and is kept for a return to it. */
    bridgeId: string
    rules: RuleIdentity[]
    behaviors: Pick<Behavior, 'id' | 'configuration'>[]
    /** False while any of it may still act. */
    isSilenced: boolean
}

/** False where the owner has agreed, but nothing is silenced yet or any more. */
export function hasStoredSetup({ rules, behaviors }: Takeover): boolean {
    return rules.length + behaviors.length > 0
}

export function otherSetupsOf(
    accessory: Accessory,
    rules: OtherRule[],
    resources: V2Resources,
): OtherSetups {
    const ids = devicesOf(accessory, resources).flatMap(
        ({ id, serviceIds }) => [id, ...serviceIds],
    )
    return {
        rules: rules.filter(({ accessoryIds }) =>
            accessoryIds.includes(accessory.id),
        ),
        behaviors: resourcesOfType(resources, 'behavior').filter(
            ({ enabled, referenceIds, configuration, silentConfiguration }) =>
                enabled &&
                configuration !== silentConfiguration &&
                referenceIds.some((id) => ids.includes(id)),
        ),
    }
}

export function otherAppOf({
    rules,
    behaviors,
}: OtherSetups): 'officialApp' | 'otherApp' | null {
    if (behaviors.length > 0) return 'officialApp'
    return rules.length > 0 ? 'otherApp' : null
}

/** Disabling a rule that serves two accessories would break the other one too. */
export function canSilence({ rules, behaviors }: OtherSetups): boolean {
    return (
        rules.every(({ accessoryIds }) => accessoryIds.length === 1) &&
        behaviors.every(
            ({ silentConfiguration }) => silentConfiguration !== null,
        )
    )
}

/** Adds what acts now. What was silenced earlier stays, unless the other app has replaced it. */
export function withOtherSetups(
    takeover: Takeover,
    { rules, behaviors }: OtherSetups,
): Takeover {
    return {
        bridgeId: takeover.bridgeId,
        rules: unionBy(
            rules.map((rule) => pick(rule, ['id', 'createdAt'])),
            takeover.rules,
            idOf,
        ),
        behaviors: unionBy(
            behaviors.map((each) => pick(each, ['id', 'configuration'])),
            takeover.behaviors,
            idOf,
        ),
        isSilenced: false,
    }
}

// A sensor's number can be out of date in API v2, so the radio address counts where there is one.
function devicesOf(
    { id, sensorIds }: Accessory,
    resources: V2Resources,
): V2Device[] {
    const addresses = new Map(
        resourcesOfType(resources, 'connectivity').map(
            ({ deviceId, address }) => [deviceId, address],
        ),
    )
    return resourcesOfType(resources, 'device').filter((device) => {
        if (device.id === id) return true
        const address = addresses.get(device.id)
        return address
            ? address === id
            : Object.values(sensorIds).includes(device.sensorId ?? '')
    })
}
