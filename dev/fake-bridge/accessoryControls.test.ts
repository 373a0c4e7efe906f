import { demoHome } from './homes/demoHome'
import {
    DEMO_DIMMER,
    DEMO_MOTION,
    officialMotionSetup,
} from './homes/fakeAccessories'
import { operateAccessory } from './panel/accessories'
import { MINUTE, SECOND, testBench } from './testBench'

it('runs both a rule and the official app’s set-up for one press', () => {
    const { bridge, create, pass } = testBench({ home: demoHome() })
    create('/rules', {
        conditions: [
            {
                address: '/sensors/40/state/buttonevent',
                operator: 'eq',
                value: '4000',
            },
        ],
        actions: [
            { address: '/lights/1/state', method: 'PUT', body: { on: false } },
        ],
    })

    bridge.pressButton(DEMO_DIMMER.sensorId, 4)
    pass(SECOND)

    expect([bridge.light('1').on, bridge.light('10').on]).toEqual([
        false,
        false,
    ])
})

it('reports a hold as a press, repeats and a long release', () => {
    const { bridge, pass } = testBench({ home: demoHome() })
    bridge.pressButton(DEMO_DIMMER.sensorId, 2, 2 * SECOND)

    const codes = [0, SECOND, SECOND].map((ms) => {
        pass(ms)
        return bridge.sensors()[40]?.state.buttonevent
    })

    expect(codes).toEqual([2000, 2001, 2003])
})

it('runs the official app’s motion set-up when the page’s button walks past', () => {
    const configuration = officialMotionSetup(DEMO_MOTION.address, '3')
    const { bridge, pass } = testBench({
        home: {
            ...demoHome(),
            v2: {
                behaviors: {
                    motion: {
                        name: 'Motion',
                        script: 'motion',
                        enabled: true,
                        configuration,
                    },
                },
            },
        },
    })

    operateAccessory(bridge, '41 Walk past')

    pass(5 * MINUTE)
    expect(bridge.light('9').on).toBe(true)
    pass(MINUTE)
    expect(bridge.light('9').on).toBe(false)
})
