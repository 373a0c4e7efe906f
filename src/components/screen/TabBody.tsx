import type { ReactElement, ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { GAP, GUTTER } from '../../context/theme'
import { useRefreshControl } from './useRefreshControl'

/** The body of a tab that is short enough to need no recycling list. */
export function TabBody({
    children,
}: Readonly<{ children: ReactNode }>): ReactElement {
    const refreshControl = useRefreshControl()
    return (
        <ScrollView
            refreshControl={refreshControl}
            contentContainerStyle={styles.body}
        >
            {children}
        </ScrollView>
    )
}

const styles = StyleSheet.create({
    body: { gap: GAP, padding: GUTTER, paddingTop: 4 },
})
