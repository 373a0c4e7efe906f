import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics'
import { Platform } from 'react-native'
import { haptics } from './haptics'

jest.mock('expo-haptics', () => ({
    AndroidHaptics: { Context_Click: 'context-click' },
    ImpactFeedbackStyle: { Light: 'light' },
    impactAsync: jest.fn().mockRejectedValue(new Error('No motor')),
    performAndroidHapticsAsync: jest
        .fn()
        .mockRejectedValue(new Error('No motor')),
}))

it('uses an impact only on iOS, since Android would need a permission for it', () => {
    haptics.tap()

    expect(impactAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0)
    expect(performAndroidHapticsAsync).toHaveBeenCalledTimes(
        Platform.OS === 'android' ? 1 : 0,
    )
})
