import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

/** Buttons or chips in a row that breaks where the screen ends. */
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
