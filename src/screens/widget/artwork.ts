import { colord } from 'colord'
import type { WidgetButton } from '../../services/widget'

// The colours, sizes and icons that Android's widget and the preview in Settings share.

export type Palette = Record<
    'background' | 'tile' | 'badge' | 'glyph' | 'text' | 'error',
    `#${string}`
>

// targets/widget/Palette.swift has the same colours.
export const LIGHT: Palette = {
    background: '#FFF8F4',
    tile: '#FAEBE0',
    badge: '#FFDCBE',
    glyph: '#855318',
    text: '#211A14',
    error: '#BA1A1A',
}

export const DARK: Palette = {
    background: '#19120C',
    tile: '#261E18',
    badge: '#693C00',
    glyph: '#FDB975',
    text: '#EFE0D5',
    error: '#FFB4AB',
}

/** In dp. */
export const MEASURES = { gap: 6, corner: 24, tileCorner: 18, badge: 36 }

// A sun, a power sign, a bulb and a stopwatch, as strokes on a grid of 24.
const GLYPHS: Record<WidgetButton['kind'], string> = {
    preset: 'M8 12a4 4 0 1 0 8 0a4 4 0 1 0 -8 0M12 3v2M12 19v2M3 12h2M19 12h2M5.6 5.6L7 7M17 17l1.4 1.4M5.6 18.4L7 17M17 7l1.4 -1.4',
    allOff: 'M12 3.5v8M7 7a7.5 7.5 0 1 0 10 0',
    toggle: 'M9 17v-2.3a6.2 6.2 0 1 1 6 0V17zM10 20.5h4',
    sleepTimer:
        'M4.5 13.5a7.5 7.5 0 1 0 15 0a7.5 7.5 0 1 0 -15 0M12 9.5v4M9.5 2.5h5',
}

/** A round SVG picture: a preset's colours, or else the sign of the button's kind. */
export function badgeSvg(
    { kind, colors }: Pick<WidgetButton, 'kind' | 'colors'>,
    palette: Palette,
): string {
    const picture = colors.length > 0 ? swatch(colors) : sign(kind, palette)
    return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 40 40">${picture}</svg>`
}

function sign(kind: WidgetButton['kind'], palette: Palette): string {
    return `<circle cx="20" cy="20" r="20" fill="${palette.badge}"/>
        <path d="${GLYPHS[kind]}" transform="translate(8 8)" fill="none" stroke="${palette.glyph}"
            stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/>`
}

function swatch(colors: string[]): string {
    const stops = colors.map((color, index) => {
        const offset = (index + 0.5) / colors.length
        return `<stop offset="${offset.toFixed(2)}" stop-color="${colord(color).toHex()}"/>`
    })
    const id = `fill${colors.join('').replaceAll(/\W/g, '')}`
    // The rim sets a white preset off from a light tile.
    return `<defs><linearGradient id="${id}" x2="1" y2="1">${stops.join('')}</linearGradient></defs>
        <circle cx="20" cy="20" r="19.5" fill="url(#${id})" stroke="#000" stroke-opacity="0.12"/>`
}
