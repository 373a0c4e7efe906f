import { range } from 'es-toolkit'
import { aFakeLight } from '../../../../dev/fake-bridge/homes'
import { SECOND } from '../../../domain/time/time'
import { sentCommands } from '../../../test/commands'
import { aRoomOf, litLights, WARMEST_CT } from '../../../test/lights'
import { adjustLights, switchLights } from './commands'

const WHITE = '5'

/** Drags a room of four colour lights and a white one from blue to red. */
async function afterColorDrag() {
    const harness = await aRoomOf([
        ...litLights(4),
        aFakeLight('white', 'White', { on: true }),
    ])
    for (const x of range(20, 61)) {
        await harness.clock.delay(20)
        void harness.app.dispatch(
            adjustLights(harness.room, { xy: [x / 100, 0.35] }),
        )
    }
    return harness
}

it('gives a white light only the last colour of a drag on its room', async () => {
    const { bridge, clock } = await afterColorDrag()

    await clock.delay(2 * SECOND)

    expect(
        bridge.lightChanges().filter(({ lightId }) => lightId === WHITE),
    ).toMatchObject([{ state: { ct: WARMEST_CT } }])
})

it('lets no colour of the drag arrive after a later off', async () => {
    const { app, bridge, clock, room } = await afterColorDrag()

    await app.dispatch(switchLights(room, false))
    await clock.delay(2 * SECOND)

    expect(sentCommands(bridge).at(-1)?.body).toEqual({ on: false })
})
