import { isNil, mapValues } from 'es-toolkit'
import { ignoring } from '../../domain/common/appError'
import { hasApi } from '../../domain/connection/bridge'
import type { Capacity, CapacityKey } from '../../domain/sync/capacity'
import type { V1Client } from './client'
import { fieldsOf, numberOf, type Fields } from './wire'

type Limits = Record<CapacityKey, number>

const CAPABILITIES_SINCE = 15

/** The documented limits of the bridges that do not tell theirs. */
const EARLY_LIMITS: Limits = {
    scenes: 200,
    lightStates: 2048,
    schedules: 100,
    rules: 200,
    sensors: 64,
}

/** `counted` is what the bridge's lists show, and stands in where it does not tell its free space. */
export async function readCapacity(
    client: V1Client,
    counted: Limits,
): Promise<Capacity> {
    const reply = hasApi(client.identity(), CAPABILITIES_SINCE)
        ? await client
              .get('/capabilities')
              .catch(ignoring('missing', 'refused'))
        : undefined
    const told: Fields = {
        ...reply,
        lightStates: fieldsOf(reply?.scenes).lightstates,
    }

    return mapValues(EARLY_LIMITS, (limit, key) => {
        const { available, total } = mapValues(fieldsOf(told[key]), numberOf)
        if (isNil(available)) return { used: counted[key], total: limit }
        if (isNil(total))
            return { used: counted[key], total: counted[key] + available }
        return { used: total - available, total }
    })
}
