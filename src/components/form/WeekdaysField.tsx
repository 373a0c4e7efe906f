import { xor } from 'es-toolkit'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple, useTheme } from 'react-native-paper'
import { TOUCH_SIZE } from '../../context/theme'
import type { Weekday } from '../../domain/time/time'
import { useFormats } from '../../hooks/useFormats'
import { FieldError } from './FieldError'
import type { Field } from './useField'

export function WeekdaysField({
    value,
    errorCode,
    onChange,
}: Readonly<Field<Weekday[]>>): ReactElement {
    const { colors } = useTheme()
    const formats = useFormats()

    return (
        <View>
            <View style={styles.week}>
                {formats.week.map((day) => {
                    const isChosen = value.includes(day)
                    return (
                        <TouchableRipple
                            key={day}
                            borderless
                            role="checkbox"
                            aria-checked={isChosen}
                            aria-label={formats.weekday(day, 'wide')}
                            hitSlop={2}
                            style={[
                                styles.day,
                                {
                                    backgroundColor: isChosen
                                        ? colors.primary
                                        : colors.elevation.level3,
                                },
                            ]}
                            onPress={() => {
                                onChange(xor(value, [day]))
                            }}
                        >
                            <Text
                                variant="labelLarge"
                                style={{
                                    color: isChosen
                                        ? colors.onPrimary
                                        : colors.onSurfaceVariant,
                                }}
                            >
                                {formats.weekday(day, 'narrow')}
                            </Text>
                        </TouchableRipple>
                    )
                })}
            </View>
            <FieldError errorCode={errorCode} />
        </View>
    )
}

const styles = StyleSheet.create({
    week: { flexDirection: 'row', gap: 4 },
    day: {
        flex: 1,
        minHeight: TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: TOUCH_SIZE / 2,
    },
})
