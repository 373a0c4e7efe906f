import type { BridgeSensor, DesiredSensor } from '../../domain/sync/resource'
import { findTag } from '../../domain/sync/tag'
import type { V1Client } from './client'
import { asRuleRefusal } from './rules'
import { fieldsOf, textOf, type Fields } from './wire'

export function readSensor(id: string, sensor: Fields): BridgeSensor {
    const uniqueId = textOf(sensor.uniqueid) ?? ''
    const [, version = ''] = uniqueId.split('-')
    return {
        type: 'sensor',
        id,
        name: textOf(sensor.name) ?? `#${id}`,
        tag: findTag(uniqueId),
        version,
        enabled: fieldsOf(sensor.config).on !== false,
        // A sensor belongs to no credential, so it works under any.
        hasOurCredential: true,
    }
}

export function createSensor(
    client: V1Client,
    { tag, version, status = 0 }: DesiredSensor,
): Promise<string> {
    return client
        .create('/sensors', {
            name: `Evenglow ${tag}`,
            type: 'CLIPGenericStatus',
            modelid: 'Evenglow',
            manufacturername: 'Evenglow',
            swversion: '1',
            // Unlike the name, no other app can change this.
            uniqueid: version ? `${tag}-${version}` : tag,
            state: { status },
            recycle: false,
        })
        .catch(asRuleRefusal)
}

export function writeSensorName(
    client: V1Client,
    id: string,
    name: string,
): Promise<void> {
    return client.put(`/sensors/${id}`, { name })
}

export function writeSensitivity(
    client: V1Client,
    id: string,
    sensitivity: number,
): Promise<void> {
    return client.put(`/sensors/${id}/config`, { sensitivity })
}

export function switchSensorOn(client: V1Client, id: string): Promise<void> {
    return client.put(`/sensors/${id}/config`, { on: true })
}

export function deleteSensor(client: V1Client, id: string): Promise<void> {
    return client.remove(`/sensors/${id}`)
}

export function startSensorSearch(client: V1Client): Promise<void> {
    return client.post('/sensors', {})
}

export async function isSensorSearchRunning(
    client: V1Client,
): Promise<boolean> {
    const { lastscan } = await client.get('/sensors/new')
    return lastscan === 'active'
}
