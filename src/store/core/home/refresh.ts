import { recogniseGroups } from '../../../domain/lights/knownGroups'
import {
    createLightIdMap,
    recogniseLights,
} from '../../../domain/lights/knownLights'
import { mergeReadings } from '../../../domain/lights/readings'
import { forgetLongGone } from '../../../domain/userData/forgetLongGone'
import type { AppThunk } from '../../types'
import { retryIfBusy } from '../connection/retryIfBusy'
import { selectReferences } from '../userData/selectors'
import { homeRead, readingEnded } from './actions'

/** Reads the lights and groups. It shares a mutex with edits to them, so that no old reading undoes one. */
export function refreshHome(): AppThunk {
    return (dispatch, _getState, { mutexes }) =>
        mutexes.lightsAndGroups.coalesce(() => dispatch(readHome()))
}

/**
 * Runs an edit to lights or groups on a fresh reading: since the last poll, another app
 * may have deleted one, and the bridge given its number to a new one.
 */
export function editHome<T>(edit: AppThunk<Promise<T>>): AppThunk<Promise<T>> {
    return (dispatch, _getState, { mutexes }) =>
        mutexes.lightsAndGroups.run(() =>
            retryIfBusy(async () => {
                await dispatch(readHome())
                return dispatch(edit)
            }),
        )
}

/** The caller must hold the `lightsAndGroups` mutex. */
export function readHome(): AppThunk {
    return async (dispatch, getState, { bridge, services }) => {
        const before = getState()
        const [lightReadings, groupReadings] = await Promise.all([
            bridge.readLights(),
            bridge.readGroups(),
        ])
        const { saved, cache, pendingCommands } = getState()
        if (saved.bridge?.id !== before.saved.bridge?.id) return

        const now = services.clock.now()
        const knownLights = recogniseLights(
            saved.knownLights,
            lightReadings,
            now,
        )
        const { toApp } = createLightIdMap(knownLights)
        const knownGroups = recogniseGroups(
            saved.knownGroups,
            groupReadings.map(({ bridgeLightIds, ...group }) => ({
                ...group,
                lightIds: bridgeLightIds.map(toApp),
            })),
            now,
            services.newUuid,
        )
        const lights = mergeReadings(
            cache.lights ?? {},
            lightReadings.map(({ bridgeLightId, ...light }) => {
                const id = toApp(bridgeLightId)
                return {
                    ...light,
                    id,
                    uniqueId: knownLights[id]?.uniqueId ?? null,
                }
            }),
            // A command that ended meanwhile is newer than what was read of its lights.
            (id) =>
                pendingCommands.lastSettled[id] !==
                before.pendingCommands.lastSettled[id],
        )

        const kept = forgetLongGone(
            { knownLights, knownGroups },
            () => selectReferences(getState()),
            now,
        )
        const hasChanged =
            lights !== cache.lights ||
            kept.knownLights !== saved.knownLights ||
            kept.knownGroups !== saved.knownGroups
        if (hasChanged) dispatch(homeRead({ lights, ...kept }))
        dispatch(readingEnded())
    }
}
