import { clamp, omit, pick, pickBy } from 'es-toolkit'
import type { Look, StateChange, WireLight, WireLightState } from '../wire'
import { withinGamut } from './gamut'

/** In tenths of a second. */
export const DEFAULT_TRANSITION_TIME = 4

const NEEDS_LIGHT_ON = new Set([
    'bri',
    'bri_inc',
    'xy',
    'ct',
    'hue',
    'sat',
    'effect',
])
const COLOR_FIELDS = { xy: ['xy'], ct: ['ct'], hs: ['hue', 'sat'] } as const

/** A light's state, as the light holds it or as the bridge believes it. */
export interface StoredState {
    state: WireLightState
    /** It went off with a transition, and so comes back at its minimum. */
    resumesAtMinimum: boolean
}

export function needsLightOn(attribute: string): boolean {
    return NEEDS_LIGHT_ON.has(attribute)
}

export function supports(light: WireLight, attribute: string): boolean {
    if (!needsLightOn(attribute)) return true
    const field = attribute === 'bri_inc' ? 'bri' : attribute
    // Some plugs report a brightness that means nothing.
    return field in light.state && !light.type.startsWith('On/Off')
}

export function ctRange(light: WireLight): { min: number; max: number } {
    return light.capabilities?.control?.ct ?? { min: 153, max: 500 }
}

export function lookOf(state: WireLightState): Look {
    const color = state.colormode ? COLOR_FIELDS[state.colormode] : []
    const loop = state.effect === 'colorloop' ? (['effect'] as const) : []
    return pick(state, ['on', 'bri', 'colormode', ...color, ...loop])
}

/** The lightstate that a scene captures from a light. */
export function lightstateOf(state: WireLightState): StateChange {
    return state.on ? omit(lookOf(state), ['colormode']) : { on: false }
}

/** The part of a change that this light acts on. */
export function usablePart(
    light: WireLight,
    isOn: boolean,
    change: StateChange,
): StateChange {
    const lit = change.on ?? isOn
    return pickBy(
        change,
        (_, key) => supports(light, key) && (lit || !needsLightOn(key)),
    )
}

function colorOf(light: WireLight, change: StateChange): Partial<Look> {
    if (change.xy) {
        const gamut = light.capabilities?.control?.colorgamut
        return { colormode: 'xy', xy: withinGamut(change.xy, gamut) }
    }
    if (change.ct !== undefined) {
        const { min, max } = ctRange(light)
        return { colormode: 'ct', ct: clamp(change.ct, min, max) }
    }
    if (change.hue === undefined && change.sat === undefined) return {}
    return { colormode: 'hs', ...pick(change, ['hue', 'sat']) }
}

function incrementedBrightness(
    { bri }: WireLightState,
    { bri_inc: step }: StateChange,
): Partial<Look> {
    return bri === undefined || !step ? {} : { bri: clamp(bri + step, 1, 254) }
}

export function afterChange(
    light: WireLight,
    { state, resumesAtMinimum }: StoredState,
    wanted: StateChange,
): StoredState {
    const change = usablePart(light, state.on, wanted)
    const next = {
        ...state,
        ...(resumesAtMinimum && change.on ? { bri: 1 } : {}),
        ...incrementedBrightness(state, change),
        ...pick(change, ['on', 'bri', 'alert', 'effect']),
        ...colorOf(light, change),
    }
    const hasTransition =
        state.on && 'transitiontime' in change && supports(light, 'bri')
    return {
        state: next,
        resumesAtMinimum: !next.on && (resumesAtMinimum || hasTransition),
    }
}

/** Merges a patch without validating it. A colour in it also sets `colormode`. */
export function patched(
    state: WireLightState,
    patch: Partial<WireLightState>,
): WireLightState {
    const modes = ['xy', 'ct', 'hs'] as const
    const colormode = modes.find((mode) =>
        COLOR_FIELDS[mode].some((field) => field in patch),
    )
    return { ...state, ...(colormode ? { colormode } : {}), ...patch }
}
