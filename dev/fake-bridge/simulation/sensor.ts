import type { WireSensor } from '../wire'
import { bridgeTime, type Model } from './model'
import { updateAttributes } from './ruleEngine'
import { stamp } from './wallClock'

/**
 * A sensor reports, or an app writes a CLIP sensor. `lastupdated` counts whole
 * seconds, so a `dx` on it misses a second report within the same second.
 */
export function setSensorState(
    model: Model,
    id: string,
    reported: WireSensor['state'],
): void {
    const sensor = model.sensors.get(id)
    if (!sensor) throw new Error(`The fake bridge has no sensor ${id}.`)
    if (sensor.config.on === false) return
    const state = { ...reported, lastupdated: stamp(bridgeTime(model)) }
    const addresses = Object.keys(state).map(
        (name) => `/sensors/${id}/state/${name}`,
    )
    updateAttributes(model, addresses, () => {
        Object.assign(sensor.state, state)
    })
}
