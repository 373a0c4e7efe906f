import { BERLIN } from '../../../test/builders'
import {
    DAYLIGHT_SENSOR,
    locateInBerlin,
    WARDROBE,
} from '../../../test/demoHome'
import { heldBy, NOTHING_HELD, ownPath } from '../../../test/onBridge'
import {
    aDuskAlarm,
    aScheduleHarness,
    aSunlitHarness,
    saveSunrise,
} from '../../../test/schedules'
import { rewriteItems } from '../../sync/syncBridge'
import { deleteSchedule, giveBridgeLocation, saveSchedule } from './manage'

it('fails rather than give the bridge a location unasked', async () => {
    const { bridge, edit, status } = await aScheduleHarness()

    await edit(saveSunrise(), saveSchedule(aDuskAlarm()))

    expect(status()).toEqual({ kind: 'failed', errorCode: 'noSunLocation' })
    expect(bridge.sensors()[DAYLIGHT_SENSOR]?.config.configured).toBe(false)
})

it('writes a failed alarm once the bridge is given a location', async () => {
    const { edit, status } = await aScheduleHarness()
    await edit(saveSunrise(), saveSchedule(aDuskAlarm()))

    await edit(giveBridgeLocation(BERLIN))

    expect(status()?.kind).toBe('active')
})

it('gives the bridge only the position, and leaves the shared offsets alone', async () => {
    const { bridge, edit } = await aScheduleHarness()

    await edit(giveBridgeLocation({ lat: -34.6, lng: -58.38159 }))

    const writes = bridge.requests.filter(({ method }) => method === 'PUT')
    expect(writes.map(({ body }) => body)).toEqual([
        { lat: '034.6000S', long: '058.3816W' },
    ])
})

it('says that the rules are full', async () => {
    const { edit, status } = await aSunlitHarness({
        limits: { rules: 1 },
    })

    await edit(saveSchedule(aDuskAlarm(0, { fadeMin: 10 })))

    expect(status()).toEqual({ kind: 'failed', errorCode: 'rulesFull' })
})

it('leaves no half of a fade when the rules are full', async () => {
    const { bridge, edit } = await aSunlitHarness({
        limits: { rules: 1 },
    })

    await edit(saveSchedule(aDuskAlarm(0, { fadeMin: 10 })))

    expect(heldBy(bridge)).toEqual(NOTHING_HELD)
})

it('writes no rule to a bridge that is too old for its conditions', async () => {
    const { bridge, edit, status } = await aScheduleHarness({
        apiVersion: '1.13.0',
    })
    locateInBerlin(bridge)

    await edit(saveSunrise(), saveSchedule(aDuskAlarm()))

    expect(status()).toEqual({ kind: 'failed', errorCode: 'bridgeTooOld' })
    expect(heldBy(bridge)).toEqual(NOTHING_HELD)
})

it('shows a rule that another app disabled as changed', async () => {
    const { bridge, edit, reopen, status } = await aSunlitHarness()
    await edit(saveSchedule(aDuskAlarm()))

    bridge.call('PUT', ownPath(bridge, 'rules'), { status: 'disabled' })
    await reopen()

    expect(status()).toEqual({ kind: 'changed' })
})

describe('after another app switched the Daylight sensor off', () => {
    async function aHarnessWithoutDusk() {
        const harness = await aSunlitHarness()
        await harness.edit(saveSchedule(aDuskAlarm()))
        harness.bridge.call('PUT', `/sensors/${DAYLIGHT_SENSOR}/config`, {
            on: false,
        })
        await harness.reopen()
        return harness
    }

    it('shows the alarm as changed', async () => {
        const { status } = await aHarnessWithoutDusk()

        expect(status()).toEqual({ kind: 'changed' })
    })

    it('does not switch the sensor on unasked', async () => {
        const { bridge } = await aHarnessWithoutDusk()

        expect(bridge.sensors()[DAYLIGHT_SENSOR]?.config.on).toBe(false)
    })

    it('fires again once the alarm is put back', async () => {
        const { bridge, edit, closeApp, waitUntil } =
            await aHarnessWithoutDusk()

        await edit(rewriteItems(['alarm']))
        await closeApp()
        await waitUntil('2027-01-13T18:00+01:00')

        expect(bridge.light(WARDROBE).on).toBe(true)
    })

    it('shows the alarm as active once the sensor is on again', async () => {
        const { bridge, reopen, status } = await aHarnessWithoutDusk()

        bridge.call('PUT', `/sensors/${DAYLIGHT_SENSOR}/config`, { on: true })
        await reopen()

        expect(status()?.kind).toBe('active')
    })
})

it('takes two rules and a scene for a fade at dusk', async () => {
    const { bridge, edit } = await aSunlitHarness()
    await edit(saveSchedule(aDuskAlarm(0, { fadeMin: 10 })))

    expect(heldBy(bridge)).toEqual({ schedules: 0, rules: 2, scenes: 1 })
})

it('leaves no rule or scene behind when it is deleted', async () => {
    const { bridge, edit } = await aSunlitHarness()
    await edit(saveSchedule(aDuskAlarm(0, { fadeMin: 10 })))

    await edit(deleteSchedule('alarm'))

    expect(heldBy(bridge)).toEqual(NOTHING_HELD)
})
