import { omit, round } from 'es-toolkit'
import type { Look, StateChange, WireLight, WireLightState } from '../wire'
import {
    afterChange,
    lookOf,
    patched,
    usablePart,
    type Memory,
} from './lightState'

const LONGEST_INSTANT_MS = 1000

interface Fade {
    from: Look
    startsAt: number
    ms: number
}

export interface Lamp {
    /** Its description. The state in it only tells what the lamp can do. */
    light: WireLight
    /** What API reads give: the bridge's prediction. */
    cached: Memory
    /** What the lamp shows once its fades have ended. */
    actual: Memory
    fades: { bri?: Fade; color?: Fade }
}

export function createLamp(light: WireLight): Lamp {
    const memory = { state: light.state, dimmedOut: false }
    return { light, cached: memory, actual: memory, fades: {} }
}

export function hasPower(lamp: Lamp): boolean {
    return lamp.actual.state.reachable !== false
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

export function shownAt(lamp: Lamp, now: number): Look {
    const target = lookOf(lamp.actual.state)
    if (!hasPower(lamp)) return { ...target, on: false }
    const { bri, color } = lamp.fades
    return {
        ...target,
        ...(isRunning(bri, now) ? fadingBrightness(bri, target, now) : {}),
        ...(isRunning(color, now) ? fadingColor(color, target, now) : {}),
    }
}

function heardPart(lamp: Lamp, change: StateChange): StateChange {
    const usable = usablePart(lamp.light, lamp.actual.state.on, change)
    const ignoresHue = lamp.light.manufacturername?.startsWith('IKEA')
    return ignoresHue ? omit(usable, ['hue', 'sat']) : usable
}

function fadeFor(
    lamp: Lamp,
    change: StateChange,
    now: number,
): Fade | undefined {
    const ms = (change.transitiontime ?? 0) * 100
    if (ms <= LONGEST_INSTANT_MS) return undefined
    const shown = shownAt(lamp, now)
    if (shown.on) return { from: shown, startsAt: now, ms }
    if (!change.on) return undefined
    // From off, a lamp first jumps to where a bare `on` would put it.
    const { state } = afterChange(lamp.light, lamp.actual, { on: true })
    return { from: lookOf(state), startsAt: now, ms }
}

/** A command reaches the lamp by radio. */
export function receive(lamp: Lamp, sent: StateChange, now: number): void {
    const change = heardPart(lamp, sent)
    const fade = fadeFor(lamp, change, now)
    const switches =
        change.on === false || (change.on === true && !lamp.actual.state.on)
    if (switches || 'bri' in change) lamp.fades.bri = fade
    if (switches || ['xy', 'ct', 'hue', 'sat'].some((key) => key in change)) {
        lamp.fades.color = fade
    }
    lamp.actual = afterChange(lamp.light, lamp.actual, change)
}

/** A wall switch or a power cut, which the bridge notices at once. */
export function force(lamp: Lamp, patch: Partial<WireLightState>): void {
    lamp.actual = { state: patched(lamp.actual.state, patch), dimmedOut: false }
    lamp.cached = lamp.actual
    lamp.fades = {}
}
