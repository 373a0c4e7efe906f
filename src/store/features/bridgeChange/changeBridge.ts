import { noop } from 'es-toolkit'
import { ignoreAppErrors } from '../../../domain/common/appError'
import type { Bridge } from '../../../domain/connection/bridge'
import {
    NO_CHOICES,
    type Choices,
    type Preview,
} from '../../../domain/snapshot/preview'
import { bridgePaired } from '../../core/connection/bridgeSlice'
import { requireBridge, selectBridge } from '../../core/connection/selectors'
import { bridgeLeft } from '../../core/userData/actions'
import type { AppThunk } from '../../types'
import { stopEffect } from '../effects/session'
import { replaceUserData } from '../snapshot/install'
import {
    assertStillTrue,
    readPreview,
    readPreviewAgain,
} from '../snapshot/preview'
import { clearOldBridge, selectLeftBehind, type LeftBehind } from './oldBridge'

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
