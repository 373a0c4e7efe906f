import { isBoolean } from 'es-toolkit'
import { isBody, isList } from '../api/checks'
import { isForDevice, radioAddressOf } from '../simulation/device'
import { hasApi, type Model } from '../simulation/model'
import { transmit } from '../simulation/radio'
import { MINUTE_MS } from '../simulation/wallClock'
import type { Body, StateChange, WireSensor } from '../wire'
import { recall } from './dynamics'
import { buttonIdOf, v2Id } from './ids'

// Whether a real bridge runs these beside the rules is unknown, so this one does.

const CHANGE_BY_ACTION = new Map<unknown, StateChange>([
    ['last_on', { on: true }],
    ['all_off', { on: false }],
    ['dim_up', { bri_inc: 30 }],
    ['dim_down', { bri_inc: -30 }],
])

/** Every value under this key, at any depth. */
function valuesAt(key: string, value: unknown): unknown[] {
    if (isList(value)) return value.flatMap((each) => valuesAt(key, each))
    if (!isBody(value)) return []
    return key in value ? [value[key]] : valuesAt(key, Object.values(value))
}

/** Of a cycle, or of several times of day, only the first action runs. */
function runHandler(model: Model, handler: unknown, { where }: Body): void {
    const [action] = valuesAt('action', handler)
    const rids = valuesAt('rid', [action, where])
    const sceneId = [...model.scenes.keys()].find((id) =>
        rids.includes(v2Id('scene', id)),
    )
    if (sceneId !== undefined) recall(model, sceneId)

    const change = CHANGE_BY_ACTION.get(action)
    const lightIds = [...model.groups]
        .filter(([id]) =>
            ['room', 'zone'].some((type) => rids.includes(v2Id(type, id))),
        )
        .flatMap(([, { lights }]) => lights)
    if (change)
        transmit(
            model,
            'group',
            lightIds.map((id) => [id, change]),
            'rule',
        )
}

function handlerFor(
    configuration: Body,
    address: string,
    { buttonevent, presence }: WireSensor['state'],
    hasChanged: boolean,
): unknown {
    if (isBoolean(presence))
        return valuesAt(
            presence ? 'on_motion' : 'on_no_motion',
            configuration,
        )[0]
    const code = buttonevent ?? 0
    const [button] = valuesAt(
        buttonIdOf(address, Math.floor(code / 1000)),
        configuration,
    )
    if (!isBody(button)) return null
    if (code % 1000 === 2) return button.on_short_release ?? button.on_repeat
    if (code % 1000 !== 1) return null
    return button.on_repeat ?? (hasChanged ? button.on_long_press : null)
}

/** Queues what the official app has set up for a report that this sensor is about to make. */
export function runBehaviors(
    model: Model,
    sensor: WireSensor,
    report: WireSensor['state'],
): void {
    if (!hasApi(model, 48)) return
    const address = radioAddressOf(sensor) ?? ''
    for (const [id, { enabled, configuration }] of Object.entries(
        model.v2.behaviors,
    )) {
        if (!enabled || !isForDevice(configuration, address)) continue
        const handler = handlerFor(
            configuration,
            address,
            report,
            report.buttonevent !== sensor.state.buttonevent,
        )
        const [minutes = 0] = valuesAt('minutes', handler)
        const key = `behavior ${id}`
        model.events.cancel(key)
        model.events.add(model.now + Number(minutes) * MINUTE_MS, key, () => {
            runHandler(model, handler, configuration)
        })
    }
}
