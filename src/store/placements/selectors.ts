import { createSelector, weakMapMemoize } from '@reduxjs/toolkit'
import { union } from 'es-toolkit'
import {
    presetNeed,
    scheduleNeed,
    type Need,
    type ScheduleNeed,
} from '../../domain/need'
import {
    scheduleResult,
    type Placement,
    type PlacementResult,
} from '../../domain/placement'
import type { Preset } from '../../domain/preset'
import { actionsOf } from '../../domain/profileChoice'
import { selectZone } from '../home/calendar'
import { selectLayout } from '../home/selectors'
import {
    selectPresets,
    selectProfiles,
    selectSchedules,
    selectWidgetSlots,
} from '../library/selectors'
import type { RootState } from '../types'

export const selectPlacements = (state: RootState): Record<string, Placement> =>
    state.saved.placements.byItem

const rememberedPresetNeed = weakMapMemoize(presetNeed)

export const selectPresetNeeds = createSelector(
    [selectPresets, selectLayout],
    (presets, home): Need[] =>
        presets.map((preset) => rememberedPresetNeed(preset, home)),
)

export const selectScheduleNeeds = createSelector(
    [
        selectSchedules,
        (state: RootState) => state.saved.placements.deleting,
        selectPresets,
        selectLayout,
        selectZone,
    ],
    (schedules, deleting, presets, home, zone): ScheduleNeed[] =>
        schedules.map((schedule) =>
            scheduleNeed(schedule, deleting.includes(schedule.id), {
                presets,
                home,
                zone,
            }),
        ),
)

export const selectScheduleNeed = (
    state: RootState,
    itemId: string,
): ScheduleNeed | undefined =>
    selectScheduleNeeds(state).find((need) => need.itemId === itemId)

export const selectScheduleResult = (
    state: RootState,
    need: ScheduleNeed,
): PlacementResult => scheduleResult(need, selectPlacements(state)[need.itemId])

/** The scene that shows the preset as it is now, if the bridge holds one. */
export function selectPresetSceneId(
    state: RootState,
    preset: Preset,
): string | null {
    const placement = selectPlacements(state)[preset.id]
    return placement?.digest ===
        rememberedPresetNeed(preset, selectLayout(state)).digest
        ? placement.sceneId
        : null
}

/**
 * The presets that get scenes first, in order. Those of the geofence and the
 * widget lead: they have only seconds, too few to go light by light.
 */
export const selectFavouredPresetIds = createSelector(
    [
        selectProfiles,
        selectWidgetSlots,
        (state: RootState) => state.saved.sceneWishes,
    ],
    (profiles, slots, wishes): string[] => {
        const uses = [...profiles.flatMap(actionsOf), ...slots]
        const inBackground = uses.flatMap((use) =>
            use.kind === 'preset' ? use.presetId : [],
        )
        return union(inBackground, wishes)
    },
)
