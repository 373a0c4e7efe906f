import { aFakeLight, largeHome } from '../../../../dev/fake-bridge/homes'
import { lightTarget } from '../../../domain/lights/target'
import { SECOND } from '../../../domain/time/time'
import { aPreset } from '../../../test/builders'
import { sentCommands } from '../../../test/commands'
import { aPairedHarness } from '../../../test/harness'
import { aRoomOf, litLights, sentBodies } from '../../../test/lights'
import { applyPreset } from '../../features/presets/apply'
import { presetSaved } from '../userData/userDataSlice'
import { applyChanges } from './applyChanges'
import { adjustLights, switchLights } from './commands'

const FIRST = lightTarget('1')
const FADE_OUT = { on: false, transitiontime: 4 }

describe('a brightness for a light that is off', () => {
    it('switches it on in the same command', async () => {
        const { app, bridge } = await aRoomOf([aFakeLight('color', 'Desk')])

        await app.dispatch(adjustLights(FIRST, { bri: 127 }))

        expect(sentBodies(bridge)).toEqual([{ on: true, bri: 127 }])
    })

    it('sends only "off" to a light that a preset switches off', async () => {
        const { app, bridge } = await aRoomOf(litLights(1))
        const preset = aPreset({
            states: { 1: { on: false, bri: 127, ct: 300 } },
        })
        app.dispatch(presetSaved(preset))

        await app.dispatch(applyPreset(preset.id))

        expect(sentBodies(bridge)).toEqual([{ on: false }])
    })
})

describe('switching on', () => {
    it('returns a light that faded out to its brightness', async () => {
        const { app, bridge, clock } = await aRoomOf(litLights(1))
        bridge.call('PUT', '/lights/1/state', FADE_OUT)
        await clock.delay(5 * SECOND)

        await app.dispatch(switchLights(FIRST, true))

        expect(bridge.light('1')).toMatchObject({ on: true, bri: 254 })
    })

    it('does so also when the light reports its minimum while off', async () => {
        const { app, bridge, clock } = await aRoomOf(litLights(1))
        bridge.setLight('1', { on: false, bri: 1 })
        await clock.delay(5 * SECOND)

        await app.dispatch(switchLights(FIRST, true))

        expect(bridge.light('1')).toMatchObject({ on: true, bri: 254 })
    })

    it('returns each light of a room to its own brightness', async () => {
        const levels = [254, 200, 120, 40]
        const { app, bridge, clock, room, lightStates } = await aRoomOf(
            levels.map((bri) =>
                aFakeLight('white', String(bri), { on: true, bri }),
            ),
        )
        bridge.call('PUT', '/groups/1/action', FADE_OUT)
        await clock.delay(5 * SECOND)

        await app.dispatch(switchLights(room, true))

        expect(lightStates()).toMatchObject(
            levels.map((bri) => ({ on: true, bri })),
        )
    })
})

describe('a busy bridge', () => {
    it('gets every command for 40 lights through a 503, a 429 and a 901', async () => {
        const { app, bridge, ids, lightStates } = await aRoomOf(litLights(40))
        bridge.failNext('http503', ({ path }) => path.endsWith('/7/state'))
        bridge.failNext('http429', ({ path }) => path.endsWith('/21/state'))
        bridge.failNext('error901', ({ path }) => path.endsWith('/40/state'))

        await app.dispatch(
            applyChanges(
                Object.fromEntries(ids.map((id) => [id, { bri: 33 }])),
                null,
            ),
        )

        expect(lightStates().filter(({ bri }) => bri === 33)).toHaveLength(40)
        // Only the three that failed are sent twice.
        expect(sentCommands(bridge)).toHaveLength(40 + 3)
    })
})

describe('a group', () => {
    it('is dimmed light by light up to three lights', async () => {
        const { app, bridge, room } = await aRoomOf(litLights(3))

        await app.dispatch(adjustLights(room, { bri: 50 }))

        expect(sentCommands(bridge).map(({ path }) => path)).toEqual([
            '/lights/1/state',
            '/lights/2/state',
            '/lights/3/state',
        ])
    })

    it('is dimmed by one command from four lights on', async () => {
        const { app, bridge, room } = await aRoomOf(litLights(4))

        await app.dispatch(adjustLights(room, { bri: 50 }))

        expect(sentCommands(bridge)).toMatchObject([
            { path: '/groups/1/action' },
        ])
    })

    it.each([2, 5])(
        'leaves a light off when the %i that are on are dimmed',
        async (count) => {
            const { app, bridge, room } = await aRoomOf([
                aFakeLight('color', 'Dark'),
                ...litLights(count),
            ])

            await app.dispatch(adjustLights(room, { bri: 50 }))

            expect(bridge.light('1').on).toBe(false)
        },
    )

    it('switches its lights on, but no plug, when it is dimmed from off', async () => {
        const lights = ['A', 'B', 'C', 'D'].map((name) =>
            aFakeLight('dimmable', name),
        )
        const { app, room, lightStates } = await aRoomOf([
            aFakeLight('plug', 'Heater'),
            ...lights,
        ])

        await app.dispatch(adjustLights(room, { bri: 50 }))

        expect(lightStates().map(({ on }) => on)).toEqual([
            false,
            true,
            true,
            true,
            true,
        ])
    })

    it.each([2, 5])(
        'sends a white as xy to a colour-only light among %i others',
        async (count) => {
            const purple = aFakeLight('colorOnly', 'Shelf', {
                on: true,
                xy: [0.3, 0.13],
            })
            const { app, bridge, room } = await aRoomOf([
                purple,
                ...litLights(count),
            ])

            await app.dispatch(adjustLights(room, { ct: 370 }))

            expect(bridge.light('1').xy).toEqual([
                expect.closeTo(0.46),
                expect.closeTo(0.41),
            ])
        },
    )
})

it('switches a whole home off with one request', async () => {
    const { app, bridge } = await aPairedHarness({ home: largeHome(40) })

    await app.dispatch(switchLights('all', false))

    expect(sentCommands(bridge)).toMatchObject([
        { path: '/groups/0/action', body: { on: false } },
    ])
})

it('keeps two lights with one name apart', async () => {
    const { app, lightStates } = await aRoomOf([
        aFakeLight('white', 'Spot'),
        aFakeLight('white', 'Spot'),
    ])

    await app.dispatch(switchLights(FIRST, true))

    expect(lightStates()).toMatchObject([{ on: true }, { on: false }])
})

it('leaves a light to a newer tap when a scene turns out to be gone', async () => {
    const { app, lightStates } = await aRoomOf(litLights(2))
    const dim = { on: true, bri: 9 }

    await Promise.all([
        app.dispatch(applyChanges({ 1: dim, 2: dim }, 'gone')),
        app.dispatch(switchLights(FIRST, false)),
    ])

    expect(lightStates()).toMatchObject([{ on: false }, dim])
})
