import { CLOCK, ruleBench, when } from '../ruleBench'
import { HOUR } from '../testBench'

it.each([
    ['in', 'W032/T22:00:00/T06:00:00', '2027-01-05T22:00'],
    ['not in', 'W032/T08:00:00/T10:00:00', '2027-01-05T10:00'],
    ['not in', 'W032/T22:00:00/T06:00:00', '2027-01-06T06:00'],
    ['not in', 'W001/T22:00:00/T06:00:00', '2027-01-11T06:00'],
])('"%s %s" triggers once in a week, at %s', (operator, window, time) => {
    const { bridge, addRule, pass } = ruleBench()
    addRule([when(CLOCK, operator, window)])
    pass(7 * 24 * HOUR)
    expect(bridge.deliveries()).toMatchObject([
        { at: Date.parse(`${time}+01:00`) },
    ])
})

it('fires nothing for a rule that is created inside its window', () => {
    const { addRule, firings, pass } = ruleBench()
    addRule([when(CLOCK, 'in', 'T11:00:00/T14:00:00')])
    pass(HOUR)
    expect(firings()).toBe(0)
})

it('does not fire again after a restart inside the window', () => {
    const { bridge, addRule, pass } = ruleBench()
    addRule([when(CLOCK, 'in', 'T12:30:00/T18:00:00')])
    pass(HOUR)
    bridge.restart()
    pass(HOUR)
    expect(bridge.deliveries()).toHaveLength(1)
})

it('fires nothing when the clock jumps into the window', () => {
    const { bridge, addRule, firings, pass } = ruleBench()
    addRule([when(CLOCK, 'in', 'T12:30:00/T18:00:00')])
    bridge.jumpClock(HOUR)
    pass(HOUR)
    expect(firings()).toBe(0)
})

it('follows a change of time zone', () => {
    const { bridge, addRule, pass } = ruleBench()
    addRule([when(CLOCK, 'in', 'T18:00:00/T19:00:00')])
    bridge.call('PUT', '/config', { timezone: 'Europe/London' })
    pass(12 * HOUR)
    expect(bridge.deliveries()).toMatchObject([
        { at: Date.parse('2027-01-04T18:00Z') },
    ])
})
