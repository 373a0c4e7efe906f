import { groupTarget } from '../../domain/target'
import { DAY, SECOND } from '../../domain/time'
import { anAlarm, aPreset } from '../../test/builders'
import {
    firstIds,
    groupNamed,
    statesOf,
    storePresets,
} from '../../test/presets'
import { ownSceneIds } from '../../test/schedules'
import { aPairedWorld } from '../../test/world'
import { removeGroup } from '../groups/manage'
import { saveEdit } from '../persistence/savedData'
import { syncBridge } from '../placements/sync'
import { saveSchedule } from '../schedules/manage'
import { presetDeleted } from './librarySlice'
import { selectLibrary } from './selectors'

async function aWorldWithDeletedWakeUpPreset() {
    const world = await aPairedWorld()
    const { app, clock } = world
    const preset = aPreset({
        states: statesOf(firstIds(5), { on: true, bri: 9 }),
    })
    await storePresets(app, preset)
    await app.dispatch(
        saveSchedule(
            anAlarm({ action: { kind: 'preset', presetId: preset.id } }),
        ),
    )
    await app.dispatch(syncBridge())
    await app.dispatch(saveEdit(presetDeleted(preset)))
    await clock.delay(5 * SECOND)
    return world
}

it('changes no lamp at the time of an alarm whose preset was deleted', async () => {
    const { bridge, clock, closeApp } = await aWorldWithDeletedWakeUpPreset()

    await closeApp()
    await clock.delay(DAY)

    expect(bridge.lampChanges()).toEqual([])
})

it('leaves no scene of a deleted preset or its alarm on the bridge', async () => {
    const { bridge } = await aWorldWithDeletedWakeUpPreset()

    expect(ownSceneIds(bridge)).toEqual([])
})

it('still switches off the lamps of a room that was deleted', async () => {
    const { app, bridge, clock, closeApp } = await aPairedWorld()
    const { id } = groupNamed(app, 'Kitchen')
    await app.dispatch(
        saveSchedule(
            anAlarm({ action: { kind: 'off', target: groupTarget(id) } }),
        ),
    )

    await app.dispatch(removeGroup(id))
    await app.dispatch(syncBridge())
    await closeApp()
    await clock.delay(DAY)

    expect(bridge.lampChanges().map(({ lightId }) => lightId)).toEqual([
        '5',
        '6',
    ])
})

it('keeps the very same library when a wall switch is used', async () => {
    const { app, bridge, clock } = await aPairedWorld()
    await storePresets(app, aPreset())
    const library = selectLibrary(app.state())

    bridge.setLamp('1', { on: false })
    await clock.delay(5 * SECOND)

    expect(selectLibrary(app.state())).toBe(library)
})
