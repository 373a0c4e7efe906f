import { createSelector } from '@reduxjs/toolkit'
import { canUseRules } from '../../../domain/connection/bridge'
import type { Calendar } from '../../../domain/schedules/firing'
import type { Daylight } from '../../../domain/time/sun'
import { DAY, MINUTE } from '../../../domain/time/time'
import type { Zone } from '../../../domain/time/wallTime'
import type { Clock } from '../../../services/clock'
import type { RootState } from '../../types'
import { selectGeoHome } from '../userData/selectors'

/** A smaller difference between the clocks is not worth a warning. */
const WRONG_CLOCK_MS = 2 * MINUTE

/** The bridge's time zone. The phone's stands in until the bridge has one. */
export const selectZone = (state: RootState): Zone =>
    state.cache.bridgeResources?.clock.zone ?? state.phone.zone

export const selectLacksZone = (state: RootState): boolean =>
    state.cache.bridgeResources?.clock.zone === null

/** How far the bridge's clock is ahead of the phone's. */
export const selectSkewMs = (state: RootState): number =>
    state.cache.bridgeResources?.clock.skewMs ?? 0

export const selectIsClockWrong = (state: RootState): boolean =>
    Math.abs(selectSkewMs(state)) >= WRONG_CLOCK_MS

/** A bridge that is more than a day off has lost its date, and the phone's clock stands in. */
export const selectPlausibleSkewMs = (state: RootState): number =>
    Math.abs(selectSkewMs(state)) > DAY ? 0 : selectSkewMs(state)

/** Null where the bridge cannot follow the sun. */
export const selectDaylight = ({ saved, cache }: RootState): Daylight | null =>
    saved.bridge && canUseRules(saved.bridge)
        ? (cache.bridgeResources?.daylight ?? null)
        : null

export const selectCalendar = createSelector(
    [selectZone, selectGeoHome, selectDaylight],
    (zone, position, daylight): Calendar => ({
        zone,
        sky: position && daylight && { position, daylight },
    }),
)

/** The present instant on the bridge's clock. */
export function bridgeNow(state: RootState, clock: Clock): number {
    return clock.now() + selectPlausibleSkewMs(state)
}
