import { findKey } from 'es-toolkit'
import type { FakeBridge } from '../../../../dev/fake-bridge/fakeBridge'
import { aFakeLight } from '../../../../dev/fake-bridge/homes'
import { BRIDGE_HOST } from '../../../../dev/harness/harness'
import type { RunningApp } from '../../../../dev/harness/runningApp'
import { MINUTE } from '../../../domain/time/time'
import {
    aBackup,
    aNewBridge,
    exportText,
    homeWithLights,
    importText,
    pairWith,
    seed,
    setUpAgain,
    userDataIn,
} from '../../../test/backup'
import { anAlarm, aPreset } from '../../../test/builders'
import { aStrangerAt } from '../../../test/connection'
import { aPairedHarness } from '../../../test/harness'
import { patternsOn } from '../../../test/onBridge'
import { litNames } from '../../../test/study'
import { applyPreset } from '../presets/apply'
import { selectAwaitedLights } from '../snapshot/pendingGroups'

const SETTLE_MS = 10_000

const presetOf = (id: string, lightIds: string[]) =>
    aPreset({
        id,
        states: Object.fromEntries(
            lightIds.map((lightId) => [lightId, { on: true }]),
        ),
    })

/** The old bridge had the lights A and B, both in a preset. The new one has only these. */
async function aHomeMovingTo(names: string[]) {
    const harness = await aPairedHarness({ home: homeWithLights(['A', 'B']) })
    await seed(harness, {
        presets: [presetOf('old', ['1', '2'])],
        schedules: [anAlarm()],
        widgetSlots: [{ kind: 'preset', presetId: 'old' }],
    })
    const next = aNewBridge(harness, { home: homeWithLights(names) })
    await pairWith(harness, next)
    await harness.clock.delay(SETTLE_MS)

    async function addLight(name: string) {
        next.addNewLight(aFakeLight('color', name))
        next.call('POST', '/lights', {})
        await harness.clock.delay(MINUTE)
    }
    return { ...harness, next, addLight }
}

/** The names of the lights that the preset switches on. */
async function litBy(
    id: string,
    { app, next }: { app: RunningApp; next: FakeBridge },
) {
    await app.dispatch(applyPreset(id))
    return litNames(next)
}

it('takes in each light as they join the new bridge one by one', async () => {
    const harness = await aHomeMovingTo([])

    await harness.addLight('B')
    expect(await litBy('old', harness)).toEqual(['B'])
    await harness.addLight('C')
    await harness.addLight('A')

    expect(await litBy('old', harness)).toEqual(['A', 'B'])
    expect(patternsOn(harness.next)).toHaveLength(1)
})

it('goes on waiting after a restart', async () => {
    const harness = await aHomeMovingTo(['C', 'A'])
    const app = await harness.launch()

    expect(selectAwaitedLights(app.state())).toMatchObject([{ name: 'B' }])
})

it('takes in a light that joins after a restart', async () => {
    const harness = await aHomeMovingTo(['C', 'A'])
    const app = await harness.launch()

    await harness.addLight('B')

    expect(await litBy('old', { ...harness, app })).toEqual(['A', 'B'])
    expect(selectAwaitedLights(app.state())).toEqual([])
})

it('lets the owner replace a missing light later', async () => {
    const harness = await aHomeMovingTo(['A'])
    await harness.addLight('C')
    const idOf = (name: string) =>
        findKey(
            harness.app.state().saved.knownLights,
            (light) => light.name === name,
        ) ?? ''

    await setUpAgain(harness.app, { replacements: { [idOf('B')]: idOf('C') } })

    expect(await litBy('old', harness)).toEqual(['A', 'C'])
})

it('goes on without a missing light when the owner says so', async () => {
    const harness = await aHomeMovingTo(['C', 'A'])

    await setUpAgain(harness.app, { dropsMissingLights: true })

    expect(userDataIn(harness).presets).toEqual([presetOf('old', ['2'])])
})

it('keeps what the owner makes meanwhile', async () => {
    const harness = await aHomeMovingTo(['C', 'A'])
    await seed(harness, {
        presets: [presetOf('new', ['1'])],
        schedules: [anAlarm({ id: 'new alarm' })],
    })
    const before = userDataIn(harness)

    await harness.addLight('B')

    expect(userDataIn(harness)).toBe(before)
    expect(patternsOn(harness.next)).toHaveLength(2)
})

it('exports both what waits and what was made meanwhile', async () => {
    const harness = await aHomeMovingTo(['C', 'A'])
    await seed(harness, { presets: [presetOf('new', ['1', '2'])] })
    const elsewhere = await aPairedHarness({
        home: homeWithLights(['B', 'C', 'A']),
    })

    await importText(elsewhere, await exportText(harness))

    expect(userDataIn(elsewhere).presets).toEqual([
        presetOf('old', ['3', '1']),
        presetOf('new', ['2', '3']),
    ])
})

it('takes both along to a third bridge', async () => {
    const harness = await aHomeMovingTo(['C', 'A'])
    await seed(harness, { presets: [presetOf('new', ['1', '2'])] })
    const host = '192.0.2.40'
    const third = aStrangerAt(harness, host, {
        bridgeId: '020000FFFE333333',
        home: homeWithLights(['B', 'C', 'A']),
    })

    await pairWith(harness, third, host)
    await harness.clock.delay(SETTLE_MS)

    expect(userDataIn(harness).presets).toEqual([
        presetOf('old', ['3', '1']),
        presetOf('new', ['2', '3']),
    ])
})

it('puts everything back when the owner returns to the old bridge', async () => {
    const harness = await aHomeMovingTo([])

    await pairWith(harness, harness.bridge, BRIDGE_HOST)
    await harness.clock.delay(SETTLE_MS)

    expect(userDataIn(harness).presets).toEqual([presetOf('old', ['1', '2'])])
    expect(patternsOn(harness.bridge)).toHaveLength(1)
})

it('lets an import replace what waits, too', async () => {
    const harness = await aHomeMovingTo(['A'])
    const presets = [presetOf('imported', ['1'])]

    await importText(harness, aBackup({ presets }))
    await harness.addLight('B')

    expect(userDataIn(harness).presets).toEqual(presets)
})
