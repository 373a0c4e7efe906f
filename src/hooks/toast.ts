import { AccessibilityInfo, Keyboard } from 'react-native'
import Toast from 'react-native-toast-message'

export interface ToastAction {
    label: string
    onPress: () => void
}

const VISIBLE_MS = { success: 3000, error: 6000, withAction: 10_000 }

export function showToast(
    type: 'success' | 'error',
    text: string,
    action?: ToastAction,
): void {
    // On Android, the keyboard would cover the toast.
    Keyboard.dismiss()
    Toast.show({
        type,
        text1: text,
        props: { action },
        visibilityTime: VISIBLE_MS[action ? 'withAction' : type],
    })
    AccessibilityInfo.announceForAccessibility(text)
}

export function hideToast(): void {
    Toast.hide()
}
