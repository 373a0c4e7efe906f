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
