import {
    configureStore,
    createListenerMiddleware,
    type EnhancedStore,
} from '@reduxjs/toolkit'
import { createBridgeApi } from '../bridge/api'
import { createEmitter } from '../services/emitter'
import type { Services } from '../services/services'
import { createBatch } from './core/async/batch'
import { createMutexes } from './core/async/mutex'
import { appStarted, forwardPhoneEvents } from './core/async/phoneEvents'
import { requireBridge, selectStatus } from './core/connection/selectors'
import { statusChanged } from './core/connection/statusSlice'
import { addGroupListeners } from './core/groups/listeners'
import { addHomeListeners } from './core/home/listeners'
import { commandsSettled } from './core/home/pendingCommandsSlice'
import { selectLightIdMap } from './core/home/selectors'
import { addLightEffectListeners } from './core/lights/listeners'
import { createThrottle } from './core/lights/throttle'
import { createDocuments } from './core/persistence/document'
import { addPersistenceListeners } from './core/persistence/listeners'
import { createPersistence } from './core/persistence/persistence'
import { saveEnded } from './core/persistence/storageSlice'
import { addPreferenceListeners } from './core/preferences/listeners'
import { addStreamListeners } from './core/v2/listeners'
import { addCrashReportListeners } from './features/crashReports/listeners'
import {
    createBugReporter,
    reportThunkBugs,
} from './features/crashReports/reportBugs'
import { addEffectListeners } from './features/effects/listeners'
import { addFirmwareListeners } from './features/firmware/listeners'
import { addGeofenceListeners } from './features/geofence/listeners'
import { addOfficialAutomationListeners } from './features/officialAutomations/listeners'
import { addPresetListeners } from './features/presets/listeners'
import { addScheduleListeners } from './features/schedules/listeners'
import { addSnapshotListeners } from './features/snapshot/listeners'
import { ITEM_KINDS } from './itemKinds'
import { createRootReducer } from './reducers'
import { addSyncListeners } from './sync/listeners'
import type {
    AppDispatch,
    RootState,
    StartListening,
    ThunkExtra,
} from './types'

export type AppStore = EnhancedStore<RootState> & { dispatch: AppDispatch }

export interface RunningStore {
    store: AppStore
    startListening: StartListening
    stop: () => void
}

/** Synchronous, since the phone expects its background handlers right at the start. */
export function startStore(services: Services): RunningStore {
    const documents = createDocuments(services.storage, (errorCode) => {
        if (errorCode !== store.getState().storage.saveErrorCode)
            store.dispatch(saveEnded(errorCode))
    })
    const extra: ThunkExtra = {
        services,
        bridge: createBridgeApi(services, {
            bridge: () => requireBridge(store.getState()),
            lightIds: () => selectLightIdMap(store.getState()),
            onStatus: (status) => {
                if (status !== selectStatus(store.getState()))
                    store.dispatch(statusChanged(status))
            },
        }),
        persistence: createPersistence(documents, () => store),
        mutexes: createMutexes(),
        itemKinds: ITEM_KINDS,
        dragThrottle: createThrottle(services.clock),
        reportSettled: createBatch((commands) =>
            store.dispatch(commandsSettled(commands)),
        ),
        meter: createEmitter(),
    }
    const reportBug = createBugReporter(services.crashReports)
    const listeners = createListenerMiddleware<
        RootState,
        AppDispatch,
        ThunkExtra
    >({ extra, onError: reportBug })
    const store: AppStore = configureStore({
        reducer: createRootReducer(documents),
        // The two checks walk the whole state on each action, which a drag in a large home cannot afford.
        middleware: (defaults) =>
            defaults({
                thunk: { extraArgument: extra },
                immutableCheck: false,
                serializableCheck: false,
            }).prepend(reportThunkBugs(reportBug), listeners.middleware),
    })

    const { startListening } = listeners
    addPersistenceListeners(startListening)
    addPreferenceListeners(startListening)
    addHomeListeners(startListening)
    addStreamListeners(startListening)
    addLightEffectListeners(startListening)
    addFirmwareListeners(startListening)
    addGroupListeners(startListening)
    addSyncListeners(startListening, extra)
    addPresetListeners(startListening)
    addScheduleListeners(startListening)
    addOfficialAutomationListeners(startListening)
    addEffectListeners(startListening)
    addGeofenceListeners(startListening)
    addSnapshotListeners(startListening)
    addCrashReportListeners(startListening)

    const stopForwarding = store.dispatch(forwardPhoneEvents())
    store.dispatch(appStarted())

    return {
        store,
        startListening,
        stop() {
            stopForwarding()
            listeners.clearListeners()
        },
    }
}
