import { sortBy } from 'es-toolkit'
import { getTimes } from 'suncalc'
import type { WireSensor } from '../wire'
import { bridgeTime, type Model } from './model'
import { setSensorState } from './sensor'
import { DAY_MS, MINUTE_MS } from './wallClock'

type Place = [latitude: number, longitude: number]

interface SunEvent {
    at: number
    daylight: boolean
}

/** The built-in sensor, before it is given a location. */
export function newDaylightSensor(): WireSensor {
    return {
        name: 'Daylight',
        type: 'Daylight',
        modelid: 'PHDL00',
        state: { daylight: null, lastupdated: 'none' },
        config: {
            on: true,
            configured: false,
            sunriseoffset: 30,
            sunsetoffset: -30,
        },
    }
}

function degrees(text: string): number {
    return Number.parseFloat(text) * (/[SW]$/.test(text) ? -1 : 1)
}

function sunEvent(
    time: Date | null,
    offsetMinutes: number,
    daylight: boolean,
): SunEvent[] {
    if (!time) return []
    return [{ at: time.getTime() + offsetMinutes * MINUTE_MS, daylight }]
}

function sunEventsAround(
    now: number,
    place: Place,
    sensor: WireSensor,
): SunEvent[] {
    const { sunriseoffset = 0, sunsetoffset = 0 } = sensor.config
    const sunEvents = [-1, 0, 1].flatMap((day) => {
        const sun = getTimes(new Date(now + day * DAY_MS), ...place)
        return [
            ...sunEvent(sun.sunrise, sunriseoffset, true),
            ...sunEvent(sun.sunset, sunsetoffset, false),
        ]
    })
    return sortBy(sunEvents, ['at'])
}

/** Sets the Daylight sensor by the sun, now and at each dusk and dawn. */
export function followSun(model: Model, id: string, sensor: WireSensor): void {
    const key = `/sensors/${id}`
    model.events.cancel(key)
    const { lat, long } = model.location
    if (!lat || !long || sensor.config.on === false) return
    const now = bridgeTime(model)
    const place: Place = [degrees(lat), degrees(long)]
    const sunEvents = sunEventsAround(now, place, sensor)

    // A polar day or night has neither sunrise nor sunset.
    const daylight =
        sunEvents.findLast(({ at }) => at <= now)?.daylight ??
        getTimes(new Date(now - DAY_MS), ...place).alwaysUp === true
    const nextAt = sunEvents.find(({ at }) => at > now)?.at ?? now + DAY_MS / 2
    model.events.add(nextAt - model.clockSkewMs, key, () => {
        followSun(model, id, sensor)
    })

    if (sensor.state.daylight !== daylight) {
        setSensorState(model, id, { daylight })
    }
}
