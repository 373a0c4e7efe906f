import type { Subscribe } from './subscription'

export interface Lifecycle {
    /** Still true under a system prompt on iOS; false when started headless. */
    isInForeground: () => boolean
    onForegroundChange: Subscribe<boolean>
    /** The app is in front again, from the background or from a system prompt. */
    onActive: Subscribe<void>
    /** Asks iOS not to suspend the app before the work ends. */
    finishInBackground: <T>(work: () => Promise<T>) => Promise<T>
    openSystemSettings: () => Promise<void>
    hideSplash: () => void
}
