import { mapValues } from 'es-toolkit'
import fc from 'fast-check'
import { demoHome } from '../../../../dev/fake-bridge/homes'
import type { LightChanges } from '../../../domain/lights/light'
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

const RUNS = { seed: 2027, numRuns: 40 }
const { lights, scenes } = demoHome()
const IDS = Object.keys(lights)

const anyStep = fc.record({
    pauseMs: fc.constantFrom(0, 0, 30, 100, 250, 1200),
    latencyMs: fc.constantFrom(0, 20, 150, 900),
    isForGroup: fc.boolean(),
    index: fc.nat(11),
    order: fc.oneof(
        fc.boolean(),
        fc.constantFrom(...Object.keys(scenes)),
        fc.integer({ min: 1, max: 254 }).map((bri) => ({ bri })),
        fc.integer({ min: 153, max: 500 }).map((ct) => ({ ct })),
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

function perform({
    order,
    isForGroup,
    index,
}: ValueOf<typeof anyStep>): AppThunk {
    return (dispatch, getState) => {
        if (typeof order === 'string')
            return dispatch(
                applyChanges(scenes[order]?.lightstates ?? {}, order),
            )

        const group = selectGroups(getState())[index % 6]
        const wide: Target = group ? groupTarget(group.id) : 'all'
        const target = isForGroup ? wide : lightTarget(String(index + 1))
        return dispatch(
            typeof order === 'boolean'
                ? switchLights(target, order)
                : adjustLights(target, order),
        )
    }
}

/** Plays the steps in the demo home, and notes the newest command for each light. */
async function play({ steps, faults }: ValueOf<typeof anyScenario>) {
    const harness = await aPairedHarness()
    const { app, bridge, clock } = harness
    const newest: LightChanges = {}
    app.runtime.store.subscribe(() => {
        const { byLight, lastIssued } = app.state().pending
        for (const id of IDS) {
            const last = byLight[id]?.find(
                ({ commandId }) => commandId === lastIssued[id],
            )
            if (last && Object.keys(last.change).length > 0)
                newest[id] = last.change
        }
    })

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
    return { ...harness, newest, outcomes }
}

function afterAnyScenario(
    check: (played: Awaited<ReturnType<typeof play>>) => void,
) {
    return fc.assert(
        fc.asyncProperty(anyScenario, (scenario) => play(scenario).then(check)),
        RUNS,
    )
}

describe('whatever the mix of commands, latencies and busy replies', () => {
    it('keeps within the limits of the bridge', () =>
        afterAnyScenario(({ bridge }) => {
            const commands = sentCommands(bridge)
            const broadcasts = commands.filter(({ path }) =>
                path.startsWith('/groups'),
            )

            expect(Math.min(...gapsBetween(commands))).toBeGreaterThanOrEqual(
                100,
            )
            expect(Math.min(...gapsBetween(broadcasts))).toBeGreaterThanOrEqual(
                1000,
            )
            expect(bridge.peakInFlight).toBeLessThanOrEqual(3)
        }))

    it('leaves each light as its newest command says', () =>
        afterAnyScenario(({ bridge, newest }) => {
            expect(
                mapValues(bridge.lights(), ({ state }) => state),
            ).toMatchObject(newest)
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
