import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Text, useTheme } from 'react-native-paper'

export function Heading({
    children,
}: Readonly<{ children: string }>): ReactElement {
    const { colors } = useTheme()
    return (
        <Text
            variant="titleSmall"
            role="heading"
            style={[styles.heading, { color: colors.primary }]}
        >
            {children}
        </Text>
    )
}

const styles = StyleSheet.create({
    heading: { marginTop: 8, marginHorizontal: 4 },
})
