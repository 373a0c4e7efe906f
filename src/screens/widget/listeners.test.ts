import { MINUTE, SECOND } from '../../domain/time/time'
import type { WidgetButton } from '../../services/widget'
import { aWidgetHarness, EVENING } from '../../test/background'
import {
    presetDeleted,
    presetSaved,
} from '../../store/core/userData/userDataSlice'
import { languageChosen } from '../../store/core/preferences/preferencesSlice'

const labelsOf = (buttons: WidgetButton[] = []) =>
    buttons.map(({ label }) => label)

it('shows the same buttons on the widget and on the app’s icon', async () => {
    const { phone } = await aWidgetHarness()

    expect(labelsOf(phone.quickActions.shown())).toEqual([
        'Evening',
        'Kitchen',
        'Balcony',
        'All off',
    ])
    expect(phone.widget.shown()?.buttons).toEqual(phone.quickActions.shown())
})

it('follows a preset’s new name', async () => {
    const { app, phone } = await aWidgetHarness()

    app.dispatch(presetSaved({ ...EVENING, name: 'Dusk & <dawn>' }))

    expect(labelsOf(phone.widget.shown()?.buttons)[0]).toBe('Dusk & <dawn>')
})

it('drops the button of a deleted preset', async () => {
    const { app, phone } = await aWidgetHarness()

    app.dispatch(presetDeleted(EVENING))

    expect(labelsOf(phone.widget.shown()?.buttons)).toEqual([
        'Kitchen',
        'Balcony',
        'All off',
    ])
})

it('follows a group that another app has renamed', async () => {
    const { phone, bridge, clock } = await aWidgetHarness()

    bridge.call('PUT', '/groups/2', { name: 'Galley' })
    await clock.delay(3 * SECOND)

    expect(labelsOf(phone.widget.shown()?.buttons)[1]).toBe('Galley')
})

it('keeps a toggle for the lights of a deleted group', async () => {
    const { phone, bridge, clock } = await aWidgetHarness()
    bridge.call('DELETE', '/groups/2')
    await clock.delay(3 * SECOND)

    await phone.widget.tap(phone.widget.shown()?.buttons[1]?.key ?? '')

    expect(bridge.lights()).toMatchObject({
        1: { state: { on: true } },
        5: { state: { on: false } },
    })
})

it('speaks the chosen language, also from a cold start', async () => {
    const { app, phone, keys, closeApp, start } = await aWidgetHarness()
    app.dispatch(languageChosen('de'))
    await closeApp()
    const { i18n } = start('background').runtime

    await phone.widget.tap(keys.allOff)

    expect(labelsOf(phone.widget.shown()?.buttons)[3]).toBe(
        i18n.getFixedT('de')('lights.allOff'),
    )
})

it('is not redrawn by the app’s polling', async () => {
    const { phone, bridge, clock } = await aWidgetHarness()
    const show = jest.spyOn(phone.widget, 'show')

    bridge.setLight('5', { on: false })
    await clock.delay(MINUTE)

    expect(show).not.toHaveBeenCalled()
})

it('keeps its buttons when the app cannot read its data', async () => {
    const { phone, closeApp, launch } = await aWidgetHarness()
    await closeApp()
    phone.storage.faults.failsReads = true

    await launch()

    expect(phone.widget.shown()?.buttons).toHaveLength(4)
})

it.each(['widget', 'quickActions'] as const)(
    'hands an edit to %s again on leaving the app, if the phone refused it',
    async (service) => {
        const { app, phone, clock } = await aWidgetHarness()
        jest.spyOn(phone[service], 'show').mockRejectedValueOnce(
            new Error('No launcher'),
        )
        app.dispatch(presetDeleted(EVENING))
        await clock.delay(0)

        phone.lifecycle.setForeground(false)

        expect(phone.widget.shown()?.buttons).toHaveLength(3)
        expect(phone.quickActions.shown()).toHaveLength(3)
    },
)

it('is redrawn when the app is opened, which clears a failure that iOS noted', async () => {
    const { phone } = await aWidgetHarness()
    phone.lifecycle.setForeground(false)
    const show = jest.spyOn(phone.widget, 'show')

    phone.lifecycle.setForeground(true)

    expect(show.mock.calls).toMatchObject([[{ failure: null }]])
})
