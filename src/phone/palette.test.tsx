import { render, screen } from '@testing-library/react-native'
import { difference } from 'es-toolkit'
import { Platform } from 'react-native'
import { Chip, MD3LightTheme, PaperProvider } from 'react-native-paper'

import { systemPalette } from './palette'

const ANDROID_ROLES = `
    primary onPrimary primaryContainer onPrimaryContainer inversePrimary
    secondary onSecondary secondaryContainer onSecondaryContainer
    tertiary onTertiary tertiaryContainer onTertiaryContainer
    error onError errorContainer onErrorContainer
    background onBackground outline outlineVariant scrim
    surface onSurface surfaceVariant onSurfaceVariant inverseSurface inverseOnSurface
    surfaceContainerLow surfaceContainer surfaceContainerHigh surfaceContainerHighest`
    .trim()
    .split(/\s+/)

const mockPhone = {
    hasDynamicColors: true,
    colors: (scheme: string) =>
        Object.fromEntries(
            ANDROID_ROLES.map((role) => [
                role,
                scheme === 'dark' ? '#A0D0B0FF' : '#205030FF',
            ]),
        ),
}

jest.mock('@expo/ui/jetpack-compose', () => ({
    get isDynamicColorAvailable() {
        return mockPhone.hasDynamicColors
    },
    getMaterialColors: ({ scheme }: { scheme: string }) =>
        mockPhone.colors(scheme),
}))

beforeEach(() => {
    mockPhone.hasDynamicColors = true
    jest.replaceProperty(Platform, 'OS', 'android')
})

it('iOS has no system palette', () => {
    jest.replaceProperty(Platform, 'OS', 'ios')

    expect(systemPalette('light')).toBeNull()
})

it('an Android without dynamic colours has none either', () => {
    mockPhone.hasDynamicColors = false

    expect(systemPalette('light')).toBeNull()
})

it('light and dark each have their own colours', () => {
    expect(systemPalette('light')?.primary).toBe('#205030')
    expect(systemPalette('dark')?.primary).toBe('#a0d0b0')
})

it('every colour role of Paper is filled', () => {
    const filled = Object.keys(systemPalette('light') ?? {})

    expect(difference(Object.keys(MD3LightTheme.colors), filled)).toEqual([])
})

it('raised and disabled surfaces follow the wallpaper too', () => {
    expect(systemPalette('light')).toMatchObject({
        elevation: { level1: '#205030', level5: '#205030' },
        onSurfaceDisabled: 'rgba(32, 80, 48, 0.38)',
    })
})

it('Paper can mix and draw the colours', async () => {
    const colors = { ...MD3LightTheme.colors, ...systemPalette('light') }
    jest.restoreAllMocks()

    await render(
        <PaperProvider theme={{ ...MD3LightTheme, colors }}>
            <Chip selected showSelectedOverlay showSelectedCheck={false}>
                Kitchen
            </Chip>
        </PaperProvider>,
    )

    expect(screen.getByText('Kitchen')).toHaveStyle({ color: '#205030' })
})
