import { difference, sortBy } from 'es-toolkit'
import { findGroup, type Layout } from '../lights/home'
import {
    pickLights,
    type LightChange,
    type LightChanges,
    type LightInfo,
} from '../lights/light'
import { fitEach } from '../lights/lightChange'
import { MIN_TIMER_SEC } from '../schedules/schedule'
import type { Daylight } from '../time/sun'
import { SECOND } from '../time/time'
import { instantAtOrAfter, type Zone } from '../time/wallTime'
import { bedtimeOn, eveningDateAt, isAwayEvening, type Away } from './away'

// No source tells whether a bridge adds its random offset or may also subtract it. So each
// time here is right for both.

/** A warm white, as of a room in use. */
export const AWAY_LOOK: LightChange = { on: true, bri: 200, ct: 370 }
/** However early it gets dark, the evening starts no sooner. */
export const EVENING_STARTS = '16:00'
export const ON_RANDOM_SEC = 15 * 60
export const OFF_RANDOM_SEC = 20 * 60
/** This long after bedtime all the rooms go off again, in case the bridge missed one. */
export const SECOND_OFF_SEC = 90 * 60

/** The rooms' usual times are spread over this long. */
const ON_SPREAD_SEC = 15 * 60
const OFF_SPREAD_SEC = 20 * 60
const MIN_LIT_SEC = 5 * 60

/** Lights that come on and go off together. Its times are without the random offsets. */
export interface AwayRoom {
    lights: LightInfo[]
    /** From the start of the evening. */
    onAfterSec: number
    /** From bedtime. */
    offAfterSec: number
}

/** Bedrooms come last. Lights that were chosen without their room count as one more room. */
export function awayRooms(
    { target }: Away,
    layout: Layout,
    daylight: Daylight | null,
): AwayRoom[] {
    const groups = sortBy(
        target.groupIds.flatMap((id) => findGroup(layout, id) ?? []),
        [({ roomClass }) => roomClass === 'Bedroom'],
    )
    const lightLists = [...groups, target]
        .map(({ lightIds }, index, all) =>
            difference(
                lightIds,
                all.slice(0, index).flatMap((earlier) => earlier.lightIds),
            ),
        )
        .map((lightIds) => lightsForAway(lightIds, layout))
        .filter((lights) => lights.length > 0)

    // The bridge's dusk usually comes before sunset, when it is still light.
    const untilSunsetSec = Math.max(0, -(daylight?.duskOffsetMin ?? 0)) * 60
    return lightLists.map((lights, index) => {
        const share = (index + 0.5) / lightLists.length
        return {
            lights,
            onAfterSec:
                Math.max(untilSunsetSec, MIN_TIMER_SEC) +
                ON_RANDOM_SEC +
                Math.round(share * ON_SPREAD_SEC),
            offAfterSec: Math.round((share - 0.5) * OFF_SPREAD_SEC),
        }
    })
}

/** Plugs may power anything, and the lights that All off spares must stay as they are. */
export function lightsForAway(
    lightIds: string[],
    { lights, exemptLightIds = [] }: Layout,
): LightInfo[] {
    return pickLights(lights, difference(lightIds, exemptLightIds)).filter(
        ({ abilities }) => abilities.dims,
    )
}

/** From bedtime. Any later, the room could come on after it has gone off. */
export function lastOnSec({ offAfterSec }: AwayRoom): number {
    return offAfterSec - OFF_RANDOM_SEC - MIN_LIT_SEC
}

export function awayOnChanges(lights: LightInfo[]): LightChanges {
    return fitEach(lights, () => AWAY_LOOK)
}

export function awayOffChanges(lights: LightInfo[]): LightChanges {
    return fitEach(lights, () => ({ on: false }))
}

/**
 * The lights that `before` may have lit this evening, and that `after` is not certain to
 * switch off at bedtime.
 */
export function lightIdsLeftOn(
    before: Away,
    after: Away,
    layout: Layout,
    zone: Zone,
    now: number,
): string[] {
    const date = eveningDateAt(now, zone)
    function lightIdsUntil(away: Away, afterBedtimeSec: number): string[] {
        const isUnderWay =
            isAwayEvening(date, away) &&
            now < bedtimeOn(date, away, zone) + afterBedtimeSec * SECOND
        return isUnderWay
            ? awayRooms(away, layout, null).flatMap(({ lights }) =>
                  lights.map(({ id }) => id),
              )
            : []
    }

    if (now < instantAtOrAfter({ date, time: EVENING_STARTS }, zone)) return []
    const certainUntilSec =
        before.bedtime === after.bedtime
            ? SECOND_OFF_SEC
            : -OFF_SPREAD_SEC / 2 - OFF_RANDOM_SEC
    return difference(
        lightIdsUntil(before, SECOND_OFF_SEC),
        lightIdsUntil(after, certainUntilSec),
    )
}
