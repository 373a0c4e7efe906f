import { createSelector } from '@reduxjs/toolkit'
import { awayPausesOf } from '../../../domain/away/away'
import { awaySyncItem } from '../../../domain/away/awaySyncItem'
import type { SyncItem } from '../../../domain/sync/syncItem'
import {
    selectDaylight,
    selectLacksZone,
    selectZone,
} from '../../core/bridgeResources/calendar'
import { selectSyncLayout } from '../../core/home/selectors'
import { selectAway } from '../../core/userData/selectors'
import type { RootState } from '../../types'

export const selectAwayContext = createSelector(
    [selectSyncLayout, selectZone, selectLacksZone, selectDaylight],
    (layout, zone, lacksZone, daylight) => ({
        layout,
        zone,
        lacksZone,
        daylight,
    }),
)

export const selectAwayItem = createSelector(
    [
        selectAway,
        selectAwayContext,
        (state: RootState) => state.saved.awayRun.plannedAt,
    ],
    (away, context, plannedAt): SyncItem | null =>
        away && awaySyncItem(away, context, plannedAt),
)

export const selectAwayPauses = createSelector([selectAway], awayPausesOf)
