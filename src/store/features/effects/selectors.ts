import { createSelector } from '@reduxjs/toolkit'
import { difference } from 'es-toolkit'
import { effectLights, suggestedGroup } from '../../../domain/effects/lights'
import type { PendingRestores } from '../../../domain/effects/pendingRestore'
import type { Product } from '../../../domain/effects/product'
import type { EffectSettings } from '../../../domain/effects/settings'
import type { Group } from '../../../domain/lights/group'
import { isLit, pickLights, type Light } from '../../../domain/lights/light'
import {
    selectConfirmedLights,
    selectGroup,
    selectHome,
    selectLights,
} from '../../core/home/selectors'
import type { RootState } from '../../types'
import type { Entitlement } from './effectsSlice'
import { isLive, type EffectError, type EffectSession } from './sessionSlice'

export const selectEffectSettings = (state: RootState): EffectSettings =>
    state.saved.effects.settings

const selectSuggestedGroup = createSelector([selectHome], suggestedGroup)

/** Undefined only in a home that has no groups. */
export const selectEffectGroup = (
    state: RootState,
    effect: Product,
): Group | undefined =>
    selectGroup(state, selectEffectSettings(state)[effect].groupId) ??
    selectSuggestedGroup(state)

export const selectEffectLights = (
    state: RootState,
    effect: Product,
): Light[] =>
    effectLights(selectLights(state), selectEffectGroup(state, effect))

export const selectEntitlement = (
    state: RootState,
    product: Product,
): Entitlement | undefined => state.saved.effects.entitlements[product]

export const selectIsOwned = (state: RootState, product: Product): boolean =>
    selectEntitlement(state, product)?.owned ?? false

export const selectSession = (state: RootState): EffectSession | null =>
    state.effectSession.current

export const selectLiveSession = ({
    effectSession,
}: RootState): EffectSession | null =>
    isLive(effectSession.current) ? effectSession.current : null

export const selectRunningSession = ({
    effectSession,
}: RootState): EffectSession | null =>
    effectSession.current?.phase === 'running' ? effectSession.current : null

export const selectIsRunning = (state: RootState, effect: Product): boolean =>
    selectRunningSession(state)?.effect === effect

export const selectInterruption = (state: RootState): EffectError | null =>
    state.effectSession.interruption

export const selectStartError = (state: RootState): EffectError | null =>
    state.effectSession.startError

export const selectDimmedTo = (state: RootState): Record<string, number> =>
    state.effectSession.dimmedTo

export const selectLiveLightIds = (state: RootState): string[] =>
    selectLiveSession(state)?.lights.map(({ id }) => id) ?? []

export const selectPendingRestores = (state: RootState): PendingRestores =>
    state.saved.pendingRestores

/** The lights that have a pending restore, and on which no effect plays. */
export const selectIdleRestoreIds = (state: RootState): string[] =>
    difference(
        Object.keys(selectPendingRestores(state)),
        selectLiveLightIds(state),
    )

/** How many restores can go ahead. The others wait for their light to be switched on. */
export function selectDueRestoreCount(state: RootState): number {
    const restores = selectPendingRestores(state)
    return pickLights(
        selectConfirmedLights(state),
        selectIdleRestoreIds(state),
    ).filter((light) => isLit(light) || restores[light.id]?.change.on === false)
        .length
}

export function selectIsRefunded(state: RootState): boolean {
    const session = selectLiveSession(state)
    return session !== null && !selectIsOwned(state, session.effect)
}
