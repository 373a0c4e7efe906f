import { aFakeLight } from '../../fake-bridge/homes/aFakeLight'
import type { Stage, Tour } from '../stage'

export const lights: Tour = async (stage) => {
    const { t, bridge, page, see, pairAndImport, shoot } = stage
    await pairAndImport()
    await shoot('lights')

    await roomActions(stage)
    // A large home starts with its rooms folded.
    const unfold = page.getByLabel(t('lights.expand', { name: 'Living room' }))
    if (await unfold.isVisible()) await unfold.click()
    await shoot('lights-unfolded')
    await colorLight(stage)
    await lowerList(stage)
    await newLight(stage)

    bridge.switches.unreachable = true
    await see(t('connection.find'))
    await page.mouse.move(10, 300)
    await page.mouse.wheel(0, -2000)
    await shoot('lights-offline')
    await typedAddress(stage)

    bridge.switches.unreachable = false
    for (const id of Object.keys(bridge.lights()))
        bridge.call('DELETE', `/lights/${id}`)
    await see(t('lights.emptyTitle'))
    await shoot('lights-empty')

    await page.getByRole('button', { name: t('shell.menu') }).click()
    await shoot('drawer')

    await page.goto(new URL('/light?id=99', page.url()).href)
    await see(t('common.goneTitle'))
    await shoot('light-gone')
}

async function roomActions({ t, press, shoot }: Stage): Promise<void> {
    await press(t('schedules.sleep.titleFor', { name: 'Living room' }))
    await shoot('sleep-timer-dialog')
    await press(t('schedules.sleep.choice.off', { minutes: 30 }))
    await shoot('lights-sleep-timer')
    await press(t('lights.allOff'))
    await shoot('lights-all-off')
    await press(t('lights.undo'))

    await press(t('lights.order'))
    await shoot('room-order')
    await press(t('common.back'))
}

async function colorLight({
    t,
    page,
    press,
    scrollTo,
    shoot,
    shootDialog,
}: Stage): Promise<void> {
    await press(t('lights.percent', { percent: 72 }))
    await page
        .getByLabel(t('controls.wheel'))
        .click({ position: { x: 170, y: 60 } })
    await page
        .getByRole('button', { name: /%/ })
        .filter({ visible: true })
        .first()
        .waitFor()
    await shoot('light-color')
    await press(t('controls.white'))
    await press(t('schedules.sleep.title'))
    await press(t('schedules.sleep.choice.fade', { minutes: 10 }))
    await scrollTo(t('schedules.sleep.title'))
    await shoot('light-sleep-timer')
    await scrollTo(t('light.remove'))
    await shoot('light-white')

    await shootDialog(t('groups.kind.room'), 'light-room')
    await shootDialog(t('light.powerOn'), 'light-power-on')
    await shootDialog(t('light.remove'), 'light-remove')
    await press(t('common.rename'))
    await shoot('light-rename')
    await press(t('common.back'))
    await press(t('common.back'))
}

async function typedAddress({ t, press, shoot }: Stage): Promise<void> {
    await press(t('connection.enterAddress'))
    await press(t('setup.connect'))
    await shoot('find-bridge')
    await press(t('common.back'))
}

async function newLight({
    t,
    bridge,
    press,
    scrollTo,
    shoot,
}: Stage): Promise<void> {
    bridge.addNewLight(aFakeLight('white', 'Hue white lamp 1'))
    await press(t('light.add'))
    await shoot('lights-add')
    await press(t('light.search'))
    await scrollTo(t('light.found'))
    await shoot('lights-found')
    await press(t('common.back'))
}

async function lowerList({ t, page, press, shoot }: Stage): Promise<void> {
    await page.mouse.move(10, 300)
    await page.mouse.wheel(0, 5000)
    await shoot('lights-end')

    await press(t('lights.search'))
    await page.getByPlaceholder(t('lights.searchHint')).fill('Stairs')
    await press(t('lights.unreachable'))
    await shoot('light-unreachable')
    await press(t('common.back'))
    await press(t('lights.closeSearch'))
}
