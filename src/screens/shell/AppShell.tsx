import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { BehindDialogs } from '../../components/controls/BehindDialogs'
import { Questions } from '../../components/controls/Questions'
import { Toasts } from '../../components/controls/Toasts'
import { AppearanceProvider } from '../../context/AppearanceProvider'

/** The providers around every screen: gestures, theme, confirmation dialogs and toasts. */
export function AppShell({
    children,
}: Readonly<{ children: ReactNode }>): ReactElement {
    return (
        <GestureHandlerRootView style={styles.root}>
            <AppearanceProvider>
                <BehindDialogs>
                    <Questions>{children}</Questions>
                </BehindDialogs>
                <Toasts />
            </AppearanceProvider>
        </GestureHandlerRootView>
    )
}

const styles = StyleSheet.create({
    root: { flex: 1 },
})
