import { differenceBy, isEqual } from 'es-toolkit'
import { readConfig } from '../../bridge/config'
import { readDaylight } from '../../bridge/daylight'
import { readGroups } from '../../bridge/groups'
import { readLights } from '../../bridge/lights'
import { readScenes } from '../../bridge/scenes'
import { readTriggers } from '../../bridge/triggers'
import { recogniseGroups } from '../../domain/group'
import { mergeReadings, reusedIds } from '../../domain/readings'
import { packIfReset } from '../backup/reset'
import { bridgeUpdated } from '../connection/bridgeSlice'
import type { AppThunk } from '../types'
import { homeRead } from './actions'
import { holdingsRead, type Holdings } from './holdingsSlice'

/** Reads the lights and groups. Edits to them take turns with it, so that no old reading undoes one. */
export function refreshHome(): AppThunk {
    return (dispatch, _getState, { turns }) =>
        turns.share('home', () => dispatch(readHome()))
}

/** For work that already has the turn. */
export function readHome(): AppThunk {
    return async (dispatch, getState, { bridge, services }) => {
        const before = getState()
        const [readings, groupReadings] = await Promise.all([
            readLights(bridge),
            readGroups(bridge),
        ])

        if (getState().saved.bridge?.id !== before.saved.bridge?.id) return

        dispatch(packIfReset(readings))
        const { saved, cache, pending } = getState()

        // A command that ended meanwhile is newer than what was read of its lights.
        const isOutdated = (id: string): boolean =>
            pending.lastSettled[id] !== before.pending.lastSettled[id]
        const lights = mergeReadings(cache.lights ?? {}, readings, isOutdated)
        const groups = recogniseGroups(
            saved.groups,
            groupReadings,
            services.newUuid,
        )
        const hasSameGroups = isEqual(groups, saved.groups)
        if (lights === cache.lights && hasSameGroups) return

        dispatch(
            homeRead({
                lights,
                groups: hasSameGroups ? saved.groups : groups,
                goneGroups: differenceBy(saved.groups, groups, ({ id }) => id),
                reusedLightIds: reusedIds(saved.knownLights, readings),
            }),
        )
    }
}

export function refreshHoldings(): AppThunk<Promise<Holdings>> {
    return async (dispatch, _getState, { bridge, services }) => {
        const [{ identity, clock }, scenes, triggers, daylight] =
            await Promise.all([
                readConfig(bridge, services.clock),
                readScenes(bridge),
                readTriggers(bridge),
                readDaylight(bridge),
            ])
        const holdings = { clock, scenes, triggers, daylight }
        dispatch(
            bridgeUpdated({
                name: identity.name,
                apiVersion: identity.apiVersion,
            }),
        )
        dispatch(holdingsRead(holdings))
        return holdings
    }
}
