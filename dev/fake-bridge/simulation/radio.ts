import { isEqual } from 'es-toolkit'
import type { StateChange } from '../wire'
import { hasPower, receive, type SimulatedLight } from './light'
import { afterChange, lookOf } from './lightState'
import type { Model } from './model'

const SLOT_MS = { light: 100, group: 1000 }
const LONGEST_BACKLOG_MS = 10_000
const POLL_AFTER_MS = 3000

export type Budget = keyof typeof SLOT_MS
export type Delivery = [lightId: string, change: StateChange]

/** Alters a light, and logs it if that shows. */
export function alterLight(
    model: Model,
    lightId: string,
    alter: (light: SimulatedLight) => void,
): void {
    const light = model.lights.get(lightId)
    if (!light) return
    const before = lookOf(light.actual.state)
    alter(light)
    const state = lookOf(light.actual.state)
    if (isEqual(before, state)) return
    model.lightChanges.push({
        at: model.now - model.clockSkewMs,
        lightId,
        state,
    })
}

// Corrects predictions that a light ignored, or that landed in another order.
function pollLights(model: Model): void {
    for (const light of model.lights.values()) {
        if (hasPower(light)) light.cached = light.actual
    }
}

function deliver(model: Model, deliveries: Delivery[]): void {
    for (const [lightId, change] of deliveries) {
        alterLight(model, lightId, (light) => {
            if (hasPower(light)) receive(light, change, model.now)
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
): void {
    for (const [lightId, change] of deliveries) {
        const light = model.lights.get(lightId)
        if (light) light.cached = afterChange(light.info, light.cached, change)
    }
    const { agenda, radioFreeAt } = model
    const slot = Math.max(model.now, radioFreeAt[budget])
    radioFreeAt[budget] = slot + SLOT_MS[budget]
    agenda.add(slot, 'radio', () => {
        deliver(model, deliveries)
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
