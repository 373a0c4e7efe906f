import { testBench } from '../testBench'

it('an action gives each member what it can do', () => {
    const { bridge } = testBench()
    bridge.call('PUT', '/groups/0/action', { on: true, bri: 50, ct: 500 })
    expect(['2', '3', '4'].map(bridge.light)).toEqual([
        { on: true, bri: 50, ct: 454, colormode: 'ct' },
        { on: true, bri: 50 },
        { on: true },
    ])
})

it('dimming a group leaves the members that are off alone', () => {
    const { bridge } = testBench()
    bridge.setLight('1', { on: true })
    bridge.call('PUT', '/groups/1/action', { bri: 50 })
    expect(['1', '2'].map(bridge.light)).toMatchObject([
        { on: true, bri: 50 },
        { on: false, bri: 254 },
    ])
})

it("a group's state sums up its members", () => {
    const { bridge } = testBench()
    bridge.setLight('2', { on: true })
    expect(bridge.groups()[1]?.state).toEqual({ any_on: true, all_on: false })
})

it('early firmware gives a group no state', () => {
    expect(
        testBench({ apiVersion: '1.10.0' }).bridge.groups()[1],
    ).not.toHaveProperty('state')
})

it.each([
    ["another room's light", 306, { type: 'Room', lights: ['1'] }],
    ['an unknown light', 7, { lights: ['9'] }],
    ['no lights', 7, { lights: [] }],
    [
        'a class in the wrong case',
        7,
        { type: 'Room', class: 'kitchen', lights: [] },
    ],
])('a new group with %s earns error %i', (_, type, body) => {
    expect(testBench().errors('POST', '/groups', body)).toEqual([type])
})

it('a room may keep its own lights in an edit', () => {
    expect(
        testBench().errors('PUT', '/groups/1', { lights: ['1', '3'] }),
    ).toEqual([])
})

it('zones need API 1.30', () => {
    const { errors } = testBench({ apiVersion: '1.29.0' })
    expect(errors('POST', '/groups', { type: 'Zone', lights: [] })).toEqual([7])
})

it('a full group table earns error 301', () => {
    const { errors } = testBench({ limits: { groups: 1 } })
    expect(errors('POST', '/groups', { lights: ['1'] })).toEqual([301])
})

it('group 0 cannot be deleted', () => {
    expect(testBench().errors('DELETE', '/groups/0')).toEqual([305])
})

it("a deleted group's id is used again", () => {
    const { bridge, create } = testBench()
    create('/groups', { lights: ['1'] })
    bridge.call('DELETE', '/groups/1')
    expect(create('/groups', { lights: ['2'] })).toBe('1')
})

it('a LightGroup vanishes with its last light, while a room stays', () => {
    const { bridge, create } = testBench()
    create('/groups', { lights: ['1', '2'] })
    bridge.call('DELETE', '/lights/1')
    bridge.call('DELETE', '/lights/2')
    expect(Object.keys(bridge.groups())).toEqual(['1'])
})
