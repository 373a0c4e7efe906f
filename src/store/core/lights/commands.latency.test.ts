import { GAP_MS } from '../../../bridge/commands/command'
import { sentCommands } from '../../../test/commands'
import { BEDSIDE, WARDROBE } from '../../../test/demoHome'
import { aPairedHarness } from '../../../test/harness'
import { adjustLights, switchLights } from './commands'

it('sends a tap before any screen hears of it', async () => {
    const { app } = await aPairedHarness()
    const sentCount = () =>
        app.dispatch((_dispatch, _getState, { bridge }) => bridge.sentCount())
    const countsWhenNotified: number[] = []
    app.runtime.store.subscribe(() => countsWhenNotified.push(sentCount()))

    await app.dispatch(switchLights('all', false))

    expect(countsWhenNotified[0]).toBe(1)
})

it('sends each light the newest value of a drag', async () => {
    const { app, bridge, clock } = await aPairedHarness()
    const target = { lightIds: [BEDSIDE, WARDROBE], groupIds: [] }

    const first = app.dispatch(adjustLights(target, { bri: 100 }))
    await clock.delay(GAP_MS.write / 2)
    await Promise.all([first, app.dispatch(adjustLights(target, { bri: 50 }))])

    expect(sentCommands(bridge)).toMatchObject([
        { body: { bri: 100 } },
        { body: { bri: 50 } },
        { body: { bri: 50 } },
    ])
})
