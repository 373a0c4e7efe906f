import { createSelector, lruMemoize } from '@reduxjs/toolkit'
import { clamp, compact, difference, sortBy, uniqBy } from 'es-toolkit'
import { idOf } from '../../../domain/common/idOf'
import {
    runningFade,
    type RunningFade,
} from '../../../domain/schedules/midFiring'
import { heldVariant } from '../../../domain/schedules/scheduleSyncItem'
import {
    scheduleView,
    type ScheduleView,
} from '../../../domain/schedules/scheduleView'
import { isSleepTimer } from '../../../domain/schedules/sleepTimer'
import { itemsWithoutLights } from '../../../domain/snapshot/itemsWithoutLights'
import {
    possibleFirings,
    type PossibleFirings,
} from '../../../domain/sync/possibleFirings'
import {
    isAutomation,
    keyOf,
    type Automation,
} from '../../../domain/sync/resource'
import { NEW_RECORD, statusIn } from '../../../domain/sync/syncRecord'
import {
    isMainPart,
    isSupportingPart,
    tagPrefixFor,
    tagPrefixOf,
} from '../../../domain/sync/tag'
import { itemsOf } from '../../../domain/userData/items'
import {
    selectCalendar,
    selectPlausibleSkewMs,
} from '../../core/bridgeResources/calendar'
import {
    selectHeld,
    selectKnownAccessories,
    selectResources,
} from '../../core/bridgeResources/selectors'
import { selectAbsentLights, selectSyncLayout } from '../../core/home/selectors'
import { selectUserData } from '../../core/userData/selectors'
import {
    selectItem,
    selectSyncRecord,
    selectSyncRecords,
} from '../../sync/selectors'
import type { RootState } from '../../types'
import { selectScheduleEntries, selectScheduleEntry } from './entries'
import { scheduleKind } from './syncItems'

// The instant is no argument of this selector, whose caches would keep every second asked for.
const selectViewsAt = createSelector(
    [
        selectScheduleEntries,
        selectSyncRecords,
        selectCalendar,
        selectPlausibleSkewMs,
    ],
    (entries, records, calendar, skewMs) =>
        lruMemoize(
            (now: number): ScheduleView[] =>
                entries
                    .map(({ schedule, item }) =>
                        scheduleView(
                            schedule,
                            item,
                            records[item.id] ?? NEW_RECORD,
                            { calendar, skewMs, now },
                        ),
                    )
                    .filter(
                        ({ schedule, isPast }) =>
                            !(isSleepTimer(schedule) && isPast),
                    ),
            // Mounted screens tick apart.
            { maxSize: 5 },
        ),
)

/** Each schedule as the owner should see it at an instant of the bridge's clock. */
export function selectScheduleViews(
    state: RootState,
    now: number,
): ScheduleView[] {
    return selectViewsAt(state)(now)
}

export function selectScheduleView(
    state: RootState,
    id: string,
    now: number,
): ScheduleView | undefined {
    return selectScheduleViews(state, now).find(
        ({ schedule }) => schedule.id === id,
    )
}

export function selectRunningFade(
    state: RootState,
    id: string,
    now: number,
): RunningFade | null {
    const entry = selectScheduleEntry(state, id)
    const record = selectSyncRecord(state, id)
    const fade = entry && heldVariant(entry.item, record)?.fade
    if (!entry || !fade?.lengthSec) return null

    const view = scheduleView(entry.schedule, entry.item, record, {
        calendar: selectCalendar(state),
        skewMs: selectPlausibleSkewMs(state),
        now,
    })
    if (!view.fading || view.status.kind !== 'active') return null
    // One that reached the bridge late began only then.
    const { startsAt, fadeEndsAt } = view.fading
    return runningFade(
        fade,
        clamp(view.status.since, startsAt, now),
        fadeEndsAt,
    )
}

/** The schedules that have no light yet, and start once one of theirs joins the bridge. */
export const selectWaitingScheduleIds = createSelector(
    [
        scheduleKind.selectItems,
        selectSyncRecords,
        selectUserData,
        selectSyncLayout,
        selectAbsentLights,
    ],
    (items, records, userData, { groups }, absentLights): string[] => {
        const pendingIds = absentLights
            .filter(({ isPending }) => isPending)
            .map(idOf)
        if (pendingIds.length === 0) return []

        const withoutLights = items.filter((item) => {
            const status = statusIn(records, item)
            return status.kind === 'failed' && status.errorCode === 'noLights'
        })
        const withoutPending = itemsWithoutLights(userData, groups, pendingIds)
        return difference(
            withoutLights.map(idOf),
            withoutPending.schedules.map(idOf),
        )
    },
)

export const selectFailedScheduleIds = createSelector(
    [scheduleKind.selectItems, selectSyncRecords, selectWaitingScheduleIds],
    (items, records, waitingIds): string[] => {
        const failed = items.filter(
            (item) => statusIn(records, item).kind === 'failed',
        )
        return difference(failed.map(idOf), waitingIds)
    },
)

export function selectPossibleFirings(
    state: RootState,
    id: string,
): PossibleFirings {
    const item = selectItem(state, scheduleKind, id)
    return item
        ? possibleFirings(
              item,
              selectSyncRecord(state, id),
              selectHeld(state, id),
          )
        : 'none'
}

/**
 * What other apps, other phones or an earlier installation left on the bridge.
 * Its main part stands for all the parts of a fade.
 */
export const selectForeignAutomations = createSelector(
    [selectResources, selectUserData, selectKnownAccessories],
    (resources, userData, accessories): Automation[] => {
        const listedElsewhere = compact([
            ...itemsOf(userData),
            userData.away,
            ...accessories,
        ])
        const ours = new Set(listedElsewhere.map(({ id }) => tagPrefixFor(id)))
        const foreign = resources
            .filter(isAutomation)
            .filter((each) => !ours.has(tagPrefixOf(each)))
        const mainPartsFirst = sortBy(foreign, [
            isSupportingPart,
            (each) => !isMainPart(each),
        ])
        return uniqBy(
            mainPartsFirst,
            (each) => tagPrefixOf(each) || keyOf(each),
        )
    },
)
