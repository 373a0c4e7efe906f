import { dueAt } from '../../src/domain/schedule'
import { MINUTE, SECOND } from '../../src/domain/time'
import { saveRemote } from '../../src/store/connection/remote'
import { buyEffect } from '../../src/store/effects/purchases'
import { stopEffect } from '../../src/store/effects/show'
import { geoHomeSaved } from '../../src/store/library/librarySlice'
import { selectSchedules } from '../../src/store/library/selectors'
import { saveEdit, saveNow } from '../../src/store/persistence/savedData'
import { syncBridge } from '../../src/store/placements/sync'
import {
    giveBridgeLocation,
    retryFailedSchedules,
} from '../../src/store/schedules/manage'
import { inProcessDevice } from '../world/devices'
import { createVirtualClock } from '../world/virtualClock'
import { createWorld } from '../world/world'
import { CHECKS } from './checks'
import { createDice } from './dice'
import { createLedger } from './ledger'
import { LIBRARY_STEPS } from './librarySteps'
import { BACKGROUND_STEPS, LIGHT_STEPS } from './lightSteps'
import { MISHAPS } from './mishaps'
import type { Step, Trial } from './trial'

const STEPS_PER_ROUND = 50
const REMOTE_HOST = 'home.example'
const HOME = { lat: 52.52, lng: 13.405, radiusM: 200, enabled: true }
const STEPS = [LIGHT_STEPS, LIBRARY_STEPS, BACKGROUND_STEPS, MISHAPS].flatMap(
    (steps) => Object.values(steps),
)

/** Takes rounds of random steps, and gives the breaches after the first round that has any. */
export async function runTrial(
    seed: number,
    stepCount: number,
): Promise<string[]> {
    const trial = await setUp(seed)
    const breaches: string[] = []
    for (let step = 1; step <= stepCount && breaches.length === 0; step += 1) {
        await takeStep(trial, STEPS)
        if (trial.dice.between(1, 20) === 1) await interrupt(trial)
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
    const world = createWorld(
        createVirtualClock(Date.parse('2027-01-12T18:00:00Z')),
    )
    const { bridge, phone, net, clock } = world
    bridge.switches.latencyMs = 20
    net.internet.set(REMOTE_HOST, inProcessDevice(bridge, clock))
    phone.location.setAccess('granted')

    const app = await world.pair()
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
        ...world,
        app,
        dice: createDice(seed),
        ledger: createLedger(),
        errors: [],
        foreignSchedules: new Map(),
    }
}

async function takeStep(trial: Trial, steps: Step[]): Promise<void> {
    const { dice, clock, errors } = trial
    Promise.resolve(dice.pick(steps)?.(trial)).catch((error: unknown) =>
        errors.push(error),
    )
    await clock.delay(dice.between(0, dice.flip() ? 200 : 4000))
}

/** The app is left or killed, perhaps used with no screen, and opened again. */
async function interrupt(trial: Trial): Promise<void> {
    const { dice, clock, phone } = trial
    if (dice.flip()) {
        trial.killApp()
        // No phone starts an app again sooner.
        await clock.delay(SECOND)
        trial.app = trial.start('background')
        await clock.delay(0)
    }
    phone.lifecycle.setForeground(false)
    if (dice.flip()) await takeStep(trial, Object.values(BACKGROUND_STEPS))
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
            (schedule) =>
                Math.abs((dueAt(schedule) ?? 0) - clock.now()) < MINUTE,
        )
    do await clock.delay(15 * SECOND)
    while (isFiring())
    await app.dispatch(syncBridge())
    await app.dispatch(saveNow())
}
