import type { Group } from '../../../domain/lights/group'
import {
    aBackup,
    homeWithLights,
    importText,
    switchingOff,
    userDataIn,
} from '../../../test/backup'
import { aGroup, anAlarm, aPreset } from '../../../test/builders'
import { aPairedHarness } from '../../../test/harness'
import { selectGroups } from '../../core/home/selectors'

const KITCHEN = { name: 'Kitchen', class: 'Kitchen', lights: ['1', '2'] }

const aHarnessWithKitchen = (limits = {}) =>
    aPairedHarness({
        home: homeWithLights(['A', 'B', 'C'], { 1: KITCHEN }),
        limits,
    })

const targeting = (groupId: string) => ({
    presets: [aPreset({ groupId })],
    schedules: [anAlarm({ action: switchingOff([], [groupId]) })],
    widgetSlots: [{ kind: 'group' as const, groupId }],
})

const backupWith = (group: Partial<Group>) =>
    aBackup({ groups: [aGroup(group)], ...targeting('group') })

it('targets the bridge’s own group of that name, and leaves it as it is', async () => {
    const harness = await aHarnessWithKitchen()

    await importText(harness, backupWith({ name: 'Kitchen', lightIds: ['1'] }))

    expect(Object.values(harness.bridge.groups())).toMatchObject([KITCHEN])
    expect(userDataIn(harness)).toMatchObject(
        targeting(selectGroups(harness.app.state())[0]?.id ?? ''),
    )
})

it('creates a group that the bridge lacks, and deletes none', async () => {
    const harness = await aHarnessWithKitchen()

    await importText(harness, backupWith({ name: 'Study' }))

    expect(Object.values(harness.bridge.groups())).toMatchObject([
        KITCHEN,
        { name: 'Study', lights: ['1'] },
    ])
    expect(userDataIn(harness)).toMatchObject(
        targeting(selectGroups(harness.app.state())[1]?.id ?? ''),
    )
})

it.each(['Study', 'Kitchen'])(
    'creates a group named %s once, however often it is imported',
    async (name) => {
        const harness = await aHarnessWithKitchen()
        const text = backupWith({ name, lightIds: ['3'] })

        await importText(harness, text)
        await importText(harness, text)

        expect(Object.keys(harness.bridge.groups())).toHaveLength(2)
    },
)

it('takes no light out of a room, and makes a plain group instead', async () => {
    const harness = await aHarnessWithKitchen()

    await importText(
        harness,
        backupWith({ kind: 'room', roomClass: 'Office', lightIds: ['2', '3'] }),
    )

    expect(Object.values(harness.bridge.groups())).toMatchObject([
        KITCHEN,
        { type: 'LightGroup', lights: ['2', '3'] },
    ])
})

it('creates no group whose lights are all gone', async () => {
    const harness = await aHarnessWithKitchen()

    await importText(harness, backupWith({ lightIds: ['99'] }))

    expect(Object.values(harness.bridge.groups())).toMatchObject([KITCHEN])
})

it('targets the lights of a group for which the bridge has no space', async () => {
    const harness = await aHarnessWithKitchen({ groups: 1 })

    await importText(harness, backupWith({ lightIds: ['1', '3'] }))

    expect(userDataIn(harness)).toMatchObject({
        presets: [{ groupId: null }],
        schedules: [{ enabled: true, action: switchingOff(['1', '3']) }],
        widgetSlots: [{ kind: 'lights', name: 'Study', lightIds: ['1', '3'] }],
    })
})

it('replaces nothing if the bridge stops answering while groups are made', async () => {
    const harness = await aHarnessWithKitchen()
    harness.bridge.failNext('lostReply', ({ method }) => method === 'POST')

    await expect(importText(harness, backupWith({}))).rejects.toThrow(
        'noAnswer',
    )

    expect(userDataIn(harness).presets).toEqual([])
})
