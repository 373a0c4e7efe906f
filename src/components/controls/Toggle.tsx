import type { ReactElement } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { Switch } from 'react-native-paper'
import { TOUCH_SIZE } from '../../context/theme'

interface Props {
    name: string
    value: boolean
    disabled?: boolean
    onChange: (value: boolean) => void
}

/** A switch with an enlarged touch target. */
export function Toggle({
    name,
    value,
    disabled,
    onChange,
}: Readonly<Props>): ReactElement {
    return (
        <View style={[styles.area, disabled && styles.disabled]}>
            <Pressable
                accessible={false}
                importantForAccessibility="no"
                disabled={disabled}
                style={StyleSheet.absoluteFill}
                onPress={() => {
                    onChange(!value)
                }}
            />
            <Switch
                accessibilityLabel={name}
                value={value}
                disabled={disabled}
                onValueChange={onChange}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    disabled: { opacity: 0.55 },
    area: {
        minHeight: TOUCH_SIZE,
        paddingHorizontal: 8,
        justifyContent: 'center',
    },
})
