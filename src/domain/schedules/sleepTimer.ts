import { isEqual } from 'es-toolkit'
import type { Target } from '../lights/target'
import { SECOND } from '../time/time'
import { dueAt, MAX_TIMER_SEC, type Schedule, type Timer } from './schedule'

export const SLEEP_MINUTES = [5, 10, 20, 30, 60]
export const EXTENSION_MIN = 10
const MAX_SLEEP_FADE_MIN = 10

export interface SleepTimerLength {
    minutes: number
    fades: boolean
}

/** The bridge reports a light as off as soon as it starts to fade out, so only the last minutes fade. */
export function sleepFadeMin({ minutes, fades }: SleepTimerLength): number {
    return fades ? Math.min(MAX_SLEEP_FADE_MIN, Math.floor(minutes / 2)) : 0
}

export function isSleepTimer(schedule: Schedule): boolean {
    return schedule.kind === 'timer' && schedule.isSleepTimer === true
}

export function sleepTimersOf(target: Target, schedules: Schedule[]): Timer[] {
    return schedules
        .filter((schedule) => schedule.kind === 'timer')
        .filter(isSleepTimer)
        .filter(({ action }) => isEqual(action, { kind: 'off', target }))
}

export function extendedTimer(timer: Timer): Timer {
    const addedSec = Math.min(
        EXTENSION_MIN * 60,
        MAX_TIMER_SEC - timer.durationSec,
    )
    return {
        ...timer,
        durationSec: timer.durationSec + addedSec,
        endsAt: new Date(dueAt(timer) + addedSec * SECOND).toISOString(),
    }
}
