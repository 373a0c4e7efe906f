import { isEqual } from 'es-toolkit'
import type { StateChange, WireLightState } from '../wire'
import { onOffAddresses } from './attributes'
import { overrideState, hasPower, receive, type SimulatedLight } from './light'
import {
    afterChange,
    DEFAULT_TRANSITION_TIME,
    lookOf,
    type StoredState,
} from './lightState'
import {
    lightOf,
    type LoggedLightChange,
    type Model,
    type RequestSource,
} from './model'
import { updateAttributes } from './ruleEngine'

/** How long one command keeps the radio busy. */
const SLOT_MS = { light: 100, group: 1000 }
/** The radio sends about 25 messages a second, and a scene takes one for each light. */
const MESSAGE_MS = 40
const LONGEST_BACKLOG_MS = 10_000
const POLL_AFTER_MS = 3000

export type CommandKind = keyof typeof SLOT_MS
export type LightCommand = [lightId: string, change: StateChange]
type CacheUpdate = [lightId: string, cached: StoredState]

/** Runs `apply` and logs a delivery, and a change too if the light looks different. */
function applyAndLog(
    model: Model,
    light: SimulatedLight,
    cause: Omit<LoggedLightChange, 'at' | 'state'>,
    apply: () => void,
): void {
    const before = lookOf(light.actual.state)
    apply()
    const entry = { at: model.now, state: lookOf(light.actual.state), ...cause }
    model.deliveries.push(entry)
    if (!isEqual(before, entry.state)) model.lightChanges.push(entry)
}

/** Sets what the bridge believes of these lights, which is also what rules read. */
function updateCache(model: Model, updates: CacheUpdate[]): void {
    const switchedIds = updates
        .filter(
            ([id, { state }]) =>
                lightOf(model, id).cached.state.on !== state.on,
        )
        .map(([id]) => id)
    updateAttributes(model, onOffAddresses(model, switchedIds), () => {
        for (const [id, cached] of updates) lightOf(model, id).cached = cached
    })
}

function predict(model: Model, commands: LightCommand[]): CacheUpdate[] {
    return commands.flatMap(([id, change]): CacheUpdate[] => {
        const light = model.lights.get(id)
        return light
            ? [[id, afterChange(light.info, light.cached, change)]]
            : []
    })
}

/** A wall switch or a power cut, which the bridge notices at once. */
export function changeAtWall(
    model: Model,
    lightId: string,
    state: Partial<WireLightState>,
): void {
    const light = lightOf(model, lightId)
    applyAndLog(
        model,
        light,
        { lightId, transitionMs: 0, source: 'wall' },
        () => {
            overrideState(light, state)
        },
    )
    updateCache(model, [[lightId, light.actual]])
}

// The bridge's prediction is wrong where a light ignored a command, or got
// commands in another order. Polling corrects it.
function pollLights(model: Model): void {
    const powered = [...model.lights].filter(([, light]) => hasPower(light))
    updateCache(
        model,
        powered.map(([id, light]) => [id, light.actual]),
    )
}

function deliver(
    model: Model,
    commands: LightCommand[],
    source: RequestSource,
): void {
    for (const [lightId, change] of commands) {
        const light = model.lights.get(lightId)
        if (!light || !hasPower(light)) continue
        const transitionMs =
            (change.transitiontime ?? DEFAULT_TRANSITION_TIME) * 100
        applyAndLog(model, light, { lightId, transitionMs, source }, () => {
            receive(light, change, model.now)
        })
    }
}

// No light shows these messages, so they are worked out only when a command could wait for them.
function queueSceneMessages({
    now,
    quirks,
    radioFreeAt,
    unsentScenes,
}: Model): void {
    while (unsentScenes[0] && unsentScenes[0].at <= now) {
        const { at, lightCount } = unsentScenes[0]
        const count = quirks.queuesWholeScenes ? lightCount : 1
        radioFreeAt.light = Math.max(at, radioFreeAt.light) + count * MESSAGE_MS
        unsentScenes.shift()
        if (lightCount > count)
            unsentScenes.push({
                at: radioFreeAt.light,
                lightCount: lightCount - count,
            })
    }
}

export function isOverloaded(model: Model, kind: CommandKind): boolean {
    queueSceneMessages(model)
    return model.radioFreeAt[kind] - model.now > LONGEST_BACKLOG_MS
}

/** Reads show the command at once; the lights get it in the next free slot. */
export function transmit(
    model: Model,
    kind: CommandKind,
    commands: LightCommand[],
    source: RequestSource,
): void {
    updateCache(model, predict(model, commands))
    queueSceneMessages(model)
    const { events, radioFreeAt } = model
    const slot = Math.max(model.now, radioFreeAt[kind])
    radioFreeAt[kind] = slot + SLOT_MS[kind]
    events.add(slot, 'radio', () => {
        deliver(model, commands, source)
    })
    const idleAt = Math.max(radioFreeAt.light, radioFreeAt.group)
    events.cancel('poll')
    events.add(idleAt + POLL_AFTER_MS, 'poll', () => {
        pollLights(model)
    })
}

/**
 * Sends a new scene to its lights in turn. Each message joins the queue of light commands
 * once the one before it has gone out.
 */
export function transmitScene(model: Model, lightCount: number): void {
    queueSceneMessages(model)
    model.unsentScenes.unshift({ at: model.now, lightCount })
}

export function restartRadio(model: Model): void {
    model.events.cancel('radio')
    model.unsentScenes = []
    model.radioFreeAt = { light: model.now, group: model.now }
    pollLights(model)
}
