import type { Need, ScheduleNeed } from './need'
import { isPassing, type Problem } from './problem'
import { dueAt } from './schedule'

export type PlacementResult =
    | { state: 'waiting' }
    /** The bridge holds what the item needs. `since` is an instant on the home's clock. */
    | { state: 'placed'; since: number }
    | { state: 'failed'; problem: Problem }
    /** Someone else removed or changed it. */
    | { state: 'missing' | 'changed' }
    /** The time of a timer or an event is over. */
    | { state: 'done' | 'missed' }

/** What became of an item on the bridge. While it exists, the bridge may hold something of that item. */
export interface Placement {
    /** Of the need that the rest is about. */
    digest: string
    /** Of the timer or event that `result` is about. */
    dueAt: number | null
    result: PlacementResult
    /** The scene of a preset. */
    sceneId: string | null
    /** The revisions of its scenes that are known to be right, so that they need not be read again. */
    revisions: string[]
}

export type ScheduleStatus =
    | {
          kind:
              | 'saving'
              | 'deleting'
              | 'off'
              | 'done'
              | 'missed'
              | 'missing'
              | 'changed'
      }
    | { kind: 'active'; since: number }
    | { kind: 'failed'; problem: Problem }

export const UNPLACED: Placement = {
    digest: '',
    dueAt: null,
    result: { state: 'waiting' },
    sceneId: null,
    revisions: [],
}

export function trustedRevisions(
    need: Need,
    placement: Placement | undefined,
): string[] {
    return placement?.digest === need.digest ? placement.revisions : []
}

/** After a passing problem the app tries again unasked, and so it does once it is paired again. */
export function isToBeWritten(result: PlacementResult): boolean {
    if (result.state !== 'failed') return result.state === 'waiting'
    return isPassing(result.problem) || result.problem === 'notPaired'
}

export function isOver({ state }: PlacementResult): boolean {
    return state === 'done' || state === 'missed'
}

/**
 * What became of the schedule as it is now. A result for an earlier version does
 * not count, but what is over stays so, however its preset or lights change.
 */
export function scheduleResult(
    need: ScheduleNeed,
    placement: Placement = UNPLACED,
): PlacementResult {
    const staysOver =
        isOver(placement.result) &&
        placement.dueAt === dueAt(need.schedule) &&
        !need.isBeingDeleted
    return staysOver || placement.digest === need.digest
        ? placement.result
        : UNPLACED.result
}

export function scheduleStatus(
    need: ScheduleNeed,
    result: PlacementResult,
    now: number,
): ScheduleStatus {
    const isPast = (dueAt(need.schedule) ?? Infinity) <= now
    switch (result.state) {
        case 'waiting':
            return { kind: need.isBeingDeleted ? 'deleting' : 'saving' }
        case 'failed':
            return { kind: 'failed', problem: result.problem }
        case 'placed':
            if (!need.schedule.enabled) return { kind: 'off' }
            return isPast
                ? { kind: 'done' }
                : { kind: 'active', since: result.since }
        case 'missing':
        case 'changed':
            return { kind: isPast ? 'missed' : result.state }
        case 'missed':
            return { kind: need.schedule.enabled ? 'missed' : 'off' }
        case 'done':
            return { kind: 'done' }
    }
}

export function needsAttention({ kind }: ScheduleStatus): boolean {
    return kind === 'failed' || kind === 'missing' || kind === 'changed'
}
