import { cloneJson } from '../cloneJson'
import { patched } from '../simulation/lightState'
import type { WireLight, WireLightState } from '../wire'

export type LightKind =
    | 'color'
    | 'colorOnly'
    | 'white'
    | 'ikeaWhite'
    | 'wideWhite'
    | 'dimmable'
    | 'plug'

const SWITCHED = {
    on: false,
    alert: 'none',
    mode: 'homeautomation',
    reachable: true,
}
const DIMMED = { ...SWITCHED, bri: 254 }
const COLORED: WireLightState = {
    ...DIMMED,
    hue: 8418,
    sat: 140,
    xy: [0.4573, 0.41],
    effect: 'none',
}
const HUE = {
    manufacturername: 'Signify Netherlands B.V.',
    swversion: '1.122.2',
    config: { startup: { mode: 'safety', configured: true } },
}

const MODELS: Record<LightKind, Omit<WireLight, 'name'>> = {
    color: {
        ...HUE,
        type: 'Extended color light',
        modelid: 'LCA001',
        productname: 'Hue color lamp',
        state: { ...COLORED, ct: 366, colormode: 'ct' },
        capabilities: {
            control: {
                ct: { min: 153, max: 500 },
                colorgamuttype: 'C',
                colorgamut: [
                    [0.6915, 0.3083],
                    [0.17, 0.7],
                    [0.1532, 0.0475],
                ],
            },
        },
    },
    // This one ignores hue and saturation, and has no power-on setting.
    colorOnly: {
        type: 'Color light',
        manufacturername: 'IKEA of Sweden',
        modelid: 'TRADFRI bulb E27 CWS opal 600lm',
        productname: 'Color light',
        swversion: '1.3.009',
        state: { ...COLORED, colormode: 'xy' },
        capabilities: { control: { colorgamuttype: 'other' } },
    },
    white: {
        ...HUE,
        type: 'Color temperature light',
        modelid: 'LTA001',
        productname: 'Hue ambiance lamp',
        state: { ...DIMMED, ct: 366, colormode: 'ct' },
        capabilities: { control: { ct: { min: 153, max: 454 } } },
    },
    ikeaWhite: {
        type: 'Color temperature light',
        manufacturername: 'IKEA of Sweden',
        modelid: 'TRADFRI bulb E27 WS opal 980lm',
        state: { ...DIMMED, ct: 366, colormode: 'ct' },
        capabilities: { control: { ct: { min: 250, max: 454 } } },
    },
    wideWhite: {
        ...HUE,
        type: 'Color temperature light',
        state: { ...DIMMED, ct: 366, colormode: 'ct' },
        capabilities: { control: { ct: { min: 50, max: 1000 } } },
    },
    dimmable: {
        ...HUE,
        type: 'Dimmable light',
        modelid: 'LWA001',
        productname: 'Hue white lamp',
        state: DIMMED,
        capabilities: { control: {} },
    },
    plug: {
        ...HUE,
        type: 'On/Off plug-in unit',
        modelid: 'LOM001',
        productname: 'Hue Smart plug',
        state: SWITCHED,
        capabilities: { control: {} },
    },
}

function uniqueIdOf(name: string): string {
    const hash = new TextEncoder()
        .encode(name)
        .reduce((sum, byte) => (sum * 257 + byte) % (2 ** 40 - 87), 0)
    const digits = hash.toString(16).padStart(10, '0')
    return `02:00:00${digits.replace(/../g, ':$&')}-0b`
}

/**
 * A light that is off, and was last at full brightness. Its `uniqueid` follows
 * from its name, so one name is the same light in every home.
 */
export function aFakeLight(
    kind: LightKind,
    name: string,
    state: Partial<WireLightState> = {},
): WireLight {
    const model = cloneJson(MODELS[kind])
    return {
        ...model,
        name,
        uniqueid: uniqueIdOf(name),
        state: patched(model.state, state),
    }
}
