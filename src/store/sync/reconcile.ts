import { filterAsync, intersection, intersectionBy } from 'es-toolkit'
import { AppError } from '../../domain/common/appError'
import { findConflict } from '../../domain/sync/conflict'
import { lightIdsOf, readsSensor } from '../../domain/sync/contents'
import { diff, isCleanUp, type Actual } from '../../domain/sync/diff'
import { tagKeyOf } from '../../domain/sync/resolveTags'
import type { BridgeResource } from '../../domain/sync/resource'
import { revisionsOf } from '../../domain/sync/revision'
import { alternativesOf, type SyncItem } from '../../domain/sync/syncItem'
import type { Conflict, SyncRecord } from '../../domain/sync/syncRecord'
import { selectDaylight, selectSkewMs } from '../core/bridgeResources/calendar'
import { readBridgeResources } from '../core/bridgeResources/refresh'
import { selectHeld } from '../core/bridgeResources/selectors'
import { selectAbsentLights } from '../core/home/selectors'
import type { AppThunk, RootState } from '../types'
import { execute } from './execute'
import { selectSyncRecord } from './selectors'
import { recordUpdated } from './syncRecordsSlice'

/**
 * Makes the bridge hold the item's resources, unless that would undo what someone
 * else did there. It starts from what the bridge holds, so it is safe to repeat
 * after any failure. The caller must hold the `sync` mutex.
 */
export function reconcile(
    item: SyncItem,
    { isOutOfScenes = false } = {},
): AppThunk<Promise<Conflict | null>> {
    return async (dispatch, getState, { persistence }) => {
        const { id } = item
        const actual = { ...(await dispatch(readActual(item))), isOutOfScenes }
        const plan = diff(item.resources, actual)
        const record = selectSyncRecord(getState(), id)
        const conflict = findConflict(item, record, actual, plan.operations)
        if (conflict) return conflict

        if (!plan.operations.every(isCleanUp)) {
            if (item.errorCode && item.resources.length > 0)
                throw new AppError(item.errorCode)
            dispatch(
                recordUpdated({
                    id,
                    isWriteRequested: true,
                    isWriteUnconfirmed: true,
                    emptySince: null,
                }),
            )
            // Stored first: an app that is killed halfway must not go on trusting the old version.
            if (!item.isOptional) await persistence.flush()
            await dispatch(switchDaylightOnFor(item))
        }
        const operations = item.reorder?.(plan.operations) ?? plan.operations
        const ids = await dispatch(execute({ ...plan, operations }))
        dispatch(
            recordUpdated({
                id,
                ...inSyncRecord(ids, selectHeld(getState(), id)),
            }),
        )
        return null
    }
}

/** What the record says once the bridge holds exactly the item's resources. */
export function inSyncRecord(
    ids: SyncRecord['ids'],
    held: BridgeResource[],
): Partial<SyncRecord> {
    return {
        ids,
        revisions: revisionsOf(held),
        isWriteRequested: false,
        isWriteUnconfirmed: false,
    }
}

/** What the bridge holds of an item. A rule counts as disabled while its sensor is switched off. */
export function selectActualResources(
    state: RootState,
    itemId: string,
): BridgeResource[] {
    const daylight = selectDaylight(state)
    return selectHeld(state, itemId).map((resource) =>
        daylight?.isSwitchedOff && readsSensor(resource, daylight.sensorId)
            ? { ...resource, enabled: false }
            : resource,
    )
}

function readActual(
    item: SyncItem,
): AppThunk<Promise<Omit<Actual, 'isOutOfScenes'>>> {
    return async (dispatch, getState, { bridge }) => {
        const resources = selectActualResources(getState(), item.id)
        const sceneChanges: Actual['sceneChanges'] = {}
        for (const { type, id } of intersectionBy(
            resources,
            alternativesOf(item).flat(),
            tagKeyOf,
        )) {
            if (type === 'scene')
                sceneChanges[id] = await bridge.readSceneChanges(id)
        }
        const goneLightIds = await dispatch(readGoneLights(item))
        const skewMs = selectSkewMs(getState())
        return { resources, sceneChanges, goneLightIds, skewMs }
    }
}

// A list can be incomplete, so the bridge is asked for each light that it leaves out.
function readGoneLights({ resources }: SyncItem): AppThunk<Promise<string[]>> {
    return (_dispatch, getState, { bridge }) => {
        const absentIds = selectAbsentLights(getState()).map(({ id }) => id)
        return filterAsync(
            intersection(absentIds, lightIdsOf(resources)),
            async (id) => !(await bridge.hasLight(id)),
        )
    }
}

// The Daylight sensor is switched on before the rules are written. It then updates its value,
// which a rule would take for dusk or dawn.
function switchDaylightOnFor({ resources }: SyncItem): AppThunk {
    return async (dispatch, getState, { bridge }) => {
        const daylight = selectDaylight(getState())
        if (!daylight?.isSwitchedOff) return
        if (
            !resources.some((resource) =>
                readsSensor(resource, daylight.sensorId),
            )
        )
            return
        await bridge.switchSensorOn(daylight.sensorId)
        await dispatch(readBridgeResources())
    }
}
