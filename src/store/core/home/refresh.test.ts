import { aFakeLight } from '../../../../dev/fake-bridge/homes'
import { lightTarget } from '../../../domain/lights/target'
import { sentCommands } from '../../../test/commands'
import { shownState } from '../../../test/lights'
import { aPairedHarness, isCommand } from '../../../test/harness'
import { switchLights } from '../lights/commands'
import { selectLayout, selectLight, selectLights } from './selectors'
import { POLL_MS } from './listeners'

const NEXT_POLL_MS = POLL_MS + 100

const SWITCH_OFF = switchLights(lightTarget('1'), false)

describe('a tap', () => {
    it('shows before the bridge has heard of it', async () => {
        const { app, bridge } = await aPairedHarness()

        void app.dispatch(SWITCH_OFF)

        expect(sentCommands(bridge)).toEqual([])
        expect(shownState(app, '1')?.on).toBe(false)
    })

    it('is not undone by a slower poll', async () => {
        const { app, bridge, clock } = await aPairedHarness({ hasV2: false })
        await new Promise<void>((resolve) => {
            bridge.failNext('slowReply', ({ path }) => {
                resolve()
                return path.endsWith('/lights')
            })
        })
        await app.dispatch(SWITCH_OFF)
        const shown = new Set()
        app.runtime.store.subscribe(() => shown.add(shownState(app, '1')?.on))

        await clock.delay(5000)

        expect(shown).not.toContain(true)
    })

    it('is rolled back when the bridge refuses', async () => {
        const { app, bridge } = await aPairedHarness()
        bridge.switches.refusing = true

        await expect(app.dispatch(SWITCH_OFF)).rejects.toThrow('refused')

        expect(shownState(app, '1')?.on).toBe(true)
    })

    it('is rolled back only for the light that refused', async () => {
        const { app, bridge } = await aPairedHarness()
        const both = { lightIds: ['1', '2'], groupIds: [] }
        bridge.failNext('refusal', isCommand)

        await expect(app.dispatch(switchLights(both, false))).rejects.toThrow(
            'refused',
        )

        expect(both.lightIds.map((id) => shownState(app, id)?.on)).toEqual([
            true,
            false,
        ])
    })

    it('does not land later when it found no bridge', async () => {
        const { app, bridge, clock } = await aPairedHarness()
        bridge.switches.unreachable = true
        await expect(app.dispatch(SWITCH_OFF)).rejects.toThrow('offline')

        bridge.switches.unreachable = false
        await clock.delay(20_000)

        expect(bridge.light('1').on).toBe(true)
    })
})

describe('a poll', () => {
    it('shows a wall switch', async () => {
        const { app, bridge, clock } = await aPairedHarness({ hasV2: false })

        bridge.setLight('1', { on: false })
        await clock.delay(NEXT_POLL_MS)

        expect(shownState(app, '1')?.on).toBe(false)
    })

    it('shows a wall switch that undoes a tap', async () => {
        const { app, bridge, clock } = await aPairedHarness({ hasV2: false })
        await app.dispatch(SWITCH_OFF)

        bridge.setLight('1', { on: true })
        await clock.delay(NEXT_POLL_MS)

        expect(shownState(app, '1')?.on).toBe(true)
    })

    it('drops a light that another app removed', async () => {
        const { app, bridge, clock } = await aPairedHarness({ hasV2: false })

        bridge.call('DELETE', '/lights/1')
        await clock.delay(NEXT_POLL_MS)

        expect(selectLight(app.state(), '1')).toBeUndefined()
    })

    it('changes nothing when the home is as it was', async () => {
        const { app, clock } = await aPairedHarness({ hasV2: false })
        const before = selectLights(app.state())

        await clock.delay(10_000)

        expect(selectLights(app.state())).toBe(before)
    })

    it('notices another light under an old number and name', async () => {
        const { app, bridge, clock, phone } = await aPairedHarness({
            hasV2: false,
        })
        const uniqueid = '02:00:00:00:00:00:00:07-0b'
        phone.lifecycle.setForeground(false)
        bridge.call('DELETE', '/lights/12')
        bridge.addNewLight({ ...aFakeLight('color', 'Balcony'), uniqueid })
        bridge.call('POST', '/lights', {})
        await clock.delay(60_000)

        phone.lifecycle.setForeground(true)
        await clock.delay(NEXT_POLL_MS)

        expect(selectLayout(app.state()).lights['12-2']?.uniqueId).toBe(
            uniqueid,
        )
    })
})
