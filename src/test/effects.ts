import { mapValues, range } from 'es-toolkit'
import type { FakeBridge } from '../../dev/fake-bridge/fakeBridge'
import { aFakeLight } from '../../dev/fake-bridge/homes/aFakeLight'
import type { LoggedRequest } from '../../dev/fake-bridge/network'
import type { StateChange } from '../../dev/fake-bridge/wire'
import { PRODUCTS, type Product } from '../domain/effects/product'
import { SECOND } from '../domain/time/time'
import { buyEffect } from '../store/features/effects/purchases'
import { startEffect } from '../store/features/effects/session'
import { sentCommands } from './commands'
import { oneRoomHome } from './lights'
import { aPairedHarness, isCommand, type TestHarnessOptions } from './harness'

export const ROOM_SIZES = [3, 10, 40]

export const EVERY_EFFECT_AND_SIZE = PRODUCTS.flatMap((effect) =>
    ROOM_SIZES.map((lightCount) => [effect, lightCount] as const),
)

/** Long enough for any restore, and for the clean-up after it. */
export const SETTLE_MS = 30 * SECOND
const EVERY_LIGHT_CHANGED_MS = 6050

// Of each three lights, the second is off and the third has no colour.
function nthLight(number: number) {
    const name = `Light ${String(number)}`
    const bri = 60 + number
    if (number % 3 === 0) return aFakeLight('white', name, { on: true, bri })
    if (number % 3 === 2) return aFakeLight('color', name, { bri, ct: 447 })
    return aFakeLight('color', name, { on: true, bri, xy: [0.3, 0.4] })
}

/** Light 2 is off before an effect, and would come on like this. */
export const WARM_WHITE = { on: true, bri: 62, ct: 447 }

export function aRoomWithEffects(
    lightCount: number,
    options?: TestHarnessOptions,
) {
    const home = oneRoomHome(range(1, lightCount + 1).map(nthLight))
    return aHomeWithEffects({ home, ...options })
}

/** A paired home whose owner has bought both effects. */
export async function aHomeWithEffects(options?: TestHarnessOptions) {
    const harness = await aPairedHarness(options)
    harness.bridge.switches.latencyMs = 30
    for (const product of PRODUCTS)
        await harness.app.dispatch(buyEffect(product))
    return { ...harness, before: visibleStates(harness.bridge) }
}

/** A room in which the effect has played long enough to change every light. */
export async function aRunningEffect(
    effect: Product,
    lightCount: number,
    options?: TestHarnessOptions,
) {
    const harness = await aRoomWithEffects(lightCount, options)
    await harness.app.dispatch(startEffect(effect))
    await harness.clock.delay(EVERY_LIGHT_CHANGED_MS)
    return harness
}

export function visibleStates(bridge: FakeBridge) {
    return mapValues(bridge.lights(), (_, id) => {
        const look = bridge.light(id)
        return look.on ? look : { on: false }
    })
}

export function isRecall(request: LoggedRequest) {
    return isCommand(request) && request.path.endsWith('/groups/0/action')
}

/** Frames have a transition. So does the white that a light gets back before it goes off. */
export function framesOf(bridge: FakeBridge, lightId?: string) {
    return sentCommands(bridge)
        .map(({ at, path, body }) => ({
            ...(body as StateChange),
            at,
            lightId: path.split('/').at(-2),
        }))
        .filter(({ ct, transitiontime }) => !ct && transitiontime !== undefined)
        .filter((frame) => lightId === undefined || frame.lightId === lightId)
}

export function mostCommandsInASecond(bridge: FakeBridge) {
    const times = sentCommands(bridge).map(({ at }) => at)
    const counts = times.map(
        (from) => times.filter((at) => at >= from && at < from + SECOND).length,
    )
    return Math.max(...counts)
}
