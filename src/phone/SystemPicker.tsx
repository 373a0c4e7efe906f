import DateTimePicker, {
    DateTimePickerAndroid,
} from '@react-native-community/datetimepicker'
import { noop } from 'es-toolkit'
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet } from 'react-native'
import { Dialog, Portal, useTheme } from 'react-native-paper'
import { AppButton } from '../components/controls/AppButton'
import { useHideScreenBehind } from '../components/controls/BehindDialogs'
import type { Picker, PickerProps } from '../services/picker'

type Mode = PickerProps['mode']

// The pickers take a Date. UTC is used because it never skips or repeats a time of day.
const ZONE = 'UTC'

export const SystemPicker: Picker = (props: PickerProps) => {
    const PlatformPicker = Platform.OS === 'android' ? AndroidPicker : IosPicker
    // The key starts a new dialog where a time is asked for right after a date.
    return <PlatformPicker key={props.mode} {...props} />
}

// The library's own Android component opens its dialog again at every render
// that changes a callback, which undoes what was chosen so far.
function AndroidPicker({
    mode,
    value,
    uses24HourClock,
    onPick,
    onDismiss,
}: Readonly<PickerProps>): null {
    const { t } = useTranslation()

    const close = useEffectEvent((picked: Date | null) => {
        if (picked) onPick(toWallClock(mode, picked))
        else onDismiss()
    })
    const open = useEffectEvent((onClose: (picked: Date | null) => void) => {
        DateTimePickerAndroid.open({
            mode,
            value: toInstant(mode, value),
            timeZoneName: ZONE,
            is24Hour: uses24HourClock,
            positiveButton: { label: t('common.ok') },
            negativeButton: { label: t('common.cancel') },
            onValueChange: (_event, picked) => {
                onClose(picked)
            },
            onDismiss: () => {
                onClose(null)
            },
            onError: () => {
                onClose(null)
            },
        })
    })

    useEffect(() => {
        let isMounted = true
        open((picked) => {
            if (isMounted) close(picked)
        })
        return () => {
            isMounted = false
            // This rejects once the activity is gone, and the dialog with it.
            DateTimePickerAndroid.dismiss(mode).catch(noop)
        }
    }, [mode])

    return null
}

function IosPicker({
    mode,
    value,
    title,
    uses24HourClock,
    onPick,
    onDismiss,
}: Readonly<PickerProps>): ReactElement {
    const { t, i18n } = useTranslation()
    const { colors, dark } = useTheme()
    const [chosen, setChosen] = useState(toInstant(mode, value))
    useHideScreenBehind()
    // The wheel has no 24-hour switch: it follows the region of its locale.
    const clockLocale = `${i18n.language}_${uses24HourClock ? 'GB' : 'US'}`

    // Not an AppDialog: its scrolling would take the wheel's drags.
    return (
        <Portal>
            <Dialog visible onDismiss={onDismiss}>
                <Dialog.Title>{title}</Dialog.Title>
                <DateTimePicker
                    testID="system-picker"
                    mode={mode}
                    display={mode === 'date' ? 'inline' : 'spinner'}
                    value={chosen}
                    timeZoneName={ZONE}
                    locale={mode === 'date' ? i18n.language : clockLocale}
                    themeVariant={dark ? 'dark' : 'light'}
                    accentColor={colors.primary}
                    style={styles.picker}
                    onValueChange={(_event, date) => {
                        setChosen(date)
                    }}
                />
                <Dialog.Actions>
                    <AppButton onPress={onDismiss}>
                        {t('common.cancel')}
                    </AppButton>
                    <AppButton
                        onPress={() => {
                            onPick(toWallClock(mode, chosen))
                        }}
                    >
                        {t('common.ok')}
                    </AppButton>
                </Dialog.Actions>
            </Dialog>
        </Portal>
    )
}

function toInstant(mode: Mode, value: string): Date {
    return new Date(
        mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`,
    )
}

function toWallClock(mode: Mode, instant: Date): string {
    const iso = instant.toISOString()
    return mode === 'date' ? iso.slice(0, 10) : iso.slice(11, 16)
}

const styles = StyleSheet.create({
    picker: { alignSelf: 'center' },
})
