import type { FoundBridge } from '../../../domain/connection/bridge'
import { bridgeUpdated } from '../../core/connection/bridgeSlice'
import { requireBridge } from '../../core/connection/selectors'
import { saveEdit } from '../../core/userData/saveEdit'
import type { AppThunk } from '../../types'
import { searchForBridges } from './pairing'

/**
 * Searches for the paired bridge at another address. Its certificate must match too, not
 * only its id.
 */
export function findMyBridge(): AppThunk<
    Promise<'found' | 'newCertificate' | 'notFound'>
> {
    return async (dispatch, getState) => {
        const { id, pin } = requireBridge(getState())
        const search = new AbortController()
        const withOurId: FoundBridge[] = []
        const onFound = (found: FoundBridge): void => {
            if (found.id !== id) return
            withOurId.push(found)
            if (found.pin === pin) search.abort()
        }
        await dispatch(searchForBridges({ signal: search.signal, onFound }))

        const ours = withOurId.find((found) => found.pin === pin)
        if (ours) {
            await dispatch(saveEdit(bridgeUpdated({ address: ours.address })))
            return 'found'
        }
        return withOurId.some((found) => found.pin !== null)
            ? 'newCertificate'
            : 'notFound'
    }
}
