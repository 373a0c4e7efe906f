import { isEqual } from 'es-toolkit'
import { MIN_BRI, type Light, type Lights, type LightState } from './light'

/**
 * The known lights brought up to date. What has not changed keeps its identity,
 * so that nothing is drawn or stored again.
 */
export function mergeReadings(
    known: Lights,
    readings: Light[],
    isOutdated: (id: string) => boolean,
): Lights {
    const lights = readings.map((reading) => {
        const before = known[reading.id]
        if (!before) return reading

        const state = isOutdated(reading.id)
            ? before.state
            : keepBrightness(before.state, reading.state)
        const light = { ...reading, state }
        return isEqual(before, light) ? before : light
    })
    const isUnchanged =
        lights.length === Object.keys(known).length &&
        lights.every((light) => known[light.id] === light)
    return isUnchanged
        ? known
        : Object.fromEntries(lights.map((light) => [light.id, light]))
}

// A light that faded to off reports its minimum, not the level to return to.
function keepBrightness(before: LightState, reading: LightState): LightState {
    return !reading.on && reading.bri === MIN_BRI
        ? { ...reading, bri: before.bri ?? MIN_BRI }
        : reading
}
