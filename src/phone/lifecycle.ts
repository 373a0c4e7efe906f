import * as SplashScreen from 'expo-splash-screen'
import { AppState, Linking, Platform } from 'react-native'
import { BridgeTransport } from '../../modules/bridge-transport'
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
    finishInBackground: async (work) => {
        if (Platform.OS !== 'ios') return work()
        const task = await BridgeTransport.beginBackgroundTask()
        try {
            return await work()
        } finally {
            await BridgeTransport.endBackgroundTask(task)
        }
    },
    openSystemSettings: () => Linking.openSettings(),
    hideSplash: SplashScreen.hide,
}
