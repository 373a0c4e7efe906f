import { range } from 'es-toolkit'
import { aSchedule, SECOND, testBench } from '../testBench'

it('light and group commands wait for slots in separate budgets', () => {
    const { bridge, pass } = testBench()
    bridge.call('PUT', '/groups/1/action', { on: true })
    bridge.call('PUT', '/groups/1/action', { on: false })
    bridge.call('PUT', '/lights/3/state', { on: true })
    bridge.call('PUT', '/lights/4/state', { on: true })
    pass(SECOND)
    const timeline = bridge
        .lightChanges()
        .map(({ at, lightId }) => [lightId, at % (10 * SECOND)])
    expect(timeline).toEqual([
        ['1', 0],
        ['2', 0],
        ['3', 0],
        ['4', 100],
        ['1', 1000],
        ['2', 1000],
    ])
})

function withCommandWaitingForLight2() {
    const bench = testBench()
    bench.bridge.call('PUT', '/lights/1/state', { on: true })
    bench.bridge.call('PUT', '/lights/2/state', { on: true })
    return bench
}

it('a read gives the prediction before the light changes', () => {
    const { bridge } = withCommandWaitingForLight2()
    expect(bridge.lights()[2]?.state.on).toBe(true)
    expect(bridge.light('2').on).toBe(false)
})

it('a wrong prediction is corrected once the radio is idle', () => {
    const { bridge, pass } = withCommandWaitingForLight2()
    bridge.call('PUT', '/groups/1/action', { on: false })
    pass(5 * SECOND)
    expect(bridge.lights()[2]?.state.on).toBe(true)
})

it('a restart drops the commands that wait', () => {
    const { bridge, pass } = withCommandWaitingForLight2()
    bridge.restart()
    pass(SECOND)
    expect(bridge.lightChanges()).toMatchObject([{ lightId: '1' }])
    expect(bridge.lights()[2]?.state.on).toBe(false)
})

it('a backlog of over ten seconds earns error 901', () => {
    const { errors } = testBench()
    const types = range(12).flatMap(() =>
        errors('PUT', '/groups/1/action', { on: true }),
    )
    expect(types).toEqual([901])
})

it('an unreachable light accepts a write and stays dark', () => {
    const { bridge, pass } = testBench()
    bridge.setLight('1', { reachable: false })
    bridge.call('PUT', '/lights/1/state', { on: true })
    pass(5 * SECOND)
    expect(bridge.lights()[1]?.state).toMatchObject({
        on: true,
        reachable: false,
    })
    expect(bridge.light('1').on).toBe(false)
})

it('logs a command that changes nothing as a delivery only', () => {
    const { bridge } = testBench()
    bridge.call('PUT', '/lights/1/state', { on: false })
    expect(bridge.deliveries()).toMatchObject([{ lightId: '1' }])
    expect(bridge.lightChanges()).toEqual([])
})

it('logs no delivery to a light without power', () => {
    const { bridge } = testBench()
    bridge.setLight('1', { reachable: false })
    bridge.call('PUT', '/lights/1/state', { on: true })
    expect(bridge.deliveries()).toMatchObject([{ source: 'wall' }])
})

it.each([
    [undefined, 400],
    [0, 0],
    [600, 60_000],
])('logs a transitiontime of %s as %i ms', (transitiontime, transitionMs) => {
    const { bridge } = testBench()
    bridge.call('PUT', '/lights/1/state', { on: true, transitiontime })
    expect(bridge.lightChanges()).toMatchObject([{ transitionMs }])
})

it('logs what caused each change', () => {
    const { bridge, create, pass } = testBench()
    bridge.call('PUT', '/lights/1/state', { on: true })
    bridge.setLight('1', { on: false })
    create('/schedules', aSchedule('PT00:00:10'))
    pass(10 * SECOND)
    const changes = bridge
        .lightChanges()
        .filter(({ lightId }) => lightId === '1')
    expect(changes.map(({ source }) => source)).toEqual([
        'request',
        'wall',
        'schedule',
    ])
})
