import { DAY, MINUTE, SECOND } from '../../../domain/time/time'
import { aGeofenceHarness } from '../../../test/background'
import { aBackup, importText } from '../../../test/backup'
import { DAYLIGHT_SENSOR } from '../../../test/demoHome'
import { requestTo } from '../../../test/harness'
import { firingsOf } from '../../../test/onBridge'
import { aDuskAlarm, aSunlitHarness } from '../../../test/schedules'
import { saveSchedule } from '../schedules/manage'
import { setGeoHomeHere } from './setup'

const COLOGNE = { lat: 50.9375, lng: 6.9603 }
const isLocationWrite = requestTo('PUT', `/sensors/${DAYLIGHT_SENSOR}/config`)

async function aDuskAlarmInBerlin() {
    const harness = await aSunlitHarness()
    await harness.edit(saveSchedule(aDuskAlarm()))
    harness.phone.location.setPosition(COLOGNE)

    /** The time on the alarm's card, and the times at which it then fires. */
    async function nextDusk() {
        const shown = harness.firesAt()
        await harness.closeApp()
        await harness.clock.delay(DAY)
        return { shown, fired: firingsOf(harness.bridge) }
    }
    return { ...harness, nextDusk }
}

it('fires a dusk alarm when its card says, after the home has moved', async () => {
    const { app, clock, nextDusk } = await aDuskAlarmInBerlin()

    await app().dispatch(setGeoHomeHere())
    await clock.delay(SECOND)

    const { shown, fired } = await nextDusk()
    expect(fired).toEqual([shown])
})

it('tells the bridge at the next launch of a move made offline', async () => {
    const { app, phone, clock, killApp, reopen, nextDusk } =
        await aDuskAlarmInBerlin()
    phone.network.join('none')
    await app().dispatch(setGeoHomeHere())
    killApp()

    phone.network.join('wifi')
    await reopen()
    await clock.delay(SECOND)

    const { shown, fired } = await nextDusk()
    expect(fired).toEqual([shown])
})

it('sends a refused location again', async () => {
    const { app, bridge, clock, nextDusk } = await aDuskAlarmInBerlin()
    bridge.failNext('refusal', isLocationWrite)

    await app().dispatch(setGeoHomeHere())
    await clock.delay(2 * MINUTE)

    const { shown, fired } = await nextDusk()
    expect(fired).toEqual([shown])
})

it('gives no location to a bridge that has none', async () => {
    const { app, phone, bridge, clock } = await aGeofenceHarness()
    phone.location.setPosition(COLOGNE)

    await app.dispatch(setGeoHomeHere())
    await clock.delay(SECOND)

    expect(bridge.requests.filter(isLocationWrite)).toEqual([])
})

it('still sends a refused location after an import that could not be stored', async () => {
    const { app, bridge, phone, clock, nextDusk } = await aDuskAlarmInBerlin()
    bridge.failNext('refusal', isLocationWrite)
    await app().dispatch(setGeoHomeHere())

    phone.storage.faults.failsWrites = true
    await expect(
        importText({ app: app(), phone, clock }, aBackup()),
    ).rejects.toThrow('storageFailed')
    phone.storage.faults.failsWrites = false
    await clock.delay(2 * MINUTE)

    const { shown, fired } = await nextDusk()
    expect(fired).toEqual([shown])
})
