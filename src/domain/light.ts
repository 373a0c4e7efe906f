export const MIN_BRI = 1
export const MAX_BRI = 254

/** A point in the CIE 1931 colour space. */
export type Xy = [x: number, y: number]

/** The triangle of colours that a lamp can show. */
export type Gamut = [red: Xy, green: Xy, blue: Xy]

/** In mireds: the minimum is the coolest white. */
export interface CtRange {
    min: number
    max: number
}

export const FULL_CT_RANGE: CtRange = { min: 153, max: 500 }

/** Holds at most one colour: `xy`, `ct`, or `hue` with `sat`. */
export interface LightState {
    on: boolean
    bri?: number
    xy?: Xy
    ct?: number
    hue?: number
    sat?: number
}

/** By light id. */
export type LightStates = Record<string, LightState>

export interface LightChange extends Partial<LightState> {
    /** Left out, the bridge takes 400 ms. */
    transitionMs?: number
}

/** By light id. */
export type LightChanges = Record<string, LightChange>

export interface Abilities {
    dims: boolean
    /** Null where the lamp has no adjustable white. */
    ct: CtRange | null
    /** Null where the lamp has no colour. */
    gamut: Gamut | null
}

export const POWER_ON_MODES = [
    'safety',
    'powerfail',
    'lastonstate',
    'custom',
] as const
export type PowerOnMode = (typeof POWER_ON_MODES)[number]

/** What tells a lamp apart on any bridge. Its id is only a number on this one. */
export interface LightIdentity {
    id: string
    name: string
    uniqueId: string | null
}

export interface Light extends LightIdentity {
    reachable: boolean
    state: LightState
    abilities: Abilities
    maker: string | null
    model: string | null
    firmware: string | null
    /** What the lamp does after a power cut; null where that cannot be set. */
    powerOn: PowerOnMode | null
}

/** By light id. */
export type Lights = Record<string, Light>

// A lamp without power keeps reporting "on".
export function isLit(light: Light): boolean {
    return light.reachable && light.state.on
}

export function briToPercent(bri: number): number {
    return Math.max(1, Math.round((bri / MAX_BRI) * 100))
}

/** The lights with these ids, leaving out those that the bridge no longer has. */
export function pickLights(lights: Lights, ids: string[]): Light[] {
    return ids.flatMap((id) => lights[id] ?? [])
}
