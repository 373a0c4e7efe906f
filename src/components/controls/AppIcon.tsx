import type { ReactElement } from 'react'
import { Image } from 'react-native'
import icon from '../../../assets/icon.png'

export function AppIcon({ size }: Readonly<{ size: number }>): ReactElement {
    return (
        <Image
            source={icon}
            accessibilityIgnoresInvertColors
            style={{ width: size, height: size, borderRadius: size / 4 }}
        />
    )
}
