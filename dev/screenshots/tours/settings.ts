import { demoBackup } from '../demoBackup'
import type { Tour } from '../stage'

export const settings: Tour = async ({
    t,
    press,
    see,
    openMenu,
    chooseFile,
    pair,
    shoot,
}) => {
    await pair()
    await openMenu(t('settings.title'))
    await shoot('settings')

    await press(t('backup.import'))
    await chooseFile('not a backup')
    await shoot('import-refused')
    await chooseFile(JSON.stringify(demoBackup()))
    await shoot('import-preview')
    await press(t('backup.confirm'))
    await see(t('backup.doneTitle'))
    await shoot('import-done')
    await press(t('common.back'))

    for (const [name, title] of [
        ['widget', t('widget.title')],
        ['privacy', t('about.privacy')],
        ['licenses', t('about.licenses')],
    ] as const) {
        await press(title)
        await shoot(name)
        await press(t('common.back'))
    }
}
