import type { ViewStyle } from 'react-native'
import { CORNER } from '../../context/theme'

const INNER_CORNER = 4

/** Where a row stands among the rows that make up one card. */
export interface Edges {
    isFirst: boolean
    isLast: boolean
}

export function edgeStyle({ isFirst, isLast }: Edges): ViewStyle {
    const top = isFirst ? CORNER : INNER_CORNER
    const bottom = isLast ? CORNER : INNER_CORNER
    return {
        borderTopLeftRadius: top,
        borderTopRightRadius: top,
        borderBottomLeftRadius: bottom,
        borderBottomRightRadius: bottom,
        marginBottom: isLast ? 8 : 2,
    }
}
