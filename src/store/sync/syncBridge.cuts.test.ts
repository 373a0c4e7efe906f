import type { FakeBridge } from '../../../dev/fake-bridge/fakeBridge'
import {
    CUTS,
    editWithCut,
    waitForSync,
    type Cut,
} from '../../../dev/harness/cuts'
import { DAY, MINUTE } from '../../domain/time/time'
import {
    aScheduleHarness,
    atTime,
    aWakeUp,
    heldBy,
    inBerlin,
    NOTHING_HELD,
    saveSunrise,
    WARDROBE,
    type ScheduleHarness,
    BEDSIDE,
} from '../../test/schedules'
import { deleteSchedule, saveSchedule } from '../features/schedules/manage'
import { selectPossibleFirings } from '../features/schedules/selectors'
import type { AppThunk } from '../types'

const COUNTER = '5'
const BRIGHT = { on: true, bri: 254 }
const LIGHTS = { [WARDROBE]: BRIGHT, [BEDSIDE]: BRIGHT }

const ALARM = aWakeUp({ weekdays: [3] })
const OLD = { at: 'Wed 07:00', bri: 254 }

const EDITS = [
    {
        name: 'moving a fade later',
        edit: saveSchedule({ ...ALARM, ...atTime('07:15') }),
        next: { ...OLD, at: 'Wed 07:15' },
    },
    {
        name: 'moving a fade earlier',
        edit: saveSchedule({ ...ALARM, ...atTime('06:45') }),
        next: { ...OLD, at: 'Wed 06:45' },
    },
    {
        name: 'moving a fade to another weekday',
        edit: saveSchedule({ ...ALARM, weekdays: [5] }),
        next: { ...OLD, at: 'Fri 07:00' },
    },
    {
        name: 'giving a fade a new look',
        edit: saveSunrise({
            ...LIGHTS,
            [WARDROBE]: { on: true, bri: 90, ct: 300 },
        }),
        next: { ...OLD, bri: 90 },
    },
    {
        name: 'giving a fade a new look on a bridge that takes a scene light by light',
        edit: saveSunrise({ ...LIGHTS, [WARDROBE]: { on: true, bri: 90 } }),
        next: { ...OLD, bri: 90 },
        apiVersion: '1.16.0',
    },
    {
        name: 'dropping a light from a fade',
        edit: saveSunrise({ [WARDROBE]: BRIGHT }),
        next: OLD,
        lightIds: [WARDROBE],
    },
    {
        name: 'adding a light to a fade',
        edit: saveSunrise({ ...LIGHTS, [COUNTER]: BRIGHT }),
        next: OLD,
        lightIds: [COUNTER, BEDSIDE, WARDROBE],
    },
]

/** What the alarm does in a week in which the app does nothing. */
async function passAWeek({ bridge, clock, phone }: ScheduleHarness) {
    phone.lifecycle.setForeground(false)
    for (const id of [WARDROBE, BEDSIDE, COUNTER])
        bridge.setLight(id, { on: false })
    const before = bridge.deliveries().length
    await clock.delay(7 * DAY)
    return summarise(bridge.deliveries().slice(before))
}

function summarise(deliveries: ReturnType<FakeBridge['deliveries']>) {
    const fades = deliveries.filter(({ transitionMs }) => transitionMs > MINUTE)
    return {
        fadedIds: fades.map(({ lightId }) => lightId),
        looks: fades
            .filter(({ lightId }) => lightId === WARDROBE)
            .map(({ at, transitionMs, state }) => ({
                at: inBerlin(at + transitionMs),
                bri: state.bri,
            })),
        leftAtMinimum: deliveries.filter(
            (start) =>
                start.state.bri === 1 &&
                !fades.some(
                    ({ lightId, at }) =>
                        lightId === start.lightId &&
                        at > start.at &&
                        at < start.at + MINUTE,
                ),
        ),
    }
}

function possibleTimes({ app, status }: ScheduleHarness, newTime: string) {
    if (status()?.kind === 'active') return [newTime]
    return {
        none: [],
        oldTime: [OLD.at],
        newTime: [newTime],
        eitherTime: [OLD.at, newTime],
    }[selectPossibleFirings(app().state(), ALARM.id)]
}

/** For each request of an edit, a harness that was cut off there and then opened offline. */
async function* cutAtEachRequest(
    edit: AppThunk,
    cut: Cut,
    apiVersion?: string,
) {
    const harness = await aScheduleHarness({ apiVersion })
    for (let request = 1; ; request += 1) {
        await harness.app().dispatch(saveSunrise(LIGHTS))
        await harness.app().dispatch(saveSchedule(ALARM))
        await comeBack(harness)
        const wasCut = await editWithCut(harness, harness.app(), edit, {
            cut,
            request,
        })
        harness.phone.network.join('none')
        if (cut === 'kill') await harness.reopen()
        yield harness
        if (!wasCut) return
    }
}

async function comeBack({ app, phone }: ScheduleHarness) {
    phone.network.join('wifi')
    phone.lifecycle.setForeground(true)
    await app().dispatch(waitForSync)
}

describe.each(CUTS)('with a %s at any request', (cut) => {
    it.each(EDITS)(
        '$name leaves a look that the card foretells, and is finished later',
        async ({ edit, next, apiVersion, lightIds = [BEDSIDE, WARDROBE] }) => {
            for await (const harness of cutAtEachRequest(
                edit,
                cut,
                apiVersion,
            )) {
                const times = possibleTimes(harness, next.at)
                const { looks, leftAtMinimum } = await passAWeek(harness)

                expect(leftAtMinimum).toEqual([])
                expect(looks).not.toEqual([])
                expect([OLD, next]).toEqual(expect.arrayContaining(looks))
                expect(times).toEqual(
                    expect.arrayContaining(looks.map(({ at }) => at)),
                )

                await comeBack(harness)
                expect(harness.status()?.kind).toBe('active')
                expect(heldBy(harness.bridge)).toEqual({
                    schedules: 1,
                    rules: lightIds.length + 1,
                    scenes: 1,
                })
                expect(await passAWeek(harness)).toEqual({
                    fadedIds: lightIds,
                    looks: [next],
                    leftAtMinimum: [],
                })
            }
        },
    )

    it('a deleted fade stays listed while it can fire, and is removed later', async () => {
        for await (const harness of cutAtEachRequest(
            deleteSchedule(ALARM.id),
            cut,
        )) {
            const possibleLooks = harness.list().map(() => OLD)
            const { looks, leftAtMinimum } = await passAWeek(harness)

            expect(leftAtMinimum).toEqual([])
            expect(possibleLooks).toEqual(expect.arrayContaining(looks))

            await comeBack(harness)
            expect(harness.list()).toEqual([])
            expect(heldBy(harness.bridge)).toEqual(NOTHING_HELD)
        }
    })
})
