import { pickBy } from 'es-toolkit'
import { ignoreAppErrors } from '../../../domain/common/appError'
import { PRODUCTS } from '../../../domain/effects/product'
import { PALETTES } from '../../../domain/effects/settings'
import { lightTarget } from '../../../domain/lights/target'
import { HOUR, SECOND } from '../../../domain/time/time'
import {
    aRunningEffect,
    SETTLE_MS,
    visibleStates,
    WARM_WHITE,
} from '../../../test/effects'
import { adjustLights, switchLights } from '../../core/lights/commands'
import { saveNow } from '../../core/persistence/savedData'
import { effectTuned } from './effectsSlice'
import { selectPendingRestores } from './selectors'
import { startEffect, stopEffect } from './session'

describe.each(PRODUCTS)('after %s', (effect) => {
    it('brings a light on in its own white once the app was left', async () => {
        const { phone, bridge, clock, killApp } = await aRunningEffect(
            effect,
            3,
        )
        phone.lifecycle.setForeground(false)
        await clock.delay(2 * SECOND)
        killApp()

        bridge.setLight('2', { on: true })

        expect(bridge.light('2')).toMatchObject(WARM_WHITE)
    })

    it('keeps nothing pending after Stop', async () => {
        const { app } = await aRunningEffect(effect, 10)

        await app.dispatch(stopEffect())

        expect(selectPendingRestores(app.state())).toEqual({})
    })

    it('finishes a refused restore after a restart', async () => {
        const { app, bridge, clock, launch, before } = await aRunningEffect(
            effect,
            3,
        )
        bridge.switches.refusing = true
        await app.dispatch(stopEffect()).catch(ignoreAppErrors)

        await launch()
        bridge.switches.refusing = false
        await clock.delay(SETTLE_MS)

        expect(visibleStates(bridge)).toEqual(before)
    })

    describe('in a room that was switched off', () => {
        async function aDarkRoom() {
            const harness = await aRunningEffect(effect, 4)
            await harness.app.dispatch(switchLights('all', false))
            await harness.clock.delay(SECOND)
            const app = await harness.launch()
            await harness.clock.delay(5 * SECOND)
            return { ...harness, app }
        }

        it('gives each light its own state back when the app switches the room on', async () => {
            const { app, bridge, clock, before } = await aDarkRoom()

            await app.dispatch(switchLights('all', true))
            await clock.delay(SECOND)

            expect(visibleStates(bridge)).toMatchObject({
                ...before,
                2: WARM_WHITE,
            })
        })

        it('gives a light its own white back when a wall switch turns it on', async () => {
            const { bridge, clock } = await aDarkRoom()

            bridge.setLight('2', { on: true })
            await clock.delay(3 * SECOND)

            expect(bridge.light('2')).toMatchObject(WARM_WHITE)
        })

        it('restores only the colour of a light that the owner dims', async () => {
            const { app, bridge, clock } = await aDarkRoom()

            await app.dispatch(adjustLights(lightTarget('2'), { bri: 254 }))
            await clock.delay(SETTLE_MS)

            expect(bridge.light('2')).toMatchObject({ ...WARM_WHITE, bri: 254 })
        })

        it('still knows a light’s own white after another effect', async () => {
            const { app, bridge, clock } = await aDarkRoom()
            await app.dispatch(startEffect(effect))
            await clock.delay(6 * SECOND)
            await app.dispatch(stopEffect())
            await clock.delay(SETTLE_MS)

            bridge.setLight('2', { on: true })

            expect(bridge.light('2')).toMatchObject(WARM_WHITE)
        })
    })

    describe('with the app killed while it played', () => {
        async function aKilledApp() {
            const harness = await aRunningEffect(effect, 3)
            harness.killApp()
            await harness.clock.delay(HOUR)

            async function reopen() {
                await harness.launch()
                await harness.clock.delay(SETTLE_MS)
            }
            return { ...harness, reopen }
        }

        it('restores the room at the next launch', async () => {
            const { bridge, reopen, before } = await aKilledApp()

            await reopen()

            expect(visibleStates(bridge)).toEqual(before)
        })

        it('does not light a room that has gone dark', async () => {
            const { bridge, reopen } = await aKilledApp()
            bridge.call('PUT', '/groups/0/action', { on: false })

            await reopen()

            expect(pickBy(visibleStates(bridge), ({ on }) => on)).toEqual({})
        })

        it.each([
            ['1', { ct: 250 }],
            ['2', { bri: 200, ct: 300 }],
            ['2', { bri: 150 }],
            ['3', { bri: 150 }],
        ])(
            'leaves light %s at %j, which someone has set since',
            async (id, change) => {
                const { bridge, reopen } = await aKilledApp()
                bridge.setLight(id, change)

                await reopen()

                expect(bridge.light(id)).toMatchObject({ on: true, ...change })
            },
        )
    })

    it('recognises a palette that was chosen while it played', async () => {
        const { app, bridge, clock, launch, before } = await aRunningEffect(
            effect,
            3,
        )
        app.dispatch(
            effectTuned({ effect, change: { palette: PALETTES.deepSea } }),
        )
        await clock.delay(6 * SECOND)
        await app.dispatch(saveNow())

        await launch()
        await clock.delay(SETTLE_MS)

        expect(visibleStates(bridge)).toEqual(before)
    })
})
