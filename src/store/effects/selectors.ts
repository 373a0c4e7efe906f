import type { EffectSettings } from '../../domain/effects/settings'
import type { Group } from '../../domain/group'
import type { Light } from '../../domain/light'
import type { Product } from '../../domain/product'
import { selectGroup } from '../home/selectors'
import type { RootState } from '../types'
import type { Show } from './showSlice'

export const selectEffectSettings = (state: RootState): EffectSettings =>
    state.saved.effects.settings

export const selectEffectGroup = (
    state: RootState,
    effect: Product,
): Group | undefined =>
    selectGroup(state, selectEffectSettings(state)[effect].groupId)

export const selectIsOwned = (state: RootState, product: Product): boolean =>
    state.saved.effects.entitlements[product]?.owned ?? false

export const selectShow = (state: RootState): Show | null => state.show.current

export const selectRunningShow = ({ show }: RootState): Show | null =>
    show.current?.phase === 'running' ? show.current : null

/** The lamps of the show to which nobody has given a command since it began. */
export function selectUntouchedLamps(state: RootState, show: Show): Light[] {
    return show.lamps.filter(
        ({ id }) => state.pending.lastIssued[id] === show.lastIssued[id],
    )
}

export function selectIsOverruled(state: RootState): boolean {
    const show = selectShow(state)
    return (
        show !== null &&
        selectUntouchedLamps(state, show).length < show.lamps.length
    )
}
