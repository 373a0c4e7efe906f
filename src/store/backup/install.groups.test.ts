import type { Group } from '../../domain/group'
import {
    aBackup,
    homeWithLamps,
    importText,
    libraryIn,
    switchingOff,
} from '../../test/backup'
import { aGroup, anAlarm, aPreset } from '../../test/builders'
import { aPairedWorld } from '../../test/world'

const KITCHEN = { name: 'Kitchen', class: 'Kitchen', lights: ['1', '2'] }

const aWorldWithKitchen = (limits = {}) =>
    aPairedWorld({
        home: homeWithLamps(['A', 'B', 'C'], { 1: KITCHEN }),
        limits,
    })

const aimedAt = (groupId: string) => ({
    presets: [aPreset({ groupId })],
    schedules: [anAlarm({ action: switchingOff([], [groupId]) })],
    widgetSlots: [{ kind: 'group' as const, groupId }],
})

const backupWith = (group: Partial<Group>) =>
    aBackup({ groups: [aGroup(group)], ...aimedAt('group') })

it('aims at the bridge’s own group of that name, and leaves it as it is', async () => {
    const world = await aWorldWithKitchen()

    await importText(world, backupWith({ name: 'Kitchen', lightIds: ['1'] }))

    expect(Object.values(world.bridge.groups())).toMatchObject([KITCHEN])
    expect(libraryIn(world)).toMatchObject(
        aimedAt(world.app.state().saved.groups[0]?.id ?? ''),
    )
})

it('creates a group that the bridge lacks, and deletes none', async () => {
    const world = await aWorldWithKitchen()

    await importText(world, backupWith({ name: 'Study' }))

    expect(Object.values(world.bridge.groups())).toMatchObject([
        KITCHEN,
        { name: 'Study', lights: ['1'] },
    ])
    expect(libraryIn(world)).toMatchObject(
        aimedAt(world.app.state().saved.groups[1]?.id ?? ''),
    )
})

it.each(['Study', 'Kitchen'])(
    'creates a group named %s once, however often it is imported',
    async (name) => {
        const world = await aWorldWithKitchen()
        const text = backupWith({ name, lightIds: ['3'] })

        await importText(world, text)
        await importText(world, text)

        expect(Object.keys(world.bridge.groups())).toHaveLength(2)
    },
)

it('takes no lamp out of a room, and makes a plain group instead', async () => {
    const world = await aWorldWithKitchen()

    await importText(
        world,
        backupWith({ kind: 'room', roomClass: 'Office', lightIds: ['2', '3'] }),
    )

    expect(Object.values(world.bridge.groups())).toMatchObject([
        KITCHEN,
        { type: 'LightGroup', lights: ['2', '3'] },
    ])
})

it('creates no group whose lamps are all gone', async () => {
    const world = await aWorldWithKitchen()

    await importText(world, backupWith({ lightIds: ['99'] }))

    expect(Object.values(world.bridge.groups())).toMatchObject([KITCHEN])
})

it('aims at the lamps of a group for which the bridge has no space', async () => {
    const world = await aWorldWithKitchen({ groups: 1 })

    await importText(world, backupWith({ lightIds: ['1', '3'] }))

    expect(libraryIn(world)).toMatchObject({
        presets: [{ groupId: null }],
        schedules: [{ enabled: true, action: switchingOff(['1', '3']) }],
        widgetSlots: [{ kind: 'lights', name: 'Study', lightIds: ['1', '3'] }],
    })
})

it('replaces nothing if the bridge stops answering while groups are made', async () => {
    const world = await aWorldWithKitchen()
    world.bridge.failNext('lostReply', ({ method }) => method === 'POST')

    await expect(importText(world, backupWith({}))).rejects.toThrow('noAnswer')

    expect(libraryIn(world).presets).toEqual([])
})
