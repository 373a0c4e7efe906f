import { groupTarget, lightTarget } from '../../../domain/lights/target'
import { SECOND } from '../../../domain/time/time'
import { aPreset } from '../../../test/builders'
import { gapsBetween } from '../../../test/commands'
import {
    BEDSIDE,
    COUNTER,
    demoState,
    DINING_TABLE,
    FLOOR_LAMP,
    IKEA_BOOKSHELF,
    PANTRY,
    SOFA,
    STAIRS,
} from '../../../test/demoHome'
import { aRoomWithEffects, aRunningEffect } from '../../../test/effects'
import { aPairedHarness, recordValues } from '../../../test/harness'
import { groupNamed, statesOf, storePresets } from '../../../test/presets'
import { writesV2 } from '../../../test/v2'
import { selectLiveSession } from '../../features/effects/selectors'
import { startEffect } from '../../features/effects/session'
import { applyPreset, runAction } from '../../features/presets/apply'
import type { RootState } from '../../types'
import { adjustLights } from './commands'
import {
    selectLightEffects,
    selectRunningLightEffect,
    setLightEffect,
} from './lightEffects'
const shownEffect = (state: RootState) =>
    selectRunningLightEffect(state, FLOOR_LAMP)

async function aCandle() {
    const harness = await aPairedHarness()
    await storePresets(
        harness.app,
        aPreset({
            states: statesOf([FLOOR_LAMP, SOFA, COUNTER, DINING_TABLE], {
                on: true,
                bri: 90,
            }),
        }),
    )
    await harness.app.dispatch(
        setLightEffect(lightTarget(FLOOR_LAMP), 'candle'),
    )
    await harness.clock.delay(5 * SECOND)
    return harness
}

describe('a light effect', () => {
    it.each([
        ['a plain Hue light', PANTRY, ['candle']],
        ['another maker’s light', IKEA_BOOKSHELF, []],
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

            await app.dispatch(setLightEffect(lightTarget(BEDSIDE), 'fire'))

            expect(bridge.v2().effects).toEqual({ [BEDSIDE]: 'fire' })
            expect(bridge.light(BEDSIDE)).toMatchObject({
                on: true,
                bri: demoState(BEDSIDE).bri,
            })
        },
    )

    it('reaches the lights of a room that have it', async () => {
        const { app, bridge } = await aPairedHarness()
        const room = groupTarget(groupNamed(app, 'Living room').id)

        await app.dispatch(setLightEffect(room, 'fire'))

        expect(bridge.v2().effects).toEqual({
            [FLOOR_LAMP]: 'fire',
            [SOFA]: 'fire',
        })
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
            app.dispatch(setLightEffect(lightTarget(STAIRS), 'candle')),
        ).resolves.toBeUndefined()
    })

    it('shows when it was started while the stream was closed', async () => {
        const { app, bridge, clock } = await aPairedHarness()

        bridge.streams.close()
        bridge.putV2('light', FLOOR_LAMP, { effects: { effect: 'prism' } })
        await clock.delay(5 * SECOND)

        expect(shownEffect(app.state())).toBe('prism')
    })

    it('shows at once, and goes back when the bridge refuses', async () => {
        const { app, bridge } = await aPairedHarness()
        const shown = recordValues(app, shownEffect)
        bridge.failNext('refusal', writesV2)

        await expect(
            app.dispatch(setLightEffect(lightTarget(FLOOR_LAMP), 'fire')),
        ).rejects.toThrow('refused')

        expect(shown).toEqual([null, 'fire', null])
    })

    it('is not undone by the late event of an earlier tap', async () => {
        const { app, bridge, clock } = await aPairedHarness()
        const shown = recordValues(app, shownEffect)
        bridge.switches.streamLagMs = 1500

        await app.dispatch(setLightEffect(lightTarget(FLOOR_LAMP), 'candle'))
        await clock.delay(300)
        await app.dispatch(setLightEffect(lightTarget(FLOOR_LAMP), 'fire'))
        await clock.delay(10 * SECOND)

        expect(shown).toEqual([null, 'candle', 'fire'])
    })

    it('ends Lava lamp', async () => {
        const { app, clock } = await aRunningEffect('lava', 3)

        await app.dispatch(setLightEffect(lightTarget('1'), 'fire'))
        await clock.delay(10 * SECOND)

        expect(selectLiveSession(app.state())).toBeFalsy()
    })

    it('outlasts the restore of the Lava lamp that it ends', async () => {
        const { app, bridge, clock } = await aRunningEffect('lava', 3)

        await app.dispatch(setLightEffect(lightTarget('1'), 'fire'))
        await clock.delay(10 * SECOND)

        expect(bridge.v2().effects['1']).toBe('fire')
    })
})

describe('a running light effect', () => {
    it('goes on when the light is dimmed', async () => {
        const { app, bridge } = await aCandle()

        await app.dispatch(adjustLights(lightTarget(FLOOR_LAMP), { bri: 20 }))

        expect(bridge.v2().effects[FLOOR_LAMP]).toBe('candle')
    })

    it.each([
        ['a colour', adjustLights(lightTarget(FLOOR_LAMP), { xy: [0.3, 0.2] })],
        ['a white', adjustLights('all', { ct: 300 })],
        ['a preset', applyPreset('preset')],
    ])('is ended by %s', async (_name, change) => {
        const { app, bridge } = await aCandle()

        await app.dispatch(change)

        expect(bridge.v2().effects).toEqual({ [FLOOR_LAMP]: 'no_effect' })
        expect(shownEffect(app.state())).toBeNull()
    })

    it('is ended by a preset from the widget or the geofence', async () => {
        const { bridge, clock, closeApp, start } = await aCandle()
        await closeApp()
        const app = start('background')
        await clock.delay(0)

        await app.dispatch(runAction({ kind: 'preset', presetId: 'preset' }))
        await clock.delay(SECOND)

        expect(bridge.v2().effects).toEqual({ [FLOOR_LAMP]: 'no_effect' })
        expect(bridge.light(FLOOR_LAMP).bri).toBe(90)
    })

    it('is ended by Lava lamp', async () => {
        const { app, bridge } = await aRoomWithEffects(3)
        await app.dispatch(setLightEffect(lightTarget('1'), 'fire'))

        await app.dispatch(startEffect('lava'))

        expect(bridge.v2().effects).toEqual({ 1: 'no_effect' })
    })

    it('does not hold up a colour if it cannot be ended', async () => {
        const { app, bridge } = await aCandle()
        bridge.failNext('refusal', writesV2)

        await app.dispatch(adjustLights(lightTarget(FLOOR_LAMP), { ct: 300 }))

        expect(bridge.light(FLOOR_LAMP).ct).toBe(300)
        expect(shownEffect(app.state())).toBe('candle')
    })
})
