import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { useTheme } from 'react-native-paper'
import { GUTTER } from '../../context/theme'
import type { LightInfo } from '../../domain/lights/light'
import { AppButton } from '../controls/AppButton'

interface Props {
    lights: LightInfo[]
    onPress: (lightId: string) => void
}

/** A room's lights in one line that scrolls sideways. */
export function LightChips({ lights, onPress }: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    const { colors } = useTheme()
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.line}
            contentContainerStyle={styles.chips}
        >
            {lights.map(({ id, name, abilities }) => (
                <AppButton
                    key={id}
                    mode="outlined"
                    icon={
                        abilities.dims
                            ? 'lightbulb-outline'
                            : 'power-plug-outline'
                    }
                    accessibilityLabel={t('presets.chooser.only', { name })}
                    textColor={colors.onSurfaceVariant}
                    style={{ borderColor: colors.outlineVariant }}
                    onPress={() => {
                        onPress(id)
                    }}
                >
                    {name}
                </AppButton>
            ))}
        </ScrollView>
    )
}

const styles = StyleSheet.create({
    line: { marginHorizontal: -GUTTER },
    chips: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 4 },
})
