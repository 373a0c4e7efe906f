import type { LightAction } from '../presets/action'
import { minutesOf, parseInstant, SECOND, type Weekday } from '../time/time'
import { weekdayOf, type WallTime } from '../time/wallTime'

export const MAX_FADE_MIN = 30
export const MAX_SUN_DELAY_MIN = 120
export const MAX_END_AFTER_MIN = 12 * 60
export const MIN_TIMER_SEC = 60
export const MAX_TIMER_SEC = 24 * 60 * 60

export type AlarmTrigger =
    /** "HH:MM" on the bridge's clock. */
    { kind: 'time'; time: string } | { kind: 'dusk' | 'dawn'; delayMin: number }

/** When the lights that an alarm lit go off again. `minutes` count from the end of its fade. */
export type AlarmEnd =
    | { kind: 'after'; minutes: number }
    | { kind: 'time'; time: string }
    | { kind: 'dusk' | 'dawn' }

/** One day on which an alarm is skipped, or fires at another time. */
export interface AlarmException {
    /** "2027-03-01" on the bridge's clock. */
    date: string
    /** Null for a skip. */
    movedTo: WallTime | null
}

/** The days on which an alarm does not fire: from one date up to, but without, another. */
export interface Pause {
    from: string
    until: string
}

interface ScheduleBase {
    id: string
    /** For a timer, false once it is cancelled. */
    enabled: boolean
    action: LightAction
    name?: string
    fadeMin?: number
    /** The fade passes from deep red through amber. */
    isSunrise?: boolean
}

export interface Alarm extends ScheduleBase {
    kind: 'alarm'
    trigger: AlarmTrigger
    weekdays: Weekday[]
    /** Shift days, in order. If set, these take the place of the weekdays. */
    dates?: string[]
    fadeMin: number
    end?: AlarmEnd
    onlyWhenDark?: boolean
    exceptions?: AlarmException[]
    pauses?: Pause[]
}

export interface Timer extends ScheduleBase {
    kind: 'timer'
    durationSec: number
    /** ISO instant, on the phone's clock. */
    endsAt: string
    /** Started from a room or a light, and forgotten once it is over. */
    isSleepTimer?: boolean
}

export interface OneOffEvent extends ScheduleBase {
    kind: 'event'
    /** ISO instant. */
    at: string
}

/** What the owner asked for. Whether the bridge holds it is recorded apart. */
export type Schedule = Alarm | Timer | OneOffEvent

export type DatedAlarm = Alarm & { dates: string[] }

export function hasDates(schedule: Schedule): schedule is DatedAlarm {
    return schedule.kind === 'alarm' && schedule.dates !== undefined
}

/** Whether an alarm is set for a day, whatever its skips and pauses. */
export function isAlarmDay(date: string, { dates, weekdays }: Alarm): boolean {
    return dates ? dates.includes(date) : weekdays.includes(weekdayOf(date))
}

/** The instant for which a timer or an event is set. An alarm is never over, so its is infinite. */
export function dueAt(schedule: Schedule): number {
    if (schedule.kind === 'alarm') return Infinity
    return parseInstant(
        schedule.kind === 'timer' ? schedule.endsAt : schedule.at,
    )
}

/** Those that are switched on, and not over. */
export function upcomingSchedules(
    schedules: Schedule[],
    now: number,
): Schedule[] {
    return schedules.filter(
        (schedule) => schedule.enabled && dueAt(schedule) > now,
    )
}

export type TimerSettings = Omit<Timer, 'kind' | 'enabled' | 'endsAt'>

export function timerStartedAt(
    settings: TimerSettings,
    instant: number,
): Timer {
    const endsAt = new Date(
        instant + settings.durationSec * SECOND,
    ).toISOString()
    return { ...settings, kind: 'timer', enabled: true, endsAt }
}

/** Stands in for the time of an alarm that follows the sun. */
const NOMINAL_TIMES = { dawn: '06:00', dusk: '18:00' }

export function nominalTime(trigger: AlarmTrigger): string {
    return trigger.kind === 'time' ? trigger.time : NOMINAL_TIMES[trigger.kind]
}

/** Orders schedules of one kind. Timers go by length, so that starting one does not move it. */
export function listOrder(schedule: Schedule): number {
    if (schedule.kind === 'alarm')
        return minutesOf(nominalTime(schedule.trigger))
    return schedule.kind === 'timer'
        ? schedule.durationSec
        : parseInstant(schedule.at)
}
