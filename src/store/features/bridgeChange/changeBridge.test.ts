import { ALL_OFF } from '../../../domain/presets/action'
import { MINUTE, SECOND } from '../../../domain/time/time'
import {
    aNewBridge,
    applying,
    homeWithLights,
    pairWith,
    seed,
    statusesIn,
    userDataIn,
} from '../../../test/backup'
import { anAlarm, anEvent, aPreset } from '../../../test/builders'
import {
    credentialOf,
    pairAgain,
    REMOTE_ADDRESS,
    setUpRemote,
} from '../../../test/connection'
import { aPairedHarness } from '../../../test/harness'
import { patternsOn } from '../../../test/onBridge'
import { deleteSchedule, startTimer } from '../schedules/manage'

const SETTLE_MS = 10_000

/** The preset lights light A, which is number 1 on the old bridge and 2 on the next. */
async function aHomeAboutToMove() {
    const study = { name: 'Study', class: 'Office', lights: ['1'] }
    const harness = await aPairedHarness({
        home: homeWithLights(['A', 'B'], { 1: study }),
    })
    await seed(harness, {
        presets: [aPreset()],
        schedules: [anAlarm({ action: applying('preset') })],
    })
    const next = aNewBridge(harness, { home: homeWithLights(['B', 'A']) })
    async function move() {
        await pairWith(harness, next)
        await harness.clock.delay(SETTLE_MS)
    }
    return { ...harness, next, move }
}

it('keeps everything when the same bridge is paired again', async () => {
    const harness = await aHomeAboutToMove()
    const { userData, knownGroups } = harness.app.state().saved

    await pairAgain(harness)
    await harness.clock.delay(SETTLE_MS)

    expect(harness.app.state().saved).toMatchObject({ userData, knownGroups })
    expect(patternsOn(harness.bridge)).toHaveLength(1)
})

it('carries presets over under the new numbers of their lights', async () => {
    const harness = await aHomeAboutToMove()

    await harness.move()

    expect(userDataIn(harness).presets).toEqual([
        aPreset({ states: { 2: { on: true, bri: 200 } } }),
    ])
})

it('moves the alarms from the old bridge to the new', async () => {
    const { bridge, next, move } = await aHomeAboutToMove()

    await move()

    expect(patternsOn(bridge)).toEqual([])
    expect(patternsOn(next)).toEqual(['W127/T07:00:00'])
})

it('makes the rooms again', async () => {
    const { next, move } = await aHomeAboutToMove()

    await move()

    expect(Object.values(next.groups())).toMatchObject([
        { name: 'Study', class: 'Office', lights: ['2'] },
    ])
})

it('moves also when the old bridge is dead', async () => {
    const { bridge, next, move } = await aHomeAboutToMove()
    bridge.switches.unreachable = true

    await move()

    expect(patternsOn(next)).toHaveLength(1)
})

it('forgets the old credential', async () => {
    const harness = await aHomeAboutToMove()
    const credential = credentialOf(harness)

    await harness.move()

    expect([...harness.phone.secrets.items.values()]).not.toContain(credential)
})

it('never shows the old credential to the new bridge', async () => {
    const harness = await aHomeAboutToMove()
    const credential = credentialOf(harness)

    await harness.move()

    expect(JSON.stringify(harness.next.requests)).not.toContain(credential)
})

it('keeps the remote host, but not the consent to plain HTTP', async () => {
    const harness = await aHomeAboutToMove()
    await setUpRemote(harness, { plain: true })

    await harness.move()

    expect(harness.app.state().saved.bridge?.remote).toEqual({
        address: REMOTE_ADDRESS,
        plain: false,
    })
})

it('lets a running timer end on the new bridge', async () => {
    const { app, next, clock, move, closeApp } = await aHomeAboutToMove()
    next.setLight('1', { on: true })
    await app.dispatch(
        startTimer({ id: 'timer', action: ALL_OFF, durationSec: 600 }),
    )

    await move()
    await closeApp()
    await clock.delay(10 * MINUTE)

    expect(next.light('1').on).toBe(false)
})

it('remembers an event that has only just fired', async () => {
    const harness = await aHomeAboutToMove()
    await seed(harness, {
        schedules: [anEvent({ at: '2027-01-12T18:00:30.000Z' })],
    })
    await harness.clock.delay(40 * SECOND)

    await harness.move()

    expect(statusesIn(harness)).toEqual({ alarm: 'active', event: 'done' })
})

it('does not bring back an alarm that was deleted after the old bridge died', async () => {
    const harness = await aHomeAboutToMove()
    harness.bridge.switches.unreachable = true
    await harness.app.dispatch(deleteSchedule('alarm'))

    await harness.move()

    expect(userDataIn(harness)).toMatchObject({
        presets: [{ id: 'preset' }],
        schedules: [],
    })
})

it('has the alarm on exactly the paired bridge, at whatever moment of the move the app is ended', async () => {
    const pairedIds = new Set<string | undefined>()
    for (let ms = 0; ms <= 2400; ms += 80) {
        const harness = await aHomeAboutToMove()
        const bridges = [harness.bridge, harness.next]
        for (const { switches } of bridges) switches.latencyMs = 80
        void pairWith(harness, harness.next)
        await harness.clock.delay(ms)

        const app = await harness.launch()
        await harness.clock.delay(SETTLE_MS)
        harness.killApp()

        const pairedId = app.state().saved.bridge?.id
        pairedIds.add(pairedId)
        expect({
            ms,
            statuses: statusesIn({ ...harness, app }),
            holders: bridges.flatMap((bridge) =>
                patternsOn(bridge).map(() => bridge.id),
            ),
        }).toEqual({ ms, statuses: { alarm: 'active' }, holders: [pairedId] })
    }
    expect(pairedIds.size).toBe(2)
})

it('stays with the old bridge and its alarms when the phone cannot store the move', async () => {
    const { app, bridge, phone, move } = await aHomeAboutToMove()
    phone.storage.faults.failsWrites = true

    await expect(move()).rejects.toThrow('storageFailed')

    expect(app.state().saved.bridge?.id).toBe(bridge.id)
    expect(patternsOn(bridge)).toHaveLength(1)
})
