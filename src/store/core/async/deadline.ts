import { failWith } from '../../../domain/common/appError'
import type { Clock } from '../../../services/clock'

/** Stops waiting for the work at the deadline. The work itself goes on. */
export function byDeadline<T>(
    clock: Clock,
    deadline: number,
    work: Promise<T>,
): Promise<T> {
    const timeUp = clock
        .delay(Math.max(0, deadline - clock.now()))
        .then(failWith('tooLate'))
    return Promise.race([work, timeUp])
}
