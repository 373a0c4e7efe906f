import { compact, zipWith } from 'es-toolkit'
import type { Lane } from '../../../domain/plan/lanes'
import {
    canSkip,
    entryKey,
    type PlanEntry,
} from '../../../domain/plan/planEntry'
import { DAY, MINUTE } from '../../../domain/time/time'
import { anAlarm, anAway, WEDNESDAY } from '../../../test/builders'
import {
    FLOOR_LAMP,
    GROUPS,
    PANTRY,
    SOFA,
    WARDROBE,
} from '../../../test/demoHome'
import { inBerlin } from '../../../test/onBridge'
import {
    anAwayIn,
    aPlannedHome,
    litDatesOf,
    litTimesOf,
} from '../../../test/plan'
import { atTime, aWakeUp, SUNRISE } from '../../../test/schedules'
import { saveAway } from '../away/manage'
import { prefetchSceneStates } from '../presets/sceneStates'
import { saveSchedule } from '../schedules/manage'
import { skipEntry } from './manage'
import { selectPlan, selectUnreadScenes } from './selectors'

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
        addForeign(
            'Breakfast',
            'W127/T07:15:00A00:10:00',
            `/groups/${GROUPS.kitchen}/action`,
            {
                on: true,
                bri: 90,
            },
        )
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
        addForeign(
            'Film',
            'W127/T20:15:00',
            `/groups/${GROUPS.livingRoom}/action`,
            {
                scene: 'filmNight',
            },
        )
        await edit()

        await edit(
            ...selectUnreadScenes(app().state()).map(prefetchSceneStates),
        )

        expect(named(plan(), 'Film')?.look).toMatchObject({
            [FLOOR_LAMP]: { on: true, xy: [0.17, 0.09] },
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
                weekdays: [WEDNESDAY],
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
