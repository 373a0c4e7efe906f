import { cloneJson } from '../cloneJson'
import { newDaylightSensor } from '../simulation/daylight'
import { buttonIdOf, reference } from '../v2/ids'
import type { Body, ById, WireSensor } from '../wire'

/** A made-up radio address with these last two bytes. */
export function addressEndingIn(ending: string): string {
    return `02:00:00:00:00:00:${ending}`
}

/** Their numbers leave the low ones free for the sensors that apps create. */
export const DEMO_DIMMER = {
    sensorId: '40',
    address: addressEndingIn('0d:01'),
}
export const DEMO_MOTION = {
    sensorId: '41',
    lightLevelId: '42',
    address: addressEndingIn('0d:02'),
}

const POWERED = { on: true, battery: 90, reachable: true }

/** The sensors of a switch with this model id, such as "RWL021". */
export function aFakeSwitch(
    modelid: string,
    name: string,
    address: string,
    config: WireSensor['config'] = {},
): WireSensor[] {
    const hasBattery = !modelid.endsWith('SWITCH')
    const buttons: WireSensor = {
        name,
        modelid,
        type: hasBattery ? 'ZLLSwitch' : 'ZGPSwitch',
        uniqueid: address + (hasBattery ? '-01-fc00' : '-f2'),
        state: { buttonevent: null, lastupdated: 'none' },
        config: { ...(hasBattery ? POWERED : { on: true }), ...config },
    }
    const dial: WireSensor = {
        ...cloneJson(buttons),
        type: 'ZLLRelativeRotary',
        uniqueid: `${address}-01-fc00-0014`,
        state: { expectedrotation: null, lastupdated: 'none' },
    }
    return modelid === 'RDM002' ? [buttons, dial] : [buttons]
}

/** Its presence, light level and temperature. It is dark and still. */
export function aFakeMotionSensor(name: string, address: string): WireSensor[] {
    const part = (
        type: string,
        cluster: string,
        state: WireSensor['state'],
    ): WireSensor => ({
        name: type,
        type,
        modelid: 'SML001',
        uniqueid: `${address}-02-${cluster}`,
        state: { ...state, lastupdated: 'none' },
        config: { ...POWERED },
    })
    return [
        {
            ...part('ZLLPresence', '0406', { presence: false }),
            name,
            config: {
                ...POWERED,
                sensitivity: 2,
                sensitivitymax: 2,
                pending: [],
            },
        },
        part('ZLLLightLevel', '0400', { lightlevel: 10_001 }),
        part('ZLLTemperature', '0402', { temperature: 2050 }),
    ]
}

/** The Daylight sensor, and these sensors numbered from 40. */
export function withDaylightSensor(sensors: WireSensor[]): ById<WireSensor> {
    const entries = sensors.map(
        (sensor, index) =>
            [Number(DEMO_DIMMER.sensorId) + index, sensor] as const,
    )
    return { 1: newDaylightSensor(), ...Object.fromEntries(entries) }
}

export function demoSensors(): ById<WireSensor> {
    return withDaylightSensor([
        ...aFakeSwitch('RWL021', 'Hallway dimmer', DEMO_DIMMER.address),
        ...aFakeMotionSensor('Kitchen sensor', DEMO_MOTION.address),
    ])
}

/** As the official app sets a dimmer up: on, brighter, dimmer and off. */
export function officialDimmerSetup(address: string, roomId: string): Body {
    const handlers = [
        {
            on_short_release: {
                recall_single_extended: { actions: [{ action: 'last_on' }] },
            },
        },
        { on_repeat: { action: 'dim_up' } },
        { on_repeat: { action: 'dim_down' } },
        {
            on_short_release: { action: 'all_off' },
            on_long_press: { action: 'do_nothing' },
        },
    ]
    return {
        device: reference('device', address),
        model_id: 'RWL021',
        buttons: Object.fromEntries(
            handlers.map((handler, index) => [
                buttonIdOf(address, index + 1),
                handler,
            ]),
        ),
        where: [{ group: reference('room', roomId) }],
    }
}

/** As the official app sets a motion sensor up, with one time of day. */
export function officialMotionSetup(address: string, roomId: string): Body {
    const allDay = {
        start_time: { type: 'time', time: { hour: 0, minute: 0 } },
        on_motion: { recall_single: [{ action: 'last_on' }] },
        on_no_motion: {
            after: { minutes: 5 },
            recall_single: [{ action: 'all_off' }],
        },
    }
    return {
        source: reference('device', address),
        when: { timeslots: [allDay] },
        where: [{ group: reference('room', roomId) }],
    }
}
