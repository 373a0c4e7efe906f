import { aSchedule, MINUTE, testBench } from '../testBench'

function firstFiring({ bridge, jumpTo }: ReturnType<typeof testBench>) {
    jumpTo('2028-01-01T00:00Z')
    const [change] = bridge.lightChanges()
    return change ? new Date(change.at).toISOString().slice(0, 16) : 'never'
}

it.each([
    ['2027-01-04T11:00', '2027-01-05T07:30:00', '2027-01-05T06:30'],
    ['2027-01-04T11:00', 'PT23:59:00', '2027-01-05T10:59'],
    ['2027-01-04T11:00', 'W064/T07:30:00', '2027-01-11T06:30'],
    ['2027-01-04T11:00', 'W001/T00:30:00', '2027-01-09T23:30'],
    ['2027-03-27T12:00', 'W127/T07:00:00', '2027-03-28T05:00'],
    ['2027-03-27T12:00', 'W001/T02:30:00', '2027-04-04T00:30'],
    ['2027-03-27T12:00', '2027-03-28T02:30:00', 'never'],
    ['2027-10-30T12:00', 'W127/T02:30:00', '2027-10-31T00:30'],
    ['2027-10-31T00:45', 'W127/T02:30:00', '2027-11-01T01:30'],
])('made at %s UTC, %s in Berlin first fires: %s', (now, localtime, firing) => {
    const bench = testBench()
    bench.jumpTo(`${now}Z`)
    bench.create('/schedules', aSchedule(localtime))
    expect(firstFiring(bench)).toBe(firing)
})

it('a bridge whose clock is ahead fires early', () => {
    const bench = testBench({ clockSkewMs: 5 * MINUTE })
    bench.create('/schedules', aSchedule('2027-01-04T13:00:00'))
    expect(firstFiring(bench)).toBe('2027-01-04T11:55')
})

it('a schedule follows a change of time zone', () => {
    const bench = testBench()
    bench.create('/schedules', aSchedule('W127/T07:00:00'))
    bench.bridge.call('PUT', '/config', { timezone: 'America/New_York' })
    expect(firstFiring(bench)).toBe('2027-01-04T12:00')
})

it.each([
    ['PUT', { status: 'enabled' }, '2027-01-04T11:14'],
    ['PUT', { name: 'Tea' }, '2027-01-04T11:10'],
    ['PUT', { status: 'disabled' }, 'never'],
    ['DELETE', null, 'never'],
])(
    'after %s %j at 11:04, a timer due at 11:10 fires: %s',
    (method, body, firing) => {
        const bench = testBench()
        bench.create('/schedules', aSchedule('PT00:10:00'))
        bench.pass(4 * MINUTE)
        bench.bridge.call(method, '/schedules/1', body)
        expect(firstFiring(bench)).toBe(firing)
    },
)

it('a schedule with a revoked credential does nothing', () => {
    const bench = testBench()
    const username = bench.bridge.addUser()
    bench.create('/schedules', aSchedule('PT00:10:00', { on: true }, username))
    bench.bridge.revoke(username)
    expect(firstFiring(bench)).toBe('never')
})

it('a jump over days fires everything in time order', () => {
    const { bridge, create, jumpTo } = testBench()
    create('/schedules', aSchedule('W127/T23:00:00', { on: false }))
    create('/schedules', aSchedule('W127/T18:00:00'))
    jumpTo('2027-01-06T19:00Z')
    const changes = bridge
        .lightChanges()
        .filter(({ lightId }) => lightId === '1')
    expect(changes.map(({ state }) => state.on)).toEqual([
        true,
        false,
        true,
        false,
        true,
    ])
})

it('without autodelete, a fired schedule stays as disabled', () => {
    const { bridge, create, pass } = testBench()
    create('/schedules', { ...aSchedule('PT00:01:00'), autodelete: false })
    pass(MINUTE)
    expect(bridge.schedules()[1]?.status).toBe('disabled')
})

it('a repeated timer goes after its last run', () => {
    const { bridge, create, pass } = testBench()
    create('/schedules', aSchedule('R02/PT00:01:00'))
    pass(MINUTE)
    expect(bridge.schedules()[1]?.starttime).toBe('2027-01-04T11:01:00')
    pass(MINUTE)
    expect(bridge.schedules()).toEqual({})
})
