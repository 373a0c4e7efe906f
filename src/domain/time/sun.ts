import { getTimes } from 'suncalc'
import { MINUTE, parseInstant } from './time'
import { offsetMinAt, shiftDate, wallTimeAt, type Zone } from './wallTime'

export interface Position {
    lat: number
    lng: number
}

export type SunEvent = 'dusk' | 'dawn'

/** How the bridge tells day from night. */
export interface Daylight {
    sensorId: string
    /** A location can be written to the bridge, but not read back. */
    hasLocation: boolean
    /** Any app can switch the sensor off. The bridge then sees neither dusk nor dawn. */
    isSwitchedOff: boolean
    /** How long after sunrise the bridge calls it dawn. */
    dawnOffsetMin: number
    /** How long after sunset the bridge calls it dusk; usually negative. */
    duskOffsetMin: number
}

export interface Sky {
    position: Position
    daylight: Daylight
}

/** When the bridge will see dusk or dawn on a date. Null in polar days and nights. */
export function sunEventAt(
    event: SunEvent,
    date: string,
    { position, daylight }: Sky,
    zone: Zone,
): number | null {
    const utcNoon = parseInstant(`${date}T12:00Z`)
    const noon = utcNoon - offsetMinAt(utcNoon, zone) * MINUTE
    const { sunrise, sunset } = getTimes(
        new Date(noon),
        position.lat,
        position.lng,
    )
    if (sunrise === null || sunset === null) return null

    return event === 'dawn'
        ? sunrise.getTime() + daylight.dawnOffsetMin * MINUTE
        : sunset.getTime() + daylight.duskOffsetMin * MINUTE
}

/** Whether the bridge calls it day at an instant. Unlike `isDark`, this goes by its offsets. */
export function isDaylightAt(instant: number, sky: Sky, zone: Zone): boolean {
    const { date } = wallTimeAt(instant, zone)
    const last = (event: SunEvent): number =>
        Math.max(
            ...[shiftDate(date, -1), date]
                .flatMap((each) => sunEventAt(event, each, sky, zone) ?? [])
                .filter((at) => at <= instant),
        )
    const [dawn, dusk] = [last('dawn'), last('dusk')]
    // In polar days and nights there is neither.
    return dawn === dusk ? !isDark(instant, sky.position) : dawn > dusk
}

export function isDark(instant: number, { lat, lng }: Position): boolean {
    const { sunrise, sunset, alwaysDown } = getTimes(
        new Date(instant),
        lat,
        lng,
    )
    if (sunrise === null || sunset === null) return alwaysDown === true
    return instant < sunrise.getTime() || instant >= sunset.getTime()
}
