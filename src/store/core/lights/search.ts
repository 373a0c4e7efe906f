import { difference } from 'es-toolkit'
import { errorCodeOf, isTransient } from '../../../domain/common/appError'
import type { AppThunk } from '../../types'
import { retryIfBusy } from '../connection/retryIfBusy'
import { refreshHome } from '../home/refresh'
import { selectLayout, selectLightIdMap } from '../home/selectors'

/** The minimum time that a bridge searches for new lights. */
export const LIGHT_SEARCH_MS = 40_000
const SEARCH_POLL_MS = 2000

export interface LightSearchProgress {
    isRunning: boolean
    foundIds: string[]
}

type OnProgress = (progress: LightSearchProgress) => void

/** Makes the bridge search for new lights, and follows that search to its end. */
export function searchForLights(
    serials: string[],
    signal: AbortSignal,
    onProgress: OnProgress,
): AppThunk {
    return async (dispatch, getState) => {
        // A new search, or a restart, empties the bridge's list of finds. So the finds are
        // worked out from the lights that it had before, leaving out its last finds.
        const listedIds = (): string[] =>
            Object.keys(selectLayout(getState()).lights)
        const last = await dispatch(readProgress())
        const oldIds = difference(listedIds(), last.foundIds)

        await retryIfBusy(() => dispatch(startSearch(serials)))
        await dispatch(
            followLightSearch(signal, ({ isRunning }) => {
                onProgress({
                    isRunning,
                    foundIds: difference(listedIds(), oldIds),
                })
            }),
        )
    }
}

/** Reports on the bridge's running or last search until it ends, also across a lost connection. */
export function followLightSearch(
    signal: AbortSignal,
    onProgress: OnProgress,
): AppThunk {
    return async (dispatch, _getState, { services }) => {
        const isCancelled = (): boolean => signal.aborted
        while (!isCancelled()) {
            const progress =
                await dispatch(readProgress()).catch(ignoreTransient)
            if (progress && !isCancelled()) onProgress(progress)
            if (progress?.isRunning === false) return
            await services.clock.delay(SEARCH_POLL_MS)
        }
    }
}

function startSearch(serials: string[]): AppThunk {
    return async (_dispatch, _getState, { bridge }) => {
        try {
            await bridge.startLightSearch(serials)
        } catch (error) {
            // Only the reply may have been lost.
            const hasStarted =
                isTransient(errorCodeOf(error)) &&
                (await bridge.readLightSearch()).isRunning
            if (!hasStarted) throw error
        }
    }
}

function readProgress(): AppThunk<Promise<LightSearchProgress>> {
    return async (dispatch, getState, { bridge }) => {
        const { isRunning, foundBridgeLightIds: found } =
            await bridge.readLightSearch()
        if (found.length > 0 || !isRunning) await dispatch(refreshHome())
        return {
            isRunning,
            foundIds: found.map(selectLightIdMap(getState()).toApp),
        }
    }
}

function ignoreTransient(error: unknown): undefined {
    if (!isTransient(errorCodeOf(error))) throw error
}
