import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import type { ReactElement, ReactNode } from 'react'
import { useColorScheme } from 'react-native'
import { PaperProvider } from 'react-native-paper'
import { useReducedMotion } from 'react-native-reanimated'
import { useServices } from './RuntimeProvider'
import { buildTheme } from './theme'

export function AppearanceProvider({
    children,
}: Readonly<{ children: ReactNode }>): ReactElement {
    const scheme = useColorScheme() === 'dark' ? 'dark' : 'light'
    const theme = buildTheme(scheme, useServices().systemPalette(scheme))
    const animation = { scale: useReducedMotion() ? 0 : 1 }
    const navigation = theme.dark ? DarkTheme : DefaultTheme
    const { background, elevation } = theme.colors

    return (
        <PaperProvider theme={{ ...theme, animation }}>
            <StatusBar style="auto" />
            <ThemeProvider
                value={{
                    ...navigation,
                    colors: {
                        ...navigation.colors,
                        background,
                        card: elevation.level1,
                    },
                }}
            >
                {children}
            </ThemeProvider>
        </PaperProvider>
    )
}
