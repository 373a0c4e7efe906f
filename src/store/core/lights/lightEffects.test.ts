import type { Xy } from '../../../domain/lights/light'
import { groupTarget, lightTarget } from '../../../domain/lights/target'
import { SECOND } from '../../../domain/time/time'
import { aPreset } from '../../../test/builders'
import { aRoomWithEffects, aRunningEffect } from '../../../test/effects'
import { aPairedHarness, requestTo } from '../../../test/harness'
import { groupNamed, statesOf, storePresets } from '../../../test/presets'
import { recordValues } from '../../../test/v2'
import { selectLiveSession } from '../../features/effects/selectors'
import { startEffect } from '../../features/effects/session'
import { applyPreset, runAction } from '../../features/presets/apply'
import type { RootState } from '../../types'
import { selectV2Light } from '../v2/selectors'
import { adjustLights } from './commands'
import { setGradient } from './gradients'
import {
    selectLightEffects,
    selectRunningLightEffect,
    setLightEffect,
} from './lightEffects'
import { gapsBetween } from '../../../test/commands'

const FLOOR_LAMP = lightTarget('1')
const writesV2 = requestTo('PUT', '/clip/v2')
const shownEffect = (state: RootState) => selectRunningLightEffect(state, '1')

async function aCandle() {
    const harness = await aPairedHarness()
    await storePresets(
        harness.app,
        aPreset({
            states: statesOf(['1', '2', '5', '6'], { on: true, bri: 90 }),
        }),
    )
    await harness.app.dispatch(setLightEffect(FLOOR_LAMP, 'candle'))
    await harness.clock.delay(5 * SECOND)
    return harness
}

describe('a light effect', () => {
    it.each([
        ['a plain Hue light', '7', ['candle']],
        ['another maker’s light', '3', []],
    ])('is offered as %s lists it', async (_, id, effects) => {
        const { app } = await aPairedHarness()

        expect(selectLightEffects(app.state(), lightTarget(id))).toEqual(
            effects,
        )
    })

    it.each([false, true])(
        'switches its light on (old firmware: %s)',
        async (oldEffects) => {
            const { app, bridge } = await aPairedHarness({
                quirks: { oldEffects },
            })

            await app.dispatch(setLightEffect(lightTarget('8'), 'fire'))

            expect(bridge.v2().effects).toEqual({ 8: 'fire' })
            expect(bridge.light('8')).toMatchObject({ on: true, bri: 77 })
        },
    )

    it('reaches the lights of a room that have it', async () => {
        const { app, bridge } = await aPairedHarness()
        const room = groupTarget(groupNamed(app, 'Living room').id)

        await app.dispatch(setLightEffect(room, 'fire'))

        expect(bridge.v2().effects).toEqual({ 1: 'fire', 2: 'fire' })
    })

    it('keeps to ten commands a second', async () => {
        const { app, bridge } = await aPairedHarness()
        const room = groupTarget(groupNamed(app, 'Living room').id)

        await app.dispatch(setLightEffect(room, 'fire'))

        expect(gapsBetween(bridge.requests.filter(writesV2))).toEqual([
            SECOND / 10,
        ])
    })

    it('is no failure on a light that the bridge cannot reach', async () => {
        const { app } = await aPairedHarness()

        await expect(
            app.dispatch(setLightEffect(lightTarget('11'), 'candle')),
        ).resolves.toBeUndefined()
    })

    it('shows when it was started while the stream was closed', async () => {
        const { app, bridge, clock } = await aPairedHarness()

        bridge.streams.close()
        bridge.putV2('light', '1', { effects: { effect: 'prism' } })
        await clock.delay(5 * SECOND)

        expect(shownEffect(app.state())).toBe('prism')
    })

    it('shows at once, and goes back when the bridge refuses', async () => {
        const { app, bridge } = await aPairedHarness()
        const shown = recordValues(app, shownEffect)
        bridge.failNext('refusal', writesV2)

        await expect(
            app.dispatch(setLightEffect(FLOOR_LAMP, 'fire')),
        ).rejects.toThrow('refused')

        expect(shown).toEqual([null, 'fire', null])
    })

    it('is not undone by the late event of an earlier tap', async () => {
        const { app, bridge, clock } = await aPairedHarness()
        const shown = recordValues(app, shownEffect)
        bridge.switches.streamLagMs = 1500

        await app.dispatch(setLightEffect(FLOOR_LAMP, 'candle'))
        await clock.delay(300)
        await app.dispatch(setLightEffect(FLOOR_LAMP, 'fire'))
        await clock.delay(10 * SECOND)

        expect(shown).toEqual([null, 'candle', 'fire'])
    })

    it('ends Lava lamp, and outlasts its restore', async () => {
        const { app, bridge, clock } = await aRunningEffect('lava', 3)

        await app.dispatch(setLightEffect(FLOOR_LAMP, 'fire'))
        await clock.delay(10 * SECOND)

        expect(selectLiveSession(app.state())).toBeFalsy()
        expect(bridge.v2().effects['1']).toBe('fire')
    })
})

describe('a running light effect', () => {
    it('goes on when the light is dimmed', async () => {
        const { app, bridge } = await aCandle()

        await app.dispatch(adjustLights(FLOOR_LAMP, { bri: 20 }))

        expect(bridge.v2().effects['1']).toBe('candle')
    })

    it.each([
        ['a colour', adjustLights(FLOOR_LAMP, { xy: [0.3, 0.2] })],
        ['a white', adjustLights('all', { ct: 300 })],
        ['a preset', applyPreset('preset')],
    ])('is ended by %s', async (_name, change) => {
        const { app, bridge } = await aCandle()

        await app.dispatch(change)

        expect(bridge.v2().effects).toEqual({ 1: 'no_effect' })
        expect(shownEffect(app.state())).toBeNull()
    })

    it('is ended by a preset from the widget or the geofence', async () => {
        const { bridge, clock, closeApp, start } = await aCandle()
        await closeApp()
        const app = start('background')
        await clock.delay(0)

        await app.dispatch(runAction({ kind: 'preset', presetId: 'preset' }))
        await clock.delay(SECOND)

        expect(bridge.v2().effects).toEqual({ 1: 'no_effect' })
        expect(bridge.light('1').bri).toBe(90)
    })

    it('is ended by Lava lamp', async () => {
        const { app, bridge } = await aRoomWithEffects(3)
        await app.dispatch(setLightEffect(FLOOR_LAMP, 'fire'))

        await app.dispatch(startEffect('lava'))

        expect(bridge.v2().effects).toEqual({ 1: 'no_effect' })
    })

    it('does not hold up a colour if it cannot be ended', async () => {
        const { app, bridge } = await aCandle()
        bridge.failNext('refusal', writesV2)

        await app.dispatch(adjustLights(FLOOR_LAMP, { ct: 300 }))

        expect(bridge.light('1').ct).toBe(300)
        expect(shownEffect(app.state())).toBe('candle')
    })
})

describe('a gradient', () => {
    const STRIP = '12'
    const endingIn = (x: number): Xy[] => [
        [0.6, 0.32],
        [x, 0.3],
    ]

    it('switches its light on, and shows once the bridge has told of it', async () => {
        const { app, bridge, clock } = await aPairedHarness()

        await app.dispatch(setGradient(STRIP, endingIn(0.2)))
        await clock.delay(5 * SECOND)

        expect(bridge.light(STRIP)).toMatchObject({ on: true, bri: 180 })
        expect(selectV2Light(app.state(), STRIP)?.gradient).toEqual(
            endingIn(0.2),
        )
    })

    it('skips the steps of a drag that a slow bridge has no time for', async () => {
        const { app, bridge, clock } = await aPairedHarness()
        bridge.switches.slow = true

        for (const x of [0.2, 0.25, 0.3, 0.35, 0.4]) {
            void app.dispatch(setGradient(STRIP, endingIn(x)))
            await clock.delay(150)
        }
        await clock.delay(5 * SECOND)

        expect(bridge.requests.filter(writesV2)).toHaveLength(2)
        expect(bridge.v2().gradients[STRIP]).toEqual(endingIn(0.4))
    })
})
