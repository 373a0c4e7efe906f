import { aFakeLight } from '../homes'
import { SECOND, testBench } from '../testBench'

const NEW_LIGHT = aFakeLight('color', 'New')

it('a search lists its finds while still active', () => {
    const { bridge, pass } = testBench()
    bridge.addNewLight(NEW_LIGHT)
    bridge.call('POST', '/lights')
    pass(39 * SECOND)
    expect(bridge.call('GET', '/lights/new')).toEqual({
        6: { name: 'New' },
        lastscan: 'active',
    })
})

it('a found light takes the lowest free id', () => {
    const { bridge, pass } = testBench()
    bridge.addNewLight(NEW_LIGHT)
    bridge.call('DELETE', '/lights/2')
    bridge.call('POST', '/lights')
    pass(40 * SECOND)
    expect(bridge.lights()[2]?.name).toBe('New')
})

it.each([
    [{}, {}],
    [{ deviceid: ['A1B2C3'] }, { 6: { name: 'New' } }],
])(
    'with a light that needs its serial, the search %j finds %j',
    (body, finds) => {
        const { bridge, pass } = testBench()
        bridge.addNewLight(NEW_LIGHT, 'A1B2C3')
        bridge.call('POST', '/lights', body)
        pass(40 * SECOND)
        expect(bridge.call('GET', '/lights/new')).toEqual({
            ...finds,
            lastscan: '2027-01-04T11:00:40',
        })
    },
)

it('a bridge full of lights refuses to search', () => {
    expect(
        testBench({ limits: { lights: 5 } }).errors('POST', '/lights'),
    ).toEqual([203])
})
