import { pickBy } from 'es-toolkit'
import type { StateChange, WireLight } from '../wire'
import { ctRange, supports } from '../simulation/lightState'
import {
    isOverloaded,
    transmit,
    type CommandKind,
    type LightCommand,
} from '../simulation/radio'
import { endDynamics } from '../v2/dynamics'
import { flag, integer, isList, must, oneOf, type Checks } from './checks'
import { Refusal } from './replies'
import type { Call } from './route'

function isXy(value: unknown): boolean {
    return (
        isList(value) &&
        value.length === 2 &&
        value.every(
            (part) => typeof part === 'number' && part >= 0 && part <= 1,
        )
    )
}

/** What any light at all might accept. */
export const STATE_CHECKS: Checks<StateChange> = {
    on: flag,
    bri: integer(1, 254),
    bri_inc: integer(-254, 254),
    hue: integer(0, 65535),
    sat: integer(0, 254),
    xy: must(isXy),
    ct: integer(50, 1000),
    alert: oneOf('none', 'select', 'lselect'),
    effect: oneOf('none', 'colorloop'),
    transitiontime: integer(0, 65535),
}

export function stateChecksFor(light: WireLight): Checks<StateChange> {
    const { min, max } = ctRange(light)
    const checks = { ...STATE_CHECKS, ct: integer(min, max) }
    return pickBy(checks, (_, attribute) => supports(light, attribute))
}

export function send(
    { model, address, source }: Call,
    kind: CommandKind,
    commands: LightCommand[],
): void {
    if (commands.every(([, change]) => Object.keys(change).length === 0)) return
    if (isOverloaded(model, kind)) throw new Refusal(901, address)
    endDynamics(model, kind, commands)
    transmit(model, kind, commands, source)
}
