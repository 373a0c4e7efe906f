import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Surface, Text, useTheme } from 'react-native-paper'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig } from 'react-native-toast-message'
import { GAP, GUTTER } from '../../context/theme'

const TAB_BAR_HEIGHT = 80
const AT_ONCE = { type: 'timing', duration: 0 } as const

const config: ToastConfig = {
    success: ({ text1 }) => (
        <ToastCard icon="check-circle-outline" text={text1} />
    ),
    error: ({ text1 }) => (
        <ToastCard icon="alert-circle-outline" text={text1} />
    ),
}

export function Toasts(): ReactElement {
    const { bottom } = useSafeAreaInsets()
    const isMotionReduced = useReducedMotion()
    return (
        <View pointerEvents="box-none" style={styles.layer}>
            <Toast
                config={config}
                position="bottom"
                animationConfig={isMotionReduced ? AT_ONCE : undefined}
                bottomOffset={bottom + TAB_BAR_HEIGHT + GAP}
            />
        </View>
    )
}

function ToastCard({
    icon,
    text,
}: Readonly<{ icon: string; text?: string }>): ReactElement {
    const { colors } = useTheme()
    return (
        <Surface
            style={[styles.card, { backgroundColor: colors.inverseSurface }]}
        >
            <Icon source={icon} size={22} color={colors.inversePrimary} />
            <Text
                variant="bodyMedium"
                style={[styles.text, { color: colors.inverseOnSurface }]}
            >
                {text}
            </Text>
        </Surface>
    )
}

const styles = StyleSheet.create({
    // A hidden toast waits below the screen's edge.
    layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
    card: {
        width: '92%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: GAP,
        padding: GUTTER,
        borderRadius: 12,
    },
    text: { flex: 1 },
})
