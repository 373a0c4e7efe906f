import { compact, zipWith } from 'es-toolkit'
import { OTHER_APP } from '../../../../dev/fake-bridge/simulation/model'
import { lanesOf, type Lane } from '../../../domain/plan/lanes'
import { planDay } from '../../../domain/plan/plan'
import {
    canSkip,
    entryKey,
    type PlanEntry,
} from '../../../domain/plan/planEntry'
import { DAY, MINUTE } from '../../../domain/time/time'
import { anAlarm, anAway, anEvent } from '../../../test/builders'
import type { TestHarnessOptions } from '../../../test/harness'
import {
    anAwayIn,
    BALCONY,
    litDatesOf,
    litTimesOf,
    PANTRY,
    SOFA,
} from '../../../test/plan'
import {
    aDuskAlarm,
    aSunlitHarness,
    atTime,
    aWakeUp,
    inBerlin,
    saveSunrise,
    SUNRISE,
    WARDROBE,
} from '../../../test/schedules'
import { selectZone } from '../../core/bridgeResources/calendar'
import { selectLayout } from '../../core/home/selectors'
import { endAway, saveAway } from '../away/manage'
import { activityLogged } from '../geofence/presenceSlice'
import { prefetchSceneStates } from '../presets/sceneStates'
import { saveSchedule } from '../schedules/manage'
import { applyFix, skipEntry } from './manage'
import {
    selectClashes,
    selectHistory,
    selectPlan,
    selectUnreadScenes,
} from './selectors'

async function aPlannedHome(options?: TestHarnessOptions) {
    const harness = await aSunlitHarness({ hasV2: false, ...options })
    const { app, bridge, clock } = harness
    const plan = () => selectPlan(app().state(), clock.now())
    const clashes = () => selectClashes(app().state(), clock.now())
    return {
        ...harness,
        plan,
        clashes,
        fixFirstClash: () =>
            harness.edit(...compact([clashes()[0]?.fix]).map(applyFix)),
        history: () =>
            selectHistory(app().state(), clock.now())
                .filter(
                    (entry) =>
                        !('source' in entry) ||
                        entry.source.kind !== 'otherApp',
                )
                .map(({ kind, at }) => `${inBerlin(at)} ${kind}`),
        lanesOn: (date: string) =>
            lanesOf(
                plan(),
                selectLayout(app().state()),
                planDay(date, selectZone(app().state())),
            ),
        addForeign: (
            name: string,
            localtime: string,
            path: string,
            body: object,
        ) =>
            bridge.call('POST', '/schedules', {
                name,
                localtime,
                command: {
                    address: `/api/${OTHER_APP}${path}`,
                    method: 'PUT',
                    body,
                },
            }),
        openAt: async (instant: string) => {
            await harness.closeApp()
            await harness.waitUntil(instant)
            await harness.reopen()
        },
    }
}

describe('lanes', () => {
    const barsIn = (lanes: Lane[], name: string) =>
        lanes
            .find((lane) => lane.name === name)
            ?.bars.map(
                ({ from, until }) => `${inBerlin(from)} – ${inBerlin(until)}`,
            )

    it('carries a light over midnight until its end', async () => {
        const { edit, lanesOn } = await aPlannedHome()
        await edit(
            saveSchedule(
                anAlarm({
                    ...atTime('22:00'),
                    action: SUNRISE,
                    end: { kind: 'time', time: '01:00' },
                }),
            ),
        )

        expect(barsIn(lanesOn('2027-01-14'), 'Bedroom')).toEqual([
            'Thu 00:00 – Thu 01:00',
            'Thu 22:00 – Fri 00:00',
        ])
    })

    it('starts a wake-up that has no end from the dark each day', async () => {
        const { edit, lanesOn } = await aPlannedHome()
        await edit(saveSchedule(aWakeUp()))

        expect(barsIn(lanesOn('2027-01-14'), 'Bedroom')).toEqual([
            'Thu 06:30 – Fri 00:00',
        ])
    })

    it('gives the rooms that only All off reaches one lane together', async () => {
        const { edit, lanesOn } = await aPlannedHome()
        await edit(
            saveSchedule(aWakeUp()),
            saveSchedule(anAlarm({ id: 'night', ...atTime('23:00') })),
        )

        expect(lanesOn('2027-01-14').map(({ name }) => name)).toEqual([
            'Bedroom',
            'Balcony',
            null,
        ])
    })
})

describe('what others have made', () => {
    const named = (plan: PlanEntry[], name: string) =>
        plan.find(
            ({ source, date }) =>
                'name' in source &&
                source.name === name &&
                date === '2027-01-13',
        )

    it('reads another app’s command to a room', async () => {
        const { addForeign, edit, plan } = await aPlannedHome()
        addForeign('Breakfast', 'W127/T07:15:00A00:10:00', '/groups/2/action', {
            on: true,
            bri: 90,
        })
        await edit()

        expect(named(plan(), 'Breakfast')).toMatchObject({
            source: { kind: 'otherApp' },
            at: Date.parse('2027-01-13T07:15+01:00'),
            randomMs: 10 * MINUTE,
            look: { [PANTRY]: { on: true, bri: 90 } },
        })
    })

    it('has the colours of another app’s scene once that is read', async () => {
        const { app, addForeign, edit, plan } = await aPlannedHome()
        addForeign('Film', 'W127/T20:15:00', '/groups/1/action', {
            scene: 'filmNight',
        })
        await edit()

        await edit(
            ...selectUnreadScenes(app().state()).map(prefetchSceneStates),
        )

        expect(named(plan(), 'Film')?.look).toMatchObject({
            1: { on: true, xy: [0.17, 0.09] },
            [SOFA]: { on: false },
        })
    })

    it('has the official app’s wake-up', async () => {
        const { plan } = await aPlannedHome({ hasV2: true })

        expect(named(plan(), 'Rise and shine')).toMatchObject({
            source: { kind: 'officialApp' },
            startsAt: Date.parse('2027-01-13T06:15+01:00'),
            fadeEndsAt: Date.parse('2027-01-13T06:45+01:00'),
        })
    })
})

it.each(['later', 'earlier'] as const)(
    'plans Away to within its random offsets, where they go %s',
    async (randomOffsets) => {
        const home = await aPlannedHome({ quirks: { randomOffsets } })
        await home.edit(
            saveAway(
                anAway({
                    target: { groupIds: [], lightIds: [PANTRY] },
                    lastDay: '2027-01-19',
                }),
            ),
        )
        const entries = home
            .plan()
            .filter(({ source }) => source.kind === 'away')
        await home.closeApp()
        await home.clock.delay(9 * DAY)

        const isAsPlanned = zipWith(
            litTimesOf(home.bridge, PANTRY),
            entries,
            ({ from, until }, { startsAt, endsAt, randomMs }) =>
                Math.max(
                    Math.abs(from - startsAt),
                    Math.abs(until - Number(endsAt)),
                ) <= randomMs,
        )
        expect(isAsPlanned).toEqual([true, true, true, true])
    },
)

it('skips one day of an alarm and of Away, and no other', async () => {
    const home = await aPlannedHome()
    await home.edit(
        saveSchedule(aWakeUp({ end: { kind: 'after', minutes: 5 } })),
        saveAway(anAwayIn(home, { firstDay: '2027-01-13' })),
    )

    await home.edit(
        ...home
            .plan()
            .filter(
                (entry) =>
                    entry.date === '2027-01-14' &&
                    canSkip(entry, home.clock.now()),
            )
            .map(skipEntry),
    )
    await home.closeApp()
    await home.clock.delay(3 * DAY)

    const expected = ['2027-01-13', '2027-01-15']
    expect([
        litDatesOf(home.bridge, WARDROBE),
        litDatesOf(home.bridge, PANTRY),
    ]).toEqual([expected, expected])
})

it('ends a firing that is moved to before the previous day’s end at that end', async () => {
    const { bridge, clock, edit, plan, closeApp } = await aPlannedHome()
    const date = '2027-01-13'
    await edit(
        saveSchedule(
            anAlarm({
                ...atTime('22:45'),
                action: SUNRISE,
                weekdays: [3],
                end: { kind: 'time', time: '22:25' },
                exceptions: [{ date, movedTo: { date, time: '22:00' } }],
            }),
        ),
    )
    const planned = plan().find(({ source }) => source.id === 'alarm')?.endsAt
    await closeApp()
    await clock.delay(3 * DAY)

    const ends = compact([planned, litTimesOf(bridge, WARDROBE)[0]?.until])
    expect(ends.map(inBerlin)).toEqual(['Wed 22:25', 'Wed 22:25'])
})

it('has the plan also after a start with no connection', async () => {
    const { bridge, clock, edit, plan, launch } = await aPlannedHome({
        hasV2: true,
    })
    await edit(saveSchedule(aWakeUp()))
    const online = plan().map(entryKey)

    bridge.switches.unreachable = true
    const app = await launch()

    expect(selectPlan(app.state(), clock.now()).map(entryKey)).toEqual(online)
})

describe('clashes', () => {
    it('finds none in an ordinary day', async () => {
        const { edit, clashes } = await aPlannedHome()
        await edit(
            saveSchedule(aWakeUp()),
            saveSchedule(aDuskAlarm(0, { id: 'dusk' })),
            saveSchedule(anAlarm({ id: 'night', ...atTime('23:00') })),
        )

        expect(clashes()).toEqual([])
    })

    it('finds an “off” in the midst of a sunrise, and its fix lets the sunrise finish', async () => {
        const { bridge, edit, clashes, fixFirstClash, closeApp, waitUntil } =
            await aPlannedHome()
        await edit(
            saveSchedule(aWakeUp()),
            saveSchedule(anAlarm({ id: 'off', ...atTime('06:45') })),
        )
        expect(clashes()[0]).toMatchObject({
            kind: 'fight',
            lightIds: [WARDROBE],
        })

        await fixFirstClash()
        await closeApp()
        await waitUntil('2027-01-13T07:01+01:00')

        expect([bridge.light(WARDROBE).bri, bridge.light(SOFA).on]).toEqual([
            254,
            false,
        ])
    })

    it('finds another app’s “off” that cuts an outdoor light short', async () => {
        const { edit, clashes } = await aPlannedHome()
        await edit(
            saveSunrise({ [BALCONY]: { on: true } }),
            saveSchedule(aDuskAlarm(0, { end: { kind: 'dawn' } })),
        )

        expect(clashes()[0]).toMatchObject({
            kind: 'fight',
            source: { name: 'Balcony off' },
        })
    })

    it('finds a dusk that comes after its “off”, and its fix keeps the light from burning all night', async () => {
        const { bridge, edit, clashes, fixFirstClash, closeApp, waitUntil } =
            await aPlannedHome({ now: '2027-06-20T10:00Z' })
        await edit(
            saveSchedule(aDuskAlarm()),
            saveSchedule(anAlarm({ id: 'off', ...atTime('20:30') })),
        )
        expect(clashes()[0]).toMatchObject({
            kind: 'onAfterOff',
            lightIds: [WARDROBE],
        })

        await fixFirstClash()
        await closeApp()
        await waitUntil('2027-06-21T02:00+02:00')

        expect(bridge.light(WARDROBE).on).toBe(false)
    })

    it('finds a start in the hour that the clocks skip, and its fix makes it fire', async () => {
        const { bridge, edit, clashes, fixFirstClash, closeApp, clock } =
            await aPlannedHome({ now: '2027-03-27T10:00Z' })
        await edit(saveSchedule(aWakeUp(atTime('03:10'))))
        expect(clashes()).toMatchObject([{ kind: 'skippedHour' }])

        await fixFirstClash()
        await closeApp()
        await clock.delay(DAY)

        expect(bridge.light(WARDROBE)).toMatchObject({ on: true, bri: 254 })
    })
})

describe('history', () => {
    it('says “ran” where a rule shows it, and “due” for the day before', async () => {
        const { edit, openAt, history } = await aPlannedHome()
        await edit(saveSchedule(aWakeUp()))

        await openAt('2027-01-14T09:00+01:00')

        expect(history()).toEqual(['Thu 06:30 ran', 'Wed 07:00 due'])
    })

    it('remembers a run that the bridge has forgotten', async () => {
        const { bridge, edit, openAt, history } = await aPlannedHome()
        await edit(saveSchedule(aWakeUp()))
        await openAt('2027-01-13T09:00+01:00')

        bridge.restart()
        await openAt('2027-01-13T12:00+01:00')

        expect(history()).toEqual(['Wed 06:30 ran'])
    })

    it('goes back two days, and only calls a plain alarm due', async () => {
        const { edit, openAt, history } = await aPlannedHome()
        await edit(saveSchedule(anAlarm()))

        await openAt('2027-01-18T06:00+01:00')

        expect(history()).toEqual(['Sun 07:00 due', 'Sat 07:00 due'])
    })

    it('has a fired event and an arrival', async () => {
        const { app, edit, openAt, history } = await aPlannedHome()
        app().dispatch(
            activityLogged({
                at: '2027-01-12T17:30:00.000Z',
                crossing: 'arrive',
                outcome: { kind: 'noProfile' },
            }),
        )
        await edit(saveSchedule(anEvent()))

        await openAt('2027-01-13T06:00+01:00')

        expect(history()).toEqual(['Tue 21:00 ran', 'Tue 18:30 crossing'])
    })

    it('does not call an alarm due that Away had paused', async () => {
        const { edit, openAt, history } = await aPlannedHome()
        await edit(
            saveSchedule(anAlarm()),
            saveAway(anAway({ pausedAlarmIds: ['alarm'] })),
        )
        await openAt('2027-01-20T12:00+01:00')

        await edit(endAway())

        expect(history()).toEqual([])
    })
})
