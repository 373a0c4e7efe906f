import { intersection } from 'es-toolkit'
import { revisionOf, type Writer } from '../../bridge/writer'
import type { ScheduleNeed } from '../../domain/need'
import { ignoreProblems, problemOf, ProblemError } from '../../domain/problem'
import { selectShow } from '../effects/selectors'
import { refreshHome } from '../home/refresh'
import { selectLibrary, selectSchedules } from '../library/selectors'
import type { AppThunk, RootState } from '../types'
import { noteFailure, noteFailureOfAll } from './notes'
import { openWriter } from './openWriter'
import { placementNoted } from './placementsSlice'
import { placePresets, releaseItem } from './placePresets'
import { placeSchedule } from './placeSchedule'
import { selectPlacements, selectScheduleNeed } from './selectors'

/**
 * One round of making the bridge hold what the library needs. It is safe at any
 * time and after any failure, since it starts from what the bridge says.
 */
export function syncBridge(): AppThunk {
    return (dispatch, _getState, { turns, services }) =>
        services.transport.finishInBackground(() =>
            turns.share('placements', async () => {
                const writer = await dispatch(syncSchedules())
                await dispatch(placePresets(writer))
                await dispatch(review(writer))
            }),
        )
}

/** Gives a writer that is up to date. */
function syncSchedules(): AppThunk<Promise<Writer>> {
    return async (dispatch, getState) => {
        // What is left over only later may have put something on the bridge after it was read.
        const leftovers = selectLeftoverIds(getState())
        try {
            const [, first] = await Promise.all([
                dispatch(refreshHome()),
                dispatch(openWriter()),
            ])
            for (const itemId of intersection(
                leftovers,
                selectLeftoverIds(getState()),
            ))
                await dispatch(releaseItem(itemId, first))

            await dispatch(placeSchedules(first))
            const second = await dispatch(review(first))
            const hasFailures = [...first.touched].some((id) =>
                selectHasFailed(getState(), id),
            )
            if (!hasFailures) return second

            // One lost reply must not cost a wake-up, and the owner may leave before the next round.
            await dispatch(placeSchedules(second))
            return await dispatch(review(second))
        } catch (error) {
            dispatch(noteFailureOfAll(problemOf(error)))
            throw error
        }
    }
}

function placeSchedules(writer: Writer): AppThunk {
    return async (dispatch, getState) => {
        for (const { id } of selectSchedules(getState())) {
            // Looked up only now, since the owner goes on editing during a round.
            const need = selectScheduleNeed(getState(), id)
            if (!need) continue

            try {
                await dispatch(placeSchedule(need, writer))
            } catch (error) {
                // With no route, each of the others would wait for the same timeouts.
                if (
                    !(error instanceof ProblemError) ||
                    error.problem === 'offline'
                )
                    throw error
                dispatch(noteFailure(need, error.problem))
            }
        }
    }
}

/**
 * Reads back what a writer changed, and gives a writer that is up to date. New
 * scenes are trusted as they are, and what a failure left half-written goes.
 */
function review(used: Writer): AppThunk<Promise<Writer>> {
    return async (dispatch, getState) => {
        if (used.touched.size === 0) return used

        const writer = await dispatch(openWriter())
        for (const itemId of used.touched) {
            const need = selectScheduleNeed(getState(), itemId)
            if (need && selectHasFailed(getState(), itemId)) {
                if (isHalfWritten(need, writer))
                    await writer.clear(itemId).catch(ignoreProblems)
            } else if (itemId in selectPlacements(getState())) {
                const revisions = writer.held(itemId).scenes.map(revisionOf)
                dispatch(placementNoted({ itemId, revisions }))
            }
        }
        return writer
    }
}

// An alarm with its old look is better than none, and a disabled trigger may be the proof of a firing.
function isHalfWritten(need: ScheduleNeed, writer: Writer): boolean {
    const { triggers } = writer.held(need.itemId)
    return !writer.firesOnTime(need) && triggers.every(({ enabled }) => enabled)
}

function selectHasFailed(state: RootState, itemId: string): boolean {
    return selectPlacements(state)[itemId]?.result.state === 'failed'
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
