import { isEqual } from 'es-toolkit'
import type { SunEvent } from '../time/sun'
import { minutesOf, timeAt } from '../time/time'
import type { Alarm, AlarmEnd, AlarmTrigger, Schedule } from './schedule'

const NOON = '12:00'
/** After dusk or dawn, an end before this time of day means the next day's. */
const NEXT_DAY_BEFORE = { dusk: NOON, dawn: '03:00' }

/** Only an alarm that lights something has an end. */
export function endOf(schedule: Schedule): AlarmEnd | undefined {
    return schedule.kind === 'alarm' && schedule.action.kind === 'preset'
        ? schedule.end
        : undefined
}

export function hasEndRule(schedule: Schedule): boolean {
    const end = endOf(schedule)
    return end !== undefined && end.kind !== 'after'
}

export function endsNextDay(trigger: AlarmTrigger, endTime: string): boolean {
    return trigger.kind === 'time'
        ? endTime <= trigger.time
        : endTime < NEXT_DAY_BEFORE[trigger.kind]
}

/** False for an end that would always fall on the alarm's start, or into its fade. */
export function hasUsableEnd({
    trigger,
    end,
    fadeMin,
}: Pick<Alarm, 'trigger' | 'end' | 'fadeMin'>): boolean {
    if (end?.kind !== 'time' || trigger.kind !== 'time')
        return end?.kind !== trigger.kind
    const gap = timeAt(minutesOf(trigger.time) - minutesOf(end.time))
    return minutesOf(gap) > fadeMin
}

/**
 * Whether it must be dark (false) or light (true) for an alarm at a time of day to
 * start. "06:00 to dawn" needs the dark, since it would otherwise start after its end.
 */
export function requiredDaylight(schedule: Schedule): boolean[] {
    if (schedule.kind !== 'alarm') return []
    const { trigger, onlyWhenDark = false } = schedule
    if (trigger.kind !== 'time') return []

    const endKind = endOf(schedule)?.kind
    const isMorning = trigger.time < NOON
    return [
        ...(onlyWhenDark || (endKind === 'dawn' && isMorning) ? [false] : []),
        ...(endKind === 'dusk' && !isMorning ? [true] : []),
    ]
}

/** Whether a fade-in that began in the dark must go on if dawn comes in its first seconds. */
export function needsDarknessRule(schedule: Schedule): boolean {
    const { action, fadeMin = 0 } = schedule
    return (
        action.kind === 'preset' &&
        fadeMin > 0 &&
        isEqual(requiredDaylight(schedule), [false]) &&
        endOf(schedule)?.kind !== 'dawn'
    )
}

export function followsSun(schedule: Schedule): boolean {
    return schedule.kind === 'alarm' && sunEventsOf(schedule).length > 0
}

/** Which of dawn and dusk an alarm depends on. */
export function sunEventsOf({
    trigger,
    end,
    onlyWhenDark = false,
}: Pick<Alarm, 'trigger' | 'end' | 'onlyWhenDark'>): SunEvent[] {
    const events: SunEvent[] = ['dawn', 'dusk']
    return events.filter(
        (event) =>
            onlyWhenDark || trigger.kind === event || end?.kind === event,
    )
}
