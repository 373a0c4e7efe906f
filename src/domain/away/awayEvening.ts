import type { Layout } from '../lights/home'
import type { LightInfo } from '../lights/light'
import type { Calendar } from '../schedules/firing'
import { isDaylightAt, sunEventAt } from '../time/sun'
import { SECOND } from '../time/time'
import { instantAtOrAfter } from '../time/wallTime'
import { bedtimeOn, isAwayEvening, type Away } from './away'
import {
    awayRooms,
    EVENING_STARTS,
    lastOnSec,
    ON_RANDOM_SEC,
} from './awayRooms'

/** When a room is lit. The bridge's random offsets move both times. */
export interface RoomEvening {
    lights: LightInfo[]
    onAt: number
    offAt: number
}

/**
 * The rooms that can come on in the evening of a day, if the bridge has held Away since
 * `heldSince`. Empty where it gets dark too late, or the phone does not know when.
 */
export function awayEvening(
    date: string,
    away: Away,
    layout: Layout,
    { zone, sky }: Calendar,
    heldSince = 0,
): RoomEvening[] {
    if (sky === null || !isAwayEvening(date, away)) return []

    const earliest = instantAtOrAfter({ date, time: EVENING_STARTS }, zone)
    const darkAt = isDaylightAt(earliest, sky, zone)
        ? sunEventAt('dusk', date, sky, zone)
        : earliest
    if (darkAt === null) return []

    const bedtime = bedtimeOn(date, away, zone)
    return awayRooms(away, layout, sky.daylight).flatMap((room) => {
        const usualOnAt = Math.max(darkAt, heldSince) + room.onAfterSec * SECOND
        const lastOnAt = bedtime + lastOnSec(room) * SECOND
        if (usualOnAt - ON_RANDOM_SEC * SECOND >= lastOnAt) return []
        return [
            {
                lights: room.lights,
                onAt: Math.min(usualOnAt, lastOnAt),
                offAt: bedtime + room.offAfterSec * SECOND,
            },
        ]
    })
}

/** Whether it is known to get dark too late for any room, on the first evening or the last. */
export function isBedtimeTooEarly(
    away: Away,
    layout: Layout,
    calendar: Calendar,
): boolean {
    const everyEvening = { ...away, skippedDays: [] }
    return (
        calendar.sky !== null &&
        awayRooms(away, layout, null).length > 0 &&
        [away.firstDay, away.lastDay].some(
            (date) =>
                isAwayEvening(date, everyEvening) &&
                awayEvening(date, everyEvening, layout, calendar).length === 0,
        )
    )
}
