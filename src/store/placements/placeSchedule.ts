import { revisionOf, type Writer } from '../../bridge/writer'
import { COUNTDOWN_TOLERANCE_MS, isSameTiming } from '../../domain/cue'
import type { ScheduleNeed } from '../../domain/need'
import {
    isOver,
    scheduleResult,
    trustedRevisions,
    type PlacementResult,
} from '../../domain/placement'
import { isPassing, ProblemError } from '../../domain/problem'
import { dueAt } from '../../domain/schedule'
import { homeNow } from '../home/calendar'
import type { AppThunk } from '../types'
import { placementNoted, scheduleErased } from './placementsSlice'
import { selectPlacements } from './selectors'

/** After a passing problem the app tries again unasked. */
export function isToBeWritten(result: PlacementResult): boolean {
    return (
        result.state === 'waiting' ||
        (result.state === 'failed' && isPassing(result.problem))
    )
}

export function noteSchedule(
    need: ScheduleNeed,
    result: PlacementResult,
    revisions: string[] = [],
): AppThunk<void> {
    return (dispatch) => {
        const { itemId, digest, schedule } = need
        dispatch(
            placementNoted({
                itemId,
                digest,
                dueAt: dueAt(schedule),
                result,
                revisions,
            }),
        )
    }
}

/** Brings one schedule's record up to date, writing to the bridge only what the owner has asked for. */
export function placeSchedule(need: ScheduleNeed, writer: Writer): AppThunk {
    return async (dispatch, getState, { services }) => {
        const result = scheduleResult(
            need,
            selectPlacements(getState())[need.itemId],
        )
        const overdueMs =
            homeNow(getState(), services.clock) -
            (dueAt(need.schedule) ?? Infinity)

        if (need.isBeingDeleted) {
            if (!isToBeWritten(result)) return
            await writer.clear(need.itemId)
            dispatch(scheduleErased(need.itemId))
        } else if (isOver(result)) {
            await writer.clear(need.itemId)
        } else if (
            overdueMs >= 0 ||
            (overdueMs >= -COUNTDOWN_TOLERANCE_MS && hasFired(need, writer))
        ) {
            await dispatch(finish(need, writer, overdueMs))
        } else if (isToBeWritten(result)) {
            await dispatch(write(need, writer))
        } else if (result.state !== 'failed') {
            await dispatch(check(need, writer, result))
        }
    }
}

function write(need: ScheduleNeed, writer: Writer): AppThunk {
    return async (dispatch, getState, { services }) => {
        const isOurs = writer
            .held(need.itemId)
            .triggers.every((trigger) => trigger.hasOurCredential)
        // A timer that was started afresh can look like its last run.
        const isInPlace =
            isOurs &&
            need.schedule.kind !== 'timer' &&
            (await writer.holds(need, []))
        if (!isInPlace) await writer.write(need)
        if (need.schedule.enabled && need.cues.length === 0)
            throw new ProblemError('noLights')

        dispatch(
            noteSchedule(need, {
                state: 'placed',
                since: homeNow(getState(), services.clock),
            }),
        )
    }
}

/** Notices what others did to it, and leaves it to the owner to put it back. */
function check(
    need: ScheduleNeed,
    writer: Writer,
    before: PlacementResult,
): AppThunk {
    return async (dispatch, getState, { services }) => {
        const { scenes, triggers } = writer.held(need.itemId)
        if (
            await writer.holds(
                need,
                trustedRevisions(
                    need,
                    selectPlacements(getState())[need.itemId],
                ),
            )
        ) {
            const since =
                before.state === 'placed'
                    ? before.since
                    : homeNow(getState(), services.clock)
            dispatch(
                noteSchedule(
                    need,
                    { state: 'placed', since },
                    scenes.map(revisionOf),
                ),
            )
        } else {
            dispatch(
                noteSchedule(need, {
                    state: triggers.length === 0 ? 'missing' : 'changed',
                }),
            )
        }
    }
}

/** Notes whether a timer or an event fired, then gives its slots back. */
function finish(
    need: ScheduleNeed,
    writer: Writer,
    overdueMs: number,
): AppThunk {
    return async (dispatch, _getState, { persistence }) => {
        const isAboutToFire =
            need.schedule.enabled &&
            overdueMs < COUNTDOWN_TOLERANCE_MS &&
            writer
                .held(need.itemId)
                .triggers.some(
                    ({ enabled, timing }) =>
                        enabled && isSameTiming(timing, need.timing),
                )
        if (isAboutToFire) return

        if (hasFired(need, writer)) {
            // Clearing removes the proof, so the result is stored first.
            dispatch(noteSchedule(need, { state: 'done' }))
            await persistence.flush()
            await writer.clear(need.itemId)
        } else {
            await writer.clear(need.itemId)
            dispatch(noteSchedule(need, { state: 'missed' }))
        }
    }
}

// The bridge disables a one-off schedule when it fires.
function hasFired(need: ScheduleNeed, writer: Writer): boolean {
    return writer
        .held(need.itemId)
        .triggers.some(
            ({ enabled, timing }) =>
                !enabled && isSameTiming(timing, need.timing),
        )
}
