import { sortBy, without } from 'es-toolkit'
import fc from 'fast-check'
import type { FakeBridge } from '../../../../dev/fake-bridge/fakeBridge'
import type { Fault } from '../../../../dev/fake-bridge/network'
import { ignoreAppErrors } from '../../../domain/common/appError'
import type { GroupDraft } from '../../../domain/lights/group'
import { MINUTE, SECOND } from '../../../domain/time/time'
import { keepFailing } from '../../../test/connection'
import {
    BALCONY,
    BEDSIDE,
    COUNTER,
    DEMO_GROUP_COUNT,
    DEMO_LIGHT_COUNT,
    DINING_TABLE,
    GROUPS,
    PANTRY,
    WARDROBE,
} from '../../../test/demoHome'
import { aPairedHarness, requestTo } from '../../../test/harness'
import { writesDuring } from '../../../test/onBridge'
import { firstIds, groupNamed } from '../../../test/presets'
import { selectGroups, selectKnownGroups } from '../home/selectors'
import { saveGroup } from './manage'

const den: GroupDraft = {
    name: 'Den',
    kind: 'room',
    roomClass: 'Office',
    lightIds: [COUNTER, BEDSIDE, WARDROBE],
}

/** The move takes the counter from the kitchen to the bedroom. */
async function aHarnessWithMove() {
    const harness = await aPairedHarness()
    const bedroom = groupNamed(harness.app, 'Bedroom')
    const draft = { ...bedroom, lightIds: [BEDSIDE, WARDROBE, COUNTER] }
    return {
        ...harness,
        move: () => harness.app.dispatch(saveGroup(draft, bedroom.id)),
    }
}

/** The scenes as other apps show them. One that was made again has a new id. */
function scenesOn(bridge: FakeBridge) {
    const scenes = Object.values(bridge.scenes()).map(
        ({ name, group, lightstates }) => ({ name, group, lightstates }),
    )
    return sortBy(scenes, ['name', 'group'])
}

const densOn = (bridge: FakeBridge) =>
    Object.values(bridge.groups()).filter(({ name }) => name === 'Den')

it('takes a light out of its old room', async () => {
    const { bridge, move } = await aHarnessWithMove()

    await move()

    expect(bridge.groups()).toMatchObject({
        [GROUPS.kitchen]: { lights: [DINING_TABLE, PANTRY] },
        [GROUPS.bedroom]: { lights: [BEDSIDE, WARDROBE, COUNTER] },
    })
})

it('never shows the light in both rooms', async () => {
    const { app, move } = await aHarnessWithMove()
    const counts: number[] = []
    app.runtime.store.subscribe(() => {
        const rooms = selectGroups(app.state()).filter(
            ({ kind, lightIds }) =>
                kind === 'room' && lightIds.includes(COUNTER),
        )
        counts.push(rooms.length)
    })

    await move()

    expect(Math.max(...counts)).toBe(1)
})

it('puts the light back when the new room refuses it', async () => {
    const { bridge, move } = await aHarnessWithMove()
    bridge.failNext('refusal', requestTo('PUT', `/groups/${GROUPS.bedroom}`))

    await expect(move()).rejects.toThrow('refused')

    expect(bridge.groups()[GROUPS.kitchen]?.lights).toContain(COUNTER)
})

it('puts the light back after the app was ended halfway', async () => {
    const { bridge, clock, move, killApp, launch } = await aHarnessWithMove()
    bridge.failNext(
        'lostRequest',
        requestTo('PUT', `/groups/${GROUPS.bedroom}`),
    )
    void move()
    await clock.delay(SECOND)
    killApp()
    expect(bridge.groups()[GROUPS.kitchen]?.lights).not.toContain(COUNTER)

    await launch()
    await clock.delay(SECOND)

    expect(bridge.groups()[GROUPS.kitchen]?.lights).toContain(COUNTER)
})

it('moves nothing where the phone cannot note the move', async () => {
    const { bridge, phone, move } = await aHarnessWithMove()
    phone.storage.faults.failsWrites = true

    await expect(move()).rejects.toThrow('storageFailed')

    expect(bridge.requests.filter(({ method }) => method === 'PUT')).toEqual([])
})

it('keeps the old rooms’ scenes when the bridge has no space for the new room', async () => {
    const { app, bridge } = await aPairedHarness({
        limits: { groups: DEMO_GROUP_COUNT },
    })
    const scenes = bridge.scenes()

    await expect(app.dispatch(saveGroup(den))).rejects.toThrow('groupsFull')

    expect(bridge.scenes()).toEqual(scenes)
})

describe('a failed move to a new room', () => {
    async function aFailingMove() {
        const harness = await aPairedHarness()
        harness.bridge.failNext(
            'refusal',
            requestTo('PUT', `/groups/${GROUPS.next}`),
        )
        return {
            ...harness,
            scenes: scenesOn(harness.bridge),
            move: () =>
                harness.app.dispatch(saveGroup(den)).catch(ignoreAppErrors),
        }
    }

    it('restores the scenes of the old rooms, also of one that it emptied', async () => {
        const { bridge, scenes, move } = await aFailingMove()

        await move()

        expect(scenesOn(bridge)).toEqual(scenes)
    })

    it('leaves no empty room', async () => {
        const { app, bridge, move } = await aFailingMove()

        await move()

        expect(densOn(bridge)).toEqual([])
        expect(selectKnownGroups(app.state())).toHaveLength(DEMO_GROUP_COUNT)
    })

    it('restores each scene once when the app is ended while it does so', async () => {
        const { bridge, clock, scenes, move, launch } = await aFailingMove()
        bridge.failNext('lostReply', requestTo('POST', '/scenes'))
        void move()
        await clock.delay(3 * SECOND)

        await launch()
        await clock.delay(3 * SECOND)

        expect(scenesOn(bridge)).toEqual(scenes)
    })

    it('stops asking for a scene that the bridge keeps refusing', async () => {
        const { bridge, clock, move } = await aFailingMove()
        keepFailing(bridge, 'refusal', requestTo('POST', '/scenes'))
        await move()
        await clock.delay(6 * MINUTE)

        expect(await writesDuring(bridge, () => clock.delay(MINUTE))).toEqual(
            [],
        )
    })
})

it('makes the new room once on a retry', async () => {
    const { app, bridge } = await aPairedHarness()
    bridge.failNext('refusal', requestTo('PUT', `/groups/${GROUPS.kitchen}`))
    await expect(app.dispatch(saveGroup(den))).rejects.toThrow('refused')

    await app.dispatch(saveGroup(den))

    expect(densOn(bridge)).toMatchObject([{ lights: den.lightIds }])
})

it('completes or undoes a move, whichever writes fail', async () => {
    const faults = fc.array(
        fc.constantFrom<Fault>(
            'slowReply',
            'refusal',
            'lostReply',
            'lostRequest',
            'http503',
        ),
        { maxLength: 8 },
    )
    await fc.assert(
        fc.asyncProperty(faults, async (planned) => {
            const { app, bridge, clock, killApp } = await aPairedHarness()
            const scenes = scenesOn(bridge)
            for (const fault of planned)
                bridge.failNext(fault, ({ method }) => method !== 'GET')

            await app.dispatch(saveGroup(den)).catch(ignoreAppErrors)
            await clock.delay(30 * SECOND)
            killApp()

            const housed = Object.values(bridge.groups())
                .filter(({ type }) => type === 'Room')
                .flatMap(({ lights }) => lights)
            expect(new Set(housed)).toEqual(
                new Set(without(firstIds(DEMO_LIGHT_COUNT), BALCONY)),
            )
            const isDone = densOn(bridge).length > 0
            expect(isDone ? densOn(bridge) : scenesOn(bridge)).toMatchObject(
                isDone ? [{ lights: den.lightIds }] : scenes,
            )
        }),
        { seed: 1, numRuns: 25 },
    )
})
