import type { BridgeClient } from '../../bridge/client'
import {
    deleteLight,
    pulseLight,
    readLightScan,
    startLightScan,
    writeLightName,
    writePowerOn,
} from '../../bridge/lights'
import { hasApi } from '../../domain/bridge'
import type { PowerOnMode } from '../../domain/light'
import { lightRemoved } from '../home/actions'
import { readHome, refreshHome } from '../home/refresh'
import type { AppThunk, RootState } from '../types'

/** The least that a bridge takes to look for new lamps. */
export const SCAN_MS = 40_000
const SCAN_POLL_MS = 2000
const REMOVAL_SINCE = 7

// Reads the lamp back, since the bridge may have changed what it was given.
function editLight(write: (bridge: BridgeClient) => Promise<void>): AppThunk {
    return (dispatch, _getState, { bridge, turns }) =>
        turns.take('home', async () => {
            await write(bridge)
            await dispatch(readHome())
        })
}

export function renameLight(id: string, name: string): AppThunk {
    return editLight((bridge) => writeLightName(bridge, id, name))
}

export function setPowerOn(id: string, mode: PowerOnMode): AppThunk {
    return editLight((bridge) => writePowerOn(bridge, id, mode))
}

export function blinkLight(id: string): AppThunk {
    return (_dispatch, _getState, { bridge }) => pulseLight(bridge, id)
}

export const selectCanRemoveLights = ({ saved }: RootState): boolean =>
    saved.bridge !== null && hasApi(saved.bridge, REMOVAL_SINCE)

export function removeLight(id: string): AppThunk {
    return (dispatch, _getState, { bridge, turns }) =>
        turns.take('home', async () => {
            await deleteLight(bridge, id)
            dispatch(lightRemoved(id))
        })
}

/** Has the bridge look for new lamps. It reports all found so far, and "none" only at the end. */
export function scanForLights(
    serials: string[],
    signal: AbortSignal,
    onFound: (ids: string[]) => void,
): AppThunk {
    return async (dispatch, _getState, { bridge, services }) => {
        await startLightScan(bridge, serials)
        while (!signal.aborted) {
            const { isRunning, foundIds } = await readLightScan(bridge)
            if (foundIds.length > 0) await dispatch(refreshHome())
            if (foundIds.length > 0 || !isRunning) onFound(foundIds)
            if (!isRunning) return
            await services.transport.delay(SCAN_POLL_MS)
        }
    }
}
