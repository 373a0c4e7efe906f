import type { Automation, Condition } from '../sync/resource'
import type { Timing } from '../sync/timing'
import type { SunEvent } from '../time/sun'
import { HOUR, SECOND, type Weekday } from '../time/time'

export interface SunTiming {
    kind: SunEvent
    weekdays: Weekday[]
    delaySec: number
}

const HOUR_SEC = HOUR / SECOND

// A rule takes its weekdays as a window of at most 23 hours, which it looks at
// when its delay is over. Dusk's reaches past midnight, so that a late dusk with
// a delay still belongs to its own day.
const WINDOWS = {
    dawn: { fromSec: 0, toSec: 23 * HOUR_SEC },
    dusk: { fromSec: 9 * HOUR_SEC, toSec: 8 * HOUR_SEC },
}

export function isSunTiming(timing: Timing | SunTiming): timing is SunTiming {
    return timing.kind === 'dusk' || timing.kind === 'dawn'
}

/** The conditions of a rule that fires at dusk or dawn, by the bridge's Daylight sensor. */
export function sunConditions(
    { kind, weekdays, delaySec }: SunTiming,
    sensorId: string,
): Condition[] {
    const daylight = { sensorId, attribute: 'daylight' }
    return [
        { kind: 'sensorEquals', ...daylight, value: kind === 'dawn' },
        { kind: 'sensorChanged', ...daylight, delaySec },
        { kind: 'timeWindow', weekdays, ...WINDOWS[kind] },
    ]
}

/** When a schedule, or a rule that `sunConditions` made, fires. Null for any other. */
export function timingOfAutomation(
    automation: Automation,
): Timing | SunTiming | null {
    if (automation.type === 'schedule') return automation.timing
    const [state, change, window] = automation.conditions ?? []
    if (
        state?.kind !== 'sensorEquals' ||
        change?.kind !== 'sensorChanged' ||
        window?.kind !== 'timeWindow'
    )
        return null
    return {
        kind: state.value ? 'dawn' : 'dusk',
        delaySec: change.delaySec,
        weekdays: window.weekdays,
    }
}
