import { anAlarm, anEvent, SUNDAY, TUESDAY } from '../../test/builders'
import { atTime, aWakeUp } from '../../test/schedules'
import { DAY } from '../time/time'
import { withPause } from './exceptions'
import { firingsBetween, nextFiring } from './nextFirings'
import type { Alarm } from './schedule'

const CALENDAR = {
    zone: { name: 'Europe/Berlin', offsetMin: 60, isFixed: false },
    sky: null,
}

const tuesdayAt = (time: string) => Date.parse(`2027-01-12T${time}+01:00`)

const nextTime = (...args: Parameters<typeof nextFiring>) =>
    nextFiring(...args)?.at ?? null

it('is today while the time is still ahead', () => {
    expect(nextTime(anAlarm(), CALENDAR, tuesdayAt('06:59'))).toBe(
        tuesdayAt('07:00'),
    )
})

it('is a week away once the only weekday’s time has come', () => {
    const alarm = anAlarm({ weekdays: [TUESDAY] })

    expect(nextTime(alarm, CALENDAR, tuesdayAt('07:00'))).toBe(
        tuesdayAt('07:00') + 7 * DAY,
    )
})

it('is the end of a running fade that the bridge held from its start', () => {
    const alarm = anAlarm({ fadeMin: 30 })

    expect(
        nextTime(alarm, CALENDAR, tuesdayAt('06:45'), tuesdayAt('06:00')),
    ).toBe(tuesdayAt('07:00'))
})

it('leaves out the Sunday on which the clocks skip its time', () => {
    const alarm = anAlarm({
        trigger: { kind: 'time', time: '02:30' },
        weekdays: [SUNDAY],
    })

    expect(
        nextTime(alarm, CALENDAR, Date.parse('2027-03-21T03:00+01:00')),
    ).toBe(Date.parse('2027-04-04T02:30+02:00'))
})

it('leaves out nothing after the bridge’s clock was set back', () => {
    const heldSince = tuesdayAt('06:00') + 30 * DAY

    expect(nextTime(anAlarm(), CALENDAR, tuesdayAt('06:00'), heldSince)).toBe(
        tuesdayAt('07:00'),
    )
})

it('is unknown for dusk until the phone knows where home is', () => {
    const alarm = anAlarm({ trigger: { kind: 'dusk', delayMin: 0 } })

    expect(nextTime(alarm, CALENDAR, tuesdayAt('06:00'))).toBeNull()
})

it('is never for an event whose time has come', () => {
    const event = anEvent()

    expect(nextTime(event, CALENDAR, Date.parse(event.at))).toBeNull()
})

describe('the firings between two instants', () => {
    const NIGHT = aWakeUp({
        ...atTime('22:00'),
        end: { kind: 'time', time: '01:00' },
    })
    const onTuesday = (alarm: Alarm) =>
        firingsBetween(
            alarm,
            CALENDAR,
            tuesdayAt('00:00'),
            tuesdayAt('00:00') + DAY,
        )

    it('each have their start, fade and end, also one that began the day before', () => {
        expect(onTuesday(NIGHT)).toMatchObject([
            { date: '2027-01-11', endsAt: tuesdayAt('01:00') },
            {
                startsAt: tuesdayAt('21:30'),
                fadeEndsAt: tuesdayAt('22:00'),
                endsAt: tuesdayAt('01:00') + DAY,
            },
        ])
    })

    it('leave out the days of a pause', () => {
        const paused = withPause(NIGHT, {
            from: '2027-01-12',
            until: '2027-01-13',
        })

        expect(onTuesday(paused)).toMatchObject([{ date: '2027-01-11' }])
    })
})
