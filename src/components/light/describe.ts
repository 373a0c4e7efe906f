import type { TFunction } from 'i18next'
import { findGroup, type Layout } from '../../domain/lights/home'
import {
    isLit,
    MAX_BRI,
    pickLights,
    type Light,
    type LightState,
} from '../../domain/lights/light'
import { combinedState } from '../../domain/lights/lightSet'
import type { Target } from '../../domain/lights/target'
import { presetOfAction, type LightAction } from '../../domain/presets/action'
import type { Preset } from '../../domain/presets/preset'

const MAX_NAMES = 3

export function describeState({ on, bri }: LightState, t: TFunction): string {
    if (!on) return t('lights.off')
    return bri === undefined ? t('lights.on') : describeBri(bri, t)
}

export function describeLights(lights: Light[], t: TFunction): string {
    if (lights.length === 0) return t('action.noLights')
    if (lights.every(({ reachable }) => !reachable))
        return t('lights.unreachable')

    const lit = lights.filter(isLit).length
    if (lights.length === 1 || lit === 0)
        return describeState(combinedState(lights), t)
    return t('lights.someOn', { lit, total: lights.length })
}

function briToPercent(bri: number): number {
    return Math.max(1, Math.round((bri / MAX_BRI) * 100))
}

export function describeBri(bri: number, t: TFunction): string {
    return t('lights.percent', { percent: briToPercent(bri) })
}

export function describeTarget(
    target: Target,
    layout: Layout,
    t: TFunction,
): string {
    if (target === 'all') return t('action.allLights')

    const groups = target.groupIds.flatMap((id) => findGroup(layout, id) ?? [])
    const names = [
        ...groups,
        ...pickLights(layout.lights, target.lightIds),
    ].map(({ name }) => name)
    return names.length === 0 ? t('action.noLights') : listNames(names, t)
}

export function listNames(names: string[], t: TFunction): string {
    if (names.length <= 1) return names.join('')
    if (names.length <= MAX_NAMES)
        return t('action.and', {
            names: names.slice(0, -1).join(', '),
            last: names.at(-1) ?? '',
        })

    const shown = names.slice(0, MAX_NAMES - 1)
    return t('action.andMore', {
        names: shown.join(', '),
        more: names.length - shown.length,
    })
}

export function describeAction(
    action: LightAction | null,
    presets: Preset[],
    layout: Layout,
    t: TFunction,
): string {
    if (action?.kind !== 'off')
        return presetOfAction(action, presets)?.name ?? t('action.kind.none')
    if (action.target === 'all') return t('action.allOff')
    return t('action.someOff', {
        target: describeTarget(action.target, layout, t),
    })
}
