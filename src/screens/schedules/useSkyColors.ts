import { useTheme } from 'react-native-paper'

/** The theme's colours for day and night. Night is the darker one in both themes. */
export function useSkyColors(): Record<'day' | 'night' | 'onNight', string> {
    const { dark, colors } = useTheme()
    return {
        day: colors.outlineVariant,
        night: dark ? colors.background : colors.inverseSurface,
        onNight: dark ? colors.onSurface : colors.inverseOnSurface,
    }
}
