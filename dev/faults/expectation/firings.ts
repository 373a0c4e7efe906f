import { TZDate } from '@date-fns/tz'
import { addDays } from 'date-fns/addDays'
import { format } from 'date-fns/format'
import { set } from 'date-fns/set'
import { getTimes } from 'suncalc'
import type { Alarm, Schedule } from '../../../src/domain/schedules/schedule'
import { MINUTE_MS } from '../../fake-bridge/simulation/wallClock'
import { POSITION, TIME_ZONE } from './expectation'

/** By default, the bridge's dawn is this long after sunrise, and its dusk before sunset. */
const SUN_OFFSET_MS = 30 * MINUTE_MS

export interface ExpectedFiring {
    startsAt: number
    /** Infinite if the lights stay on. */
    offAt: number
}

export function expectedFirings(
    schedule: Schedule,
    days: TZDate[],
): ExpectedFiring[] {
    const fadeMs = (schedule.fadeMin ?? 0) * MINUTE_MS
    if (schedule.kind !== 'alarm') {
        const at = Date.parse(
            schedule.kind === 'event' ? schedule.at : schedule.endsAt,
        )
        return [{ startsAt: at - fadeMs, offAt: Infinity }]
    }
    const firings = days.flatMap((day) => {
        const startsAt = startOn(day, schedule)
        if (startsAt === null) return []
        const offAt = offOn(day, schedule, startsAt)
        const isLight =
            startsAt >= sunOn(day, 'dawn') && startsAt < sunOn(day, 'dusk')
        return offAt <= startsAt || (schedule.onlyWhenDark && isLight)
            ? []
            : [{ startsAt, offAt }]
    })
    // An end that two firings share comes only once.
    return firings.map((firing, index) =>
        firing.offAt === firings[index + 1]?.offAt
            ? { ...firing, offAt: Infinity }
            : firing,
    )
}

/** A fade ends at an alarm's time, but starts at its dusk or dawn. */
function startOn(day: TZDate, alarm: Alarm): number | null {
    const { trigger, weekdays, fadeMin, pauses = [], exceptions = [] } = alarm
    const date = format(day, 'yyyy-MM-dd')
    const exception = exceptions.find((each) => each.date === date)
    const isItsDay =
        alarm.dates?.includes(date) ??
        weekdays.some((weekday) => weekday === day.getDay())
    if (!isItsDay) return null
    if (pauses.some(({ from, until }) => from <= date && date < until))
        return null

    if (exception) {
        const { movedTo } = exception
        return (
            movedTo &&
            timeOn(
                new TZDate(`${movedTo.date}T12:00Z`, TIME_ZONE),
                movedTo.time,
            ) -
                fadeMin * MINUTE_MS
        )
    }
    return trigger.kind === 'time'
        ? timeOn(day, trigger.time) - fadeMin * MINUTE_MS
        : sunOn(day, trigger.kind) + trigger.delayMin * MINUTE_MS
}

function offOn(
    day: TZDate,
    { trigger, end, action, fadeMin }: Alarm,
    startsAt: number,
): number {
    if (!end || action.kind === 'off') return Infinity
    if (end.kind === 'after')
        return startsAt + (fadeMin + end.minutes) * MINUTE_MS

    const usual =
        trigger.kind === 'time'
            ? trigger.time
            : { dawn: '02:59', dusk: '11:59' }[trigger.kind]
    if (end.kind === 'time') {
        const endDay = addDays(day, end.time > usual ? 0 : 1)
        // A moved firing can start before the end of the day before.
        const dayBefore = timeOn(addDays(endDay, -1), end.time)
        return dayBefore > startsAt ? dayBefore : timeOn(endDay, end.time)
    }
    const isEvening = trigger.kind === 'dusk' || usual >= '12:00'
    return sunOn(
        addDays(day, end.kind === 'dawn' && isEvening ? 1 : 0),
        end.kind,
    )
}

export function timeOn(day: TZDate, time: string): number {
    const [hours, minutes] = time.split(':').map(Number)
    return set(day, { hours, minutes }).getTime()
}

export function sunOn(day: TZDate, event: 'dawn' | 'dusk'): number {
    const { sunrise, sunset } = getTimes(day, POSITION.lat, POSITION.lng)
    return event === 'dawn'
        ? Number(sunrise) + SUN_OFFSET_MS
        : Number(sunset) - SUN_OFFSET_MS
}
