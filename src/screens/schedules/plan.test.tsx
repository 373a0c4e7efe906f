import { screen, waitFor } from '@testing-library/react-native'
import type { Schedule } from '../../domain/schedules/schedule'
import { saveSchedule } from '../../store/features/schedules/manage'
import {
    aNewBridge,
    homeWithLights,
    pairWith,
    switchingOff,
} from '../../test/backup'
import { anAlarm } from '../../test/builders'
import { WARDROBE } from '../../test/demoHome'
import { openMenuEntry, pick, tapLabel, tapText } from '../../test/gestures'
import { dragChartTo, tapDates } from '../../test/lightGestures'
import { patternsOn } from '../../test/onBridge'
import {
    aWakeUp,
    editAndSync,
    saveSunrise,
    settleAt,
} from '../../test/schedules'
import { aPairedInstall } from '../../test/wholeApp'

const IN_CHART = { includeHiddenElements: true }

async function openWith(path: string, ...schedules: Schedule[]) {
    const install = await aPairedInstall({ hasV2: false })
    await editAndSync(
        install.app,
        saveSunrise({ [WARDROBE]: { on: true, bri: 254 } }),
        settleAt(),
        ...schedules.map(saveSchedule),
    )
    return { ...install, app: await install.openApp(path) }
}

describe('Today', () => {
    it('opens from the summary', async () => {
        await openWith('/')

        await tapText('See today’s plan')

        expect(
            await screen.findByText('Balcony turns off at 23:30'),
        ).toBeVisible()
    })

    it('marks another app’s schedule as theirs', async () => {
        await openWith('/today')

        expect(
            await screen.findByText('Balcony off · Made by another app'),
        ).toBeVisible()
    })

    it('warns that a schedule which failed is left out', async () => {
        const { app, bridge, openApp } = await aPairedInstall()
        bridge.switches.refusing = true
        await editAndSync(app, saveSchedule(anAlarm()))
        await openApp('/today')

        expect(await screen.findByText(/^1 schedule is left out/)).toBeVisible()
    })

    it('does not warn of an alarm that waits for its light to join a new bridge', async () => {
        const install = await aPairedInstall({
            home: homeWithLights(['Desk', 'Shed']),
        })
        const shed = '2'
        await editAndSync(
            install.app,
            saveSchedule(anAlarm({ action: switchingOff([shed]) })),
        )
        await pairWith(
            install,
            aNewBridge(install, { home: homeWithLights(['Desk']) }),
        )

        await editAndSync(await install.openApp('/today'))

        await screen.findByText(/^Shed has not joined/)
        expect(screen.queryByText(/is left out/)).not.toBeOnTheScreen()
    })

    it('skips an entry of the next day, and offers to undo that', async () => {
        await openWith('/today', aWakeUp({ name: 'Wake up' }))
        await tapLabel('Next day')
        await screen.findByText('Wardrobe brightens from 06:30 to 07:00')

        await tapLabel('Skip Wake up')

        expect(
            await screen.findByLabelText('Undo the skip of Wake up'),
        ).toBeVisible()
    })

    it('switches off an automation of the official app', async () => {
        const { bridge, openApp } = await aPairedInstall()
        await openApp('/today')
        await tapLabel('Next day')

        await tapLabel('Switch off Rise and shine')

        await waitFor(() => {
            expect(bridge.v2().behaviors.wakeUp?.enabled).toBe(false)
        })
    })

    it('shows a room’s planned look under the finger, and sends nothing', async () => {
        const { bridge } = await openWith('/today', aWakeUp())
        await tapLabel('Next day')

        await dragChartTo(6.75)

        expect(
            await screen.findByText('As planned for 06:45', IN_CHART),
        ).toBeOnTheScreen()
        expect(screen.getByText(/^50\s?%$/, IN_CHART)).toBeOnTheScreen()
        expect(bridge.deliveries()).toEqual([])
    })
})

describe('Away', () => {
    it('starts with the wake-up ticked', async () => {
        await openWith('/away', aWakeUp({ name: 'Wake up' }))

        expect(
            await screen.findByRole('checkbox', { name: 'Wake up' }),
        ).toBeChecked()
    })

    it('shows on Lights until when it is on', async () => {
        await openWith('/')
        await openMenuEntry('Away')

        await pick('From', '2027-01-12')
        await tapText('Save')

        expect(
            await screen.findByText('Away is on until Tue, Jan 19.'),
        ).toBeVisible()
    })

    it('refuses a last day before the first', async () => {
        await openWith('/away')

        await pick('From', '2027-02-01')
        await tapText('Save')

        expect(
            await screen.findByText('Pick a day that is not before the first'),
        ).toBeOnTheScreen()
    })
})

it('writes the dates that are picked from the calendar to the bridge', async () => {
    const { bridge } = await openWith('/alarm?id=alarm', anAlarm())

    await tapText('Dates')
    await tapDates('2027-01-14', '2027-01-20')
    await tapText('Done')
    await tapText('Save')

    await waitFor(() => {
        expect(patternsOn(bridge)).toEqual([
            '2027-01-14T07:00:00',
            '2027-01-20T07:00:00',
        ])
    })
})
