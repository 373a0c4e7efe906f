import { isEqual, maxBy, omit } from 'es-toolkit'
import type { Command } from '../../../bridge/commands/command'
import {
    planAdjust,
    planEach,
    type LightSet,
} from '../../../bridge/commands/plans'
import { hexToXy } from '../../../domain/lights/color'
import { fitEach, stateAfter } from '../../../domain/lights/lightChange'
import { lookStates, type Look } from '../../../domain/presets/looks'
import { FEW_LIGHTS } from '../../../domain/presets/preset'

/**
 * Plans the group command that gets the most lights right, then one command for each
 * remaining light.
 */
export function planLook(look: Look, set: LightSet): Command[] {
    const states = lookStates(look, set.lights)
    const changes = fitEach(set.lights, ({ id }) => states[id] ?? {})
    const servedBy = ({ expected }: Command): string[] =>
        Object.keys(states).filter((id) =>
            isEqual(stateAfter({ on: true }, expected[id] ?? {}), states[id]),
        )
    const best = maxBy(
        groupCommands(look, set),
        (command) => servedBy(command).length,
    )
    if (!best || servedBy(best).length <= FEW_LIGHTS) return planEach(changes)
    return [best, ...planEach(omit(changes, servedBy(best)))]
}

function groupCommands({ bri, ct, colors }: Look, set: LightSet): Command[] {
    // Sending "on" to the whole group would also switch its plugs on.
    const hasPlug = set.lights.some(({ abilities }) => !abilities.dims)
    const power = hasPlug ? {} : { on: true }
    return [{ ct }, ...colors.map((color) => ({ xy: hexToXy(color) }))]
        .flatMap((color) => planAdjust(set, { ...power, bri, ...color }))
        .filter(({ kind }) => kind === 'group')
}
