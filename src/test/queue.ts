import { createVirtualClock } from '../../dev/world/virtualClock'
import type { Command, Urgency } from '../bridge/command'
import type { BridgeRequest } from '../bridge/exchange'
import type { Task } from '../bridge/jobs'
import { createQueue } from '../bridge/queue'
import type { LightChange } from '../domain/light'
import { ProblemError, type Problem } from '../domain/problem'

/** A queue alone, from time 0. Its first requests meet the given problems, one each. */
export function aQueue({ latencyMs = 0, problems = [] as Problem[] } = {}) {
    const clock = createVirtualClock(0)
    const sent: (BridgeRequest & { at: number })[] = []

    async function answer(request: BridgeRequest) {
        const problem = problems[sent.length]
        sent.push({ ...request, at: clock.now() })
        await clock.delay(latencyMs)
        if (problem) throw new ProblemError(problem)
    }

    const enqueue = createQueue(
        { clock, transport: clock },
        { open: () => Promise.resolve(answer) },
    )
    const send = (...tasks: Task[]) => Promise.all(tasks.map(enqueue))
    return { clock, sent, send }
}

export function toLight(
    id: string,
    change: LightChange,
    urgency: Urgency = 'tap',
): Command {
    return { kind: 'light', change, ...reaching([id], change), urgency }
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
        urgency: 'tap' as const,
    }
}
