import { colord } from 'colord'
import { useTheme } from 'react-native-paper'
import { isLit, type Light } from '../../domain/lights/light'
import { readableOn } from '../light/contrast'
import { tileColors } from '../tiles/tileColors'

const MAX_SATURATION = 80

export interface Glow {
    background: string[]
    /** For all that lies on a lit card. A neutral card keeps the theme's colours. */
    text?: string
}

/** The colours and brightness of the lights that are lit, as a tile of the same light shows them. */
export function useGlow(lights: Light[]): Glow {
    const { elevation } = useTheme().colors
    const colors = tileColors(lights.filter(isLit).map(({ state }) => state))
    if (colors.length > 0) return readableOn(colors.map(soften))

    // The theme's own warm tint would pass for a warm white light.
    const tint = colord(elevation.level3).toHsl()
    const grey = colord({ ...tint, s: tint.s / 3 })
    return { background: [grey.toHex()] }
}

// A pure colour that is right for a dot glares over a whole card.
function soften(color: string): string {
    const hsv = colord(color).toHsv()
    return colord({ ...hsv, s: Math.min(hsv.s, MAX_SATURATION) }).toHex()
}
