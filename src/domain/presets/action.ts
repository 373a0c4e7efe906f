import { isEqual } from 'es-toolkit'
import type { Group } from '../lights/group'
import type { Layout } from '../lights/home'
import type { LightChanges } from '../lights/light'
import { fitEach } from '../lights/lightChange'
import { groupTarget, targetLights, type Target } from '../lights/target'
import { presetChanges, presetTarget, type Preset } from './preset'

/** What a schedule, a geofence profile or a widget button does. */
export type LightAction =
    { kind: 'preset'; presetId: string } | { kind: 'off'; target: Target }

export const ALL_OFF: LightAction = { kind: 'off', target: 'all' }

export function presetOfAction(
    action: LightAction | null,
    presets: Preset[],
): Preset | undefined {
    return action?.kind === 'preset'
        ? presets.find(({ id }) => id === action.presetId)
        : undefined
}

/** What each light must be sent to carry out an action. */
export function actionChanges(
    action: LightAction,
    presets: Preset[],
    layout: Layout,
): LightChanges {
    if (action.kind === 'off')
        return fitEach(targetLights(action.target, layout), () => ({
            on: false,
        }))

    const preset = presetOfAction(action, presets)
    return preset ? presetChanges(preset, layout) : {}
}

/** The group or the lights that an action is for. */
export function targetOfAction(
    action: LightAction | null,
    presets: Preset[],
): Target | undefined {
    const preset = presetOfAction(action, presets)
    return action?.kind === 'off'
        ? action.target
        : preset && presetTarget(preset)
}

/** The group, if the target is that and nothing else. */
export function groupOfTarget(
    target: Target,
    groups: Group[],
): Group | undefined {
    return groups.find(({ id }) => isEqual(target, groupTarget(id)))
}
