import type { BridgeApi } from '../../../bridge/api'
import { hasApi } from '../../../domain/connection/bridge'
import type { PowerOnMode } from '../../../domain/lights/light'
import type { AppThunk, RootState } from '../../types'
import { readHome, refreshHome } from '../home/refresh'
import { selectLightIdMap } from '../home/selectors'
import { lightRemoved } from '../userData/actions'

/** The minimum time that a bridge searches for new lights. */
export const LIGHT_SEARCH_MS = 40_000
const SEARCH_POLL_MS = 2000
const REMOVAL_SINCE = 7

// Reads the light back, since the bridge may have changed what it was given.
function editLight(write: (bridge: BridgeApi) => Promise<void>): AppThunk {
    return (dispatch, _getState, { bridge, mutexes }) =>
        mutexes.lightsAndGroups.run(async () => {
            await write(bridge)
            await dispatch(readHome())
        })
}

export function renameLight(id: string, name: string): AppThunk {
    return editLight((bridge) => bridge.renameLight(id, name))
}

export function setPowerOn(id: string, mode: PowerOnMode): AppThunk {
    return editLight((bridge) => bridge.setPowerOn(id, mode))
}

export function blinkLight(id: string): AppThunk {
    return (_dispatch, _getState, { bridge }) => bridge.blinkLight(id)
}

export const selectCanRemoveLights = ({ saved }: RootState): boolean =>
    saved.bridge !== null && hasApi(saved.bridge, REMOVAL_SINCE)

export function removeLight(id: string): AppThunk {
    return (dispatch, _getState, { bridge, mutexes }) =>
        mutexes.lightsAndGroups.run(async () => {
            // Since the last poll, its number may have gone to another light.
            await dispatch(readHome())
            await bridge.deleteLight(id)
            dispatch(lightRemoved(id))
        })
}

/**
 * Makes the bridge search for new lights. `onFound` gets all found so far, and an empty
 * list only at the end.
 */
export function searchForLights(
    serials: string[],
    signal: AbortSignal,
    onFound: (ids: string[]) => void,
): AppThunk {
    return async (dispatch, getState, { bridge, services }) => {
        await bridge.startLightSearch(serials)
        while (!signal.aborted) {
            const { isRunning, foundBridgeLightIds: found } =
                await bridge.readLightSearch()
            if (found.length > 0) await dispatch(refreshHome())
            if (found.length > 0 || !isRunning)
                onFound(found.map(selectLightIdMap(getState()).toApp))
            if (!isRunning) return
            await services.clock.delay(SEARCH_POLL_MS)
        }
    }
}
