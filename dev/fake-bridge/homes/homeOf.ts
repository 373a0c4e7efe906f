import { mapValues } from 'es-toolkit'
import type {
    ById,
    FakeHome,
    StateChange,
    WireGroup,
    WireLight,
    WireRule,
    WireScene,
    WireSchedule,
    WireSensor,
} from '../wire'
import type { V2Home } from '../v2/home'
import { newDaylightSensor } from '../simulation/daylight'
import { lightstateOf, usablePart } from '../simulation/lightState'
import { OTHER_APP } from '../simulation/model'

const LONG_AGO = '2024-03-01T18:00:00'

export interface HomeParts {
    lights: ById<Partial<WireLight>>
    groups?: ById<Partial<WireGroup>>
    scenes?: ById<Partial<WireScene>>
    schedules?: ById<Partial<WireSchedule>>
    rules?: ById<Partial<WireRule>>
    sensors?: ById<Partial<WireSensor>>
    resourcelinks?: FakeHome['resourcelinks']
    config?: FakeHome['config']
    v2?: Partial<V2Home>
}

function completeLight(light: Partial<WireLight>): WireLight {
    const state = { on: false, bri: 254, alert: 'none', reachable: true }
    return { name: 'Light', type: 'Dimmable light', state, ...light }
}

function completeGroup(group: Partial<WireGroup>): WireGroup {
    const type = group.type ?? (group.class ? 'Room' : 'LightGroup')
    const hasClass = type === 'Room' || type === 'Zone'
    return {
        name: 'Group',
        type,
        lights: [],
        ...(hasClass ? { class: 'Other' } : {}),
        ...group,
    }
}

function completeScene(scene: Partial<WireScene>, home: HomeParts): WireScene {
    const groupLights = home.groups?.[scene.group ?? '']?.lights
    const lights =
        scene.lights ?? groupLights ?? Object.keys(scene.lightstates ?? {})
    // A captured list of scenes has no lightstates, so assume each light is on.
    const lit = (id: string): StateChange =>
        lightstateOf({ ...home.lights[id]?.state, on: true })
    return {
        name: 'Scene',
        type: scene.group ? 'GroupScene' : 'LightScene',
        owner: OTHER_APP,
        recycle: false,
        locked: false,
        lastupdated: LONG_AGO,
        version: 2,
        ...scene,
        lights,
        lightstates: Object.fromEntries(
            lights.map((id) => [id, scene.lightstates?.[id] ?? lit(id)]),
        ),
    }
}

function completeSchedule(schedule: Partial<WireSchedule>): WireSchedule {
    return {
        name: 'schedule',
        description: '',
        command: {
            address: `/api/${OTHER_APP}/groups/0/action`,
            method: 'PUT',
            body: { on: false },
        },
        localtime: schedule.time ?? 'W127/T03:00:00',
        created: LONG_AGO,
        status: 'enabled',
        ...schedule,
    }
}

function completeRule(rule: Partial<WireRule>): WireRule {
    return {
        name: 'Rule',
        owner: OTHER_APP,
        status: 'enabled',
        conditions: [],
        actions: [],
        created: LONG_AGO,
        lasttriggered: 'none',
        timestriggered: 0,
        ...rule,
    }
}

function completeSensor(sensor: Partial<WireSensor>): WireSensor {
    return {
        name: 'Sensor',
        type: 'ZLLSwitch',
        state: {},
        config: { on: true },
        ...sensor,
    }
}

/** A home from records in wire shape. Only left-out fields are filled in. */
export function homeOf(parts: HomeParts): FakeHome {
    return {
        lights: mapValues(parts.lights, completeLight),
        groups: mapValues(parts.groups ?? {}, completeGroup),
        scenes: mapValues(parts.scenes ?? {}, (it) => completeScene(it, parts)),
        schedules: mapValues(parts.schedules ?? {}, completeSchedule),
        rules: mapValues(parts.rules ?? {}, completeRule),
        sensors: parts.sensors
            ? mapValues(parts.sensors, completeSensor)
            : { 1: newDaylightSensor() },
        resourcelinks: parts.resourcelinks ?? {},
        config: parts.config ?? {},
        v2: parts.v2,
    }
}

/** Lightstates that give each light as much of one look as it can show. */
export function evenLook(
    lights: ById<WireLight>,
    look: StateChange,
): ById<StateChange> {
    return mapValues(lights, (light) =>
        usablePart(light, true, { on: true, ...look }),
    )
}
