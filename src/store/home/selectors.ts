import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit'
import { isEqual, mapValues } from 'es-toolkit'
import type { Group } from '../../domain/group'
import type { Light, Lights } from '../../domain/light'
import { stateAfter } from '../../domain/lightChange'
import type { Home } from '../../domain/target'
import type { PendingChange } from '../lights/pendingSlice'
import type { RootState } from '../types'

const NO_LIGHTS: Lights = {}

const selectConfirmedLights = (state: RootState): Lights =>
    state.cache.lights ?? NO_LIGHTS

export const selectHasReadHome = (state: RootState): boolean =>
    state.cache.lights !== null

const withPending = weakMapMemoize(
    (light: Light, pending: PendingChange[]): Light => ({
        ...light,
        state: pending.reduce(
            (state, { change }) => stateAfter(state, change),
            light.state,
        ),
    }),
)

/** The lights as the owner should see them: with the commands that are still under way. */
export const selectLights = createSelector(
    [selectConfirmedLights, (state: RootState) => state.pending.byLight],
    (lights, byLight): Lights =>
        mapValues(lights, (light) => {
            const pending = byLight[light.id]
            return pending?.length ? withPending(light, pending) : light
        }),
)

export const selectLight = (state: RootState, id: string): Light | undefined =>
    selectLights(state)[id]

export const selectGroups = (state: RootState): Group[] => state.saved.groups

export const selectGroup = (
    state: RootState,
    id: string | null | undefined,
): Group | undefined => selectGroups(state).find((group) => group.id === id)

export const selectHome = createSelector(
    [selectLights, selectGroups],
    (lights, groups): Home => ({ lights, groups }),
)

const ignoringStates = lruMemoize((lights: Lights) => lights, {
    resultEqualityCheck: areSameLamps,
})

/**
 * The home for work that does not care how the lamps shine: it keeps its
 * identity, and its stale states, until a lamp or a group itself changes.
 */
export const selectLayout = createSelector(
    [
        (state: RootState) => ignoringStates(selectConfirmedLights(state)),
        selectGroups,
    ],
    (lights, groups): Home => ({ lights, groups }),
)

function areSameLamps(a: Lights, b: Lights): boolean {
    const describe = (lights: Lights): unknown =>
        mapValues(lights, ({ name, uniqueId, abilities }) => [
            name,
            uniqueId,
            abilities,
        ])
    return isEqual(describe(a), describe(b))
}
