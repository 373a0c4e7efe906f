import { ProblemError } from '../domain/problem'
import type { Services } from '../services/services'

/** Stops waiting for the work at the deadline. The work itself goes on. */
export function byDeadline<T>(
    { transport, clock }: Services,
    deadline: number,
    work: Promise<T>,
): Promise<T> {
    const timeUp = transport
        .delay(Math.max(0, deadline - clock.now()))
        .then(() => {
            throw new ProblemError('tooLate')
        })
    return Promise.race([work, timeUp])
}
