import AsyncStorage from '@react-native-async-storage/async-storage'
import { Mutex, noop } from 'es-toolkit'
import { randomUUID } from 'expo-crypto'
import { addListener, setItems } from 'expo-quick-actions'
import { AppState, Platform } from 'react-native'
import { LaunchAction, type PressedAction } from '../../modules/launch-action'
import type { QuickActions } from '../services/quickActions'
import type { WidgetButton } from '../services/widget'

const BUTTONS_KEY = 'quickActions.buttons'

// Each action carries a single-use token, because Android replays an old launch intent
// when it restores the app, and lets any app forge one.
const TOKEN_KEY = 'quickActions.token'

// Android's icons are declared in app.config.ts.
const ICONS: Record<WidgetButton['kind'], string> =
    Platform.OS === 'ios'
        ? {
              preset: 'symbol:sun.max',
              allOff: 'symbol:power',
              toggle: 'symbol:lightbulb',
              sleepTimer: 'symbol:timer',
          }
        : {
              preset: 'action_preset',
              allOff: 'action_all_off',
              toggle: 'action_toggle',
              sleepTimer: 'action_all_off',
          }

const mutex = new Mutex()

async function withMutex(work: () => Promise<void>): Promise<void> {
    await mutex.acquire()
    try {
        await work()
    } finally {
        mutex.release()
    }
}

async function publish(): Promise<void> {
    // Android needs an activity for this, so it runs again whenever the app becomes active.
    if (AppState.currentState !== 'active') return
    const saved = await AsyncStorage.getItem(BUTTONS_KEY)
    if (saved === null) return

    const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? randomUUID()
    await AsyncStorage.setItem(TOKEN_KEY, token)
    const buttons = JSON.parse(saved) as WidgetButton[]
    await setItems(
        buttons.map(({ key, kind, label }) => ({
            id: key,
            title: label,
            icon: ICONS[kind],
            params: { token },
        })),
    )
}

async function consumeToken(action: PressedAction): Promise<boolean> {
    const token = await AsyncStorage.getItem(TOKEN_KEY)
    if (token === null || action.params?.token !== token) return false
    await AsyncStorage.removeItem(TOKEN_KEY)
    return true
}

export const quickActions: QuickActions = {
    show: (buttons) =>
        withMutex(async () => {
            await AsyncStorage.setItem(BUTTONS_KEY, JSON.stringify(buttons))
            await publish()
        }),

    onPress: (listener) => {
        const deliver = (pressed?: PressedAction): void => {
            // After a failure the app is open all the same, and its next
            // opening publishes the actions again.
            withMutex(async () => {
                const action = pressed ?? (await LaunchAction.read())
                if (action && (await consumeToken(action))) listener(action.id)
                await publish()
            }).catch(noop)
        }

        const presses = addListener(deliver)
        const openings = AppState.addEventListener('change', (state) => {
            if (state === 'active') deliver()
        })
        deliver()
        return () => {
            presses.remove()
            openings.remove()
        }
    },
}
