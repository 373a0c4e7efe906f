import { testBench } from '../testBench'

it('a location is confirmed, and cannot be read back', () => {
    const { bridge } = testBench()
    bridge.call('PUT', '/sensors/1/config', {
        lat: '052.5200N',
        long: '013.4050E',
    })
    expect(bridge.sensors()[1]?.config).toEqual({
        on: true,
        configured: true,
        sunriseoffset: 30,
        sunsetoffset: -30,
    })
})

it.each([
    { lat: '52.52N' },
    { lat: '091.0000N' },
    { long: 13.4 },
    { sunsetoffset: 121 },
])('%j earns error 7', (body) => {
    expect(testBench().errors('PUT', '/sensors/1/config', body)).toEqual([7])
})

it.each([
    ['Berlin', true, '052.5200N', '013.4050E'],
    ['Seattle', false, '047.6000N', '122.3300W'],
    ['the polar night', false, '078.2200N', '015.6500E'],
    ['the polar day', true, '077.8500S', '166.6700E'],
])(
    "at Berlin's noon in January, daylight in %s is %s",
    (_, daylight, lat, long) => {
        const { bridge } = testBench()
        bridge.call('PUT', '/sensors/1/config', { lat, long })
        expect(bridge.sensors()[1]?.state.daylight).toBe(daylight)
    },
)
