import { aClipSensor, FLAG, put, ruleBench, STATUS, when } from '../ruleBench'
import { aSchedule, HOUR } from '../testBench'

function withRule() {
    const bench = ruleBench()
    bench.create('/schedules', aSchedule('PT00:10:00'))
    bench.addRule(
        [when(STATUS, 'dx')],
        [
            put('/lights/4/state', { on: true }),
            put('/groups/1/action', { on: true }),
            put('/schedules/1', { status: 'enabled' }),
        ],
    )
    return bench
}

it.each(['/sensors/2', '/lights/4', '/groups/1', '/schedules/1'])(
    'stops a rule whose %s is deleted',
    (address) => {
        const { bridge } = withRule()
        bridge.call('DELETE', address)
        expect(bridge.rules()[1]?.status).toBe('resourcedeleted')
    },
)

it('stops a rule whose timer has deleted itself', () => {
    const { bridge, pass } = withRule()
    pass(HOUR)
    expect(bridge.rules()[1]?.status).toBe('resourcedeleted')
})

it('leaves a rule alone when something else is deleted', () => {
    const { bridge } = withRule()
    bridge.call('DELETE', '/sensors/3')
    expect(bridge.rules()[1]?.status).toBe('enabled')
})

it("keeps the rule stopped when its sensor's id is used again", () => {
    const { bridge, create, setStatus, firings } = withRule()
    bridge.call('DELETE', '/sensors/2')
    create('/sensors', aClipSensor())
    setStatus(1)
    expect(firings()).toBe(0)
})

it('answers error 609 to enabling a rule whose resource is gone', () => {
    const { bridge, errors } = withRule()
    bridge.call('DELETE', '/sensors/2')
    expect(errors('PUT', '/rules/1', { status: 'enabled' })).toEqual([609])
})

it('enables a rule that the same request repairs', () => {
    const { bridge, setFlag, firings } = withRule()
    bridge.call('DELETE', '/sensors/2')
    bridge.call('PUT', '/rules/1', {
        status: 'enabled',
        conditions: [when(FLAG, 'dx')],
    })
    setFlag(true)
    expect(firings()).toBe(1)
})
