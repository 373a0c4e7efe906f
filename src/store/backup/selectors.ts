import { createSelector } from '@reduxjs/toolkit'
import type { Belongings } from '../../domain/backup/belongings'
import { fitToBridge, type Fitted } from '../../domain/backup/fitToBridge'
import { joinBelongings } from '../../domain/backup/merge'
import type { Library } from '../../domain/library'
import { selectLibrary } from '../library/selectors'
import { selectScheduleViews } from '../schedules/selectors'
import type { RootState } from '../types'

/** The library without the deleted schedules that the bridge is not yet rid of. */
export const selectKeptLibrary = createSelector(
    [selectLibrary, (state: RootState) => state.saved.placements.deleting],
    (library, deleting): Library => ({
        ...library,
        schedules: library.schedules.filter(({ id }) => !deleting.includes(id)),
    }),
)

/** All that the owner has, with what still waits to come over from another bridge. */
export const selectBelongings = createSelector(
    [(state: RootState) => state.saved, selectKeptLibrary, selectScheduleViews],
    ({ luggage, bridge, knownLights, groups }, library, views): Belongings => {
        const here: Belongings = {
            library,
            groups,
            bridgeId: bridge?.id ?? null,
            lights: Object.values(knownLights),
            doneIds: views
                .filter(({ status }) => status.kind === 'done')
                .map(({ schedule }) => schedule.id),
            remoteAddress: bridge?.remote?.address ?? null,
        }
        return luggage ? joinBelongings(luggage, here) : here
    },
)

/** What would come over from the previous bridge now. Null until this one has been read. */
export const selectFittedLuggage = createSelector(
    [
        (state: RootState) => state.saved.luggage,
        (state: RootState) => state.saved.bridge?.id,
        (state: RootState) => state.cache.lights,
    ],
    (luggage, bridgeId, lights): Fitted | null =>
        luggage && lights && bridgeId !== undefined
            ? fitToBridge(luggage, bridgeId, lights)
            : null,
)
