import type { LightAction } from './target'
import type { Weekday } from './time'

export const MAX_FADE_MIN = 30
export const MAX_SUN_DELAY_MIN = 180

export type AlarmTrigger =
    /** "HH:MM" on the home's clock. */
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
    /** ISO instant. */
    endsAt: string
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
