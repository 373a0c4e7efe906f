import { dueAt } from '../../src/domain/schedules/schedule'
import { MINUTE, SECOND } from '../../src/domain/time/time'
import { saveNow } from '../../src/store/core/persistence/savedData'
import { selectSchedules } from '../../src/store/core/userData/selectors'
import { stopEffect } from '../../src/store/features/effects/session'
import { retryFailedSchedules } from '../../src/store/features/schedules/manage'
import { selectSyncRecord } from '../../src/store/sync/selectors'
import { rewriteItems, syncBridge } from '../../src/store/sync/syncBridge'
import { failedSetupIds } from './accessoryChecks'
import { takeOverImportedSetups } from './accessorySteps'
import { awaySyncStatus } from './awaySteps'
import { CHECKS } from './checks'
import { assertNone, type FaultRun } from './run'

export async function sync({ app }: FaultRun): Promise<void> {
    await app.dispatch(syncBridge())
    await app.dispatch(saveNow())
}

/** The owner opens the app at home, and nothing goes wrong. */
export async function reopen(run: FaultRun): Promise<void> {
    run.bridge.clearFaults()
    run.phone.network.join('wifi')
    run.app = await run.launch()
    await sync(run)
}

/** The items of which the bridge holds a simpler version, since it refused a rule. */
export function idsThatFellBack({ app }: FaultRun): string[] {
    return selectSchedules(app.state())
        .map(({ id }) => id)
        .filter((id) => selectSyncRecord(app.state(), id).fallback)
}

/** Lets every fault pass, does what the banners ask for, and checks the app and the bridge. */
export async function settleAndCheck(run: FaultRun): Promise<void> {
    const { app, bridge, clock } = run
    bridge.clearFaults()
    await clock.delay(40 * SECOND)
    await app.dispatch(stopEffect())
    await app.dispatch(saveNow())
    await app.dispatch(retryFailedSchedules())
    await app.dispatch(rewriteItems(failedSetupIds(run)))
    await takeOverImportedSetups(run)
    if (awaySyncStatus(run).kind === 'failed')
        await app.dispatch(rewriteItems(['away']))
    await app.dispatch(rewriteItems(idsThatFellBack(run)))

    // The checks need a moment at which nothing is firing.
    const isFiring = (): boolean =>
        clock.now() - (bridge.deliveries().at(-1)?.at ?? 0) < 10 * SECOND ||
        selectSchedules(app.state()).some(
            (schedule) => Math.abs(dueAt(schedule) - clock.now()) < MINUTE,
        )
    do {
        await clock.delay(15 * SECOND)
        await sync(run)
    } while (isFiring())
    assertNone(CHECKS.flatMap((check) => check(run)))
}
