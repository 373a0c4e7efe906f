import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper'
import { DISABLED_OPACITY, GAP, GUTTER } from '../../context/theme'
import { singleTap } from '../../hooks/singleTap'
import { Muted } from './Muted'

interface Props {
    title: string
    isProminent?: boolean
    isDense?: boolean
    detail?: string
    /** Shown under the detail. */
    note?: ReactNode
    /** The name of an icon, or a picture. */
    leading?: ReactNode
    /** A picture at the end, inside the area that is pressed. */
    trailing?: ReactNode
    /** Controls at the end. They stay outside that area, so that a screen reader reaches them. */
    controls?: ReactNode
    isSelected?: boolean
    isExpanded?: boolean
    disabled?: boolean
    style?: StyleProp<ViewStyle>
    onPress?: () => void
    onLongPress?: () => void
}

export function Row({
    title,
    isProminent = false,
    isDense = false,
    detail,
    note,
    leading,
    trailing,
    controls,
    isSelected,
    isExpanded,
    disabled,
    style,
    onPress,
    onLongPress,
}: Readonly<Props>): ReactElement {
    const { colors } = useTheme()
    const content = (
        <View
            style={[
                styles.content,
                isDense && styles.dense,
                controls !== undefined && styles.beforeControls,
                disabled && styles.disabled,
            ]}
        >
            {typeof leading === 'string' ? (
                <Icon
                    source={leading}
                    size={24}
                    color={colors.onSurfaceVariant}
                />
            ) : (
                leading
            )}
            <View style={styles.fill}>
                <Text variant={isProminent ? 'titleMedium' : 'bodyLarge'}>
                    {title}
                </Text>
                {detail !== undefined && <Muted>{detail}</Muted>}
                {note}
            </View>
            {trailing}
        </View>
    )

    return (
        <View style={[styles.row, style]}>
            {onPress ? (
                <TouchableRipple
                    role="button"
                    aria-selected={isSelected}
                    aria-expanded={isExpanded}
                    disabled={disabled}
                    style={styles.fill}
                    onPress={singleTap(onPress)}
                    onLongPress={onLongPress}
                >
                    {content}
                </TouchableRipple>
            ) : (
                <View accessible style={styles.fill}>
                    {content}
                </View>
            )}
            {controls !== undefined && (
                <View style={styles.controls}>{controls}</View>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    fill: { flex: 1 },
    content: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: GUTTER,
        minHeight: 56,
        paddingHorizontal: GUTTER,
        paddingVertical: 10,
    },
    dense: { gap: GAP, paddingLeft: GAP, paddingVertical: 4 },
    beforeControls: { paddingRight: 4 },
    controls: { flexDirection: 'row', alignItems: 'center', paddingRight: 8 },
    disabled: { opacity: DISABLED_OPACITY },
})
