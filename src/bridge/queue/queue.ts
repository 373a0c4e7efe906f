import { pull } from 'es-toolkit'
import { AppError, errorCodeOf } from '../../domain/common/appError'
import type { Clock } from '../../services/clock'
import type { AnyCommand } from '../commands/command'
import type { Connection, Send } from '../connection/connection'
import { backOffMs, MAX_ATTEMPTS } from '../http/backOff'
import type { BridgeRequest } from '../http/exchange'
import { BadGatewayError } from '../v1/replies'
import {
    addJob,
    gapMsAfter,
    nextJob,
    rateLimitsOf,
    type Job,
    type RateLimit,
    type Task,
} from './jobs'

export type Enqueue = (task: Task) => Promise<unknown>

/**
 * The one queue in which every request to the paired bridge waits. No ready-made
 * rate limiter would do: commands are merged, replaced and ordered by the lights
 * that they reach, and the pauses need the native timer.
 */
export function createQueue(
    clock: Clock,
    connection: Pick<Connection, 'open' | 'reuse'>,
    toRequest: (command: AnyCommand) => BridgeRequest,
): Enqueue {
    let waiting: Job[] = []
    const inFlight: Job[] = []
    const activeLimits = new Set<RateLimit>()
    let isOpening = false

    async function advance(): Promise<void> {
        if (isOpening || !nextJob(waiting, inFlight, activeLimits)) return

        isOpening = true
        try {
            // With any `await`, a tap's request would leave only after React has drawn the tap.
            const send = connection.reuse() ?? (await connection.open())
            // Finding a route takes time, so the next job is picked only now.
            dropLateJobs()
            const job = nextJob(waiting, inFlight, activeLimits)
            if (job) void run(job, send)
        } catch (error) {
            // Without a route, every waiting job fails now, so that none is sent minutes later.
            for (const job of waiting.splice(0)) fail(job, error)
        }
        isOpening = false
        void advance()
    }

    async function run(job: Job, send: Send): Promise<void> {
        const { task } = job
        pull(waiting, [job])
        inFlight.push(job)
        job.attempts += 1
        for (const limit of rateLimitsOf(task))
            void waitOutLimit(limit, gapMsAfter(task, limit))

        try {
            const reply = await send(
                task.kind === 'call' ? task.request : toRequest(task),
            )
            for (const caller of job.callers) caller.resolve(reply)
        } catch (error) {
            if (job.attempts < MAX_ATTEMPTS && isRetryable(task, error))
                void retry(job)
            else fail(job, error)
        }
        pull(inFlight, [job])
        void advance()
    }

    async function waitOutLimit(limit: RateLimit, ms: number): Promise<void> {
        activeLimits.add(limit)
        await clock.delay(ms)
        activeLimits.delete(limit)
        void advance()
    }

    // The job returns to the front of the queue. Newer commands for its lights either
    // replace it or wait behind it.
    async function retry(job: Job): Promise<void> {
        const pauseMs = backOffMs(job.attempts)
        job.isBackingOff = true
        waiting = waiting.reduce((jobs, newer) => addJob(jobs, newer), [job])
        await clock.delay(pauseMs)
        job.isBackingOff = false
        void advance()
    }

    function dropLateJobs(): void {
        const late = waiting.filter(
            ({ task }) =>
                task.kind !== 'call' &&
                (task.signal?.aborted === true ||
                    clock.now() > (task.expiresAt ?? Infinity)),
        )
        pull(waiting, late)
        for (const job of late) fail(job, new AppError('tooLate'))
    }

    return (task) =>
        new Promise((resolve, reject) => {
            waiting = addJob(waiting, {
                task,
                lightIds:
                    task.kind === 'call' ? [] : Object.keys(task.expected),
                callers: [{ resolve, reject }],
                attempts: 0,
                isBackingOff: false,
            })
            void advance()
        })
}

function fail(job: Job, error: unknown): void {
    for (const caller of job.callers) caller.reject(error)
}

// When only the reply was lost, a second POST would make a second copy, and a
// second DELETE could hit whatever has taken the freed id.
function isRetryable(task: Task, error: unknown): boolean {
    const errorCode = errorCodeOf(error)
    const isIdempotent =
        task.kind !== 'call' || ['GET', 'PUT'].includes(task.request.method)
    const mayHaveWorked =
        errorCode === 'noAnswer' ||
        errorCode === 'badReply' ||
        error instanceof BadGatewayError
    return mayHaveWorked ? isIdempotent : errorCode === 'busy'
}
