import { aClipSensor, aRule, put, ruleBench } from '../ruleBench'
import { OTHER_APP } from '../simulation/model'
import { testBench } from '../testBench'

const aResourcelink = (...links: string[]) => ({
    name: 'Hall',
    classid: 10011,
    links,
})

function withLinkedSensor(recycle: boolean) {
    const bench = testBench()
    bench.create('/sensors', { ...aClipSensor(), recycle })
    bench.create('/resourcelinks', aResourcelink('/sensors/2'))
    return bench
}

it('reads a resourcelink back with its owner', () => {
    expect(
        withLinkedSensor(true).bridge.call('GET', '/resourcelinks/1'),
    ).toEqual({
        ...aResourcelink('/sensors/2'),
        description: '',
        type: 'Link',
        owner: OTHER_APP,
        recycle: false,
    })
})

it.each([
    ['DELETE', null],
    ['PUT', { links: ['/lights/1'] }],
])('recycles a resource once a %s leaves it unlinked', (method, body) => {
    const { bridge } = withLinkedSensor(true)
    bridge.call(method, '/resourcelinks/1', body)
    expect(bridge.sensors()).not.toHaveProperty('2')
})

it('keeps an unlinked resource that was created without recycle', () => {
    const { bridge } = withLinkedSensor(false)
    bridge.call('DELETE', '/resourcelinks/1')
    expect(bridge.sensors()).toHaveProperty('2')
})

it('keeps a resource that another resourcelink names', () => {
    const { bridge, create } = withLinkedSensor(true)
    create('/resourcelinks', aResourcelink('/sensors/2'))
    bridge.call('DELETE', '/resourcelinks/1')
    expect(bridge.sensors()).toHaveProperty('2')
})

it('recycles a scene together with the rule that locks it', () => {
    const { bridge, create } = ruleBench()
    const scene = create('/scenes', {
        name: 'Spare',
        lights: ['1'],
        recycle: true,
    })
    const actions = [put('/groups/0/action', { scene })]
    create('/rules', { ...aRule(), actions, recycle: true })
    create('/resourcelinks', aResourcelink(`/scenes/${scene}`, '/rules/1'))
    bridge.call('DELETE', '/resourcelinks/1')
    expect(bridge.scenes()).toEqual({})
})

it('drops the link to a deleted resource', () => {
    const { bridge } = withLinkedSensor(true)
    bridge.call('DELETE', '/sensors/2')
    expect(bridge.resourcelinks()[1]?.links).toEqual([])
})

it.each(['/sensors/9', '/lights/1/state', 'lights/1'])(
    'answers error 7 to the link %s',
    (link) => {
        expect(
            testBench().errors('POST', '/resourcelinks', aResourcelink(link)),
        ).toEqual([7])
    },
)

it.each([
    ['a full bridge', 11, { limits: { resourcelinks: 0 } }],
    ['API 1.10', 3, { apiVersion: '1.10.0' }],
])('refuses a resourcelink on %s with error %i', (_, type, options) => {
    expect(
        testBench(options).errors(
            'POST',
            '/resourcelinks',
            aResourcelink('/lights/1'),
        ),
    ).toEqual([type])
})
