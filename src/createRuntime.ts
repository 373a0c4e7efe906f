import type { Runtime } from './context/runtime'
import { createTranslator } from './i18n/translator'
import { startWidget } from './screens/widget/listeners'
import type { Services } from './services/services'
import { whenChanged } from './store/core/async/predicates'
import { selectLanguage } from './store/core/preferences/selectors'
import { startStore } from './store/store'

/** Starts the store, and what must follow it even with no screen: the language and the widget. */
export function createRuntime(services: Services): Runtime {
    const { store, startListening, stop } = startStore(services)

    const i18n = createTranslator(selectLanguage(store.getState()))
    startListening({
        predicate: whenChanged(selectLanguage),
        effect: async () => {
            await i18n.changeLanguage(selectLanguage(store.getState()))
        },
    })
    const stopWidget = store.dispatch(startWidget(startListening, i18n))

    return {
        store,
        services,
        i18n,
        stop() {
            stopWidget()
            stop()
        },
    }
}
