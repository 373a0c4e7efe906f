import { range } from 'es-toolkit'
import { FLOOR_LAMP } from '../../../test/demoHome'
import { aPairedHarness } from '../../../test/harness'
import { POLL_MS } from '../home/listeners'
import { selectLight } from '../home/selectors'

// redux-persist has a timer of its own, which the virtual clock does not move.
beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

it.each([true, false])(
    'stores nothing between syncs for a light that keeps changing (API v2: %s)',
    async (hasV2) => {
        const { bridge, clock, phone } = await aPairedHarness({ hasV2 })
        const writes = phone.storage.writeCount()

        for (const bri of range(10, 200, 10)) {
            bridge.setLight(FLOOR_LAMP, { bri })
            await clock.delay(POLL_MS)
            jest.advanceTimersByTime(POLL_MS)
        }

        expect(phone.storage.writeCount()).toBe(writes)
    },
)

it('shows the last state of a light after the app was left', async () => {
    const { bridge, clock, closeApp, launch, phone } = await aPairedHarness()
    bridge.setLight(FLOOR_LAMP, { on: false })
    await clock.delay(POLL_MS)
    jest.advanceTimersByTime(POLL_MS)

    await closeApp()
    phone.network.join('none')

    expect(selectLight((await launch()).state(), FLOOR_LAMP)?.state.on).toBe(
        false,
    )
})
