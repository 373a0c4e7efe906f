import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Button, type ButtonProps } from 'react-native-paper'
import { MAX_LABEL_SCALE, TOUCH_SIZE } from '../../context/theme'
import { singleTap } from '../../hooks/singleTap'

interface Props extends Omit<ButtonProps, 'onPress'> {
    onPress: () => void
}

/** Paper's button, with a full-size touch target, and disabled while it is loading. */
export function AppButton({
    style,
    onPress,
    ...props
}: Readonly<Props>): ReactElement {
    const isDisabled = props.disabled === true || props.loading === true
    return (
        <Button
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
            {...props}
            disabled={isDisabled}
            style={[styles.button, style]}
            contentStyle={styles.content}
            onPress={singleTap(onPress)}
        />
    )
}

const styles = StyleSheet.create({
    button: { borderRadius: TOUCH_SIZE / 2, maxWidth: '100%' },
    content: { minHeight: TOUCH_SIZE },
})
