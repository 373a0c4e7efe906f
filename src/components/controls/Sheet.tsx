import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Modal, Portal, Text, useTheme } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { GAP, GUTTER, MAX_HEADER_SCALE } from '../../context/theme'
import { AppIconButton } from './AppIconButton'
import { BehindDialogs, useHideScreenBehind } from './BehindDialogs'

const SHEET_CORNER = 28

interface Props {
    title: string
    /** If set, the header has a Back button. */
    onBack?: () => void
    onDismiss: () => void
    children: ReactNode
}

/** A sheet of nearly the screen's height, which is open while it is mounted. */
export function Sheet({
    title,
    onBack,
    onDismiss,
    children,
}: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const { height } = useWindowDimensions()
    const { top, bottom } = useSafeAreaInsets()
    useHideScreenBehind()

    return (
        <Portal>
            <Modal
                visible
                overlayAccessibilityLabel={t('common.close')}
                style={styles.modal}
                contentContainerStyle={styles.corners}
                onDismiss={onDismiss}
            >
                <View
                    style={[
                        styles.corners,
                        {
                            height: height - top - GUTTER,
                            paddingBottom: bottom,
                            backgroundColor: colors.background,
                        },
                    ]}
                >
                    <BehindDialogs>
                        <View style={styles.header}>
                            {onBack && (
                                <AppIconButton
                                    icon="arrow-left"
                                    name={t('common.back')}
                                    onPress={onBack}
                                />
                            )}
                            <Text
                                variant="titleLarge"
                                role="heading"
                                maxFontSizeMultiplier={MAX_HEADER_SCALE}
                                style={styles.title}
                            >
                                {title}
                            </Text>
                            <AppIconButton
                                icon="close"
                                name={t('common.cancel')}
                                onPress={onDismiss}
                            />
                        </View>
                        {children}
                    </BehindDialogs>
                </View>
            </Modal>
        </Portal>
    )
}

const styles = StyleSheet.create({
    modal: { justifyContent: 'flex-end', marginBottom: 0 },
    corners: {
        borderTopLeftRadius: SHEET_CORNER,
        borderTopRightRadius: SHEET_CORNER,
    },
    header: { flexDirection: 'row', alignItems: 'center', padding: 8 },
    title: { flex: 1, marginLeft: GAP },
})
