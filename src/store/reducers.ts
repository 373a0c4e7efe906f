import {
    combineReducers,
    type Reducer,
    type StateFromReducersMapObject,
} from '@reduxjs/toolkit'
import { persistReducer } from 'redux-persist'
import { luggageSlice } from './backup/luggageSlice'
import { bridgeSlice } from './connection/bridgeSlice'
import { statusSlice } from './connection/statusSlice'
import { effectsSlice } from './effects/effectsSlice'
import { showSlice } from './effects/showSlice'
import { accessSlice } from './geofence/accessSlice'
import { presenceSlice } from './geofence/presenceSlice'
import { groupsSlice } from './groups/groupsSlice'
import { movesSlice } from './groups/movesSlice'
import { holdingsSlice } from './home/holdingsSlice'
import { librarySlice } from './library/librarySlice'
import { knownLightsSlice } from './lights/knownLightsSlice'
import { lightsSlice } from './lights/lightsSlice'
import { pendingSlice } from './lights/pendingSlice'
import type { Documents } from './persistence/document'
import { storageSlice } from './persistence/storageSlice'
import { placementsSlice } from './placements/placementsSlice'
import { wishesSlice } from './placements/wishesSlice'
import { phoneSlice } from './preferences/phoneSlice'
import { preferencesSlice } from './preferences/preferencesSlice'
import { widgetFailureSlice } from './widget/failureSlice'

/** What cannot be had again. A change to its shape needs a migration: see savedFormat.ts. */
const savedReducer = combineReducers({
    bridge: bridgeSlice.reducer,
    knownLights: knownLightsSlice.reducer,
    groups: groupsSlice.reducer,
    moves: movesSlice.reducer,
    library: librarySlice.reducer,
    placements: placementsSlice.reducer,
    sceneWishes: wishesSlice.reducer,
    preferences: preferencesSlice.reducer,
    presence: presenceSlice.reducer,
    effects: effectsSlice.reducer,
    luggage: luggageSlice.reducer,
})

/** What the bridge said last, kept so that the app has something to draw at once. */
const cacheReducer = combineReducers({
    lights: lightsSlice.reducer,
    holdings: holdingsSlice.reducer,
})

const unsavedReducers = {
    storage: storageSlice.reducer,
    status: statusSlice.reducer,
    pending: pendingSlice.reducer,
    phone: phoneSlice.reducer,
    locationAccess: accessSlice.reducer,
    show: showSlice.reducer,
    widgetFailure: widgetFailureSlice.reducer,
}

export type SavedState = ReturnType<typeof savedReducer>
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
