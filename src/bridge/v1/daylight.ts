import type { Daylight, Position } from '../../domain/time/sun'
import type { V1Client } from './client'
import { fieldsOf, numberOf, type Fields } from './wire'

/** The bridge's built-in sensor that works out whether the sun is up. */
export function findDaylight(sensors: Fields): Daylight | null {
    const found = Object.entries(sensors).find(
        ([, sensor]) => fieldsOf(sensor).type === 'Daylight',
    )
    if (!found) return null

    const [sensorId, sensor] = found
    const config = fieldsOf(fieldsOf(sensor).config)
    return {
        sensorId,
        hasLocation: config.configured === true,
        isSwitchedOff: config.on === false,
        dawnOffsetMin: numberOf(config.sunriseoffset) ?? 0,
        duskOffsetMin: numberOf(config.sunsetoffset) ?? 0,
    }
}

// The sensor's offsets are left alone: every app's rules share them.
export function writeSunLocation(
    client: V1Client,
    { sensorId }: Daylight,
    { lat, lng }: Position,
): Promise<void> {
    return client.put(`/sensors/${sensorId}/config`, {
        lat: writeDegrees(lat) + (lat < 0 ? 'S' : 'N'),
        long: writeDegrees(lng) + (lng < 0 ? 'W' : 'E'),
    })
}

function writeDegrees(degrees: number): string {
    return Math.abs(degrees).toFixed(4).padStart(8, '0')
}
