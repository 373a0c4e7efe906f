import { intersection, omit } from 'es-toolkit'
import {
    errorCodeOf,
    ignoreAppErrors,
    ignoring,
    isTransient,
} from '../../domain/common/appError'
import { inDeleteOrder, lightIdsOf, type Diff } from '../../domain/sync/diff'
import {
    resolveTags,
    tagKeyOf,
    type IdsByTag,
} from '../../domain/sync/resolveTags'
import type {
    BridgeResource,
    DesiredResource,
} from '../../domain/sync/resource'
import {
    resourceCreated,
    resourceDeleted,
    resourceUpdated,
} from '../core/bridgeResources/bridgeResourcesSlice'
import { selectAbsentLights } from '../core/home/selectors'
import type { AppThunk } from '../types'

/**
 * Runs a diff's operations in order, and keeps the cache in step with each.
 * Gives the ids of the item's resources. The caller must hold the `sync` mutex.
 */
export function execute({
    operations,
    ids: keptIds,
}: Diff): AppThunk<Promise<IdsByTag>> {
    return async (dispatch, _getState, { bridge }) => {
        const ids = { ...keptIds }
        const created: BridgeResource[] = []

        for (const operation of operations) {
            if (operation.kind === 'delete') {
                await dispatch(remove(operation.held))
                continue
            }
            const desired = resolveTags(operation.desired, ids)
            try {
                if (operation.kind === 'update') {
                    dispatch(
                        resourceUpdated(
                            await bridge.updateResource(
                                operation.held,
                                desired,
                            ),
                        ),
                    )
                } else {
                    const resource = await dispatch(create(desired))
                    dispatch(resourceCreated(resource))
                    created.push(resource)
                    ids[tagKeyOf(desired)] = resource.id
                }
            } catch (error) {
                // The bridge will not take the rest, and half a version is of no use.
                if (!isTransient(errorCodeOf(error)))
                    await dispatch(deleteResources(created)).catch(
                        ignoreAppErrors,
                    )
                throw error
            }
        }
        return ids
    }
}

/** Deletes the resources of one item, in a safe order. */
export function deleteResources(resources: BridgeResource[]): AppThunk {
    return async (dispatch) => {
        for (const resource of inDeleteOrder(resources))
            await dispatch(remove(resource))
    }
}

function create(desired: DesiredResource): AppThunk<Promise<BridgeResource>> {
    return async (_dispatch, getState, { bridge }) => {
        const absentIds = intersection(
            lightIdsOf([desired]),
            selectAbsentLights(getState()).map(({ id }) => id),
        )
        if (desired.type !== 'scene' || absentIds.length === 0)
            return bridge.createResource(desired)

        // A light that was only left out of a reply is accepted. One that is really gone is not.
        const whole = await bridge
            .createResource(desired)
            .catch(ignoring('refused', 'missing'))
        return (
            whole ??
            bridge.createResource({
                ...desired,
                changes: omit(desired.changes, absentIds),
            })
        )
    }
}

// A scene that another app's rule uses cannot be deleted. It stays, and a later round tries again.
function remove(resource: BridgeResource): AppThunk {
    return async (dispatch, _getState, { bridge }) => {
        await bridge
            .deleteResource(resource)
            .then(
                () => dispatch(resourceDeleted(resource)),
                ignoring('sceneLocked'),
            )
    }
}
