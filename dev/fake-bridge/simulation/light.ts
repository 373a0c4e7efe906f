import { round } from 'es-toolkit'
import type { Look, StateChange, WireLight, WireLightState } from '../wire'
import { obeyedPart } from './lightQuirks'
import { afterChange, lookOf, patched, type StoredState } from './lightState'

/** A transition up to this long is simulated as taking no time. */
const LONGEST_INSTANT_MS = 1000

interface Fade {
    from: Look
    startsAt: number
    ms: number
}

export interface SimulatedLight {
    /** Name, model and so on. Its `state` only tells which attributes exist. */
    info: WireLight
    /** What API reads give: the bridge's prediction. */
    cached: StoredState
    /** What the light shows once its fades have ended. */
    actual: StoredState
    fades: { bri?: Fade; color?: Fade }
}

export function createLight(info: WireLight): SimulatedLight {
    const stored = { state: info.state, resumesAtMinimum: false }
    return { info, cached: stored, actual: stored, fades: {} }
}

export function hasPower(light: SimulatedLight): boolean {
    return light.actual.state.reachable !== false
}

function isRunning(fade: Fade | undefined, now: number): fade is Fade {
    return fade !== undefined && now < fade.startsAt + fade.ms
}

function between(from: number, to: number, fade: Fade, now: number): number {
    return from + ((to - from) * (now - fade.startsAt)) / fade.ms
}

function fadingBrightness(fade: Fade, to: Look, now: number): Partial<Look> {
    if (fade.from.bri === undefined || to.bri === undefined) return {}
    const bri = between(fade.from.bri, to.on ? to.bri : 1, fade, now)
    return { on: true, bri: round(bri) }
}

function fadingColor(fade: Fade, to: Look, now: number): Partial<Look> {
    const { ct, xy } = fade.from
    if (ct && to.ct) return { ct: round(between(ct, to.ct, fade, now)) }
    if (!xy || !to.xy) return {}
    const x = between(xy[0], to.xy[0], fade, now)
    const y = between(xy[1], to.xy[1], fade, now)
    return { xy: [round(x, 4), round(y, 4)] }
}

export function shownAt(light: SimulatedLight, now: number): Look {
    const target = lookOf(light.actual.state)
    if (!hasPower(light)) return { ...target, on: false }
    const { bri, color } = light.fades
    return {
        ...target,
        ...(isRunning(bri, now) ? fadingBrightness(bri, target, now) : {}),
        ...(isRunning(color, now) ? fadingColor(color, target, now) : {}),
    }
}

function fadeFor(
    light: SimulatedLight,
    change: StateChange,
    now: number,
): Fade | undefined {
    const ms = (change.transitiontime ?? 0) * 100
    if (ms <= LONGEST_INSTANT_MS) return undefined
    const shown = shownAt(light, now)
    if (shown.on) return { from: shown, startsAt: now, ms }
    if (!change.on) return undefined
    // From off, a light first jumps to where a bare `on` would put it.
    const { state } = afterChange(light.info, light.actual, { on: true })
    return { from: lookOf(state), startsAt: now, ms }
}

function stopFades(light: SimulatedLight, now: number): void {
    const state = { ...light.actual.state, ...shownAt(light, now) }
    light.actual = { ...light.actual, state }
    light.fades = {}
}

/** A command reaches the light by radio. */
export function receive(
    light: SimulatedLight,
    sent: StateChange,
    now: number,
): void {
    const change = obeyedPart(light.info, light.actual, sent)
    if ('bri_inc' in change && !('bri' in change)) stopFades(light, now)
    const fade = fadeFor(light, change, now)
    const switches =
        change.on === false || (change.on === true && !light.actual.state.on)
    const dims = 'bri' in change || Boolean(change.bri_inc)
    if (switches || dims) light.fades.bri = fade
    if (switches || ['xy', 'ct', 'hue', 'sat'].some((key) => key in change)) {
        light.fades.color = fade
    }
    light.actual = afterChange(light.info, light.actual, change)
}

/** Sets the state directly, as a wall switch or a power cut does. */
export function overrideState(
    light: SimulatedLight,
    patch: Partial<WireLightState>,
): void {
    light.actual = {
        state: patched(light.actual.state, patch),
        resumesAtMinimum: false,
    }
    light.fades = {}
}
