import type { Tour } from '../stage'

export const away: Tour = async ({
    t,
    press,
    scrollTo,
    openMenu,
    moveIn,
    shoot,
}) => {
    await moveIn()
    await openMenu(t('geofence.title'))
    await press(t('geofence.enable'))
    await shoot('geofence-permission')
    await press(t('common.continue'))
    await shoot('geofence')
    await press(t('geofence.simulate.arrive'))
    await scrollTo(t('geofence.activity'))
    await shoot('geofence-test')

    await press(t('geofence.profile.new'))
    await shoot('profile-editor')
    await press(t('common.back'))

    await press(t('geofence.setUpRemote'))
    await shoot('remote')
    await press(t('guide.title'))
    await shoot('remote-guide')
    await scrollTo(t('guide.step.findPublic.text'))
    await shoot('remote-guide-end')
}
