import { mapValues, range } from 'es-toolkit'
import type { FakeBridge } from '../../dev/fake-bridge/fakeBridge'
import { aLamp } from '../../dev/fake-bridge/homes/aLamp'
import type { LoggedRequest } from '../../dev/fake-bridge/network'
import type { StateChange } from '../../dev/fake-bridge/wire'
import { PRODUCTS, type Product } from '../domain/product'
import { SECOND } from '../domain/time'
import { buyEffect } from '../store/effects/purchases'
import { startEffect } from '../store/effects/show'
import { sentCommands } from './commands'
import { oneRoomHome } from './lights'
import { aPairedWorld, isCommand, type TestWorldOptions } from './world'

export const ROOM_SIZES = [3, 10, 40]

export const EVERY_SHOW = PRODUCTS.flatMap((effect) =>
    ROOM_SIZES.map((lampCount) => [effect, lampCount] as const),
)

/** Long enough for any restore, and for the clean-up after it. */
export const AFTERMATH_MS = 30 * SECOND

// Of each three lamps, the second is off and the third has no colour.
function nthLamp(number: number) {
    const name = `Lamp ${String(number)}`
    const bri = 60 + number
    if (number % 3 === 0) return aLamp('white', name, { on: true, bri })
    if (number % 3 === 2) return aLamp('color', name, { bri, ct: 447 })
    return aLamp('color', name, { on: true, bri, xy: [0.3, 0.4] })
}

export function anOwnersRoom(lampCount: number, options?: TestWorldOptions) {
    const home = oneRoomHome(range(1, lampCount + 1).map(nthLamp))
    return anOwnersHome({ home, ...options })
}

/** A paired home whose owner has bought both effects. */
export async function anOwnersHome(options?: TestWorldOptions) {
    const world = await aPairedWorld(options)
    world.bridge.switches.latencyMs = 30
    for (const product of PRODUCTS) await world.app.dispatch(buyEffect(product))
    return { ...world, before: whatShows(world.bridge) }
}

/** A room in which the effect has played long enough to change every lamp. */
export async function aShow(
    effect: Product,
    lampCount: number,
    options?: TestWorldOptions,
) {
    const world = await anOwnersRoom(lampCount, options)
    await world.app.dispatch(startEffect(effect))
    await world.clock.delay(6050)
    return world
}

export function whatShows(bridge: FakeBridge) {
    return mapValues(bridge.lights(), (_, id) => {
        const look = bridge.lamp(id)
        return look.on ? look : { on: false }
    })
}

export function isRecall(request: LoggedRequest) {
    return isCommand(request) && request.path.endsWith('/groups/0/action')
}

/** Only an effect's commands both light a lamp and name a transition. */
export function framesOf(bridge: FakeBridge, lightId?: string) {
    return sentCommands(bridge)
        .map(({ at, path, body }) => ({
            ...(body as StateChange),
            at,
            lightId: path.split('/').at(-2),
        }))
        .filter(({ on, transitiontime }) => on && transitiontime !== undefined)
        .filter((frame) => lightId === undefined || frame.lightId === lightId)
}

export function mostCommandsInASecond(bridge: FakeBridge) {
    const times = sentCommands(bridge).map(({ at }) => at)
    const counts = times.map(
        (from) => times.filter((at) => at >= from && at < from + SECOND).length,
    )
    return Math.max(...counts)
}
