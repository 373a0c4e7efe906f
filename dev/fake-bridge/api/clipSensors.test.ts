import { aClipSensor, ruleBench } from '../ruleBench'
import { testBench } from '../testBench'

it.each([
    ['CLIPGenericStatus', { status: 0 }],
    ['CLIPGenericFlag', { flag: false }],
    ['CLIPPresence', { presence: false }],
])('creates a %s with the state %j', (type, state) => {
    const { bridge, create } = testBench()
    const id = create('/sensors', aClipSensor(type))
    expect(bridge.sensors()[id]?.state).toEqual({
        ...state,
        lastupdated: 'none',
    })
})

it.each([
    ['no uniqueid', 5, { uniqueid: undefined }],
    ['a short modelid', 7, { modelid: 'short' }],
    ['a long swversion', 7, { swversion: 'x'.repeat(17) }],
    ['a physical type', 501, { type: 'ZLLSwitch' }],
])('refuses a sensor with %s with error %i', (_, type, fields) => {
    expect(
        testBench().errors('POST', '/sensors', { ...aClipSensor(), ...fields }),
    ).toEqual([type])
})

it('answers error 502 once the sensors are used up', () => {
    const { errors } = testBench({ limits: { sensors: 1 } })
    expect(errors('POST', '/sensors', aClipSensor())).toEqual([502])
})

it('stores a written state with its time in UTC', () => {
    const { bridge, setStatus } = ruleBench()
    setStatus(3)
    expect(bridge.sensors()[2]?.state).toEqual({
        status: 3,
        lastupdated: '2027-01-04T11:00:00',
    })
})

it.each([
    [{ status: true }, '2', 7],
    [{ status_inc: 1 }, '2', 6],
    [{ flag: true }, '2', 6],
    [{ daylight: true }, '1', 8],
])('refuses the state %j for sensor %s with error %i', (state, id, type) => {
    expect(ruleBench().errors('PUT', `/sensors/${id}/state`, state)).toEqual([
        type,
    ])
})

it('freezes the state of a sensor that is switched off', () => {
    const { bridge, setStatus } = ruleBench()
    bridge.call('PUT', '/sensors/2/config', { on: false })
    setStatus(3)
    expect(bridge.sensors()[2]?.state.status).toBe(0)
})

it('renames a sensor', () => {
    const { bridge } = ruleBench()
    bridge.call('PUT', '/sensors/2', { name: 'Step' })
    expect(bridge.sensors()[2]?.name).toBe('Step')
})

it('deletes a sensor', () => {
    const { bridge } = ruleBench()
    bridge.call('DELETE', '/sensors/2')
    expect(bridge.sensors()).not.toHaveProperty('2')
})

it('keeps only the Daylight sensor in a factory reset', () => {
    const { bridge } = ruleBench()
    bridge.factoryReset()
    expect(Object.values(bridge.sensors())).toMatchObject([
        { type: 'Daylight' },
    ])
})
