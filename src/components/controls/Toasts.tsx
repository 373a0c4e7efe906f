import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Surface, Text, useTheme } from 'react-native-paper'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, {
    type ToastConfig,
    type ToastConfigParams,
} from 'react-native-toast-message'
import { GAP, GUTTER } from '../../context/theme'
import { hideToast, type ToastAction } from '../../hooks/toast'
import { AppButton } from './AppButton'

const TAB_BAR_HEIGHT = 80
const AT_ONCE = { type: 'timing', duration: 0 } as const

interface Content {
    text?: string
    action?: ToastAction
}

type Params = ToastConfigParams<Pick<Content, 'action'>>

const config: ToastConfig = {
    success: (params: Params) => (
        <ToastCard icon="check-circle-outline" {...contentOf(params)} />
    ),
    error: (params: Params) => (
        <ToastCard icon="alert-circle-outline" {...contentOf(params)} />
    ),
}

// A hidden toast stays mounted, where a screen reader could still reach its button.
function contentOf({ text1, props, isVisible }: Params): Content {
    return { text: text1, action: isVisible ? props.action : undefined }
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
    action,
}: Readonly<{ icon: string } & Content>): ReactElement {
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
            {action && (
                <AppButton
                    textColor={colors.inversePrimary}
                    style={styles.action}
                    onPress={() => {
                        hideToast()
                        action.onPress()
                    }}
                >
                    {action.label}
                </AppButton>
            )}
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
    action: { marginVertical: -GAP, marginRight: -8 },
})
