import { seed, switchingOff } from '../../../test/backup'
import { anAlarm, aPreset } from '../../../test/builders'
import { sentCommands } from '../../../test/commands'
import { keepFailing } from '../../../test/connection'
import { aPairedHarness, requestTo } from '../../../test/harness'
import { groupNamed } from '../../../test/presets'
import { selectLight } from '../home/selectors'
import { selectPreset } from '../userData/selectors'
import { presetSaved } from '../userData/userDataSlice'
import {
    blinkLight,
    previewLightRemoval,
    removeLight,
    renameLight,
    setPowerOn,
} from './manage'

it('shows the name that the bridge made of a duplicate', async () => {
    const { app } = await aPairedHarness()

    await app.dispatch(renameLight('1', 'Sofa'))

    expect(selectLight(app.state(), '1')?.name).toMatch(/^Sofa \d$/)
})

it('blinks a light without changing its look', async () => {
    const { app, bridge } = await aPairedHarness()
    const before = bridge.light('7')

    await app.dispatch(blinkLight('7'))

    expect(sentCommands(bridge)).toMatchObject([
        { path: '/lights/7/state', body: { alert: 'select' } },
    ])
    expect(bridge.light('7')).toEqual(before)
})

it('takes a removed light out of its presets', async () => {
    const { app } = await aPairedHarness()
    app.dispatch(
        presetSaved(aPreset({ states: { 1: { on: true }, 2: { on: false } } })),
    )

    await app.dispatch(removeLight('1'))

    expect(selectPreset(app.state(), 'preset')?.states).toEqual({
        2: { on: false },
    })
})

it('removes a light that another app has just removed', async () => {
    const { app, bridge } = await aPairedHarness()
    bridge.call('DELETE', '/lights/1')

    await app.dispatch(removeLight('1'))

    expect(selectLight(app.state(), '1')).toBeUndefined()
})

it.each([
    ['removal', removeLight('1')],
    ['name', renameLight('1', 'Reading')],
    ['power-on setting', setPowerOn('1', 'powerfail')],
])('keeps a light as it was when its %s is refused', async (_, edit) => {
    const { app, bridge } = await aPairedHarness()
    const before = selectLight(app.state(), '1')
    bridge.switches.refusing = true

    await expect(app.dispatch(edit)).rejects.toThrow('refused')

    expect(selectLight(app.state(), '1')).toBe(before)
})

it('reports no failure when only the reading after a new name fails', async () => {
    const { app, bridge } = await aPairedHarness()
    keepFailing(bridge, 'http503', requestTo('GET', '/lights'))

    await app.dispatch(renameLight('1', 'Reading'))

    expect(bridge.lights()[1]?.name).toBe('Reading')
})

it('tells from a fresh reading what goes with a room’s last light', async () => {
    const { app, bridge } = await aPairedHarness()
    const action = switchingOff([], [groupNamed(app, 'Bedroom').id])
    await seed(
        { app },
        { schedules: [anAlarm({ action }), anAlarm({ id: 'all-off' })] },
    )
    bridge.call('PUT', '/groups/3', { lights: ['8'] })
    bridge.call('POST', '/scenes', {
        name: 'Nap',
        type: 'GroupScene',
        group: '3',
    })

    expect(await app.dispatch(previewLightRemoval('8'))).toMatchObject({
        emptiedGroups: [{ name: 'Bedroom' }],
        deletedScenes: [{ name: 'Relax' }, { name: 'Nap' }],
        stoppedSchedules: [{ id: 'alarm' }],
    })
})
