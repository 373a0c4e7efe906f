import fc from 'fast-check'
import type { Fault } from '../../../../dev/fake-bridge/network'
import { MAX_ATTEMPTS } from '../../../bridge/http/backOff'
import { ignoreAppErrors } from '../../../domain/common/appError'
import { PRODUCTS } from '../../../domain/effects/product'
import { lightTarget } from '../../../domain/lights/target'
import { MINUTE, SECOND } from '../../../domain/time/time'
import {
    aRunningEffect,
    isRecall,
    ROOM_SIZES,
    SETTLE_MS,
    visibleStates,
    WARM_WHITE,
} from '../../../test/effects'
import { isCommand } from '../../../test/harness'
import { switchLights } from '../../core/lights/commands'
import { selectInterruption } from './selectors'
import { startEffect, stopEffect } from './session'

it('a light that was off comes on in its earlier colour after Stop', async () => {
    const { app, bridge, clock } = await aRunningEffect('lava', 3)
    await app.dispatch(stopEffect())

    bridge.call('PUT', '/lights/2/state', { on: true })
    await clock.delay(SECOND)

    expect(bridge.light('2')).toMatchObject(WARM_WHITE)
})

it.each(ROOM_SIZES)(
    'a microphone that fails ends Music and restores %i lights',
    async (lightCount) => {
        const { phone, bridge, clock, before } = await aRunningEffect(
            'music',
            lightCount,
        )

        phone.microphone.fail()
        await clock.delay(SETTLE_MS)

        expect(visibleStates(bridge)).toEqual(before)
    },
)

it('a command given while the room is being restored stands', async () => {
    const { app, bridge, clock, before } = await aRunningEffect('lava', 40)
    void app.dispatch(stopEffect())
    await clock.delay(500)

    await app.dispatch(switchLights(lightTarget('1'), false))
    await clock.delay(SETTLE_MS)

    expect(visibleStates(bridge)).toEqual({ ...before, 1: { on: false } })
})

it('a restore that a busy bridge turned down is repeated', async () => {
    const { app, bridge, clock, before } = await aRunningEffect('lava', 3)
    bridge.failNext('http503', isRecall, MAX_ATTEMPTS)

    await expect(app.dispatch(stopEffect())).rejects.toThrow('busy')
    await clock.delay(SETTLE_MS)

    expect(visibleStates(bridge)).toEqual(before)
})

it('a restore that failed on leaving is retried on coming back', async () => {
    const { phone, bridge, clock, before } = await aRunningEffect('lava', 3)
    bridge.switches.unreachable = true
    phone.lifecycle.setForeground(false)
    await clock.delay(MINUTE)

    bridge.switches.unreachable = false
    phone.lifecycle.setForeground(true)
    await clock.delay(SETTLE_MS)

    expect(visibleStates(bridge)).toEqual(before)
})

it('the room is restored however long the bridge was away', async () => {
    const { bridge, clock, before } = await aRunningEffect('lava', 3)
    bridge.switches.unreachable = true
    await clock.delay(11 * MINUTE)

    bridge.switches.unreachable = false
    await clock.delay(SETTLE_MS)

    expect(visibleStates(bridge)).toEqual(before)
})

it('a restore that the bridge refuses is reported', async () => {
    const { app, bridge } = await aRunningEffect('lava', 3)
    bridge.switches.refusing = true

    await app.dispatch(stopEffect()).catch(ignoreAppErrors)

    expect(selectInterruption(app.state())).toEqual({
        effect: 'lava',
        errorCode: 'refused',
    })
})

it('no slow, lost or repeated frame lands after the restore', async () => {
    const anyFault = fc.constantFrom<Fault>(
        'http503',
        'error901',
        'lostReply',
        'lostRequest',
        'reset',
        'slowReply',
    )
    const trial = fc.record({
        effect: fc.constantFrom(...PRODUCTS),
        faults: fc.array(anyFault, { minLength: 1, maxLength: 6 }),
        stopAfterMs: fc.integer({ min: 0, max: 1500 }),
    })

    await fc.assert(
        fc.asyncProperty(trial, async ({ effect, faults, stopAfterMs }) => {
            const { app, bridge, clock, before, killApp } =
                await aRunningEffect(effect, 10)
            for (const fault of faults) bridge.failNext(fault, isCommand)
            await clock.delay(stopAfterMs)

            await app.dispatch(stopEffect()).catch(ignoreAppErrors)
            await clock.delay(SETTLE_MS)
            killApp()

            expect(visibleStates(bridge)).toEqual(before)
        }),
        { seed: 1, numRuns: 20 },
    )
})

describe('the scene that restores the room', () => {
    it('outlasts its recall by the ten seconds that a bridge can lag', async () => {
        const { app, bridge, clock } = await aRunningEffect('lava', 3)

        await app.dispatch(stopEffect())
        await clock.delay(10 * SECOND)

        expect(Object.keys(bridge.scenes())).toHaveLength(1)
    })

    it('is removed after Stop, with that of the effect before', async () => {
        const { app, bridge, clock } = await aRunningEffect('lava', 3)
        await app.dispatch(startEffect('music'))

        await app.dispatch(stopEffect())
        await clock.delay(SETTLE_MS)

        expect(bridge.scenes()).toEqual({})
    })

    it('stays for as long as an effect runs that began right after another', async () => {
        const { app, bridge, clock } = await aRunningEffect('music', 3)
        await app.dispatch(startEffect('lava'))
        const stored = Object.keys(bridge.scenes()).at(-1)

        await clock.delay(2 * MINUTE)

        expect(Object.keys(bridge.scenes())).toContain(stored)
    })

    it('is removed when the owner comes back to the app', async () => {
        const { phone, bridge, clock } = await aRunningEffect('lava', 3)
        phone.lifecycle.setForeground(false)
        await clock.delay(MINUTE)

        phone.lifecycle.setForeground(true)
        await clock.delay(5 * SECOND)

        expect(bridge.scenes()).toEqual({})
    })

    it('is removed at the next launch if the app was killed', async () => {
        const { bridge, clock, killApp, launch } = await aRunningEffect(
            'lava',
            3,
        )
        killApp()

        await launch()
        await clock.delay(5 * SECOND)

        expect(bridge.scenes()).toEqual({})
    })

    it('is not needed if another app has deleted it', async () => {
        const { app, bridge, clock, before } = await aRunningEffect('lava', 10)
        for (const id of Object.keys(bridge.scenes()))
            bridge.call('DELETE', `/scenes/${id}`)

        await app.dispatch(stopEffect())
        await clock.delay(SETTLE_MS)

        expect(visibleStates(bridge)).toEqual(before)
    })
})
