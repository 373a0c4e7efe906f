import { testRemoteAddress } from '../../../bridge/connection/remoteTest'
import type { Address } from '../../../domain/connection/address'
import type {
    RemoteAccess,
    RemoteVerdict,
} from '../../../domain/connection/bridge'
import { bridgeUpdated } from '../../core/connection/bridgeSlice'
import { requireBridge } from '../../core/connection/selectors'
import { saveEdit } from '../../core/userData/saveEdit'
import type { AppThunk } from '../../types'

export function testRemote(address: Address): AppThunk<Promise<RemoteVerdict>> {
    return (_dispatch, getState, { services }) =>
        testRemoteAddress(services, requireBridge(getState()), address)
}

export function saveRemote(remote: RemoteAccess | null): AppThunk {
    return saveEdit(bridgeUpdated({ remote }))
}
