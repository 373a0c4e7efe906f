import { AccessibilityInfo, Keyboard } from 'react-native'
import Toast from 'react-native-toast-message'

export function showToast(type: 'success' | 'error', text: string): void {
    // On Android, the keyboard would cover the toast.
    Keyboard.dismiss()
    Toast.show({
        type,
        text1: text,
        visibilityTime: type === 'error' ? 6000 : 3000,
    })
    AccessibilityInfo.announceForAccessibility(text)
}

export function hideToast(): void {
    Toast.hide()
}
