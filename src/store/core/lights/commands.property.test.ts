import { mapValues, memoize, pickBy } from 'es-toolkit'
import fc from 'fast-check'
import { demoHome } from '../../../../dev/fake-bridge/homes'
import {
    groupTarget,
    lightTarget,
    type Target,
} from '../../../domain/lights/target'
import { gapsBetween, sentCommands } from '../../../test/commands'
import { shownState } from '../../../test/lights'
import { aPairedHarness, isCommand } from '../../../test/harness'
import { selectGroups } from '../home/selectors'
import type { AppThunk } from '../../types'
import { adjustLights, switchLights } from './commands'
import { applyChanges } from './applyChanges'
import { SECOND } from '../../../domain/time/time'

const RUNS = { seed: 2027, numRuns: 40 }

/** The demo home's Bookshelf is an IKEA light, which drops the brightness of another app's scene. */
function aHomeOfHueLights() {
    const home = demoHome()
    for (const light of Object.values(home.lights))
        light.manufacturername = 'Signify Netherlands B.V.'
    return home
}

const { lights, groups, scenes } = aHomeOfHueLights()
const IDS = Object.keys(lights)
/** Each group, and all lights. */
const WIDE_TARGET_COUNT = Object.keys(groups).length + 1

const anyStep = fc.record({
    pauseMs: fc.constantFrom(0, 0, 30, 100, 250, 1200),
    latencyMs: fc.constantFrom(0, 20, 150, 900),
    isForGroup: fc.boolean(),
    index: fc.nat(IDS.length - 1),
    order: fc.oneof(
        fc.boolean(),
        fc.constantFrom(...Object.keys(scenes)),
        fc.integer({ min: 1, max: 254 }).map((bri) => ({ bri })),
        // The whites that every white light of the demo home has.
        fc.integer({ min: 153, max: 454 }).map((ct) => ({ ct })),
    ),
})

const anyScenario = fc.record({
    steps: fc.array(anyStep, { minLength: 8, maxLength: 30 }),
    // A fourth in a row would make the queue give up.
    faults: fc.array(
        fc.record({
            beforeStep: fc.nat(12),
            fault: fc.constantFrom('http503', 'http429', 'error901', 'reset'),
        }),
        { maxLength: 3 },
    ),
})

type ValueOf<A> = A extends fc.Arbitrary<infer T> ? T : never
type Step = ValueOf<typeof anyStep>

function perform({ order, isForGroup, index }: Step): AppThunk {
    return (dispatch, getState) => {
        if (typeof order === 'string')
            return dispatch(
                applyChanges(scenes[order]?.lightstates ?? {}, order),
            )

        const group = selectGroups(getState())[index % WIDE_TARGET_COUNT]
        const wide: Target = group ? groupTarget(group.id) : 'all'
        const target = isForGroup ? wide : lightTarget(String(index + 1))
        return dispatch(
            typeof order === 'boolean'
                ? switchLights(target, order)
                : adjustLights(target, order),
        )
    }
}

function lightIdsOf({ isForGroup, index }: Step) {
    if (!isForGroup) return [String(index + 1)]
    return Object.values(groups)[index % WIDE_TARGET_COUNT]?.lights ?? IDS
}

/** What a step asks of each light. Dimming or colouring a group passes over lights that are off. */
function askedBy(step: Step, isOn: (id: string) => boolean) {
    const { order } = step
    if (typeof order === 'string') return scenes[order]?.lightstates ?? {}

    const changeOf = (id: string) => {
        if (typeof order === 'boolean') return { on: order }
        const supported = lights[id]?.state ?? {}
        return pickBy<Record<string, unknown>>(
            order,
            (_, key) => isOn(id) && key in supported,
        )
    }
    return Object.fromEntries(lightIdsOf(step).map((id) => [id, changeOf(id)]))
}

async function play({ steps, faults }: ValueOf<typeof anyScenario>) {
    const harness = await aPairedHarness({ home: aHomeOfHueLights() })
    const { app, bridge, clock } = harness

    const results = []
    for (const [index, step] of steps.entries()) {
        for (const { fault, beforeStep } of faults)
            if (beforeStep === index) bridge.failNext(fault, isCommand)
        bridge.switches.latencyMs = step.latencyMs
        results.push(Promise.allSettled([app.dispatch(perform(step))]))
        await clock.delay(step.pauseMs)
    }
    const outcomes = (await Promise.all(results)).flat()
    harness.killApp()
    return { ...harness, steps, outcomes }
}

// The tests have one seed, so they can share each scenario's result.
const playOnce = memoize(play, {
    getCacheKey: (scenario) => JSON.stringify(scenario),
})

function afterAnyScenario(
    check: (played: Awaited<ReturnType<typeof play>>) => void,
) {
    return fc.assert(
        fc.asyncProperty(anyScenario, (scenario) =>
            playOnce(scenario).then(check),
        ),
        RUNS,
    )
}

describe('whatever the mix of commands, latencies and busy replies', () => {
    it('sends at most ten commands a second', () =>
        afterAnyScenario(({ bridge }) => {
            const gaps = gapsBetween(sentCommands(bridge))

            expect(Math.min(...gaps)).toBeGreaterThanOrEqual(SECOND / 10)
        }))

    it('sends at most one group command a second', () =>
        afterAnyScenario(({ bridge }) => {
            const gaps = gapsBetween(
                sentCommands(bridge).filter(({ path }) =>
                    path.startsWith('/groups'),
                ),
            )

            expect(Math.min(...gaps)).toBeGreaterThanOrEqual(SECOND)
        }))

    it('has at most three requests under way', () =>
        afterAnyScenario(({ bridge }) => {
            expect(bridge.peakInFlight).toBeLessThanOrEqual(3)
        }))

    it('leaves each light as the last step for it asked', () =>
        afterAnyScenario(({ bridge, steps }) => {
            const states = mapValues(bridge.lights(), ({ state }) => state)
            const isOn = (id: string) => states[id]?.on === true
            const lastAsked = {}
            for (const step of steps)
                Object.assign(lastAsked, askedBy(step, isOn))

            expect(states).toMatchObject(lastAsked)
        }))

    it('shows the same lights on as the bridge does', () =>
        afterAnyScenario(({ app, bridge }) => {
            expect(
                mapValues(lights, (_, id) => shownState(app, id)?.on),
            ).toEqual(mapValues(bridge.lights(), ({ state }) => state.on))
        }))

    it('has no command refused', () =>
        afterAnyScenario(({ outcomes }) => {
            expect(
                outcomes.filter(({ status }) => status === 'rejected'),
            ).toEqual([])
        }))
})
