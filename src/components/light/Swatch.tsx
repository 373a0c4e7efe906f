import { colord } from 'colord'
import { meanBy } from 'es-toolkit'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, useTheme } from 'react-native-paper'
import { FadingGradient } from './FadingGradient'

interface Props {
    /** The colours of the lights that are on. With none, the swatch is grey. */
    colors: string[]
    icon?: string
    size?: number
}

/** The same in both themes, since it lies on a light's colour. */
function iconColorOn(colors: string[]): string {
    const brightness = meanBy(colors, (color) => colord(color).brightness())
    return brightness < 0.45 ? 'white' : 'rgba(33, 20, 8, 0.78)'
}

/** A dot in the colours of a light, a group or a preset. */
export function Swatch({
    colors,
    icon,
    size = 40,
}: Readonly<Props>): ReactElement {
    const theme = useTheme()
    const isLit = colors.length > 0
    const shownIcon = icon ?? (isLit ? undefined : 'power')

    return (
        <View
            style={[
                styles.swatch,
                {
                    width: size,
                    height: size,
                    borderRadius: size / 2,
                    borderColor: theme.colors.outlineVariant,
                },
            ]}
        >
            <FadingGradient
                colors={isLit ? colors : [theme.colors.surfaceVariant]}
            />
            {shownIcon !== undefined && (
                <Icon
                    source={shownIcon}
                    size={size * 0.55}
                    color={
                        isLit
                            ? iconColorOn(colors)
                            : theme.colors.onSurfaceVariant
                    }
                />
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    swatch: {
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderWidth: StyleSheet.hairlineWidth,
    },
})
