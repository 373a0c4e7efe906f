import type { LoggedRequest } from '../../dev/fake-bridge/network'
import { createVirtualClock } from '../../dev/world/virtualClock'
import {
    createWorld,
    type World,
    type WorldOptions,
} from '../../dev/world/world'

/** A Tuesday, 19:00 in Berlin, where the fake bridge and the fake phone are. */
export const TEST_START = '2027-01-12T18:00:00Z'

export interface TestWorldOptions extends WorldOptions {
    /** ISO instant. */
    now?: string
}

const worlds: World[] = []

afterEach(() => {
    for (const world of worlds.splice(0)) world.killApp()
})

/** A home and a phone with no screens. Time is virtual: `await clock.delay(DAY)` takes none. */
export function aWorld({
    now = TEST_START,
    ...options
}: TestWorldOptions = {}) {
    const world = createWorld(createVirtualClock(Date.parse(now)), options)
    worlds.push(world)
    return world
}

/** A world whose app is open and paired, and whose bridge is idle. */
export async function aPairedWorld(options?: TestWorldOptions) {
    const world = aWorld(options)
    const app = await world.pair()
    await world.clock.delay(1000)
    return { ...world, app }
}

/** A request that changes what lamps show. */
export function isCommand({ method, path }: LoggedRequest) {
    return method === 'PUT' && /\/(state|action)$/.test(path)
}

/** For `bridge.failNext`. */
export function requestTo(method: string, pathPart: string) {
    return (request: Pick<LoggedRequest, 'method' | 'path'>) =>
        request.method === method && request.path.includes(pathPart)
}
