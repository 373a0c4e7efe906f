import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { Dialog, Portal, useTheme } from 'react-native-paper'
import { AppButton } from './AppButton'

export interface DialogAction {
    label: string
    isDestructive?: boolean
    onPress: () => void
}

interface Props {
    title: string
    onDismiss: () => void
    /** Left out, it is "Cancel". */
    dismissLabel?: string
    confirm?: DialogAction
    children: ReactNode
}

/** A dialog that is open while it is mounted, and scrolls where it must. */
export function AppDialog({
    title,
    onDismiss,
    dismissLabel,
    confirm,
    children,
}: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    const { colors } = useTheme()
    return (
        <Portal>
            <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
                <Dialog.Title>{title}</Dialog.Title>
                <ScrollView contentContainerStyle={styles.content}>
                    {children}
                </ScrollView>
                <Dialog.Actions style={styles.actions}>
                    <AppButton onPress={onDismiss}>
                        {dismissLabel ?? t('common.cancel')}
                    </AppButton>
                    {confirm && (
                        <AppButton
                            textColor={
                                confirm.isDestructive ? colors.error : undefined
                            }
                            onPress={confirm.onPress}
                        >
                            {confirm.label}
                        </AppButton>
                    )}
                </Dialog.Actions>
            </Dialog>
        </Portal>
    )
}

const styles = StyleSheet.create({
    dialog: { maxHeight: '86%' },
    content: { paddingHorizontal: 24, paddingBottom: 8 },
    actions: { flexWrap: 'wrap', paddingTop: 8 },
})
