import type { RunningApp } from '../../../../dev/harness/runningApp'
import { aHarness } from '../../../test/harness'
import { saveEdit } from '../userData/saveEdit'
import { languageChosen } from './preferencesSlice'

const titleIn = ({ runtime }: RunningApp) => runtime.i18n.t('settings.title')

it.each([
    [['de', 'en'], 'Einstellungen'],
    [['fr', 'de'], 'Einstellungen'],
    [['en', 'de'], 'Settings'],
    [['fr'], 'Settings'],
])('on a phone that speaks %j, says %s', async (languages, title) => {
    const { phone, launch } = aHarness()
    phone.locale.set({ languages })

    expect(titleIn(await launch())).toBe(title)
})

it('keeps a chosen language over a restart, whatever the phone speaks', async () => {
    const { launch } = aHarness()
    const app = await launch()

    await app.dispatch(saveEdit(languageChosen('de')))

    expect(titleIn(await launch())).toBe('Einstellungen')
})

it('follows a language that the phone was given while the app was in the background', async () => {
    const { phone, launch } = aHarness()
    const app = await launch()

    phone.lifecycle.setForeground(false)
    phone.locale.set({ languages: ['de'] })
    phone.lifecycle.setForeground(true)

    expect(titleIn(app)).toBe('Einstellungen')
})
