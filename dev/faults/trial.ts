import type { RunningApp } from '../harness/runningApp'
import type { Harness } from '../harness/harness'
import type { Random } from './random'
import type { Ledger } from './ledger'

/** One run of the app through random use and random faults. */
export interface Trial extends Harness {
    app: RunningApp
    random: Random
    ledger: Ledger
    /** What the app's thunks have rejected with. */
    errors: unknown[]
    /** The schedules of other apps, as JSON by id. */
    foreignSchedules: Map<string, string>
}

/** A step only starts its work: the next may come, or the app be killed, before that ends. */
export type Step = (trial: Trial) => unknown
