import { groupTarget } from '../../../domain/lights/target'
import { DAY, SECOND } from '../../../domain/time/time'
import { anAlarm, aPreset } from '../../../test/builders'
import { COUNTER, DINING_TABLE, FLOOR_LAMP } from '../../../test/demoHome'
import { aPairedHarness } from '../../../test/harness'
import { ownSceneIds } from '../../../test/onBridge'
import {
    firstIds,
    groupNamed,
    statesOf,
    storePresets,
} from '../../../test/presets'
import { saveSchedule } from '../../features/schedules/manage'
import { syncBridge } from '../../sync/syncBridge'
import { removeGroup } from '../groups/manage'
import { saveEdit } from './saveEdit'
import { selectUserData } from './selectors'
import { presetDeleted } from './userDataSlice'

async function aHarnessWithDeletedWakeUpPreset() {
    const harness = await aPairedHarness()
    const { app, clock } = harness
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
    return harness
}

it('changes no light at the time of an alarm whose preset was deleted', async () => {
    const { bridge, clock, closeApp } = await aHarnessWithDeletedWakeUpPreset()

    await closeApp()
    await clock.delay(DAY)

    expect(bridge.lightChanges()).toEqual([])
})

it('leaves no scene of a deleted preset or its alarm on the bridge', async () => {
    const { bridge } = await aHarnessWithDeletedWakeUpPreset()

    expect(ownSceneIds(bridge)).toEqual([])
})

it('still switches off the lights of a room that was deleted', async () => {
    const { app, bridge, clock, closeApp } = await aPairedHarness()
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

    expect(bridge.lightChanges().map(({ lightId }) => lightId)).toEqual([
        COUNTER,
        DINING_TABLE,
    ])
})

it('keeps the very same user data when a wall switch is used', async () => {
    const { app, bridge, clock } = await aPairedHarness()
    await storePresets(app, aPreset())
    const userData = selectUserData(app.state())

    bridge.setLight(FLOOR_LAMP, { on: false })
    await clock.delay(5 * SECOND)

    expect(selectUserData(app.state())).toBe(userData)
})
