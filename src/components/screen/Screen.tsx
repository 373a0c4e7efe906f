import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import {
    KeyboardAvoidingView,
    Platform,
    ScrollView,
    StyleSheet,
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { GAP, GUTTER } from '../../context/theme'
import { AppIconButton } from '../controls/AppIconButton'
import { Header } from './Header'
import { useLeave } from '../../hooks/useLeave'

const BACK_ICON = Platform.OS === 'ios' ? 'chevron-left' : 'arrow-left'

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
            <Header
                title={title}
                leading={
                    hasBack && (
                        <AppIconButton
                            icon={BACK_ICON}
                            name={t('common.back')}
                            onPress={leave}
                        />
                    )
                }
            >
                {actions}
            </Header>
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
