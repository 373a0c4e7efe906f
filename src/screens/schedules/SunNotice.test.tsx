import { screen } from '@testing-library/react-native'
import { HOUR, MINUTE } from '../../domain/time/time'
import { selectSchedules } from '../../store/core/userData/selectors'
import { locateInBerlin, WARDROBE } from '../../test/demoHome'
import { slideTo, tapText } from '../../test/gestures'
import { requestTo, type TestHarnessOptions } from '../../test/harness'
import { heldBy } from '../../test/onBridge'
import { editAndSync, saveSunrise, settleAt } from '../../test/schedules'
import { aPairedInstall, goTo } from '../../test/wholeApp'

const TODAYS_DUSK =
    /^Dusk is 30 min before sunset\. Today that is about 15:4\d\.$/

async function anInstallWithPreset(options?: TestHarnessOptions) {
    const install = await aPairedInstall(options)
    await editAndSync(install.app, saveSunrise())

    async function startDuskAlarm() {
        const app = await install.openApp('/schedules')
        await goTo('/alarm?presetId=sunrise')
        await tapText('Dusk')
        return app
    }
    return { ...install, startDuskAlarm }
}

it('fires a dusk alarm after its delay with the app unmounted', async () => {
    const { app, bridge, clock, startDuskAlarm, quitApp } =
        await anInstallWithPreset()
    await editAndSync(app, settleAt())
    await startDuskAlarm()
    await screen.findByText(TODAYS_DUSK)
    await slideTo('Delay', 30)
    await tapText('Save')
    await screen.findByText('Skip next')
    await screen.findByText(/^Turns on tomorrow at 16:1\d, in 21 h \d+ min$/)
    await quitApp()

    clock.skip(21 * HOUR + 10 * MINUTE)
    expect(bridge.light(WARDROBE).on).toBe(false)
    clock.skip(10 * MINUTE)
    expect(bridge.light(WARDROBE).on).toBe(true)
})

describe('on a bridge with no location', () => {
    async function askedForLocation() {
        const install = await anInstallWithPreset()
        await install.startDuskAlarm()
        await screen.findByText(/May the bridge keep your home’s location/)
        return install
    }

    it('gives it one when the owner agrees, and shows today’s dusk', async () => {
        const { bridge } = await askedForLocation()

        await tapText('Use current location')

        expect(await screen.findByText(TODAYS_DUSK)).toBeOnTheScreen()
        expect(bridge.sensors()[1]?.config).toMatchObject({
            configured: true,
            sunriseoffset: 30,
            sunsetoffset: -30,
        })
    })

    it('gives it none unless the owner agrees, and promises no firing', async () => {
        const { bridge } = await askedForLocation()

        expect(screen.queryByText(/^Turns on/)).not.toBeOnTheScreen()
        await tapText('Save')

        expect(
            await screen.findByText(
                /^This schedule failed\. The bridge needs your home’s location/,
            ),
        ).toBeOnTheScreen()
        expect(bridge.requests.filter(requestTo('PUT', 'sensors'))).toEqual([])
    })

    it('says so when the bridge refuses the location', async () => {
        const { bridge } = await askedForLocation()
        bridge.switches.refusing = true

        await tapText('Use current location')

        expect(
            await screen.findByText('The bridge refused the change.'),
        ).toBeOnTheScreen()
        expect(await screen.findByText('Give location')).toBeOnTheScreen()
    })
})

it('needs no position from the phone where the bridge already has one', async () => {
    const { bridge, startDuskAlarm } = await anInstallWithPreset()
    locateInBerlin(bridge)
    await startDuskAlarm()
    await screen.findByText(/To show you the time/)

    await tapText('Save')

    expect(
        await screen.findByText(
            'It runs on the bridge, at a time that follows the sun.',
        ),
    ).toBeOnTheScreen()
    expect(heldBy(bridge).rules).toBe(1)
})

it('says that the bridge has no space for the rule', async () => {
    const { app, startDuskAlarm } = await anInstallWithPreset({
        limits: { rules: 0 },
    })
    await editAndSync(app, settleAt())
    await startDuskAlarm()

    await tapText('Save')

    expect(
        await screen.findByText(
            /^This schedule failed\. The bridge has no space for more rules/,
        ),
    ).toBeOnTheScreen()
})

it('says that a bridge is too old, and saves no dusk alarm for it', async () => {
    const { startDuskAlarm } = await anInstallWithPreset({
        apiVersion: '1.13.0',
    })
    const app = await startDuskAlarm()

    await tapText('Save')

    await screen.findByText(/^Not saved/)
    expect(
        screen.getByText('This bridge is too old to follow dusk and dawn.'),
    ).toBeOnTheScreen()
    expect(selectSchedules(app.state())).toEqual([])
})
