import type { ErrorCode } from '../common/appError'
import type { Crossing } from './profileChoice'

/**
 * The result of an arrival or a departure. It holds names, not ids, so later edits do
 * not change it.
 */
export type CrossingOutcome =
    | { kind: 'applied'; profile: string; preset: string }
    | { kind: 'switchedOff' | 'nothingToDo'; profile: string }
    /** The action was sent, but the bridge's reply did not come in time. */
    | { kind: 'unconfirmed'; profile: string }
    | { kind: 'noProfile' | 'tooSoon' | 'drift' }
    /** The phone reported the crossing only when the geofence was registered again. */
    | { kind: 'missed' }
    | { kind: 'failed'; errorCode: ErrorCode }

export interface Activity {
    /** ISO instant. */
    at: string
    crossing: Crossing
    outcome: CrossingOutcome
}
