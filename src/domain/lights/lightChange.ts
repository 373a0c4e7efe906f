import { clamp, omit, round } from 'es-toolkit'
import { xyOf, xyToCt } from './color'
import { nearestInGamut } from './gamut'
import {
    MAX_BRI,
    MIN_BRI,
    type Abilities,
    type LightChange,
    type LightChanges,
    type LightInfo,
    type LightState,
} from './light'

const COLOR_KEYS = ['xy', 'ct', 'hue', 'sat'] as const

/**
 * The part of a change that a light accepts, within its limits. A colour comes
 * out as xy, since some lights ignore hue and saturation.
 */
export function fitChange(
    change: LightChange,
    abilities: Abilities,
): LightChange {
    const { on, bri, transitionMs } = change
    const fitted: LightChange = {}
    if (on !== undefined) fitted.on = on
    if (!abilities.dims) return fitted

    // A light that is off refuses brightness and colour.
    if (on !== false) {
        if (bri !== undefined)
            fitted.bri = clamp(Math.round(bri), MIN_BRI, MAX_BRI)
        if (hasColor(change)) Object.assign(fitted, fitColor(change, abilities))
    }
    if (transitionMs !== undefined) fitted.transitionMs = transitionMs
    return abilities.fadesOneAtATime ? withoutDoubleFade(fitted) : fitted
}

/** Whether a light can carry out any part of a change. */
export function acceptsChange(
    change: LightChange,
    { dims, ct, gamut }: Abilities,
): boolean {
    const acceptsColor = hasColor(change) && (ct !== null || gamut !== null)
    return (
        change.on !== undefined ||
        (dims && (change.bri !== undefined || acceptsColor))
    )
}

/** A change of both brightness and colour loses its transition. */
export function withoutDoubleFade(change: LightChange): LightChange {
    return change.bri !== undefined && hasColor(change)
        ? { ...change, transitionMs: 0 }
        : change
}

export function fitEach<L extends LightInfo>(
    lights: L[],
    changeFor: (light: L) => LightChange,
): LightChanges {
    const changes: LightChanges = {}
    for (const light of lights)
        changes[light.id] = fitChange(changeFor(light), light.abilities)
    return changes
}

export function changesWhere(
    changes: LightChanges,
    isKept: (change: LightChange, id: string) => boolean,
): LightChanges {
    return Object.fromEntries(
        Object.entries(changes).filter(([id, change]) => isKept(change, id)),
    )
}

function fitColor(change: LightChange, { ct, gamut }: Abilities): LightChange {
    const xy = xyOf(change, gamut)
    if (xy === null) return {}

    const white = change.xy === undefined ? change.ct : undefined
    if (ct !== null && (white !== undefined || gamut === null)) {
        return { ct: clamp(Math.round(white ?? xyToCt(xy)), ct.min, ct.max) }
    }
    if (gamut === null) return {}

    const [x, y] = nearestInGamut(xy, gamut)
    return { xy: [round(x, 4), round(y, 4)] }
}

export function hasColor({ xy, ct, hue, sat }: LightChange): boolean {
    return (xy ?? ct ?? hue ?? sat) !== undefined
}

export function withoutColor(change: LightChange): LightChange {
    return omit(change, COLOR_KEYS)
}

/** The state of a light after a change. A drag runs this a thousand times a step, so it makes only one object. */
export function stateAfter(state: LightState, change: LightChange): LightState {
    const {
        on = state.on,
        bri = state.bri,
        isLooping = state.isLooping,
    } = change
    const { xy, ct, hue, sat } = hasColor(change) ? change : state

    const after: LightState = { on }
    if (bri !== undefined) after.bri = bri
    if (xy !== undefined) after.xy = xy
    if (ct !== undefined) after.ct = ct
    if (hue !== undefined) after.hue = hue
    if (sat !== undefined) after.sat = sat
    if (isLooping !== undefined && !change.endsLoop) after.isLooping = isLooping
    return after
}

/** Merges two consecutive changes into one with the same result. */
export function mergeChanges(
    older: LightChange,
    newer: LightChange,
): LightChange {
    if (newer.on === false) return newer
    if (older.on === false) return newer.on ? newer : older

    const kept = hasColor(newer) ? withoutColor(older) : older
    return { ...omit(kept, ['transitionMs']), ...newer }
}

/** Whether nothing of the older change can be seen after the newer one. */
export function overrides(newer: LightChange, older: LightChange): boolean {
    if (newer.on === false) return true
    return (
        (older.on === undefined || newer.on !== undefined) &&
        (older.bri === undefined || newer.bri !== undefined) &&
        (!older.endsLoop || newer.endsLoop === true) &&
        (!hasColor(older) || hasColor(newer))
    )
}
