import { createSelector } from '@reduxjs/toolkit'
import { capacityAfter, type Capacity } from '../../../domain/sync/capacity'
import { tagPrefixFor } from '../../../domain/sync/tag'
import {
    selectCapacity,
    selectResourcesByTagPrefix,
} from '../../core/bridgeResources/selectors'
import { selectPresets } from '../../core/userData/selectors'
import type { RootState } from '../../types'

/** The space that a schedule can count on: also what it holds now, and the scenes that presets give up. */
export const selectCapacityFor = createSelector(
    [
        selectCapacity,
        selectResourcesByTagPrefix,
        selectPresets,
        (_: RootState, id: string) => id,
    ],
    (capacity, byTagPrefix, presets, scheduleId): Capacity | null => {
        const ids = [scheduleId, ...presets.map(({ id }) => id)]
        const freed = ids.flatMap((id) => byTagPrefix[tagPrefixFor(id)] ?? [])
        return capacity && capacityAfter(capacity, freed, -1)
    },
)
