import { range } from 'es-toolkit'
import type { FakeBridge } from '../../dev/fake-bridge/fakeBridge'
import { aLamp, homeOf } from '../../dev/fake-bridge/homes'
import type { WireLight } from '../../dev/fake-bridge/wire'
import type { RunningApp } from '../../dev/world/runningApp'
import { createVirtualClock } from '../../dev/world/virtualClock'
import type { Command, Urgency } from '../bridge/command'
import type { BridgeRequest } from '../bridge/exchange'
import type { Task } from '../bridge/jobs'
import { createQueue } from '../bridge/queue'
import type { LightChange } from '../domain/light'
import { ProblemError, type Problem } from '../domain/problem'
import { groupTarget } from '../domain/target'
import { selectGroups, selectLight } from '../store/home/selectors'
import { aPairedWorld, isCommand } from './world'

/** The commands that reached the bridge, with paths such as `/lights/1/state`. */
export function sentCommands(bridge: FakeBridge) {
    return bridge.requests.filter(isCommand).map(({ at, path, body }) => ({
        at,
        path: path.replace(/^\/api\/[^/]+/, ''),
        body,
    }))
}

export function sentBodies(bridge: FakeBridge) {
    return sentCommands(bridge).map(({ body }) => body)
}

export function gapsBetween(events: { at: number }[]) {
    return events.slice(1).map(({ at }, index) => at - (events[index]?.at ?? 0))
}

/** A lamp's state as the screens show it. */
export function shownState(app: RunningApp, id: string) {
    return selectLight(app.state(), id)?.state
}

export function litLamps(count: number) {
    return range(count).map((index) =>
        aLamp('color', `Lamp ${String(index + 1)}`, { on: true }),
    )
}

/** A paired world whose one room holds these lamps, numbered from 1. */
export async function aRoomOf(lamps: WireLight[]) {
    const lights = Object.fromEntries(
        lamps.map((lamp, index) => [index + 1, lamp]),
    )
    const ids = Object.keys(lights)
    const world = await aPairedWorld({
        home: homeOf({
            lights,
            groups: { 1: { class: 'Office', lights: ids } },
        }),
    })
    return {
        ...world,
        ids,
        room: groupTarget(selectGroups(world.app.state())[0]?.id ?? ''),
        /** What the lamps physically show. */
        looks: () => ids.map((id) => world.bridge.lamp(id)),
    }
}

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
