import { AppError, failWith } from '../../../domain/common/appError'
import type { Services } from '../../../services/services'
import type { AppThunk, RootState } from '../../types'
import { waitForState } from '../async/predicates'
import { cachedLightsLoaded } from './actions'
import { SAVED_KEY } from './document'
import { LoadError } from './savedFormat'
import { loadProgressed } from './storageSlice'

const SLOW_LOAD_MS = 5000

export const selectIsLoaded = (state: RootState): boolean =>
    state.storage.load === 'loaded'

/** Until this succeeds, the app shows no data and writes none. */
export function loadSavedData(): AppThunk {
    return async (dispatch, getState, { persistence, services }) => {
        if (selectIsLoaded(getState())) return

        dispatch(loadProgressed('loading'))
        void services.clock.delay(SLOW_LOAD_MS).then(() => {
            if (getState().storage.load === 'loading')
                dispatch(loadProgressed('slow'))
        })
        try {
            await persistence.load()
        } catch (error) {
            dispatch(
                loadProgressed(
                    error instanceof LoadError ? error.errorCode : 'damaged',
                ),
            )
            return
        }
        await persistence.start()
        dispatch(cachedLightsLoaded(getState().cache.lights ?? {}))
        dispatch(loadProgressed('loaded'))
    }
}

/** For work that starts with no screen. It waits for the saved data, and tries once more if that failed. */
export function whenLoaded(): AppThunk {
    return async (dispatch, getState) => {
        await dispatch(
            waitForState(
                ({ storage }) => !['loading', 'slow'].includes(storage.load),
            ),
        )
        // The owner's Retry can succeed while this read still hangs.
        await Promise.race([
            dispatch(loadSavedData()),
            dispatch(waitForState(selectIsLoaded)),
        ])
        if (!selectIsLoaded(getState())) throw new AppError('storageFailed')
    }
}

/** Starts with no data, after copying the damaged data to a key of its own. */
export function startAfresh(): AppThunk {
    return async (dispatch, getState, { persistence, services }) => {
        if (getState().storage.load !== 'damaged') return

        await setAside(services).catch(failWith('storageFailed'))
        persistence.dropCache()
        await persistence.start()
        dispatch(loadProgressed('loaded'))
        await persistence.flushAll()
    }
}

async function setAside({ storage, clock }: Services): Promise<void> {
    const damaged = await storage.getItem(SAVED_KEY)
    await storage.setItem(
        `${SAVED_KEY}.damaged.${String(clock.now())}`,
        damaged ?? '',
    )
}

export function saveNow(): AppThunk {
    return (_dispatch, _getState, { persistence }) => persistence.flushAll()
}
