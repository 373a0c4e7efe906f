import { noop } from 'es-toolkit'
import { HOUR, MINUTE, SECOND } from '../../../domain/time/time'
import {
    aGeofenceHarness,
    aHarnessWithPhone,
    REGION,
} from '../../../test/background'
import { sentCommands } from '../../../test/commands'
import { aPairedHarness } from '../../../test/harness'
import { geoHomeSaved } from '../../core/userData/userDataSlice'
import { selectGeoHome } from '../../core/userData/selectors'
import { selectIsGeofenceActive, setGeoHomeHere } from './setup'

const MUNICH = { lat: 48.137, lng: 11.575 }

describe('setting the home location', () => {
    it('asks for access while the app is open, and for no more', async () => {
        const { app, phone } = await aPairedHarness()
        phone.location.setPosition(MUNICH)

        await app.dispatch(setGeoHomeHere())

        expect(selectGeoHome(app.state())).toEqual({
            ...MUNICH,
            radiusM: 200,
            enabled: false,
        })
        expect(await phone.location.access()).toBe('foregroundOnly')
    })

    it.each(['denied', 'approximate', 'switchedOff'] as const)(
        'keeps the old location where access is %s',
        async (access) => {
            const { app, phone } = await aGeofenceHarness()
            phone.location.setAccess(access)

            await expect(app.dispatch(setGeoHomeHere())).rejects.toThrow(
                'noPosition',
            )
            expect(selectGeoHome(app.state())).toMatchObject(REGION)
        },
    )

    it('gives up after 30 seconds without a signal', async () => {
        const { app, phone, clock } = await aPairedHarness()
        phone.location.position = () => new Promise(noop)
        const began = clock.now()

        await expect(app.dispatch(setGeoHomeHere())).rejects.toThrow(
            'noPosition',
        )
        expect(clock.now() - began).toBe(30 * SECOND)
    })

    it('waits for as long as the owner reads the prompt', async () => {
        const { app, phone, clock } = await aPairedHarness()
        const answer = phone.location.requestForegroundAccess
        phone.location.requestForegroundAccess = () =>
            clock.delay(MINUTE).then(answer)
        phone.location.position = () => clock.delay(SECOND).then(() => MUNICH)

        expect(await app.dispatch(setGeoHomeHere())).toMatchObject(MUNICH)
    })
})

describe('after the home location has changed', () => {
    async function aMovedGeoHome() {
        const harness = await aGeofenceHarness()
        harness.phone.network.join('other')
        await harness.phone.location.report('outside')
        harness.phone.location.setPosition(MUNICH)
        await harness.app.dispatch(setGeoHomeHere())
        return harness
    }

    it('takes being inside the new geofence as no arrival', async () => {
        const harness = await aMovedGeoHome()
        await harness.clock.delay(SECOND)

        await harness.phone.location.report('inside')

        expect(harness.phone.location.watched()).toMatchObject(MUNICH)
        expect(sentCommands(harness.bridge)).toEqual([])
    })

    it('does not count late reports about the old geofence', async () => {
        const harness = await aMovedGeoHome()
        await harness.clock.delay(SECOND)

        await harness.phone.location.report('outside', REGION)
        await harness.phone.location.report('inside')
        await harness.phone.location.report('outside', REGION)

        expect(sentCommands(harness.bridge)).toEqual([])
    })

    it('replaces the old geofence at its next report, if the app was ended first', async () => {
        const { phone, start } = await aMovedGeoHome()
        start('background')

        await phone.location.report('inside', REGION)

        expect(phone.location.watched()).toMatchObject(MUNICH)
    })
})

it('registers a dragged radius once, where it comes to rest', async () => {
    const { app, phone, clock } = await aGeofenceHarness()
    const watch = jest.spyOn(phone.location, 'watch')

    for (const radiusM of [250, 300, 350, 400, 450, 500, 550]) {
        app.dispatch(geoHomeSaved({ ...REGION, enabled: true, radiusM }))
        await clock.delay(150)
    }
    await clock.delay(SECOND)

    expect(watch.mock.calls).toEqual([[{ ...REGION, radiusM: 550 }]])
})

it('registers a geofence that is enabled while a prompt has the app in the background', async () => {
    const { app, phone, clock } = await aPairedHarness()
    phone.lifecycle.setForeground(false)
    phone.location.setAccess('granted')

    app.dispatch(geoHomeSaved({ ...REGION, enabled: true }))
    await clock.delay(SECOND)

    expect(phone.location.watched()).toEqual(REGION)
})

it('stops watching when the geofence is switched off', async () => {
    const { app, phone, clock } = await aGeofenceHarness()

    app.dispatch(geoHomeSaved({ ...REGION, enabled: false }))
    await clock.delay(SECOND)

    expect(phone.location.watched()).toBeNull()
})

it('registers a geofence that the phone has dropped when the app is opened', async () => {
    const { phone, launch } = await aHarnessWithPhone('inside')
    await phone.location.unwatch()

    await launch()

    expect(phone.location.watched()).toEqual(REGION)
})

it.each(['foregroundOnly', 'denied', 'approximate', 'switchedOff'] as const)(
    'is off once access has become %s',
    async (access) => {
        const { phone, launch } = await aHarnessWithPhone('inside')
        phone.location.setAccess(access)

        const app = await launch()

        expect(selectIsGeofenceActive(app.state())).toBe(false)
        expect(phone.location.watched()).toBeNull()
    },
)

it('does not act on a departure that it missed without access', async () => {
    const harness = await aHarnessWithPhone('inside')
    harness.phone.location.setAccess('denied')
    await harness.launch()
    await harness.closeApp()
    await harness.clock.delay(HOUR)
    harness.phone.location.setAccess('granted')
    await harness.launch()

    await harness.phone.location.report('outside')

    expect(sentCommands(harness.bridge)).toEqual([])
})

describe.each(['access', 'watch'] as const)(
    'when the phone’s %s call fails',
    (call) => {
        async function aFailedStart() {
            const harness = await aHarnessWithPhone('inside')
            jest.spyOn(harness.phone.location, call).mockRejectedValueOnce(
                new Error('Not available'),
            )
            return { ...harness, app: await harness.launch() }
        }

        it('is shown as unavailable', async () => {
            const { app } = await aFailedStart()

            expect(app.state().locationAccess).toBe('unavailable')
        })

        it('tries again when the app is next in front', async () => {
            const { app, phone, clock } = await aFailedStart()

            phone.lifecycle.setForeground(true)
            await clock.delay(0)

            expect(selectIsGeofenceActive(app.state())).toBe(true)
        })
    },
)
