import { isEqual } from 'es-toolkit'
import type { StateChange, WireLightState } from '../wire'
import { force, hasPower, receive, type SimulatedLight } from './light'
import { afterChange, DEFAULT_TRANSITION_TIME, lookOf } from './lightState'
import {
    lightOf,
    type LoggedLightChange,
    type Model,
    type RequestSource,
} from './model'

const SLOT_MS = { light: 100, group: 1000 }
const LONGEST_BACKLOG_MS = 10_000
const POLL_AFTER_MS = 3000

export type Budget = keyof typeof SLOT_MS
export type Delivery = [lightId: string, change: StateChange]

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
            force(light, state)
        },
    )
}

// Corrects predictions that a light ignored, or that landed in another order.
function pollLights(model: Model): void {
    for (const light of model.lights.values()) {
        if (hasPower(light)) light.cached = light.actual
    }
}

function deliver(
    model: Model,
    deliveries: Delivery[],
    source: RequestSource,
): void {
    for (const [lightId, change] of deliveries) {
        const light = model.lights.get(lightId)
        if (!light || !hasPower(light)) continue
        const transitionMs =
            (change.transitiontime ?? DEFAULT_TRANSITION_TIME) * 100
        applyAndLog(model, light, { lightId, transitionMs, source }, () => {
            receive(light, change, model.now)
        })
    }
}

export function isOverloaded(model: Model, budget: Budget): boolean {
    return model.radioFreeAt[budget] - model.now > LONGEST_BACKLOG_MS
}

/** Reads show the command at once; the lights get it in the next free slot. */
export function transmit(
    model: Model,
    budget: Budget,
    deliveries: Delivery[],
    source: RequestSource,
): void {
    for (const [lightId, change] of deliveries) {
        const light = model.lights.get(lightId)
        if (light) light.cached = afterChange(light.info, light.cached, change)
    }
    const { agenda, radioFreeAt } = model
    const slot = Math.max(model.now, radioFreeAt[budget])
    radioFreeAt[budget] = slot + SLOT_MS[budget]
    agenda.add(slot, 'radio', () => {
        deliver(model, deliveries, source)
    })
    const idleAt = Math.max(radioFreeAt.light, radioFreeAt.group)
    agenda.cancel('poll')
    agenda.add(idleAt + POLL_AFTER_MS, 'poll', () => {
        pollLights(model)
    })
}

export function restartRadio(model: Model): void {
    model.agenda.cancel('radio')
    model.radioFreeAt = { light: model.now, group: model.now }
    pollLights(model)
}
