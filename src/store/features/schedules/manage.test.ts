import { BERLIN } from '../../../test/builders'
import { keepFailing } from '../../../test/connection'
import { aPairedHarness, requestTo } from '../../../test/harness'
import { giveBridgeLocation, giveBridgeZone } from './manage'

it.each([
    ['time zone', giveBridgeZone()],
    ['location', giveBridgeLocation(BERLIN)],
])(
    'reports no failure when only the reading after a new %s fails',
    async (_, write) => {
        const { app, bridge } = await aPairedHarness()
        keepFailing(bridge, 'http503', requestTo('GET', '/sensors'))

        await expect(app.dispatch(write)).resolves.toBeUndefined()
    },
)
