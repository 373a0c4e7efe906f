import { aClipSensor, aRule, FLAG, ruleBench, STATUS, when } from '../ruleBench'

it('counts the free rules, conditions and actions', () => {
    const { bridge, addRule } = ruleBench()
    addRule([when(STATUS, 'dx'), when(FLAG, 'eq', 'true')])
    expect(bridge.call('GET', '/capabilities')).toHaveProperty('rules', {
        available: 249,
        total: 250,
        conditions: { available: 1498, total: 1500 },
        actions: { available: 999, total: 1000 },
    })
})

it('counts the free sensors of each kind', () => {
    expect(ruleBench().bridge.call('GET', '/capabilities')).toHaveProperty(
        'sensors',
        {
            available: 247,
            total: 250,
            clip: { available: 247, total: 250 },
            zll: { available: 64, total: 64 },
            zgp: { available: 64, total: 64 },
        },
    )
})

it('counts the free resourcelinks', () => {
    const { bridge, create } = ruleBench()
    create('/resourcelinks', {
        name: 'Hall',
        classid: 1,
        links: ['/sensors/2'],
    })
    expect(bridge.call('GET', '/capabilities')).toHaveProperty(
        'resourcelinks',
        { available: 63, total: 64 },
    )
})

it.each(['conditions', 'actions'])(
    'answers error 601 once the %s are used up',
    (list) => {
        const { create, errors } = ruleBench({ limits: { [list]: 1 } })
        create('/rules', aRule())
        expect(errors('POST', '/rules', aRule())).toEqual([601])
    },
)

it('lets a rule on a full bridge replace its conditions, but not add one', () => {
    const { create, errors } = ruleBench({ limits: { conditions: 1 } })
    create('/rules', aRule())
    const condition = when(FLAG, 'dx')
    expect(errors('PUT', '/rules/1', { conditions: [condition] })).toEqual([])
    expect(
        errors('PUT', '/rules/1', { conditions: [condition, condition] }),
    ).toEqual([601])
})

it.each([
    [200, 'rules', aRule()],
    [64, 'sensors', aClipSensor()],
] as const)('holds only %i %s before API 1.15', (most, kind, body) => {
    const { bridge } = ruleBench({ apiVersion: '1.14.0' })
    for (let count = 0; count <= most; count += 1) {
        bridge.call('POST', `/${kind}`, body)
    }
    expect(Object.keys(bridge[kind]())).toHaveLength(most)
})
