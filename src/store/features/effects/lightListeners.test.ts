import { pickBy, range } from 'es-toolkit'
import { PRODUCTS } from '../../../domain/effects/product'
import { SECOND } from '../../../domain/time/time'
import { SILENCE_DB } from '../../../services/microphone'
import { keepFailing } from '../../../test/connection'
import {
    aRoomWithEffects,
    aRunningEffect,
    EVERY_EFFECT_AND_SIZE,
    framesOf,
    SETTLE_MS,
    visibleStates,
} from '../../../test/effects'
import { isCommand } from '../../../test/harness'
import { aTimer } from '../../../test/schedules'
import { adjustLights } from '../../core/lights/commands'
import { startTimer } from '../schedules/manage'
import { selectInterruption, selectIsRunning } from './selectors'
import { startEffect, stopEffect } from './session'

const OFF = ['PUT', '/groups/0/action', { on: false }] as const

describe.each(EVERY_EFFECT_AND_SIZE)(
    '%s on %i lights',
    (effect, lightCount) => {
        it('ends when a wall switch turns the room off, and lights nothing again', async () => {
            const { app, bridge, clock } = await aRunningEffect(
                effect,
                lightCount,
            )

            bridge.call(...OFF)
            const offAt = clock.now()
            await clock.delay(SETTLE_MS)

            expect(selectIsRunning(app.state(), effect)).toBe(false)
            expect(
                bridge
                    .lightChanges()
                    .filter(({ at, state }) => at > offAt && state.on),
            ).toEqual([])
        })

        it('plays on at the brightness to which the room is dimmed', async () => {
            const { app, bridge, clock } = await aRunningEffect(
                effect,
                lightCount,
            )

            await app.dispatch(adjustLights('all', { bri: 20 }))
            bridge.requests.length = 0
            await clock.delay(10 * SECOND)

            expect(
                Math.max(...framesOf(bridge).map(({ bri = 0 }) => bri)),
            ).toBe(20)
        })
    },
)

describe.each(PRODUCTS)('%s', (effect) => {
    it('gives way to a lights-off timer', async () => {
        const { app, bridge, clock } = await aRunningEffect(effect, 3)

        await app.dispatch(startTimer(aTimer({ durationSec: 60 })))
        await clock.delay(90 * SECOND)

        expect(pickBy(visibleStates(bridge), ({ on }) => on)).toEqual({})
    })

    it('leaves a room dark that went off just before Stop', async () => {
        const { app, bridge, clock } = await aRunningEffect(effect, 10)

        bridge.call(...OFF)
        await app.dispatch(stopEffect())
        await clock.delay(SETTLE_MS)

        expect(pickBy(visibleStates(bridge), ({ on }) => on)).toEqual({})
    })

    it('leaves a room dark that went off before each light had its first frame', async () => {
        const { app, bridge, clock } = await aRoomWithEffects(10)
        await app.dispatch(startEffect(effect))
        await clock.delay(200)

        bridge.call(...OFF)
        await clock.delay(SETTLE_MS)

        expect(pickBy(visibleStates(bridge), ({ on }) => on)).toEqual({})
    })

    it('ends when the room loses its power', async () => {
        const { app, bridge, clock } = await aRunningEffect(effect, 3)

        for (const id of ['1', '2', '3'])
            bridge.setLight(id, { reachable: false })
        await clock.delay(3 * SECOND)

        expect(selectIsRunning(app.state(), effect)).toBe(false)
    })

    it('plays on through a drag that begins with it', async () => {
        const { app, clock } = await aRoomWithEffects(10)
        await app.dispatch(startEffect(effect))

        for (const bri of range(100, 140)) {
            void app.dispatch(adjustLights('all', { bri }))
            await clock.delay(100)
        }
        await clock.delay(15 * SECOND)

        expect(selectIsRunning(app.state(), effect)).toBe(true)
    })

    it('restores the brightness from before it, also after dimming', async () => {
        const { app, bridge, clock, before } = await aRunningEffect(effect, 10)
        await app.dispatch(adjustLights('all', { bri: 20 }))

        await app.dispatch(stopEffect())
        await clock.delay(SETTLE_MS)

        expect(visibleStates(bridge)).toEqual(before)
    })

    it('ends with the reason when every write is refused', async () => {
        const { app, bridge, clock } = await aRunningEffect(effect, 3)

        bridge.switches.refusing = true
        await clock.delay(4 * SECOND)

        expect(selectIsRunning(app.state(), effect)).toBe(false)
        expect(selectInterruption(app.state())?.errorCode).toBe('refused')
    })

    it('ends with the reason when the bridge stays busy', async () => {
        const { app, bridge, clock } = await aRunningEffect(effect, 3)

        keepFailing(bridge, 'error901', isCommand)
        await clock.delay(15 * SECOND)

        expect(selectInterruption(app.state())?.errorCode).toBe('busy')
    })

    it('plays on after one refused frame', async () => {
        const { app, bridge, clock } = await aRunningEffect(effect, 3)

        bridge.failNext('refusal', isCommand)
        await clock.delay(15 * SECOND)

        expect(selectIsRunning(app.state(), effect)).toBe(true)
    })
})

it('ends Music when the room is switched off during a silence', async () => {
    const { app, phone, bridge, clock } = await aRunningEffect('music', 3)
    phone.microphone.play(() => SILENCE_DB)
    await clock.delay(SECOND)

    bridge.call(...OFF)
    await clock.delay(3 * SECOND)

    expect(selectIsRunning(app.state(), 'music')).toBe(false)
})
