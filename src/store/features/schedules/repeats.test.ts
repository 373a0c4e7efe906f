import { MINUTE } from '../../../domain/time/time'
import { anAlarm } from '../../../test/builders'
import { FLOOR_LAMP, IKEA_BOOKSHELF } from '../../../test/demoHome'
import { HALF_BRI } from '../../../test/lights'
import {
    heldBy,
    NOTHING_HELD,
    patternsOn,
    writesDuring,
} from '../../../test/onBridge'
import {
    aScheduleHarness,
    aTimer,
    atTime,
    aWakeUp,
    saveSunrise,
    SUNRISE,
} from '../../../test/schedules'
import { rewriteItems } from '../../sync/syncBridge'
import { saveSchedule, startTimer } from './manage'

const ALARM = anAlarm({ action: SUNRISE })

const saveWhiteOn = (id: string) =>
    saveSunrise({ [id]: { on: true, bri: 254, ct: 300 } })

it.each([
    ['an alarm', ALARM, FLOOR_LAMP, { schedules: 2, scenes: 1 }],
    ['a fade', aWakeUp(), FLOOR_LAMP, { schedules: 2, scenes: 2 }],
    [
        'an IKEA light’s fade',
        aWakeUp(),
        IKEA_BOOKSHELF,
        { schedules: 2, scenes: 2 },
    ],
])(
    'takes no more space than %s in colour needs',
    async (_, alarm, lightId, held) => {
        const { bridge, edit } = await aScheduleHarness()

        await edit(saveWhiteOn(lightId), saveSchedule(alarm))

        expect(heldBy(bridge)).toMatchObject(held)
    },
)

it('moves an alarm and its repeat in place, which needs no free space', async () => {
    const { bridge, edit } = await aScheduleHarness()
    await edit(saveWhiteOn(FLOOR_LAMP), saveSchedule(ALARM))

    const writes = await writesDuring(bridge, () =>
        edit(saveSchedule({ ...ALARM, ...atTime('08:00') })),
    )

    expect(writes.map(({ method }) => method)).toEqual(['PUT', 'PUT'])
    expect(patternsOn(bridge)).toEqual(['W127/T08:00:00', 'W127/T08:00:00'])
})

it('clears a timer’s repeat away with the timer', async () => {
    const { bridge, clock, edit, status } = await aScheduleHarness()
    await edit(
        saveWhiteOn(FLOOR_LAMP),
        startTimer(aTimer({ action: SUNRISE, durationSec: 60 })),
    )

    await clock.delay(3 * MINUTE)

    expect(status()).toEqual({ kind: 'done' })
    expect(heldBy(bridge)).toEqual(NOTHING_HELD)
})

it('still brightens an IKEA light slowly', async () => {
    const { bridge, edit, closeApp, waitUntil } = await aScheduleHarness()
    bridge.setLight(IKEA_BOOKSHELF, { on: false })
    await edit(saveWhiteOn(IKEA_BOOKSHELF), saveSchedule(aWakeUp()))
    await closeApp()

    await waitUntil('2027-01-13T06:45+01:00')

    expect(bridge.light(IKEA_BOOKSHELF).bri).toBe(HALF_BRI)
})

it('does not rewrite an IKEA light’s scene on a bridge that hides a transition of 0', async () => {
    const { bridge, edit } = await aScheduleHarness({
        quirks: { sceneTransitions: 'dropsDefault' },
    })
    await edit(saveWhiteOn(IKEA_BOOKSHELF), saveSchedule(ALARM))

    expect(
        await writesDuring(bridge, () => edit(rewriteItems([ALARM.id]))),
    ).toEqual([])
})
