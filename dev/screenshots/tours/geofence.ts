import type { Activity } from '../../../src/domain/geofence/activity'
import { HOUR } from '../../../src/domain/time/time'
import { SAVED_KEY } from '../../../src/store/core/persistence/document'
import type { Tour } from '../stage'

const ACTIVITY: Activity[] = [
    {
        at: hoursAgo(1),
        crossing: 'arrive',
        outcome: { kind: 'applied', preset: 'Evening', profile: 'After work' },
    },
    {
        at: hoursAgo(24),
        crossing: 'leave',
        outcome: { kind: 'failed', errorCode: 'offline' },
    },
    { at: hoursAgo(72), crossing: 'leave', outcome: { kind: 'drift' } },
]

function hoursAgo(hours: number): string {
    return new Date(Date.now() - hours * HOUR).toISOString()
}

export const geofence: Tour = async (stage) => {
    await settingsAndProfiles(stage)
    await recentActivity(stage)
}

// A browser crosses no geofence, so the entries go straight into its saved data.
const recentActivity: Tour = async ({ t, page, scrollTo, shoot }) => {
    await page.addInitScript(
        ({ key, activity }) => {
            const saved = JSON.parse(localStorage.getItem(key) ?? '') as {
                presence: object
            }
            saved.presence = { ...saved.presence, activity }
            localStorage.setItem(key, JSON.stringify(saved))
        },
        { key: SAVED_KEY, activity: ACTIVITY },
    )
    await page.goto(new URL('/geofence', page.url()).href)
    await scrollTo(t('geofence.activity'))
    await shoot('geofence-activity')
}

const settingsAndProfiles: Tour = async ({
    t,
    page,
    press,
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
    await shoot('discard')
    await press(t('common.discard'))

    await scrollTo(t('geofence.profiles'))
    await shoot('profiles')
    await page.getByText('After work', { exact: true }).click()
    await press(t('geofence.profile.delete'))
    await shoot('profile-delete')
}
