import { WEEKDAYS, type Weekday } from '../time/time'
import type { Alarm, AlarmTrigger } from './schedule'

export const STARTING_POINT_IDS = [
    'wakeUp',
    'goToSleep',
    'outdoor',
    'blank',
] as const
export type StartingPointId = (typeof STARTING_POINT_IDS)[number]

export const MORNING: AlarmTrigger = { kind: 'time', time: '07:00' }
const WORKING_DAYS: Weekday[] = [1, 2, 3, 4, 5]

/** What a new alarm is filled in with. The light is always the owner's choice. */
export const STARTING_POINTS: Record<
    StartingPointId,
    Omit<Alarm, 'kind' | 'id' | 'enabled' | 'action'>
> = {
    wakeUp: {
        trigger: MORNING,
        weekdays: WORKING_DAYS,
        fadeMin: 30,
        isSunrise: true,
    },
    goToSleep: {
        trigger: { kind: 'time', time: '23:00' },
        weekdays: [...WEEKDAYS],
        fadeMin: 15,
    },
    outdoor: {
        trigger: { kind: 'dusk', delayMin: 0 },
        weekdays: [...WEEKDAYS],
        fadeMin: 0,
        end: { kind: 'time', time: '23:00' },
    },
    blank: { trigger: MORNING, weekdays: WORKING_DAYS, fadeMin: 0 },
}
