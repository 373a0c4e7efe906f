import { noop } from 'es-toolkit'
import { inProcessDevice } from '../../../../dev/harness/devices'
import { BRIDGE_HOST } from '../../../../dev/harness/harness'
import { MINUTE } from '../../../domain/time/time'
import { anAlarm } from '../../../test/builders'
import { credentialOf } from '../../../test/connection'
import { shownState } from '../../../test/lights'
import { patternsOn } from '../../../test/onBridge'
import { atTime } from '../../../test/schedules'
import { aStudy, DESK, type Study } from '../../../test/study'
import { applyPreset } from '../presets/apply'
import { saveSchedule } from '../schedules/manage'

const BUG = new TypeError('undefined is not a function')

/** Makes the app throw at each request whose URL matches. Gives a function that ends this. */
function plantBug({ net, bridge, clock }: Study, url: RegExp) {
    const device = inProcessDevice(bridge, clock)
    net.wifi.set(BRIDGE_HOST, (request) =>
        url.test(request.url) ? Promise.reject(BUG) : device(request),
    )
    return () => net.wifi.set(BRIDGE_HOST, device)
}

const WAYS_TO_APPLY: Record<string, (harness: Study) => Promise<unknown>> = {
    'a tap': ({ app }) => app().dispatch(applyPreset('preset')).catch(noop),
    'a widget press': ({ phone }) => phone.widget.tap('preset:preset'),
    'a geofence event': async ({ phone }) => {
        await phone.location.report('outside')
        await phone.location.report('inside')
    },
}

describe.each(Object.entries(WAYS_TO_APPLY))('%s', (_, apply) => {
    it('reports a bug once', async () => {
        const harness = await aStudy()
        plantBug(harness, /\/action$/)

        await apply(harness)

        expect(harness.phone.crashReports.reported).toEqual([BUG])
    })

    it.each(['unreachable', 'refusing'] as const)(
        'reports nothing when the bridge is %s',
        async (fault) => {
            const harness = await aStudy()
            harness.bridge.switches[fault] = true

            await apply(harness)

            expect(harness.phone.crashReports.reported).toEqual([])
        },
    )
})

it('reports neither a revoked credential nor storage that fails', async () => {
    const harness = await aStudy()
    const { app, bridge, clock, phone } = harness
    bridge.revoke(credentialOf(harness))
    phone.storage.faults.failsWrites = true

    await app().dispatch(saveSchedule(anAlarm())).catch(noop)
    await clock.delay(MINUTE)
    await harness.closeApp()

    expect(phone.crashReports.reported).toEqual([])
})

describe('a bug in a poll', () => {
    it('is reported once, however often it comes back', async () => {
        const harness = await aStudy()
        plantBug(harness, /\/lights$/)

        await harness.clock.delay(2 * MINUTE)

        expect(harness.phone.crashReports.reported).toEqual([BUG])
    })

    it('does not end the polling', async () => {
        const harness = await aStudy()
        const endBug = plantBug(harness, /\/lights$/)
        await harness.waitForPolls()
        endBug()

        harness.bridge.setLight(DESK, { on: true })
        await harness.waitForPolls()

        expect(shownState(harness.app(), DESK)?.on).toBe(true)
    })
})

describe('a bug in a sync', () => {
    async function anEditThatHitsABug() {
        const harness = await aStudy()
        const endBug = plantBug(harness, /\/schedules\/\d+$/)
        await harness.app().dispatch(saveSchedule(anAlarm(atTime('08:00'))))
        await harness.waitForPolls()
        endBug()
        return harness
    }

    it('is reported once', async () => {
        const { phone } = await anEditThatHitsABug()

        expect(phone.crashReports.reported).toEqual([BUG])
    })

    it('does not end the syncing', async () => {
        const { app, bridge, waitForPolls } = await anEditThatHitsABug()

        await app().dispatch(saveSchedule(anAlarm(atTime('09:00'))))
        await waitForPolls()

        expect(patternsOn(bridge)).toEqual(['W127/T09:00:00'])
    })
})
