import { isNil, mapValues } from 'es-toolkit'
import { ignoring } from '../../domain/common/appError'
import { hasApi } from '../../domain/connection/bridge'
import type { Capacity, CapacityKey } from '../../domain/sync/capacity'
import type { V1Client } from './client'
import { fieldsOf, numberOf, textsOf, type Fields } from './wire'

type Limits = Record<CapacityKey, number>

const CAPABILITIES_SINCE = 15

/** The documented limits of the bridges that do not tell theirs. */
const EARLY_LIMITS: Limits = {
    scenes: 200,
    lightStates: 2048,
    schedules: 100,
    rules: 200,
    conditions: 400,
    actions: 400,
    sensors: 64,
}

const EARLY_GROUP_LIMIT = 64

/**
 * `counted` is how many of each the bridge lists. It is used where the bridge does not report its
 * free space.
 */
export async function readCapacity(
    client: V1Client,
    counted: Limits,
): Promise<Capacity> {
    const reply = await readCapabilities(client)
    const told: Fields = {
        ...reply,
        lightStates: fieldsOf(reply?.scenes).lightstates,
        conditions: fieldsOf(reply?.rules).conditions,
        actions: fieldsOf(reply?.rules).actions,
    }

    return mapValues(EARLY_LIMITS, (limit, key) => {
        const { available, total } = mapValues(fieldsOf(told[key]), numberOf)
        if (isNil(available)) return { used: counted[key], total: limit }
        if (isNil(total))
            return { used: counted[key], total: counted[key] + available }
        return { used: total - available, total }
    })
}

/** The only names that the bridge accepts. Empty where it does not tell them. */
export async function readTimeZoneNames(client: V1Client): Promise<string[]> {
    const reply = await readCapabilities(client)
    return textsOf(fieldsOf(reply?.timezones).values)
}

/** `counted` is how many groups the bridge lists. */
export async function readFreeGroupSlots(
    client: V1Client,
    counted: number,
): Promise<number> {
    const reply = await readCapabilities(client)
    return (
        numberOf(fieldsOf(reply?.groups).available) ??
        Math.max(0, EARLY_GROUP_LIMIT - counted)
    )
}

async function readCapabilities(client: V1Client): Promise<Fields | undefined> {
    return hasApi(client.identity(), CAPABILITIES_SINCE)
        ? client.get('/capabilities').catch(ignoring('missing', 'refused'))
        : undefined
}
