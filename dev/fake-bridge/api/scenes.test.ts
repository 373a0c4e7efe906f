import { aSchedule, SECOND, testBench } from '../testBench'

const DIM = {
    name: 'Dim',
    lights: ['3'],
    lightstates: { 3: { on: true, bri: 54 } },
}
const IN_ROOM = { name: 'Relax', type: 'GroupScene', group: '1' }

it("a recall on group 0 touches only the scene's lights", () => {
    const { bridge, create } = testBench()
    bridge.call('PUT', '/groups/0/action', { scene: create('/scenes', DIM) })
    expect(bridge.lightChanges()).toMatchObject([
        { lightId: '3', state: { on: true, bri: 54 } },
    ])
})

it('only a single scene is read with its lightstates', () => {
    const { bridge, create } = testBench()
    const id = create('/scenes', DIM)
    expect(bridge.call('GET', `/scenes/${id}`)).toMatchObject(DIM)
    expect(bridge.call('GET', '/scenes')).not.toHaveProperty([
        id,
        'lightstates',
    ])
})

it('scenes cannot be made before API 1.11', () => {
    expect(
        testBench({ apiVersion: '1.10.0' }).errors('POST', '/scenes', DIM),
    ).toEqual([4])
})

it('before API 1.29, the present state is captured in place of inline lightstates', () => {
    const { bridge, create } = testBench({ apiVersion: '1.16.0' })
    const id = create('/scenes', DIM)
    expect(bridge.scenes()[id]?.lightstates).toEqual({ 3: { on: false } })
})

it('a lightstate can be written by itself', () => {
    const { bridge, create } = testBench({ apiVersion: '1.16.0' })
    const id = create('/scenes', DIM)
    bridge.call('PUT', `/scenes/${id}/lightstates/3`, DIM.lightstates[3])
    expect(bridge.scenes()[id]?.lightstates).toEqual(DIM.lightstates)
})

it('one edit can change both the lights and their states', () => {
    const { bridge, create } = testBench()
    const id = create('/scenes', DIM)
    const lightstates = { 4: { on: true } }
    bridge.call('PUT', `/scenes/${id}`, { lights: ['4'], lightstates })
    expect(bridge.scenes()[id]?.lightstates).toEqual(lightstates)
})

it('an edit within the same second still changes lastupdated', () => {
    const { bridge, create } = testBench()
    const id = create('/scenes', DIM)
    bridge.call('PUT', `/scenes/${id}`, { name: 'Dimmer' })
    expect(bridge.scenes()[id]?.lastupdated).toBe('2027-01-04T11:00:01')
})

it.each([
    [
        '17 characters of appdata',
        7,
        { appdata: { version: 1, data: 'x'.repeat(17) } },
    ],
    ['a colour that its light lacks', 6, { lightstates: { 3: { ct: 300 } } }],
    [
        'a lightstate for an unlisted light',
        6,
        { lightstates: { 1: { on: true } } },
    ],
    ['no lights', 7, { lights: [] }],
])('a scene with %s earns error %i', (_, type, fields) => {
    expect(
        testBench().errors('POST', '/scenes', { ...DIM, ...fields }),
    ).toEqual([type])
})

it.each([{ scenes: 0 }, { lightstates: 0 }])(
    'the limit %j earns error 402',
    (limits) => {
        expect(testBench({ limits }).errors('POST', '/scenes', DIM)).toEqual([
            402,
        ])
    },
)

it('a scene is locked for as long as a schedule refers to it', () => {
    const { bridge, create, errors } = testBench()
    const scene = create('/scenes', DIM)
    create('/schedules', aSchedule('PT00:10:00', { scene }))
    expect(errors('DELETE', `/scenes/${scene}`)).toEqual([403])
    bridge.call('DELETE', '/schedules/1')
    expect(errors('DELETE', `/scenes/${scene}`)).toEqual([])
})

it("a GroupScene tracks its group's lights", () => {
    const { bridge, create } = testBench()
    const id = create('/scenes', IN_ROOM)
    bridge.call('PUT', '/groups/1', { lights: ['2', '3'] })
    expect(bridge.scenes()[id]?.lights).toEqual(['2', '3'])
})

it('a GroupScene dies with its group', () => {
    const { bridge, create } = testBench()
    create('/scenes', IN_ROOM)
    bridge.call('DELETE', '/groups/1')
    expect(bridge.scenes()).toEqual({})
})

it.each([
    ['1.35.0', 'lightstate', 154],
    ['1.36.0', 'recall', 204],
])("on API %s, the %s's transition governs", (apiVersion, _, bri) => {
    const { bridge, create, pass } = testBench({ apiVersion })
    const lightstates = { 3: { on: true, bri: 54, transitiontime: 100 } }
    const scene = create('/scenes', { ...DIM, lightstates })
    bridge.call('PUT', '/groups/0/action', { scene, transitiontime: 200 })
    pass(5 * SECOND)
    expect(bridge.light('3').bri).toBe(bri)
})

it("storelightstate captures the lights' present states", () => {
    const { bridge, create } = testBench()
    const id = create('/scenes', { name: 'Spare', lights: ['3'] })
    bridge.setLight('3', { on: true, bri: 77 })
    bridge.call('PUT', `/scenes/${id}`, { storelightstate: true })
    expect(bridge.scenes()[id]?.lightstates).toEqual({
        3: { on: true, bri: 77 },
    })
})
