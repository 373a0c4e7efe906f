import type { ReactElement, ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { useTheme } from 'react-native-paper'
import { SafeAreaView } from 'react-native-safe-area-context'
import { GUTTER } from '../../context/theme'

/** A screen that works outside the navigator, for loading and crashes. */
export function BareScreen({
    children,
}: Readonly<{ children: ReactNode }>): ReactElement {
    const { colors } = useTheme()
    return (
        <SafeAreaView
            style={[styles.screen, { backgroundColor: colors.background }]}
        >
            <ScrollView contentContainerStyle={styles.body}>
                {children}
            </ScrollView>
        </SafeAreaView>
    )
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    body: { flexGrow: 1, justifyContent: 'center', padding: GUTTER },
})
