import { HOUR, MINUTE, SECOND } from '../../../domain/time/time'
import { FLOOR_LAMP } from '../../../test/demoHome'
import { aHarness, aPairedHarness } from '../../../test/harness'
import type { RootState } from '../../types'
import { requireBridge } from '../connection/selectors'
import { saveNow } from '../persistence/savedData'
import { POLL_MS } from './listeners'

const isFloorLampOn = ({ cache }: RootState) =>
    cache.lights?.[FLOOR_LAMP]?.state.on
const lastSeenIn = (state: RootState) =>
    Date.parse(requireBridge(state).lastSeen)

describe('polling', () => {
    it('shows a wall switch', async () => {
        const { app, bridge, clock } = await aPairedHarness({ hasV2: false })

        bridge.setLight(FLOOR_LAMP, { on: false })
        await clock.delay(POLL_MS)

        expect(isFloorLampOn(app.state())).toBe(false)
    })

    it('stops in the background, even when the network changes', async () => {
        const { bridge, clock, phone } = await aPairedHarness()
        const asked = bridge.requests.length

        phone.lifecycle.setForeground(false)
        phone.network.join('wifi')
        await clock.delay(HOUR)

        expect(bridge.requests).toHaveLength(asked)
    })

    it('does not begin in an app that is started in the background', async () => {
        const { bridge, clock, start } = await aPairedHarness()
        const asked = bridge.requests.length

        start('background')
        await clock.delay(HOUR)

        expect(bridge.requests).toHaveLength(asked)
    })

    it('goes on at once when the app is back in front', async () => {
        const { app, bridge, clock, phone } = await aPairedHarness()
        phone.lifecycle.setForeground(false)
        bridge.setLight(FLOOR_LAMP, { on: false })
        await clock.delay(HOUR)

        phone.lifecycle.setForeground(true)
        await clock.delay(100)

        expect(isFloorLampOn(app.state())).toBe(false)
    })

    it('keeps its pace after many changes of network', async () => {
        const { bridge, clock, phone } = await aPairedHarness({ hasV2: false })
        for (const kind of ['none', 'wifi', 'none', 'wifi'] as const) {
            phone.network.join(kind)
            await clock.delay(100)
        }
        bridge.requests.length = 0

        await clock.delay(10 * POLL_MS)

        expect(
            bridge.requests.filter(({ path }) => path.endsWith('/lights')),
        ).toHaveLength(10)
    })

    it('goes on after an unexpected error', async () => {
        const { app, bridge, clock, phone } = await aPairedHarness()
        jest.spyOn(phone.network, 'current').mockRejectedValueOnce(
            new TypeError('A bug'),
        )
        phone.network.join('wifi')
        await clock.delay(SECOND)

        bridge.setLight(FLOOR_LAMP, { on: false })
        await clock.delay(POLL_MS)

        expect(isFloorLampOn(app.state())).toBe(false)
    })

    it('writes no storage while nothing changes', async () => {
        const { app, clock, phone } = await aPairedHarness()
        await app.dispatch(saveNow())
        const writes = phone.storage.writeCount()

        await clock.delay(3 * MINUTE)
        await app.dispatch(saveNow())

        expect(phone.storage.writeCount()).toBe(writes)
    })

    it('asks nothing before a bridge is paired', async () => {
        const { bridge, clock, launch } = aHarness()

        await launch()
        await clock.delay(MINUTE)

        expect(bridge.requests).toEqual([])
    })
})

describe('"Last seen"', () => {
    it('is the last answer before the bridge fell silent', async () => {
        const { app, bridge, clock } = await aPairedHarness()
        await clock.delay(30 * SECOND)

        bridge.switches.unreachable = true
        await clock.delay(MINUTE)

        expect(lastSeenIn(app.state())).toBe(bridge.requests.at(-1)?.at)
    })

    it('does not move when the app comes back hours later, away from home', async () => {
        const { app, bridge, clock, phone } = await aPairedHarness()
        await clock.delay(30 * SECOND)
        phone.lifecycle.setForeground(false)
        phone.network.join('other')
        await clock.delay(5 * HOUR)

        phone.lifecycle.setForeground(true)
        await clock.delay(MINUTE)

        expect(lastSeenIn(app.state())).toBe(bridge.requests.at(-1)?.at)
    })
})
