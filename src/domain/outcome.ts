import { COUNTDOWN_TOLERANCE_MS, isSameTiming, type Trigger } from './cue'
import type { ScheduleNeed } from './need'
import type { PlacementResult } from './placement'
import { dueAt } from './schedule'
import { SECOND } from './time'

/** Rewritten any later than this before its time, a one-off could fire twice, or not at all. */
const LAST_MOMENT_MS = 10 * SECOND

export type Outcome = 'ahead' | 'imminent' | 'done' | 'missed'

export interface Evidence {
    /** The item's triggers, as they were at `readAt`. */
    triggers: Trigger[]
    readAt: number
    /** What the phone last noted of the item. */
    lastResult: PlacementResult
}

/** How far a timer or an event has come. An alarm is always ahead. */
export function outcomeOf(
    need: ScheduleNeed,
    { triggers, readAt, lastResult }: Evidence,
    now: number,
): Outcome {
    const due = dueAt(need.schedule) ?? Infinity
    if (now < due - COUNTDOWN_TOLERANCE_MS) return 'ahead'

    // Under a revoked credential a schedule runs out as usual, but switches nothing.
    const wasRevoked =
        lastResult.state === 'failed' && lastResult.problem === 'notPaired'
    const trigger = triggers.find(
        ({ timing, hasOurCredential }) =>
            isSameTiming(timing, need.timing) &&
            (hasOurCredential || !wasRevoked),
    )
    // The bridge disables a one-off when it fires. So can another app, beforehand.
    if (trigger?.enabled === false && lastResult.state !== 'changed')
        return 'done'

    const isImminent =
        trigger?.enabled === true &&
        need.schedule.enabled &&
        now >= due - LAST_MOMENT_MS &&
        readAt < due + COUNTDOWN_TOLERANCE_MS
    if (isImminent) return 'imminent'
    return now < due ? 'ahead' : 'missed'
}
