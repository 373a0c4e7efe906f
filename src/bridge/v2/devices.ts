import { parseInstant } from '../../domain/time/time'
import type { V2Device, V2Service } from '../../domain/v2/device'
import { fieldsOf, listOf, numberOf, textOf, type Fields } from '../v1/wire'
import { nameOf, ridOf, v1IdOf } from './wire'

export function readDevice(id: string, device: Fields): V2Device {
    return {
        type: 'device',
        id,
        name: nameOf(device) ?? id,
        sensorId: v1IdOf(device, 'sensors'),
        serviceIds: listOf(device.services).flatMap(
            (each) => ridOf(each) ?? [],
        ),
    }
}

export function readConnectivity(id: string, service: Fields): V2Service {
    return {
        type: 'connectivity',
        id,
        deviceId: ridOf(service.owner),
        address: textOf(service.mac_address)?.toLowerCase() ?? null,
        isConnected: service.status === 'connected',
    }
}

export function readDevicePower(id: string, service: Fields): V2Service {
    return {
        type: 'power',
        id,
        deviceId: ridOf(service.owner),
        batteryPercent: numberOf(fieldsOf(service.power_state).battery_level),
    }
}

export function readContact(id: string, service: Fields): V2Service {
    const { state, changed } = fieldsOf(service.contact_report)
    const changedAt = parseInstant(textOf(changed) ?? '')
    return {
        type: 'contact',
        id,
        deviceId: ridOf(service.owner),
        isOpen: state === undefined ? null : state === 'no_contact',
        // A sensor that has never changed reports the year 1970.
        changedAt: changedAt > 0 ? changedAt : null,
    }
}
