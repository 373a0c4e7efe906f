import { omit, pick } from 'es-toolkit'
import { followSun } from '../simulation/daylight'
import { deleteDevice } from '../simulation/device'
import type { Model } from '../simulation/model'
import type { ById, WireSensor } from '../wire'
import {
    flag,
    integer,
    must,
    readEdit,
    readOnly,
    type Check,
    type Checks,
} from './checks'
import { validName } from './names'
import { deleted, type Entry } from './replies'
import { find, type Call, type Routes } from './route'
import { viewNewSensors } from './sensorSearch'

/** A sensor with a battery gets a new setting only when it wakes up. */
const SENSOR_WAKES_MS = 5000

function coordinate(form: RegExp, mostDegrees: number): Check {
    return must(
        (value) =>
            typeof value === 'string' &&
            form.test(value) &&
            Number.parseFloat(value) <= mostDegrees,
    )
}

const DAYLIGHT_CHECKS: Checks<WireSensor['config'] & Model['location']> = {
    on: flag,
    lat: coordinate(/^\d{3}\.\d{4}[NS]$/, 90),
    long: coordinate(/^\d{3}\.\d{4}[EW]$/, 180),
    sunriseoffset: integer(-120, 120),
    sunsetoffset: integer(-120, 120),
}

export function viewSensors(model: Model): ById<WireSensor> {
    return Object.fromEntries(model.sensors)
}

function configureDaylight(call: Call, sensor: WireSensor): Entry[] {
    const { model, id } = call
    const { accepted, reply } = readEdit(call, DAYLIGHT_CHECKS)
    // The location is write-only, so it is kept out of the sensor.
    Object.assign(model.location, pick(accepted, ['lat', 'long']))
    Object.assign(sensor.config, omit(accepted, ['lat', 'long']))
    if (model.location.lat && model.location.long)
        sensor.config.configured = true
    followSun(model, id, sensor)
    return reply
}

function configure(call: Call): Entry[] {
    const sensor = find(call.model.sensors, call)
    if (sensor.type === 'Daylight') return configureDaylight(call, sensor)
    const { sensitivitymax: max } = sensor.config
    const { accepted, reply } = readEdit<WireSensor['config']>(call, {
        on: flag,
        ...(max !== undefined && { sensitivity: integer(0, max) }),
    })
    Object.assign(sensor.config, accepted)
    if ('sensitivity' in accepted) {
        sensor.config.pending = ['sensitivity']
        call.model.events.add(
            call.model.now + SENSOR_WAKES_MS,
            call.address,
            () => {
                sensor.config.pending = []
            },
        )
    }
    return reply
}

function rename(call: Call): Entry[] {
    const sensor = find(call.model.sensors, call)
    const { accepted, reply } = readEdit<WireSensor>(call, {
        name: validName,
        type: readOnly,
        modelid: readOnly,
        manufacturername: readOnly,
        swversion: readOnly,
        uniqueid: readOnly,
    })
    Object.assign(sensor, accepted)
    return reply
}

function remove(call: Call): Entry[] {
    deleteDevice(call.model, find(call.model.sensors, call))
    return deleted(call.address)
}

export const sensorRoutes: Routes = {
    'GET /sensors': ({ model }) => viewSensors(model),
    'GET /sensors/new': viewNewSensors,
    'GET /sensors/:id': (call) => find(call.model.sensors, call),
    'PUT /sensors/:id': rename,
    'PUT /sensors/:id/config': configure,
    'DELETE /sensors/:id': remove,
}
