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
    const power = on === undefined ? {} : { on }
    if (!abilities.dims) return power

    const transition = transitionMs === undefined ? {} : { transitionMs }
    // A light that is off refuses brightness and colour.
    if (on === false) return { on, ...transition }

    const brightness =
        bri === undefined
            ? {}
            : { bri: clamp(Math.round(bri), MIN_BRI, MAX_BRI) }
    const fitted = {
        ...power,
        ...brightness,
        ...fitColor(change, abilities),
        ...transition,
    }
    return abilities.fadesOneAtATime ? withoutDoubleFade(fitted) : fitted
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
    return Object.fromEntries(
        lights.map((light) => [
            light.id,
            fitChange(changeFor(light), light.abilities),
        ]),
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

export function hasColor(change: LightChange): boolean {
    return COLOR_KEYS.some((key) => change[key] !== undefined)
}

export function withoutColor(change: LightChange): LightChange {
    return omit(change, COLOR_KEYS)
}

/** The state of a light after a change. */
export function stateAfter(state: LightState, change: LightChange): LightState {
    const kept = hasColor(change) ? omit(state, COLOR_KEYS) : state
    const after = { ...kept, ...omit(change, ['transitionMs', 'endsLoop']) }
    return change.endsLoop ? omit(after, ['isLooping']) : after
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
