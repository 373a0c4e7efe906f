import type { ErrorCode } from '../common/appError'
import type { Crossing } from './profileChoice'

/**
 * The result of an arrival or a departure. It holds names, not ids, so later edits do
 * not change it.
 */
export type CrossingOutcome =
    | { kind: 'applied'; profile: string; preset: string }
    | { kind: 'switchedOff' | 'nothingToDo'; profile: string }
    | { kind: 'noProfile' | 'tooSoon' | 'drift' }
    | { kind: 'failed'; errorCode: ErrorCode }

export interface Activity {
    /** ISO instant. */
    at: string
    crossing: Crossing
    outcome: CrossingOutcome
}
