import { isEmptyObject } from 'es-toolkit'
import { withLoopsEnded } from '../lights/colorLoop'
import type { Group } from '../lights/group'
import { DEFAULT_TRANSITION_MS } from '../lights/light'
import type { Layout } from '../lights/target'
import { presetChanges, type Preset } from '../presets/preset'
import { numbered } from '../schedules/parts'
import type {
    BridgeAction,
    Condition,
    DesiredRule,
    DesiredScene,
    DesiredSchedule,
} from '../sync/resource'
import { tagFor } from '../sync/tag'
import type { Accessory } from './accessory'

/** What an accessory's rules are made from. */
export interface RuleContext {
    accessory: Accessory
    room: Group
    presets: Preset[]
    layout: Layout
}

export function ruleFor(
    tag: string,
    conditions: Condition[],
    actions: BridgeAction[],
): DesiredRule {
    return { type: 'rule', tag, conditions, actions }
}

export function timerFor(tag: string, action: BridgeAction): DesiredSchedule {
    return {
        type: 'schedule',
        tag,
        timing: { kind: 'byRule' },
        actions: [action],
    }
}

export function switchRoom(
    { bridgeGroupId }: Group,
    on: boolean,
): BridgeAction {
    return { kind: 'switchGroup', bridgeGroupId, on }
}

export function dimRoom(
    { bridgeGroupId }: Group,
    step: number,
    transitionMs = DEFAULT_TRANSITION_MS,
): BridgeAction {
    return { kind: 'dimGroup', bridgeGroupId, step, transitionMs }
}

export function roomIsOn({ bridgeGroupId }: Group, value: boolean): Condition {
    return { kind: 'groupIsOn', bridgeGroupId, value }
}

/** True for a moment, when the attribute takes this value. */
export function becomes(
    sensorId: string,
    attribute: string,
    value: boolean | number,
    delaySec = 0,
): Condition[] {
    return [
        { kind: 'sensorEquals', sensorId, attribute, value },
        { kind: 'sensorChanged', sensorId, attribute, delaySec },
    ]
}

/** A scene for each of these presets that reaches a light of the layout, by the preset's id. */
export function presetScenes(
    presetIds: (string | null)[],
    { accessory, presets, layout }: RuleContext,
): Map<string | null, DesiredScene> {
    const scenes = new Map<string | null, DesiredScene>()
    for (const preset of presets.filter(({ id }) => presetIds.includes(id))) {
        const changes = withLoopsEnded(presetChanges(preset, layout), layout)
        const tag = numbered(tagFor(accessory.id, 's'), scenes.size)
        if (!isEmptyObject(changes))
            scenes.set(preset.id, { type: 'scene', tag, changes })
    }
    return scenes
}
