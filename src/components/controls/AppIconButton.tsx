import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { IconButton } from 'react-native-paper'
import { TOUCH_SIZE } from '../../context/theme'
import { singleTap } from '../../hooks/singleTap'

interface Props {
    icon: string
    name: string
    iconColor?: string
    size?: number
    disabled?: boolean
    onPress: () => void
}

export function AppIconButton({
    name,
    onPress,
    ...props
}: Readonly<Props>): ReactElement {
    return (
        <IconButton
            {...props}
            accessibilityLabel={name}
            style={styles.button}
            onPress={singleTap(onPress)}
        />
    )
}

const styles = StyleSheet.create({
    // Paper's is 40 dp wide, and clips its own hit slop.
    button: {
        width: TOUCH_SIZE,
        height: TOUCH_SIZE,
        borderRadius: TOUCH_SIZE / 2,
        margin: 0,
    },
})
