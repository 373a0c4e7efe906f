import { xor } from 'es-toolkit'
import { SECOND } from '../../../domain/time/time'
import type { GroupConsequences } from '../../../domain/userData/consequences'
import { seed, switchingOff } from '../../../test/backup'
import { anAlarm, aPreset } from '../../../test/builders'
import {
    BALCONY,
    BEDSIDE,
    DEMO_LIGHT_COUNT,
    ENTRANCE,
    GROUPS,
    STAIRS,
    WARDROBE,
} from '../../../test/demoHome'
import { aPairedHarness } from '../../../test/harness'
import {
    firstIds,
    groupNamed,
    statesOf,
    storePresets,
} from '../../../test/presets'
import { applyPreset } from '../../features/presets/apply'
import { refreshHome } from '../home/refresh'
import { confirmAndSaveGroup, removeGroup, saveGroup } from './manage'

const garage = { name: 'Garage', type: 'Room', lights: [BALCONY] }

describe('after another app gave a group’s id to a new one', () => {
    async function aHarnessWithReusedId() {
        const harness = await aPairedHarness()
        const bedroom = groupNamed(harness.app, 'Bedroom')
        const states = statesOf(bedroom.lightIds, { on: true, bri: 99 })
        await storePresets(
            harness.app,
            aPreset({ groupId: bedroom.id, states }),
        )
        harness.bridge.call('DELETE', `/groups/${GROUPS.bedroom}`)
        harness.bridge.call('POST', '/groups', garage)
        return { ...harness, bedroom }
    }

    it('does not delete the new one', async () => {
        const { app, bridge, bedroom } = await aHarnessWithReusedId()

        await app.dispatch(removeGroup(bedroom.id))

        expect(bridge.groups()[GROUPS.bedroom]).toMatchObject(garage)
    })

    it('does not edit the new one', async () => {
        const { app, bridge, bedroom } = await aHarnessWithReusedId()

        await expect(
            app.dispatch(saveGroup({ ...bedroom, name: 'Den' }, bedroom.id)),
        ).rejects.toThrow('missing')

        expect(bridge.groups()[GROUPS.bedroom]).toMatchObject(garage)
    })

    it('keeps a preset on the lights of the old one', async () => {
        const { app, bridge } = await aHarnessWithReusedId()
        await app.dispatch(refreshHome())

        await app.dispatch(applyPreset('preset'))

        expect(bridge.lightChanges().map(({ lightId }) => lightId)).toEqual([
            BEDSIDE,
            WARDROBE,
        ])
    })
})

describe('while a group is edited', () => {
    it.each([
        ['added', [BEDSIDE, WARDROBE, BALCONY]],
        ['removed', [BEDSIDE]],
    ])('a new name keeps what another app %s', async (_, lights) => {
        const { app, bridge } = await aPairedHarness()
        const shown = groupNamed(app, 'Bedroom')
        bridge.call('PUT', `/groups/${GROUPS.bedroom}`, { lights })

        await app.dispatch(
            saveGroup({ ...shown, name: 'Den' }, shown.id, shown),
        )

        expect(bridge.groups()[GROUPS.bedroom]).toMatchObject({
            name: 'Den',
            lights,
        })
    })

    it('a tick keeps the name and kind that another app gave it', async () => {
        const { app, bridge } = await aPairedHarness()
        const shown = groupNamed(app, 'Bedroom')
        bridge.call('PUT', `/groups/${GROUPS.bedroom}`, {
            name: 'Den',
            class: 'Office',
        })

        await app.dispatch(
            saveGroup({ ...shown, lightIds: [BEDSIDE] }, shown.id, shown),
        )

        expect(bridge.groups()[GROUPS.bedroom]).toMatchObject({
            name: 'Den',
            class: 'Office',
            lights: [BEDSIDE],
        })
    })
})

describe('ticking lights', () => {
    async function aGroupToTick(name: string) {
        const harness = await aPairedHarness()
        const shown = groupNamed(harness.app, name)
        const questions: GroupConsequences[] = []
        const tick = (id: string) =>
            harness.app.dispatch(
                confirmAndSaveGroup(
                    { ...shown, lightIds: xor(shown.lightIds, [id]) },
                    shown,
                    (consequences) => {
                        questions.push(consequences)
                        return Promise.resolve(true)
                    },
                ),
            )
        return { ...harness, questions, tick }
    }

    it('delivers five ticks 0.4 s apart to a slow bridge', async () => {
        const { bridge, clock, tick } = await aGroupToTick('Downstairs')
        bridge.switches.latencyMs = 500

        for (const id of [BEDSIDE, WARDROBE, ENTRANCE, STAIRS, BALCONY]) {
            void tick(id)
            await clock.delay(400)
        }
        await clock.delay(20 * SECOND)

        expect(bridge.groups()[GROUPS.downstairs]?.lights).toEqual(
            firstIds(DEMO_LIGHT_COUNT),
        )
    })

    it('names the scenes and the alarm of a room that the second of two quick ticks empties', async () => {
        const { app, questions, tick } = await aGroupToTick('Kitchen')
        const action = switchingOff([], [groupNamed(app, 'Bedroom').id])
        await seed({ app }, { schedules: [anAlarm({ action })] })

        await Promise.all([tick(BEDSIDE), tick(WARDROBE)])

        expect(questions).toMatchObject([
            { deletedScenes: [], stoppedSchedules: [] },
            {
                deletedScenes: [{ id: 'relaxBedroom' }],
                stoppedSchedules: [{ id: 'alarm' }],
            },
        ])
    })

    it('keeps a light that another app has just made the last', async () => {
        const { bridge, tick } = await aGroupToTick('Bedroom')
        bridge.call('PUT', `/groups/${GROUPS.bedroom}`, { lights: [BEDSIDE] })

        await expect(tick(BEDSIDE)).rejects.toThrow('lastLight')

        expect(bridge.groups()[GROUPS.bedroom]?.lights).toEqual([BEDSIDE])
    })
})
