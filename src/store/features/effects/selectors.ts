import { createSelector } from '@reduxjs/toolkit'
import { suggestedGroup } from '../../../domain/effects/lights'
import type { EffectSettings } from '../../../domain/effects/settings'
import type { Group } from '../../../domain/lights/group'
import type { Light } from '../../../domain/lights/light'
import type { Product } from '../../../domain/effects/product'
import { selectGroup, selectHome } from '../../core/home/selectors'
import type { RootState } from '../../types'
import type { Entitlement } from './effectsSlice'
import { isLive, type Interruption, type EffectSession } from './sessionSlice'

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

export const selectInterruption = (state: RootState): Interruption | null =>
    state.effectSession.interruption

/** Whether something has gone wrong, and the lights are still to be restored. */
export const selectIsRestorePending = ({ effectSession }: RootState): boolean =>
    effectSession.current?.phase === 'stopped' &&
    effectSession.interruption !== null

/** The lights of the session to which nobody has given a command since it began. */
export function selectUntouchedLights(
    state: RootState,
    session: EffectSession,
): Light[] {
    return session.lights.filter(
        ({ id }) => state.pending.lastIssued[id] === session.lastIssued[id],
    )
}

export function selectIsOverridden(state: RootState): boolean {
    const session = selectLiveSession(state)
    return (
        session !== null &&
        selectUntouchedLights(state, session).length < session.lights.length
    )
}

export function selectIsRefunded(state: RootState): boolean {
    const session = selectLiveSession(state)
    return session !== null && !selectIsOwned(state, session.effect)
}
