import { revisionOf, type Writer } from '../../bridge/writer'
import type { ScheduleNeed } from '../../domain/need'
import { outcomeOf } from '../../domain/outcome'
import {
    isOver,
    isToBeWritten,
    scheduleResult,
    trustedRevisions,
    UNPLACED,
    type Placement,
    type PlacementResult,
} from '../../domain/placement'
import { ProblemError } from '../../domain/problem'
import { homeNow, selectLacksZone } from '../home/calendar'
import { saveEdit } from '../persistence/savedData'
import type { AppThunk } from '../types'
import { noteSchedule } from './notes'
import { scheduleErased } from './placementsSlice'
import { selectPlacements } from './selectors'

/** Brings one schedule's record up to date, writing to the bridge only what the owner has asked for. */
export function placeSchedule(need: ScheduleNeed, writer: Writer): AppThunk {
    return async (dispatch, getState, { services }) => {
        const placement = selectPlacements(getState())[need.itemId] ?? UNPLACED
        const result = scheduleResult(need, placement)
        const evidence = {
            triggers: writer.held(need.itemId).triggers,
            readAt: writer.readAt,
            lastResult: placement.result,
        }
        const outcome = need.isBeingDeleted
            ? 'ahead'
            : outcomeOf(need, evidence, homeNow(getState(), services.clock))
        if (outcome === 'imminent') return

        if (isOver(result)) {
            await writer.clear(need.itemId)
        } else if (outcome !== 'ahead') {
            await dispatch(finish(need, writer, { state: outcome }))
        } else if (isToBeWritten(result)) {
            // Stored first: if the app is killed halfway, it must neither forget
            // the new version nor go on trusting the old.
            await dispatch(saveEdit(noteSchedule(need, result)))
            await dispatch(
                need.isBeingDeleted ? erase(need, writer) : write(need, writer),
            )
        } else if (result.state !== 'failed') {
            await dispatch(check(need, writer, placement))
        }
    }
}

function erase({ itemId }: ScheduleNeed, writer: Writer): AppThunk {
    return async (dispatch) => {
        await writer.clear(itemId)
        dispatch(scheduleErased(itemId))
    }
}

function write(need: ScheduleNeed, writer: Writer): AppThunk {
    return async (dispatch, getState, { services }) => {
        // Of a rule, the bridge would say only that its condition is bad.
        if (need.schedule.enabled && selectLacksZone(getState()))
            throw new ProblemError('noTimeZone')

        const areKept = await keepTriggers(need, writer)
        if (!areKept) await writer.write(need)
        if (need.schedule.enabled && need.cues.length === 0)
            throw new ProblemError('noLights')

        const now = homeNow(getState(), services.clock)
        const { triggers } = writer.held(need.itemId)
        const since = areKept
            ? Math.max(...triggers.map(({ createdAt }) => createdAt ?? now))
            : now
        dispatch(noteSchedule(need, { state: 'placed', since }))
    }
}

/** Puts a schedule right under the triggers that it has, if it can, so that a running fade or delay goes on. */
async function keepTriggers(
    need: ScheduleNeed,
    writer: Writer,
): Promise<boolean> {
    const { triggers } = writer.held(need.itemId)
    // A timer that was started afresh can look like its last run, and an edit may restart one.
    const canBeKept =
        need.schedule.kind !== 'timer' &&
        triggers.every((trigger) => trigger.hasOurCredential) &&
        writer.firesOnTime(need)
    return (
        canBeKept &&
        ((await writer.holds(need, [])) || (await writer.swapScenes(need)))
    )
}

/** Notices what others did to it, and leaves it to the owner to put it back. */
function check(
    need: ScheduleNeed,
    writer: Writer,
    placement: Placement,
): AppThunk {
    return async (dispatch, getState, { services }) => {
        const { scenes, triggers } = writer.held(need.itemId)
        if (!(await writer.holds(need, trustedRevisions(need, placement)))) {
            const state = triggers.length === 0 ? 'missing' : 'changed'
            dispatch(noteSchedule(need, { state }))
            return
        }
        const result: PlacementResult =
            placement.result.state === 'placed'
                ? placement.result
                : {
                      state: 'placed',
                      since: homeNow(getState(), services.clock),
                  }
        dispatch(noteSchedule(need, result, scenes.map(revisionOf)))
    }
}

/** Notes whether a timer or an event fired, and gives its slots back. */
function finish(
    need: ScheduleNeed,
    writer: Writer,
    result: PlacementResult,
): AppThunk {
    return async (dispatch) => {
        const { triggers } = writer.held(need.itemId)
        if (triggers.some(({ enabled }) => enabled)) {
            // It is not over while the bridge could still fire it at another time.
            await writer.clear(need.itemId)
            dispatch(noteSchedule(need, result))
        } else {
            // Clearing removes the proof, so the result is stored first.
            await dispatch(saveEdit(noteSchedule(need, result)))
            await writer.clear(need.itemId)
        }
    }
}
