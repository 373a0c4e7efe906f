import fc from 'fast-check'
import type { LightAction } from '../domain/presets/action'
import { hasUsableEnd } from '../domain/schedules/end'
import type { AlarmEnd, AlarmTrigger } from '../domain/schedules/schedule'
import { timeAt, WEEKDAYS } from '../domain/time/time'
import { shiftDate, sortedDates } from '../domain/time/wallTime'
import {
    anyAction,
    anyDate,
    anyInstant,
    anyName,
    anyTime,
    anyWeekdays,
    record,
    whole,
} from './arbitraries'
import { atTime } from './schedules'

const trigger = fc.oneof<fc.Arbitrary<AlarmTrigger>[]>(
    record({ kind: fc.constant('time'), time: anyTime }),
    record({ kind: fc.constantFrom('dusk', 'dawn'), delayMin: whole(0, 120) }),
)

const end = fc.oneof<fc.Arbitrary<AlarmEnd>[]>(
    record({ kind: fc.constant('after'), minutes: whole(1, 720) }),
    record({ kind: fc.constant('time'), time: anyTime }),
    record({ kind: fc.constantFrom('dusk', 'dawn') }),
)

export const anyAlarm = record({
    kind: fc.constant('alarm' as const),
    enabled: fc.boolean(),
    action: anyAction,
    trigger,
    weekdays: anyWeekdays,
    fadeMin: whole(0, 30),
    name: anyName,
    isSunrise: fc.boolean(),
    end,
    onlyWhenDark: fc.boolean(),
    dates: fc.array(anyDate, { maxLength: 3 }).map(sortedDates),
    exceptions: fc.uniqueArray(
        record({
            date: anyDate,
            movedTo: fc.option(record({ date: anyDate, time: anyTime })),
        }),
        {
            maxLength: 2,
            selector: (exception) => exception.date,
        },
    ),
    pauses: fc.array(record({ from: anyDate, until: anyDate }), {
        maxLength: 2,
    }),
}).filter(hasUsableEnd)

export const anyEvent = record({
    kind: fc.constant('event' as const),
    enabled: fc.boolean(),
    action: anyAction,
    at: anyInstant,
    name: anyName,
    fadeMin: whole(0, 30),
    isSunrise: fc.boolean(),
})

// Half of the times lie in the hours around a change of clocks.
const anyTimeOrNight = fc.oneof(anyTime, whole(60, 240).map(timeAt))

/** Any settings of an alarm whose dates, skips and pauses lie on these days. */
export function anyAlarmFrom(dates: string[], actions: LightAction[]) {
    const anyLaterDate = fc.constantFrom(...dates.slice(1))
    return fc
        .record({
            action: fc.constantFrom(...actions),
            trigger: fc.oneof(
                {
                    weight: 3,
                    arbitrary: anyTimeOrNight.map(
                        (time) => atTime(time).trigger,
                    ),
                },
                fc.record({
                    kind: fc.constantFrom('dusk', 'dawn'),
                    delayMin: fc.nat(90),
                }),
            ),
            weekdays: fc.subarray([...WEEKDAYS], { minLength: 3 }),
            dates: fc.option(fc.subarray(dates, { minLength: 1 }), {
                nil: undefined,
                freq: 2,
            }),
            fadeMin: fc.constantFrom(0, 10, 30),
            isSunrise: fc.boolean(),
            onlyWhenDark: fc.constantFrom(false, false, true),
            end: fc.oneof<fc.Arbitrary<AlarmEnd | undefined>[]>(
                fc.constantFrom(undefined, { kind: 'dawn' }, { kind: 'dusk' }),
                fc
                    .integer({ min: 5, max: 300 })
                    .map((minutes) => ({ kind: 'after', minutes })),
                anyTimeOrNight.map((time) => ({ kind: 'time', time })),
            ),
            exceptions: fc.array(
                anyLaterDate.map((date) => ({ date, movedTo: null })),
                { maxLength: 1 },
            ),
            pauses: fc.array(
                anyLaterDate.map((from) => ({
                    from,
                    until: shiftDate(from, 2),
                })),
                { maxLength: 1 },
            ),
        })
        .filter(hasUsableEnd)
}
