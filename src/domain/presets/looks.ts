import { hexToXy } from '../lights/color'
import type { LightInfo, LightStates } from '../lights/light'
import { fitChange, stateAfter } from '../lights/lightChange'

export type LookId =
    | 'workLight'
    | 'reading'
    | 'supper'
    | 'ember'
    | 'nightLight'
    | 'afterglow'
    | 'lagoon'
    | 'orchard'
    | 'on'

/** A ready-made mood that suits any lights. */
export interface Look {
    id: LookId
    bri: number
    /** The white for lights without colour. All lights get it if `colors` is empty. */
    ct: number
    /** Assigned to the colour lights round-robin. */
    colors: string[]
    /** Without this, plugs are left out: they may power anything. */
    switchesPlugs?: boolean
}

export const LOOKS: Look[] = [
    { id: 'workLight', bri: 254, ct: 200, colors: [] },
    { id: 'reading', bri: 235, ct: 320, colors: [] },
    { id: 'supper', bri: 150, ct: 410, colors: [] },
    { id: 'ember', bri: 70, ct: 480, colors: [] },
    { id: 'nightLight', bri: 3, ct: 500, colors: ['#ff6a14'] },
    {
        id: 'afterglow',
        bri: 170,
        ct: 450,
        colors: ['#ff9a3c', '#ff5e62', '#c05cff'],
    },
    {
        id: 'lagoon',
        bri: 160,
        ct: 180,
        colors: ['#2ee6d6', '#2f8bff', '#7a6cff'],
    },
    {
        id: 'orchard',
        bri: 190,
        ct: 300,
        colors: ['#8ee05a', '#ffd84d', '#ff9ab0'],
    },
]

/** Offered only where an action is chosen, since no other look switches a plug on. */
export const ON_LOOK: Look = {
    id: 'on',
    bri: 254,
    ct: 366,
    colors: [],
    switchesPlugs: true,
}

/** Whether the lights can show what sets the look apart from the others. */
export function suitsLights(look: Look, lights: LightInfo[]): boolean {
    return lights.some(({ abilities: { dims, gamut } }) => {
        if (look.switchesPlugs) return !dims
        return look.colors.length > 1 ? gamut !== null : dims
    })
}

/** The look as each of these lights can show it. */
export function lookStates(
    { bri, ct, colors, switchesPlugs = false }: Look,
    lights: LightInfo[],
): LightStates {
    const reached = lights.filter(
        ({ abilities }) => abilities.dims || switchesPlugs,
    )
    const colorLights = reached.filter(
        ({ abilities }) => abilities.gamut !== null,
    )
    return Object.fromEntries(
        reached.map((light) => {
            const color = colorLights.includes(light)
                ? colors[colorLights.indexOf(light) % colors.length]
                : undefined
            const change =
                color === undefined ? { bri, ct } : { bri, xy: hexToXy(color) }
            return [
                light.id,
                stateAfter({ on: true }, fitChange(change, light.abilities)),
            ]
        }),
    )
}
