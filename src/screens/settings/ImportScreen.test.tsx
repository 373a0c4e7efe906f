import { screen, waitFor } from '@testing-library/react-native'
import { range } from 'es-toolkit'
import { aBackup, applying, seed } from '../../test/backup'
import { aGroup, anAlarm, aPreset } from '../../test/builders'
import { tapText } from '../../test/gestures'
import { requestTo } from '../../test/harness'
import { patternsOn } from '../../test/onBridge'
import { statesOf } from '../../test/presets'
import { aPairedInstall } from '../../test/wholeApp'

async function openImport() {
    const harness = await aPairedInstall()
    await seed(harness, { presets: [aPreset()] })
    const app = await harness.openApp('/import')
    async function choose(text: string) {
        harness.phone.files.offer('backup.json', text)
        await tapText('Choose file')
    }
    return { ...harness, app, choose }
}

it.each<[string, Parameters<typeof aBackup>[0], string | RegExp]>([
    [
        'how many presets replace how many',
        { presets: [aPreset({ id: 'one' }), aPreset({ id: 'two' })] },
        'You have 1 now, and the file has 2.',
    ],
    [
        'that the file has no presets',
        { presets: [] },
        'You have 1 now, and the file has none.',
    ],
    [
        'the remote host that comes in',
        { remoteAddress: { host: 'home.example', port: null } },
        'You have none now, and the file has home.example.',
    ],
    [
        'a group that the bridge lacks',
        { groups: [aGroup()] },
        'It will be created.',
    ],
    [
        'a group that differs on the bridge',
        { groups: [aGroup({ name: 'Living room', kind: 'room' })] },
        /^On the bridge, it also has /,
    ],
    [
        'how many references to lights are dropped',
        {
            presets: [
                aPreset({ states: { 98: { on: true }, 99: { on: true } } }),
            ],
        },
        /^2 references to lights/,
    ],
    [
        'the name of a missing light',
        {
            lights: [{ id: '99', name: 'Shed', uniqueId: null }],
            presets: [aPreset({ states: { 99: { on: true } } })],
        },
        'Shed',
    ],
    [
        'a reference to a preset that the file lacks',
        { schedules: [anAlarm({ action: applying('gone') })] },
        /^1 reference to a preset or group/,
    ],
])('previews %s', async (_, contents, text) => {
    const { choose } = await openImport()

    await choose(aBackup(contents))

    expect(await screen.findByText(text)).toBeOnTheScreen()
})

it('lists many missing lights only on request', async () => {
    const { choose } = await openImport()
    const ids = ['91', '92', '93', '94', '95']
    await choose(
        aBackup({
            lights: ids.map((id) => ({
                id,
                name: `Spot ${id}`,
                uniqueId: null,
            })),
            presets: [aPreset({ states: statesOf(ids, { on: true }) })],
        }),
    )
    expect(await screen.findAllByText(/^Spot /)).toHaveLength(3)

    await tapText('Show all 5 lights')

    expect(screen.getAllByText(/^Spot /)).toHaveLength(5)
})

it('changes nothing when the preview is cancelled', async () => {
    const { app, choose } = await openImport()
    await choose(aBackup())

    await tapText('Cancel')

    expect(await screen.findByText('Choose file')).toBeOnTheScreen()
    expect(app.state().saved.userData.presets).toEqual([aPreset()])
})

it('says where a refused file is wrong', async () => {
    const { choose } = await openImport()

    await choose(aBackup({ schedules: [anAlarm({ fadeMin: 45 })] }))

    expect(
        await screen.findByText(
            'The value 45 at alarms[0].fadeMin is out of range. Nothing was changed.',
        ),
    ).toBeOnTheScreen()
})

it('says so when the phone cannot read the file', async () => {
    const pick = () => Promise.reject(new Error('No access'))
    const { openApp } = await aPairedInstall({
        services: { files: { pick, share: jest.fn() } },
    })
    await openApp('/import')

    await tapText('Choose file')

    expect(
        await screen.findByText(/^The file could not be read/),
    ).toBeOnTheScreen()
})

it('shows the schedules’ progress to the bridge', async () => {
    const { bridge, choose } = await openImport()
    await choose(aBackup({ schedules: [anAlarm(), anAlarm({ id: 'other' })] }))
    await screen.findByText('Replace my data')
    bridge.failNext('slowReply', ({ method }) => method === 'POST')

    await tapText('Replace my data')

    expect(
        await screen.findByText('Writing schedules to the bridge: 0 of 2'),
    ).toBeOnTheScreen()
    expect(await screen.findByText('Backup imported')).toBeOnTheScreen()
})

it('offers to retry a schedule that the bridge refused', async () => {
    const { bridge, choose } = await openImport()
    bridge.switches.refusing = true
    await choose(aBackup({ schedules: [anAlarm()] }))
    await tapText('Replace my data')
    await screen.findByText('1 schedule could not be written to the bridge.')

    bridge.switches.refusing = false
    await tapText('Retry')

    await waitFor(() => {
        expect(patternsOn(bridge)).toHaveLength(1)
    })
})

it('warns when the groups would fill the bridge', async () => {
    const { choose } = await openImport()
    const groups = range(60)
        .map(String)
        .map((id) => aGroup({ id, name: `Group ${id}` }))

    await choose(aBackup({ groups }))

    expect(
        await screen.findByText(/space for \d+ more groups.* needs 60/),
    ).toBeOnTheScreen()
})

it('offers to retry a group that the bridge refused', async () => {
    const { bridge, choose } = await openImport()
    bridge.failNext('refusal', requestTo('POST', '/groups'))
    await choose(aBackup({ groups: [aGroup({ name: 'Nook' })] }))
    await tapText('Replace my data')
    await screen.findByText(/^The group Nook could not be created/)

    await tapText('Retry')

    await waitFor(() => {
        expect(
            Object.values(bridge.groups()).map(({ name }) => name),
        ).toContain('Nook')
    })
})
