import { aPairedHarness } from '../../../test/harness'
import { switchLights } from './commands'

it('sends a tap before any screen hears of it', async () => {
    const { app } = await aPairedHarness()
    const sentCount = () =>
        app.dispatch((_dispatch, _getState, { bridge }) => bridge.sentCount())
    const countsWhenNotified: number[] = []
    app.runtime.store.subscribe(() => countsWhenNotified.push(sentCount()))

    await app.dispatch(switchLights('all', false))

    expect(countsWhenNotified[0]).toBe(1)
})
