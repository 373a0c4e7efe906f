import type { LightAction } from '../lights/target'
import { minutesOf, parseInstant, type Weekday } from '../time/time'

export const MAX_FADE_MIN = 30
export const MAX_SUN_DELAY_MIN = 120
export const MIN_TIMER_SEC = 60
export const MAX_TIMER_SEC = 24 * 60 * 60

export type AlarmTrigger =
    /** "HH:MM" on the bridge's clock. */
    { kind: 'time'; time: string } | { kind: 'dusk' | 'dawn'; delayMin: number }

export interface Alarm {
    kind: 'alarm'
    id: string
    enabled: boolean
    action: LightAction
    trigger: AlarmTrigger
    weekdays: Weekday[]
    fadeMin: number
}

export interface Timer {
    kind: 'timer'
    id: string
    /** False once cancelled. */
    enabled: boolean
    action: LightAction
    durationSec: number
    /** ISO instant, on the phone's clock. */
    endsAt: string
    /** Started from a room or a light, and forgotten once it is over. */
    isSleepTimer?: boolean
}

export interface OneOffEvent {
    kind: 'event'
    id: string
    enabled: boolean
    action: LightAction
    /** ISO instant. */
    at: string
}

/** What the owner asked for. Whether the bridge holds it is recorded apart. */
export type Schedule = Alarm | Timer | OneOffEvent

/** The instant for which a timer or an event is set. An alarm is never over, so its is infinite. */
export function dueAt(schedule: Schedule): number {
    if (schedule.kind === 'alarm') return Infinity
    return parseInstant(
        schedule.kind === 'timer' ? schedule.endsAt : schedule.at,
    )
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
