import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper'

type Colors = Partial<MD3Theme['colors']>

export const GUTTER = 16
export const GAP = 12
export const CORNER = 20
/** The minimum size of anything that can be tapped. */
export const TOUCH_SIZE = 48
export const DISABLED_OPACITY = 0.55
/** Text that cannot wrap follows the phone's text size only this far, so that it is not cut off. */
export const MAX_LABEL_SCALE = 1.5
export const MAX_HEADER_SCALE = 1.2

const AMBER_LIGHT: Colors = {
    primary: '#855318',
    onPrimary: '#FFFFFF',
    primaryContainer: '#FFDCBE',
    onPrimaryContainer: '#2C1600',
    secondary: '#725A42',
    onSecondary: '#FFFFFF',
    secondaryContainer: '#FDDDBF',
    onSecondaryContainer: '#291806',
    tertiary: '#58633A',
    onTertiary: '#FFFFFF',
    tertiaryContainer: '#DCE8B4',
    onTertiaryContainer: '#161E01',
    error: '#BA1A1A',
    onError: '#FFFFFF',
    errorContainer: '#FFDAD6',
    onErrorContainer: '#410002',
    background: '#FFF8F4',
    onBackground: '#211A14',
    surface: '#FFF8F4',
    onSurface: '#211A14',
    surfaceVariant: '#F2DFD1',
    onSurfaceVariant: '#51453A',
    outline: '#837468',
    outlineVariant: '#D5C3B5',
    inverseSurface: '#372F28',
    inverseOnSurface: '#FDEEE3',
    inversePrimary: '#FDB975',
    surfaceDisabled: 'rgba(33, 26, 20, 0.12)',
    onSurfaceDisabled: 'rgba(33, 26, 20, 0.38)',
    backdrop: 'rgba(33, 26, 20, 0.45)',
    elevation: {
        level0: 'transparent',
        level1: '#FDEFE5',
        level2: '#FAEBE0',
        level3: '#F4E6DA',
        level4: '#F1E3D8',
        level5: '#EFE0D5',
    },
}

const AMBER_DARK: Colors = {
    primary: '#FDB975',
    onPrimary: '#4A2800',
    primaryContainer: '#693C00',
    onPrimaryContainer: '#FFDCBE',
    secondary: '#E1C1A4',
    onSecondary: '#402C18',
    secondaryContainer: '#59422C',
    onSecondaryContainer: '#FDDDBF',
    tertiary: '#C0CC9A',
    onTertiary: '#2B3410',
    tertiaryContainer: '#414B24',
    onTertiaryContainer: '#DCE8B4',
    error: '#FFB4AB',
    onError: '#690005',
    errorContainer: '#73191A',
    onErrorContainer: '#FFDAD6',
    background: '#19120C',
    onBackground: '#EFE0D5',
    surface: '#19120C',
    onSurface: '#EFE0D5',
    surfaceVariant: '#51453A',
    onSurfaceVariant: '#D5C3B5',
    outline: '#9D8E81',
    outlineVariant: '#51453A',
    inverseSurface: '#EFE0D5',
    inverseOnSurface: '#372F28',
    inversePrimary: '#855318',
    surfaceDisabled: 'rgba(239, 224, 213, 0.12)',
    onSurfaceDisabled: 'rgba(239, 224, 213, 0.38)',
    backdrop: 'rgba(0, 0, 0, 0.6)',
    elevation: {
        level0: 'transparent',
        level1: '#241C16',
        level2: '#281F19',
        level3: '#322922',
        level4: '#372E27',
        level5: '#3C332C',
    },
}

/** Evenglow's amber theme, with the phone's Material You colours if it has any. */
export function buildTheme(
    scheme: 'light' | 'dark',
    systemColors: Colors | null,
): MD3Theme {
    const [base, amber] =
        scheme === 'dark'
            ? [MD3DarkTheme, AMBER_DARK]
            : [MD3LightTheme, AMBER_LIGHT]
    return { ...base, colors: { ...base.colors, ...amber, ...systemColors } }
}
