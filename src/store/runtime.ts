import { configureStore, type EnhancedStore } from '@reduxjs/toolkit'
import type { i18n } from 'i18next'
import { createBridgeClient } from '../bridge/client'
import { createTranslator } from '../i18n/translator'
import { createEmitter } from '../services/emitter'
import type { Services } from '../services/services'
import { selectBridge } from './connection/selectors'
import { statusChanged } from './connection/statusSlice'
import { watchConnection } from './connection/watchConnection'
import { watchEffects } from './effects/watchEffects'
import { watchGeofence } from './geofence/watchGeofence'
import { createThrottle } from './lights/throttle'
import { createDocuments } from './persistence/document'
import { createPersistence } from './persistence/persistence'
import { loadSavedData } from './persistence/savedData'
import { saveEnded } from './persistence/storageSlice'
import { watchBackground } from './persistence/watchBackground'
import { watchPlacements } from './placements/watchPlacements'
import { watchLocale } from './preferences/watchLocale'
import { createRootReducer } from './reducers'
import { createTurns } from './turns'
import type { AppDispatch, RootState, Tools } from './types'
import { watchCrashes } from './watchCrashes'
import { createWatchContext, type Watcher } from './watcher'
import { watchWidget } from './widget/watchWidget'

const WATCHERS: Watcher[] = [
    watchCrashes,
    watchLocale,
    watchConnection,
    watchPlacements,
    watchGeofence,
    watchEffects,
    watchWidget,
    watchBackground,
]

export type AppStore = EnhancedStore<RootState> & { dispatch: AppDispatch }

/** The whole app, less its screens. */
export interface Runtime {
    store: AppStore
    services: Services
    i18n: i18n
    stop: () => void
}

/** Synchronous, since the phone expects its background handlers right at the start. */
export function createRuntime(services: Services): Runtime {
    const documents = createDocuments(services.storage, (problem) =>
        store.dispatch(saveEnded(problem)),
    )
    const tools: Tools = {
        services,
        bridge: createBridgeClient(services, {
            bridge: () => selectBridge(store.getState()),
            onStatus: (status) => store.dispatch(statusChanged(status)),
        }),
        persistence: createPersistence(documents, () => store),
        turns: createTurns(),
        dragThrottle: createThrottle(services.transport),
        meter: createEmitter(),
        i18n: createTranslator(),
    }
    const store: AppStore = configureStore({
        reducer: createRootReducer(documents),
        // The two checks walk the whole state on each action, which a drag in a large home cannot afford.
        middleware: (defaults) =>
            defaults({
                thunk: { extraArgument: tools },
                immutableCheck: false,
                serializableCheck: false,
            }),
    })

    const firstLoad = store.dispatch(loadSavedData())
    const context = createWatchContext(store, tools, firstLoad)
    const endings = WATCHERS.flatMap((watch) => watch(context))

    return {
        store,
        services,
        i18n: tools.i18n,
        stop() {
            for (const end of endings) end()
        },
    }
}
