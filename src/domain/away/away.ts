import type { Selection } from '../lights/target'
import type { Pause } from '../schedules/schedule'
import {
    instantAtOrAfter,
    shiftDate,
    wallTimeAt,
    type Zone,
} from '../time/wallTime'

const EARLIEST_BEDTIME = '19:00'
const LATEST_BEDTIME = '02:00'
/** An evening lasts until this time of the next day. No change of clocks skips or repeats it. */
export const EVENING_ENDS = '04:30'

/**
 * The letters in the tags of its parts, in the order in which they are written: all that
 * switches off comes before what switches on.
 */
export const AWAY_PARTS = {
    gate: 'a',
    allOff: 'e',
    off: 'g',
    heartbeat: 'h',
    on: 'l',
}

/** Days on which nobody is at home. Both are included, and go by the bridge's clock. */
export interface Away {
    id: string
    /** False once the owner has ended it. */
    enabled: boolean
    firstDay: string
    lastDay: string
    /** "HH:MM". After midnight, it belongs to the evening before. */
    bedtime: string
    /** The rooms that should look lived in. */
    target: Selection
    pausedAlarmIds: string[]
    /** The days on whose evening the rooms stay dark. */
    skippedDays: string[]
}

export type AwayPhase = 'ahead' | 'on' | 'over'

export function isUsableBedtime(time: string): boolean {
    return time >= EARLIEST_BEDTIME || time <= LATEST_BEDTIME
}

/** The day whose evening is under way at an instant, or comes next. */
export function eveningDateAt(instant: number, zone: Zone): string {
    const { date, time } = wallTimeAt(instant, zone)
    return time < EVENING_ENDS ? shiftDate(date, -1) : date
}

export function awayPhase(
    away: Away | null,
    zone: Zone,
    now: number,
): AwayPhase {
    if (!away?.enabled || eveningDateAt(now, zone) > away.lastDay) return 'over'
    return wallTimeAt(now, zone).date < away.firstDay ? 'ahead' : 'on'
}

/** Without rooms, it only pauses alarms. */
export function hasRooms({ target }: Away): boolean {
    return target.groupIds.length + target.lightIds.length > 0
}

export function isAwayEvening(
    date: string,
    { enabled, firstDay, lastDay, skippedDays }: Away,
): boolean {
    return (
        enabled &&
        firstDay <= date &&
        date <= lastDay &&
        !skippedDays.includes(date)
    )
}

export function bedtimeOn(date: string, { bedtime }: Away, zone: Zone): number {
    return instantAtOrAfter(
        {
            date: shiftDate(date, bedtime < EVENING_ENDS ? 1 : 0),
            time: bedtime,
        },
        zone,
    )
}

/** By alarm id. */
export function awayPausesOf(away: Away | null): Record<string, Pause> {
    if (!away?.enabled) return {}
    const pause = { from: away.firstDay, until: shiftDate(away.lastDay, 1) }
    return Object.fromEntries(away.pausedAlarmIds.map((id) => [id, pause]))
}
