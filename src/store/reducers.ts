import {
    combineReducers,
    type Reducer,
    type StateFromReducersMapObject,
    type UnknownAction,
} from '@reduxjs/toolkit'
import { persistReducer } from 'redux-persist'
import { accessoriesSlice } from './core/bridgeResources/accessoriesSlice'
import { bridgeResourcesReducer } from './core/bridgeResources/bridgeResourcesSlice'
import { bridgeSlice } from './core/connection/bridgeSlice'
import { statusSlice } from './core/connection/statusSlice'
import { movesSlice } from './core/groups/movesSlice'
import { isOutdatedSlice } from './core/home/isOutdatedSlice'
import { knownGroupsSlice } from './core/home/knownGroupsSlice'
import { knownLightsSlice } from './core/home/knownLightsSlice'
import { lightsReducer } from './core/home/lightsSlice'
import { pendingCommandsReducer } from './core/home/pendingCommandsSlice'
import { streamSlice } from './core/home/streamSlice'
import type { Documents } from './core/persistence/document'
import { storageSlice } from './core/persistence/storageSlice'
import { phoneSlice } from './core/preferences/phoneSlice'
import { preferencesSlice } from './core/preferences/preferencesSlice'
import { recentColorsSlice } from './core/preferences/recentColorsSlice'
import { replacementUndone } from './core/userData/actions'
import { userDataSlice } from './core/userData/userDataSlice'
import { v2Slice } from './core/v2/v2Slice'
import { takeoversSlice } from './features/accessories/takeoversSlice'
import { awayRunSlice } from './features/away/awayRunSlice'
import { effectsSlice } from './features/effects/effectsSlice'
import { pendingRestoresSlice } from './features/effects/pendingRestoresSlice'
import { sessionSlice } from './features/effects/sessionSlice'
import { firmwareSlice } from './features/firmware/firmwareSlice'
import { accessSlice } from './features/geofence/accessSlice'
import { presenceSlice } from './features/geofence/presenceSlice'
import { registrationSlice } from './features/geofence/registrationSlice'
import { sunLocationSlice } from './features/geofence/sunLocationSlice'
import { officialAutomationsSlice } from './features/officialAutomations/automationsSlice'
import { recentPresetsSlice } from './features/presets/recentPresetsSlice'
import { sceneStatesSlice } from './features/presets/sceneStatesSlice'
import { fadeOutsSlice } from './features/schedules/fadeOutsSlice'
import { scheduleRunsSlice } from './features/schedules/scheduleRunsSlice'
import { groupFailuresSlice } from './features/snapshot/groupFailuresSlice'
import { widgetFailureSlice } from './features/widget/failureSlice'
import { syncRecordsSlice } from './sync/syncRecordsSlice'

/**
 * What only the phone has. A change to its shape needs a migration: see
 * core/persistence/migrations.ts.
 */
const savedSlicesReducer = combineReducers({
    bridge: bridgeSlice.reducer,
    knownLights: knownLightsSlice.reducer,
    knownGroups: knownGroupsSlice.reducer,
    moves: movesSlice.reducer,
    userData: userDataSlice.reducer,
    syncRecords: syncRecordsSlice.reducer,
    scheduleRuns: scheduleRunsSlice.reducer,
    takeovers: takeoversSlice.reducer,
    awayRun: awayRunSlice.reducer,
    recentPresetIds: recentPresetsSlice.reducer,
    preferences: preferencesSlice.reducer,
    recentColors: recentColorsSlice.reducer,
    presence: presenceSlice.reducer,
    geofenceRegistration: registrationSlice.reducer,
    pendingSunLocation: sunLocationSlice.reducer,
    effects: effectsSlice.reducer,
    pendingRestores: pendingRestoresSlice.reducer,
})

function savedReducer(
    state: SavedState | undefined,
    action: UnknownAction,
): SavedState {
    return replacementUndone.match(action)
        ? action.payload
        : savedSlicesReducer(state, action)
}

/** What the bridge said last, kept so that the app has something to draw at once. */
const cacheReducer = combineReducers({
    lights: lightsReducer,
    bridgeResources: bridgeResourcesReducer,
    sceneStates: sceneStatesSlice.reducer,
    accessories: accessoriesSlice.reducer,
    officialAutomations: officialAutomationsSlice.reducer,
})

const unsavedReducers = {
    storage: storageSlice.reducer,
    status: statusSlice.reducer,
    isOutdated: isOutdatedSlice.reducer,
    pendingCommands: pendingCommandsReducer,
    fadeOuts: fadeOutsSlice.reducer,
    stream: streamSlice.reducer,
    v2: v2Slice.reducer,
    firmware: firmwareSlice.reducer,
    phone: phoneSlice.reducer,
    locationAccess: accessSlice.reducer,
    effectSession: sessionSlice.reducer,
    widgetFailure: widgetFailureSlice.reducer,
    groupFailures: groupFailuresSlice.reducer,
}

export type SavedState = ReturnType<typeof savedSlicesReducer>
export type CacheState = ReturnType<typeof cacheReducer>

export interface RootState extends StateFromReducersMapObject<
    typeof unsavedReducers
> {
    saved: SavedState
    cache: CacheState
}

export function createRootReducer(documents: Documents): Reducer<RootState> {
    // The cast hides redux-persist's own `_persist` field from the rest of the app.
    return combineReducers({
        ...unsavedReducers,
        saved: persistReducer(
            documents.saved.config,
            savedReducer,
        ) as unknown as Reducer<SavedState>,
        cache: persistReducer(
            documents.cache.config,
            cacheReducer,
        ) as unknown as Reducer<CacheState>,
    })
}
