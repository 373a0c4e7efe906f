import { aFakeLight } from '../../../../dev/fake-bridge/homes'
import type { WireLight } from '../../../../dev/fake-bridge/wire'
import { SECOND } from '../../../domain/time/time'
import { aHomeWithEffects, framesOf, SETTLE_MS } from '../../../test/effects'
import { oneRoomHome } from '../../../test/lights'
import { startEffect, stopEffect } from './session'

const IKEA = aFakeLight('colorOnly', 'Shelf', { bri: 30, xy: [0.3, 0.4] })

async function lavaOn(light: WireLight) {
    const harness = await aHomeWithEffects({ home: oneRoomHome([light]) })
    await harness.app.dispatch(startEffect('lava'))
    await harness.clock.delay(10 * SECOND)
    return harness
}

it('ends a colour loop, which would hide the effect', async () => {
    const { bridge } = await lavaOn(
        aFakeLight('color', 'Desk', { on: true, effect: 'colorloop' }),
    )

    expect(bridge.light('1')).not.toHaveProperty('effect')
    expect(bridge.light('1').colormode).toBe('xy')
})

it('gives an IKEA light its brightness at once, and then lets its colours flow', async () => {
    const { bridge } = await lavaOn(IKEA)

    expect(bridge.light('1').bri).toBe(200)
    expect(framesOf(bridge).at(-1)?.transitiontime).toBeGreaterThan(0)
})

it('gives an IKEA light back both its brightness and its colour', async () => {
    const { app, bridge, clock } = await lavaOn(IKEA)

    await app.dispatch(stopEffect())
    await clock.delay(SETTLE_MS)
    bridge.call('PUT', '/lights/1/state', { on: true })
    await clock.delay(SETTLE_MS)

    expect(bridge.light('1')).toMatchObject({ bri: 30, xy: [0.3, 0.4] })
})

it('gives an IKEA light both back when it comes on after a wall switch ended the effect', async () => {
    const { bridge, clock } = await lavaOn(IKEA)
    bridge.call('PUT', '/lights/1/state', { on: false })
    await clock.delay(SETTLE_MS)

    bridge.call('PUT', '/lights/1/state', { on: true })
    await clock.delay(SETTLE_MS)

    expect(bridge.light('1')).toMatchObject({ bri: 30, xy: [0.3, 0.4] })
})
