import { differenceBy } from 'es-toolkit'
import type { BridgeApi } from '../../../bridge/api'
import type { Accessory } from '../../../domain/accessories/accessory'
import {
    AppError,
    ignoreAppErrors,
    ignoring,
} from '../../../domain/common/appError'
import {
    accessoriesRead,
    accessoryRemoved,
} from '../../core/bridgeResources/accessoriesSlice'
import { retryIfBusy } from '../../core/connection/retryIfBusy'
import { selectIsReadOnly } from '../../core/connection/selectors'
import { selectAccessorySetups } from '../../core/userData/selectors'
import type { AppThunk } from '../../types'
import { deleteAccessorySetup } from './setups'
import { takeoverEnded } from './takeoversSlice'
import { selectListedAccessories } from './views'

const POLL_MS = 1000
const SEARCH_POLL_MS = 2000

/** The caller must hold the `sync` mutex. */
export function readAccessories(): AppThunk {
    return async (dispatch, _getState, { bridge, services }) => {
        const accessories = await bridge.readAccessories()
        dispatch(accessoriesRead({ accessories, at: services.clock.now() }))
    }
}

function refreshAccessories(): AppThunk {
    return (dispatch, _getState, { mutexes }) =>
        mutexes.sync.run(() => dispatch(readAccessories()))
}

/** Keeps presses and motion current while a screen shows them. A failure shows as the connection's status. */
export function followAccessories(signal: AbortSignal): AppThunk {
    return async (dispatch, getState, { services }) => {
        while (!signal.aborted) {
            if (
                services.lifecycle.isInForeground() &&
                !selectIsReadOnly(getState())
            )
                await dispatch(refreshAccessories()).catch(ignoreAppErrors)
            await services.clock.delay(POLL_MS)
        }
    }
}

/** Makes the bridge search, and resolves to what it has found once the search is over. */
export function searchForAccessories(
    signal: AbortSignal,
): AppThunk<Promise<Accessory[]>> {
    return async (dispatch, getState, { bridge, services }) => {
        const listed = async (): Promise<Accessory[]> => {
            await dispatch(refreshAccessories())
            return selectListedAccessories(getState()).map(
                ({ accessory }) => accessory,
            )
        }
        const mayBeRunning = async (): Promise<boolean> =>
            (await bridge
                .isAccessorySearchRunning()
                .catch(ignoring('noAnswer', 'busy', 'badReply'))) ?? true

        const before = await listed()
        await retryIfBusy(bridge.startAccessorySearch)
        do await services.clock.delay(SEARCH_POLL_MS)
        while (!signal.aborted && (await mayBeRunning()))
        return differenceBy(await listed(), before, ({ id }) => id)
    }
}

export function renameAccessory(id: string, name: string): AppThunk {
    return changeAccessory(id, (accessory, bridge) =>
        bridge.renameAccessory(accessory, name),
    )
}

export function setSensitivity(id: string, level: number): AppThunk {
    return changeAccessory(id, async ({ sensorIds }, bridge) => {
        if (sensorIds.presence !== undefined)
            await bridge.setSensitivity(sensorIds.presence, level)
    })
}

export function switchAccessoryOn(id: string): AppThunk {
    return changeAccessory(id, async ({ sensorIds }, bridge) => {
        for (const sensorId of Object.values(sensorIds))
            await bridge.switchSensorOn(sensorId)
    })
}

/** Takes the accessory off the bridge, with its set-up. */
export function removeAccessory(id: string): AppThunk {
    return async (dispatch, getState, { bridge, mutexes }) => {
        await mutexes.sync.run(async () => {
            await bridge.deleteAccessory(await dispatch(readAccessory(id)))
            dispatch(accessoryRemoved(id))
            dispatch(takeoverEnded(id))
        })
        if (selectAccessorySetups(getState()).some((setup) => setup.id === id))
            await dispatch(deleteAccessorySetup(id))
    }
}

function changeAccessory(
    id: string,
    change: (accessory: Accessory, bridge: BridgeApi) => Promise<void>,
): AppThunk {
    return (dispatch, _getState, { bridge, mutexes }) =>
        mutexes.sync.run(async () => {
            await change(await dispatch(readAccessory(id)), bridge)
            await dispatch(readAccessories()).catch(ignoreAppErrors)
        })
}

// The bridge reuses sensors' numbers, so they are looked up afresh before each change.
function readAccessory(id: string): AppThunk<Promise<Accessory>> {
    return async (dispatch, getState) => {
        await dispatch(readAccessories())
        const found = selectListedAccessories(getState()).find(
            ({ accessory }) => accessory.id === id,
        )
        if (!found) throw new AppError('noAccessory')
        return found.accessory
    }
}
