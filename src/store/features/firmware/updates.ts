import {
    errorCodeOf,
    ignoreAppErrors,
    isTransient,
} from '../../../domain/common/appError'
import type { AppThunk } from '../../types'
import {
    bridgeUpdateEnded,
    bridgeUpdateStarted,
    firmwareRead,
} from './firmwareSlice'
import { selectFirmware, selectIsBridgeUpdating } from './selectors'

export const FIRMWARE_POLL_MS = 5000

export function refreshFirmware(): AppThunk {
    return async (dispatch, _getState, { bridge }) => {
        dispatch(firmwareRead(await bridge.readFirmware()))
    }
}

/** A failure shows as the connection's status. */
export function pollFirmware(): AppThunk {
    return async (dispatch, _getState, { services }) => {
        if (services.lifecycle.isInForeground())
            await dispatch(refreshFirmware()).catch(ignoreAppErrors)
    }
}

/** Keeps the state of the updates current, for as long as a screen shows it. */
export function followFirmware(signal: AbortSignal): AppThunk {
    return async (dispatch, _getState, { services }) => {
        while (!signal.aborted) {
            await dispatch(pollFirmware())
            await services.clock.delay(FIRMWARE_POLL_MS)
        }
    }
}

export function checkForUpdates(): AppThunk {
    return async (dispatch, _getState, { bridge }) => {
        await bridge.checkForUpdates()
        await dispatch(refreshFirmware())
    }
}

/** Installs all that is ready. */
export function installUpdates(): AppThunk {
    return async (dispatch, getState, { bridge }) => {
        await dispatch(refreshFirmware())
        const firmware = selectFirmware(getState())
        if (firmware?.state !== 'ready') return

        if (firmware.bridge.state === 'ready') dispatch(bridgeUpdateStarted())
        try {
            await bridge.installUpdates()
        } catch (error) {
            if (await dispatch(hasInstallBegun())) return
            dispatch(bridgeUpdateEnded())
            throw error
        }
        await dispatch(pollFirmware())
    }
}

// The reply can be lost to the restart, and a bridge that is installing refuses the retry.
function hasInstallBegun(): AppThunk<Promise<boolean>> {
    return async (dispatch, getState) => {
        try {
            await dispatch(refreshFirmware())
            return selectFirmware(getState())?.state !== 'ready'
        } catch (error) {
            return (
                isTransient(errorCodeOf(error)) &&
                selectIsBridgeUpdating(getState())
            )
        }
    }
}
