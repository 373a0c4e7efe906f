import { compact, differenceBy, pick, unionBy } from 'es-toolkit'
import { keyOf } from '../../../domain/sync/resource'
import { hasTag } from '../../../domain/sync/tag'
import type { AppThunk } from '../../types'
import { bridgeUpdated } from '../connection/bridgeSlice'
import { accessoriesRead } from './accessoriesSlice'
import { bridgeResourcesRead } from './bridgeResourcesSlice'
import { selectResources } from './selectors'

export function refreshBridgeResources(): AppThunk {
    return (dispatch, _getState, { mutexes }) =>
        mutexes.sync.run(() => dispatch(readBridgeResources()))
}

/** The caller must hold the `sync` mutex. */
export function readBridgeResources(): AppThunk {
    return async (dispatch, getState, { bridge, services }) => {
        const [{ identity, clock }, { accessories, otherRules, ...lists }] =
            await Promise.all([bridge.readConfig(), bridge.readResourceLists()])
        // A list can be incomplete, so the bridge is asked for each tagged resource that it leaves out.
        const unlisted = differenceBy(
            selectResources(getState()).filter(hasTag),
            lists.resources.filter(hasTag),
            keyOf,
        )
        const found = await Promise.all(unlisted.map(bridge.readResource))
        const resources = unionBy(compact(found), lists.resources, keyOf)

        dispatch(bridgeUpdated(pick(identity, ['name', 'apiVersion'])))
        dispatch(bridgeResourcesRead({ ...lists, resources, clock }))
        dispatch(
            accessoriesRead({
                accessories,
                otherRules,
                at: services.clock.now(),
            }),
        )
    }
}
