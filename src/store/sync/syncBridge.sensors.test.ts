import { demoHome } from '../../../dev/fake-bridge/homes/demoHome'
import { withDaylightSensor } from '../../../dev/fake-bridge/homes/fakeAccessories'
import { createSyncItem, type SyncItem } from '../../domain/sync/syncItem'
import { tagFor } from '../../domain/sync/tag'
import { DAY, WEEKDAYS } from '../../domain/time/time'
import { WARDROBE } from '../../test/demoHome'
import {
    firingsOf,
    heldBy,
    NOTHING_HELD,
    writesDuring,
} from '../../test/onBridge'
import { aScheduleHarness } from '../../test/schedules'
import type { AppThunk } from '../types'
import { rewriteItems, syncBridge } from './syncBridge'

const TAG = tagFor('item')

/** At this hour a schedule sets a sensor, on which a rule recalls a scene and resets the sensor. */
function anItem(hour: number) {
    const status = { sensorId: TAG, attribute: 'status' }
    return createSyncItem({
        id: 'item',
        resources: [
            {
                type: 'rule',
                tag: TAG,
                conditions: [
                    { kind: 'sensorEquals', ...status, value: 1 },
                    { kind: 'sensorChanged', ...status, delaySec: 0 },
                ],
                actions: [
                    { kind: 'recallScene', sceneId: TAG },
                    { kind: 'setStatus', sensorId: TAG, status: 0 },
                ],
            },
            {
                type: 'schedule',
                tag: TAG,
                timing: {
                    kind: 'weekly',
                    weekdays: [...WEEKDAYS],
                    secondOfDay: hour * 3600,
                },
                actions: [{ kind: 'setStatus', sensorId: TAG, status: 1 }],
            },
            { type: 'sensor', tag: TAG },
            {
                type: 'scene',
                tag: TAG,
                changes: { [WARDROBE]: { on: true, bri: 90 } },
            },
        ],
    })
}

/** Until the app ends, these are the only items that its features want. */
function desire(...items: SyncItem[]): AppThunk {
    return (dispatch, _getState, extra) => {
        extra.itemKinds = [{ selectItems: () => items }]
        return dispatch(syncBridge())
    }
}

async function aHarnessWithItem() {
    const harness = await aScheduleHarness({
        home: { ...demoHome(), sensors: withDaylightSensor([]) },
    })
    await harness.edit(desire(anItem(7)))
    return harness
}

describe('an item made of a sensor, a schedule, a rule and a scene', () => {
    it('fires day after day with the app closed', async () => {
        const { bridge, clock, closeApp } = await aHarnessWithItem()

        await closeApp()
        await clock.delay(2 * DAY)

        expect(firingsOf(bridge)).toEqual([
            Date.parse('2027-01-13T07:00+01:00'),
            Date.parse('2027-01-14T07:00+01:00'),
        ])
        expect(bridge.light(WARDROBE)).toMatchObject({ on: true, bri: 90 })
    })

    it('is left alone when it is compared again', async () => {
        const { bridge, edit } = await aHarnessWithItem()

        expect(
            await writesDuring(bridge, () => edit(rewriteItems(['item']))),
        ).toEqual([])
    })

    it('fires only at its new time after an edit', async () => {
        const { bridge, clock, edit, closeApp } = await aHarnessWithItem()

        await edit(desire(anItem(8)))
        await closeApp()
        await clock.delay(DAY)

        expect(firingsOf(bridge)).toEqual([
            Date.parse('2027-01-13T08:00+01:00'),
        ])
    })

    it('can be put back after another app deleted its sensor', async () => {
        const { bridge, clock, edit, closeApp } = await aHarnessWithItem()
        bridge.call('DELETE', '/sensors/2')

        await edit(rewriteItems(['item']))
        await closeApp()
        await clock.delay(DAY)

        expect(firingsOf(bridge)).toHaveLength(1)
    })

    it('is removed whole', async () => {
        const { bridge, edit } = await aHarnessWithItem()

        await edit(desire())

        expect(heldBy(bridge)).toEqual(NOTHING_HELD)
        expect(Object.values(bridge.sensors())).toMatchObject([
            { type: 'Daylight' },
        ])
    })
})
