import { isEqual } from 'es-toolkit'
import type { LightChanges } from './light'
import type { Part } from './mark'
import type { SunEvent } from './sun'
import { SECOND, type Weekday } from './time'

/** A timer starts when its request arrives, which can be a little late. */
export const COUNTDOWN_TOLERANCE_MS = 30 * SECOND

export type ClockTiming =
    /** "2027-03-01T07:30:00" on the home's clock. */
    | { kind: 'once'; wallTime: string }
    | { kind: 'weekly'; weekdays: Weekday[]; secondOfDay: number }
    | { kind: 'countdown'; endsAt: number }

export interface SunTiming {
    kind: SunEvent
    weekdays: Weekday[]
    delaySec: number
}

/** Weekdays are in ascending order. */
export type Timing = ClockTiming | SunTiming

/** A scene that the bridge must hold, and when it must recall it. */
export interface Cue {
    part: Part
    changes: LightChanges
    /** Null for a scene that the app recalls itself. */
    timing: Timing | null
}

/** A schedule or a rule that the bridge holds. */
export interface Trigger {
    resource: 'schedules' | 'rules'
    id: string
    name: string
    mark: string | null
    enabled: boolean
    /** Null where it follows a pattern that this app does not know. */
    timing: Timing | null
    sceneId: string | null
    /** An instant on the home's clock. */
    createdAt: number | null
    /** It acts under a credential, and stops working if that is revoked. */
    hasOurCredential: boolean
}

export function isSunTiming(timing: Timing): timing is SunTiming {
    return timing.kind === 'dusk' || timing.kind === 'dawn'
}

export function isSameTiming(a: Timing | null, b: Timing | null): boolean {
    if (a?.kind === 'countdown' && b?.kind === 'countdown') {
        return Math.abs(a.endsAt - b.endsAt) <= COUNTDOWN_TOLERANCE_MS
    }
    return isEqual(a, b)
}
