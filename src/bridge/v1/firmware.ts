import { sortBy, uniqBy } from 'es-toolkit'
import {
    hasUpdate,
    type DeviceUpdate,
    type Firmware,
    type UpdateState,
} from '../../domain/firmware/firmware'
import type { V1Client } from './client'
import { fieldsOf, mapResources, textOf, type Fields } from './wire'

const STATES = new Map<unknown, UpdateState>([
    ['noupdates', 'upToDate'],
    ['transferring', 'downloading'],
    ['readytoinstall', 'ready'],
    ['anyreadytoinstall', 'ready'],
    ['allreadytoinstall', 'ready'],
    ['installing', 'installing'],
])

export async function readFirmware(client: V1Client): Promise<Firmware> {
    const [config, lights, sensors] = await Promise.all([
        client.get('/config'),
        client.get('/lights'),
        client.get('/sensors'),
    ])
    const devices = [
        ...readDevices('light', lights),
        ...readDevices('sensor', sensors),
    ]
    return {
        state: 'swupdate2' in config ? stateOf(config.swupdate2) : null,
        isChecking: fieldsOf(config.swupdate2).checkforupdate === true,
        hasInternet: fieldsOf(config.portalstate).signedon !== false,
        bridge: {
            version: textOf(config.swversion),
            state: stateOf(fieldsOf(config.swupdate2).bridge),
        },
        devices: uniqBy(
            devices.filter(({ state }) => hasUpdate(state)),
            ({ id }) => id,
        ),
    }
}

export function checkForUpdates(client: V1Client): Promise<void> {
    return client.put('/config', { swupdate2: { checkforupdate: true } })
}

export function installUpdates(client: V1Client): Promise<void> {
    return client.put('/config', { swupdate2: { install: true } })
}

// One device can be listed several times, under one radio address. A motion sensor is
// listed thrice, and only its primary entry has the name that the owner gave it.
function readDevices(kind: string, reply: Fields): DeviceUpdate[] {
    const entries = mapResources(reply, (id, device) => ({ id, device }))
    return sortBy(entries, [
        ({ device }) => fieldsOf(device.capabilities).primary !== true,
    ]).map(({ id, device }) => ({
        id: textOf(device.uniqueid)?.split('-')[0] ?? `${kind} ${id}`,
        name: textOf(device.name) ?? `#${id}`,
        state: stateOf(device.swupdate),
    }))
}

function stateOf(update: unknown): UpdateState {
    return STATES.get(fieldsOf(update).state) ?? 'unknown'
}
