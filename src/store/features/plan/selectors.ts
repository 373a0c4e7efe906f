import { createSelector, lruMemoize } from '@reduxjs/toolkit'
import { compact } from 'es-toolkit'
import { isOnline } from '../../../domain/connection/bridge'
import { clashesIn, type Clash } from '../../../domain/plan/clashes'
import { lightRequestOf } from '../../../domain/plan/foreignEntries'
import {
    historyOf,
    type Evidence,
    type HistoryEntry,
} from '../../../domain/plan/history'
import { planAroundNow, planDay, skippedOn } from '../../../domain/plan/plan'
import type { PlanEntry } from '../../../domain/plan/planEntry'
import { followsSun } from '../../../domain/schedules/end'
import { canFire, type Scene } from '../../../domain/sync/resource'
import {
    ENDINGS,
    needsAttention,
    statusIn,
} from '../../../domain/sync/syncRecord'
import { selectResources } from '../../core/bridgeResources/selectors'
import { selectStatus } from '../../core/connection/selectors'
import { selectAway } from '../../core/userData/selectors'
import { selectSyncRecords, selectSyncStatus } from '../../sync/selectors'
import type { RootState } from '../../types'
import { selectAwayItem } from '../away/selectors'
import { selectSceneStates } from '../presets/sceneStates'
import { selectScheduleEntries } from '../schedules/entries'
import {
    selectForeignAutomations,
    selectWaitingScheduleIds,
} from '../schedules/selectors'
import { selectPlanInput, selectWrittenAt } from './input'

// The instant is no argument of these selectors, whose caches would keep every minute asked for.
const selectPlanAt = createSelector([selectPlanInput], (input) =>
    lruMemoize((now: number) => planAroundNow({ ...input, now }), {
        maxSize: 3,
    }),
)

const selectConfirmedPlanAt = createSelector(
    [selectPlanAt, selectScheduleEntries, selectAwayItem, selectSyncRecords],
    (planAt, entries, awayItem, records) => {
        const activeIds = compact([
            ...entries.map(({ item }) => item),
            awayItem,
        ])
            .filter((item) => statusIn(records, item).kind === 'active')
            .map(({ id }) => id)
        return lruMemoize((now: number) =>
            planAt(now).filter(({ source }) => activeIds.includes(source.id)),
        )
    },
)

const selectClashesAt = createSelector(
    [selectPlanInput, selectPlanAt],
    (input, planAt) =>
        lruMemoize((now: number) => clashesIn(planAt(now), { ...input, now }), {
            maxSize: 3,
        }),
)

const selectSkippedAt = createSelector([selectPlanInput], (input) =>
    lruMemoize((now: number, date: string) =>
        skippedOn(planDay(date, input.calendar.zone), { ...input, now }),
    ),
)

const selectEvidence = createSelector(
    [
        selectScheduleEntries,
        selectAway,
        selectSyncRecords,
        selectWrittenAt,
        (state: RootState) => state.saved.presence.activity,
    ],
    (entries, away, records, writtenAt, activity): Evidence => ({
        writtenAt,
        activity,
        sources: [
            ...entries
                .filter(({ schedule }) => schedule.kind === 'alarm')
                .map(({ schedule }) => ({
                    kind: 'schedule' as const,
                    id: schedule.id,
                    schedule,
                })),
            ...(away ? [{ kind: 'away' as const, id: away.id }] : []),
        ],
        endings: entries.flatMap(({ schedule, item }) => {
            const { kind } = statusIn(records, item)
            const ending = ENDINGS.find((each) => each === kind)
            return ending && schedule.enabled ? { schedule, ending } : []
        }),
    }),
)

const selectHistoryAt = createSelector(
    [selectPlanInput, selectPlanAt, selectEvidence],
    (input, planAt, evidence) =>
        lruMemoize((now: number) =>
            historyOf(planAt(now), { ...input, now }, evidence),
        ),
)

/** What the lights do from two days before an instant of the bridge's clock to a week after it. */
export function selectPlan(state: RootState, now: number): PlanEntry[] {
    return selectPlanAt(state)(now)
}

/** The part of the plan that is the owner's own, and that the bridge is known to hold. */
export function selectConfirmedPlan(
    state: RootState,
    now: number,
): PlanEntry[] {
    return selectConfirmedPlanAt(state)(now)
}

export function selectClashes(state: RootState, now: number): Clash[] {
    return selectClashesAt(state)(now)
}

export function selectSkipped(
    state: RootState,
    now: number,
    date: string,
): PlanEntry[] {
    return selectSkippedAt(state)(now, date)
}

export function selectHistory(state: RootState, now: number): HistoryEntry[] {
    return selectHistoryAt(state)(now)
}

/** How many schedules the plan leaves out, since the bridge does not hold them as they were set. */
export function selectUnplannedCount(state: RootState): number {
    // One that waits for its lights has no fault, and a notice of its own.
    const waitingIds = selectWaitingScheduleIds(state)
    return selectScheduleEntries(state).filter(
        ({ item }) =>
            needsAttention(selectSyncStatus(state, item)) &&
            !waitingIds.includes(item.id),
    ).length
}

/** Whether something on the bridge follows the sun, whose times the phone cannot work out. */
export function selectLacksSunTimes(state: RootState): boolean {
    const { calendar, schedules, away } = selectPlanInput(state)
    const needsSun =
        away !== null || schedules.some(({ schedule }) => followsSun(schedule))
    return calendar.sky === null && needsSun
}

/** The scenes that other apps' schedules recall, and whose states the plan still lacks. */
export function selectUnreadScenes(state: RootState): Scene[] {
    if (!isOnline(selectStatus(state))) return []
    const ids = selectForeignAutomations(state)
        .filter(canFire)
        .map((each) => lightRequestOf(each)?.sceneId)
    return selectResources(state)
        .filter((resource) => resource.type === 'scene')
        .filter(
            (scene) =>
                ids.includes(scene.id) && !selectSceneStates(state, scene),
        )
}
