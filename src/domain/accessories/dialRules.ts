import { compact } from 'es-toolkit'
import { dimRoom, switchRoom } from '../rules/actions'
import { roomIsOn, whenUpdated } from '../rules/conditions'
import { ruleFor } from '../rules/resources'
import type { Condition, DesiredRule } from '../sync/resource'
import { numbered, tagFor } from '../sync/tag'
import type { RuleContext } from './ruleContext'

/** A rule cannot calculate, so each range of rotation, in thousandths of a turn, has a fixed step. */
const SPEEDS = [
    { from: 1, step: 12 },
    { from: 40, step: 36 },
    { from: 120, step: 90 },
]

/** Turning right brightens the room, or switches it on. Turning left dims it. */
export function dialRules({ accessory, room }: RuleContext): DesiredRule[] {
    const sensorId = accessory.sensorIds.dial
    if (sensorId === undefined) return []

    const beyond = (value: number, sign: number): Condition => ({
        kind: sign > 0 ? 'sensorAbove' : 'sensorBelow',
        sensorId,
        attribute: 'expectedrotation',
        value,
    })
    const turns = [1, -1].flatMap((sign) =>
        SPEEDS.map(({ from, step }, index) => {
            const faster = SPEEDS[index + 1]
            return {
                conditions: compact([
                    roomIsOn(room, true),
                    beyond(sign * from - sign, sign),
                    faster && beyond(sign * faster.from, -sign),
                ]),
                action: dimRoom(room, sign * step),
            }
        }),
    )
    const switchOn = {
        conditions: [roomIsOn(room, false), beyond(0, 1)],
        action: switchRoom(room, true),
    }

    return [...turns, switchOn].map(({ conditions, action }, index) =>
        ruleFor(
            numbered(tagFor(accessory.id, 'w'), index),
            [whenUpdated(sensorId), ...conditions],
            [action],
        ),
    )
}
