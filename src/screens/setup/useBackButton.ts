import { useEffect } from 'react'
import { BackHandler, Platform } from 'react-native'

/** While mounted, Android's back button does this instead of leaving the screen. */
export function useBackButton(onPress: () => void): void {
    useEffect(() => {
        if (Platform.OS !== 'android') return

        const listener = BackHandler.addEventListener(
            'hardwareBackPress',
            () => {
                onPress()
                return true
            },
        )
        return () => {
            listener.remove()
        }
    }, [onPress])
}
