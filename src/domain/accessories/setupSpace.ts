import type { ErrorCode } from '../common/appError'
import {
    freeSpace,
    FULL_ERROR_CODES,
    shortageFor,
    spaceTakenBy,
    type Capacity,
} from '../sync/capacity'
import { diff } from '../sync/diff'
import type { BridgeResource } from '../sync/resource'
import type { SyncItem } from '../sync/syncItem'
import { orderSwitchOperations } from './writeOrder'

export interface SetupSpace {
    ruleCount: number
    freeRules: number
    /** Null if the bridge has the space. */
    errorCode: ErrorCode | null
}

/** The saved version is deleted last, so an edit's new resources must fit beside it. */
export function spaceForEdit(
    edited: SyncItem,
    saved: SyncItem | undefined,
    held: BridgeResource[],
    capacity: Capacity,
): SetupSpace {
    const savedScenes = (saved?.resources ?? []).filter(
        (each) => each.type === 'scene',
    )
    const sceneChanges = Object.fromEntries(
        held
            .filter(({ type }) => type === 'scene')
            .map(({ id, tag }) => [
                id,
                savedScenes.find((scene) => scene.tag === tag)?.changes ?? {},
            ]),
    )
    const { operations } = diff(edited.resources, {
        resources: held,
        sceneChanges,
        goneLightIds: [],
        skewMs: 0,
        isOutOfScenes: false,
    })
    const created = orderSwitchOperations(operations).flatMap((each) =>
        each.kind === 'create' ? each.desired : [],
    )
    const shortage = shortageFor(created, capacity)
    return {
        ruleCount: spaceTakenBy(edited.resources).rules,
        freeRules: Math.max(0, freeSpace(capacity, 'rules')),
        errorCode: shortage ? FULL_ERROR_CODES[shortage] : null,
    }
}
