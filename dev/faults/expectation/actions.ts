import { clamp, uniq } from 'es-toolkit'
import type { LightState } from '../../../src/domain/lights/light'
import type { Target } from '../../../src/domain/lights/target'
import type { LightAction } from '../../../src/domain/presets/action'
import type { ExpectedDelivery, Setup } from './expectation'

/** What the bridge takes where a command names no transition. */
export const DEFAULT_TRANSITION_MS = 400

export type Command = Pick<
    ExpectedDelivery,
    'lightId' | 'state' | 'transitionMs'
>

/** What a preset, or switching off, sends to each of its lights. */
export function commandsOf(action: LightAction, setup: Setup): Command[] {
    if (action.kind === 'off')
        return lightIdsIn(action.target, setup).map((id) =>
            commandFor(id, { on: false }, 0, setup),
        )

    const preset = setup.userData.presets.find(
        ({ id }) => id === action.presetId,
    )
    if (!preset) return []
    const members = setup.groupMembers[preset.groupId ?? '']
    return Object.entries(preset.states)
        .filter(([id]) => members?.includes(id) ?? true)
        .map(([id, state]) =>
            commandFor(id, state, preset.transitionSec, setup),
        )
}

export function isPlug(lightId: string, { lights }: Setup): boolean {
    return lights[lightId]?.state.bri === undefined
}

/** It takes the brightness and the white of the run's presets only without a transition. */
function isIkea(lightId: string, { lights }: Setup): boolean {
    return lights[lightId]?.manufacturername === 'IKEA of Sweden'
}

export function canLoop(lightId: string, { lights }: Setup): boolean {
    return lights[lightId]?.state.effect !== undefined
}

export function lightIdsIn(
    target: Target,
    { lights, groupMembers }: Setup,
): string[] {
    if (target === 'all') return Object.keys(lights)
    return uniq([
        ...target.lightIds,
        ...target.groupIds.flatMap((id) => groupMembers[id] ?? []),
    ])
}

export function commandFor(
    lightId: string,
    { on, bri, ct }: LightState,
    transitionSec: number,
    setup: Setup,
): Command {
    if (isPlug(lightId, setup))
        return { lightId, state: { on }, transitionMs: DEFAULT_TRANSITION_MS }

    const isAtOnce = on && isIkea(lightId, setup)
    const range = setup.lights[lightId]?.capabilities?.control?.ct
    return {
        lightId,
        state: on
            ? { on, bri, ct: ct && range && clamp(ct, range.min, range.max) }
            : { on },
        transitionMs: isAtOnce
            ? 0
            : transitionSec * 1000 || DEFAULT_TRANSITION_MS,
    }
}
