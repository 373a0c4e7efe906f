import type { ErrorCode } from '../common/appError'
import type { Crossing } from './profileChoice'

/** What came of a crossing of the geofence. Names are as they were at the time. */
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
