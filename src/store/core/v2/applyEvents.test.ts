import fc from 'fast-check'
import { aFakeLight } from '../../../../dev/fake-bridge/homes'
import type { WireLightState } from '../../../../dev/fake-bridge/wire'
import { lightTarget } from '../../../domain/lights/target'
import { SECOND } from '../../../domain/time/time'
import { aPairedHarness, requestTo } from '../../../test/harness'
import { shownState } from '../../../test/lights'
import { countRequests, recordValues, EVENT_MS } from '../../../test/v2'
import { refreshHome } from '../home/refresh'
import { selectGroups, selectLight } from '../home/selectors'
import { adjustLights, switchLights } from '../lights/commands'

const FLOOR_LAMP = lightTarget('1')

describe('an event', () => {
    it.each<[string, Partial<WireLightState>, object]>([
        ['1', { on: false }, { on: false, bri: 183, xy: [0.5612, 0.4042] }],
        ['1', { bri: 1, ct: 300 }, { on: true, bri: 1, ct: 300 }],
        ['2', { xy: [0.3, 0.2] }, { on: true, bri: 140, xy: [0.3, 0.2] }],
        ['4', { on: true }, { on: true }],
    ])(
        'shows light %s set to %j, with no reading',
        async (id, change, shown) => {
            const { app, bridge, clock } = await aPairedHarness()
            bridge.requests.length = 0

            bridge.setLight(id, change)
            await clock.delay(EVENT_MS)

            expect(shownState(app, id)).toEqual(shown)
            expect(countRequests(bridge, '/lights')).toBe(0)
        },
    )

    it('shows a light that lost its power', async () => {
        const { app, bridge, clock } = await aPairedHarness()

        bridge.setLight('1', { reachable: false })
        await clock.delay(EVENT_MS)

        expect(selectLight(app.state(), '1')?.reachable).toBe(false)
    })

    it('shows a new light', async () => {
        const { app, bridge, clock } = await aPairedHarness()

        const id = bridge.joinLight(aFakeLight('color', 'Nursery'))
        await clock.delay(EVENT_MS)

        expect(selectLight(app.state(), id)?.name).toBe('Nursery')
    })

    it('shows a room that another app renamed', async () => {
        const { app, bridge, clock } = await aPairedHarness()

        bridge.call('PUT', '/groups/1', { name: 'Lounge' })
        await clock.delay(EVENT_MS)

        expect(selectGroups(app.state()).map(({ name }) => name)).toContain(
            'Lounge',
        )
    })

    it('is not undone by a slower reading', async () => {
        const { app, bridge, clock } = await aPairedHarness()
        bridge.failNext('slowReply', requestTo('GET', '/lights'))
        const reading = app.dispatch(refreshHome())
        await clock.delay(100)

        bridge.setLight('1', { on: false })
        await reading
        await clock.delay(EVENT_MS)

        expect(shownState(app, '1')?.on).toBe(false)
    })

    it('shows a wall switch that undoes a tap', async () => {
        const { app, bridge, clock } = await aPairedHarness()
        await app.dispatch(switchLights(FLOOR_LAMP, false))
        await clock.delay(100)

        bridge.setLight('1', { on: true })
        await clock.delay(SECOND)

        expect(shownState(app, '1')?.on).toBe(true)
    })

    it('costs no reading when it only confirms a tap', async () => {
        const { app, bridge, clock } = await aPairedHarness()
        bridge.requests.length = 0

        await app.dispatch(switchLights('all', false))
        await clock.delay(20 * SECOND)

        expect(countRequests(bridge, '/lights')).toBe(0)
    })

    it('never undoes a newer step of a drag, however late it comes', async () => {
        const pauses = fc.array(fc.integer({ min: 100, max: 1500 }), {
            minLength: 2,
            maxLength: 8,
        })

        await fc.assert(
            fc.asyncProperty(pauses, fc.nat(8000), async (pausesMs, lagMs) => {
                const { app, bridge, clock, killApp } = await aPairedHarness()
                bridge.switches.streamLagMs = lagMs
                const shown = recordValues(app, () => shownState(app, '1')?.bri)
                const dragged = [bridge.light('1').bri]

                for (const pauseMs of pausesMs) {
                    const bri = 180 - 20 * dragged.length
                    dragged.push(bri)
                    await app.dispatch(adjustLights(FLOOR_LAMP, { bri }))
                    await clock.delay(pauseMs)
                }
                await clock.delay(12 * SECOND)
                killApp()

                expect(shown).toEqual(dragged)
            }),
            { seed: 1, numRuns: 12, examples: [[[300, 300, 300], 500]] },
        )
    })
})
