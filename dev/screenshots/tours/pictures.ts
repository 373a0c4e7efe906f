import { aFullDay, locateBridge } from '../fullDay'
import { backupTextIn, nameIn, translateBridge } from '../germanNames'
import type { Tour } from '../stage'
import { buyAndStart, reduceMotion } from './effects'

/** The screens that the docs and the store listings show. `npm run pictures` puts them in place. */
export const pictures: Tour = async (stage) => {
    for (const part of [restore, presets, lights, schedules, drawer, effects])
        await part({
            ...stage,
            shoot: (name) => stage.shoot(`pictures/${name}`),
        })
}

const restore: Tour = async (stage) => {
    const { t, language, bridge, press, openMenu, shoot } = stage
    const backup = aFullDay()
    // Without the night light, nothing clashes.
    backup.alarms = backup.alarms.filter(({ id }) => id !== 'hall')
    backup.lights = Object.entries(bridge.lights()).map(
        ([id, { name, uniqueid }]) => ({ id, name, uniqueid }),
    )
    locateBridge(bridge)
    translateBridge(language, bridge)
    await stage.pair()
    await openMenu(t('settings.title'))
    await press(t('backup.import'))
    await stage.chooseFile(backupTextIn(language, backup))
    await shoot('import')
    await press(t('backup.confirm'))
    await press(t('common.done'))
}

const presets: Tour = async ({ t, language, press, openTab, shoot }) => {
    await openTab(t('presets.title'))
    await press(nameIn(language, 'Evening'))
    await shoot('presets')
    for (const name of ['Evening', 'Film night', 'Party']) {
        await press(t('common.moreFor', { name: nameIn(language, name) }))
        await press(t('presets.pin'))
    }
}

const lights: Tour = async ({ t, language, page, press, openTab, shoot }) => {
    // Its switch has the same name as a row.
    const openRow = (name: string): Promise<void> =>
        page
            .getByRole('button', {
                name: new RegExp(`^${nameIn(language, name)}`),
            })
            .click()

    await openTab(t('lights.title'))
    await shoot('lights')
    await openRow('Living room')
    await shoot('room')
    await openRow('Bookshelf')
    await shoot('light')
    await press(t('common.back'))
    await press(t('common.back'))
}

const schedules: Tour = async ({ t, press, openTab, shoot }) => {
    await openTab(t('schedules.title'))
    await shoot('alarms')
    await press(t('plan.strip'))
    await shoot('today')
    await press(t('common.back'))
}

const drawer: Tour = async ({ t, language, press, see, openMenu, shoot }) => {
    await openMenu(t('away.title'))
    await shoot('away')
    await press(t('common.back'))

    await openMenu(t('geofence.title'))
    await press(t('geofence.enable'))
    await press(t('common.continue'))
    await shoot('geofence')
    await press(t('common.back'))

    await openMenu(t('accessories.title'))
    await press('Hallway dimmer')
    await press(t('accessories.takeOver.button'))
    await see(t('accessories.takeOver.text'))
    await press(t('accessories.takeOver.button'))
    const room = nameIn(language, 'Hallway')
    await press(room)
    await see(t('accessories.does.dims', { room }))
    await shoot('switch')
    await press(t('common.back'))
    await press(t('common.back'))
}

const effects: Tour = async (stage) => {
    const { t, openTab, shoot } = stage
    await reduceMotion(stage)
    await openTab(t('effects.title'))
    await buyAndStart(stage, { name: t('effects.lava.title') })
    await shoot('effects')
}
