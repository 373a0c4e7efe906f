import type { LightChanges } from './light'
import { fitEach } from './lightChange'
import { presetChanges, type Preset } from './preset'
import { targetLights, type Home, type LightAction } from './target'

export const ALL_OFF: LightAction = { kind: 'off', target: 'all' }

export function presetOfAction(
    action: LightAction | null,
    presets: Preset[],
): Preset | undefined {
    return action?.kind === 'preset'
        ? presets.find(({ id }) => id === action.presetId)
        : undefined
}

/** What each lamp must be sent to carry out an action. */
export function actionChanges(
    action: LightAction,
    presets: Preset[],
    home: Home,
): LightChanges {
    if (action.kind === 'off')
        return fitEach(targetLights(action.target, home), () => ({ on: false }))

    const preset = presetOfAction(action, presets)
    return preset ? presetChanges(preset, home) : {}
}

/** What a form starts with. With no preset its id is empty, which the form refuses. */
export function firstPresetAction(presets: Preset[]): LightAction {
    return { kind: 'preset', presetId: presets[0]?.id ?? '' }
}
