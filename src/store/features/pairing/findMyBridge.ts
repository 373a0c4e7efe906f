import {
    matchBridge,
    type BridgeMatch,
    type FoundBridge,
} from '../../../domain/connection/bridge'
import { bridgeUpdated } from '../../core/connection/bridgeSlice'
import { requireBridge } from '../../core/connection/selectors'
import { saveEdit } from '../../core/userData/saveEdit'
import type { AppThunk } from '../../types'
import { searchForBridges } from './pairing'

/** Searches the Wi-Fi for the paired bridge, and moves to the address at which it answers. */
export function findMyBridge(): AppThunk<
    Promise<'found' | 'newCertificate' | 'notFound'>
> {
    return async (dispatch, getState) => {
        const paired = requireBridge(getState())
        const search = new AbortController()
        const byMatch = new Map<BridgeMatch, FoundBridge>()
        const onFound = (found: FoundBridge): void => {
            byMatch.set(matchBridge(paired, found), found)
            if (byMatch.has('same')) search.abort()
        }
        await dispatch(searchForBridges({ signal: search.signal, onFound }))

        const ours = byMatch.get('same')
        if (!ours)
            return byMatch.has('newCertificate') ? 'newCertificate' : 'notFound'
        await dispatch(followBridge(ours))
        return 'found'
    }
}

/** Moves to the address of a bridge that was found, but only if it is the paired one. */
export function followBridge(
    found: FoundBridge,
): AppThunk<Promise<BridgeMatch>> {
    return async (dispatch, getState) => {
        const match = matchBridge(requireBridge(getState()), found)
        if (match === 'same')
            await dispatch(saveEdit(bridgeUpdated({ address: found.address })))
        return match
    }
}
