import { whenSunChanges } from '../rules/conditions'
import type { Automation, Condition } from '../sync/resource'
import type { Timing } from '../sync/timing'
import type { SunEvent } from '../time/sun'
import {
    HOUR,
    SECOND,
    SECONDS_PER_DAY,
    secondsOf,
    WEEKDAYS,
    type Weekday,
} from '../time/time'
import { endsNextDay } from './end'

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
    dusk: { fromSec: 9 * HOUR_SEC, toSec: SECONDS_PER_DAY + 8 * HOUR_SEC },
}

export function isSunTiming(timing: Timing | SunTiming): timing is SunTiming {
    return timing.kind === 'dusk' || timing.kind === 'dawn'
}

/** The conditions of a rule that fires at dusk or dawn, but not once `endTime` has come. */
export function sunConditions(
    { kind, weekdays, delaySec }: SunTiming,
    sensorId: string,
    endTime?: string,
): Condition[] {
    const { fromSec } = WINDOWS[kind]
    const endSec =
        endTime === undefined ? Infinity : secondsUntil(endTime, kind)
    return [
        ...whenSunChanges(kind, sensorId, delaySec),
        {
            kind: 'timeWindow',
            weekdays: WEEKDAYS.filter((weekday) => weekdays.includes(weekday)),
            fromSec,
            toSec: Math.min(WINDOWS[kind].toSec, endSec) % SECONDS_PER_DAY,
        },
    ]
}

/** From the midnight that begins the alarm's day. */
function secondsUntil(endTime: string, kind: SunEvent): number {
    const isNextDay = endsNextDay({ kind, delayMin: 0 }, endTime)
    return secondsOf(endTime) + (isNextDay ? SECONDS_PER_DAY : 0)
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
