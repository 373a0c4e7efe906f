import type { i18n } from 'i18next'
import type { Services } from '../services/services'
import type { AppStore } from '../store/store'

/** Everything that runs without a screen. */
export interface Runtime {
    store: AppStore
    services: Services
    i18n: i18n
    stop: () => void
}
