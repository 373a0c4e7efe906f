import { createSelector } from '@reduxjs/toolkit'
import { canFollowSun } from '../../bridge/rules'
import type { Calendar } from '../../domain/firing'
import type { Zone } from '../../domain/homeTime'
import type { Daylight } from '../../domain/sun'
import type { Clock } from '../../services/clock'
import { selectGeoHome } from '../library/selectors'
import type { RootState } from '../types'

/** The home's time zone. The phone's stands in until the bridge has one. */
export const selectZone = (state: RootState): Zone =>
    state.cache.holdings?.clock.zone ?? state.phone.zone

export const selectLacksZone = (state: RootState): boolean =>
    state.cache.holdings?.clock.zone === null

export const selectSkewMs = (state: RootState): number =>
    state.cache.holdings?.clock.skewMs ?? 0

/** Null where the bridge cannot follow the sun. */
export const selectDaylight = ({ saved, cache }: RootState): Daylight | null =>
    saved.bridge && canFollowSun(saved.bridge)
        ? (cache.holdings?.daylight ?? null)
        : null

export const selectCalendar = createSelector(
    [selectZone, selectGeoHome, selectDaylight],
    (zone, position, daylight): Calendar => ({
        zone,
        sky: position && daylight && { position, daylight },
    }),
)

/** The present instant on the bridge's clock. */
export function homeNow(state: RootState, clock: Clock): number {
    return clock.now() + selectSkewMs(state)
}
