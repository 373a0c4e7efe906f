import { isEmptyObject, mapValues } from 'es-toolkit'
import { lowestFreeId } from '../simulation/model'
import { setSensorState } from '../simulation/sensor'
import type { WireSensor } from '../wire'
import {
    flag,
    integer,
    nested,
    readCreation,
    readEdit,
    readOnly,
    text,
    type Checks,
} from './checks'
import { validName } from './names'
import { created, Refusal, type Entry } from './replies'
import { find, type Call, type Routes } from './route'
import { startSensorSearch } from './sensorSearch'

// A CLIP sensor has no hardware. It is a variable that apps, schedules and
// rules write, and that rules read.

type SensorState = WireSensor['state']

interface ClipType {
    type: string
    initialState: SensorState
    stateChecks: Checks<SensorState>
}

const CLIP_TYPES: ClipType[] = [
    {
        type: 'CLIPGenericStatus',
        initialState: { status: 0 },
        stateChecks: { status: integer(-(2 ** 31), 2 ** 31 - 1) },
    },
    {
        type: 'CLIPGenericFlag',
        initialState: { flag: false },
        stateChecks: { flag },
    },
    {
        type: 'CLIPPresence',
        initialState: { presence: false },
        stateChecks: { presence: flag },
    },
]

function create(call: Call): Entry[] {
    const { model, address, body } = call
    if (!('type' in body)) throw new Refusal(5, address)
    const clipType = CLIP_TYPES.find(({ type }) => type === body.type)
    if (!clipType) throw new Refusal(501, address)
    const checks: Checks<WireSensor> = {
        name: validName,
        swversion: text(1, 16),
        modelid: text(6, 32),
        uniqueid: text(6, 32),
        manufacturername: text(6, 32),
        recycle: flag,
        state: nested(clipType.stateChecks),
        config: nested({ on: flag, reachable: flag }),
    }
    const fields = readCreation(call, checks, [
        'name',
        'swversion',
        'modelid',
        'uniqueid',
        'manufacturername',
    ])
    if (model.sensors.size >= model.limits.sensors) {
        throw new Refusal(502, address)
    }
    const id = lowestFreeId(model.sensors)
    model.sensors.set(id, {
        type: clipType.type,
        recycle: false,
        ...fields,
        state: {
            ...clipType.initialState,
            ...fields.state,
            lastupdated: 'none',
        },
        config: { on: true, reachable: true, ...fields.config },
    })
    return created(id)
}

function setState(call: Call): Entry[] {
    const { model, id } = call
    const sensor = find(model.sensors, call)
    const clipType = CLIP_TYPES.find(({ type }) => type === sensor.type)
    const { accepted, reply } = readEdit<SensorState>(call, {
        ...mapValues(sensor.state, () => readOnly),
        ...clipType?.stateChecks,
    })
    if (Object.keys(accepted).length > 0) setSensorState(model, id, accepted)
    return reply
}

export const clipSensorRoutes: Routes = {
    'POST /sensors': (call) =>
        isEmptyObject(call.body) ? startSensorSearch(call) : create(call),
    'PUT /sensors/:id/state': setState,
}
