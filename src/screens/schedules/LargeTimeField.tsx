import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, View } from 'react-native'
import { Text, TouchableRipple, useTheme } from 'react-native-paper'
import { FieldError } from '../../components/form/FieldError'
import type { Field } from '../../components/form/useField'
import { Panel } from '../../components/layout/Panel'
import { GUTTER, MAX_HEADER_SCALE } from '../../context/theme'
import { singleTap } from '../../hooks/singleTap'
import { useDisclosure } from '../../hooks/useDisclosure'
import { useFormats } from '../../hooks/useFormats'
import { PickerDialog } from '../../components/form/PickerDialog'

/** The time of an alarm or an event, as the main value of its editor. */
export function LargeTimeField({
    value,
    errorCode,
    onChange,
}: Readonly<Field<string>>): ReactElement {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const picker = useDisclosure()
    const label = t('schedules.time')
    const text = useFormats().time(value)

    return (
        <View>
            <Panel style={{ backgroundColor: colors.primaryContainer }}>
                <TouchableRipple
                    role="button"
                    aria-label={`${label}: ${text}`}
                    onPress={singleTap(() => {
                        // The phone's pickers do not move out of the keyboard's way.
                        Keyboard.dismiss()
                        picker.open()
                    })}
                >
                    <Text
                        variant="displayMedium"
                        maxFontSizeMultiplier={MAX_HEADER_SCALE}
                        style={[
                            styles.time,
                            { color: colors.onPrimaryContainer },
                        ]}
                    >
                        {text}
                    </Text>
                </TouchableRipple>
            </Panel>
            <FieldError errorCode={errorCode} />
            {picker.isOpen && (
                <PickerDialog
                    mode="time"
                    title={label}
                    value={value}
                    onPick={onChange}
                    onDismiss={picker.close}
                />
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    time: { padding: GUTTER, textAlign: 'center' },
})
