import { interpolateColor } from 'react-native-reanimated'

/** Interpolates a palette at `share`, from 0 to 1. */
export function colorAlong(palette: string[], share: number): string {
    return interpolateColor(
        share * (palette.length - 1),
        [...palette.keys()],
        palette,
    )
}
