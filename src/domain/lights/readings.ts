import { isEqual } from 'es-toolkit'
import { looksLike } from './compareStates'
import { MIN_BRI, type Light, type Lights, type LightState } from './light'
import { stateAfter } from './lightChange'

/**
 * Updates the cached lights from a reading. Unchanged objects are reused, so that
 * nothing is rendered or stored again. A light whose reading `isOutdated` keeps its
 * state.
 */
export function mergeReadings(
    cached: Lights,
    readings: Light[],
    isOutdated: (id: string) => boolean,
): Lights {
    const lights = readings.map((reading) => {
        const before = cached[reading.id]
        if (!before) return reading

        const state = isOutdated(reading.id)
            ? before.state
            : keepBrightness(before.state, reading.state)
        const light = { ...reading, state }
        return isEqual(before, light) ? before : light
    })
    const isUnchanged =
        lights.length === Object.keys(cached).length &&
        lights.every((light) => cached[light.id] === light)
    return isUnchanged
        ? cached
        : Object.fromEntries(lights.map((light) => [light.id, light]))
}

/** The light after an event has told its state. An unchanged light is reused. */
export function withReportedState(light: Light, reported: LightState): Light {
    const state = light.abilities.dims
        ? keepBrightness(light.state, stateAfter(light.state, reported))
        : { on: reported.on }
    return isSameState(state, light.state) ? light : { ...light, state }
}

/** Whether a light changed in a way for which a bridge is sure to send an event. */
export function hasVisibleChange(before: Lights, after: Lights): boolean {
    return Object.values(after).some((light) => {
        const old = before[light.id]
        if (!old || old === light) return false
        if (old.reachable !== light.reachable) return true
        return (
            light.reachable &&
            !light.state.isLooping &&
            !looksLike(light.state, old.state, light.abilities.gamut)
        )
    })
}

// One event can be about every light, and a deep comparison is slow.
function isSameState(a: LightState, b: LightState): boolean {
    return (
        a.on === b.on &&
        a.bri === b.bri &&
        a.ct === b.ct &&
        a.hue === b.hue &&
        a.sat === b.sat &&
        a.isLooping === b.isLooping &&
        isEqual(a.xy, b.xy)
    )
}

// A light that faded to off reports its minimum, not the level to return to.
function keepBrightness(before: LightState, reading: LightState): LightState {
    return !reading.on && reading.bri === MIN_BRI
        ? { ...reading, bri: before.bri ?? MIN_BRI }
        : reading
}
