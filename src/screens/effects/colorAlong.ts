import { interpolateColor } from 'react-native-reanimated'

/** The blend of a palette's colours at a share of its length. */
export function colorAlong(palette: string[], share: number): string {
    return interpolateColor(
        share * (palette.length - 1),
        [...palette.keys()],
        palette,
    )
}
