import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

/** A row of buttons or chips that wraps. */
export function Wrap({
    children,
}: Readonly<{ children: ReactNode }>): ReactElement {
    return <View style={styles.wrap}>{children}</View>
}

const styles = StyleSheet.create({
    wrap: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: 8,
    },
})
