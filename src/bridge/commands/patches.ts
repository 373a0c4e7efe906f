import { uniqBy } from 'es-toolkit'
import type {
    Light,
    LightChange,
    LightChanges,
    Xy,
} from '../../domain/lights/light'
import { fitChange } from '../../domain/lights/lightChange'
import { FEW_LIGHTS } from '../../domain/presets/preset'
import type { V2Lights } from '../../domain/v2/join'
import type { V2Light, V2Patch } from '../../domain/v2/resource'
import type { AnyCommand, PatchCommand, Priority } from './command'

export function planPatch(
    patch: V2Patch,
    expected: LightChanges = {},
    priority: Priority = 'tap',
): PatchCommand {
    return { kind: 'patch', patch, expected, priority }
}

/** Starts an effect on the lights that have it, or with null ends theirs. A group takes no effect. */
export function planLightEffect(
    lights: Light[],
    effect: string | null,
    v2Lights: V2Lights,
): PatchCommand[] {
    const priority = lights.length > FEW_LIGHTS ? 'bulk' : 'tap'
    return lights.flatMap((light) => {
        const v2Light = v2Lights[light.id]
        if (effect === null) return planEnding(light.id, v2Light, priority)
        if (!v2Light?.effects.includes(effect)) return []

        const patch: V2Patch = { type: 'light', id: v2Light.id, effect }
        return [planPatch(patch, { [light.id]: switchOn(light) }, priority)]
    })
}

/** Ends the lights' own effects, which would hide these commands. */
export function planEffectEndings(
    commands: AnyCommand[],
    v2Lights: V2Lights,
): PatchCommand[] {
    const endings = commands
        .filter((command) => !('patch' in command && 'effect' in command.patch))
        .flatMap(({ expected, priority }) =>
            Object.keys(expected).flatMap((id) =>
                planEnding(id, v2Lights[id], priority),
            ),
        )
    return uniqBy(endings, ({ patch }) => patch.id)
}

export function planGradient(
    light: Light,
    { id }: V2Light,
    colors: Xy[],
): PatchCommand {
    const gradient = colors.map(
        (xy) => fitChange({ xy }, light.abilities).xy ?? xy,
    )
    // The light reports the first colour as its own.
    const change = { ...switchOn(light), xy: gradient[0] }
    return planPatch({ type: 'light', id, gradient }, { [light.id]: change })
}

function planEnding(
    lightId: string,
    light: V2Light | undefined,
    priority: Priority,
): PatchCommand[] {
    if (!light?.effect) return []
    const patch: V2Patch = { type: 'light', id: light.id, effect: null }
    return [planPatch(patch, { [lightId]: {} }, priority)]
}

// After a fade to off, a plain "on" brings a light back at minimum brightness.
function switchOn({ state }: Light): LightChange {
    return state.on ? { on: true } : { on: true, bri: state.bri }
}
