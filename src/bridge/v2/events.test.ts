import { identity, keyBy } from 'es-toolkit'
import fc from 'fast-check'
import { joinLights } from '../../domain/v2/join'
import { officialAutomations } from '../../domain/v2/officialAutomation'
import type { Fields } from '../v1/wire'
import { readEvents } from './events'
import { readV2Reply } from './http'
import { readLightState } from './lights'
import { learnResources } from './resources'

const WAKE_UP = 'ff8957e3-2eb9-4699-a0c8-ad2cb3ede704'

const resourcesOf = (...list: Fields[]) =>
    keyBy(learnResources(new Map(), list), ({ id }) => id)

function afterUpdate(resource: Fields, update: Fields) {
    const known = new Map<string, Fields>()
    learnResources(known, [resource])
    const data = [{ id: resource.id, type: resource.type, ...update }]
    return readEvents(known, [{ type: 'update', data }]).changed[0]
}

it.each([
    [0, 1],
    [20.16, 52],
    [64.43, 164],
    [100, 254],
])('reads %s percent as brightness %s', (brightness, bri) => {
    expect(
        readLightState({ on: { on: true }, dimming: { brightness } }),
    ).toEqual({ on: true, bri })
})

it('keeps what an update leaves out of a field', () => {
    const strip = {
        id: 'a',
        type: 'light',
        gradient: { points: [], points_capable: 5 },
    }
    const points = [{ color: { xy: { x: 0.2, y: 0.3 } } }]

    expect(afterUpdate(strip, { gradient: { points } })).toMatchObject({
        gradient: [[0.2, 0.3]],
        maxGradientColors: 5,
    })
})

it('lets an automation lose its weekdays', () => {
    const configuration = { when: { recurrence_days: ['sunday'] } }
    const wakeUp = {
        id: 'a',
        type: 'behavior_instance',
        script_id: WAKE_UP,
        configuration,
    }

    expect(afterUpdate(wakeUp, { configuration: { when: {} } })).toMatchObject({
        weekdays: [],
    })
})

it('asks for a reading when an unknown light changes', () => {
    const data = [{ id: 'a', type: 'light', on: { on: true } }]

    expect(readEvents(new Map(), [{ type: 'update', data }])).toMatchObject({
        lightStates: [],
        needsReading: true,
    })
})

it('joins no light whose number is missing or claimed twice', () => {
    const resources = resourcesOf(
        ...['/lights/1', '/lights/2', '/lights/2', '', '/groups/3'].map(
            (path, index) => ({
                id: String(index),
                type: 'light',
                id_v1: path,
            }),
        ),
    )

    expect(
        Object.keys(
            joinLights(resources, { toApp: identity, toBridge: identity }),
        ),
    ).toEqual(['1'])
})

it('lists an automation by name when its script and room lead nowhere', () => {
    const resources = resourcesOf({
        id: 'a',
        type: 'behavior_instance',
        script_id: 'gone',
        metadata: { name: 'Holiday' },
        configuration: { where: [{ group: { rid: 'gone' } }] },
    })

    expect(officialAutomations(resources, [], new Map())).toMatchObject([
        {
            name: 'Holiday',
            kind: 'other',
            canSwitch: false,
            target: { groupIds: [], lightIds: [] },
        },
    ])
})

it('reads a resource whatever its fields hold', () => {
    const types = fc.constantFrom(
        'light',
        'room',
        'scene',
        'smart_scene',
        'behavior_instance',
    )
    const keys = fc.constantFrom(
        ...'on dimming color xy gradient points effects effects_v2 status palette metadata configuration when where id_v1'.split(
            ' ',
        ),
    )

    fc.assert(
        fc.property(
            types,
            fc.object({ key: keys, maxDepth: 3 }),
            (type, fields) => {
                expect(
                    afterUpdate(
                        { id: 'a', id_v1: 'old', type, script_id: WAKE_UP },
                        { id_v1: 'new', ...fields },
                    )?.id,
                ).toBe('a')
            },
        ),
        { seed: 1, numRuns: 100 },
    )
})

it.each([
    [200, '{"errors":[{"description":"no"}],"data":[]}', 'refused'],
    [207, '{"errors":[{"error_code":"other"}],"data":[]}', 'refused'],
    [403, '<html>', 'refused'],
    [404, '{}', 'missing'],
    [429, '<html>', 'busy'],
    [200, '<html>', 'badReply'],
])('takes a %s reply of %s as "%s"', (status, body, errorCode) => {
    expect(() =>
        readV2Reply({ outcome: 'answered', status, body, fingerprint: null }),
    ).toThrow(errorCode)
})
