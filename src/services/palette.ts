import type { MD3Theme } from 'react-native-paper'

/** The Material You colours, or null where the phone has none. */
export type SystemPalette = (
    scheme: 'light' | 'dark',
) => Partial<MD3Theme['colors']> | null
