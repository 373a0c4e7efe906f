import { partition } from 'es-toolkit'
import { firesOnTime } from './compare'
import { lightIdsOf } from './contents'
import { resolveTags } from './resolveTags'
import { canFire, type BridgeResource } from './resource'
import { alternativesOf, type SyncItem } from './syncItem'
import type { SyncRecord } from './syncRecord'

/** The times at which the bridge may fire an item whose last edit did not go through. */
export type PossibleFirings = 'none' | 'oldTime' | 'newTime' | 'eitherTime'

export function possibleFirings(
    item: SyncItem,
    { ids, isWriteUnconfirmed }: SyncRecord,
    held: BridgeResource[],
): PossibleFirings {
    const desired = alternativesOf(item)
        .flat()
        .map((resource) => resolveTags(resource, ids))
    const firing = lightIdsOf(held).length > 0 ? held.filter(canFire) : []
    const [onTime, others] = partition(firing, (automation) =>
        desired.some((resource) => firesOnTime(automation, resource)),
    )
    const mayFireAtNewTime =
        onTime.length > 0 || (isWriteUnconfirmed && desired.length > 0)
    if (others.length === 0) return mayFireAtNewTime ? 'newTime' : 'none'
    return mayFireAtNewTime ? 'eitherTime' : 'oldTime'
}
