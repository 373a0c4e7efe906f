import { colord } from 'colord'
import { clamp, partition, uniqBy } from 'es-toolkit'
import { MAX_BRI, type LightState } from '../../domain/lights/light'
import { hasColor } from '../../domain/lights/lightChange'
import { screenColor } from '../light/screenColor'

const MAX_STOPS = 3
/** How much of its colour a light keeps on screen at its lowest brightness. */
const DIMMEST = 0.26
const DEEPENING = 0.8
/** A tile is brighter at its top left, as if lit from there. Both are shares of full brightness. */
const HIGHLIGHT = 0.14
const SHADOW = -0.08

/** A gradient in the colours and the brightness of the lights that are on. Empty if none is. */
export function tileColors(states: LightState[]): string[] {
    const lit = states.filter(({ on }) => on)
    // Colours come before whites. Plugs and fixed whites count only where there is nothing else.
    const [whites, colors] = partition(
        lit.filter(hasColor),
        ({ ct }) => ct !== undefined,
    )
    const shown = uniqBy(
        lit.some(hasColor) ? [...colors, ...whites] : lit,
        (state) => screenColor(state),
    ).slice(0, MAX_STOPS)
    const stops = shown.length === 1 ? [...shown, ...shown] : shown

    return stops.map((state, index) => {
        const position = index / (stops.length - 1)
        const level =
            (state.bri ?? MAX_BRI) / MAX_BRI +
            HIGHLIGHT +
            (SHADOW - HIGHLIGHT) * position
        return dimmed(screenColor(state), clamp(level, 0, 1))
    })
}

// A dim colour also gets deeper. Only darkened, a warm white would turn grey.
function dimmed(color: string, level: number): string {
    // To the eye, a light at half its brightness is still bright.
    const gain = 1 - (1 - DIMMEST) * (1 - level) ** 2.4
    const exponent = 1 + DEEPENING * (1 - level)
    const channel = (value: number): number =>
        255 * gain * (value / 255) ** exponent
    const { r, g, b } = colord(color).toRgb()
    return colord({ r: channel(r), g: channel(g), b: channel(b) }).toHex()
}
