import { aFakeLight } from '../../../../dev/fake-bridge/homes'
import { lightTarget } from '../../../domain/lights/target'
import { MINUTE, SECOND } from '../../../domain/time/time'
import { sentCommands } from '../../../test/commands'
import { BALCONY, FLOOR_LAMP, SOFA } from '../../../test/demoHome'
import { aPairedHarness, isCommand } from '../../../test/harness'
import { shownState } from '../../../test/lights'
import { switchLights } from '../lights/commands'
import { POLL_MS } from './listeners'
import { selectLayout, selectLight, selectLights } from './selectors'

const NEXT_POLL_MS = POLL_MS + 100

const SWITCH_OFF = switchLights(lightTarget(FLOOR_LAMP), false)

describe('a tap', () => {
    it('shows before the bridge has heard of it', async () => {
        const { app, bridge } = await aPairedHarness()

        void app.dispatch(SWITCH_OFF)

        expect(sentCommands(bridge)).toEqual([])
        expect(shownState(app, FLOOR_LAMP)?.on).toBe(false)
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
        app.runtime.store.subscribe(() =>
            shown.add(shownState(app, FLOOR_LAMP)?.on),
        )

        await clock.delay(5 * SECOND)

        expect(shown).not.toContain(true)
    })

    it('is rolled back when the bridge refuses', async () => {
        const { app, bridge } = await aPairedHarness()
        bridge.switches.refusing = true

        await expect(app.dispatch(SWITCH_OFF)).rejects.toThrow('refused')

        expect(shownState(app, FLOOR_LAMP)?.on).toBe(true)
    })

    it('is rolled back only for the light that refused', async () => {
        const { app, bridge } = await aPairedHarness()
        const both = { lightIds: [FLOOR_LAMP, SOFA], groupIds: [] }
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
        await clock.delay(20 * SECOND)

        expect(bridge.light(FLOOR_LAMP).on).toBe(true)
    })
})

describe('a poll', () => {
    it('shows a wall switch that undoes a tap', async () => {
        const { app, bridge, clock } = await aPairedHarness({ hasV2: false })
        await app.dispatch(SWITCH_OFF)

        bridge.setLight(FLOOR_LAMP, { on: true })
        await clock.delay(NEXT_POLL_MS)

        expect(shownState(app, FLOOR_LAMP)?.on).toBe(true)
    })

    it('drops a light that another app removed', async () => {
        const { app, bridge, clock } = await aPairedHarness({ hasV2: false })

        bridge.call('DELETE', `/lights/${FLOOR_LAMP}`)
        await clock.delay(NEXT_POLL_MS)

        expect(selectLight(app.state(), FLOOR_LAMP)).toBeUndefined()
    })

    it('changes nothing when the home is as it was', async () => {
        const { app, clock } = await aPairedHarness({ hasV2: false })
        const before = selectLights(app.state())

        await clock.delay(10 * SECOND)

        expect(selectLights(app.state())).toBe(before)
    })

    it('notices another light under an old number and name', async () => {
        const { app, bridge, clock, phone } = await aPairedHarness({
            hasV2: false,
        })
        const uniqueid = '02:00:00:00:00:00:00:07-0b'
        phone.lifecycle.setForeground(false)
        bridge.call('DELETE', `/lights/${BALCONY}`)
        bridge.addNewLight({ ...aFakeLight('color', 'Balcony'), uniqueid })
        bridge.call('POST', '/lights', {})
        await clock.delay(MINUTE)

        phone.lifecycle.setForeground(true)
        await clock.delay(NEXT_POLL_MS)

        expect(selectLayout(app.state()).lights[`${BALCONY}-2`]?.uniqueId).toBe(
            uniqueid,
        )
    })
})
