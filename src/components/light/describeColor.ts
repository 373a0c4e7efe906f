import { colord } from 'colord'
import type { TFunction } from 'i18next'

const HUE_NAMES = [
    'red',
    'orange',
    'yellow',
    'lime',
    'green',
    'mint',
    'cyan',
    'azure',
    'blue',
    'violet',
    'magenta',
    'pink',
] as const
export const HUE_STEP = 360 / HUE_NAMES.length

export function describeHue(hex: string, t: TFunction): string {
    const { h, s } = colord(hex).toHsv()
    const name = HUE_NAMES[Math.round(h / HUE_STEP)] ?? 'red'
    return t('controls.wheelValue', {
        hue: t(`controls.hue.${name}`),
        saturation: s,
    })
}

export function describeWhite(ct: number, t: TFunction): string {
    return t('controls.kelvin', { kelvin: Math.round(1e4 / ct) * 100 })
}
