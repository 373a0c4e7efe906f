import { render, screen } from '@testing-library/react-native'
import { format } from 'date-fns/format'
import { createInstance } from 'i18next'
import { I18nextProvider } from 'react-i18next'
import { Platform } from 'react-native'
import { PaperProvider } from 'react-native-paper'

import type { PickerProps } from '../services/picker'
import { androidDialog, nativePicker } from '../test/nativePicker'
import { SystemPicker } from './SystemPicker'

const DATE = { mode: 'date', value: '2027-03-01' } as const
const NATIVE_DIALOGS = Platform.OS === 'android' ? 1 : 0

const i18n = createInstance()
const onPick = jest.fn()
const onDismiss = jest.fn()

function picker(props: Partial<PickerProps> = {}) {
    return (
        <I18nextProvider i18n={i18n}>
            <PaperProvider>
                <SystemPicker
                    mode="time"
                    value="07:30"
                    title="Start"
                    uses24HourClock
                    onPick={onPick}
                    onDismiss={onDismiss}
                    {...props}
                />
            </PaperProvider>
        </I18nextProvider>
    )
}

beforeAll(async () => {
    const translation = { common: { ok: 'OK', cancel: 'Cancel' } }
    await i18n.init({ lng: 'en', resources: { en: { translation } } })
    jest.useFakeTimers()
})

beforeEach(() => {
    jest.clearAllMocks()
})

it('opens at the given time', async () => {
    await render(picker())

    expect(format(nativePicker.shown(), 'HH:mm')).toBe('07:30')
})

it('opens at the given date', async () => {
    await render(picker(DATE))

    expect(format(nativePicker.shown(), 'yyyy-MM-dd')).toBe('2027-03-01')
})

it.each([
    ['00:00', 0, 0],
    ['02:30', 2, 30],
    ['23:59', 23, 59],
])('the time %s comes back unshifted', async (time, hours, minutes) => {
    await render(picker())

    await nativePicker.confirm({ hours, minutes })

    expect(onPick.mock.calls).toEqual([[time]])
})

it.each([
    ['2027-04-04', 3, 4],
    ['2027-09-26', 8, 26],
])(
    '%s, when the clocks change, comes back unshifted',
    async (day, month, date) => {
        await render(picker(DATE))

        await nativePicker.confirm({ month, date })

        expect(onPick.mock.calls).toEqual([[day]])
    },
)

it.each([true, false])(
    'shows 24 hours as asked: %p',
    async (uses24HourClock) => {
        await render(picker({ uses24HourClock }))

        expect(nativePicker.uses24Hours()).toBe(uses24HourClock)
    },
)

it('cancelling picks nothing', async () => {
    await render(picker())

    await nativePicker.cancel()

    expect(onDismiss).toHaveBeenCalledTimes(1)
    expect(onPick).not.toHaveBeenCalled()
})

it('a new callback gets the pick, and does not open the dialog again', async () => {
    const newer = jest.fn()
    await render(picker())
    await screen.rerender(picker({ onPick: newer }))

    await nativePicker.confirm({ hours: 9 })

    expect(newer).toHaveBeenCalledWith('09:30')
    expect(androidDialog.open).toHaveBeenCalledTimes(NATIVE_DIALOGS)
})

it('a time can be asked for right after a date', async () => {
    await render(picker(DATE))
    await screen.rerender(picker())

    await nativePicker.confirm({})

    expect(onPick.mock.calls).toEqual([['07:30']])
})

it('unmounting closes the dialog without reporting a cancellation', async () => {
    await render(picker())

    await screen.unmount()

    expect(androidDialog.dismiss).toHaveBeenCalledTimes(NATIVE_DIALOGS)
    expect(onDismiss).not.toHaveBeenCalled()
})
