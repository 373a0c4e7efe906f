import { aDuskRule, aSchedule, testBench } from '../testBench'

it.each([
    ['a delay with no length', 607, aDuskRule({ operator: 'ddx' })],
    [
        'an unknown sensor',
        607,
        aDuskRule({ address: '/sensors/9/state/daylight', operator: 'dx' }),
    ],
    [
        'a value that is no string',
        607,
        aDuskRule({ operator: 'eq', value: false }),
    ],
    [
        'a credential in its action',
        608,
        { ...aDuskRule(), actions: [aSchedule('').command] },
    ],
    ['a long name', 7, { ...aDuskRule(), name: 'x'.repeat(33) }],
])('a rule with %s earns error %i', (_, type, body) => {
    expect(testBench().errors('POST', '/rules', body)).toEqual([type])
})

it('a full rule engine earns error 601', () => {
    expect(
        testBench({ limits: { rules: 0 } }).errors(
            'POST',
            '/rules',
            aDuskRule(),
        ),
    ).toEqual([601])
})

it("a deleted rule's id is used again", () => {
    const { bridge, create } = testBench()
    bridge.call('DELETE', `/rules/${create('/rules', aDuskRule())}`)
    expect(create('/rules', aDuskRule())).toBe('1')
})

it('a rule locks the scene that it recalls', () => {
    const { bridge, create } = testBench()
    const scene = create('/scenes', { name: 'Dusk', lights: ['1'] })
    const actions = [
        { address: '/groups/0/action', method: 'PUT', body: { scene } },
    ]
    create('/rules', { ...aDuskRule(), actions })
    expect(bridge.scenes()[scene]?.locked).toBe(true)
})
