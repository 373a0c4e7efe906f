import { hexToXy } from './color'
import type { Light, LightStates } from './light'
import { fitChange, stateAfter } from './lightChange'

export type LookId =
    | 'workLight'
    | 'reading'
    | 'supper'
    | 'ember'
    | 'nightLight'
    | 'afterglow'
    | 'lagoon'
    | 'orchard'

/** A ready-made mood that suits any lamps. */
export interface Look {
    id: LookId
    bri: number
    /** The white of lamps that have no colour, and of all where `colors` is empty. */
    ct: number
    /** Dealt out to the colour lamps in turn. */
    colors: string[]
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

/** The look as each of these lamps can show it. Plugs are left out: they may power anything. */
export function lookStates(
    { bri, ct, colors }: Look,
    lights: Light[],
): LightStates {
    const lamps = lights.filter(({ abilities }) => abilities.dims)
    const colorLamps = lamps.filter(({ abilities }) => abilities.gamut !== null)
    return Object.fromEntries(
        lamps.map((lamp) => {
            const color = colorLamps.includes(lamp)
                ? colors[colorLamps.indexOf(lamp) % colors.length]
                : undefined
            const change =
                color === undefined ? { bri, ct } : { bri, xy: hexToXy(color) }
            return [
                lamp.id,
                stateAfter({ on: true }, fitChange(change, lamp.abilities)),
            ]
        }),
    )
}
