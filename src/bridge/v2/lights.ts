import { clamp, round, uniq, without } from 'es-toolkit'
import {
    MAX_BRI,
    MIN_BRI,
    type LightChange,
    type LightState,
    type Xy,
} from '../../domain/lights/light'
import type { V2Light } from '../../domain/v2/resource'
import { fieldsOf, numberOf, textOf, textsOf, type Fields } from '../v1/wire'
import { colorOf, colorsOf, v1IdOf } from './wire'

export const STATE_FIELDS = ['on', 'dimming', 'color', 'color_temperature']

const NO_EFFECT = 'no_effect'
/** The most that a write may carry, whatever the light is capable of. */
const MAX_GRADIENT_COLORS = 5
/** 0% is a light's minimum, not off. */
const BRI_PER_PERCENT = (MAX_BRI - MIN_BRI) / 100

/** False for the usual update, which only switches, dims or colours the light. */
export function changesV2Light(light: Fields, update: Fields): boolean {
    return ['id_v1', 'effects', 'effects_v2', 'gradient'].some(
        (name) => name in update && update[name] !== light[name],
    )
}

export function readLight(id: string, light: Fields): V2Light {
    const { action, status } = fieldsOf(light.effects_v2)
    const deprecated = fieldsOf(light.effects)
    const effect = textOf(fieldsOf(status).effect ?? deprecated.status)
    const effects = textsOf(
        fieldsOf(action).effect_values ?? deprecated.effect_values,
    )
    const gradient = fieldsOf(light.gradient)
    return {
        type: 'light',
        id,
        bridgeLightId: v1IdOf(light, 'lights'),
        effects: without(uniq(effects), NO_EFFECT),
        effect: effect === NO_EFFECT ? null : effect,
        maxGradientColors: clamp(
            numberOf(gradient.points_capable) ?? 0,
            0,
            MAX_GRADIENT_COLORS,
        ),
        gradient: colorsOf(gradient.points),
    }
}

export function readLightState(light: Fields): LightState | null {
    const { on } = fieldsOf(light.on)
    if (typeof on !== 'boolean') return null

    const percent = numberOf(fieldsOf(light.dimming).brightness)
    const state: LightState = { on, ...readColor(light) }
    if (percent !== null)
        state.bri =
            MIN_BRI + Math.round(clamp(percent, 0, 100) * BRI_PER_PERCENT)
    return state
}

// A light that shows a white reports it as a colour too.
function readColor(light: Fields): LightChange {
    const white = fieldsOf(light.color_temperature)
    const ct = numberOf(white.mirek) ?? 0
    if (ct > 0 && white.mirek_valid !== false) return { ct }

    const xy = colorOf(light)
    return xy ? { xy } : {}
}

export function writePower({ on, bri }: LightChange): object {
    return {
        ...(on !== undefined && { on: { on } }),
        ...(bri !== undefined && {
            dimming: {
                brightness: round((bri - MIN_BRI) / BRI_PER_PERCENT, 2),
            },
        }),
    }
}

/** Older firmware has only the deprecated field. */
export function writeEffect(name: string | null, light: Fields): object {
    const action = { effect: name ?? NO_EFFECT }
    return 'effects_v2' in light
        ? { effects_v2: { action } }
        : { effects: action }
}

export function writeGradient(colors: Xy[]): object {
    const points = colors.map(([x, y]) => ({ color: { xy: { x, y } } }))
    return { gradient: { points } }
}
