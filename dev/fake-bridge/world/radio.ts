import { isEqual } from 'es-toolkit'
import type { StateChange } from '../wire'
import { hasPower, receive, type Lamp } from './lamp'
import { afterChange, lookOf } from './lightState'
import type { Model } from './model'

const SLOT_MS = { light: 100, group: 1000 }
const LONGEST_BACKLOG_MS = 10_000
const POLL_AFTER_MS = 3000

export type Budget = keyof typeof SLOT_MS
export type Delivery = [lightId: string, change: StateChange]

/** Alters a lamp, and logs it if that shows. */
export function alterLamp(
    model: Model,
    lightId: string,
    alter: (lamp: Lamp) => void,
): void {
    const lamp = model.lamps.get(lightId)
    if (!lamp) return
    const before = lookOf(lamp.actual.state)
    alter(lamp)
    const state = lookOf(lamp.actual.state)
    if (isEqual(before, state)) return
    model.lampChanges.push({
        at: model.now - model.clockSkewMs,
        lightId,
        state,
    })
}

// Corrects predictions that a lamp ignored, or that landed in another order.
function pollLamps(model: Model): void {
    for (const lamp of model.lamps.values()) {
        if (hasPower(lamp)) lamp.cached = lamp.actual
    }
}

function deliver(model: Model, deliveries: Delivery[]): void {
    for (const [lightId, change] of deliveries) {
        alterLamp(model, lightId, (lamp) => {
            if (hasPower(lamp)) receive(lamp, change, model.now)
        })
    }
}

export function isOverloaded(model: Model, budget: Budget): boolean {
    return model.radioFreeAt[budget] - model.now > LONGEST_BACKLOG_MS
}

/** Reads show the command at once; the lamps get it in the next free slot. */
export function transmit(
    model: Model,
    budget: Budget,
    deliveries: Delivery[],
): void {
    for (const [lightId, change] of deliveries) {
        const lamp = model.lamps.get(lightId)
        if (lamp) lamp.cached = afterChange(lamp.light, lamp.cached, change)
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
        pollLamps(model)
    })
}

export function restartRadio(model: Model): void {
    model.agenda.cancel('radio')
    model.radioFreeAt = { light: model.now, group: model.now }
    pollLamps(model)
}
