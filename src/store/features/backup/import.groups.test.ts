import { DAY, HOUR, MINUTE } from '../../../domain/time/time'
import {
    exportText,
    homeWithLights,
    importText,
    previewOf,
    seed,
    switchedOffWithin,
    switchingOff,
    userDataIn,
} from '../../../test/backup'
import {
    aHarnessWithKitchen,
    backupWith,
    KITCHEN,
    targeting,
} from '../../../test/backupGroups'
import { anAlarm } from '../../../test/builders'
import { aPairedHarness, requestTo } from '../../../test/harness'
import { atTime } from '../../../test/schedules'
import { selectGroups } from '../../core/home/selectors'

it('targets the bridge’s own group of that name and those lights, and leaves it as it is', async () => {
    const harness = await aHarnessWithKitchen()

    await importText(
        harness,
        backupWith({ name: 'Kitchen', lightIds: ['1', '2'] }),
    )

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

it('brings back a light group that has the name of a room, each with its own alarm', async () => {
    const harness = await aPairedHarness({
        home: homeWithLights(['A', 'B', 'C'], {
            1: { name: 'Bedroom', class: 'Bedroom', lights: ['1', '2'] },
            2: { name: 'Bedroom', type: 'LightGroup', lights: ['2', '3'] },
        }),
    })
    await seed(harness, {
        schedules: selectGroups(harness.app.state()).map(({ id, kind }) =>
            anAlarm({
                id: kind,
                action: switchingOff([], [id]),
                ...atTime(kind === 'room' ? '20:00' : '21:00'),
            }),
        ),
    })
    const text = await exportText(harness)
    harness.bridge.call('DELETE', '/groups/2')

    await importText(harness, text)

    expect(Object.values(harness.bridge.groups())).toMatchObject([
        { type: 'Room', lights: ['1', '2'] },
        { type: 'LightGroup', lights: ['2', '3'] },
    ])
    expect(await switchedOffWithin(harness, 1.5 * HOUR)).toEqual(['A', 'B'])
    expect(await switchedOffWithin(harness, HOUR)).toEqual(['B', 'C'])
})

it.each([
    ['keeps its own lights', {}, ['A', 'C']],
    [
        'follows the bridge’s room if the owner says so',
        { group: true },
        ['A', 'B'],
    ],
])(
    'an alarm whose room has other members on the bridge %s',
    async (_, usesGroup, names) => {
        const harness = await aHarnessWithKitchen()
        const text = backupWith({
            name: 'Kitchen',
            kind: 'room',
            lightIds: ['1', '3'],
        })

        const { groups } = await importText(harness, text, { usesGroup })

        expect(groups).toMatchObject([{ kind: 'differs' }])
        expect(Object.values(harness.bridge.groups())).toMatchObject([KITCHEN])
        expect(await switchedOffWithin(harness, DAY)).toEqual(names)
    },
)

it.each(['room', 'zone'] as const)(
    'creates a %s that is empty',
    async (kind) => {
        const harness = await aHarnessWithKitchen()

        await importText(harness, backupWith({ kind, lightIds: [] }))

        expect(selectGroups(harness.app.state())[1]).toMatchObject({
            name: 'Study',
            kind,
            lightIds: [],
        })
    },
)

it('tells beforehand how many groups the bridge has space for', async () => {
    const harness = await aHarnessWithKitchen({ groups: 3 })

    const { destination } = await previewOf(harness, backupWith({}))

    expect(destination.freeGroupSlots).toBe(2)
})

it('creates no group that the owner declines', async () => {
    const harness = await aHarnessWithKitchen()

    await importText(harness, backupWith({}), { usesGroup: { group: false } })

    expect(Object.values(harness.bridge.groups())).toMatchObject([KITCHEN])
    expect(await switchedOffWithin(harness, DAY)).toEqual(['A'])
})

it('creates a group once though the reply is lost', async () => {
    const harness = await aHarnessWithKitchen()
    harness.bridge.failNext('lostReply', requestTo('POST', '/groups'))

    await importText(harness, backupWith({ name: 'Kitchen' }))
    await harness.clock.delay(MINUTE)

    expect(selectGroups(harness.app.state())).toMatchObject([
        { name: 'Kitchen' },
        { id: 'group' },
    ])
})
