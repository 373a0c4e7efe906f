import { noop } from 'es-toolkit'
import type { Accessory } from '../../../domain/accessories/accessory'
import { ignoreAppErrors, ignoring } from '../../../domain/common/appError'
import type { Bridge } from '../../../domain/connection/bridge'
import { dueAt, type Schedule } from '../../../domain/schedules/schedule'
import {
    NO_CHOICES,
    type Choices,
    type Preview,
} from '../../../domain/snapshot/preview'
import { canFire } from '../../../domain/sync/resource'
import { isEnding } from '../../../domain/sync/syncRecord'
import { readBridgeResources } from '../../core/bridgeResources/refresh'
import { selectHeld } from '../../core/bridgeResources/selectors'
import { bridgePaired } from '../../core/connection/bridgeSlice'
import {
    requireBridge,
    selectBridge,
    selectIsReadOnly,
} from '../../core/connection/selectors'
import { bridgeLeft } from '../../core/userData/actions'
import { saveEdit } from '../../core/userData/saveEdit'
import { selectSchedules } from '../../core/userData/selectors'
import { deleteResources } from '../../sync/execute'
import { selectSyncRecord, selectSyncRecords } from '../../sync/selectors'
import { writeRequested } from '../../sync/syncRecordsSlice'
import type { AppThunk, RootState } from '../../types'
import { selectTakeovers } from '../accessories/selectors'
import { giveBack } from '../accessories/takeover'
import { selectTakenOverAccessories } from '../accessories/views'
import { stopEffect } from '../effects/session'
import { replaceUserData } from '../snapshot/install'
import {
    assertStillTrue,
    readPreview,
    readPreviewAgain,
} from '../snapshot/preview'

/** What of the app's own stayed on the old bridge. */
export interface LeftBehind {
    /** These can still switch its lights. */
    schedules: Schedule[]
    /** These were taken over, and could not be given back. */
    accessories: Accessory[]
    /** False if any scene, schedule or rule may be left, whether or not it can fire. */
    isCleared: boolean
}

/** Reads a bridge whose credential has just been stored. Null if that was cancelled. */
export function previewBridgeChange(
    next: Bridge,
    signal: AbortSignal,
): AppThunk<Promise<Preview | null>> {
    return async (dispatch) => {
        const forget = (): Promise<void> =>
            dispatch(forgetUnlessPaired(next.id))
        const preview = await dispatch(readPreview(next)).catch(
            async (error: unknown) => {
                await forget()
                throw error
            },
        )
        if (!signal.aborted) return preview
        await forget()
        return null
    }
}

/** Moves the user data to the bridge of the preview. Resolves to null if it was cancelled in time. */
export function changeBridge(
    shown: Preview,
    choices: Choices = NO_CHOICES,
    signal?: AbortSignal,
): AppThunk<Promise<LeftBehind | null>> {
    return async (dispatch, getState, { services, mutexes }) => {
        async function move(): Promise<LeftBehind | null> {
            const preview = await dispatch(readPreviewAgain(shown))
            assertStillTrue(shown, preview)

            const wasRead = await dispatch(clearOldBridge(signal))
            const leftBehind = selectLeftBehind(
                getState(),
                wasRead,
                services.clock.now(),
            )
            const switchBridge = [
                bridgeLeft(),
                bridgePaired(preview.destination.bridge),
            ]
            const isMoved = await dispatch(
                replaceUserData(preview, choices, signal, switchBridge),
            )
            return isMoved ? leftBehind : null
        }

        const previous = requireBridge(getState())
        await dispatch(stopEffect()).catch(ignoreAppErrors)
        const leftBehind = await mutexes.snapshot.run(() =>
            mutexes.sync.run(move),
        )
        await dispatch(forgetUnlessPaired(previous.id))
        return leftBehind
    }
}

/** Removes the credential of a bridge that the app has left, or did not move to after all. */
export function forgetUnlessPaired(bridgeId: string): AppThunk {
    return (_dispatch, getState, { services, mutexes }) =>
        mutexes.snapshot.run(async () => {
            if (selectBridge(getState())?.id !== bridgeId)
                await services.secrets.remove(bridgeId).catch(noop)
        })
}

/** Its alarms would otherwise keep firing where this app no longer shows them. Tells whether it answered. */
function clearOldBridge(signal?: AbortSignal): AppThunk<Promise<boolean>> {
    return async (dispatch, getState) => {
        if (selectIsReadOnly(getState())) return false
        const wasRead = await dispatch(readBridgeResources()).then(
            () => true,
            ignoreAppErrors,
        )
        if (wasRead !== true) return false

        for (const id of selectOwnItemIds(getState())) {
            if (signal?.aborted) break
            // If the move is cancelled, or the app ends halfway, the item is written again.
            await dispatch(saveEdit(writeRequested([id])))
            try {
                await dispatch(clearItem(id)).catch(ignoring('refused'))
            } catch (error) {
                ignoreAppErrors(error)
                break
            }
        }
        return true
    }
}

function clearItem(id: string): AppThunk {
    return async (dispatch, getState) => {
        await dispatch(giveBack(id))
        await dispatch(deleteResources(selectHeld(getState(), id)))
    }
}

/** The items that this phone has put on the bridge, and that are not over. */
function selectOwnItemIds(state: RootState): string[] {
    return Object.entries(selectSyncRecords(state))
        .filter(
            ([, { status }]) =>
                status.kind !== 'otherPhone' && !isEnding(status),
        )
        .map(([id]) => id)
        .filter(
            (id) =>
                selectHeld(state, id).length > 0 ||
                id in selectTakeovers(state),
        )
}

function selectLeftBehind(
    state: RootState,
    wasRead: boolean,
    now: number,
): LeftBehind {
    // With no reading, the records tell what the bridge may hold.
    function mayBeThere(id: string): boolean {
        const { status, isWriteUnconfirmed } = selectSyncRecord(state, id)
        return !wasRead && (status.kind === 'active' || isWriteUnconfirmed)
    }
    return {
        schedules: selectSchedules(state)
            .filter((schedule) => dueAt(schedule) > now)
            .filter(
                ({ id }) =>
                    mayBeThere(id) || selectHeld(state, id).some(canFire),
            ),
        accessories: selectTakenOverAccessories(state),
        isCleared: Object.keys(selectSyncRecords(state)).every(
            (id) => !mayBeThere(id) && selectHeld(state, id).length === 0,
        ),
    }
}
