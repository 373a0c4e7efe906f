import { differenceBy, minBy, range, sortBy } from 'es-toolkit'
import type { Schedule } from '../schedules/schedule'
import { DAY } from '../time/time'
import {
    instantAtOrAfter,
    shiftDate,
    wallTimeAt,
    type Zone,
} from '../time/wallTime'
import { foreignEntries, officialEntries } from './foreignEntries'
import { awayEntry, scheduleEntries } from './ownEntries'
import { canSkip, entryKey, liesBetween, type PlanEntry } from './planEntry'
import type { PlanInput } from './planInput'

export const PLAN_DAYS_BACK = 2
export const PLAN_DAYS_AHEAD = 7

/** A day of the bridge's clock. It has 23 or 25 hours when the clocks change. */
export interface PlanDay {
    date: string
    from: number
    until: number
}

export function planDay(date: string, zone: Zone): PlanDay {
    const startOf = (day: string): number =>
        instantAtOrAfter({ date: day, time: '00:00' }, zone)
    return { date, from: startOf(date), until: startOf(shiftDate(date, 1)) }
}

/** All that the bridge does to the lights between two instants, in order of time. */
export function planBetween(
    input: PlanInput,
    from: number,
    until: number,
): PlanEntry[] {
    const firstDate = wallTimeAt(from, input.calendar.zone).date
    const dates = range(-1, Math.ceil((until - from) / DAY) + 2).map((days) =>
        shiftDate(firstDate, days),
    )
    const entries = [
        ...input.schedules.flatMap((held) =>
            scheduleEntries(held, input, from, until),
        ),
        ...dates.flatMap((date) => awayEntry(date, input) ?? []),
        ...input.foreign.flatMap((each) => foreignEntries(each, input, dates)),
        ...input.official.flatMap((each) =>
            officialEntries(each, input, dates),
        ),
    ]
    return sortBy(
        entries.filter((entry) => liesBetween(entry, from, until)),
        ['startsAt'],
    )
}

/** The plan for the days that can be shown, and one more in which their lights may go off. */
export function planAroundNow(input: PlanInput): PlanEntry[] {
    const { zone } = input.calendar
    const today = wallTimeAt(input.now, zone).date
    return planBetween(
        input,
        planDay(shiftDate(today, -PLAN_DAYS_BACK), zone).from,
        planDay(shiftDate(today, PLAN_DAYS_AHEAD + 1), zone).until,
    )
}

/** What would still come on a day, had the owner not skipped it. */
export function skippedOn(
    { from, until }: PlanDay,
    input: PlanInput,
): PlanEntry[] {
    const { schedules, away, now } = input
    const unskipped: PlanInput = {
        ...input,
        schedules: schedules.map((held) => ({
            ...held,
            variant: {
                ...held.variant,
                schedule: withoutSkips(held.variant.schedule),
            },
        })),
        away: away && { ...away, away: { ...away.away, skippedDays: [] } },
    }
    return differenceBy(
        planBetween(unskipped, from, until),
        planBetween(input, from, until),
        entryKey,
    ).filter((entry) => canSkip(entry, Math.max(now, from)))
}

function withoutSkips(schedule: Schedule): Schedule {
    if (schedule.kind !== 'alarm') return schedule
    return {
        ...schedule,
        exceptions: schedule.exceptions?.filter(({ movedTo }) => movedTo),
    }
}

export interface NextChange {
    entry: PlanEntry
    at: number
    isEnd: boolean
}

/** The first of these entries' times and ends that is still to come. */
export function nextChange(
    plan: PlanEntry[],
    now: number,
): NextChange | undefined {
    const changes = plan.flatMap((entry) => [
        { entry, at: entry.at, isEnd: false },
        ...(entry.endsAt === null
            ? []
            : [{ entry, at: entry.endsAt, isEnd: true }]),
    ])
    return minBy(
        changes.filter(({ at }) => at > now),
        ({ at }) => at,
    )
}
