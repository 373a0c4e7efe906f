import { SECOND } from '../../../domain/time/time'
import { aPairedHarness } from '../../../test/harness'
import { selectSkewMs } from './calendar'
import { refreshBridgeResources } from './refresh'

it('does not take a late reply for a bridge whose clock is behind', async () => {
    const { app, bridge, clock } = await aPairedHarness()
    bridge.switches.latencyMs = 4 * SECOND

    const reading = app.dispatch(refreshBridgeResources())
    await clock.delay(SECOND)
    bridge.switches.latencyMs = 0
    await reading

    expect(selectSkewMs(app.state())).toBe(0)
})
