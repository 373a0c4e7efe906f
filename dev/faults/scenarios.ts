import { difference, intersection } from 'es-toolkit'
import { hasDates } from '../../src/domain/schedules/schedule'
import { isSleepTimer } from '../../src/domain/schedules/sleepTimer'
import { isConflict, type SyncStatus } from '../../src/domain/sync/syncRecord'
import { MINUTE, SECOND } from '../../src/domain/time/time'
import { selectSchedules } from '../../src/store/core/userData/selectors'
import { exportBackup } from '../../src/store/features/backup/export'
import {
    deleteSchedule,
    saveSchedule,
} from '../../src/store/features/schedules/manage'
import { selectScheduleViews } from '../../src/store/features/schedules/selectors'
import { selectSyncRecords } from '../../src/store/sync/selectors'
import { rewriteItems } from '../../src/store/sync/syncBridge'
import { CUTS, editWithCut } from '../harness/cuts'
import { motionWithAppClosed, switchAfterCut } from './accessoryScenarios'
import { anyShiftAlarm, awaySyncStatus, saveAnyAway } from './awaySteps'
import { expectDeliveries } from './expectation'
import { CLOCK_JUMPS_MS } from './faultSteps'
import { didAtLeast, didExactly, didOldOrNew } from './lightChecks'
import { ODD_REPLIES, startOddReply } from './oddReplies'
import {
    anyAlarm,
    anyEvent,
    anyTimer,
    anyWakeUp,
    withAnyException,
} from './randomItems'
import { assertNone, type FaultRun } from './run'
import { idsThatFellBack, reopen, sync } from './settle'
import { importFile, save } from './userDataSteps'
import { closeForAWeek, setupOf } from './week'

/** Closes the app for one week or more, and checks what the lights do. The app is open before and after. */
export type Scenario = (run: FaultRun) => Promise<void>

function idsThatRead(
    kind: SyncStatus['kind'],
    { app, clock }: FaultRun,
): string[] {
    return selectScheduleViews(app.state(), clock.now())
        .filter(({ status }) => status.kind === kind)
        .map(({ schedule }) => schedule.id)
}

async function addSchedules(run: FaultRun): Promise<void> {
    for (const anySchedule of [anyAlarm, anyShiftAlarm, anyEvent, anyTimer])
        await save(run, anySchedule(run))
    await save(run, withAnyException(run, anyWakeUp(run)))
    await saveAnyAway(run)
    await sync(run)
}

async function checkAWeek(run: FaultRun, setup = setupOf(run)): Promise<void> {
    const week = await closeForAWeek(run)
    assertNone(didExactly(week, expectDeliveries(setup, week.days)))
    await reopen(run)
}

async function takeBackAll(run: FaultRun): Promise<void> {
    await sync(run)
    const ids = Object.entries(selectSyncRecords(run.app.state()))
        .filter(([, { status }]) => isConflict(status))
        .map(([id]) => id)
    await run.app.dispatch(rewriteItems(ids))
    await sync(run)
}

/** The app is killed in the midst of faults. Whatever read active then must fire. */
export const killAtOnce: Scenario = async (run) => {
    const [setup, activeIds] = [
        setupOf(run),
        difference(idsThatRead('active', run), idsThatFellBack(run)),
    ]
    if (awaySyncStatus(run).kind === 'active') activeIds.push('away')
    const week = await closeForAWeek(run)
    const promised = expectDeliveries(setup, week.days).filter(({ itemId }) =>
        activeIds.includes(itemId),
    )
    assertNone(didAtLeast(week, promised))
    await reopen(run)
}

/** These start from an app that has settled. */
export const SCENARIOS = {
    noFaults: async (run) => {
        await addSchedules(run)
        const activeIds = idsThatRead('active', run)
        // A sleep timer goes once it is over, and an alarm reads off after its last date.
        const passingIds = selectSchedules(run.app.state())
            .filter((each) => isSleepTimer(each) || hasDates(each))
            .map(({ id }) => id)
        await checkAWeek(run)
        const fineIds = [
            ...passingIds,
            ...idsThatRead('active', run),
            ...idsThatRead('done', run),
        ]
        assertNone(
            difference(activeIds, fineIds).map(
                (id) => `${id} fired, but reads neither active nor done`,
            ),
        )
    },

    cutAtEveryRequest: async (run) => {
        const { random, editLog, counts } = run
        const old = anyWakeUp(run)
        const next = {
            ...(random.flip() ? anyWakeUp(run) : anyAlarm(run)),
            id: old.id,
        }
        for (let request = 1; ; request += 1) {
            await save(run, old)
            await sync(run)
            const before = setupOf(run)
            const cut = random.pick(CUTS) ?? 'kill'
            const editing = editWithCut(run, run.app, saveSchedule(next), {
                cut,
                request,
            })
            await editLog.follow(next.id, next, editing)
            const wasCut = await editing

            const after = setupOf(run)
            const week = await closeForAWeek(run)
            assertNone(
                didOldOrNew(
                    week,
                    expectDeliveries(before, week.days),
                    expectDeliveries(after, week.days),
                ),
            )
            await reopen(run)
            if (!wasCut) return
            counts.cuts += 1
        }
    },

    deleteDuringOddReplies: async (run) => {
        for (const oddReply of ODD_REPLIES) {
            await addSchedules(run)
            const setup = setupOf(run)
            const alarm = { ...anyAlarm(run), id: 'deleted-alarm' }
            await run.app.dispatch(saveSchedule(alarm))
            await sync(run)

            startOddReply(run.bridge, oddReply)
            await run.app.dispatch(deleteSchedule(alarm.id))
            await sync(run)
            await checkAWeek(run, setup)
        }
    },

    clockJumps: async (run) => {
        for (const jumpMs of CLOCK_JUMPS_MS) {
            await addSchedules(run)
            run.bridge.jumpClock(jumpMs)
            await sync(run)
            run.bridge.jumpClock(-jumpMs)
            await checkAWeek(run)
        }
    },

    switchAfterCut,
    motionWithAppClosed,

    secondPhone: async (first) => {
        const { bridge, clock } = first
        await addSchedules(first)
        await first.app.dispatch(exportBackup())
        const harness = first.addPhone()
        const second = { ...first, ...harness, app: await harness.pair() }
        try {
            await importFile(
                second,
                first.phone.files.shared.at(-1)?.text ?? '',
            )
            await takeBackAll(second)
            const alarm = selectSchedules(second.app.state()).find(
                ({ kind }) => kind === 'alarm',
            )
            if (alarm)
                await second.app.dispatch(
                    saveSchedule({ ...anyAlarm(second), id: alarm.id }),
                )
            await sync(second)
            await clock.delay(MINUTE + 5 * SECOND)
            const onBoth = intersection(
                idsThatRead('active', first),
                idsThatRead('active', second),
            )
            assertNone(onBoth.map((id) => `${id} reads active on both phones`))
        } finally {
            second.killApp()
        }

        // A backup has no timers, so those stay the first phone's.
        const [firstSetup, firstIds] = [
            setupOf(first),
            idsThatRead('active', first),
        ]
        const week = await closeForAWeek(first)
        assertNone(
            didExactly(week, [
                ...expectDeliveries(setupOf(second), week.days),
                ...expectDeliveries(firstSetup, week.days).filter(
                    ({ itemId }) => firstIds.includes(itemId),
                ),
            ]),
        )

        bridge.revoke(second.phone.secrets.items.get(bridge.id) ?? '')
        // The rate limit holds for each phone, not for both together.
        bridge.requests.length = 0
        await reopen(first)
        await takeBackAll(first)
        await checkAWeek(first)
    },
} satisfies Record<string, Scenario>
