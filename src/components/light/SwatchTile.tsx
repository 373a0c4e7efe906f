import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Text, TouchableRipple, useTheme } from 'react-native-paper'
import { CORNER, GAP } from '../../context/theme'
import { Swatch } from './Swatch'

const MIN_WIDTH = 138

interface Props {
    name: string
    colors: string[]
    disabled?: boolean
    onPress: () => void
}

/** A named look to tap. Two fit side by side in a Wrap, unless the text is large. */
export function SwatchTile({
    name,
    colors,
    disabled,
    onPress,
}: Readonly<Props>): ReactElement {
    const theme = useTheme()
    const { fontScale } = useWindowDimensions()
    return (
        <TouchableRipple
            borderless
            role="button"
            disabled={disabled}
            style={[
                styles.tile,
                {
                    flexBasis: MIN_WIDTH * fontScale,
                    backgroundColor: theme.colors.elevation.level1,
                },
            ]}
            onPress={onPress}
        >
            <View style={[styles.content, disabled && styles.disabled]}>
                <Swatch colors={colors} size={32} />
                <Text variant="bodyMedium" style={styles.name}>
                    {name}
                </Text>
            </View>
        </TouchableRipple>
    )
}

const styles = StyleSheet.create({
    tile: { flexGrow: 1, flexShrink: 1, minWidth: '45%', borderRadius: CORNER },
    content: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        padding: GAP,
    },
    disabled: { opacity: 0.55 },
    name: { flex: 1 },
})
