import { createFakeBridge } from '../../../../dev/fake-bridge/fakeBridge'
import { inProcessDevice } from '../../../../dev/harness/devices'
import { BRIDGE_HOST } from '../../../../dev/harness/harness'
import { groupTarget } from '../../../domain/lights/target'
import { HOUR, MINUTE, SECOND } from '../../../domain/time/time'
import { aWidgetHarness } from '../../../test/background'
import { sentCommands } from '../../../test/commands'
import {
    BALCONY,
    BEDSIDE,
    COUNTER,
    FLOOR_LAMP,
    GROUPS,
} from '../../../test/demoHome'
import { groupNamed } from '../../../test/presets'
import { editAndSync } from '../../../test/schedules'
import { loadSavedData } from '../../core/persistence/savedData'
import { startSleepTimer } from '../schedules/sleepTimer'

async function aColdStart() {
    const harness = await aWidgetHarness()
    await harness.closeApp()
    harness.start('background')
    return harness
}

it('toggles by how the lights are now, not by what the app last saw', async () => {
    const { phone, bridge, keys } = await aColdStart()
    bridge.call('PUT', `/groups/${GROUPS.kitchen}/action`, { on: false })

    await phone.widget.tap(keys.kitchen)

    expect(bridge.lights()[COUNTER]?.state.on).toBe(true)
})

it('undoes one toggle with a second that follows at once', async () => {
    const harness = await aColdStart()
    const { tap } = harness.phone.widget

    await Promise.all([tap(harness.keys.balcony), tap(harness.keys.balcony)])

    expect(sentCommands(harness.bridge)).toMatchObject([
        { body: { on: true } },
        { body: { on: false } },
    ])
})

describe('while the kitchen fades out', () => {
    async function aColdStartInFade() {
        const harness = await aWidgetHarness()
        const kitchen = groupTarget(groupNamed(harness.app, 'Kitchen').id)
        await editAndSync(
            harness.app,
            startSleepTimer(kitchen, { minutes: 30, fades: true }),
        )
        await harness.closeApp()
        await harness.clock.delay(28 * MINUTE)
        harness.start('background')
        return harness
    }

    it('switches the kitchen off, though the bridge calls it off already', async () => {
        const { phone, bridge, clock, keys } = await aColdStartInFade()

        await phone.widget.tap(keys.kitchen)
        await clock.delay(SECOND)

        expect(bridge.light(COUNTER).on).toBe(false)
    })

    it('switches the kitchen on with a second tap', async () => {
        const { phone, bridge, keys } = await aColdStartInFade()

        await phone.widget.tap(keys.kitchen)
        await phone.widget.tap(keys.kitchen)

        expect(bridge.lights()[COUNTER]?.state.on).toBe(true)
    })

    it('switches a dark light elsewhere on', async () => {
        const { phone, bridge, keys } = await aColdStartInFade()

        await phone.widget.tap(keys.balcony)

        expect(bridge.lights()[BALCONY]?.state.on).toBe(true)
    })
})

it('works away from home', async () => {
    const { phone, bridge, keys } = await aColdStart()
    phone.network.join('other')

    await phone.widget.tap(keys.allOff)

    expect(bridge.lights()[FLOOR_LAMP]?.state.on).toBe(false)
})

it('gives no credential to a stranger at the bridge’s address', async () => {
    const { phone, bridge, net, clock, keys } = await aColdStart()
    const stranger = createFakeBridge({ clock })
    net.wifi.set(
        BRIDGE_HOST,
        inProcessDevice(stranger, clock, 'another-certificate'),
    )

    await phone.widget.tap(keys.allOff)

    expect(stranger.requests).not.toEqual([])
    expect(JSON.stringify(stranger.requests)).not.toContain(
        phone.secrets.items.get(bridge.id),
    )
})

it('switches nothing for a button that has been removed', async () => {
    const harness = await aColdStart()

    await harness.phone.widget.tap('preset:deleted')

    expect(sentCommands(harness.bridge)).toEqual([])
})

it('says that a removed button no longer exists', async () => {
    const harness = await aColdStart()

    await harness.phone.widget.tap('preset:deleted')

    expect(harness.phone.widget.shown()?.failure).toBe('That no longer exists.')
})

it('ends each of many taps on a silent bridge in the time that Android gives', async () => {
    const { phone, bridge, clock, keys } = await aColdStart()
    bridge.switches.unreachable = true
    const began = clock.now()

    await Promise.all(Object.values(keys).map((key) => phone.widget.tap(key)))

    expect(clock.now() - began).toBeLessThan(30 * SECOND)
})

it('carries out no failed tap when the bridge comes back', async () => {
    const harness = await aColdStart()
    harness.bridge.switches.unreachable = true
    await Promise.all(
        Object.values(harness.keys).map((key) => harness.phone.widget.tap(key)),
    )

    harness.bridge.switches.unreachable = false
    await harness.clock.delay(HOUR)

    expect(sentCommands(harness.bridge)).toEqual([])
})

describe('a failure', () => {
    async function aFailedTap() {
        const harness = await aColdStart()
        harness.bridge.switches.refusing = true
        await harness.phone.widget.tap(harness.keys.allOff)
        harness.bridge.switches.refusing = false
        return harness
    }

    it('shows its cause on the widget', async () => {
        const { phone } = await aFailedTap()

        expect(phone.widget.shown()?.failure).toBe(
            'The bridge refused the change.',
        )
    })

    it('is cleared by the next tap that works', async () => {
        const { phone, keys } = await aFailedTap()

        await phone.widget.tap(keys.allOff)

        expect(phone.widget.shown()?.failure).toBeNull()
    })

    it('is cleared by a visit to the app', async () => {
        const { phone } = await aFailedTap()

        phone.lifecycle.setForeground(true)
        phone.lifecycle.setForeground(false)

        expect(phone.widget.shown()?.failure).toBeNull()
    })
})

it('carries out a quick action that comes before the data has loaded', async () => {
    const { phone, bridge, clock, keys, closeApp, start } =
        await aWidgetHarness()
    await closeApp()
    phone.storage.faults.readMs = SECOND
    start()

    phone.quickActions.tap(keys.preset)
    await clock.delay(3 * SECOND)

    expect(bridge.light(BEDSIDE)).toMatchObject({ on: true, bri: 200 })
})

it('does not wait for a slow read of the data once a retry has brought it', async () => {
    const { phone, bridge, keys, closeApp, launch } = await aWidgetHarness()
    await closeApp()
    phone.storage.faults.readMs = HOUR
    const app = await launch()
    const tap = phone.widget.tap(keys.preset)

    phone.storage.faults.readMs = 0
    await app.dispatch(loadSavedData())
    await tap

    expect(bridge.lights()[BEDSIDE]?.state.on).toBe(true)
})
