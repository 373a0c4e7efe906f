import type { ReactElement } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { Switch } from 'react-native-paper'
import { useServices } from '../../context/RuntimeProvider'
import { DISABLED_OPACITY, TOUCH_SIZE } from '../../context/theme'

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
    const { haptics } = useServices()

    function change(next: boolean): void {
        haptics.tap()
        onChange(next)
    }

    return (
        <View style={[styles.area, disabled && styles.disabled]}>
            <Pressable
                accessible={false}
                importantForAccessibility="no"
                disabled={disabled}
                style={StyleSheet.absoluteFill}
                onPress={() => {
                    change(!value)
                }}
            />
            <Switch
                accessibilityLabel={name}
                value={value}
                disabled={disabled}
                onValueChange={change}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    disabled: { opacity: DISABLED_OPACITY },
    area: {
        minHeight: TOUCH_SIZE,
        paddingHorizontal: 8,
        justifyContent: 'center',
    },
})
