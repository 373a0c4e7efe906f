import { revisionOf, type Writer } from '../../bridge/writer'
import type { ScheduleNeed } from '../../domain/need'
import { scheduleResult, type PlacementResult } from '../../domain/placement'
import { ignoreProblems, problemOf, ProblemError } from '../../domain/problem'
import { selectShow } from '../effects/selectors'
import { refreshHome } from '../home/refresh'
import { selectLibrary } from '../library/selectors'
import { saveEdit } from '../persistence/savedData'
import type { AppThunk, RootState } from '../types'
import { openWriter } from './openWriter'
import { itemsClaimed, placementNoted } from './placementsSlice'
import { placePresets, releaseItem } from './placePresets'
import { isToBeWritten, noteSchedule, placeSchedule } from './placeSchedule'
import { selectPlacements, selectScheduleNeeds } from './selectors'

/**
 * One round of making the bridge hold what the library needs. It is safe at any
 * time and after any failure, since it starts from what the bridge says.
 */
export function syncBridge(): AppThunk {
    return (dispatch, _getState, { turns, services }) =>
        turns.share('placements', () =>
            services.transport.finishInBackground(() => dispatch(syncOnce())),
        )
}

function syncOnce(): AppThunk {
    return async (dispatch, getState) => {
        try {
            const [, writer] = await Promise.all([
                dispatch(refreshHome()),
                dispatch(openWriter()),
            ])
            for (const itemId of selectLeftoverIds(getState()))
                await dispatch(releaseItem(itemId, writer))

            await dispatch(placeSchedules(writer))
            const presetWriter = await dispatch(review(writer))
            await dispatch(placePresets(presetWriter))
            await dispatch(review(presetWriter))
        } catch (error) {
            for (const need of selectScheduleNeeds(getState()))
                dispatch(noteFailure(need, error))
            throw error
        }
    }
}

function placeSchedules(writer: Writer): AppThunk {
    return async (dispatch, getState) => {
        const needs = selectScheduleNeeds(getState())
        const toWrite = needs.filter((need) =>
            isToBeWritten(selectResult(getState(), need)),
        )
        // Stored first: the bridge must never hold a schedule that the phone could forget.
        if (toWrite.length > 0)
            await dispatch(
                saveEdit(itemsClaimed(toWrite.map(({ itemId }) => itemId))),
            )

        for (const need of needs) {
            try {
                await dispatch(placeSchedule(need, writer))
            } catch (error) {
                // With no route, each of the others would wait for the same timeouts.
                if (
                    !(error instanceof ProblemError) ||
                    error.problem === 'offline'
                )
                    throw error
                dispatch(noteFailure(need, error))
            }
        }
    }
}

/**
 * Reads back what a writer changed, and gives a writer that is up to date. New
 * scenes are trusted as they are, and what a refusal left half-written goes.
 */
function review(used: Writer): AppThunk<Promise<Writer>> {
    return async (dispatch, getState) => {
        if (used.touched.size === 0) return used

        const writer = await dispatch(openWriter())
        for (const itemId of used.touched) {
            const placement = selectPlacements(getState())[itemId]
            if (placement?.result.state === 'failed')
                await writer.clear(itemId).catch(ignoreProblems)
            else if (placement)
                dispatch(
                    placementNoted({
                        itemId,
                        revisions: writer.held(itemId).scenes.map(revisionOf),
                    }),
                )
        }
        return writer
    }
}

// A check that fails says nothing about a schedule that is already on the bridge.
function noteFailure(need: ScheduleNeed, error: unknown): AppThunk<void> {
    return (dispatch, getState) => {
        if (isToBeWritten(selectResult(getState(), need))) {
            dispatch(
                noteSchedule(need, {
                    state: 'failed',
                    problem: problemOf(error),
                }),
            )
        }
    }
}

function selectResult(state: RootState, need: ScheduleNeed): PlacementResult {
    return scheduleResult(need, selectPlacements(state)[need.itemId])
}

/** Items that the app no longer has, but the bridge perhaps does. */
function selectLeftoverIds(state: RootState): string[] {
    const { presets, schedules } = selectLibrary(state)
    const inUse = [...presets, ...schedules, selectShow(state)].map(
        (item) => item?.id,
    )
    return Object.keys(selectPlacements(state)).filter(
        (id) => !inUse.includes(id),
    )
}
