import { useTheme } from 'react-native-paper'
import type { LightStates } from '../../domain/lights/light'
import { readableOn, type Readable } from '../light/contrast'
import { tileColors } from './tileColors'

/** Sets a white tile off from a light screen, and a dim one from a dark screen. */
export const TILE_RIM = 'rgba(128, 112, 96, 0.18)'

/** The background and the text colour that stand for these states: neutral if no light is on. */
export function useTileSurface(states: LightStates = {}): Readable {
    const theme = useTheme().colors
    const colors = tileColors(Object.values(states))
    return colors.length > 0
        ? readableOn(colors)
        : { background: [theme.elevation.level3], text: theme.onSurface }
}
