import { identity } from 'es-toolkit'
import { createVirtualClock } from '../../dev/harness/virtualClock'
import type { Command, Priority } from '../bridge/commands/command'
import type { BridgeRequest } from '../bridge/http/exchange'
import type { Task } from '../bridge/queue/jobs'
import { createQueue } from '../bridge/queue/queue'
import { requestOf } from '../bridge/v1/commands'
import { patchRequestOf } from '../bridge/v2/commands'
import { AppError, type ErrorCode } from '../domain/common/appError'
import type { LightChange } from '../domain/lights/light'

/** A queue with no bridge, starting at time 0. Its first requests fail with the given error codes. */
export function aQueue({ latencyMs = 0, errorCodes = [] as ErrorCode[] } = {}) {
    const clock = createVirtualClock(0)
    const sent: (BridgeRequest & { at: number })[] = []

    async function answer(request: BridgeRequest) {
        const errorCode = errorCodes[sent.length]
        sent.push({ ...request, at: clock.now() })
        await clock.delay(latencyMs)
        if (errorCode) throw new AppError(errorCode)
    }

    const enqueue = createQueue(
        clock,
        { reuse: () => null, open: () => Promise.resolve(answer) },
        (command) =>
            command.kind === 'patch'
                ? patchRequestOf(command, new Map())
                : requestOf(command, { toBridge: identity, toApp: identity }),
    )
    const send = (...tasks: Task[]) => Promise.all(tasks.map(enqueue))
    return { clock, sent, send }
}

export function toLight(
    id: string,
    change: LightChange,
    priority: Priority = 'tap',
): Command {
    return { kind: 'light', change, ...reaching([id], change), priority }
}

export function toGroup(lightIds: string[], change: LightChange): Command {
    return { kind: 'group', change, ...reaching(lightIds, change) }
}

export function toScene(lightIds: string[]): Command {
    return { kind: 'scene', ...reaching(lightIds, {}) }
}

function reaching(lightIds: string[], change: LightChange) {
    return {
        id: lightIds.join('+'),
        expected: Object.fromEntries(lightIds.map((id) => [id, change])),
        priority: 'tap' as const,
    }
}
