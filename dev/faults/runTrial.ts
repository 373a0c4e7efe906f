import { dueAt } from '../../src/domain/schedules/schedule'
import { MINUTE, SECOND } from '../../src/domain/time/time'
import { saveNow } from '../../src/store/core/persistence/savedData'
import { saveEdit } from '../../src/store/core/userData/saveEdit'
import { selectSchedules } from '../../src/store/core/userData/selectors'
import { geoHomeSaved } from '../../src/store/core/userData/userDataSlice'
import { buyEffect } from '../../src/store/features/effects/purchases'
import { stopEffect } from '../../src/store/features/effects/session'
import { saveRemote } from '../../src/store/features/remoteAccess/remote'
import {
    giveBridgeLocation,
    retryFailedSchedules,
} from '../../src/store/features/schedules/manage'
import { syncBridge } from '../../src/store/sync/syncBridge'
import { inProcessDevice } from '../harness/devices'
import { createHarness } from '../harness/harness'
import { createVirtualClock } from '../harness/virtualClock'
import { CHECKS } from './checks'
import { FAULT_STEPS } from './faultSteps'
import { createLedger } from './ledger'
import { BACKGROUND_STEPS, LIGHT_STEPS } from './lightSteps'
import { createRandom } from './random'
import type { Step, Trial } from './trial'
import { USER_DATA_STEPS } from './userDataSteps'

const STEPS_PER_ROUND = 50
const REMOTE_HOST = 'home.example'
const HOME = { lat: 52.52, lng: 13.405, radiusM: 200, enabled: true }
const STEPS = [
    LIGHT_STEPS,
    USER_DATA_STEPS,
    BACKGROUND_STEPS,
    FAULT_STEPS,
].flatMap((steps) => Object.values(steps))

/** Takes rounds of random steps, and gives the breaches after the first round that has any. */
export async function runTrial(
    seed: number,
    stepCount: number,
): Promise<string[]> {
    const trial = await setUp(seed)
    const breaches: string[] = []
    for (let step = 1; step <= stepCount && breaches.length === 0; step += 1) {
        await takeStep(trial, STEPS)
        if (trial.random.between(1, 20) === 1) await interrupt(trial)
        if (step % STEPS_PER_ROUND !== 0) continue

        await calmDown(trial)
        breaches.push(
            ...CHECKS.flatMap((check) => check(trial)).map(
                (breach) => `Step ${String(step)}: ${breach}`,
            ),
        )
    }
    trial.killApp()
    return breaches
}

async function setUp(seed: number): Promise<Trial> {
    const harness = createHarness(
        createVirtualClock(Date.parse('2027-01-12T18:00:00Z')),
    )
    const { bridge, phone, net, clock } = harness
    bridge.switches.latencyMs = 20
    net.internet.set(REMOTE_HOST, inProcessDevice(bridge, clock))
    phone.location.setAccess('granted')

    const app = await harness.pair()
    await app.dispatch(
        saveRemote({
            address: { host: REMOTE_HOST, port: null },
            plain: false,
        }),
    )
    await app.dispatch(saveEdit(geoHomeSaved(HOME)))
    await app.dispatch(giveBridgeLocation(HOME))
    await app.dispatch(buyEffect('lava'))
    await app.dispatch(buyEffect('music'))
    // Pairing is not held to the rate limit.
    bridge.requests.length = 0
    return {
        ...harness,
        app,
        random: createRandom(seed),
        ledger: createLedger(),
        errors: [],
        foreignSchedules: new Map(),
    }
}

async function takeStep(trial: Trial, steps: Step[]): Promise<void> {
    const { random, clock, errors } = trial
    Promise.resolve(random.pick(steps)?.(trial)).catch((error: unknown) =>
        errors.push(error),
    )
    await clock.delay(random.between(0, random.flip() ? 200 : 4000))
}

/** The app is left or killed, perhaps used with no screen, and opened again. */
async function interrupt(trial: Trial): Promise<void> {
    const { random, clock, phone } = trial
    if (random.flip()) {
        trial.killApp()
        // No phone starts an app again sooner.
        await clock.delay(SECOND)
        trial.app = trial.start('background')
        await clock.delay(0)
    }
    phone.lifecycle.setForeground(false)
    if (random.flip()) await takeStep(trial, Object.values(BACKGROUND_STEPS))
    phone.lifecycle.setForeground(true)
}

/** Lets every fault pass, then does what the banners ask for. */
async function calmDown({ app, bridge, clock }: Trial): Promise<void> {
    bridge.clearFaults()
    await clock.delay(40 * SECOND)
    await app.dispatch(stopEffect())
    await app.dispatch(saveNow())
    await app.dispatch(retryFailedSchedules())

    // The checks need a moment at which nothing is firing.
    const isFiring = (): boolean =>
        selectSchedules(app.state()).some(
            (schedule) => Math.abs(dueAt(schedule) - clock.now()) < MINUTE,
        )
    do await clock.delay(15 * SECOND)
    while (isFiring())
    await app.dispatch(syncBridge())
    await app.dispatch(saveNow())
}
