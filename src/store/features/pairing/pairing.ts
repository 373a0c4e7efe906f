import { identify } from '../../../bridge/connection/identify'
import { awaitLinkButton } from '../../../bridge/connection/linkButton'
import {
    searchAddresses,
    type SearchOptions,
} from '../../../bridge/connection/search'
import { AppError, failWith } from '../../../domain/common/appError'
import type { Address } from '../../../domain/connection/address'
import type { FoundBridge } from '../../../domain/connection/bridge'
import type { Preview } from '../../../domain/snapshot/preview'
import { bridgePaired } from '../../core/connection/bridgeSlice'
import { selectBridge } from '../../core/connection/selectors'
import { saveEdit } from '../../core/userData/saveEdit'
import type { AppThunk } from '../../types'
import { previewBridgeChange } from '../bridgeChange/changeBridge'

const LOOK_UP_TIMEOUT_MS = 5000

export function searchForBridges(options: SearchOptions): AppThunk {
    return async (_dispatch, _getState, { services }) => {
        await searchAddresses(
            services,
            await services.discovery.candidates(),
            options,
        )
    }
}

export function lookUpBridge(address: Address): AppThunk<Promise<FoundBridge>> {
    return async (_dispatch, _getState, { services }) => {
        const result = await identify(services, address, LOOK_UP_TIMEOUT_MS)
        if (result.outcome === 'bridge') return result.bridge
        if (result.outcome === 'busy') throw new AppError('busy')
        throw new AppError(
            result.outcome === 'notABridge' ? 'notABridge' : 'noAnswer',
        )
    }
}

/**
 * Waits for the link button, then stores the bridge and its credential. For another
 * bridge than the paired one, it resolves to a preview, and `changeBridge` does the rest.
 */
export function pairBridge(
    found: FoundBridge,
    signal: AbortSignal,
): AppThunk<Promise<Preview | null>> {
    return async (dispatch, getState, { services }) => {
        const previous = selectBridge(getState())
        const same = previous?.id === found.id ? previous : null
        if (same?.pin && found.pin === null) throw new AppError('notEncrypted')

        const credential = await awaitLinkButton(services, found, signal)
        if (credential === null || signal.aborted) return null

        await services.secrets
            .write(found.id, credential)
            .catch(failWith('secretsLocked'))
        const lastSeen = new Date(services.clock.now()).toISOString()
        const bridge = { ...found, remote: same?.remote ?? null, lastSeen }
        if (previous && !same)
            return dispatch(previewBridgeChange(bridge, signal))

        await dispatch(saveEdit(bridgePaired(bridge)))
        return null
    }
}
