import { xor } from 'es-toolkit'
import { aFakeLight, homeOf } from '../../../../dev/fake-bridge/homes'
import type { WireGroup } from '../../../../dev/fake-bridge/wire'
import type { GroupDraft } from '../../../domain/lights/group'
import { SECOND } from '../../../domain/time/time'
import type { GroupConsequences } from '../../../domain/userData/consequences'
import { seed, switchingOff } from '../../../test/backup'
import { anAlarm, aPreset } from '../../../test/builders'
import { aPairedHarness, requestTo } from '../../../test/harness'
import {
    firstIds,
    groupNamed,
    statesOf,
    storePresets,
} from '../../../test/presets'
import { applyPreset } from '../../features/presets/apply'
import { refreshHome } from '../home/refresh'
import { selectGroups } from '../home/selectors'
import { confirmAndSaveGroup, removeGroup, saveGroup } from './manage'
import { DEMO_GROUP_COUNT } from '../../../test/lights'

const corner: GroupDraft = {
    name: 'Corner',
    kind: 'group',
    roomClass: null,
    lightIds: ['1', '12'],
}
const garage = { name: 'Garage', type: 'Room', lights: ['12'] }

function aHarnessWith(group: Partial<WireGroup>) {
    const lights = { 1: aFakeLight('color', 'Desk') }
    return aPairedHarness({
        home: homeOf({ lights, groups: { 1: { lights: ['1'], ...group } } }),
    })
}

it.each([
    ['Room', 'room'],
    ['Zone', 'zone'],
    ['LightGroup', 'group'],
    ['Luminaire', 'fixed'],
    ['Entertainment', 'fixed'],
])('lists the bridge’s %s as kind %s', async (type, kind) => {
    const { app } = await aHarnessWith({ type })

    expect(selectGroups(app.state())).toMatchObject([{ kind }])
})

it('hides the groups that other apps keep for their rules', async () => {
    const { app } = await aHarnessWith({ recycle: true })

    expect(selectGroups(app.state())).toEqual([])
})

it('creates a zone whose lights stay in their rooms', async () => {
    const { app, bridge } = await aPairedHarness()

    await app.dispatch(saveGroup({ ...corner, kind: 'zone', roomClass: 'TV' }))

    expect(bridge.groups()).toMatchObject({
        1: { lights: ['1', '2', '3', '4'] },
        6: { name: 'Corner', type: 'Zone', class: 'TV', lights: ['1', '12'] },
    })
})

it('creates a group on the oldest bridge', async () => {
    const { app, bridge } = await aPairedHarness({ apiVersion: '1.10.0' })

    await app.dispatch(saveGroup(corner))

    expect(bridge.groups()[6]).toMatchObject({
        type: 'LightGroup',
        lights: ['1', '12'],
    })
})

it('makes no second group on a retry after a lost reply', async () => {
    const { app, bridge } = await aPairedHarness()
    bridge.failNext('lostReply', requestTo('POST', '/groups'))
    await expect(app.dispatch(saveGroup(corner))).rejects.toThrow('noAnswer')

    await app.dispatch(saveGroup(corner))

    expect(Object.keys(bridge.groups())).toHaveLength(DEMO_GROUP_COUNT + 1)
})

it('sends only the name when a room is renamed', async () => {
    const { app, bridge } = await aPairedHarness()
    const kitchen = groupNamed(app, 'Kitchen')

    await app.dispatch(saveGroup({ ...kitchen, name: 'Galley' }, kitchen.id))

    const writes = bridge.requests.filter(({ method }) => method === 'PUT')
    expect(writes.map(({ body }) => body)).toEqual([{ name: 'Galley' }])
})

it('still knows a group whose name and lights changed while the app was ended', async () => {
    const { app, bridge, clock, closeApp, launch } = await aPairedHarness()
    const kitchen = groupNamed(app, 'Kitchen')
    const draft = { ...kitchen, name: 'Galley', lightIds: ['5'] }
    bridge.failNext('lostReply', ({ body }) =>
        JSON.stringify(body).includes('lights'),
    )
    void app.dispatch(saveGroup(draft, kitchen.id))
    await clock.delay(1000)
    await closeApp()

    const reopened = await launch()
    await reopened.dispatch(refreshHome())

    expect(groupNamed(reopened, 'Galley')).toEqual(draft)
})

it('renames a fitting, whose lights the bridge lets nobody change', async () => {
    const { app, bridge } = await aHarnessWith({ type: 'Luminaire' })
    const fitting = groupNamed(app, 'Group')

    await app.dispatch(saveGroup({ ...fitting, name: 'Pendant' }, fitting.id))

    expect(bridge.groups()[1]?.name).toBe('Pendant')
})

describe('after another app gave a group’s id to a new one', () => {
    async function aHarnessWithReusedId() {
        const harness = await aPairedHarness()
        const bedroom = groupNamed(harness.app, 'Bedroom')
        const states = statesOf(bedroom.lightIds, { on: true, bri: 99 })
        await storePresets(
            harness.app,
            aPreset({ groupId: bedroom.id, states }),
        )
        harness.bridge.call('DELETE', '/groups/3')
        harness.bridge.call('POST', '/groups', garage)
        return { ...harness, bedroom }
    }

    it('does not delete the new one', async () => {
        const { app, bridge, bedroom } = await aHarnessWithReusedId()

        await app.dispatch(removeGroup(bedroom.id))

        expect(bridge.groups()[3]).toMatchObject(garage)
    })

    it('does not edit the new one', async () => {
        const { app, bridge, bedroom } = await aHarnessWithReusedId()

        await expect(
            app.dispatch(saveGroup({ ...bedroom, name: 'Den' }, bedroom.id)),
        ).rejects.toThrow('missing')

        expect(bridge.groups()[3]).toMatchObject(garage)
    })

    it('keeps a preset on the lights of the old one', async () => {
        const { app, bridge } = await aHarnessWithReusedId()
        await app.dispatch(refreshHome())

        await app.dispatch(applyPreset('preset'))

        expect(bridge.lightChanges().map(({ lightId }) => lightId)).toEqual([
            '8',
            '9',
        ])
    })
})

describe('while a group is edited', () => {
    it.each([
        ['added', ['8', '9', '12']],
        ['removed', ['8']],
    ])('a new name keeps what another app %s', async (_, lights) => {
        const { app, bridge } = await aPairedHarness()
        const shown = groupNamed(app, 'Bedroom')
        bridge.call('PUT', '/groups/3', { lights })

        await app.dispatch(
            saveGroup({ ...shown, name: 'Den' }, shown.id, shown),
        )

        expect(bridge.groups()[3]).toMatchObject({ name: 'Den', lights })
    })

    it('a tick keeps the name and kind that another app gave it', async () => {
        const { app, bridge } = await aPairedHarness()
        const shown = groupNamed(app, 'Bedroom')
        bridge.call('PUT', '/groups/3', { name: 'Den', class: 'Office' })

        await app.dispatch(
            saveGroup({ ...shown, lightIds: ['8'] }, shown.id, shown),
        )

        expect(bridge.groups()[3]).toMatchObject({
            name: 'Den',
            class: 'Office',
            lights: ['8'],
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

        for (const id of ['8', '9', '10', '11', '12']) {
            void tick(id)
            await clock.delay(400)
        }
        await clock.delay(20 * SECOND)

        expect(bridge.groups()[5]?.lights).toEqual(firstIds(12))
    })

    it('names the scenes and the alarm of a room that the second of two quick ticks empties', async () => {
        const { app, questions, tick } = await aGroupToTick('Kitchen')
        const action = switchingOff([], [groupNamed(app, 'Bedroom').id])
        await seed({ app }, { schedules: [anAlarm({ action })] })

        await Promise.all([tick('8'), tick('9')])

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
        bridge.call('PUT', '/groups/3', { lights: ['8'] })

        await expect(tick('8')).rejects.toThrow('lastLight')

        expect(bridge.groups()[3]?.lights).toEqual(['8'])
    })
})
