import type { Away } from '../../../domain/away/away'
import { seed, switchingOff } from '../../../test/backup'
import { anAlarm, anAway, aPreset } from '../../../test/builders'
import { sentCommands } from '../../../test/commands'
import { keepFailing } from '../../../test/connection'
import {
    BEDSIDE,
    FLOOR_LAMP,
    GROUPS,
    PANTRY,
    SOFA,
    WARDROBE,
} from '../../../test/demoHome'
import { aPairedHarness, requestTo } from '../../../test/harness'
import { groupNamed } from '../../../test/presets'
import { saveAway } from '../../features/away/manage'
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

    await app.dispatch(renameLight(FLOOR_LAMP, 'Sofa'))

    expect(selectLight(app.state(), FLOOR_LAMP)?.name).toMatch(/^Sofa \d$/)
})

it('blinks a light without changing its look', async () => {
    const { app, bridge } = await aPairedHarness()
    const before = bridge.light(PANTRY)

    await app.dispatch(blinkLight(PANTRY))

    expect(sentCommands(bridge)).toMatchObject([
        { path: `/lights/${PANTRY}/state`, body: { alert: 'select' } },
    ])
    expect(bridge.light(PANTRY)).toEqual(before)
})

it('takes a removed light out of its presets', async () => {
    const { app } = await aPairedHarness()
    app.dispatch(
        presetSaved(
            aPreset({
                states: { [FLOOR_LAMP]: { on: true }, [SOFA]: { on: false } },
            }),
        ),
    )

    await app.dispatch(removeLight(FLOOR_LAMP))

    expect(selectPreset(app.state(), 'preset')?.states).toEqual({
        [SOFA]: { on: false },
    })
})

it('removes a light that another app has just removed', async () => {
    const { app, bridge } = await aPairedHarness()
    bridge.call('DELETE', `/lights/${FLOOR_LAMP}`)

    await app.dispatch(removeLight(FLOOR_LAMP))

    expect(selectLight(app.state(), FLOOR_LAMP)).toBeUndefined()
})

it.each([
    ['removal', removeLight(FLOOR_LAMP)],
    ['name', renameLight(FLOOR_LAMP, 'Reading')],
    ['power-on setting', setPowerOn(FLOOR_LAMP, 'powerfail')],
])('keeps a light as it was when its %s is refused', async (_, edit) => {
    const { app, bridge } = await aPairedHarness()
    const before = selectLight(app.state(), FLOOR_LAMP)
    bridge.switches.refusing = true

    await expect(app.dispatch(edit)).rejects.toThrow('refused')

    expect(selectLight(app.state(), FLOOR_LAMP)).toBe(before)
})

it('reports no failure when only the reading after a new name fails', async () => {
    const { app, bridge } = await aPairedHarness()
    keepFailing(bridge, 'http503', requestTo('GET', '/lights'))

    await app.dispatch(renameLight(FLOOR_LAMP, 'Reading'))

    expect(bridge.lights()[FLOOR_LAMP]?.name).toBe('Reading')
})

it('tells from a fresh reading what goes with a room’s last light', async () => {
    const { app, bridge } = await aPairedHarness()
    const action = switchingOff([], [groupNamed(app, 'Bedroom').id])
    await seed(
        { app },
        { schedules: [anAlarm({ action }), anAlarm({ id: 'all-off' })] },
    )
    bridge.call('PUT', `/groups/${GROUPS.bedroom}`, { lights: [BEDSIDE] })
    bridge.call('POST', '/scenes', {
        name: 'Nap',
        type: 'GroupScene',
        group: GROUPS.bedroom,
    })

    expect(await app.dispatch(previewLightRemoval(BEDSIDE))).toMatchObject({
        emptiedGroups: [{ name: 'Bedroom' }],
        deletedScenes: [{ name: 'Relax' }, { name: 'Nap' }],
        stoppedSchedules: [{ id: 'alarm' }],
    })
})

describe('with Away set for the bedroom', () => {
    async function anAppWithAway(changes: Partial<Away> = {}) {
        const { app } = await aPairedHarness()
        const groupIds = [groupNamed(app, 'Bedroom').id]
        const away = anAway({ target: { groupIds, lightIds: [] }, ...changes })
        await app.dispatch(saveAway(away))
        return app
    }

    it('tells that Away stops with the room’s last light', async () => {
        const app = await anAppWithAway()
        await app.dispatch(removeLight(WARDROBE))

        const { stopsAway } = await app.dispatch(previewLightRemoval(BEDSIDE))

        expect(stopsAway).toBe(true)
    })

    it('does not name Away while it keeps a light', async () => {
        const app = await anAppWithAway()

        const { stopsAway } = await app.dispatch(previewLightRemoval(BEDSIDE))

        expect(stopsAway).toBe(false)
    })

    it('does not name an Away that is over', async () => {
        const app = await anAppWithAway({
            firstDay: '2027-01-02',
            lastDay: '2027-01-09',
        })
        await app.dispatch(removeLight(WARDROBE))

        const { stopsAway } = await app.dispatch(previewLightRemoval(BEDSIDE))

        expect(stopsAway).toBe(false)
    })
})
