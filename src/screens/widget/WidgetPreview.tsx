import { LinearGradient } from 'expo-linear-gradient'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import { SvgXml } from 'react-native-svg'
import { CORNER } from '../../context/theme'
import type { WidgetButton } from '../../services/widget'
import { badgeSvg, DARK, LIGHT, MEASURES, type Palette } from './artwork'

/** The widget as it will look on a home screen. */
export function WidgetPreview({
    buttons,
}: Readonly<{ buttons: WidgetButton[] }>): ReactElement {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const palette = usePalette()
    const setUpButton: WidgetButton = {
        key: 'setUp',
        kind: 'toggle',
        label: t('widget.setUp'),
        colors: [],
    }
    const tiles = buttons.length > 0 ? buttons : [setUpButton]

    return (
        <LinearGradient
            accessible
            role="img"
            aria-label={t('widget.preview')}
            colors={[colors.primaryContainer, colors.inversePrimary]}
            style={styles.wallpaper}
        >
            <View
                style={[styles.widget, { backgroundColor: palette.background }]}
            >
                {tiles.map((button, index) => (
                    <View
                        key={`${button.key}-${String(index)}`}
                        style={[styles.tile, { backgroundColor: palette.tile }]}
                    >
                        <ButtonBadge button={button} />
                        <Text
                            variant="labelMedium"
                            numberOfLines={2}
                            style={[styles.label, { color: palette.text }]}
                        >
                            {button.label}
                        </Text>
                    </View>
                ))}
            </View>
        </LinearGradient>
    )
}

export function ButtonBadge({
    button,
}: Readonly<{ button: WidgetButton }>): ReactElement {
    const palette = usePalette()
    return (
        <SvgXml
            xml={badgeSvg(button, palette)}
            width={MEASURES.badge}
            height={MEASURES.badge}
        />
    )
}

// The widget keeps its own colours, whatever the app's theme takes from the wallpaper.
function usePalette(): Palette {
    return useTheme().dark ? DARK : LIGHT
}

const styles = StyleSheet.create({
    wallpaper: {
        borderRadius: CORNER,
        paddingHorizontal: 10,
        paddingVertical: 32,
    },
    widget: {
        flexDirection: 'row',
        gap: MEASURES.gap,
        minHeight: 100,
        padding: MEASURES.gap,
        borderRadius: MEASURES.corner,
    },
    tile: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 4,
        padding: 4,
        borderRadius: MEASURES.tileCorner,
    },
    label: { maxWidth: '100%', textAlign: 'center', letterSpacing: 0 },
})
