import { range } from 'es-toolkit'
import { lightTarget } from '../../domain/target'
import { gapsBetween, sentCommands } from '../../test/commands'
import { aRoomOf, litLamps, shownState } from '../../test/lights'
import { adjustLights, switchLights } from './commands'

/** Moves the room's slider from 51 up to 200, a step each 20 ms. */
async function drag({ app, clock, room }: Awaited<ReturnType<typeof aRoomOf>>) {
    for (const bri of range(51, 201)) {
        await clock.delay(20)
        void app.dispatch(adjustLights(room, { bri }))
    }
}

it('sends a drag each 100 ms', async () => {
    const world = await aRoomOf(litLamps(1))

    await drag(world)

    expect(new Set(gapsBetween(sentCommands(world.bridge)))).toEqual(
        new Set([100]),
    )
})

it('updates the screens ten times a second during a drag', async () => {
    const world = await aRoomOf(litLamps(1))
    const shown = new Set()
    world.app.runtime.store.subscribe(() =>
        shown.add(shownState(world.app, '1')?.bri),
    )

    await drag(world)

    expect(shown.size).toBe(30)
})

it.each([
    [1, 200],
    [3, 400],
    [8, 1100],
])(
    'lands the last value on %i lamps within %i virtual ms',
    async (count, ms) => {
        const world = await aRoomOf(litLamps(count))

        await drag(world)
        await world.clock.delay(ms)

        expect(world.looks().filter(({ bri }) => bri === 200)).toHaveLength(
            count,
        )
    },
)

it('lands the last value on a slow bridge', async () => {
    const world = await aRoomOf(litLamps(1))
    world.bridge.switches.slow = true

    await drag(world)
    await world.clock.delay(2000)

    expect(world.bridge.lamp('1').bri).toBe(200)
})

it('moves each lamp of a small room equally often', async () => {
    const world = await aRoomOf(litLamps(3))

    await drag(world)

    const changes = world.bridge.lampChanges()
    expect(
        world.ids.map(
            (id) => changes.filter(({ lightId }) => lightId === id).length,
        ),
    ).toEqual([10, 10, 10])
})

it.each([1, 3, 8])(
    'leaves %i lamps off that are switched off right after a drag',
    async (count) => {
        const world = await aRoomOf(litLamps(count))

        await drag(world)
        await world.app.dispatch(switchLights(world.room, false))
        await world.clock.delay(3000)

        expect(world.looks().filter(({ on }) => on)).toEqual([])
    },
)

it('keeps the values of two sliders apart', async () => {
    const { app, looks } = await aRoomOf(litLamps(2))

    await Promise.all([
        app.dispatch(adjustLights(lightTarget('1'), { bri: 5 })),
        app.dispatch(adjustLights(lightTarget('1'), { bri: 10 })),
        app.dispatch(adjustLights(lightTarget('2'), { bri: 20 })),
    ])

    expect(looks()).toMatchObject([{ bri: 10 }, { bri: 20 }])
})
