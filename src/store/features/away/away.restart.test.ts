import type { FakeBridge } from '../../../../dev/fake-bridge/fakeBridge'
import { DAY } from '../../../domain/time/time'
import { PANTRY, SOFA, WARDROBE } from '../../../test/demoHome'
import { firingsOf } from '../../../test/onBridge'
import {
    anAwayIn,
    berlinText,
    datesFrom,
    duringAway,
    litDatesOf,
} from '../../../test/plan'
import { aSunlitHarness, aWakeUp } from '../../../test/schedules'
import { saveSchedule } from '../schedules/manage'
import { saveAway } from './manage'

it('switches off at dawn what came on in the night', async () => {
    const { bridge, closeApp, waitUntil } = await duringAway()
    await closeApp()
    await waitUntil('2027-01-19T03:00+01:00')

    bridge.restart()
    bridge.setLight(SOFA, { on: true })
    await waitUntil('2027-01-19T09:00+01:00')

    expect(bridge.light(SOFA).on).toBe(false)
})

describe('after a restart in which the sensors lose their values', () => {
    function restartAndForget(bridge: FakeBridge) {
        bridge.restart()
        for (const [id, { type }] of Object.entries(bridge.sensors())) {
            if (type === 'CLIPGenericStatus')
                bridge.call('PUT', `/sensors/${id}/state`, { status: 0 })
        }
    }

    /** Away ends on 19 January, and the app stays closed until the 23rd. */
    async function restartedAt(instant: string, firstDay = '2027-01-16') {
        const harness = await aSunlitHarness()
        await harness.edit(
            saveSchedule(aWakeUp({ end: { kind: 'after', minutes: 30 } })),
            saveAway(
                anAwayIn(harness, {
                    firstDay,
                    lastDay: '2027-01-19',
                    pausedAlarmIds: ['alarm'],
                }),
            ),
        )
        await harness.closeApp()
        await harness.waitUntil(instant)
        restartAndForget(harness.bridge)
        await harness.waitUntil('2027-01-23T00:00+01:00')
        return harness.bridge
    }

    it('switches no light on or off before its first day', async () => {
        const bridge = await restartedAt('2027-01-13T03:00+01:00')

        expect(firingsOf(bridge, PANTRY).map(berlinText)[0]).toMatch(
            /^2027-01-16/,
        )
    })

    it('silences the alarm on its own days only', async () => {
        const bridge = await restartedAt('2027-01-13T03:00+01:00')

        expect(litDatesOf(bridge, WARDROBE)).toEqual([
            ...datesFrom('2027-01-13', 3),
            ...datesFrom('2027-01-20', 3),
        ])
    })

    it.each([
        ['goes on if it is running', '2027-01-17T20:00+01:00'],
        ['does not start again once it is over', '2027-01-20T04:31+01:00'],
    ])('%s', async (_, instant) => {
        const bridge = await restartedAt(instant)

        expect(litDatesOf(bridge, PANTRY)).toEqual(datesFrom('2027-01-16', 4))
    })

    it('goes on also if it was saved on its first evening', async () => {
        const bridge = await restartedAt('2027-01-12T21:00+01:00', '2027-01-12')

        expect(litDatesOf(bridge, PANTRY)).toEqual(datesFrom('2027-01-12', 8))
    })

    it('waits for its new first day if it was put off while it ran', async () => {
        const { away, bridge, clock, edit, closeApp } = await duringAway()
        await edit(saveAway({ ...away, firstDay: '2027-01-25' }))
        await closeApp()
        const before = firingsOf(bridge, PANTRY)

        restartAndForget(bridge)
        await clock.delay(3 * DAY)

        expect(firingsOf(bridge, PANTRY)).toEqual(before)
    })
})
