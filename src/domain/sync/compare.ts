import { difference, isEqual, union } from 'es-toolkit'
import { looksLike } from '../lights/compareStates'
import {
    DEFAULT_TRANSITION_MS,
    type LightChange,
    type LightChanges,
} from '../lights/light'
import { hasColor } from '../lights/lightChange'
import type { BridgeResource, DesiredResource } from './resource'
import { isSameTiming, onBridgeClock } from './timing'

/** The bridge counts whole seconds, so a timer never ends exactly when it should. */
const ON_TIME_MS = 3000

export type ChangeComparison = (
    stored: LightChange,
    wanted: LightChange,
) => boolean

/** Whether a scene stores these changes. The lights in `ignoredIds` do not count. */
export function storesChanges(
    stored: LightChanges,
    wanted: LightChanges,
    ignoredIds: string[],
    isSame: ChangeComparison,
): boolean {
    const ids = union(Object.keys(stored), Object.keys(wanted))
    return difference(ids, ignoredIds).every((id) => {
        const [actual, change] = [stored[id], wanted[id]]
        return (
            actual !== undefined &&
            change !== undefined &&
            isSame(actual, change)
        )
    })
}

export const isSameChange: ChangeComparison = (stored, wanted) =>
    looksLike(stored, wanted) &&
    hasTransition(stored, wanted) &&
    (!wanted.on || hasColor(stored) === hasColor(wanted)) &&
    (!wanted.endsLoop || stored.endsLoop === true)

/** Compares only what the owner chose, not what the app adds for a light's quirks. */
export const isSameLook: ChangeComparison = (stored, wanted) =>
    looksLike(stored, wanted) &&
    (wanted.transitionMs === 0 || hasTransition(stored, wanted))

// Some bridges leave a default or zero transition out of a scene, and others add the default.
function hasTransition(
    stored: LightChange,
    { transitionMs = DEFAULT_TRANSITION_MS }: LightChange,
): boolean {
    return stored.transitionMs === undefined
        ? transitionMs <= DEFAULT_TRANSITION_MS
        : stored.transitionMs === transitionMs
}

/**
 * Whether a schedule or rule fires just when the desired one would, whatever it
 * then does. `skewMs`, by which the bridge's clock is ahead, matters only to a timer.
 */
export function firesOnTime(
    held: BridgeResource,
    desired: DesiredResource,
    skewMs = 0,
): boolean {
    if (held.tag !== desired.tag) return false
    if (held.type === 'schedule' && desired.type === 'schedule')
        return (
            held.enabled &&
            isSameTiming(
                held.timing,
                onBridgeClock(desired.timing, skewMs),
                ON_TIME_MS,
            )
        )
    if (held.type === 'rule' && desired.type === 'rule')
        return held.enabled && isEqual(held.conditions, desired.conditions)
    return false
}
