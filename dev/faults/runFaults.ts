import { MINUTE, SECOND } from '../../src/domain/time/time'
import { saveEdit } from '../../src/store/core/userData/saveEdit'
import { geoHomeSaved } from '../../src/store/core/userData/userDataSlice'
import { buyEffect } from '../../src/store/features/effects/purchases'
import { saveRemote } from '../../src/store/features/remoteAccess/remote'
import { giveBridgeLocation } from '../../src/store/features/schedules/manage'
import { inProcessDevice } from '../harness/devices'
import { createHarness, type HarnessOptions } from '../harness/harness'
import { createVirtualClock } from '../harness/virtualClock'
import { ACCESSORY_STEPS } from './accessorySteps'
import { AWAY_STEPS } from './awaySteps'
import { createEditLog } from './editLog'
import { POSITION, TIME_ZONE } from './expectation/expectation'
import { FAULT_STEPS } from './faultSteps'
import { BACKGROUND_STEPS, LIGHT_STEPS } from './lightSteps'
import { createRandom } from './random'
import type { Counts, FaultRun, Step } from './run'
import { killAtOnce, SCENARIOS, type Scenario } from './scenarios'
import { reopen, settleAndCheck } from './settle'
import { USER_DATA_STEPS } from './userDataSteps'

const STEPS_PER_ROUND = 50
const REMOTE_HOST = 'home.example'
const STEPS = [
    LIGHT_STEPS,
    USER_DATA_STEPS,
    ACCESSORY_STEPS,
    AWAY_STEPS,
    BACKGROUND_STEPS,
    FAULT_STEPS,
].flatMap((steps) => Object.values(steps))

/** Seeds take these in turn. */
const BRIDGES: HarnessOptions[] = [
    { apiVersion: '1.16.0', quirks: { sceneTransitions: 'dropsDefault' } },
    {},
    { quirks: { opaqueOwners: true, sceneTransitions: 'addsDefault' } },
]

/** Goes through each scenario, with rounds of random steps before it. Rejects at the first failed check. */
export async function runFaults(
    seed: number,
    roundsPerScenario: number,
    scenarios: Scenario[] = Object.values(SCENARIOS),
): Promise<Counts> {
    const run = await setUp(seed)
    try {
        for (const scenario of scenarios) {
            for (let round = 0; round < roundsPerScenario; round += 1)
                await takeRound(run)
            await waitOutAbsences(run)
            await scenario(run)
            await settleAndCheck(run)
        }
        return run.counts
    } finally {
        run.killApp()
    }
}

async function setUp(seed: number): Promise<FaultRun> {
    const harness = createHarness(
        createVirtualClock(Date.parse('2027-01-12T18:00:00Z')),
        {
            ...BRIDGES[seed % BRIDGES.length],
            timeZone: TIME_ZONE,
        },
    )
    const { bridge, phone, net, clock } = harness
    // Only the app's own schedules may change a light.
    for (const id of Object.keys(bridge.schedules()))
        bridge.call('DELETE', `/schedules/${id}`)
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
    await app.dispatch(
        saveEdit(geoHomeSaved({ ...POSITION, radiusM: 200, enabled: true })),
    )
    await app.dispatch(giveBridgeLocation(POSITION))
    await app.dispatch(buyEffect('lava'))
    await app.dispatch(buyEffect('music'))
    // Pairing is not held to the rate limit.
    bridge.requests.length = 0
    return {
        ...harness,
        app,
        random: createRandom(seed),
        editLog: createEditLog(app.state().saved.userData),
        errors: [],
        foreignSchedules: new Map(),
        counts: { steps: 0, cuts: 0, weeks: 0, deliveries: 0 },
    }
}

async function takeRound(run: FaultRun): Promise<void> {
    for (let step = 0; step < STEPS_PER_ROUND; step += 1) {
        await takeStep(run, STEPS)
        if (run.random.between(1, 20) === 1) await interrupt(run)
    }
    if (run.random.flip()) await killAtOnce(run)
    await settleAndCheck(run)
}

async function takeStep(run: FaultRun, steps: Step[]): Promise<void> {
    const { random, clock, errors, counts } = run
    counts.steps += 1
    Promise.resolve(random.pick(steps)?.(run)).catch((error: unknown) =>
        errors.push(error),
    )
    await clock.delay(random.between(0, random.flip() ? 200 : 4000))
}

/** The app is left or killed, perhaps used with no screen, and opened again. */
async function interrupt(run: FaultRun): Promise<void> {
    const { random, clock, phone } = run
    if (random.flip()) {
        run.killApp()
        // No phone starts an app again sooner.
        await clock.delay(SECOND)
        run.app = run.start('background')
        await clock.delay(0)
    }
    phone.lifecycle.setForeground(false)
    if (random.flip()) await takeStep(run, Object.values(BACKGROUND_STEPS))
    phone.lifecycle.setForeground(true)
}

// After a lost reply, schedules keep a light that left their group for ten more minutes.
async function waitOutAbsences(run: FaultRun): Promise<void> {
    await run.closeApp()
    await run.clock.delay(10 * MINUTE)
    await reopen(run)
}
