import type { ReactElement } from 'react'
import { Text, useTheme, type TextProps } from 'react-native-paper'

/** Supporting text. */
export function Muted({
    style,
    ...props
}: Readonly<Omit<TextProps<never>, 'ref'>>): ReactElement {
    const { colors } = useTheme()
    return (
        <Text
            variant="bodyMedium"
            {...props}
            style={[{ color: colors.onSurfaceVariant }, style]}
        />
    )
}
