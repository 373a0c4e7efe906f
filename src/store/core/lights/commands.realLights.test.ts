import { aFakeLight, homeOf } from '../../../../dev/fake-bridge/homes'
import type { LightKind } from '../../../../dev/fake-bridge/homes/aFakeLight'
import type { WireLightState } from '../../../../dev/fake-bridge/wire'
import { lightTarget } from '../../../domain/lights/target'
import { SECOND } from '../../../domain/time/time'
import { exportText, importText, uninstall } from '../../../test/backup'
import { aPreset } from '../../../test/builders'
import { sentCommands } from '../../../test/commands'
import { aPairedHarness } from '../../../test/harness'
import { aScene, firstIds, isMarked, storePresets } from '../../../test/presets'
import { applyLook, applyPreset } from '../../features/presets/apply'
import { draftPreset } from '../../features/presets/drafts'
import { readSceneStates, recallScene } from '../../features/presets/scenes'
import { adjustLights, switchLights } from './commands'

const LOOP = { effect: 'colorloop' }
const SUPPER = { id: 'supper' as const, bri: 150, ct: 410, colors: [] }
/** It sets light 1, and has no `on` for light 2. */
const SCENE = aScene({ lightIds: ['1', '2'] })

async function aHomeWith(
    count: number,
    kind: LightKind,
    state: Partial<WireLightState> = {},
) {
    const lights = Object.fromEntries(
        firstIds(count).map((id) => [
            id,
            aFakeLight(kind, `Light ${id}`, { on: true, ...state }),
        ]),
    )
    const scenes = {
        scene: { lightstates: { 1: { on: true, ct: 300 }, 2: { ct: 300 } } },
    }
    const harness = await aPairedHarness({ home: homeOf({ lights, scenes }) })
    async function shown(id = String(count)) {
        await harness.clock.delay(5 * SECOND)
        return harness.bridge.light(id)
    }
    return { ...harness, shown }
}

const white = (bri: number, ct: number) => ({
    on: true,
    bri,
    ct,
    colormode: 'ct',
})

// Five lights get a group command, and two do not.
describe.each([2, 5])('with %i lights', (count) => {
    it('a white ends the colour loop, and shows', async () => {
        const { app, shown } = await aHomeWith(count, 'color', LOOP)

        await app.dispatch(adjustLights('all', { ct: 200 }))

        expect(await shown()).toEqual(white(254, 200))
    })

    it('dimming leaves the colour loop running', async () => {
        const { app, shown } = await aHomeWith(count, 'color', LOOP)

        await app.dispatch(adjustLights('all', { bri: 40 }))

        expect(await shown()).toMatchObject({ bri: 40, ...LOOP })
    })

    it.each([
        ['looping', 'color', LOOP],
        ['IKEA', 'ikeaWhite', {}],
    ] as const)(
        'a ready-made look shows on %s lights',
        async (_, kind, state) => {
            const { app, shown } = await aHomeWith(count, kind, state)

            await app.dispatch(applyLook(SUPPER, 'all'))

            expect(await shown()).toEqual(white(150, 410))
        },
    )

    it('IKEA lights get a brightness and a white that waited in the queue together', async () => {
        const { app, bridge, shown } = await aHomeWith(count, 'ikeaWhite')
        bridge.switches.latencyMs = 500

        await Promise.all(
            [{ bri: 200 }, { bri: 40 }, { ct: 300 }].map((change) =>
                app.dispatch(adjustLights('all', change)),
            ),
        )

        expect(await shown()).toEqual(white(40, 300))
    })

    it.each([50, 1000])('a wide white reaches %i', async (ct) => {
        const { app, shown } = await aHomeWith(count, 'wideWhite')

        await app.dispatch(adjustLights('all', { ct }))

        expect(await shown()).toEqual(white(254, ct))
    })
})

it('ends a colour loop only once in a drag', async () => {
    const { app, bridge } = await aHomeWith(2, 'color', LOOP)

    for (const ct of [200, 210])
        await app.dispatch(adjustLights(lightTarget('1'), { ct }))

    expect(sentCommands(bridge).map(({ body }) => body)).toEqual([
        { on: true, effect: 'none' },
        { on: true, ct: 200 },
        { on: true, ct: 210 },
    ])
})

it('does not mark a preset as showing while the colour loop hides it', async () => {
    const { app } = await aHomeWith(2, 'color', LOOP)
    const preset = aPreset({ states: { 1: { on: true, bri: 254, ct: 366 } } })

    expect(isMarked(app, preset)).toBe(false)
})

it('keeps a captured white of 800 through export and import', async () => {
    const harness = await aHomeWith(2, 'wideWhite', { ct: 800 })
    const draft = await harness.app.dispatch(draftPreset({ lightId: '2' }))
    await storePresets(harness.app, { ...draft, name: 'Candle' })
    const text = await exportText(harness)
    uninstall(harness)
    harness.bridge.setLight('2', { ct: 200 })

    const app = await harness.pair()
    await importText({ ...harness, app }, text)
    await app.dispatch(applyPreset(draft.id))

    expect(await harness.shown()).toEqual(white(254, 800))
})

describe('another app’s scene', () => {
    it('ends the colour loop of only the lights that it sets', async () => {
        const { app, shown } = await aHomeWith(2, 'color', LOOP)

        await app.dispatch(recallScene(SCENE))

        expect(await shown('1')).toEqual(white(254, 300))
        expect(await shown('2')).toMatchObject(LOOP)
    })

    it('is copied without a light that it leaves alone', async () => {
        const { app } = await aHomeWith(2, 'color', { on: false })

        expect(await app.dispatch(readSceneStates(SCENE))).toEqual({
            1: { on: true, bri: 254, ct: 300 },
        })
    })

    it('does not swallow a waiting command for a light that it leaves alone', async () => {
        const { app, shown } = await aHomeWith(2, 'color')

        await Promise.all([
            app.dispatch(switchLights(lightTarget('2'), false)),
            app.dispatch(recallScene(SCENE)),
        ])

        expect(await shown('2')).toMatchObject({ on: false })
    })
})
