import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native'
import { Appbar } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { GAP, GUTTER } from '../../context/theme'
import { useLeave } from './useLeave'

interface Props {
    title: string
    /** At the end of the header. */
    actions?: ReactNode
    hasBack?: boolean
    children: ReactNode
}

/** A screen above the tabs: a header, and a body that scrolls clear of the keyboard. */
export function Screen({
    title,
    actions,
    hasBack = true,
    children,
}: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    const leave = useLeave()
    const { bottom } = useSafeAreaInsets()

    return (
        <KeyboardAvoidingView behavior="padding" style={styles.screen}>
            <Appbar.Header mode="small">
                {hasBack && (
                    <Appbar.BackAction
                        accessibilityLabel={t('common.back')}
                        onPress={leave}
                    />
                )}
                <Appbar.Content title={title} />
                {actions}
            </Appbar.Header>
            <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[
                    styles.body,
                    { paddingBottom: bottom + 2 * GUTTER },
                ]}
            >
                {children}
            </ScrollView>
        </KeyboardAvoidingView>
    )
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    body: { gap: GAP, paddingHorizontal: GUTTER, paddingTop: 4 },
})
