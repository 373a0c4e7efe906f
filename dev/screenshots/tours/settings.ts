import { demoBackup } from '../demoBackup'
import type { Tour } from '../stage'

/** A light that the demo home does not have. */
const SHED = { id: '12', name: 'Shed' }

export const settings: Tour = async ({
    t,
    press,
    see,
    scrollTo,
    openMenu,
    chooseFile,
    pair,
    shoot,
}) => {
    await pair()
    await openMenu(t('settings.title'))
    await shoot('settings')
    await press(t('settings.language'))
    await shoot('language')
    await press(t('common.cancel'))
    await scrollTo(t('about.version'))
    await shoot('settings-end')

    await press(t('backup.import'))
    await chooseFile('not a backup')
    await shoot('import-refused')
    await chooseFile(JSON.stringify({ ...demoBackup(), lights: [SHED] }))
    await shoot('import-missing')
    await press(t('common.cancel'))
    await chooseFile(JSON.stringify(demoBackup()))
    await shoot('import-preview')
    await scrollTo(t('backup.confirm'))
    await shoot('import-preview-end')
    await press(t('backup.confirm'))
    await see(t('backup.doneTitle'))
    await shoot('import-done')
    await press(t('common.back'))

    await press(t('about.privacy'))
    await shoot('privacy')
    await press(t('common.back'))
    await press(t('about.licenses'))
    await shoot('licenses')
    await press('@date-fns/tz')
    await shoot('license')
}
