import { createEmitter } from '../../src/services/emitter'
import type { QuickActions } from '../../src/services/quickActions'
import type { WidgetButton } from '../../src/services/widget'

export interface FakeQuickActions extends QuickActions {
    shown: () => WidgetButton[]
    /** A tap before the app listens is the one that launches it. */
    tap: (key: string) => void
}

export function createFakeQuickActions(): FakeQuickActions {
    const presses = createEmitter<string>()
    let shown: WidgetButton[] = []
    let launched = false
    let launchKey: string | null = null
    return {
        show: (buttons) => {
            shown = buttons
            return Promise.resolve()
        },
        onPress: (listener) => {
            if (!launched && launchKey !== null) listener(launchKey)
            launched = true
            return presses.subscribe(listener)
        },
        shown: () => shown,
        tap: (key) => {
            if (launched) presses.emit(key)
            else launchKey = key
        },
    }
}
