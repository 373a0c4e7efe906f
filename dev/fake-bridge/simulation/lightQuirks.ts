import { isEqual, omit, pick } from 'es-toolkit'
import type { StateChange, WireLight } from '../wire'
import { afterChange, usablePart, type StoredState } from './lightState'

const COLOR_KEYS = ['xy', 'ct', 'hue', 'sat'] as const

/** The part of a command that the light really follows. The bridge believes that it follows all. */
export function obeyedPart(
    light: WireLight,
    actual: StoredState,
    sent: StateChange,
): StateChange {
    const usable = usablePart(light, actual.state.on, sent)
    // The colour is lost also if the same command ends the loop.
    const change =
        actual.state.effect === 'colorloop' ? omit(usable, COLOR_KEYS) : usable
    return light.manufacturername?.startsWith('IKEA')
        ? obeyedByIkea(light, actual, change)
        : change
}

function obeyedByIkea(
    light: WireLight,
    actual: StoredState,
    sent: StateChange,
): StateChange {
    const change = omit(sent, ['hue', 'sat'])
    const { state } = afterChange(light, actual, change)
    const fadesColor =
        change.transitiontime !== 0 &&
        !isEqual(pick(state, COLOR_KEYS), pick(actual.state, COLOR_KEYS))
    return fadesColor ? omit(change, ['bri']) : change
}
