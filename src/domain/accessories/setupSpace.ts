import type { ErrorCode } from '../common/appError'
import {
    freeSpace,
    shortageFor,
    spaceTakenBy,
    type Capacity,
    type CapacityKey,
} from '../sync/capacity'
import { diff } from '../sync/diff'
import type { BridgeResource } from '../sync/resource'
import type { SyncItem } from '../sync/syncItem'
import { keepingOffWorking } from './writeOrder'

const ERROR_CODES: Record<CapacityKey, ErrorCode> = {
    scenes: 'scenesFull',
    lightStates: 'scenesFull',
    schedules: 'schedulesFull',
    rules: 'rulesFull',
    conditions: 'rulesFull',
    actions: 'rulesFull',
    sensors: 'sensorsFull',
}

export interface SetupSpace {
    ruleCount: number
    freeRules: number
    /** Null if the bridge has the space. */
    errorCode: ErrorCode | null
}

/** What is new must fit beside what the bridge holds of the saved version, which goes last. */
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
    const created = keepingOffWorking(operations).flatMap((each) =>
        each.kind === 'create' ? each.desired : [],
    )
    const shortage = shortageFor(created, capacity)
    return {
        ruleCount: spaceTakenBy(edited.resources).rules,
        freeRules: Math.max(0, freeSpace(capacity, 'rules')),
        errorCode: shortage ? ERROR_CODES[shortage] : null,
    }
}
