import { range } from 'es-toolkit'
import { lightTarget } from '../../../domain/lights/target'
import { SECOND } from '../../../domain/time/time'
import { gapsBetween, sentCommands } from '../../../test/commands'
import { aRoomOf, litLights, shownState } from '../../../test/lights'
import { adjustLights, switchLights } from './commands'

const DRAG_SECONDS = 3

/** Moves the room's slider from 51 up to 200, a step each 20 ms. */
async function drag({ app, clock, room }: Awaited<ReturnType<typeof aRoomOf>>) {
    for (const bri of range(51, 201)) {
        await clock.delay(20)
        void app.dispatch(adjustLights(room, { bri }))
    }
}

it('sends a drag each 100 ms', async () => {
    const harness = await aRoomOf(litLights(1))

    await drag(harness)

    expect(new Set(gapsBetween(sentCommands(harness.bridge)))).toEqual(
        new Set([100]),
    )
})

it('updates the screens ten times a second during a drag', async () => {
    const harness = await aRoomOf(litLights(1))
    const shown = new Set()
    harness.app.runtime.store.subscribe(() =>
        shown.add(shownState(harness.app, '1')?.bri),
    )

    await drag(harness)

    expect(shown.size).toBe(10 * DRAG_SECONDS)
})

it.each([
    [1, 200],
    [3, 400],
    [8, 1100],
])(
    'lands the last value on %i lights within %i virtual ms',
    async (count, ms) => {
        const harness = await aRoomOf(litLights(count))

        await drag(harness)
        await harness.clock.delay(ms)

        expect(
            harness.lightStates().filter(({ bri }) => bri === 200),
        ).toHaveLength(count)
    },
)

it('lands the last value on a slow bridge', async () => {
    const harness = await aRoomOf(litLights(1))
    harness.bridge.switches.slow = true

    await drag(harness)
    await harness.clock.delay(2 * SECOND)

    expect(harness.bridge.light('1').bri).toBe(200)
})

it('moves each light of a small room equally often', async () => {
    const harness = await aRoomOf(litLights(3))

    await drag(harness)

    const changes = harness.bridge.lightChanges()
    expect(
        harness.ids.map(
            (id) => changes.filter(({ lightId }) => lightId === id).length,
        ),
    ).toEqual([10, 10, 10])
})

it.each([1, 3, 8])(
    'leaves %i lights off that are switched off right after a drag',
    async (count) => {
        const harness = await aRoomOf(litLights(count))

        await drag(harness)
        await harness.app.dispatch(switchLights(harness.room, false))
        await harness.clock.delay(3 * SECOND)

        expect(harness.lightStates().filter(({ on }) => on)).toEqual([])
    },
)

it('keeps the values of two sliders apart', async () => {
    const { app, lightStates } = await aRoomOf(litLights(2))

    await Promise.all([
        app.dispatch(adjustLights(lightTarget('1'), { bri: 5 })),
        app.dispatch(adjustLights(lightTarget('1'), { bri: 10 })),
        app.dispatch(adjustLights(lightTarget('2'), { bri: 20 })),
    ])

    expect(lightStates()).toMatchObject([{ bri: 10 }, { bri: 20 }])
})
