import { once, pick } from 'es-toolkit'
import type { FakeBridge } from '../../../dev/fake-bridge/fakeBridge'
import { demoHome } from '../../../dev/fake-bridge/homes/demoHome'
import { homeOf } from '../../../dev/fake-bridge/homes/homeOf'
import {
    CUTS,
    dependsOnEdit,
    editWithCut,
    type Cut,
} from '../../../dev/harness/cuts'
import { waitForSync } from '../../../dev/harness/runningApp'
import { DAY, MINUTE } from '../../domain/time/time'
import { FRIDAY, WEDNESDAY } from '../../test/builders'
import { BEDSIDE, COUNTER, PLUG, WARDROBE } from '../../test/demoHome'
import { heldBy, inBerlin, NOTHING_HELD } from '../../test/onBridge'
import {
    aScheduleHarness,
    atTime,
    aWakeUp,
    saveSunrise,
    type ScheduleHarness,
} from '../../test/schedules'
import { deleteSchedule, saveSchedule } from '../features/schedules/manage'
import { selectPossibleFirings } from '../features/schedules/selectors'
import type { AppThunk } from '../types'

const BRIGHT = { on: true, bri: 254 }
const LIGHTS = { [WARDROBE]: BRIGHT, [BEDSIDE]: BRIGHT }

const ALARM = aWakeUp({ weekdays: [WEDNESDAY] })
const OLD = { at: 'Wed 07:00', bri: 254 }

const EDITS = [
    {
        name: 'moving a fade later',
        edit: saveSchedule({ ...ALARM, ...atTime('07:15') }),
        next: { ...OLD, at: 'Wed 07:15' },
        cutsListReads: true,
    },
    {
        name: 'moving a fade earlier',
        edit: saveSchedule({ ...ALARM, ...atTime('06:45') }),
        next: { ...OLD, at: 'Wed 06:45' },
    },
    {
        name: 'moving a fade to another weekday',
        edit: saveSchedule({ ...ALARM, weekdays: [FRIDAY] }),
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

/** The next week, and what the list and the bridge say of the alarm before it. */
async function observe(harness: ScheduleHarness) {
    return {
        status: harness.status()?.kind,
        possibleFirings: selectPossibleFirings(harness.app().state(), ALARM.id),
        held: heldBy(harness.bridge),
        ...(await passAWeek(harness)),
    }
}

interface Case {
    edit: AppThunk
    apiVersion?: string
    /** Those come before any write, so one edit that changes the alarm stands for all. */
    cutsListReads?: boolean
}

/** Cuts an edit off at each request in turn. Observes the alarm offline after that, and again once the app is back. */
async function cutAtEachRequest(
    cut: Cut,
    { edit, apiVersion, cutsListReads }: Case,
) {
    const lights = pick(demoHome().lights, [PLUG, COUNTER, BEDSIDE, WARDROBE])
    const harness = await aScheduleHarness({
        apiVersion,
        hasV2: false,
        home: homeOf({ lights }),
    })
    const { app, phone } = harness
    const counts = cutsListReads ? undefined : dependsOnEdit
    const whileOffline = []
    const onceBack = []

    for (let request = 1; ; request += 1) {
        await app().dispatch(saveSunrise(LIGHTS))
        await app().dispatch(saveSchedule(ALARM))
        phone.lifecycle.setForeground(true)
        await app().dispatch(waitForSync)

        const wasCut = await editWithCut(harness, app(), edit, {
            cut,
            request,
            counts,
        })
        phone.network.join('none')
        if (cut === 'kill') await harness.reopen()
        whileOffline.push(await observe(harness))

        phone.network.join('wifi')
        phone.lifecycle.setForeground(true)
        await app().dispatch(waitForSync)
        onceBack.push(await observe(harness))
        if (!wasCut) return { whileOffline, onceBack }
    }
}

describe.each(CUTS)('with a %s at any request', (cut) => {
    describe.each(EDITS)(
        '$name',
        ({ next, lightIds = [BEDSIDE, WARDROBE], ...rest }) => {
            const outcomes = once(() => cutAtEachRequest(cut, rest))

            it('leaves the old fade or the new one', async () => {
                for (const { looks } of (await outcomes()).whileOffline) {
                    expect(looks).not.toEqual([])
                    expect([OLD, next]).toEqual(expect.arrayContaining(looks))
                }
            })

            it('leaves no light at its minimum', async () => {
                for (const { leftAtMinimum } of (await outcomes()).whileOffline)
                    expect(leftAtMinimum).toEqual([])
            })

            it('fires only at a time that the card names', async () => {
                const times = {
                    none: [],
                    oldTime: [OLD.at],
                    newTime: [next.at],
                    eitherTime: [OLD.at, next.at],
                }

                for (const { status, possibleFirings, looks } of (
                    await outcomes()
                ).whileOffline)
                    expect(
                        times[
                            status === 'active' ? 'newTime' : possibleFirings
                        ],
                    ).toEqual(expect.arrayContaining(looks.map(({ at }) => at)))
            })

            it('is finished once the app is back', async () => {
                for (const outcome of (await outcomes()).onceBack)
                    expect(outcome).toMatchObject({
                        status: 'active',
                        held: {
                            schedules: 1,
                            rules: lightIds.length + 1,
                            scenes: 1,
                        },
                        fadedIds: lightIds,
                        looks: [next],
                        leftAtMinimum: [],
                    })
            })
        },
    )

    describe('deleting a fade', () => {
        const outcomes = once(() =>
            cutAtEachRequest(cut, {
                edit: deleteSchedule(ALARM.id),
                cutsListReads: true,
            }),
        )

        it('keeps it listed while it can fire', async () => {
            for (const { status, looks } of (await outcomes()).whileOffline)
                expect(status ? [OLD] : []).toEqual(
                    expect.arrayContaining(looks),
                )
        })

        it('leaves no light at its minimum', async () => {
            for (const { leftAtMinimum } of (await outcomes()).whileOffline)
                expect(leftAtMinimum).toEqual([])
        })

        it('is finished once the app is back', async () => {
            for (const outcome of (await outcomes()).onceBack)
                expect(outcome).toMatchObject({
                    status: undefined,
                    held: NOTHING_HELD,
                })
        })
    })
})
