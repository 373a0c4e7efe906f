import fc from 'fast-check'
import { aFakeLight } from '../../../../dev/fake-bridge/homes'
import type { WireLightState } from '../../../../dev/fake-bridge/wire'
import { lightTarget } from '../../../domain/lights/target'
import { SECOND } from '../../../domain/time/time'
import {
    FLOOR_LAMP,
    FLOOR_LAMP_BRI,
    GROUPS,
    PLUG,
    SOFA,
} from '../../../test/demoHome'
import { aPairedHarness, recordValues, requestTo } from '../../../test/harness'
import { shownState } from '../../../test/lights'
import { countRequests, EVENT_MS } from '../../../test/v2'
import { refreshHome } from '../home/refresh'
import { selectGroups, selectLight } from '../home/selectors'
import { adjustLights, switchLights } from '../lights/commands'

describe('an event', () => {
    it.each<[string, Partial<WireLightState>, object]>([
        [
            FLOOR_LAMP,
            { on: false },
            { on: false, bri: FLOOR_LAMP_BRI, xy: [0.5612, 0.4042] },
        ],
        [FLOOR_LAMP, { bri: 1, ct: 300 }, { on: true, bri: 1, ct: 300 }],
        [SOFA, { xy: [0.3, 0.2] }, { on: true, bri: 140, xy: [0.3, 0.2] }],
        [PLUG, { on: true }, { on: true }],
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

        bridge.setLight(FLOOR_LAMP, { reachable: false })
        await clock.delay(EVENT_MS)

        expect(selectLight(app.state(), FLOOR_LAMP)?.reachable).toBe(false)
    })

    it('shows a new light', async () => {
        const { app, bridge, clock } = await aPairedHarness()

        const id = bridge.joinLight(aFakeLight('color', 'Nursery'))
        await clock.delay(EVENT_MS)

        expect(selectLight(app.state(), id)?.name).toBe('Nursery')
    })

    it('shows a room that another app renamed', async () => {
        const { app, bridge, clock } = await aPairedHarness()

        bridge.call('PUT', `/groups/${GROUPS.livingRoom}`, { name: 'Lounge' })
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

        bridge.setLight(FLOOR_LAMP, { on: false })
        await reading
        await clock.delay(EVENT_MS)

        expect(shownState(app, FLOOR_LAMP)?.on).toBe(false)
    })

    it('shows a wall switch that undoes a tap', async () => {
        const { app, bridge, clock } = await aPairedHarness()
        await app.dispatch(switchLights(lightTarget(FLOOR_LAMP), false))
        await clock.delay(100)

        bridge.setLight(FLOOR_LAMP, { on: true })
        await clock.delay(SECOND)

        expect(shownState(app, FLOOR_LAMP)?.on).toBe(true)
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
                const shown = recordValues(
                    app,
                    () => shownState(app, FLOOR_LAMP)?.bri,
                )
                const dragged = [bridge.light(FLOOR_LAMP).bri]

                for (const pauseMs of pausesMs) {
                    const bri = 180 - 20 * dragged.length
                    dragged.push(bri)
                    await app.dispatch(
                        adjustLights(lightTarget(FLOOR_LAMP), { bri }),
                    )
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
