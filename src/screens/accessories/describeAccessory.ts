import type { TFunction } from 'i18next'
import {
    luxOf,
    type Accessory,
    type AccessoryModel,
} from '../../domain/accessories/accessory'
import { presetIdsOfButton } from '../../domain/accessories/buttonActions'
import type {
    ButtonAction,
    ButtonActionKind,
} from '../../domain/accessories/setup'
import type { Preset } from '../../domain/presets/preset'
import { MINUTE } from '../../domain/time/time'
import type { Formats } from '../../hooks/formats'
import { en } from '../../i18n/locales/en'

const BUTTON_NAMES: Partial<
    Record<
        AccessoryModel,
        Exclude<keyof typeof en.accessories.button, 'numbered'>[]
    >
> = {
    dimmer: ['on', 'up', 'down', 'off'],
    dimmer2021: ['power', 'up', 'down', 'hue'],
    friendsOfHue: [
        'topLeft',
        'bottomLeft',
        'topRight',
        'bottomRight',
        'bothTop',
        'bothBottom',
    ],
}

export const BUTTON_ACTION_ICONS: Record<ButtonActionKind, string> = {
    toggle: 'power',
    on: 'lightbulb-on-outline',
    off: 'lightbulb-off-outline',
    preset: 'palette-outline',
    cycle: 'autorenew',
    byTime: 'clock-outline',
    brighter: 'brightness-7',
    dimmer: 'brightness-5',
    allOff: 'home-off-outline',
    sleepTimer: 'timer-outline',
    none: 'cancel',
}

export function describeButton(
    { model, buttonCount }: Accessory,
    index: number,
    t: TFunction,
): string {
    const name = buttonCount === 1 ? 'only' : BUTTON_NAMES[model]?.[index]
    return name
        ? t(`accessories.button.${name}`)
        : t('accessories.button.numbered', { number: index + 1 })
}

export function describeButtonAction(
    action: ButtonAction,
    presets: Preset[],
    formats: Formats,
    t: TFunction,
): string {
    const names = presetIdsOfButton(action)
        .flatMap((id) => presets.find((preset) => preset.id === id)?.name ?? [])
        .join(', ')
    switch (action.kind) {
        case 'sleepTimer':
            return t('accessories.offAfter', {
                span: formats.span(action.minutes * MINUTE),
            })
        case 'preset':
            return names || t('accessories.action.on')
        case 'cycle':
        case 'byTime':
            return names
                ? t(`accessories.${action.kind}Of`, { names })
                : t('accessories.action.on')
        default:
            return t(`accessories.action.${action.kind}`)
    }
}

export function describeLightLevel(level: number, t: TFunction): string {
    return t('accessories.fact.lux', { lux: Math.round(luxOf(level)) })
}
