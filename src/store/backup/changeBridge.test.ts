import { ALL_OFF } from '../../domain/action'
import { MINUTE } from '../../domain/time'
import {
    aNewBridge,
    applying,
    furnish,
    homeWithLamps,
    libraryIn,
    pairWith,
    statusesIn,
} from '../../test/backup'
import { anAlarm, anEvent, aPreset } from '../../test/builders'
import {
    credentialOf,
    pairAgain,
    REMOTE_ADDRESS,
    setUpRemote,
} from '../../test/connection'
import { patternsOn } from '../../test/schedules'
import { aPairedWorld } from '../../test/world'
import { deleteSchedule, startTimer } from '../schedules/manage'

const SETTLE_MS = 10_000

/** The preset lights lamp A, which is number 1 on the old bridge and 2 on the next. */
async function aHomeAboutToMove() {
    const study = { name: 'Study', class: 'Office', lights: ['1'] }
    const world = await aPairedWorld({
        home: homeWithLamps(['A', 'B'], { 1: study }),
    })
    await furnish(world, {
        presets: [aPreset()],
        schedules: [anAlarm({ action: applying('preset') })],
    })
    const next = aNewBridge(world, { home: homeWithLamps(['B', 'A']) })
    async function move() {
        await pairWith(world, next)
        await world.clock.delay(SETTLE_MS)
    }
    return { ...world, next, move }
}

it('keeps everything when the same bridge is paired again', async () => {
    const world = await aHomeAboutToMove()
    const { library, groups } = world.app.state().saved

    await pairAgain(world)
    await world.clock.delay(SETTLE_MS)

    expect(world.app.state().saved).toMatchObject({ library, groups })
    expect(patternsOn(world.bridge)).toHaveLength(1)
})

it('carries presets over under the new numbers of their lamps', async () => {
    const world = await aHomeAboutToMove()

    await world.move()

    expect(libraryIn(world).presets).toEqual([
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
    const world = await aHomeAboutToMove()
    const credential = credentialOf(world)

    await world.move()

    expect([...world.phone.secrets.items.values()]).not.toContain(credential)
})

it('never shows the old credential to the new bridge', async () => {
    const world = await aHomeAboutToMove()
    const credential = credentialOf(world)

    await world.move()

    expect(JSON.stringify(world.next.requests)).not.toContain(credential)
})

it('keeps the remote host, but not the consent to plain HTTP', async () => {
    const world = await aHomeAboutToMove()
    await setUpRemote(world, { plain: true })

    await world.move()

    expect(world.app.state().saved.bridge?.remote).toEqual({
        address: REMOTE_ADDRESS,
        plain: false,
    })
})

it('lets a running timer end on the new bridge', async () => {
    const { app, next, clock, move, closeApp } = await aHomeAboutToMove()
    next.setLamp('1', { on: true })
    await app.dispatch(
        startTimer({ id: 'timer', action: ALL_OFF, durationSec: 600 }),
    )

    await move()
    await closeApp()
    await clock.delay(10 * MINUTE)

    expect(next.lamp('1').on).toBe(false)
})

it('remembers an event that has only just fired', async () => {
    const world = await aHomeAboutToMove()
    await furnish(world, {
        schedules: [anEvent({ at: '2027-01-12T18:00:30.000Z' })],
    })
    await world.clock.delay(40_000)

    await world.move()

    expect(statusesIn(world)).toEqual({ alarm: 'active', event: 'done' })
})

it('does not bring back an alarm that was deleted after the old bridge died', async () => {
    const world = await aHomeAboutToMove()
    world.bridge.switches.unreachable = true
    await world.app.dispatch(deleteSchedule('alarm'))

    await world.move()

    expect(libraryIn(world)).toMatchObject({
        presets: [{ id: 'preset' }],
        schedules: [],
    })
})

it('has the alarm on exactly the paired bridge, at whatever moment of the move the app is ended', async () => {
    const pairedIds = new Set<string | undefined>()
    for (let ms = 0; ms <= 2400; ms += 80) {
        const world = await aHomeAboutToMove()
        const bridges = [world.bridge, world.next]
        for (const { switches } of bridges) switches.latencyMs = 80
        void pairWith(world, world.next)
        await world.clock.delay(ms)

        const app = await world.launch()
        await world.clock.delay(SETTLE_MS)
        world.killApp()

        const pairedId = app.state().saved.bridge?.id
        pairedIds.add(pairedId)
        expect({
            ms,
            statuses: statusesIn({ ...world, app }),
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
