import { createSelector } from '@reduxjs/toolkit'
import { suggestedGroup } from '../../domain/effects/lamps'
import type { EffectSettings } from '../../domain/effects/settings'
import type { Group } from '../../domain/group'
import type { Light } from '../../domain/light'
import type { Product } from '../../domain/product'
import { selectGroup, selectHome } from '../home/selectors'
import type { RootState } from '../types'
import type { Entitlement } from './effectsSlice'
import { isLive, type Interruption, type Show } from './showSlice'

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

export const selectShow = (state: RootState): Show | null => state.show.current

export const selectLiveShow = ({ show }: RootState): Show | null =>
    isLive(show.current) ? show.current : null

export const selectRunningShow = ({ show }: RootState): Show | null =>
    show.current?.phase === 'running' ? show.current : null

export const selectIsRunning = (state: RootState, effect: Product): boolean =>
    selectRunningShow(state)?.effect === effect

export const selectInterruption = (state: RootState): Interruption | null =>
    state.show.interruption

/** Whether something has gone wrong, and the lamps are still to be restored. */
export const selectIsRestoreOwed = ({ show }: RootState): boolean =>
    show.current?.phase === 'stopped' && show.interruption !== null

/** The lamps of the show to which nobody has given a command since it began. */
export function selectUntouchedLamps(state: RootState, show: Show): Light[] {
    return show.lamps.filter(
        ({ id }) => state.pending.lastIssued[id] === show.lastIssued[id],
    )
}

export function selectIsOverruled(state: RootState): boolean {
    const show = selectLiveShow(state)
    return (
        show !== null &&
        selectUntouchedLamps(state, show).length < show.lamps.length
    )
}

export function selectIsRefunded(state: RootState): boolean {
    const show = selectLiveShow(state)
    return show !== null && !selectIsOwned(state, show.effect)
}
