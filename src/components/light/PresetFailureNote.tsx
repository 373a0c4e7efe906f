import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Text, useTheme } from 'react-native-paper'
import { useAppSelector } from '../../context/RuntimeProvider'
import { selectPresetErrorCode } from '../../store/features/presets/selectors'

/** Says why a preset's scene is not on the bridge. */
export function PresetFailureNote({
    presetId,
}: Readonly<{ presetId: string }>): ReactElement | null {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const errorCode = useAppSelector((state) =>
        selectPresetErrorCode(state, presetId),
    )
    if (errorCode === null) return null

    return (
        <Text variant="bodyMedium" style={{ color: colors.error }}>
            {t('presets.writeFailed', { reason: t(`errorCode.${errorCode}`) })}
        </Text>
    )
}
