import { createSelector } from '@reduxjs/toolkit'
import { mapValues } from 'es-toolkit'
import type { HeldSchedule, PlanInput } from '../../../domain/plan/planInput'
import { heldVariant } from '../../../domain/schedules/scheduleSyncItem'
import { dueOnBridge } from '../../../domain/schedules/scheduleView'
import { isAutomation } from '../../../domain/sync/resource'
import type { SyncItem } from '../../../domain/sync/syncItem'
import {
    NEW_RECORD,
    statusOf,
    type SyncRecord,
} from '../../../domain/sync/syncRecord'
import { tagPrefixFor } from '../../../domain/sync/tag'
import {
    selectCalendar,
    selectPlausibleSkewMs,
    selectZone,
} from '../../core/bridgeResources/calendar'
import {
    selectResources,
    selectResourcesByTagPrefix,
    selectRuleRuns,
} from '../../core/bridgeResources/selectors'
import { selectLayout } from '../../core/home/selectors'
import { selectAway } from '../../core/userData/selectors'
import { selectSyncRecords } from '../../sync/selectors'
import type { RootState } from '../../types'
import { selectAwayItem } from '../away/selectors'
import { selectOfficialAutomations } from '../officialAutomations/automations'
import { selectScheduleEntries } from '../schedules/entries'
import { selectForeignAutomations } from '../schedules/selectors'

/** When the bridge was last given a schedule or a rule of each item, by its tag prefix. */
export const selectWrittenAt = createSelector(
    [selectResourcesByTagPrefix],
    (byTagPrefix): Record<string, number> =>
        mapValues(byTagPrefix, (resources) =>
            Math.max(
                0,
                ...resources
                    .filter(isAutomation)
                    .map(({ createdAt }) => createdAt ?? 0),
            ),
        ),
)

/** Null unless the bridge holds the item as it was set, or is just being given it. */
function heldSince(
    item: SyncItem,
    record: SyncRecord,
    writtenAt: Record<string, number>,
): number | null {
    const status = statusOf(item, record)
    if (status.kind === 'active') return status.since
    return status.kind === 'saving'
        ? (writtenAt[tagPrefixFor(item.id)] ?? Infinity)
        : null
}

const selectHeldSchedules = createSelector(
    [
        selectScheduleEntries,
        selectSyncRecords,
        selectWrittenAt,
        selectZone,
        selectPlausibleSkewMs,
    ],
    (entries, records, writtenAt, zone, skewMs): HeldSchedule[] =>
        entries.flatMap(({ schedule, item }) => {
            const record = records[item.id] ?? NEW_RECORD
            const since = heldSince(item, record, writtenAt)
            const variant = heldVariant(item, record)
            if (since === null || !variant) return []

            const isActive = statusOf(item, record).kind === 'active'
            return [
                {
                    schedule,
                    variant,
                    since,
                    dueAt: dueOnBridge(
                        schedule,
                        isActive ? record : null,
                        zone,
                        skewMs,
                    ),
                },
            ]
        }),
)

const selectHeldAway = createSelector(
    [selectAway, selectAwayItem, selectSyncRecords, selectWrittenAt],
    (away, item, records, writtenAt): PlanInput['away'] => {
        const since =
            item && heldSince(item, records[item.id] ?? NEW_RECORD, writtenAt)
        return away && since !== null ? { away, since } : null
    },
)

const selectScenes = createSelector(
    [selectResources, (state: RootState) => state.cache.sceneStates],
    (resources, cached): PlanInput['scenes'] =>
        Object.fromEntries(
            resources
                .filter((resource) => resource.type === 'scene')
                .map(({ id, lightIds }) => [
                    id,
                    { lightIds, states: cached[id]?.states },
                ]),
        ),
)

const selectOthers = createSelector(
    [
        selectForeignAutomations,
        selectOfficialAutomations,
        selectScenes,
        selectRuleRuns,
    ],
    (foreign, official, scenes, ruleRuns) => ({
        foreign,
        official,
        scenes,
        ruleRuns,
    }),
)

/** All that the plan is made from, but for the time. */
export const selectPlanInput = createSelector(
    [
        selectCalendar,
        selectLayout,
        selectHeldSchedules,
        selectHeldAway,
        selectOthers,
    ],
    (calendar, layout, schedules, away, others): Omit<PlanInput, 'now'> => ({
        calendar,
        layout,
        schedules,
        away,
        ...others,
    }),
)
