export const MIN_PALETTE_SIZE = 2
export const MAX_PALETTE_SIZE = 5
export const MAX_SPEED = 5
export const MAX_SENSITIVITY = 10

/**
 * The time that the bridge needs for one frame: its radio sends about 25 attributes a
 * second, and a frame has up to three.
 */
export const FRAME_MS = 125

export const PALETTES = {
    magma: ['#ff2d00', '#ff7a00', '#ffb300', '#ff3d6e'],
    nebula: ['#5b2bff', '#b32bff', '#ff2b9d'],
    deepSea: ['#0038ff', '#00a2ff', '#00ffc8'],
    aurora: ['#1fff7a', '#00d9ff', '#7a3cff', '#ff4fd8'],
    carnival: ['#ff1744', '#ffc400', '#00e676', '#2979ff', '#d500f9'],
} satisfies Record<string, string[]>

interface CommonSettings {
    groupId: string | null
    /** Hex colours. */
    palette: string[]
}

export interface LavaSettings extends CommonSettings {
    speed: number
}

export interface MusicSettings extends CommonSettings {
    sensitivity: number
}

export interface EffectSettings {
    lava: LavaSettings
    music: MusicSettings
}

export const DEFAULT_EFFECT_SETTINGS: EffectSettings = {
    lava: { groupId: null, palette: PALETTES.magma, speed: 3 },
    music: { groupId: null, palette: PALETTES.carnival, sensitivity: 5 },
}
