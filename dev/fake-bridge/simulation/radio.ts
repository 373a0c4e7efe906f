import { isEqual } from 'es-toolkit'
import type { StateChange, WireLightState } from '../wire'
import { overrideState, hasPower, receive, type SimulatedLight } from './light'
import { afterChange, DEFAULT_TRANSITION_TIME, lookOf } from './lightState'
import {
    lightOf,
    type LoggedLightChange,
    type Model,
    type RequestSource,
} from './model'

/** How long one command keeps the radio busy. */
const SLOT_MS = { light: 100, group: 1000 }
const LONGEST_BACKLOG_MS = 10_000
const POLL_AFTER_MS = 3000

export type CommandKind = keyof typeof SLOT_MS
export type LightCommand = [lightId: string, change: StateChange]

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

/** A wall switch or a power cut. */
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
}

// The bridge's prediction is wrong where a light ignored a command, or got
// commands in another order. Polling corrects it.
function pollLights(model: Model): void {
    for (const light of model.lights.values()) {
        if (hasPower(light)) light.cached = light.actual
    }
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

export function isOverloaded(model: Model, kind: CommandKind): boolean {
    return model.radioFreeAt[kind] - model.now > LONGEST_BACKLOG_MS
}

/** Reads show the command at once; the lights get it in the next free slot. */
export function transmit(
    model: Model,
    kind: CommandKind,
    commands: LightCommand[],
    source: RequestSource,
): void {
    for (const [lightId, change] of commands) {
        const light = model.lights.get(lightId)
        if (light) light.cached = afterChange(light.info, light.cached, change)
    }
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

export function restartRadio(model: Model): void {
    model.events.cancel('radio')
    model.radioFreeAt = { light: model.now, group: model.now }
    pollLights(model)
}
