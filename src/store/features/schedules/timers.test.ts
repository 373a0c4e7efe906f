import { DAY, HOUR, MINUTE, SECOND } from '../../../domain/time/time'
import { FLOOR_LAMP, WARDROBE } from '../../../test/demoHome'
import { heldBy, NOTHING_HELD } from '../../../test/onBridge'
import {
    aScheduleHarness,
    aTimer,
    saveSunrise,
    SUNRISE,
} from '../../../test/schedules'
import { selectSchedules } from '../../core/userData/selectors'
import type { AppThunk } from '../../types'
import { retryFailedSchedules, startTimer, switchSchedule } from './manage'

function switchTimer(enabled: boolean): AppThunk {
    return async (dispatch, getState) => {
        for (const timer of selectSchedules(getState()))
            await dispatch(switchSchedule(timer, enabled))
    }
}

async function aRunningTimer(timer = aTimer()) {
    const harness = await aScheduleHarness()
    const startedAt = harness.clock.now()
    await harness.edit(saveSunrise(), startTimer(timer))

    /** Closes the app, and gives the seconds from the start to the first change of a light. */
    async function runOut() {
        await harness.closeApp()
        await harness.clock.delay(2 * DAY)
        const [change] = harness.bridge.lightChanges()
        return change ? Math.round((change.at - startedAt) / SECOND) : null
    }
    return { ...harness, startedAt, runOut }
}

it('fires after one minute with the app closed', async () => {
    const { runOut } = await aRunningTimer(aTimer({ durationSec: 60 }))

    expect(await runOut()).toBe(60)
})

it('runs a full 24 hours, less the second that a bridge cannot count', async () => {
    const { runOut } = await aRunningTimer(aTimer({ durationSec: 86_400 }))

    expect(await runOut()).toBe(86_399)
})

describe.each([60, 86_400])('after its %i seconds', (durationSec) => {
    it('is done', async () => {
        const { runOut, reopen, status } = await aRunningTimer(
            aTimer({ durationSec }),
        )

        await runOut()
        await reopen()

        expect(status()).toEqual({ kind: 'done' })
    })

    it('gives its slots back', async () => {
        const { bridge, runOut, reopen } = await aRunningTimer(
            aTimer({ durationSec }),
        )

        await runOut()
        await reopen()

        expect(heldBy(bridge)).toEqual(NOTHING_HELD)
    })
})

it('keeps its end across a restart of the app', async () => {
    const { clock, closeApp, reopen, firesAt, startedAt } =
        await aRunningTimer()
    await closeApp()

    await clock.delay(4 * MINUTE)
    await reopen()

    expect(firesAt()).toBe(startedAt + 10 * MINUTE)
})

it('is cancelled by switching it off', async () => {
    const { edit, runOut } = await aRunningTimer()

    await edit(switchTimer(false))

    expect(await runOut()).toBeNull()
})

it('starts afresh when it is switched off and on, also within seconds', async () => {
    const { clock, edit, runOut, startedAt } = await aRunningTimer()
    await clock.delay(startedAt + 20 * SECOND - clock.now())

    await edit(switchTimer(false), switchTimer(true))

    expect(await runOut()).toBe(620)
})

it('can be started again after it fired', async () => {
    const { bridge, clock, edit, closeApp, runOut, reopen } =
        await aRunningTimer()
    await runOut()
    await reopen()
    bridge.setLight(FLOOR_LAMP, { on: true })

    await edit(switchTimer(true))
    await closeApp()
    await clock.delay(HOUR)

    expect(bridge.light(FLOOR_LAMP).on).toBe(false)
})

it('keeps its end when its preset is edited', async () => {
    const { bridge, clock, edit, runOut } = await aRunningTimer(
        aTimer({ action: SUNRISE }),
    )
    await clock.delay(MINUTE)

    await edit(saveSunrise({ [WARDROBE]: { on: true, bri: 90 } }))

    expect(await runOut()).toBe(600)
    expect(bridge.light(WARDROBE).bri).toBe(90)
})

it('keeps its end when it reaches the bridge only at a retry', async () => {
    const { bridge, clock, edit, closeApp } = await aScheduleHarness()
    bridge.switches.refusing = true
    await edit(startTimer(aTimer({ durationSec: 120 })))
    await clock.delay(MINUTE)
    bridge.switches.refusing = false

    await edit(retryFailedSchedules())
    await closeApp()
    await clock.delay(MINUTE + SECOND)

    expect(bridge.light(FLOOR_LAMP).on).toBe(false)
})
