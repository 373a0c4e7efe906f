import { aFakeLight } from '../../fake-bridge/homes'
import { startFakeBridge } from '../../fake-bridge/start'
import { demoBackup } from '../demoBackup'
import type { Stage, Tour } from '../stage'

const DUSK = {
    id: 'dusk',
    time: '18:00',
    sun: { event: 'dusk' as const, delayMin: 0 },
    weekdays: [0 as const],
    presetId: 'evening',
    fadeMin: 0,
    enabled: true,
}

/** A move from an unplugged bridge to one that lacks two lights, and whose rooms differ. */
export const bridgeChange: Tour = async (stage) => {
    const backup = demoBackup()
    backup.alarms.push(DUSK)
    await stage.pairAndImport(backup)

    const { bridge, server } = await startFakeBridge({
        port: 0,
        bridgeId: '020000FFFE999999',
        name: 'New bridge',
    })
    try {
        const name = bridge.lights()[8]?.name ?? ''
        for (const id of Object.keys(bridge.groups()).slice(2))
            bridge.call('DELETE', `/groups/${id}`)
        for (const id of ['8', '9']) bridge.call('DELETE', `/lights/${id}`)
        bridge.call('PUT', '/groups/1', { lights: ['1'] })
        bridge.joinLight({ ...aFakeLight('color', 'Another light'), name })
        bridge.failNext(
            'refusal',
            ({ method, path }) => method === 'POST' && path.endsWith('/groups'),
        )
        bridge.pressLinkButton()
        stage.bridge.switches.unreachable = true
        await moveTo(`127.0.0.1:${String(server.port)}`, stage)
    } finally {
        // The page would go on polling the bridge, and log each failure.
        await stage.page.goto('about:blank')
        await server.close()
    }
}

async function moveTo(
    address: string,
    { t, press, fill, see, scrollTo, openMenu, shoot }: Stage,
): Promise<void> {
    await openMenu(t('settings.title'))
    await press(t('connection.pairAgain'))
    await fill(t('setup.address'), address)
    await press(t('setup.connect'))
    await see(t('setup.anotherTitle'))
    await shoot('bridge-change-question')
    await press(t('common.continue'))

    await see(t('backup.lights.title'))
    await shoot('bridge-change-lights')
    await press(t('backup.lights.noReplacement'))
    await shoot('bridge-change-replacement')
    await press(t('backup.lights.noReplacement'))
    await scrollTo(t('groups.title'))
    await shoot('bridge-change-groups')
    await scrollTo(t('schedules.title'))
    await shoot('bridge-change-schedules')

    await press(t('backup.move.confirm'))
    await see(t('backup.move.doneTitle'))
    await shoot('bridge-change-done')
}
