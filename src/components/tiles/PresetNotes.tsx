import { compact } from 'es-toolkit'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, useTheme } from 'react-native-paper'
import { useAppSelector } from '../../context/RuntimeProvider'
import type { Preset } from '../../domain/presets/preset'
import { selectPresetErrorCode } from '../../store/features/presets/selectors'
import { selectIsOwnedByOtherPhone } from '../../store/features/presets/syncItems'
import { Muted } from '../layout/Muted'
import { useMissingText } from '../light/MissingNote'

/** Says, under a preset's row of tiles, what it is missing and why it is slow. */
export function PresetNotes({
    preset,
}: Readonly<{ preset: Preset }>): ReactElement | null {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const missing = useMissingText({ presets: [preset] })
    const errorCode = useAppSelector((state) =>
        selectPresetErrorCode(state, preset.id),
    )
    const hasOtherOwner = useAppSelector((state) =>
        selectIsOwnedByOtherPhone(state, preset),
    )
    const notes = compact([
        missing,
        errorCode &&
            t('presets.writeFailed', { reason: t(`errorCode.${errorCode}`) }),
        hasOtherOwner && t('presets.otherPhone'),
    ])
    if (notes.length === 0) return null

    return (
        <View accessible style={styles.notes}>
            <Icon
                source="alert-circle-outline"
                size={18}
                color={colors.error}
            />
            <View style={styles.texts}>
                <Text variant="labelLarge">
                    {t('presets.noteTitle', { name: preset.name })}
                </Text>
                {notes.map((note) => (
                    <Muted key={note} variant="bodySmall">
                        {note}
                    </Muted>
                ))}
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    notes: { flexDirection: 'row', gap: 8, padding: 6 },
    texts: { flex: 1 },
})
