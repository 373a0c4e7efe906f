import {
    errorCodeOf,
    ignoreAppErrors,
    ignoring,
    isTransient,
} from '../../domain/common/appError'
import { inDeleteOrder, type Diff } from '../../domain/sync/diff'
import {
    resolveTags,
    tagKeyOf,
    type IdsByTag,
} from '../../domain/sync/resolveTags'
import type { BridgeResource } from '../../domain/sync/resource'
import {
    resourceCreated,
    resourceDeleted,
    resourceUpdated,
} from '../core/bridgeResources/bridgeResourcesSlice'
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
        // What a failure can delete again. After an update or a deletion, the item needs what was
        // created before it, so the list starts afresh.
        let undoable: BridgeResource[] = []

        try {
            for (const operation of operations) {
                if (operation.kind === 'delete') {
                    undoable = []
                    await dispatch(remove(operation.held))
                    continue
                }
                const desired = resolveTags(operation.desired, ids)
                if (operation.kind === 'update') {
                    const updated = await bridge.updateResource(
                        operation.held,
                        desired,
                    )
                    dispatch(resourceUpdated(updated))
                    undoable = []
                } else {
                    const created = await bridge.createResource(desired)
                    dispatch(resourceCreated(created))
                    undoable.push(created)
                    ids[tagKeyOf(desired)] = created.id
                }
            }
        } catch (error) {
            // The bridge will not take the rest, and half a version is of no use.
            if (!isTransient(errorCodeOf(error)))
                await dispatch(deleteResources(undoable)).catch(ignoreAppErrors)
            throw error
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
