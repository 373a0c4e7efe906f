import hash from '@emotion/hash'
import { weakMapMemoize } from '@reduxjs/toolkit'
import { identityOf, type BridgeResource } from './resource'
import { isStoredPart } from './tag'

// These change without anyone editing what a resource does. The bridge itself
// takes a removed light out of its scenes.
const NOT_PART_OF_REVISION = {
    name: null,
    hasOurCredential: null,
    isLocked: null,
    lightIds: null,
    lightRequest: undefined,
}

// Each sync asks for the revision of every resource, and few of them have changed.
export const revisionOf = weakMapMemoize((resource: BridgeResource): string => {
    const ownEdits = isStoredPart(resource) && { revision: null }
    return hash(
        JSON.stringify({ ...resource, ...NOT_PART_OF_REVISION, ...ownEdits }),
    )
})

export function revisionsOf(
    resources: BridgeResource[],
): Record<string, string> {
    return Object.fromEntries(
        resources.map((resource) => [
            identityOf(resource),
            revisionOf(resource),
        ]),
    )
}
