import * as SplashScreen from 'expo-splash-screen'
import { AppState, Linking } from 'react-native'

import type { Lifecycle } from '../services/lifecycle'

// At import, because the splash hides itself on the first render.
void SplashScreen.preventAutoHideAsync()

export const lifecycle: Lifecycle = {
    isInForeground: () => AppState.currentState !== 'background',
    onForegroundChange: (listener) => {
        let wasInForeground = lifecycle.isInForeground()
        const subscription = AppState.addEventListener('change', (state) => {
            const isInForeground = state !== 'background'
            if (isInForeground === wasInForeground) return
            wasInForeground = isInForeground
            listener(isInForeground)
        })
        return () => {
            subscription.remove()
        }
    },
    onActive: (listener) => {
        const subscription = AppState.addEventListener('change', (state) => {
            if (state === 'active') listener()
        })
        return () => {
            subscription.remove()
        }
    },
    openSystemSettings: () => Linking.openSettings(),
    hideSplash: SplashScreen.hide,
}
