import { TZDate } from '@date-fns/tz'
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { act, screen, userEvent } from '@testing-library/react-native'
import type { DateValues } from 'date-fns'
import { set } from 'date-fns/set'
import { Platform } from 'react-native'

// The library does not load on Android until its native modules exist.
jest.mock('@react-native-community/datetimepicker', () => {
    const { NativeModules } =
        jest.requireActual<typeof import('react-native')>('react-native')
    Object.assign(NativeModules, {
        RNCDatePicker: {},
        RNCTimePicker: {},
        RNCMaterialDatePicker: {},
        RNCMaterialTimePicker: {},
    })
    return jest.requireActual<object>('@react-native-community/datetimepicker')
})

/** Plays the native half of the date and time picker. */
interface NativePicker {
    shown: () => Date
    uses24Hours: () => boolean
    confirm: (values: DateValues) => Promise<void>
    cancel: () => Promise<void>
}

interface IosViewProps {
    date: number
    locale: string
    timeZoneName?: string
    onChange: (event: { nativeEvent: { timestamp: number } }) => void
}

// A native picker that is given no zone uses the phone's.
function inZone(instant: number, zone = 'Pacific/Auckland') {
    return new TZDate(instant, zone)
}

export const androidDialog = {
    open: jest.spyOn(DateTimePickerAndroid, 'open').mockReturnValue(),
    // Android reports a dialog that the app closed like one that was cancelled.
    dismiss: jest
        .spyOn(DateTimePickerAndroid, 'dismiss')
        .mockImplementation(() => {
            dialog().onDismiss?.()
            return Promise.resolve(true)
        }),
}

function dialog() {
    const options = jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0]
    if (!options) throw new Error('No dialog was opened.')
    return options
}

const android: NativePicker = {
    shown: () => inZone(dialog().value.getTime(), dialog().timeZoneName),
    uses24Hours: () => dialog().is24Hour === true,
    confirm: (values) =>
        act(() => {
            const timestamp = set(android.shown(), values).getTime()
            dialog().onValueChange?.(
                { nativeEvent: { timestamp, utcOffset: 0 } },
                new Date(timestamp),
            )
        }),
    cancel: () => act(() => dialog().onDismiss?.()),
}

const view = () => screen.getByTestId('system-picker').props as IosViewProps

const ios: NativePicker = {
    shown: () => inZone(view().date, view().timeZoneName),
    uses24Hours: () =>
        !new Intl.DateTimeFormat(view().locale.replace('_', '-'), {
            hour: 'numeric',
        }).resolvedOptions().hour12,
    confirm: async (values) => {
        const timestamp = set(ios.shown(), values).getTime()
        await act(() => {
            view().onChange({ nativeEvent: { timestamp } })
        })
        await userEvent.press(screen.getByRole('button', { name: 'OK' }))
    },
    cancel: () =>
        userEvent.press(screen.getByRole('button', { name: 'Cancel' })),
}

export const nativePicker = Platform.OS === 'android' ? android : ios
