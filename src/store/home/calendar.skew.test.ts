import { SECOND } from '../../domain/time'
import { aPairedWorld } from '../../test/world'
import { selectSkewMs } from './calendar'
import { refreshHoldings } from './refresh'

it('does not take a late reply for a bridge whose clock is behind', async () => {
    const { app, bridge, clock } = await aPairedWorld()
    bridge.switches.latencyMs = 4 * SECOND

    const reading = app.dispatch(refreshHoldings())
    await clock.delay(SECOND)
    bridge.switches.latencyMs = 0
    await reading

    expect(selectSkewMs(app.state())).toBe(0)
})
