import type { Xy } from '../../../domain/lights/light'
import { SECOND } from '../../../domain/time/time'
import { BALCONY, demoState } from '../../../test/demoHome'
import { aPairedHarness } from '../../../test/harness'
import { writesV2 } from '../../../test/v2'
import { selectV2Light } from '../v2/selectors'
import { setGradient } from './gradients'

describe('a gradient', () => {
    const endingIn = (x: number): Xy[] => [
        [0.6, 0.32],
        [x, 0.3],
    ]

    it('switches its light on', async () => {
        const { app, bridge, clock } = await aPairedHarness()

        await app.dispatch(setGradient(BALCONY, endingIn(0.2)))
        await clock.delay(5 * SECOND)

        expect(bridge.light(BALCONY)).toMatchObject({
            on: true,
            bri: demoState(BALCONY).bri,
        })
    })

    it('shows once the bridge has told of it', async () => {
        const { app, clock } = await aPairedHarness()

        await app.dispatch(setGradient(BALCONY, endingIn(0.2)))
        await clock.delay(5 * SECOND)

        expect(selectV2Light(app.state(), BALCONY)?.gradient).toEqual(
            endingIn(0.2),
        )
    })

    it('skips the steps of a drag that a slow bridge has no time for', async () => {
        const { app, bridge, clock } = await aPairedHarness()
        bridge.switches.slow = true

        for (const x of [0.2, 0.25, 0.3, 0.35, 0.4]) {
            void app.dispatch(setGradient(BALCONY, endingIn(x)))
            await clock.delay(150)
        }
        await clock.delay(5 * SECOND)

        expect(bridge.requests.filter(writesV2)).toHaveLength(2)
        expect(bridge.v2().gradients[BALCONY]).toEqual(endingIn(0.4))
    })
})
