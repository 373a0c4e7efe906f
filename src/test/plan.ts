import { TZDate } from '@date-fns/tz'
import { format } from 'date-fns/format'
import { chunk, compact, range } from 'es-toolkit'
import type { FakeBridge } from '../../dev/fake-bridge/fakeBridge'
import { OTHER_APP } from '../../dev/fake-bridge/simulation/model'
import type { RunningApp } from '../../dev/harness/runningApp'
import type { Away } from '../domain/away/away'
import { lanesOf } from '../domain/plan/lanes'
import { planDay } from '../domain/plan/plan'
import { DAY } from '../domain/time/time'
import { selectZone } from '../store/core/bridgeResources/calendar'
import { selectLayout } from '../store/core/home/selectors'
import { saveAway } from '../store/features/away/manage'
import { applyFix } from '../store/features/plan/manage'
import {
    selectClashes,
    selectHistory,
    selectPlan,
} from '../store/features/plan/selectors'
import { selectAwayStatus } from '../store/features/schedules/awayStatus'
import { saveSchedule } from '../store/features/schedules/manage'
import { anAway } from './builders'
import type { TestHarnessOptions } from './harness'
import { inBerlin, onOffDeliveries } from './onBridge'
import { groupNamed } from './presets'
import { aSunlitHarness, aWakeUp } from './schedules'

/** The living room and the kitchen look lived in. */
export function anAwayIn(
    { app }: { app: () => RunningApp },
    changes: Partial<Away> = {},
) {
    const groupIds = ['Living room', 'Kitchen'].map(
        (name) => groupNamed(app(), name).id,
    )
    return anAway({ target: { groupIds, lightIds: [] }, ...changes })
}

export function datesFrom(first: string, count: number, step = 1) {
    return range(count).map((index) =>
        new Date(Date.parse(first) + index * step * DAY)
            .toISOString()
            .slice(0, 10),
    )
}

/** "2027-01-13 07:00", to the nearest minute. */
export function berlinText(instant: number) {
    return format(
        new TZDate(instant + 30_000, 'Europe/Berlin'),
        'yyyy-MM-dd HH:mm',
    )
}

/** Each time that the bridge itself had a light on. `until` is infinite if it stayed on. */
export function litTimesOf(bridge: FakeBridge, lightId: string) {
    const switchings = onOffDeliveries(bridge, lightId).map(({ at }) => at)
    return chunk(switchings, 2).map(([from = 0, until = Infinity]) => ({
        from,
        until,
    }))
}

export function litDatesOf(bridge: FakeBridge, lightId: string) {
    return litTimesOf(bridge, lightId).map(({ from }) =>
        berlinText(from).slice(0, 10),
    )
}

export async function aPlannedHome(options?: TestHarnessOptions) {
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

/** Away is on, and the app is open at 20:00 on its third evening. */
export async function duringAway() {
    const harness = await aSunlitHarness()
    const away = anAwayIn(harness, { pausedAlarmIds: ['alarm'] })
    await harness.edit(
        saveSchedule(aWakeUp({ end: { kind: 'after', minutes: 30 } })),
        saveAway(away),
    )
    await harness.closeApp()
    await harness.waitUntil('2027-01-18T20:00+01:00')
    await harness.reopen()
    return {
        ...harness,
        away,
        awayStatus: () =>
            selectAwayStatus(harness.app().state(), harness.clock.now()),
    }
}
