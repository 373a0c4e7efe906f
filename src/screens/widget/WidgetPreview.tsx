import { LinearGradient } from 'expo-linear-gradient'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import { SvgXml } from 'react-native-svg'
import { CORNER, GUTTER } from '../../context/theme'
import type { WidgetButton } from '../../services/widget'
import { badgeSvg, DARK, LIGHT, MEASURES, type Palette } from './artwork'
import { fitLabel } from './fitLabel'

const WALLPAPER_PADDING = 8
const TILE_PADDING = 2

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
    const { width, fontScale } = useWindowDimensions()
    const widgetWidth = width - 2 * (GUTTER + WALLPAPER_PADDING)
    const tileWidth = (widgetWidth - MEASURES.gap) / tiles.length - MEASURES.gap
    const labelWidth = (tileWidth - 2 * TILE_PADDING) / fontScale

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
                        <Label text={button.label} width={labelWidth} />
                    </View>
                ))}
            </View>
        </LinearGradient>
    )
}

function Label({
    text,
    width,
}: Readonly<{ text: string; width: number }>): ReactElement {
    const palette = usePalette()
    const { fontSize, maxLines } = fitLabel(text, width, {
        fontSize: 12,
        maxLines: 2,
    })
    return (
        <Text
            variant="labelMedium"
            numberOfLines={maxLines}
            style={[styles.label, { fontSize, color: palette.text }]}
        >
            {text}
        </Text>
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
        paddingHorizontal: WALLPAPER_PADDING,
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
        padding: TILE_PADDING,
        borderRadius: MEASURES.tileCorner,
    },
    label: { maxWidth: '100%', textAlign: 'center', letterSpacing: 0 },
})
