import { useState, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native'
import { Dialog, Modal, Portal, useTheme } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { MAX_HEADER_SCALE } from '../../context/theme'
import { AppButton } from './AppButton'
import { useHideScreenBehind } from './BehindDialogs'

const MAX_SHARE_OF_HEIGHT = 0.86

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
    const { height } = useWindowDimensions()
    const { top, bottom } = useSafeAreaInsets()
    // On iOS, Paper's Surface is two nested views. A percentage would limit the inner
    // one to a share of the outer one, and cut off the end of the content.
    const maxHeight = (height - top - bottom) * MAX_SHARE_OF_HEIGHT
    useHideScreenBehind()

    // Not Paper's Dialog, whose backdrop has an English name in every language.
    return (
        <Portal>
            <Modal
                visible
                overlayAccessibilityLabel={t('common.close')}
                contentContainerStyle={[
                    styles.dialog,
                    { maxHeight, backgroundColor: colors.elevation.level3 },
                ]}
                onDismiss={onDismiss}
            >
                <Dialog.Title maxFontSizeMultiplier={MAX_HEADER_SCALE}>
                    {title}
                </Dialog.Title>
                <Content>{children}</Content>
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

/** Content that scrolls lies between two lines, since it can end exactly at a row's edge. */
function Content({
    children,
}: Readonly<{ children: ReactNode }>): ReactElement {
    const { colors } = useTheme()
    const [visibleHeight, setVisibleHeight] = useState(Infinity)
    const [contentHeight, setContentHeight] = useState(0)
    const scrolls = contentHeight > visibleHeight

    return (
        <ScrollView
            persistentScrollbar
            style={[
                styles.scrollArea,
                { borderColor: scrolls ? colors.outline : 'transparent' },
            ]}
            contentContainerStyle={styles.content}
            onLayout={({ nativeEvent }) => {
                setVisibleHeight(nativeEvent.layout.height)
            }}
            onContentSizeChange={(_width, height) => {
                setContentHeight(height)
            }}
        >
            {children}
        </ScrollView>
    )
}

const styles = StyleSheet.create({
    dialog: {
        marginHorizontal: 24,
        paddingTop: 8,
        borderRadius: 28,
    },
    scrollArea: {
        borderTopWidth: StyleSheet.hairlineWidth,
        borderBottomWidth: StyleSheet.hairlineWidth,
    },
    content: { paddingHorizontal: 24, paddingBottom: 8 },
    actions: { flexWrap: 'wrap', paddingTop: 8 },
})
