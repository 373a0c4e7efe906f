import { isEmptyObject, isEqual } from 'es-toolkit'
import type { V1Client } from './client'
import { listOf, mapResources, type Fields } from './wire'

const CAPABILITIES = '/capabilities'

/**
 * A client for reading the lists of resources and then the capabilities, as happens each
 * minute. The capabilities are mostly a long list of time zones, so they are read again
 * only once a list has changed in what it takes up.
 */
export function withCapabilitiesCache(client: V1Client): V1Client {
    const sizesByPath = new Map<string, unknown>()
    let capabilities: Fields = {}

    async function get(path: string): Promise<Fields> {
        if (path === CAPABILITIES) {
            if (isEmptyObject(capabilities))
                capabilities = await client.get(path)
            return capabilities
        }

        const list = await client.get(path)
        const { id, apiVersion } = client.identity()
        const sizes = [id, apiVersion, sizesOf(list)]
        if (!isEqual(sizes, sizesByPath.get(path))) capabilities = {}
        sizesByPath.set(path, sizes)
        return list
    }

    return { ...client, get }
}

/** Each resource's id, and how many lights, conditions and so on it has. */
function sizesOf(list: Fields): unknown[] {
    return mapResources(list, (id, fields) => [
        id,
        Object.values(fields).map((value) => listOf(value).length),
    ])
}
