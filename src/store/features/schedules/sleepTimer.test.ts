import { lightTarget } from '../../../domain/lights/target'
import { HOUR, MINUTE } from '../../../domain/time/time'
import { slotKey, type WidgetSlot } from '../../../domain/widget/widgetSlot'
import { FLOOR_LAMP, HALF_FLOOR_LAMP_BRI } from '../../../test/demoHome'
import { firingsOf, heldBy, NOTHING_HELD } from '../../../test/onBridge'
import { aScheduleHarness } from '../../../test/schedules'
import { saveEdit } from '../../core/userData/saveEdit'
import { selectSchedules } from '../../core/userData/selectors'
import { widgetSlotsSaved } from '../../core/userData/userDataSlice'
import { deleteSchedule, switchSchedule } from './manage'
import {
    extendSleepTimer,
    selectSleepTimer,
    startSleepTimer,
} from './sleepTimer'

const TARGET = lightTarget(FLOOR_LAMP)

async function aSleepTimer() {
    const harness = await aScheduleHarness()
    const startedAt = harness.clock.now()
    await harness.edit(startSleepTimer(TARGET, { minutes: 10, fades: false }))
    const timer = selectSleepTimer(harness.app().state(), TARGET)
    if (!timer) throw new Error('No sleep timer runs.')

    /** Closes the app, and gives the minutes from the start to each command that the light gets. */
    async function runOut() {
        await harness.closeApp()
        await harness.clock.delay(2 * HOUR)
        return firingsOf(harness.bridge, FLOOR_LAMP).map((at) =>
            Math.round((at - startedAt) / MINUTE),
        )
    }
    return { ...harness, timer, runOut }
}

it('switches its lights off with the app closed', async () => {
    const { bridge, runOut } = await aSleepTimer()

    expect(await runOut()).toEqual([10])
    expect(bridge.light(FLOOR_LAMP).on).toBe(false)
})

it('runs ten minutes longer when it is extended', async () => {
    const { edit, timer, runOut } = await aSleepTimer()

    await edit(extendSleepTimer(timer))

    expect(await runOut()).toEqual([20])
})

it('is replaced by a new one for the same lights', async () => {
    const { edit, runOut } = await aSleepTimer()

    await edit(startSleepTimer(TARGET, { minutes: 30, fades: false }))

    expect(await runOut()).toEqual([30])
})

it('can be started again while it is being cancelled', async () => {
    const { edit, timer, runOut } = await aSleepTimer()

    await edit(
        deleteSchedule(timer.id),
        startSleepTimer(TARGET, { minutes: 30, fades: false }),
    )

    expect(await runOut()).toEqual([30])
})

it('leaves the list when it is switched off', async () => {
    const { edit, timer, list } = await aSleepTimer()

    await edit(switchSchedule(timer, false))

    expect(list()).toEqual([])
})

it('leaves the list once it is over, also while offline', async () => {
    const { phone, runOut, reopen, list } = await aSleepTimer()

    await runOut()
    phone.network.join('none')
    await reopen()

    expect(list()).toEqual([])
})

it('leaves nothing on the phone or the bridge', async () => {
    const { app, bridge, runOut, reopen, edit } = await aSleepTimer()

    await runOut()
    await reopen()
    await edit()

    expect(selectSchedules(app().state())).toEqual([])
    expect(heldBy(bridge)).toEqual(NOTHING_HELD)
})

it('holds its fade-out when it is extended halfway through it', async () => {
    const { app, bridge, clock, edit, closeApp, reopen } =
        await aScheduleHarness()
    await edit(startSleepTimer(TARGET, { minutes: 20, fades: true }))
    await closeApp()
    await clock.delay(15 * MINUTE)
    await reopen()

    await edit(
        ...selectSchedules(app().state())
            .filter((each) => each.kind === 'timer')
            .map(extendSleepTimer),
    )
    await closeApp()

    await clock.delay(4 * MINUTE)
    expect(bridge.light(FLOOR_LAMP)).toMatchObject({
        on: true,
        bri: HALF_FLOOR_LAMP_BRI,
    })
    await clock.delay(12 * MINUTE)
    expect(bridge.light(FLOOR_LAMP).on).toBe(false)
})

describe('on the widget', () => {
    const SLOT: WidgetSlot = {
        kind: 'sleepTimer',
        target: TARGET,
        minutes: 5,
        fades: false,
    }

    async function aWidget() {
        const harness = await aScheduleHarness()
        await harness.edit(saveEdit(widgetSlotsSaved([SLOT])))
        await harness.closeApp()
        harness.start('background')
        return harness
    }

    it('reaches the bridge with no screen', async () => {
        const { bridge, clock, phone, killApp } = await aWidget()

        await phone.widget.tap(slotKey(SLOT))
        killApp()
        await clock.delay(6 * MINUTE)

        expect(bridge.light(FLOOR_LAMP).on).toBe(false)
    })

    it('says so when the bridge refuses it', async () => {
        const { bridge, phone } = await aWidget()
        bridge.switches.refusing = true

        await phone.widget.tap(slotKey(SLOT))

        expect(phone.widget.shown()?.failure).toBe(
            'The bridge refused the change.',
        )
    })
})
