import { LinearGradient } from 'expo-linear-gradient'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import { Swatch } from '../../components/light/Swatch'
import { CORNER } from '../../context/theme'
import type { WidgetButton } from '../../services/widget'

const ICONS = {
    preset: undefined,
    allOff: 'power',
    toggle: 'lightbulb-outline',
}

/** The widget as it will look on a home screen. */
export function WidgetPreview({
    buttons,
}: Readonly<{ buttons: WidgetButton[] }>): ReactElement {
    const { t } = useTranslation()
    const { colors } = useTheme()

    return (
        <LinearGradient
            accessible
            role="img"
            aria-label={t('widget.preview')}
            colors={[colors.primaryContainer, colors.inversePrimary]}
            style={styles.wallpaper}
        >
            <View
                style={[styles.widget, { backgroundColor: colors.background }]}
            >
                {buttons.length === 0 && (
                    <Text variant="bodyMedium" style={styles.invitation}>
                        {t('widget.setUp')}
                    </Text>
                )}
                {buttons.map((button, index) => (
                    <View
                        key={`${button.key}-${String(index)}`}
                        style={[
                            styles.button,
                            { backgroundColor: colors.elevation.level2 },
                        ]}
                    >
                        <ButtonSwatch button={button} size={32} />
                        <Text variant="labelSmall" numberOfLines={1}>
                            {button.label}
                        </Text>
                    </View>
                ))}
            </View>
        </LinearGradient>
    )
}

export function ButtonSwatch({
    button,
    size,
}: Readonly<{ button: WidgetButton; size: number }>): ReactElement {
    return (
        <Swatch colors={button.colors} icon={ICONS[button.kind]} size={size} />
    )
}

const styles = StyleSheet.create({
    wallpaper: {
        borderRadius: CORNER,
        paddingHorizontal: 14,
        paddingVertical: 32,
    },
    widget: {
        flexDirection: 'row',
        gap: 6,
        minHeight: 92,
        padding: 8,
        borderRadius: 24,
    },
    invitation: { flex: 1, alignSelf: 'center', textAlign: 'center' },
    button: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        padding: 4,
        borderRadius: 16,
    },
})
