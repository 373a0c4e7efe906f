import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { useTheme } from 'react-native-paper'
import { CORNER, GAP, GUTTER } from '../../context/theme'

interface Props {
    /** Rows bring their own padding; anything else needs this. */
    padded?: boolean
    style?: StyleProp<ViewStyle>
    children: ReactNode
}

/** A rounded, tonal card. */
export function Panel({
    padded = false,
    style,
    children,
}: Readonly<Props>): ReactElement {
    const { colors } = useTheme()
    return (
        <View
            style={[
                styles.panel,
                padded && styles.padded,
                { backgroundColor: colors.elevation.level1 },
                style,
            ]}
        >
            {children}
        </View>
    )
}

const styles = StyleSheet.create({
    panel: { borderRadius: CORNER, overflow: 'hidden' },
    padded: { padding: GUTTER, gap: GAP },
})
