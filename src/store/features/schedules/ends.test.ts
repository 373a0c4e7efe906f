import { getTimes } from 'suncalc'
import type { Alarm } from '../../../domain/schedules/schedule'
import { DAY, MINUTE, SECOND } from '../../../domain/time/time'
import {
    anAlarm,
    BERLIN,
    SATURDAY,
    TUESDAY,
    WEDNESDAY,
} from '../../../test/builders'
import { PLUG, WARDROBE } from '../../../test/demoHome'
import { switchingsOf } from '../../../test/onBridge'
import { berlinText, datesFrom } from '../../../test/plan'
import {
    aDuskAlarm,
    aSunlitHarness,
    atTime,
    aWakeUp,
    saveSunrise,
    SUNRISE,
    WITH_PLUG,
} from '../../../test/schedules'
import { pauseAlarm, skipNextFiring } from './exceptions'
import { saveSchedule } from './manage'

const JUNE = '2027-06-15T12:00+02:00'
const until = (time: string) => ({ end: { kind: 'time', time } }) as const

/** What the light does in two days with the app closed. */
async function twoDaysOf(
    changes: Partial<Alarm>,
    now?: string,
    position = BERLIN,
) {
    const { bridge, clock, edit, closeApp } = await aSunlitHarness(
        { now },
        position,
    )
    await edit(saveSchedule(anAlarm({ action: SUNRISE, ...changes })))
    await closeApp()
    await clock.delay(2 * DAY)
    return switchingsOf(bridge)
}

it('lights a porch from dusk to 23:00', async () => {
    expect(await twoDaysOf(aDuskAlarm(0, until('23:00')))).toEqual([
        expect.stringMatching(/^Wed 15:4\d on$/),
        'Wed 23:00 off',
        expect.stringMatching(/^Thu 15:\d\d on$/),
    ])
})

it('counts a length of time from the end of the fade', async () => {
    expect(
        await twoDaysOf({
            weekdays: [WEDNESDAY],
            fadeMin: 30,
            end: { kind: 'after', minutes: 45 },
        }),
    ).toEqual(['Wed 06:30 on', 'Wed 07:45 off'])
})

it('ends after midnight on a weekday that is not its own', async () => {
    expect(
        await twoDaysOf({
            ...atTime('22:00'),
            ...until('01:00'),
            weekdays: [TUESDAY],
        }),
    ).toEqual(['Tue 22:00 on', 'Wed 01:00 off'])
})

it('stays off in Oslo in June, where dusk comes after 22:00', async () => {
    expect(
        await twoDaysOf(aDuskAlarm(0, until('22:00')), JUNE, {
            lat: 59.91,
            lng: 10.75,
        }),
    ).toEqual([])
})

it('lights from 06:00 until dawn in January', async () => {
    expect(
        await twoDaysOf({
            ...atTime('06:00'),
            weekdays: [WEDNESDAY],
            onlyWhenDark: true,
            end: { kind: 'dawn' },
        }),
    ).toEqual(['Wed 06:00 on', expect.stringMatching(/^Wed 08:4\d off$/)])
})

it.each<[string, Partial<Alarm>]>([
    ['only when dark', { onlyWhenDark: true }],
    ['only when dark, with a fade,', { onlyWhenDark: true, fadeMin: 10 }],
    ['until dawn', { end: { kind: 'dawn' } }],
])('does not fire at 06:00 %s in June', async (_, changes) => {
    expect(await twoDaysOf({ ...atTime('06:00'), ...changes }, JUNE)).toEqual(
        [],
    )
})

describe('a fade that is only for the dark', () => {
    /** A dawn in the last seconds of a minute, in which a fade puts its lights at their minimum. */
    const DAWN = Number(
        datesFrom('2027-01-14', 300)
            .map((date) =>
                getTimes(new Date(`${date}T11:00Z`), BERLIN.lat, BERLIN.lng),
            )
            .map(({ sunrise }) => Number(sunrise) + 30 * MINUTE)
            .find(
                (dawn) =>
                    Math.abs((dawn % MINUTE) - 57.5 * SECOND) < 2 * SECOND,
            ),
    )
    const ALARM_AT = Math.ceil(DAWN / MINUTE) * MINUTE + 30 * MINUTE

    it.each<[string, Partial<Alarm>]>([
        ['no end', {}],
        ['an end after a while', { end: { kind: 'after', minutes: 60 } }],
        ['an end at a time', until('12:00')],
    ])(
        'reaches its look as promised if dawn comes in its first seconds, with %s',
        async (_, changes) => {
            const { bridge, clock, edit, closeApp, firesAt } =
                await aSunlitHarness({
                    now: new Date(DAWN - 10 * MINUTE).toISOString(),
                })
            const time = berlinText(ALARM_AT).slice(11)
            await edit(
                saveSchedule(
                    aWakeUp({
                        ...atTime(time),
                        onlyWhenDark: true,
                        ...changes,
                    }),
                ),
            )
            expect(firesAt()).toBe(ALARM_AT)
            await closeApp()

            await clock.delay(ALARM_AT - clock.now())

            expect(bridge.light(WARDROBE)).toMatchObject({ on: true, bri: 254 })
        },
    )
})

it('does not fire at 17:00 until dusk in January', async () => {
    expect(
        await twoDaysOf({ ...atTime('17:00'), end: { kind: 'dusk' } }),
    ).toEqual([])
})

it.each([
    ['2027-03-27T20:00+01:00', '06:00', 'Sun 06:00 off'],
    ['2027-10-30T20:00+02:00', '06:00', 'Sun 06:00 off'],
    ['2027-03-27T20:00+01:00', '02:30', 'Sun 03:00 off'],
    ['2027-10-30T20:00+02:00', '02:30', 'Sun 02:30 off'],
])(
    'after %s, when the clocks change, an end at %s comes as %s',
    async (now, time, off) => {
        expect(
            await twoDaysOf(
                { ...atTime('22:00'), ...until(time), weekdays: [SATURDAY] },
                now,
            ),
        ).toEqual(['Sat 22:00 on', off])
    },
)

it('switches nothing off on a day on which it did not start', async () => {
    const { bridge, clock, edit, closeApp } = await aSunlitHarness({
        now: JUNE,
    })
    await edit(
        saveSchedule(
            anAlarm({ action: SUNRISE, onlyWhenDark: true, ...until('08:00') }),
        ),
    )
    await closeApp()

    bridge.setLight(WARDROBE, { on: true })
    await clock.delay(2 * DAY)

    expect(bridge.light(WARDROBE).on).toBe(true)
})

it('switches no plug on after a dawn that came during the fade', async () => {
    const { bridge, clock, edit, closeApp } = await aSunlitHarness()
    await edit(
        saveSunrise(WITH_PLUG),
        saveSchedule(aWakeUp({ ...atTime('09:00'), end: { kind: 'dawn' } })),
    )
    await closeApp()

    await clock.delay(DAY)

    expect(switchingsOf(bridge)).toEqual([
        'Wed 08:30 on',
        expect.stringMatching(/^Wed 08:4\d off$/),
    ])
    expect(switchingsOf(bridge, PLUG)).toEqual([])
})

it.each([
    [
        'its preset is edited',
        saveSunrise({ [WARDROBE]: { on: true, bri: 90 } }),
        'Wed 23:00 off',
    ],
    ['tomorrow is skipped', skipNextFiring('alarm'), 'Wed 23:00 off'],
    ['it is paused', pauseAlarm('alarm', '2027-02-01'), 'Wed 23:00 off'],
    [
        'its end is moved',
        saveSchedule(aDuskAlarm(0, until('22:00'))),
        'Wed 22:00 off',
    ],
])('a lit porch still goes off after %s', async (_, change, off) => {
    const { bridge, edit, closeApp, waitUntil, reopen } = await aSunlitHarness()
    await edit(saveSchedule(aDuskAlarm(0, until('23:00'))))
    await closeApp()
    await waitUntil('2027-01-13T20:00+01:00')
    await reopen()

    await edit(change)
    await closeApp()
    await waitUntil('2027-01-14T12:00+01:00')

    expect(switchingsOf(bridge).at(-1)).toBe(off)
})
