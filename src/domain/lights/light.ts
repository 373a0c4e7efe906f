export const MIN_BRI = 1
export const MAX_BRI = 254

/** What the bridge takes where a command names no transition. */
export const DEFAULT_TRANSITION_MS = 400

/** A point in the CIE 1931 colour space. */
export type Xy = [x: number, y: number]

/** The triangle of colours that a light can show. */
export type Gamut = [red: Xy, green: Xy, blue: Xy]

/** In mireds: the minimum is the coolest white. */
export interface CtRange {
    min: number
    max: number
}

export const USUAL_CT_RANGE: CtRange = { min: 153, max: 500 }
/** 20,000 K to 1,000 K. A light that claims more reports nonsense. */
export const WIDEST_CT_RANGE: CtRange = { min: 50, max: 1000 }

/** Holds at most one colour: `xy`, `ct`, or `hue` with `sat`. */
export interface LightState {
    on: boolean
    bri?: number
    xy?: Xy
    ct?: number
    hue?: number
    sat?: number
    /** Another app has started the colour loop, which hides any colour. */
    isLooping?: boolean
}

/** By light id. */
export type LightStates = Record<string, LightState>

export interface LightChange extends Partial<LightState> {
    transitionMs?: number
    /** Ends the colour loop. If one runs, the colour of this same change can be lost. */
    endsLoop?: boolean
}

/** By light id. */
export type LightChanges = Record<string, LightChange>

export interface Abilities {
    dims: boolean
    /** Null where the light has no adjustable white. */
    ct: CtRange | null
    /** Null where the light has no colour. */
    gamut: Gamut | null
    /** Told to fade brightness and colour together, it drops one of them. */
    fadesOneAtATime?: boolean
}

export const POWER_ON_MODES = [
    'safety',
    'powerfail',
    'lastonstate',
    'custom',
] as const
export type PowerOnMode = (typeof POWER_ON_MODES)[number]

export interface LightIdentity {
    /** The app's own id. Unlike the bridge's number, it is never given to another light. */
    id: string
    name: string
    /** The radio address, which is the same on any bridge. */
    uniqueId: string | null
}

/** A light without its current state. */
export interface LightInfo extends LightIdentity {
    abilities: Abilities
}

export interface Light extends LightInfo {
    reachable: boolean
    state: LightState
    maker: string | null
    model: string | null
    firmware: string | null
    /** What the light does after a power cut; null where that cannot be set. */
    powerOn: PowerOnMode | null
}

/** A light as the bridge lists it. */
export interface LightReading extends Omit<Light, 'id'> {
    bridgeLightId: string
}

/** By light id. */
export type Lights = Record<string, Light>

// A light without power keeps reporting "on".
export function isLit(light: Light): boolean {
    return light.reachable && light.state.on
}

/** The lights with these ids, leaving out those that the bridge no longer has. */
export function pickLights<L>(lights: Record<string, L>, ids: string[]): L[] {
    return ids.map((id) => lights[id]).filter((light) => light !== undefined)
}

/** The modes that the app can set. "custom" needs the official app. */
export function settablePowerOnModes({ abilities }: LightInfo): PowerOnMode[] {
    return abilities.dims
        ? ['safety', 'powerfail', 'lastonstate']
        : ['safety', 'powerfail']
}
