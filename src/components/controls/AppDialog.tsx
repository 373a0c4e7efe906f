import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { Dialog, Modal, Portal, useTheme } from 'react-native-paper'
import { MAX_HEADER_SCALE } from '../../context/theme'
import { AppButton } from './AppButton'
import { useHideScreenBehind } from './BehindDialogs'

export interface DialogAction {
    label: string
    isDestructive?: boolean
    onPress: () => void
}

interface Props {
    title: string
    onDismiss: () => void
    /** Defaults to "Cancel". */
    dismissLabel?: string
    confirm?: DialogAction
    children: ReactNode
}

/** A dialog that is open while it is mounted, and scrolls if its content is long. */
export function AppDialog({
    title,
    onDismiss,
    dismissLabel,
    confirm,
    children,
}: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    const { colors } = useTheme()
    useHideScreenBehind()

    // Not Paper's Dialog, whose backdrop has an English name in every language.
    return (
        <Portal>
            <Modal
                visible
                overlayAccessibilityLabel={t('common.close')}
                contentContainerStyle={[
                    styles.dialog,
                    { backgroundColor: colors.elevation.level3 },
                ]}
                onDismiss={onDismiss}
            >
                <Dialog.Title maxFontSizeMultiplier={MAX_HEADER_SCALE}>
                    {title}
                </Dialog.Title>
                <ScrollView
                    persistentScrollbar
                    contentContainerStyle={styles.content}
                >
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
            </Modal>
        </Portal>
    )
}

const styles = StyleSheet.create({
    dialog: {
        maxHeight: '86%',
        marginHorizontal: 24,
        paddingTop: 8,
        borderRadius: 28,
    },
    content: { paddingHorizontal: 24, paddingBottom: 8 },
    actions: { flexWrap: 'wrap', paddingTop: 8 },
})
