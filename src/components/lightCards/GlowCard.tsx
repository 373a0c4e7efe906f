import { colord } from 'colord'
import type { ReactElement, ReactNode } from 'react'
import { Platform, type StyleProp, type ViewStyle } from 'react-native'
import { ThemeProvider, useTheme } from 'react-native-paper'
import { Panel } from '../layout/Panel'
import { FadingGradient } from '../light/FadingGradient'
import type { Glow } from './useGlow'

const RIM_ON_GLOW = 'rgba(255, 255, 255, 0.6)'

interface Props {
    glow: Glow
    children: ReactNode
}

export function GlowCard({
    glow,
    style,
    children,
}: Readonly<Props & { style?: StyleProp<ViewStyle> }>): ReactElement {
    return (
        <Panel style={style}>
            <FadingGradient colors={glow.background} />
            {children}
        </Panel>
    )
}

/**
 * Gives texts and switches the colour that is readable on the glow. Keep whatever opens
 * a dialog outside it, since the dialog would inherit that colour.
 */
export function OnGlow({
    glow: { text },
    children,
}: Readonly<Props>): ReactElement {
    const theme = useTheme()
    const themeOnGlow =
        text === undefined
            ? theme
            : {
                  ...theme,
                  // Paper takes the track of a disabled switch from this.
                  dark: colord(text).isLight(),
                  colors: {
                      ...theme.colors,
                      onSurface: text,
                      onSurfaceVariant: text,
                      primary: switchColor(text),
                      outlineVariant: RIM_ON_GLOW,
                  },
              }

    return <ThemeProvider theme={themeOnGlow}>{children}</ThemeProvider>
}

// On iOS this colours the track, and the thumb is always white.
function switchColor(text: string): string {
    return Platform.OS === 'ios' ? colord(text).alpha(0.45).toRgbString() : text
}
