import { noop } from 'es-toolkit'
import { createEmitter } from '../../src/services/emitter'
import type { Lifecycle } from '../../src/services/lifecycle'

export interface FakeLifecycle extends Lifecycle {
    setForeground: (isInForeground: boolean) => void
    /** How often the app has opened the phone's settings. */
    settingsVisits: () => number
}

export function createFakeLifecycle(): FakeLifecycle {
    const changes = createEmitter<boolean>()
    const activations = createEmitter<undefined>()
    let isInForeground = true
    let settingsVisits = 0

    return {
        isInForeground: () => isInForeground,
        onForegroundChange: changes.subscribe,
        onActive: activations.subscribe,
        finishInBackground: (work) => work(),
        hideSplash: noop,
        openSystemSettings() {
            settingsVisits += 1
            return Promise.resolve()
        },
        settingsVisits: () => settingsVisits,
        setForeground(next) {
            const hasChanged = next !== isInForeground
            isInForeground = next
            if (hasChanged) changes.emit(next)
            if (next) activations.emit(undefined)
        },
    }
}
