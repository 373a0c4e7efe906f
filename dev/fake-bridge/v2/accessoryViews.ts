import { radioAddressOf } from '../simulation/device'
import type { Model } from '../simulation/model'
import type { Body, WireSensor } from '../wire'
import type { WireResource } from './home'
import { buttonIdOf, identity, reference } from './ids'

const BUTTONS = [1, 2, 3, 4]

function viewDevice(
    key: string,
    device: Body,
    services: WireResource[],
): WireResource[] {
    return [
        {
            ...identity('device', key),
            ...device,
            services: services.map(({ id, type }) => ({
                rid: id,
                rtype: type,
            })),
        },
        ...services.map((service) => ({
            ...service,
            owner: reference('device', key),
        })),
    ]
}

function viewRadio(
    key: string,
    { reachable, battery }: WireSensor['config'],
): WireResource[] {
    return [
        {
            ...identity('zigbee_connectivity', key),
            mac_address: key,
            status: reachable === false ? 'connectivity_issue' : 'connected',
        },
        {
            ...identity('device_power', key),
            power_state: { battery_level: battery },
        },
    ]
}

function viewSensor(id: string, sensor: WireSensor): WireResource[] {
    const address = radioAddressOf(sensor)
    const isSwitch = sensor.type.endsWith('Switch')
    if (address === null || !(isSwitch || sensor.type === 'ZLLPresence'))
        return []
    const buttons = BUTTONS.map((button) => ({
        id: buttonIdOf(address, button),
        type: 'button',
        metadata: { control_id: button },
    }))
    return viewDevice(
        address,
        { id_v1: `/sensors/${id}`, metadata: { name: sensor.name } },
        [
            ...(sensor.type.startsWith('ZLL')
                ? viewRadio(address, sensor.config)
                : []),
            ...(isSwitch ? buttons : []),
        ],
    )
}

/** The switches and sensors as devices. Presses and motion show only in API v1. */
export function viewAccessories(model: Model): WireResource[] {
    return [
        ...[...model.sensors].flatMap(([id, sensor]) => viewSensor(id, sensor)),
        ...Object.entries(model.v2.contacts).flatMap(
            ([key, { name, isOpen, battery }]) =>
                viewDevice(key, { metadata: { name } }, [
                    ...viewRadio(key, { battery }),
                    {
                        ...identity('contact', key),
                        contact_report: {
                            state: isOpen ? 'no_contact' : 'contact',
                        },
                    },
                ]),
        ),
    ]
}
