import { xor } from 'es-toolkit'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper'
import { DISABLED_OPACITY, GUTTER, TOUCH_SIZE } from '../../context/theme'
import { singleTap } from '../../hooks/singleTap'
import { Muted } from '../layout/Muted'

export interface ChecklistItem {
    id: string
    name: string
    detail?: string
}

interface Props {
    items: ChecklistItem[]
    value: string[]
    disabled?: boolean
    onChange: (ids: string[]) => void
}

export function Checklist({
    items,
    value,
    disabled,
    onChange,
}: Readonly<Props>): ReactElement {
    const { colors } = useTheme()
    return (
        <View style={disabled && styles.disabled}>
            {items.map(({ id, name, detail }) => {
                const isChecked = value.includes(id)
                return (
                    <TouchableRipple
                        key={id}
                        role="checkbox"
                        aria-label={name}
                        accessibilityHint={detail}
                        aria-checked={isChecked}
                        disabled={disabled}
                        onPress={singleTap(() => {
                            onChange(xor(value, [id]))
                        })}
                    >
                        <View style={styles.item}>
                            <Icon
                                source={
                                    isChecked
                                        ? 'checkbox-marked'
                                        : 'checkbox-blank-outline'
                                }
                                size={24}
                                color={
                                    isChecked
                                        ? colors.primary
                                        : colors.onSurfaceVariant
                                }
                            />
                            <View style={styles.texts}>
                                <Text variant="bodyLarge">{name}</Text>
                                {detail !== undefined && (
                                    <Muted variant="bodySmall">{detail}</Muted>
                                )}
                            </View>
                        </View>
                    </TouchableRipple>
                )
            })}
        </View>
    )
}

const styles = StyleSheet.create({
    item: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: GUTTER,
        minHeight: TOUCH_SIZE,
        paddingHorizontal: GUTTER,
        paddingVertical: 6,
    },
    texts: { flex: 1 },
    disabled: { opacity: DISABLED_OPACITY },
})
