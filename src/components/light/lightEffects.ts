import { upperFirst } from 'es-toolkit'
import type { TFunction } from 'i18next'

const ICONS = {
    candle: 'candle',
    fire: 'fire',
    prism: 'looks',
    sparkle: 'creation',
    opal: 'diamond-stone',
    glisten: 'shimmer',
    underwater: 'waves',
    cosmos: 'orbit',
    sunbeam: 'white-balance-sunny',
    enchant: 'auto-fix',
}

// New firmware brings effects that the app has no name or icon for.
function isKnown(effect: string): effect is keyof typeof ICONS {
    return Object.hasOwn(ICONS, effect)
}

export function lightEffectName(effect: string, t: TFunction): string {
    return isKnown(effect)
        ? t(`lightEffects.name.${effect}`)
        : upperFirst(effect.replaceAll('_', ' '))
}

export function lightEffectIcon(effect: string): string {
    return isKnown(effect) ? ICONS[effect] : 'star-four-points-outline'
}
