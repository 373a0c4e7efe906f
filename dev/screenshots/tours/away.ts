import type { Tour } from '../stage'

export const away: Tour = async ({
    t,
    press,
    see,
    scrollTo,
    openMenu,
    pairAndImport,
    shoot,
}) => {
    await pairAndImport()
    await openMenu(t('geofence.title'))
    await press(t('geofence.enable'))
    await shoot('geofence-permission')
    await press(t('common.continue'))
    await shoot('geofence')
    await press(t('geofence.useCurrent'))
    await shoot('geofence-move')
    await press(t('common.cancel'))
    await press(t('geofence.simulate.arrive'))
    await scrollTo(t('geofence.activity'))
    await shoot('geofence-test')

    await press(t('geofence.profile.new'))
    await shoot('profile-editor')
    await scrollTo(t('geofence.profile.onLeave'))
    await press(t('geofence.profile.onArrive'))
    await press('Film night')
    await press(t('geofence.profile.onLeave'))
    await shoot('chooser')
    await scrollTo('Film night')
    await shoot('chooser-room')
    await press(t('presets.chooser.only', { name: 'Bookshelf' }))
    await shoot('chooser-light')
    await press(t('presets.look.ember'))
    await shoot('profile-editor-end')
    await press(t('common.back'))
    await press(t('common.discard'))
    await see(t('geofence.activity'))
    await press(t('common.back'))

    await openMenu(t('settings.title'))
    await press(t('widget.title'))
    await press(t('widget.add'))
    await shoot('widget-choice')
    await press('Party')
    await shoot('widget-filled')
    for (const name of ['Party', 'Evening', 'Living room', t('lights.allOff')])
        await press(t('common.removeNamed', { name }))
    await shoot('widget-empty')
}
