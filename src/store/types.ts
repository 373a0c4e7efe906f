import type {
    ListenerEffectAPI,
    ThunkAction,
    ThunkDispatch,
    TypedStartListening,
    UnknownAction,
} from '@reduxjs/toolkit'
import type { BridgeApi } from '../bridge/api'
import type { Services } from '../services/services'
import type { AddToBatch } from './core/async/batch'
import type { Mutexes } from './core/async/mutex'
import type { SettledCommand } from './core/home/pendingCommandsSlice'
import type { Throttle } from './core/lights/throttle'
import type { Persistence } from './core/persistence/persistence'
import type { Meter } from './features/effects/meter'
import type { RootState } from './reducers'
import type { ItemKind } from './sync/itemKind'

export type { RootState }

/** What every thunk and listener gets as its extra argument. */
export interface ThunkExtra {
    services: Services
    bridge: BridgeApi
    persistence: Persistence
    mutexes: Mutexes
    itemKinds: ItemKind[]
    dragThrottle: Throttle
    /** The commands that the queue has merged end together, hundreds of them in a drag. They share one action. */
    reportSettled: AddToBatch<SettledCommand>
    meter: Meter
}

export type AppThunk<Result = Promise<void>> = ThunkAction<
    Result,
    RootState,
    ThunkExtra,
    UnknownAction
>

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>

export type StartListening = TypedStartListening<
    RootState,
    AppDispatch,
    ThunkExtra
>

export type ListenerApi = ListenerEffectAPI<RootState, AppDispatch, ThunkExtra>
