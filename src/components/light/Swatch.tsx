import { LinearGradient } from 'expo-linear-gradient'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Icon, useTheme } from 'react-native-paper'

interface Props {
    /** The colours of the lights that are on. With none, the swatch is grey. */
    colors: string[]
    icon?: string
    size?: number
}

/** Dark in both themes, since it lies on a light's colour. */
const ICON_ON_LIGHT = 'rgba(33, 20, 8, 0.78)'

/** A dot in the colours of a light, a group or a preset. */
export function Swatch({
    colors,
    icon,
    size = 40,
}: Readonly<Props>): ReactElement {
    const theme = useTheme()
    const [first = theme.colors.surfaceVariant, second = first, ...rest] =
        colors
    const isLit = colors.length > 0
    const shownIcon = icon ?? (isLit ? undefined : 'power')

    return (
        <LinearGradient
            colors={[first, second, ...rest]}
            start={{ x: 0.1, y: 0.1 }}
            end={{ x: 0.9, y: 0.9 }}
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
            {shownIcon !== undefined && (
                <Icon
                    source={shownIcon}
                    size={size * 0.55}
                    color={
                        isLit ? ICON_ON_LIGHT : theme.colors.onSurfaceVariant
                    }
                />
            )}
        </LinearGradient>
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
