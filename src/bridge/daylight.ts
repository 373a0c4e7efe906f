import type { Daylight, Position } from '../domain/sun'
import type { BridgeClient } from './client'
import { fieldsOf, numberOf } from './wire'

/** The bridge's built-in sensor that works out whether the sun is up. */
export async function readDaylight(
    client: BridgeClient,
): Promise<Daylight | null> {
    const sensors = Object.entries(await client.get('/sensors'))
    const found = sensors.find(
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

export function switchDaylightOn(
    client: BridgeClient,
    { sensorId }: Daylight,
): Promise<void> {
    return client.put(`/sensors/${sensorId}/config`, { on: true })
}

// The sensor's offsets are left alone: every app's rules share them.
export function writeSunLocation(
    client: BridgeClient,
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
