import { lightTarget } from '../../../domain/lights/target'
import { SECOND } from '../../../domain/time/time'
import { aGroup, anAlarm } from '../../../test/builders'
import {
    badGatewayAtNext,
    HOME_ADDRESS,
    keepFailing,
    recordStatuses,
} from '../../../test/connection'
import { DEMO_GROUP_COUNT, FLOOR_LAMP, GROUPS } from '../../../test/demoHome'
import { aHarness, aPairedHarness, requestTo } from '../../../test/harness'
import { patternsOn } from '../../../test/onBridge'
import { groupNamed } from '../../../test/presets'
import { aScheduleHarness } from '../../../test/schedules'
import { lookUpBridge, searchForBridges } from '../../features/pairing/pairing'
import { saveSchedule } from '../../features/schedules/manage'
import { removeGroup, saveGroup } from '../groups/manage'
import { selectAbsentGroups } from '../home/selectors'
import { switchLights } from '../lights/commands'

const isProbe = requestTo('GET', '/api/config')

describe('a bridge that is too busy to say who it is', () => {
    it('is asked again before the app goes Offline', async () => {
        const { bridge, clock, start } = await aPairedHarness()
        bridge.failNext('http429', isProbe)

        const statuses = recordStatuses(start())
        await clock.delay(SECOND)

        expect(statuses).toEqual(['connecting', 'local'])
    })

    it('is found by the search', async () => {
        const harness = aHarness()
        const app = await harness.launch()
        const onFound = jest.fn()
        badGatewayAtNext(harness, isProbe)

        await app.dispatch(
            searchForBridges({ signal: new AbortController().signal, onFound }),
        )

        expect(onFound).toHaveBeenCalledTimes(1)
    })

    it('is called busy at a typed address', async () => {
        const { bridge, launch } = aHarness()
        const app = await launch()
        keepFailing(bridge, 'http429', isProbe)

        await expect(app.dispatch(lookUpBridge(HOME_ADDRESS))).rejects.toThrow(
            'busy',
        )
    })

    it('fails a tap as busy, not as offline', async () => {
        const { bridge, launch } = await aPairedHarness()
        keepFailing(bridge, 'http429', isProbe)
        const app = await launch()

        await expect(app.dispatch(switchLights('all', false))).rejects.toThrow(
            'busy',
        )
    })
})

describe.each([false, true])(
    'after a 502 (carried out: %s)',
    (isCarriedOut) => {
        it('a tap reaches its light', async () => {
            const harness = await aPairedHarness()
            badGatewayAtNext(harness, requestTo('PUT', '/state'), {
                isCarriedOut,
            })

            await harness.app.dispatch(
                switchLights(lightTarget(FLOOR_LAMP), false),
            )

            expect(harness.bridge.lights()[FLOOR_LAMP]?.state.on).toBe(false)
        })

        it('a new group is on the bridge once', async () => {
            const harness = await aPairedHarness()
            badGatewayAtNext(harness, requestTo('POST', '/groups'), {
                isCarriedOut,
            })

            await harness.app.dispatch(saveGroup(aGroup()))

            expect(Object.keys(harness.bridge.groups())).toHaveLength(
                DEMO_GROUP_COUNT + 1,
            )
        })

        it('a deleted group is gone, not missing', async () => {
            const harness = await aPairedHarness()
            badGatewayAtNext(harness, requestTo('DELETE', '/groups'), {
                isCarriedOut,
            })

            await harness.app.dispatch(
                removeGroup(groupNamed(harness.app, 'Bedroom').id),
            )

            expect(harness.bridge.groups()[GROUPS.bedroom]).toBeUndefined()
            expect(selectAbsentGroups(harness.app.state())).toEqual([])
        })

        it('a new alarm is on the bridge once', async () => {
            const harness = await aScheduleHarness()
            badGatewayAtNext(harness, requestTo('POST', '/schedules'), {
                isCarriedOut,
            })

            await harness.app().dispatch(saveSchedule(anAlarm()))
            await harness.clock.delay(3 * SECOND)

            expect(patternsOn(harness.bridge)).toEqual(['W127/T07:00:00'])
        })
    },
)
