import { aSchedule, MINUTE, testBench } from '../testBench'

const TIMER = aSchedule('PT00:10:00')

it.each([
    '2027-01-04T12:00:00',
    '2027-02-30T07:00:00',
    'W000/T07:00:00',
    'W128/T07:00:00',
    'W64/T07:00:00',
    'PT24:00:00',
    'PT00:00:00',
])('the time %s earns error 7', (localtime) => {
    expect(
        testBench().errors('POST', '/schedules', aSchedule(localtime)),
    ).toEqual([7])
})

it.each([
    ['a long name', 7, { ...TIMER, name: 'x'.repeat(33) }],
    ['a long description', 7, { ...TIMER, description: 'x'.repeat(65) }],
    ['a 65-character address', 7, aSchedule('PT00:10:00', {}, 'x'.repeat(44))],
    [
        'a 91-character body',
        7,
        aSchedule('PT00:10:00', { scene: 'x'.repeat(79) }),
    ],
    ['no command', 5, { localtime: 'PT00:10:00' }],
    ['no credential in its address', 706, aSchedule('PT00:10:00', {}, '')],
    ['both kinds of time', 703, { ...TIMER, time: 'PT00:10:00' }],
    [
        'weekdays and autodelete',
        6,
        { ...aSchedule('W127/T07:00:00'), autodelete: false },
    ],
])('a schedule with %s earns error %i', (_, type, body) => {
    expect(testBench().errors('POST', '/schedules', body)).toEqual([type])
})

it('a bridge with no time zone earns error 702', () => {
    expect(
        testBench({ timeZone: 'none' }).errors('POST', '/schedules', TIMER),
    ).toEqual([702])
})

it('a full bridge earns error 701', () => {
    expect(
        testBench({ limits: { schedules: 0 } }).errors(
            'POST',
            '/schedules',
            TIMER,
        ),
    ).toEqual([701])
})

it('an expired schedule can be enabled only with a new time', () => {
    const { create, errors, pass } = testBench()
    create('/schedules', {
        ...aSchedule('2027-01-04T12:01:00'),
        autodelete: false,
    })
    pass(MINUTE)
    const status = 'enabled'
    expect(errors('PUT', '/schedules/1', { status })).toEqual([705])
    expect(
        errors('PUT', '/schedules/1', {
            status,
            localtime: '2027-01-04T13:00:00',
        }),
    ).toEqual([])
})

it('a read adds the time in UTC', () => {
    const { bridge, create } = testBench()
    create('/schedules', aSchedule('2027-01-05T07:00:00'))
    expect(bridge.schedules()[1]?.time).toBe('2027-01-05T06:00:00')
})

it('a duplicate name gains a number', () => {
    const { bridge, create } = testBench()
    create('/schedules', { ...TIMER, name: 'Tea' })
    create('/schedules', { ...TIMER, name: 'Tea' })
    expect(bridge.schedules()[2]?.name).toBe('Tea 1')
})

it("a fired schedule's id is used again", () => {
    const { create, pass } = testBench()
    create('/schedules', TIMER)
    pass(10 * MINUTE)
    expect(create('/schedules', TIMER)).toBe('1')
})

it.each(['/schedules/1', '/rules/1'])(
    'a schedule that edits %s earns error 706',
    (path) => {
        const command = {
            address: `/api/user${path}`,
            method: 'PUT',
            body: { status: 'enabled' },
        }
        expect(
            testBench().errors('POST', '/schedules', { ...TIMER, command }),
        ).toEqual([706])
    },
)
