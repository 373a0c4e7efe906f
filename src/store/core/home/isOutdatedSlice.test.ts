import { HOUR, SECOND } from '../../../domain/time/time'
import { keepFailing } from '../../../test/connection'
import { aPairedHarness, requestTo } from '../../../test/harness'
import { selectIsOutdated } from './selectors'

const readsLights = requestTo('GET', '/lights')

it.each(['http503', 'html', 'lostRequest', 'refusal'] as const)(
    'marks the lights as outdated when reading them keeps failing (%s)',
    async (fault) => {
        const { app, bridge, clock } = await aPairedHarness({ hasV2: false })
        keepFailing(bridge, fault, readsLights)

        await clock.delay(16 * SECOND)

        expect(selectIsOutdated(app.state())).toBe(true)
    },
)

it('takes the mark away with the next reading', async () => {
    const { app, bridge, clock } = await aPairedHarness({ hasV2: false })
    keepFailing(bridge, 'http503', readsLights)
    await clock.delay(25 * SECOND)

    bridge.clearFaults()
    await clock.delay(3 * SECOND)

    expect(selectIsOutdated(app.state())).toBe(false)
})

it('does not count time in the background', async () => {
    const { app, phone, clock } = await aPairedHarness()

    phone.lifecycle.setForeground(false)
    await clock.delay(HOUR)

    expect(selectIsOutdated(app.state())).toBe(false)
})

it('adds no mark to Offline', async () => {
    const { app, phone, clock } = await aPairedHarness()

    phone.network.join('none')
    await clock.delay(25 * SECOND)

    expect(selectIsOutdated(app.state())).toBe(false)
})
