import { aFakeLight, demoHome } from './homes'
import { aDuskRule, testBench } from './testBench'

describe('a factory reset', () => {
    it.each(['lights', 'groups', 'scenes', 'schedules', 'rules'])(
        'leaves no %s',
        (kind) => {
            const { bridge, create } = testBench({ home: demoHome() })
            create('/rules', aDuskRule())
            bridge.factoryReset()
            expect(bridge.call('GET', `/${kind}`)).toEqual({})
        },
    )

    it('forgets a credential', () => {
        const { bridge } = testBench()
        const username = bridge.addUser()
        bridge.factoryReset()
        expect(bridge.config().whitelist).not.toHaveProperty(username)
    })

    it('keeps the bridge id', () => {
        const { bridge } = testBench()
        bridge.factoryReset()
        expect(bridge.config().bridgeid).toBe(bridge.id)
    })
})

it('joins a light at once, under the lowest free id', () => {
    const { bridge } = testBench()
    bridge.call('DELETE', '/lights/3')
    expect(bridge.joinLight(aFakeLight('color', 'New'))).toBe('3')
    expect(bridge.lights()[3]?.name).toBe('New')
})
