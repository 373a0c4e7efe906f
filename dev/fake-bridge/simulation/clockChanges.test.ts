import { aSchedule, HOUR, MINUTE, testBench } from '../testBench'

it('tells the new time after a jump', () => {
    const { bridge } = testBench()
    bridge.jumpClock(-HOUR)
    expect(bridge.config().localtime).toBe('2027-01-04T11:00:00')
})

it('leaves a one-off that a jump passes over enabled and unfired', () => {
    const { bridge, create, pass } = testBench()
    create('/schedules', aSchedule('2027-01-04T12:30:00'))
    bridge.jumpClock(HOUR)
    pass(HOUR)
    expect(bridge.deliveries()).toEqual([])
    expect(bridge.schedules()[1]?.status).toBe('enabled')
})

it('fires a schedule by the new clock, and logs it by the injected one', () => {
    const { bridge, create, pass } = testBench()
    create('/schedules', aSchedule('W127/T14:00:00'))
    bridge.jumpClock(HOUR)
    pass(HOUR)
    expect(bridge.lightChanges()[0]?.at).toBe(
        Date.parse('2027-01-04T13:00+01:00'),
    )
})

it('fires a weekly schedule again after a jump back over it', () => {
    const { bridge, create, pass } = testBench()
    create('/schedules', aSchedule('W127/T12:30:00'))
    pass(HOUR)
    bridge.jumpClock(-HOUR)
    pass(HOUR)
    expect(
        bridge.deliveries().filter(({ lightId }) => lightId === '1'),
    ).toHaveLength(2)
})

it.each([HOUR, -HOUR])(
    "keeps a timer's remaining time over a jump of %i ms",
    (ms) => {
        const { bridge, create, pass } = testBench()
        create('/schedules', aSchedule('PT00:10:00'))
        pass(4 * MINUTE)
        bridge.jumpClock(ms)
        pass(HOUR)
        expect(bridge.lightChanges()[0]?.at).toBe(
            Date.parse('2027-01-04T12:10+01:00'),
        )
    },
)

it('leaves a running fade where it was', () => {
    const { bridge, pass } = testBench()
    bridge.setLight('3', { on: true, bri: 100 })
    bridge.call('PUT', '/lights/3/state', { bri: 200, transitiontime: 6000 })
    pass(5 * MINUTE)
    bridge.jumpClock(HOUR)
    expect(bridge.light('3').bri).toBe(150)
})
