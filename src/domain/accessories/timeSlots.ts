import { difference, range, sortBy, uniqBy } from 'es-toolkit'
import { everyDay } from '../rules/conditions'
import type { Condition } from '../sync/resource'
import {
    minutesOf,
    secondOfDay,
    SECONDS_PER_DAY,
    secondsOf,
    timeAt,
} from '../time/time'
import { MORNING_TIME, type TimeSlot } from './setup'

const NIGHT_TIME = '23:00'
const LONGEST_WINDOW_SEC = 23 * 60 * 60

export function inTimeOrder<Slot extends TimeSlot>(slots: Slot[]): Slot[] {
    return sortBy(slots, [({ start }) => start])
}

export function hasDistinctStarts(slots: Pick<TimeSlot, 'start'>[]): boolean {
    return uniqBy(slots, ({ start }) => start).length === slots.length
}

/** Adds a copy of the last slot, at the next hour that is free. */
export function withAnotherSlot<Slot extends TimeSlot>(slots: Slot[]): Slot[] {
    const last = slots.at(-1)
    if (!last) return slots
    const starts = range(1, 24).map((hours) =>
        timeAt(minutesOf(last.start) + hours * 60),
    )
    const [start = last.start] = difference(
        starts,
        slots.map((slot) => slot.start),
    )
    return [...slots, { ...last, start }]
}

/** The slots with the conditions under which each applies. At any time, exactly one does. */
export function slotWindows<Slot extends TimeSlot>(
    slots: Slot[],
): { slot: Slot; conditions: Condition[] }[] {
    return inTimeOrder(slots).flatMap((slot, index, all) => {
        const next = all[(index + 1) % all.length] ?? slot
        if (next === slot) return [{ slot, conditions: [] }]

        const from = secondsOf(slot.start)
        const length = secondOfDay(secondsOf(next.start) - from)
        const middle = from + SECONDS_PER_DAY / 2
        const windows =
            length > LONGEST_WINDOW_SEC
                ? [everyDay(from, middle), everyDay(middle, from + length)]
                : [everyDay(from, from + length)]
        return windows.map((each) => ({ slot, conditions: [each] }))
    })
}

/** The first of these presets by day, and the last at night. */
export function dayAndNight(presetIds: string[]): [TimeSlot, TimeSlot] {
    return [
        { start: MORNING_TIME, presetId: presetIds[0] ?? null },
        { start: NIGHT_TIME, presetId: presetIds.at(-1) ?? null },
    ]
}
