import { noop } from 'es-toolkit'
import { ignoreAppErrors, ignoring } from '../../../domain/common/appError'
import type { Bridge } from '../../../domain/connection/bridge'
import { joinUserData } from '../../../domain/snapshot/merge'
import { isEnding } from '../../../domain/sync/syncRecord'
import { readBridgeResources } from '../../core/bridgeResources/refresh'
import { selectHeld } from '../../core/bridgeResources/selectors'
import { bridgePaired } from '../../core/connection/bridgeSlice'
import {
    requireBridge,
    selectIsReadOnly,
} from '../../core/connection/selectors'
import { refreshHome } from '../../core/home/refresh'
import { bridgeLeft } from '../../core/userData/actions'
import { saveEdit } from '../../core/userData/saveEdit'
import { deleteResources } from '../../sync/execute'
import { selectSyncRecords } from '../../sync/selectors'
import { writeRequested } from '../../sync/syncRecordsSlice'
import type { AppThunk } from '../../types'
import { stopEffect } from '../effects/session'
import { installSnapshot } from '../snapshot/install'
import { selectSnapshot } from '../snapshot/selectors'
import { selectFittedBridgeChange } from './selectors'

/** Puts the user data aside and moves to another bridge. `finishBridgeChange` sets it up there. */
export function changeBridge(next: Bridge): AppThunk {
    return async (dispatch, getState, { services, mutexes }) => {
        const previous = requireBridge(getState())
        await dispatch(stopEffect()).catch(ignoreAppErrors)
        const move = (): Promise<void> => dispatch(moveTo(next))
        await mutexes.snapshot.run(() => mutexes.sync.run(move))
        await services.secrets.remove(previous.id).catch(noop)
    }
}

/**
 * Finishes a change of bridge once nothing would be lost. Lights join a new
 * bridge one by one, so a missing one may well be on its way.
 */
export function finishBridgeChange(): AppThunk {
    return (dispatch, getState, { mutexes }) =>
        mutexes.snapshot.coalesce(async () => {
            const fitted = selectFittedBridgeChange(getState())
            if (fitted?.droppedCount === 0 && fitted.snapshot.lights.length > 0)
                await dispatch(installPending())
        })
}

/** Finishes a change of bridge without the lights that are still missing. */
export function finishBridgeChangeNow(): AppThunk {
    return (dispatch, _getState, { mutexes }) =>
        mutexes.snapshot.run(async () => {
            await dispatch(refreshHome())
            await dispatch(installPending())
        })
}

function installPending(): AppThunk {
    return async (dispatch, getState) => {
        const fitted = selectFittedBridgeChange(getState())
        if (fitted === null) return

        await dispatch(
            installSnapshot(fitted.snapshot, (pending, current) => ({
                userData: joinUserData(pending.userData, current.userData),
                remoteAddress: current.remoteAddress ?? pending.remoteAddress,
            })),
        )
    }
}

function moveTo(next: Bridge): AppThunk {
    return async (dispatch, getState) => {
        if (!selectIsReadOnly(getState())) await dispatch(clearOldBridge())

        dispatch(bridgeLeft(selectSnapshot(getState())))
        await dispatch(saveEdit(bridgePaired(next)))
    }
}

// Its alarms would otherwise keep firing where this app no longer shows them.
function clearOldBridge(): AppThunk {
    return async (dispatch, getState) => {
        const itemIds = Object.entries(selectSyncRecords(getState()))
            .filter(
                ([, { status }]) =>
                    status.kind !== 'otherPhone' && !isEnding(status),
            )
            .map(([id]) => id)
        // If the app ends halfway, it starts on the old bridge and writes them again.
        await dispatch(saveEdit(writeRequested(itemIds)))
        try {
            await dispatch(readBridgeResources())
            for (const id of itemIds)
                await dispatch(
                    deleteResources(selectHeld(getState(), id)),
                ).catch(ignoring('refused'))
        } catch (error) {
            ignoreAppErrors(error)
        }
    }
}
