import { clamp, omit } from 'es-toolkit'
import { MAX_HUE, MAX_SAT } from '../../domain/lights/color'
import {
    MAX_BRI,
    MIN_BRI,
    type Abilities,
    type LightChange,
    type LightState,
    type Xy,
} from '../../domain/lights/light'
import { listOf, numberOf, type Fields } from './wire'

const TRANSITION_UNIT_MS = 100

export function writeChange({
    transitionMs,
    endsLoop,
    ...state
}: LightChange): object {
    return {
        ...omit(state, ['isLooping']),
        ...(endsLoop && { effect: 'none' }),
        ...(transitionMs !== undefined && {
            transitiontime: Math.round(transitionMs / TRANSITION_UNIT_MS),
        }),
    }
}

/** A light's state, with only the form of colour that `colormode` vouches for. */
export function readState(state: Fields, abilities: Abilities): LightState {
    const on = state.on === true
    if (!abilities.dims) return { on }
    return {
        on,
        bri: MAX_BRI,
        ...readBri(state),
        ...readColor(state, abilities),
        ...(state.effect === 'colorloop' && { isLooping: true }),
    }
}

/** What a scene stores for one light. Without `on`, it leaves the light alone. */
export function readSceneChange(state: Fields): LightChange {
    const transition = numberOf(state.transitiontime)
    return {
        ...(typeof state.on === 'boolean' && { on: state.on }),
        ...(state.effect === 'none' && { endsLoop: true }),
        ...readBri(state),
        ...(readXyColor(state) ?? readWhite(state) ?? readHueSat(state)),
        ...(transition === null
            ? {}
            : { transitionMs: transition * TRANSITION_UNIT_MS }),
    }
}

/** Null also for [0, 0], which lights report when they have no colour to tell. */
export function readXy(value: unknown): Xy | null {
    const [x, y] = listOf(value).map(numberOf)
    if (typeof x !== 'number' || typeof y !== 'number') return null
    return x >= 0 && x <= 1 && y > 0 && y <= 1 ? [x, y] : null
}

function readColor(
    state: Fields,
    { ct, gamut }: Abilities,
): LightChange | null {
    const reading = readWhite(state)
    const white = ct && reading && { ct: clamp(reading.ct, ct.min, ct.max) }
    if (gamut === null) return white
    if (state.colormode === 'ct') return white
    if (state.colormode === 'hs') return readHueSat(state)
    return readXyColor(state) ?? white
}

function readBri(state: Fields): LightChange | null {
    const bri = numberOf(state.bri)
    return bri === null ? null : { bri: clamp(bri, MIN_BRI, MAX_BRI) }
}

function readXyColor(state: Fields): LightChange | null {
    const xy = readXy(state.xy)
    return xy && { xy }
}

function readWhite(state: Fields): { ct: number } | null {
    const ct = numberOf(state.ct) ?? 0
    return ct > 0 ? { ct } : null
}

function readHueSat(state: Fields): LightChange | null {
    const hue = numberOf(state.hue)
    const sat = numberOf(state.sat)
    if (hue === null || sat === null) return null
    return { hue: clamp(hue, 0, MAX_HUE), sat: clamp(sat, 0, MAX_SAT) }
}
