import { difference, isEqual, union } from 'es-toolkit'
import { looksLike } from '../lights/compareStates'
import type { LightChange, LightChanges } from '../lights/light'
import type { BridgeResource, DesiredResource } from './resource'
import { isSameTiming, onBridgeClock } from './timing'

/** What the bridge takes where a command names no transition. */
const DEFAULT_TRANSITION_MS = 400
/** The bridge counts whole seconds, so a timer never ends exactly when it should. */
const ON_TIME_MS = 3000

/** Whether a scene stores these changes. The lights in `ignoredIds` do not count. */
export function storesChanges(
    stored: LightChanges,
    wanted: LightChanges,
    ignoredIds: string[],
): boolean {
    const ids = union(Object.keys(stored), Object.keys(wanted))
    return difference(ids, ignoredIds).every((id) => {
        const [actual, change] = [stored[id], wanted[id]]
        return (
            actual !== undefined &&
            change !== undefined &&
            looksLike(actual, change) &&
            transitionOf(actual) === transitionOf(change)
        )
    })
}

// Some bridges leave a default or zero transition out of a scene, and others add one.
function transitionOf({ transitionMs = 0 }: LightChange): number {
    return Math.max(transitionMs, DEFAULT_TRANSITION_MS)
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
