import { TIMER_PART } from '../sync/tag'
import type { Zone } from '../time/wallTime'

/**
 * The letters in the tags of a schedule's parts, besides those in sync/tag.ts. Schedules
 * and rules are written in the order of their tags, so each may rely on those before it.
 */
export const PARTS = {
    gate: 'a',
    colors: 'c',
    plugs: 'e',
    /** The fade of a timer or an event, whose main part is what happens at its time. */
    fade: 'f',
    end: 'g',
    darkness: 'h',
    singleStart: 'k',
    start: 's',
    /** One of an alarm's shift days. */
    date: 'w',
}

export const TIMERS = {
    colors: `${TIMER_PART}1`,
    plugs: `${TIMER_PART}2`,
    end: `${TIMER_PART}3`,
}

export interface PlanContext {
    zone: Zone
    daylightId: string
    /** What lies before this instant is over, and needs nothing on the bridge. */
    plannedAt: number
    /** So many alarms fade that each must make do with fewer rules. */
    savesRules: boolean
}
