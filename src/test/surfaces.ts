import { screen } from '@testing-library/react-native'
import { StyleSheet, type ViewStyle } from 'react-native'

/**
 * The percentages in the styles of Paper's surfaces: dialogs, buttons and toasts. On
 * iOS a surface is two nested views, so these are shares of the outer one, not of the screen.
 */
export function percentagesInsideSurfaces() {
    return screen.container
        .queryAll(({ parent }) =>
            String(parent?.props.testID).endsWith('-outer-layer'),
        )
        .flatMap(({ props }) =>
            Object.entries(StyleSheet.flatten(props.style as ViewStyle) ?? {}),
        )
        .filter(([, value]) => /^\d\d?(\.\d+)?%$/.test(String(value)))
}
