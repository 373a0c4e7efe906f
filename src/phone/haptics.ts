import { noop } from 'es-toolkit'
import {
    AndroidHaptics,
    impactAsync,
    ImpactFeedbackStyle,
    performAndroidHapticsAsync,
} from 'expo-haptics'
import { Platform } from 'react-native'
import type { Haptics } from '../services/haptics'

export const haptics: Haptics = {
    tap() {
        // On Android, an impact needs the vibration permission and ignores the owner's settings.
        const feedback =
            Platform.OS === 'android'
                ? performAndroidHapticsAsync(AndroidHaptics.Context_Click)
                : impactAsync(ImpactFeedbackStyle.Light)
        feedback.catch(noop)
    },
}
