import { createSelector } from '@reduxjs/toolkit'
import { isEmptyObject, keyBy, mapValues } from 'es-toolkit'
import type { Absence } from '../../../domain/lights/absence'
import { inRoomOrder, type Group } from '../../../domain/lights/group'
import type { Home, Layout } from '../../../domain/lights/home'
import {
    withAbsentMembers,
    type KnownGroup,
} from '../../../domain/lights/knownGroups'
import {
    createLightIdMap,
    type KnownLight,
    type KnownLights,
} from '../../../domain/lights/knownLights'
import type { Light, Lights } from '../../../domain/lights/light'
import { stateAfter } from '../../../domain/lights/lightChange'
import type { RootState } from '../../types'
import { selectIsReadOnly } from '../connection/selectors'
import { selectExemptLightIds, selectRoomOrder } from '../userData/selectors'
import type { PendingChange } from './pendingCommandsSlice'

const NO_LIGHTS: Lights = {}

export const selectConfirmedLights = (state: RootState): Lights =>
    state.cache.lights ?? NO_LIGHTS

export const selectHasReadHome = (state: RootState): boolean =>
    state.cache.lights !== null

/** The bridge answers, but not with its lights. Offline has a notice of its own. */
export const selectIsOutdated = (state: RootState): boolean =>
    state.isOutdated && !selectIsReadOnly(state)

export const selectIsStreamOpen = (state: RootState): boolean =>
    state.stream.isOpen

/** Whether a command for the light has been issued since the state `before`. */
export const selectHasCommandSince = (
    state: RootState,
    before: RootState,
    lightId: string,
): boolean =>
    state.pendingCommands.lastIssued[lightId] !==
    before.pendingCommands.lastIssued[lightId]

export const selectHasPendingCommand = (
    state: RootState,
    lightId: string,
): boolean => Boolean(state.pendingCommands.byLight[lightId]?.length)

/** Whether a command for the light is under way, or has ended after this instant of the phone's clock. */
export const selectHasCommandAfter = (
    state: RootState,
    lightId: string,
    instant: number,
): boolean =>
    selectHasPendingCommand(state, lightId) ||
    (state.pendingCommands.settledAt[lightId] ?? -Infinity) > instant

export const selectAreCommandsSettled = (state: RootState): boolean =>
    Object.values(state.pendingCommands.byLight).every(
        ({ length }) => length === 0,
    )

// Only the last result is kept for each light. `weakMapMemoize` would add one at each step of a drag.
const lastShown = new WeakMap<
    Light,
    { pending: PendingChange[]; shown: Light }
>()

function withPending(light: Light, pending: PendingChange[]): Light {
    const last = lastShown.get(light)
    if (last?.pending === pending) return last.shown

    // A step of a drag only adds a command, so the earlier ones need not be applied again.
    const shown = last?.pending.every((each, index) => each === pending[index])
        ? afterChanges(last.shown, pending.slice(last.pending.length))
        : afterChanges(light, pending)
    lastShown.set(light, { pending, shown })
    return shown
}

function afterChanges(light: Light, changes: PendingChange[]): Light {
    const state = changes.reduce(
        (before, { change }) => stateAfter(before, change),
        light.state,
    )
    return { ...light, state }
}

/** The lights as the owner should see them: with the commands that are still under way. */
export const selectLights = createSelector(
    [
        selectConfirmedLights,
        (state: RootState) => state.pendingCommands.byLight,
    ],
    (lights, byLight): Lights =>
        mapValues(lights, (light) => {
            const pending = byLight[light.id]
            return pending?.length ? withPending(light, pending) : light
        }),
)

export const selectLight = (state: RootState, id: string): Light | undefined =>
    selectLights(state)[id]

export const selectKnownLights = (state: RootState): KnownLights =>
    state.saved.knownLights

export const selectKnownGroups = (state: RootState): KnownGroup[] =>
    state.saved.knownGroups

export const selectKnownGroup = (
    state: RootState,
    id: string,
): KnownGroup | undefined =>
    selectKnownGroups(state).find(({ group }) => group.id === id)

export const selectLightIdMap = createSelector(
    [selectKnownLights],
    createLightIdMap,
)

/** The groups that the bridge lists, with the rooms in the owner's order. */
export const selectGroups = createSelector(
    [selectKnownGroups, selectRoomOrder],
    (known, roomOrder): Group[] =>
        inRoomOrder(
            known
                .filter(({ absence }) => absence === null)
                .map(({ group }) => group),
            roomOrder,
        ),
)

export const selectAbsentGroups = createSelector(
    [selectKnownGroups],
    (known): Group[] =>
        known
            .filter(({ absence }) => absence !== null)
            .map(({ group }) => group),
)

export const selectAbsentLights = createSelector(
    [selectKnownLights],
    (known): KnownLight[] =>
        Object.values(known).filter(({ absence }) => absence !== null),
)

export const selectHasUnconfirmedAbsence = createSelector(
    [selectKnownLights, selectKnownGroups],
    (lights, groups): boolean =>
        [...Object.values(lights), ...groups].some(
            ({ absence }) => absence?.isConfirmed === false,
        ) ||
        groups.some(
            ({ absence, absentMembers }) =>
                absence === null && !isEmptyObject(absentMembers),
        ),
)

export const selectGroup = (
    state: RootState,
    id: string | null | undefined,
): Group | undefined => selectGroups(state).find((group) => group.id === id)

export const selectHome = createSelector(
    [selectLights, selectGroups, selectAbsentGroups, selectExemptLightIds],
    (lights, groups, absentGroups, exemptLightIds): Home => ({
        lights,
        groups,
        absentGroups,
        exemptLightIds,
    }),
)

/** Unlike `selectHome`, this keeps its identity while lights only change their state. */
export const selectLayout = createSelector(
    [selectKnownLights, selectGroups, selectAbsentGroups, selectExemptLightIds],
    (known, groups, absentGroups, exemptLightIds): Layout => ({
        lights: lightsWhere(known, (absence) => absence === null),
        groups,
        absentGroups,
        exemptLightIds,
    }),
)

/**
 * The layout from which scenes and schedules are made. It still has what has only
 * just gone absent, so that one odd reply removes nothing from the bridge.
 */
export const selectSyncLayout = createSelector(
    [selectKnownLights, selectKnownGroups, selectExemptLightIds],
    (knownLights, knownGroups, exemptLightIds): Layout => ({
        lights: lightsWhere(knownLights, (absence) => !absence?.isConfirmed),
        groups: knownGroups.map(withAbsentMembers),
        exemptLightIds,
    }),
)

function lightsWhere(
    known: KnownLights,
    isIncluded: (absence: Absence | null) => boolean,
): Layout['lights'] {
    const lights = Object.values(known).flatMap(
        ({ id, name, uniqueId, abilities, absence }) =>
            abilities && isIncluded(absence)
                ? { id, name, uniqueId, abilities }
                : [],
    )
    return keyBy(lights, ({ id }) => id)
}
