import { weakMapMemoize } from '@reduxjs/toolkit'
import { round } from 'es-toolkit'
import type { SimulatedLight } from '../simulation/light'
import { ctRange, supports } from '../simulation/lightState'
import type { Model } from '../simulation/model'
import type { Body, Look, WireLight, WireLightState, Xy } from '../wire'
import type { WireResource } from './home'
import { identity, reference } from './ids'

export const MAX_GRADIENT_POINTS = 5

const WHITE: Xy = [0.3804, 0.3768]
const RED: Xy = [0.6915, 0.3083]
const GREEN: Xy = [0.17, 0.7]
const BLUE: Xy = [0.1532, 0.0475]
const HUES = { green: 25500, blue: 46920, red: 65535 }

/** Only Signify's own lights have effects. */
export function effectsOf(light: WireLight): string[] {
    if (
        !light.manufacturername?.startsWith('Signify') ||
        !supports(light, 'bri')
    )
        return []
    return [
        'no_effect',
        'candle',
        ...(supports(light, 'xy') ? ['fire', 'prism', 'opal'] : []),
        ...(supports(light, 'ct') ? ['sparkle', 'glisten'] : []),
    ]
}

export const viewColor = ([x, y]: Xy): Body => ({ color: { xy: { x, y } } })

export const viewDimming = (bri: number): Body => ({
    dimming: { brightness: round((Math.max(bri, 1) - 1) / 2.53, 2) },
})

function mix([ax, ay]: Xy, [bx, by]: Xy, share: number): Xy {
    return [round(ax + (bx - ax) * share, 4), round(ay + (by - ay) * share, 4)]
}

function saturated(hue: number): Xy {
    const { green, blue, red } = HUES
    if (hue <= green) return mix(RED, GREEN, hue / green)
    if (hue <= blue) return mix(GREEN, BLUE, (hue - green) / (blue - green))
    return mix(BLUE, RED, (hue - blue) / (red - blue))
}

// API v2 has no hue and saturation.
function xyOf({ colormode, hue = 0, sat = 0, xy = WHITE }: Look): Xy {
    return colormode === 'hs' ? mix(WHITE, saturated(hue), sat / 254) : xy
}

function viewState(info: WireLight, state: WireLightState): Body {
    const isWhite = state.colormode === 'ct'
    const { min, max } = ctRange(info)
    return {
        on: { on: state.on },
        ...(supports(info, 'bri') && viewDimming(state.bri ?? 254)),
        ...(supports(info, 'xy') && viewColor(xyOf(state))),
        ...(supports(info, 'ct') && {
            color_temperature: {
                mirek: isWhite ? state.ct : null,
                mirek_valid: isWhite,
                mirek_schema: { mirek_minimum: min, mirek_maximum: max },
            },
        }),
    }
}

function viewEffects(light: WireLight, effect: string, isOld: boolean): Body {
    const values = effectsOf(light)
    if (values.length === 0) return {}

    return {
        effects: {
            status: effect,
            status_values: values,
            effect_values: values,
        },
        ...(!isOld && {
            effects_v2: {
                action: { effect_values: values },
                status: { effect, effect_values: values },
            },
        }),
    }
}

/** Memoised, so that the event stream need not compare the lights that are unchanged. */
const viewLightService = weakMapMemoize(
    (
        state: WireLightState,
        info: WireLight,
        id: string,
        name: string,
        gradient: Xy[] | undefined,
        effect: string,
        hasOldEffects: boolean,
    ): WireResource => ({
        ...identity('light', id),
        id_v1: `/lights/${id}`,
        owner: reference('device', id),
        metadata: { name },
        ...viewState(info, state),
        ...viewEffects(info, effect, hasOldEffects),
        ...(gradient && {
            gradient: {
                points: gradient.map(viewColor),
                points_capable: MAX_GRADIENT_POINTS,
                mode: 'interpolated_palette',
            },
        }),
    }),
)

const viewDevice = weakMapMemoize(
    (
        info: WireLight,
        id: string,
        name: string,
        isReachable: boolean,
    ): WireResource[] => [
        {
            ...identity('device', id),
            id_v1: `/lights/${id}`,
            metadata: { name },
            services: [
                reference('light', id),
                reference('zigbee_connectivity', id),
            ],
        },
        {
            ...identity('zigbee_connectivity', id),
            id_v1: `/lights/${id}`,
            owner: reference('device', id),
            mac_address: info.uniqueid?.slice(0, 23),
            status: isReachable ? 'connected' : 'connectivity_issue',
        },
    ],
)

/** The light, its device, and the device's connectivity. */
export function viewLight(
    { v2, quirks }: Model,
    id: string,
    { info, cached: { state } }: SimulatedLight,
): WireResource[] {
    return [
        ...viewDevice(info, id, info.name, state.reachable !== false),
        viewLightService(
            state,
            info,
            id,
            info.name,
            v2.gradients[id],
            v2.effects[id] ?? 'no_effect',
            quirks.oldEffects === true,
        ),
    ]
}
