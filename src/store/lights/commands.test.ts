import { aLamp, largeHome } from '../../../dev/fake-bridge/homes'
import { lightTarget } from '../../domain/target'
import { aPreset } from '../../test/builders'
import { sentCommands } from '../../test/commands'
import { aRoomOf, litLamps, sentBodies } from '../../test/lights'
import { aPairedWorld } from '../../test/world'
import { presetSaved } from '../library/librarySlice'
import { applyPreset } from '../presets/apply'
import { adjustLights, switchLights } from './commands'
import { showChanges } from './showChanges'

const FIRST = lightTarget('1')
const FADE_OUT = { on: false, transitiontime: 4 }

describe('Dimming a lamp that is off', () => {
    it('switches it on in the same command', async () => {
        const { app, bridge } = await aRoomOf([aLamp('color', 'Desk')])

        await app.dispatch(adjustLights(FIRST, { bri: 127 }))

        expect(sentBodies(bridge)).toEqual([{ on: true, bri: 127 }])
    })

    it('sends the off lamp of a preset nothing but off', async () => {
        const { app, bridge } = await aRoomOf(litLamps(1))
        const preset = aPreset({
            states: { 1: { on: false, bri: 127, ct: 300 } },
        })
        app.dispatch(presetSaved(preset))

        await app.dispatch(applyPreset(preset.id))

        expect(sentBodies(bridge)).toEqual([{ on: false }])
    })
})

describe('Back on at 1%', () => {
    it('returns a lamp that faded out to its brightness', async () => {
        const { app, bridge, clock } = await aRoomOf(litLamps(1))
        bridge.call('PUT', '/lights/1/state', FADE_OUT)
        await clock.delay(5000)

        await app.dispatch(switchLights(FIRST, true))

        expect(bridge.lamp('1')).toMatchObject({ on: true, bri: 254 })
    })

    it('does so also when the lamp reports its minimum while off', async () => {
        const { app, bridge, clock } = await aRoomOf(litLamps(1))
        bridge.setLamp('1', { on: false, bri: 1 })
        await clock.delay(5000)

        await app.dispatch(switchLights(FIRST, true))

        expect(bridge.lamp('1')).toMatchObject({ on: true, bri: 254 })
    })

    it('returns each lamp of a room to its own brightness', async () => {
        const levels = [254, 200, 120, 40]
        const { app, bridge, clock, room, looks } = await aRoomOf(
            levels.map((bri) => aLamp('white', String(bri), { on: true, bri })),
        )
        bridge.call('PUT', '/groups/1/action', FADE_OUT)
        await clock.delay(5000)

        await app.dispatch(switchLights(room, true))

        expect(looks()).toMatchObject(levels.map((bri) => ({ on: true, bri })))
    })
})

describe('Lamps skipped under load', () => {
    it('brings all of 40 lamps to the target through a 503, a 429 and a 901', async () => {
        const { app, bridge, ids, looks } = await aRoomOf(litLamps(40))
        bridge.failNext('http503', ({ path }) => path.endsWith('/7/state'))
        bridge.failNext('http429', ({ path }) => path.endsWith('/21/state'))
        bridge.failNext('error901', ({ path }) => path.endsWith('/40/state'))

        await app.dispatch(
            showChanges(
                Object.fromEntries(ids.map((id) => [id, { bri: 33 }])),
                null,
            ),
        )

        expect(looks().filter(({ bri }) => bri === 33)).toHaveLength(40)
        expect(sentCommands(bridge)).toHaveLength(43)
    })
})

describe('a group', () => {
    it('is dimmed light by light up to three lamps', async () => {
        const { app, bridge, room } = await aRoomOf(litLamps(3))

        await app.dispatch(adjustLights(room, { bri: 50 }))

        expect(sentCommands(bridge).map(({ path }) => path)).toEqual([
            '/lights/1/state',
            '/lights/2/state',
            '/lights/3/state',
        ])
    })

    it('is dimmed by one command from four lamps on', async () => {
        const { app, bridge, room } = await aRoomOf(litLamps(4))

        await app.dispatch(adjustLights(room, { bri: 50 }))

        expect(sentCommands(bridge)).toMatchObject([
            { path: '/groups/1/action' },
        ])
    })

    it.each([2, 5])(
        'leaves its dark lamp off when %i lit ones are dimmed',
        async (count) => {
            const { app, bridge, room } = await aRoomOf([
                aLamp('color', 'Dark'),
                ...litLamps(count),
            ])

            await app.dispatch(adjustLights(room, { bri: 50 }))

            expect(bridge.lamp('1').on).toBe(false)
        },
    )

    it('lights its lamps but starts no plug when it is dimmed from off', async () => {
        const lamps = ['A', 'B', 'C', 'D'].map((name) =>
            aLamp('dimmable', name),
        )
        const { app, room, looks } = await aRoomOf([
            aLamp('plug', 'Heater'),
            ...lamps,
        ])

        await app.dispatch(adjustLights(room, { bri: 50 }))

        expect(looks().map(({ on }) => on)).toEqual([
            false,
            true,
            true,
            true,
            true,
        ])
    })

    it.each([2, 5])(
        'turns a lamp that has only colour white along with %i others',
        async (count) => {
            const purple = aLamp('colorOnly', 'Shelf', {
                on: true,
                xy: [0.3, 0.13],
            })
            const { app, bridge, room } = await aRoomOf([
                purple,
                ...litLamps(count),
            ])

            await app.dispatch(adjustLights(room, { ct: 370 }))

            expect(bridge.lamp('1').xy).toEqual([
                expect.closeTo(0.46),
                expect.closeTo(0.41),
            ])
        },
    )
})

it('switches a whole home off with one request', async () => {
    const { app, bridge } = await aPairedWorld({ home: largeHome(40) })

    await app.dispatch(switchLights('all', false))

    expect(sentCommands(bridge)).toMatchObject([
        { path: '/groups/0/action', body: { on: false } },
    ])
})

it('keeps two lamps with one name apart', async () => {
    const { app, looks } = await aRoomOf([
        aLamp('white', 'Spot'),
        aLamp('white', 'Spot'),
    ])

    await app.dispatch(switchLights(FIRST, true))

    expect(looks()).toMatchObject([{ on: true }, { on: false }])
})

it('leaves a lamp to a newer tap when a scene turns out to be gone', async () => {
    const { app, looks } = await aRoomOf(litLamps(2))
    const dim = { on: true, bri: 9 }

    await Promise.all([
        app.dispatch(showChanges({ 1: dim, 2: dim }, 'gone')),
        app.dispatch(switchLights(FIRST, false)),
    ])

    expect(looks()).toMatchObject([{ on: false }, dim])
})
