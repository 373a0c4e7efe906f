import type { UnknownAction } from '@reduxjs/toolkit'
import type { Library } from '../../domain/library'
import { ProblemError } from '../../domain/problem'
import type { Services } from '../../services/services'
import { librarySlice } from '../library/librarySlice'
import type { AppThunk, RootState } from '../types'
import { MAX_DOCUMENT_LENGTH, SAVED_KEY } from './document'
import { LoadError } from './savedFormat'
import { loadProgressed } from './storageSlice'

const SLOW_LOAD_MS = 5000
/** Kept free for the app's own records, which grow after an edit. */
const HEADROOM = 200_000

export const selectIsLoaded = (state: RootState): boolean =>
    state.storage.load === 'loaded'

/** Until this succeeds, the app shows no data and writes none. */
export function loadSavedData(): AppThunk {
    return async (dispatch, getState, { persistence, services }) => {
        if (selectIsLoaded(getState())) return

        dispatch(loadProgressed('loading'))
        void services.transport.delay(SLOW_LOAD_MS).then(() => {
            if (getState().storage.load === 'loading')
                dispatch(loadProgressed('slow'))
        })
        try {
            await persistence.load()
        } catch (error) {
            dispatch(
                loadProgressed(
                    error instanceof LoadError ? error.fault : 'damaged',
                ),
            )
            return
        }
        await persistence.start()
        dispatch(loadProgressed('loaded'))
    }
}

/** Starts with no data, after copying the damaged data to a key of its own. */
export function startAfresh(): AppThunk {
    return async (dispatch, getState, { persistence, services }) => {
        if (getState().storage.load !== 'damaged') return

        await setAside(services).catch(() => {
            throw new ProblemError('storageFailed')
        })
        persistence.dropCache()
        await persistence.start()
        dispatch(loadProgressed('loaded'))
        await persistence.flush()
    }
}

async function setAside({ storage, clock }: Services): Promise<void> {
    const damaged = await storage.getItem(SAVED_KEY)
    await storage.setItem(
        `${SAVED_KEY}.damaged.${String(clock.now())}`,
        damaged ?? '',
    )
}

/** Makes an edit, and resolves once it is stored. One that would not fit is refused. */
export function saveEdit(edit: UnknownAction): AppThunk {
    return async (dispatch, getState, { persistence }) => {
        const { library } = getState().saved
        const edited = librarySlice.reducer(library, edit)
        if (edited !== library && sizeOf(edited) > sizeOf(library))
            assertFits(edited)

        dispatch(edit)
        await persistence.flush()
    }
}

export function assertFits(library: Library): void {
    if (sizeOf(library) > MAX_DOCUMENT_LENGTH - HEADROOM)
        throw new ProblemError('storageFull')
}

function sizeOf(library: Library): number {
    return JSON.stringify(library).length
}

export function saveNow(): AppThunk {
    return (_dispatch, _getState, { persistence }) => persistence.flush()
}
