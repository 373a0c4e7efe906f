import { createSelector } from '@reduxjs/toolkit'
import {
    canFire,
    identityOf,
    isAutomation,
    type BridgeResource,
} from '../../../domain/sync/resource'
import { tagPrefixFor } from '../../../domain/sync/tag'
import { readBridgeResources } from '../../core/bridgeResources/refresh'
import { selectResourcesByTagPrefix } from '../../core/bridgeResources/selectors'
import { deleteResources } from '../../sync/execute'
import { selectSyncRecords } from '../../sync/selectors'
import { syncBridge } from '../../sync/syncBridge'
import type { AppThunk } from '../../types'

/**
 * What earlier installations left on the bridge and nothing uses, item by item.
 * Another phone's preset scenes look the same, and that phone simply makes them again.
 */
export const selectUnusedResources = createSelector(
    [selectResourcesByTagPrefix, selectSyncRecords],
    (byTagPrefix, records): BridgeResource[][] => {
        const ours = Object.entries(records)
            .filter(([, { status }]) => status.kind !== 'otherPhone')
            .map(([id]) => tagPrefixFor(id))
        return Object.entries(byTagPrefix)
            .filter(
                ([prefix, resources]) =>
                    !ours.includes(prefix) && isUnused(resources),
            )
            .map(([, resources]) => resources)
    },
)

export function removeUnusedResources(): AppThunk {
    return async (dispatch, getState, { mutexes }) => {
        await mutexes.sync.run(async () => {
            const offered = new Set(
                selectUnusedResources(getState()).flat().map(identityOf),
            )
            await dispatch(readBridgeResources())
            for (const resources of selectUnusedResources(getState())) {
                if (
                    resources.every((resource) =>
                        offered.has(identityOf(resource)),
                    )
                )
                    await dispatch(deleteResources(resources))
            }
        })
        await dispatch(syncBridge())
    }
}

function isUnused(resources: BridgeResource[]): boolean {
    if (resources.some(isAutomation)) return !resources.some(canFire)
    return !resources.some(
        (resource) => resource.type === 'scene' && resource.isLocked,
    )
}
