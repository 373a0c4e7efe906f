import { MINUTE, SECOND } from '../../../domain/time/time'
import {
    credentialOf,
    keepFailing,
    recordStatuses,
    setUpRemote,
} from '../../../test/connection'
import { FLOOR_LAMP, SOFA } from '../../../test/demoHome'
import { aPairedHarness, requestTo } from '../../../test/harness'
import { shownState } from '../../../test/lights'
import { countRequests, EVENT_MS, isV2Request } from '../../../test/v2'
import { waitForState } from '../async/predicates'
import { PING_MS, POLL_MS, SAFETY_READ_MS } from '../home/listeners'
import { selectIsOutdated, selectIsStreamOpen } from '../home/selectors'
import { switchLights } from '../lights/commands'
import { selectLightEffects } from '../lights/lightEffects'

describe('the event stream', () => {
    it('leaves one reading of the lights a minute', async () => {
        const { bridge, clock } = await aPairedHarness()
        bridge.requests.length = 0

        await clock.delay(3 * MINUTE)

        expect(countRequests(bridge, '/lights')).toBe(3)
        expect(countRequests(bridge, '/capabilities')).toBe(0)
    })

    it('keeps the lights from counting as outdated', async () => {
        const { app, bridge, clock } = await aPairedHarness()
        bridge.requests.length = 0

        await clock.delay(3 * MINUTE)

        expect(selectIsOutdated(app.state())).toBe(false)
    })

    it('closes in the background', async () => {
        const { bridge, clock, phone } = await aPairedHarness()

        phone.lifecycle.setForeground(false)
        await clock.delay(EVENT_MS)

        expect(bridge.streams.openCount()).toBe(0)
    })

    it('opens again in front', async () => {
        const { bridge, clock, phone } = await aPairedHarness()
        phone.lifecycle.setForeground(false)
        await clock.delay(EVENT_MS)

        phone.lifecycle.setForeground(true)
        await clock.delay(EVENT_MS)

        expect(bridge.streams.openCount()).toBe(1)
    })

    it('moves to the remote route', async () => {
        const harness = await aPairedHarness()
        const { app, bridge, clock, phone } = harness
        await setUpRemote(harness)
        phone.network.join('other')
        await clock.delay(5 * SECOND)

        bridge.setLight(FLOOR_LAMP, { on: false })
        await clock.delay(EVENT_MS)

        expect(app.state().status).toBe('remote')
        expect(bridge.streams.openCount()).toBe(1)
        expect(shownState(app, FLOOR_LAMP)?.on).toBe(false)
    })

    it('is not used over plain HTTP', async () => {
        const harness = await aPairedHarness({ generation: 'both' })
        const { app, bridge, clock, phone } = harness
        await setUpRemote(harness, { plain: true })
        await clock.delay(SECOND)
        bridge.requests.length = 0

        phone.network.join('other')
        await clock.delay(20 * SECOND)

        expect(app.state().status).toBe('remote')
        expect(bridge.requests.filter(isV2Request)).toEqual([])
        expect(selectLightEffects(app.state(), 'all')).toEqual([])
    })

    describe.each([
        ['too long', `data: ${'x'.repeat(1_000_001)}`],
        ['no JSON', 'data: [{"type"\n\n'],
    ])('after a message that is %s', (_name, text) => {
        it('is closed and opened anew', async () => {
            const { bridge, clock } = await aPairedHarness()

            bridge.streams.send(text)
            await clock.delay(EVENT_MS)

            expect(bridge.streams.openCount()).toBe(0)

            await clock.delay(5 * SECOND)
            expect(bridge.streams.openCount()).toBe(1)
        })

        it('reports no bug', async () => {
            const { bridge, clock, phone } = await aPairedHarness()

            bridge.streams.send(text)
            await clock.delay(EVENT_MS)

            await clock.delay(5 * SECOND)

            expect(phone.crashReports.reported).toEqual([])
        })
    })

    it('is tried ever more rarely on a bridge that lacks it', async () => {
        const { bridge, clock } = await aPairedHarness({ hasV2: false })

        await clock.delay(3 * MINUTE)

        expect(bridge.requests.filter(isV2Request)).toHaveLength(4)
    })
})

describe('a stream that has died silently', () => {
    it('is found by the safety read, and polling takes over', async () => {
        const { app, bridge, clock } = await aPairedHarness()
        bridge.streams.silence()
        keepFailing(bridge, 'lostRequest', requestTo('GET', '/eventstream'))
        bridge.setLight(FLOOR_LAMP, { on: false })
        await clock.delay(SAFETY_READ_MS)

        bridge.setLight(SOFA, { on: false })
        await clock.delay(POLL_MS)

        expect(shownState(app, SOFA)?.on).toBe(false)
    })

    it('is found within seconds of a tap', async () => {
        const { app, bridge, clock } = await aPairedHarness()
        bridge.streams.silence()
        const tappedAt = clock.now()

        await app.dispatch(switchLights('all', false))
        await app.dispatch(waitForState((state) => !selectIsStreamOpen(state)))

        expect(clock.now() - tappedAt).toBeLessThan(5 * SECOND)
    })
})

describe('while the stream is open', () => {
    it('an unplugged bridge reads Offline', async () => {
        const { app, bridge, clock } = await aPairedHarness()

        bridge.switches.unreachable = true
        await clock.delay(15 * SECOND)

        expect(app.state().status).toBe('offline')
    })

    it('a revoked credential is noticed', async () => {
        const harness = await aPairedHarness()

        harness.bridge.revoke(credentialOf(harness))
        await harness.clock.delay(PING_MS)

        expect(harness.app.state().status).toBe('revoked')
    })

    it('lights that cannot be read end up as outdated', async () => {
        const { app, bridge, clock } = await aPairedHarness()

        keepFailing(bridge, 'html', requestTo('GET', '/lights'))
        await clock.delay(SAFETY_READ_MS + 20 * SECOND)

        expect(selectIsOutdated(app.state())).toBe(true)
    })
})

it.each(['html', 'http503', 'lostRequest', 'refusal', 'reset'] as const)(
    'falls back to API v1 alone when v2 keeps failing (%s)',
    async (fault) => {
        const { app, bridge, clock } = await aPairedHarness()
        const statuses = recordStatuses(app)
        keepFailing(bridge, fault, isV2Request)
        await clock.delay(45 * SECOND)

        bridge.setLight(FLOOR_LAMP, { on: false })
        await clock.delay(POLL_MS)

        expect(shownState(app, FLOOR_LAMP)?.on).toBe(false)
        expect(selectLightEffects(app.state(), 'all')).toEqual([])
        expect(statuses).toEqual(['local'])
    },
)
