import { lightTarget } from '../../../domain/lights/target'
import { MINUTE, SECOND } from '../../../domain/time/time'
import { anAlarm } from '../../../test/builders'
import {
    FLOOR_LAMP,
    HALF_FLOOR_LAMP_BRI,
    WARDROBE,
} from '../../../test/demoHome'
import { aScheduleHarness, atTime } from '../../../test/schedules'
import { PING_MS } from '../../core/home/listeners'
import { switchLights } from '../../core/lights/commands'
import { stopFade } from './exceptions'
import { selectHomeWithFadeOuts } from './fadeOutsSlice'
import { saveSchedule } from './manage'

const SWITCH_OFF = switchLights(lightTarget(FLOOR_LAMP), false)

/** All lights fade out from 23:20 to 23:30, and the app is opened at this time. */
async function openedAt(time: string, hasV2 = true) {
    const harness = await aScheduleHarness({ hasV2 })
    await harness.edit(
        saveSchedule(anAlarm({ ...atTime('23:30'), fadeMin: 10 })),
    )
    await harness.closeApp()
    await harness.waitUntil(`2027-01-12T${time}+01:00`)
    await harness.reopen()
    return {
        ...harness,
        shown: (id = FLOOR_LAMP) =>
            selectHomeWithFadeOuts(harness.app().state()).lights[id]?.state,
    }
}

it.each([true, false])(
    'still shows a light as on when its fade-out begins (API v2: %s)',
    async (hasV2) => {
        const { waitUntil, shown } = await openedAt('23:19:50', hasV2)

        await waitUntil('2027-01-12T23:20:03+01:00')

        expect(shown()?.on).toBe(true)
    },
)

it('shows half the brightness halfway', async () => {
    const { shown } = await openedAt('23:25')

    expect(shown()).toMatchObject({ on: true, bri: HALF_FLOOR_LAMP_BRI })
})

it('shows a light that was off before as off', async () => {
    const { shown } = await openedAt('23:25')

    expect(shown(WARDROBE)?.on).toBe(false)
})

it('shows the light as off once the fade is over', async () => {
    const { clock, shown } = await openedAt('23:29:50')

    await clock.delay(10 * SECOND + PING_MS)

    expect(shown()?.on).toBe(false)
})

it('shows a light as off that the owner switches off on the way', async () => {
    const { clock, edit, shown } = await openedAt('23:25')

    await edit(SWITCH_OFF)
    await clock.delay(2 * PING_MS)

    expect(shown()?.on).toBe(false)
})

it('does not light that one again when the fade is stopped', async () => {
    const { bridge, clock, edit } = await openedAt('23:25')

    await edit(SWITCH_OFF, stopFade('alarm'))
    await clock.delay(PING_MS)

    expect(bridge.light(FLOOR_LAMP).on).toBe(false)
})

it('does not show yesterday’s lights if the bridge has missed today’s fade', async () => {
    const { bridge, clock, closeApp, waitUntil, reopen, shown } =
        await openedAt('23:25')
    await closeApp()
    await waitUntil('2027-01-13T23:19:58+01:00')

    bridge.restart()
    await clock.delay(5 * MINUTE)
    await reopen()

    expect(shown()?.on).toBe(false)
})
