import type { V2Events } from '../../domain/v2/resource'
import { fieldsOf, isFields, listOf, textOf, type Fields } from '../v1/wire'
import type { V2Client } from './client'
import { changesV2Light, readLightState, STATE_FIELDS } from './lights'
import { learnResource } from './resources'

/** The types that lights and groups are made of, with the fields that the app reads from API v1. */
const V1_FIELDS = new Map<unknown, string[]>([
    ['light', ['metadata', 'powerup']],
    ['device', ['metadata', 'product_data']],
    ['room', ['metadata', 'children']],
    ['zone', ['metadata', 'children']],
    ['zigbee_connectivity', ['status']],
])

/** Reads one message of the stream, and brings the known resources up to date. */
export function readEvents(
    known: V2Client['known'],
    message: unknown[],
): V2Events {
    const events: V2Events = {
        changed: [],
        deletedIds: [],
        lightStates: [],
        needsReading: false,
    }

    function remove(id: string): void {
        if (known.delete(id)) events.deletedIds.push(id)
    }

    function add(fields: Fields): void {
        const resource = learnResource(known, fields)
        if (resource) events.changed.push(resource)
    }

    function update(id: string, fields: Fields): void {
        const resource = known.get(id)
        if (resource) {
            const needsRereading =
                fields.type !== 'light' || changesV2Light(resource, fields)
            applyUpdate(resource, fields)
            if (needsRereading) add(resource)
        }
        if (fields.type !== 'light' || !hasAny(fields, STATE_FIELDS)) return

        const state = readLightState(resource ?? {})
        if (state) events.lightStates.push({ id, state })
        else events.needsReading = true
    }

    for (const { type, data } of message.map(fieldsOf)) {
        for (const fields of listOf(data).map(fieldsOf)) {
            const id = textOf(fields.id) ?? ''
            if (type === 'add') add(fields)
            else if (type === 'update') update(id, fields)
            else if (type === 'delete') remove(id)
            events.needsReading ||= showsInV1(type, fields)
        }
    }
    return events
}

function showsInV1(eventType: unknown, fields: Fields): boolean {
    const names = V1_FIELDS.get(fields.type)
    return (
        names !== undefined && (eventType !== 'update' || hasAny(fields, names))
    )
}

function hasAny(fields: Fields, names: string[]): boolean {
    return names.some((name) => name in fields)
}

// An update leaves out what did not change, also inside a field such as `gradient`.
// Deeper values are replaced whole, or an automation could never lose its weekdays.
function applyUpdate(resource: Fields, update: Fields): void {
    for (const [key, value] of Object.entries(update)) {
        const field = resource[key]
        if (isFields(field) && isFields(value)) Object.assign(field, value)
        else resource[key] = value
    }
}
