import { screen, waitFor } from '@testing-library/react-native'
import { aFakeLight } from '../../../dev/fake-bridge/homes'
import { lightTarget } from '../../domain/lights/target'
import { LIGHT_SEARCH_MS } from '../../store/core/lights/search'
import { saveEdit } from '../../store/core/userData/saveEdit'
import { presetSaved } from '../../store/core/userData/userDataSlice'
import { saveAway } from '../../store/features/away/manage'
import { saveSchedule } from '../../store/features/schedules/manage'
import {
    DEMO_LIGHT_COUNT,
    GROUPS,
    IKEA_BOOKSHELF,
    PANTRY,
    PLUG,
    WARDROBE,
} from '../../test/demoHome'
import { anAway, aPreset } from '../../test/builders'
import { tapLabel, tapText, typeInto } from '../../test/gestures'
import { sentBodies } from '../../test/lights'
import { aWakeUp, editAndSync, saveSunrise } from '../../test/schedules'
import { aPairedInstall } from '../../test/wholeApp'

it('renames a light', async () => {
    const { bridge, openApp } = await aPairedInstall()
    await openApp(`/light?id=${PANTRY}`)

    await tapLabel('Rename')
    await typeInto('Name', ' Larder ')
    await tapText('Save')

    expect(await screen.findByText('Larder')).toBeOnTheScreen()
    expect(bridge.lights()[PANTRY]?.name).toBe('Larder')
})

it('blinks a light', async () => {
    const { bridge, openApp } = await aPairedInstall()
    await openApp(`/light?id=${PANTRY}`)

    await tapText('Blink to identify')

    await waitFor(() => {
        expect(sentBodies(bridge)).toEqual([{ alert: 'select' }])
    })
})

it('tells the model and firmware', async () => {
    const { openApp } = await aPairedInstall()

    await openApp(`/light?id=${PANTRY}`)

    expect(await screen.findByText(/^Hue white lamp/)).toBeOnTheScreen()
    expect(screen.getByText('1.122.2')).toBeOnTheScreen()
})

it('sets what a light does after a power cut', async () => {
    const { bridge, openApp } = await aPairedInstall()
    await openApp(`/light?id=${PANTRY}`)

    await tapText('After a power cut')
    await tapText('As before, on or off')

    await waitFor(() => {
        expect(bridge.lights()[PANTRY]?.config?.startup?.mode).toBe('powerfail')
    })
})

it('describes a plug’s power-on mode without a colour', async () => {
    const { openApp } = await aPairedInstall()

    await openApp(`/light?id=${PLUG}`)

    expect(
        await screen.findByRole('button', { name: /power cut\s*On$/ }),
    ).toBeOnTheScreen()
})

it.each([
    ['remove a light', /too old to remove lights/],
    ['set what follows a power cut', /offers no choice/],
])('says that an old bridge cannot %s', async (_, text) => {
    const { openApp } = await aPairedInstall({ apiVersion: '1.6.0' })
    await openApp(`/light?id=${IKEA_BOOKSHELF}`)

    expect(await screen.findByText(text)).toBeOnTheScreen()
})

it('removes a light after a question that names its presets', async () => {
    const { app, bridge, openApp } = await aPairedInstall()
    const snack = aPreset({
        id: 'snack',
        name: 'Snack',
        states: { [PANTRY]: { on: true } },
    })
    await app.dispatch(saveEdit(presetSaved(aPreset())))
    await app.dispatch(saveEdit(presetSaved(snack)))
    await openApp(`/light?id=${PANTRY}`)

    await tapText('Remove from bridge')
    await screen.findByText(/These presets lose it: Snack\./)
    await tapText('Remove')

    expect(await screen.findByText('All off')).toBeOnTheScreen()
    expect(bridge.lights()[PANTRY]).toBeUndefined()
})

it('names the scene and the alarm that go with a room’s last light', async () => {
    const { app, bridge, openApp } = await aPairedInstall()
    await editAndSync(app, saveSunrise(), saveSchedule(aWakeUp()))
    await openApp(`/light?id=${WARDROBE}`)
    bridge.call('PUT', `/groups/${GROUPS.bedroom}`, { lights: [WARDROBE] })

    await tapText('Remove from bridge')

    expect(
        await screen.findByText(
            /scenes are deleted: Relax\.\s+These schedules stop.*: Alarm 07:00\./,
        ),
    ).toBeOnTheScreen()
})

it('warns before Away’s only light is removed', async () => {
    const { app, openApp } = await aPairedInstall()
    await editAndSync(app, saveAway(anAway({ target: lightTarget(WARDROBE) })))
    await openApp(`/light?id=${WARDROBE}`)

    await tapText('Remove from bridge')

    expect(await screen.findByText(/Away has no light left/)).toBeOnTheScreen()
})

describe('Add lights', () => {
    async function searchFor(serials: string) {
        const { bridge, clock, openApp } = await aPairedInstall()
        bridge.addNewLight(aFakeLight('white', 'Second-hand'), '0A1B2C')
        await openApp('/add-lights')
        await typeInto('Serial numbers (optional)', serials)
        await tapText('Search')

        return async function waitOutSearch() {
            await screen.findByText('The bridge is searching…')
            await waitFor(() => {
                expect(bridge.call('GET', '/lights/new')).toEqual({
                    lastscan: 'active',
                })
            })
            clock.skip(LIGHT_SEARCH_MS)
        }
    }

    it('finds a light by its serial', async () => {
        const waitOutSearch = await searchFor(' 0a1b2c ')

        await waitOutSearch()

        expect(await screen.findByText('Second-hand')).toBeOnTheScreen()
    })

    it('says what to try when it finds none', async () => {
        const waitOutSearch = await searchFor('')

        await waitOutSearch()

        expect(
            await screen.findByText(/^No new lights found/),
        ).toBeOnTheScreen()
    })

    it('picks up a search that was interrupted', async () => {
        const { bridge, clock, openApp } = await aPairedInstall()
        bridge.addNewLight(aFakeLight('white', 'Porch'))
        bridge.call('POST', '/lights', {})
        clock.skip(LIGHT_SEARCH_MS / 4)

        await openApp('/add-lights')

        expect(await screen.findByText('Porch')).toBeOnTheScreen()
        expect(screen.getByText('The bridge is searching…')).toBeOnTheScreen()
    })

    it('refuses a serial that is too short', async () => {
        await searchFor('0A1')

        expect(
            await screen.findByText(/^A serial number has 6/),
        ).toBeOnTheScreen()
    })

    it('says when the bridge is full', async () => {
        const { openApp } = await aPairedInstall({
            limits: { lights: DEMO_LIGHT_COUNT },
        })
        await openApp('/add-lights')

        await tapText('Search')

        expect(
            await screen.findByText('The bridge has no space for more lights.'),
        ).toBeOnTheScreen()
    })
})
