import { range } from 'es-toolkit'
import { largeHome } from '../../../dev/fake-bridge/homes'
import { lightTarget } from '../../domain/lights/target'
import { SECOND } from '../../domain/time/time'
import { aPreset } from '../../test/builders'
import { aPairedHarness } from '../../test/harness'
import { switchLights } from '../core/lights/commands'
import { saveEdit } from '../core/userData/saveEdit'
import { presetSaved } from '../core/userData/userDataSlice'
import { renameScene } from '../features/presets/manageScenes'

const PRESET_COUNT = 12
const states = Object.fromEntries(
    range(1, 41).map((id) => [id, { on: true, bri: 100 }]),
)

/** A second after the app has begun to write the scenes of twelve 40-light presets. */
async function duringBulkWrite() {
    const harness = await aPairedHarness({ home: largeHome(40), hasV2: false })
    const edits = range(PRESET_COUNT).map((index) =>
        presetSaved(aPreset({ id: String(index), states })),
    )
    await harness.app.dispatch(saveEdit(...edits))
    await harness.clock.delay(SECOND)
    const writtenCount = () =>
        Object.values(harness.bridge.scenes()).filter(
            ({ lights }) => lights.length === 40,
        ).length
    return { ...harness, writtenCount }
}

it('gets a tap to its light within 150 ms during a bulk write', async () => {
    const { app, bridge, clock } = await duringBulkWrite()

    void app.dispatch(switchLights(lightTarget('1'), false))
    await clock.delay(150)

    expect(bridge.light('1').on).toBe(false)
})

it('does other work on the bridge before a bulk write has ended', async () => {
    const { app, writtenCount } = await duringBulkWrite()

    await app.dispatch(renameScene('room1Relax', 'Calm'))

    expect(writtenCount()).toBeLessThan(PRESET_COUNT / 2)
})

it('goes on with the bulk write after that work', async () => {
    const { app, clock, writtenCount } = await duringBulkWrite()
    await app.dispatch(renameScene('room1Relax', 'Calm'))

    await clock.delay(30 * SECOND)

    expect(writtenCount()).toBe(PRESET_COUNT)
})
