import { aDuskRule, testBench } from '../testBench'
import type { Body } from '../wire'

// On 4 January the sun sets at about 16:06 in Berlin, and the sensor reports dusk
// half an hour before.
function litAt(rule: Body, ...times: string[]) {
    const { bridge, create, jumpTo } = testBench()
    bridge.call('PUT', '/sensors/1/config', {
        lat: '052.5200N',
        long: '013.4050E',
    })
    create('/rules', rule)
    return times.map((time) => {
        jumpTo(`2027-01-${time}+01:00`)
        return bridge.light('1').on
    })
}

function duskWithin(value: string) {
    return aDuskRule(
        { operator: 'dx' },
        { address: '/config/localtime', operator: 'in', value },
    )
}

it("a rule fires at sunset, moved by the sensor's offset", () => {
    expect(litAt(aDuskRule(), '04T15:33', '04T15:39')).toEqual([false, true])
})

it('a delayed rule fires that much later', () => {
    const rule = aDuskRule({ operator: 'ddx', value: 'PT01:00:00' })
    expect(litAt(rule, '04T16:33', '04T16:39')).toEqual([false, true])
})

it('a rule for Wednesdays waits for Wednesday', () => {
    const rule = duskWithin('W016/T00:00:00/T23:00:00')
    expect(litAt(rule, '06T15:00', '06T16:00')).toEqual([false, true])
})

it('an interval over midnight belongs to the day on which it starts', () => {
    const rule = duskWithin('W064/T20:00:00/T17:00:00')
    expect(litAt(rule, '04T16:00', '05T16:00')).toEqual([false, true])
})

it('a disabled rule does not fire', () => {
    expect(litAt({ ...aDuskRule(), status: 'disabled' }, '09T20:00')).toEqual([
        false,
    ])
})

it('no dusk comes to a bridge without a location', () => {
    const { bridge, create, jumpTo } = testBench()
    create('/rules', aDuskRule())
    jumpTo('2027-01-09T20:00Z')
    expect(bridge.rules()[1]?.timestriggered).toBe(0)
})
