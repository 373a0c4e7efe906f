import type { ReactElement } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper'
import { DISABLED_OPACITY, GAP, GUTTER } from '../../context/theme'
import { singleTap } from '../../hooks/singleTap'
import { Muted } from '../layout/Muted'
import { FieldError } from './FieldError'
import type { InputErrorCode } from './inputRules'

interface Props {
    label: string
    text: string
    icon?: string
    errorCode?: InputErrorCode
    disabled?: boolean
    onPress: () => void
}

/** An outlined field whose value is chosen in a dialog. */
export function ButtonField({
    label,
    text,
    icon = 'menu-down',
    errorCode,
    disabled,
    onPress,
}: Readonly<Props>): ReactElement {
    const { colors } = useTheme()
    return (
        <View>
            <TouchableRipple
                borderless
                role="button"
                aria-label={`${label}: ${text}`}
                disabled={disabled}
                style={[
                    styles.outline,
                    { borderColor: errorCode ? colors.error : colors.outline },
                    disabled && styles.disabled,
                ]}
                onPress={singleTap(() => {
                    // The phone's pickers do not move out of the keyboard's way.
                    Keyboard.dismiss()
                    onPress()
                })}
            >
                <View style={styles.content}>
                    <View style={styles.texts}>
                        <Muted variant="bodySmall">{label}</Muted>
                        <Text variant="bodyLarge">{text}</Text>
                    </View>
                    <Icon
                        source={icon}
                        size={24}
                        color={colors.onSurfaceVariant}
                    />
                </View>
            </TouchableRipple>
            <FieldError errorCode={errorCode} />
        </View>
    )
}

const styles = StyleSheet.create({
    outline: { borderWidth: 1, borderRadius: 4 },
    disabled: { opacity: DISABLED_OPACITY },
    content: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: GAP,
        paddingHorizontal: GUTTER,
        paddingVertical: 8,
    },
    texts: { flex: 1 },
})
