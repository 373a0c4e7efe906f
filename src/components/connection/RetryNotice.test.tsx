import { screen } from '@testing-library/react-native'
import { saveSchedule } from '../../store/features/schedules/manage'
import { anAlarm } from '../../test/builders'
import { keepFailing } from '../../test/connection'
import { heldBy } from '../../test/onBridge'
import { firstIds, statesOf } from '../../test/presets'
import { editAndSync, saveSunrise, SUNRISE } from '../../test/schedules'
import { aPairedInstall } from '../../test/wholeApp'

describe('on Presets, an edit that the bridge refuses', () => {
    async function openAfterRefusedEdit() {
        const { app, bridge, openApp } = await aPairedInstall()
        await editAndSync(
            app,
            saveSunrise(),
            saveSchedule(anAlarm({ action: SUNRISE })),
        )
        bridge.switches.refusing = true
        await editAndSync(app, saveSunrise(statesOf(firstIds(5), { on: true })))
        await openApp('/presets')
    }

    it('shows at the preset', async () => {
        await openAfterRefusedEdit()

        expect(
            await screen.findByText(/^The bridge refused the change\. Until/),
        ).toBeOnTheScreen()
    })

    it('shows for the alarm that uses the preset', async () => {
        await openAfterRefusedEdit()

        expect(
            await screen.findByText(/^1 schedule could not be written/),
        ).toBeOnTheScreen()
    })
})

it('calls an alarm that was written but not read back unconfirmed, not failed', async () => {
    const { app, bridge, openApp } = await aPairedInstall()
    keepFailing(
        bridge,
        'refusal',
        ({ path }) =>
            path.includes('/schedules') && heldBy(bridge).schedules > 0,
    )
    await editAndSync(app, saveSchedule(anAlarm()))

    await openApp('/schedules')

    expect(await screen.findByText(/^It is not confirmed/)).toBeOnTheScreen()
    expect(
        screen.getByText('The bridge has not confirmed 1 schedule.'),
    ).toBeOnTheScreen()
})
