import type {
    ThunkAction,
    ThunkDispatch,
    UnknownAction,
} from '@reduxjs/toolkit'
import type { i18n } from 'i18next'
import type { BridgeClient } from '../bridge/client'
import type { Services } from '../services/services'
import type { Meter } from './effects/meter'
import type { Throttle } from './lights/throttle'
import type { Persistence } from './persistence/persistence'
import type { RootState } from './reducers'
import type { Turns } from './turns'

export type { RootState }

/** What every thunk gets as its extra argument. */
export interface Tools {
    services: Services
    bridge: BridgeClient
    persistence: Persistence
    turns: Turns
    dragThrottle: Throttle
    meter: Meter
    i18n: i18n
}

export type AppThunk<Result = Promise<void>> = ThunkAction<
    Result,
    RootState,
    Tools,
    UnknownAction
>

export type AppDispatch = ThunkDispatch<RootState, Tools, UnknownAction>
