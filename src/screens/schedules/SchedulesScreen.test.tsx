import { screen, waitFor } from '@testing-library/react-native'
import { tagFor } from '../../domain/sync/tag'
import {
    deleteSchedule,
    saveSchedule,
} from '../../store/features/schedules/manage'
import { anAlarm, anEvent } from '../../test/builders'
import {
    flipSwitch,
    isSwitchEnabled,
    tapLabel,
    tapText,
} from '../../test/gestures'
import type { TestHarnessOptions } from '../../test/harness'
import { heldBy, NOTHING_HELD, ownPath, patternsOn } from '../../test/onBridge'
import { atTime, editAndSync, saveSunrise, SUNRISE } from '../../test/schedules'
import { aPairedInstall } from '../../test/wholeApp'

const UNTIL_MORNING = /^Turns off tomorrow at 07:00, in (12 h|11 h 5\d min)$/
const BANNER = '1 schedule could not be written to the bridge.'

async function anInstallWithAlarm(options?: TestHarnessOptions) {
    const install = await aPairedInstall(options)
    await editAndSync(install.app, saveSchedule(anAlarm()))
    return install
}

describe('a switch-off that the bridge refuses', () => {
    async function switchOffInVain() {
        const { bridge, openApp } = await anInstallWithAlarm()
        await openApp('/schedules')
        bridge.switches.refusing = true
        await flipSwitch('Alarm 07:00')
        await screen.findByText(BANNER)
        return bridge
    }

    it('warns that the alarm may still fire', async () => {
        await switchOffInVain()

        expect(
            screen.getByText(
                'It was not switched off, so it may still fire. The bridge refused the change.',
            ),
        ).toBeOnTheScreen()
    })

    it('goes through at a retry', async () => {
        const bridge = await switchOffInVain()

        bridge.switches.refusing = false
        await tapText('Retry')
        await screen.findByText('Off')
        expect(screen.queryByText(BANNER)).not.toBeOnTheScreen()
        expect(heldBy(bridge)).toEqual(NOTHING_HELD)
    })
})

it.each([
    ['This schedule failed', saveSchedule(anAlarm({ id: 'new' }))],
    [
        'The change failed, so it still fires at its old time',
        saveSchedule(anAlarm(atTime('08:00'))),
    ],
    ['It was not deleted, so it may still fire', deleteSchedule('alarm')],
])(
    'still says “%s” after a restart, with the reason and the banner',
    async (text, change) => {
        const { app, bridge, openApp } = await anInstallWithAlarm()
        bridge.switches.refusing = true
        await editAndSync(app, change)

        await openApp('/schedules')

        expect(
            await screen.findByText(`${text}. The bridge refused the change.`),
        ).toBeOnTheScreen()
        expect(screen.getByText(BANNER)).toBeOnTheScreen()
    },
)

it('offers to put back an alarm that someone removed from the bridge', async () => {
    const { bridge, openApp } = await anInstallWithAlarm()
    bridge.call('DELETE', ownPath(bridge, 'schedules'))
    await openApp('/schedules')
    await screen.findByText(/^Someone removed this from the bridge/)

    await tapText('Put it back')

    expect(await screen.findByText(UNTIL_MORNING)).toBeOnTheScreen()
    expect(patternsOn(bridge)).toEqual(['W127/T07:00:00'])
})

it('gives a bridge with no zone the phone’s in one tap', async () => {
    const { bridge, openApp } = await anInstallWithAlarm({ timeZone: 'none' })
    await openApp('/schedules')

    await tapText('Use Europe/Berlin')

    expect(await screen.findByText(UNTIL_MORNING)).toBeOnTheScreen()
    expect(bridge.config().timezone).toBe('Europe/Berlin')
})

describe('while offline', () => {
    async function openOffline() {
        const { phone, openApp } = await anInstallWithAlarm()
        phone.network.join('none')
        await openApp('/schedules')
        await screen.findByText('Offline')
    }

    it('shows the next firing', async () => {
        await openOffline()

        expect(screen.getByText(UNTIL_MORNING)).toBeOnTheScreen()
    })

    it('disables the switch', async () => {
        await openOffline()

        expect(isSwitchEnabled('Alarm 07:00')).toBe(false)
    })
})

it('shows the very next firing in the summary on Lights', async () => {
    const { app, openApp } = await anInstallWithAlarm()
    const sooner = anEvent({ action: SUNRISE, at: '2027-01-12T18:30:00Z' })
    const off = anEvent({
        id: 'off',
        enabled: false,
        at: '2027-01-12T18:10:00Z',
    })
    await editAndSync(
        app,
        saveSunrise(),
        saveSchedule(sooner),
        saveSchedule(off),
    )

    await openApp()

    expect(
        await screen.findByText(/^Sunrise starts in (30|2\d) min$/),
    ).toBeOnTheScreen()
})

it('lists the schedules of others apart', async () => {
    const { openApp } = await aPairedInstall({ hasV2: false })

    await openApp('/schedules')

    expect(await screen.findByText('Made by others')).toBeOnTheScreen()
    expect(screen.getByText('23:30 · Every day')).toBeOnTheScreen()
})

it('says that it cannot see the official app’s automations without API v2', async () => {
    const { openApp } = await aPairedInstall({ hasV2: false })
    await openApp('/schedules')

    expect(
        await screen.findByText(/newer automations cannot be seen/),
    ).toBeOnTheScreen()
})

it('deletes another app’s schedule only after a question', async () => {
    const { bridge, openApp } = await aPairedInstall({ hasV2: false })
    await openApp('/schedules')

    await tapLabel('Delete Balcony off')
    await screen.findByText('Delete “Balcony off”?')
    expect(bridge.schedules()).toHaveProperty('1')
    await tapText('Delete')

    await waitFor(() => {
        expect(screen.queryByText('Made by others')).not.toBeOnTheScreen()
    })
    expect(bridge.schedules()).toEqual({})
})

it('takes an alarm back from another phone', async () => {
    const { bridge, openApp } = await anInstallWithAlarm()
    bridge.call('POST', '/schedules', {
        name: 'Evenglow',
        description: tagFor('alarm'),
        localtime: 'W127/T08:00:00',
        command: {
            address: `/api/${bridge.addUser()}/groups/0/action`,
            method: 'PUT',
            body: { on: false },
        },
    })
    await openApp('/schedules')

    await tapText('Take it back')

    await screen.findByText(UNTIL_MORNING)
    expect(patternsOn(bridge)).toEqual(['W127/T07:00:00'])
})

it('says that a bridge is too old before an editor can open', async () => {
    const { openApp } = await aPairedInstall({ apiVersion: '1.10.0' })

    await openApp('/schedules')

    expect(await screen.findByText(/too old for alarms/)).toBeOnTheScreen()
    expect(screen.getByLabelText('New alarm')).toBeDisabled()
})
