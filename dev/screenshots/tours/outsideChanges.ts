import { delay, findKey, range, retry } from 'es-toolkit'
import { listNames } from '../../../src/components/light/describe'
import { tagFor } from '../../../src/domain/sync/tag'
import { DAY, MINUTE } from '../../../src/domain/time/time'
import type { FakeBridge } from '../../fake-bridge/fakeBridge'
import { OTHER_APP } from '../../fake-bridge/simulation/model'
import { demoBackup } from '../demoBackup'
import type { Tour } from '../stage'

const READ_BACK_MS = 3000

const LIVING_ROOM_OFF = {
    id: 'living-room-off',
    time: '01:00',
    weekdays: [0 as const],
    target: { all: false, lightIds: ['9'], groupIds: ['living'] },
    fadeMin: 0,
    enabled: true,
}

/** What the app shows when other apps, other phones or the bridge itself change things. */
export const outsideChanges: Tour = async (stage) => {
    const { bridge } = stage
    const backup = demoBackup()
    backup.alarms.push(LIVING_ROOM_OFF)
    await stage.pairAndImport(backup)

    await writeAsOtherPhone(bridge)
    for (const number of range(28)) addScene(bridge, `old-${String(number)}`)
    bridge.call('DELETE', '/lights/9')
    bridge.call('DELETE', '/groups/1')

    await presets(stage)
    await alarms(stage)
    await settings(stage)
    await wrongClock(stage)
    await reset(stage)
}

const presets: Tour = async ({ t, press, see, scrollTo, openTab, shoot }) => {
    await openTab(t('presets.title'))
    await see(t('presets.otherPhone'))
    await shoot('presets-missing')
    await press(t('common.moreFor', { name: 'Evening' }))
    await shoot('preset-menu-take-back')
    await press(t('common.takeBack'))

    await press(t('common.moreFor', { name: 'Sunrise' }))
    await press(t('common.edit'))
    await scrollTo(t('presets.selectAll'))
    await shoot('preset-editor-missing')
    await press(t('common.back'))
}

const alarms: Tour = async ({ t, page, press, openTab, shoot }) => {
    await openTab(t('schedules.title'))
    await shoot('alarms-missing')
    await press(
        t('action.missing', {
            count: 2,
            names: listNames(['Living room', 'Wardrobe'], t),
        }),
    )
    await page.getByLabel(`${t('presets.chooser.label')}: `).click()
    await press(t('presets.chooser.someLights'))
    await page.getByLabel(`${t('lights.title')}: `).click()
    await shoot('alarm-lights-missing')
    await press(t('common.done'))
    await press(t('common.cancel'))
    await press(t('common.back'))

    await page.getByText(t('common.takeBack')).scrollIntoViewIfNeeded()
    await shoot('alarms-other-phone')
}

const settings: Tour = async ({ t, press, scrollTo, openMenu, shoot }) => {
    await openMenu(t('geofence.title'))
    await scrollTo('After work')
    await shoot('profiles-missing')
    await press(t('common.back'))

    await openMenu(t('settings.title'))
    await press(t('widget.title'))
    await shoot('widget-missing')
    await press(t('common.back'))

    await press(t('settings.space.title'))
    await shoot('bridge-space')
    await press(t('settings.space.cleanUp'))
    await shoot('bridge-space-question')
    await press(t('common.cancel'))
}

// The app reads the bridge's clock when it syncs, which a renamed light makes it do.
const wrongClock: Tour = async ({ t, page, bridge, shoot }) => {
    bridge.jumpClock(-25 * MINUTE)
    bridge.call('PUT', '/lights/12', { name: 'Terrace' })
    const [start = ''] = t('connection.clock.slow', { span: '|' }).split('|')
    await page
        .getByText(start)
        .filter({ visible: true })
        .last()
        .scrollIntoViewIfNeeded()
    await shoot('clock-slow')
}

const reset: Tour = async ({ t, bridge, press, see, scrollTo, shoot }) => {
    bridge.jumpClock(-9000 * DAY)
    for (const id of Object.keys(bridge.lights()))
        bridge.call('DELETE', `/lights/${id}`)
    await see(t('connection.reset.setUp'))
    await scrollTo(t('connection.clock.wrongDate'))
    await shoot('reset-suspected')
    await press(t('connection.reset.setUp'))
    await see(t('backup.lights.title'))
    await shoot('reset-preview')
    await scrollTo(t('groups.title'))
    await shoot('reset-preview-end')
    await press(t('backup.again.confirm'))
    await see(t('backup.again.doneTitle'))
    await shoot('reset-done')
}

/** Puts another phone's version of the preset Evening and of the night alarm on the bridge. */
async function writeAsOtherPhone(bridge: FakeBridge): Promise<void> {
    // The app writes the scenes of its presets last.
    const sceneId = await retry(
        () => {
            const id = findKey(bridge.scenes(), ({ name }) =>
                name.includes(tagFor('evening')),
            )
            return id === undefined
                ? Promise.reject(new Error('The preset Evening has no scene.'))
                : Promise.resolve(id)
        },
        { retries: 100, delay: 200 },
    )
    // Until the app has read its scene back, it would simply write it again.
    await delay(READ_BACK_MS)
    bridge.call('DELETE', `/scenes/${sceneId}`)
    addScene(bridge, 'evening')
    bridge.call('POST', '/schedules', {
        description: tagFor('night'),
        localtime: 'W127/T23:45:00',
        command: {
            address: `/api/${OTHER_APP}/groups/0/action`,
            method: 'PUT',
            body: { on: false },
        },
    })
}

function addScene(bridge: FakeBridge, itemId: string): void {
    bridge.call('POST', '/scenes', {
        name: 'Evenglow',
        lights: ['1', '2', '3', '5'],
        recycle: false,
        appdata: { version: 1, data: tagFor(itemId) },
    })
}
