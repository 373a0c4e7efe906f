import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppButton } from '../../components/controls/AppButton'
import { FieldError } from '../../components/form/FieldError'
import { TextField } from '../../components/form/TextField'
import type { Field } from '../../components/form/useField'
import { Wrap } from '../../components/layout/Wrap'
import { useFormats } from '../../hooks/useFormats'
import { GAP } from '../../context/theme'
import { MINUTE } from '../../domain/time/time'

const QUICK_MINUTES = [5, 10, 15, 30, 45, 60, 120, 480]
const PARTS = ['hours', 'minutes'] as const

export type TypedDuration = Record<(typeof PARTS)[number], string>

export function typedDuration(seconds: number): TypedDuration {
    return {
        hours: String(Math.floor(seconds / 3600)),
        minutes: String(Math.floor(seconds / 60) % 60),
    }
}

/** NaN unless both parts are whole numbers or empty. */
export function secondsOf({ hours, minutes }: TypedDuration): number {
    const whole = (text: string): number =>
        /^\d*$/.test(text.trim()) ? Number(text) : NaN
    return whole(hours) * 3600 + whole(minutes) * 60
}

export function DurationField({
    value,
    errorCode,
    onChange,
}: Readonly<Field<TypedDuration>>): ReactElement {
    const { t } = useTranslation()
    const formats = useFormats()

    return (
        <>
            <View style={styles.parts}>
                {PARTS.map((part) => (
                    <View key={part} style={styles.part}>
                        <TextField
                            label={t(`schedules.timer.${part}`)}
                            keyboardType="number-pad"
                            value={value[part]}
                            onChange={(text) => {
                                onChange({ ...value, [part]: text })
                            }}
                        />
                    </View>
                ))}
            </View>
            <FieldError errorCode={errorCode} />
            <Wrap>
                {QUICK_MINUTES.map((minutes) => (
                    // On iOS, a percentage on the button itself would not be one of the row.
                    <View key={minutes} style={styles.quick}>
                        <AppButton
                            compact
                            mode={
                                secondsOf(value) === minutes * 60
                                    ? 'contained'
                                    : 'contained-tonal'
                            }
                            onPress={() => {
                                onChange(typedDuration(minutes * 60))
                            }}
                        >
                            {formats.span(minutes * MINUTE)}
                        </AppButton>
                    </View>
                ))}
            </Wrap>
        </>
    )
}

const styles = StyleSheet.create({
    parts: { flexDirection: 'row', gap: GAP },
    part: { flex: 1 },
    quick: { flexGrow: 1, minWidth: '22.5%' },
})
