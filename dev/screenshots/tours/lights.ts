import type { Tour } from '../stage'

export const lights: Tour = async ({
    t,
    bridge,
    page,
    press,
    see,
    scrollTo,
    moveIn,
    shoot,
}) => {
    await moveIn()
    await shoot('lights')

    await press(t('lights.percent', { percent: 72 }))
    await shoot('light-color')
    await press(t('look.white'))
    await scrollTo(t('lamp.remove'))
    await shoot('light-white')
    await press(t('common.rename'))
    await shoot('light-rename')
    await press(t('common.back'))
    await press(t('common.back'))

    await press(t('lamp.add'))
    await shoot('lights-add')
    await press(t('common.back'))

    bridge.switches.unreachable = true
    await see(t('connection.find'))
    await shoot('lights-offline')

    await page.getByRole('button', { name: t('shell.menu') }).click()
    await shoot('drawer')
}
