import { isEqual } from 'es-toolkit'
import { reference } from '../v2/ids'
import type { Body, WireSensor } from '../wire'
import type { Model } from './model'
import { deleteResource } from './resources'

/** What the sensors of one device share. Null for a sensor with no radio. */
export function radioAddressOf({ type, uniqueid }: WireSensor): string | null {
    return /^Z(LL|GP)/.test(type) ? (uniqueid?.slice(0, 23) ?? null) : null
}

/** A sensor takes its device's other sensors with it, and what the official app set up for it. */
export function deleteDevice(model: Model, sensor: WireSensor): void {
    const address = radioAddressOf(sensor) ?? ''
    for (const [id, each] of model.sensors) {
        if (each === sensor || radioAddressOf(each) === address)
            deleteResource(model, 'sensors', id)
    }
    const kept = Object.entries(model.v2.behaviors).filter(
        ([, { configuration }]) => !isForDevice(configuration, address),
    )
    model.v2.behaviors = Object.fromEntries(kept)
}

export function isForDevice(
    { device, source }: Body,
    address: string,
): boolean {
    return isEqual(device ?? source, reference('device', address))
}
