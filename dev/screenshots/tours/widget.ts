import type { Tour } from '../stage'

export const widget: Tour = async ({
    t,
    press,
    openMenu,
    pairAndImport,
    shoot,
    shootDialog,
}) => {
    await pairAndImport()
    await openMenu(t('settings.title'))
    await press(t('widget.title'))
    await shootDialog(t('schedules.sleep.add'), 'widget-sleep-timer')

    await press(t('widget.add'))
    await shoot('widget-choice')
    await press('Party')
    await shoot('widget-filled')

    for (const name of ['Party', 'Evening', 'Living room', t('lights.allOff')])
        await press(t('common.removeNamed', { name }))
    await shoot('widget-empty')
}
