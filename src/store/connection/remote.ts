import { testRemoteAddress } from '../../bridge/remoteTest'
import type { Address } from '../../domain/address'
import type { RemoteAccess, RemoteVerdict } from '../../domain/bridge'
import { saveEdit } from '../persistence/savedData'
import type { AppThunk } from '../types'
import { bridgeUpdated } from './bridgeSlice'
import { requireBridge } from './selectors'

export function testRemote(address: Address): AppThunk<Promise<RemoteVerdict>> {
    return (_dispatch, getState, { services }) =>
        testRemoteAddress(
            services.transport,
            requireBridge(getState()),
            address,
        )
}

export function saveRemote(remote: RemoteAccess | null): AppThunk {
    return saveEdit(bridgeUpdated({ remote }))
}
