import { pull } from 'es-toolkit'
import { AppError, errorCodeOf } from '../../domain/common/appError'
import type { Clock } from '../../services/clock'
import { GAP_MS, type Command } from '../commands/command'
import type { Connection, Send } from '../connection/connection'
import type { BridgeRequest } from '../http/exchange'
import { admit, gatesOf, nextJob, type Gate, type Job, type Task } from './jobs'

export const MAX_ATTEMPTS = 4
const FIRST_RETRY_MS = 200

export type Enqueue = (task: Task) => Promise<unknown>

/**
 * The one queue in which every request to the paired bridge waits. No ready-made
 * rate limiter would do: commands are merged, replaced and ordered by the lights
 * that they reach, and the pauses need the native timer.
 */
export function createQueue(
    clock: Clock,
    connection: Pick<Connection, 'open'>,
    toRequest: (command: Command) => BridgeRequest,
): Enqueue {
    let waiting: Job[] = []
    const inFlight: Job[] = []
    const closedGates = new Set<Gate>()
    let isOpening = false

    async function advance(): Promise<void> {
        if (isOpening || !nextJob(waiting, inFlight, closedGates)) return

        isOpening = true
        try {
            const send = await connection.open()
            // Finding a route takes time, in which jobs come, go and grow stale.
            dropLateJobs()
            const job = nextJob(waiting, inFlight, closedGates)
            if (job) void run(job, send)
        } catch (error) {
            // Without a route all of them fail now: none may land minutes later.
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
        for (const gate of gatesOf(job.task)) void closeGate(gate)

        try {
            const reply = await send(
                task.kind === 'call' ? task.request : toRequest(task),
            )
            for (const caller of job.callers) caller.resolve(reply)
        } catch (error) {
            if (job.attempts < MAX_ATTEMPTS && isWorthRepeating(task, error))
                void retry(job)
            else fail(job, error)
        }
        pull(inFlight, [job])
        void advance()
    }

    async function closeGate(gate: Gate): Promise<void> {
        closedGates.add(gate)
        await clock.delay(GAP_MS[gate])
        closedGates.delete(gate)
        void advance()
    }

    // It goes back to the head of the line, where newer commands for its lights
    // replace it or else wait for it.
    async function retry(job: Job): Promise<void> {
        const pauseMs = FIRST_RETRY_MS * 2 ** (job.attempts - 1)
        job.resting = true
        waiting = waiting.reduce((line, newer) => admit(line, newer), [job])
        await clock.delay(pauseMs)
        job.resting = false
        void advance()
    }

    function dropLateJobs(): void {
        const late = waiting.filter(
            ({ task }) =>
                task.kind !== 'call' &&
                clock.now() > (task.expiresAt ?? Infinity),
        )
        pull(waiting, late)
        for (const job of late) fail(job, new AppError('tooLate'))
    }

    return (task) =>
        new Promise((resolve, reject) => {
            waiting = admit(waiting, {
                task,
                callers: [{ resolve, reject }],
                attempts: 0,
                resting: false,
            })
            void advance()
        })
}

function fail(job: Job, error: unknown): void {
    for (const caller of job.callers) caller.reject(error)
}

// When only the reply was lost, a second POST would make a second copy, and a
// second DELETE could hit whatever has taken the freed id.
function isWorthRepeating(task: Task, error: unknown): boolean {
    const errorCode = errorCodeOf(error)
    const isHarmlessTwice =
        task.kind !== 'call' || ['GET', 'PUT'].includes(task.request.method)
    return (
        errorCode === 'busy' ||
        (isHarmlessTwice &&
            (errorCode === 'noAnswer' || errorCode === 'badReply'))
    )
}
