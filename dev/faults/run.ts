import type { Harness } from '../harness/harness'
import type { RunningApp } from '../harness/runningApp'
import type { EditLog } from './editLog'
import type { Random } from './random'

/** How much a run has done. */
export interface Counts {
    steps: number
    cuts: number
    /** With the app closed. */
    weeks: number
    /** The commands that reached a light in those weeks. */
    deliveries: number
}

/** One run of the app through random use and random faults. */
export interface FaultRun extends Harness {
    app: RunningApp
    random: Random
    editLog: EditLog
    /** What the app's thunks have rejected with. */
    errors: unknown[]
    /** The schedules of other apps, as JSON by id. */
    foreignSchedules: Map<string, string>
    counts: Counts
}

/** A step only starts its work: the next may come, or the app be killed, before that ends. */
export type Step = (run: FaultRun) => unknown

/** Ends the run at the first check that fails. */
export function assertNone(failures: string[]): void {
    if (failures.length > 0) throw new Error(failures.slice(0, 10).join('\n'))
}
