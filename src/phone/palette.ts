import {
    getMaterialColors,
    isDynamicColorAvailable,
} from '@expo/ui/jetpack-compose'
import { colord } from 'colord'
import { mapValues } from 'es-toolkit'
import { Platform } from 'react-native'

import type { SystemPalette } from '../services/palette'

export const systemPalette: SystemPalette = (scheme) => {
    if (Platform.OS !== 'android' || !isDynamicColorAvailable) return null

    const colors = mapValues(getMaterialColors({ scheme }), (color) =>
        colord(color).toHex(),
    )
    // Paper has colour roles that Android lacks. Unless they are set here, they stay amber.
    return {
        ...colors,
        surfaceDisabled: colord(colors.onSurface).alpha(0.12).toRgbString(),
        onSurfaceDisabled: colord(colors.onSurface).alpha(0.38).toRgbString(),
        backdrop: colord(colors.scrim).alpha(0.4).toRgbString(),
        shadow: colors.scrim,
        elevation: {
            level0: 'transparent',
            level1: colors.surfaceContainerLow,
            level2: colors.surfaceContainer,
            level3: colors.surfaceContainerHigh,
            level4: colors.surfaceContainerHigh,
            level5: colors.surfaceContainerHighest,
        },
    }
}
