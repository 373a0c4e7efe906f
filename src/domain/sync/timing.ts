import { isEqual } from 'es-toolkit'
import { SECOND, type Weekday } from '../time/time'
import { instantAt, type Zone } from '../time/wallTime'

/** A timer starts when its request arrives, which can be a little late. */
export const COUNTDOWN_TOLERANCE_MS = 30 * SECOND

export type OneOffTiming =
    /** "2027-03-01T07:30:00" in the bridge's zone. */
    | { kind: 'once'; wallTime: string }
    /** On the phone's clock when it is desired, and on the bridge's when it was read. */
    | { kind: 'countdown'; endsAt: number }

/** When a schedule on the bridge fires. Weekdays are in ascending order. */
export type Timing =
    | OneOffTiming
    /** With `randomSec`, the bridge fires up to that much later each time, or perhaps earlier. */
    | {
          kind: 'weekly'
          weekdays: Weekday[]
          secondOfDay: number
          randomSec?: number
      }
    /** A timer that a rule starts, and gives its length. */
    | { kind: 'byRule' }

/** Two countdowns are the same if they end within `toleranceMs` of each other. */
export function isSameTiming(
    a: Timing | null,
    b: Timing | null,
    toleranceMs: number,
): boolean {
    if (a?.kind === 'countdown' && b?.kind === 'countdown')
        return Math.abs(a.endsAt - b.endsAt) <= toleranceMs
    return isEqual(a, b)
}

/** A desired timing as it reads on a bridge whose clock is `skewMs` ahead. */
export function onBridgeClock<T extends Timing>(timing: T, skewMs: number): T {
    return timing.kind === 'countdown'
        ? { ...timing, endsAt: timing.endsAt + skewMs }
        : timing
}

/** The instant at which the bridge fires. Null for a time that its clocks skip. */
export function firingInstant(timing: OneOffTiming, zone: Zone): number | null {
    if (timing.kind === 'countdown') return timing.endsAt
    const [date = '', time = ''] = timing.wallTime.split('T')
    return instantAt({ date, time }, zone)
}
