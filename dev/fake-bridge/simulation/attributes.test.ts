import { ruleBench, when } from '../ruleBench'
import { MINUTE } from '../testBench'

it.each([
    ['/lights/1/state/on', 1],
    ['/lights/2/state/on', 0],
    ['/groups/0/state/any_on', 1],
    ['/groups/1/state/any_on', 1],
    ['/groups/1/state/all_on', 0],
])('when light 1 goes on, a rule on %s fires %i times', (address, times) => {
    const { bridge, addRule, firings, pass } = ruleBench()
    addRule([when(address, 'eq', 'true')])
    bridge.call('PUT', '/lights/1/state', { on: true })
    pass(MINUTE)
    expect(firings()).toBe(times)
})

it('triggers a rule on all_on when the last light goes on at the wall', () => {
    const { bridge, addRule, firings } = ruleBench()
    addRule([when('/groups/1/state/all_on', 'eq', 'true')])
    bridge.setLight('1', { on: true })
    bridge.setLight('2', { on: true })
    expect(firings()).toBe(1)
})
