import { Children, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { GUTTER } from '../../context/theme'

const TILE_GAP = 8
const MIN_TILE_WIDTH = 108

/** How many tiles fit between the screen's gutters. Large text makes them wider. */
export function useTileColumns(): number {
    const { width, fontScale } = useWindowDimensions()
    const available = width - 2 * GUTTER + TILE_GAP
    return Math.max(
        1,
        Math.floor(available / (MIN_TILE_WIDTH * fontScale + TILE_GAP)),
    )
}

/** One row of a grid. Its tiles keep their width when it is not full. */
export function TileRow({
    children,
}: Readonly<{ children: ReactNode }>): ReactElement {
    const share = 1 / useTileColumns()
    return (
        <View style={styles.row}>
            {Children.map(children, (child) => (
                <View style={{ flex: share }}>
                    <View style={styles.cell}>{child}</View>
                </View>
            ))}
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', marginHorizontal: -TILE_GAP / 2 },
    cell: { flexGrow: 1, padding: TILE_GAP / 2 },
})
