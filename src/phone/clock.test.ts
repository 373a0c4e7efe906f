import { BridgeTransport } from '../../modules/bridge-transport'
import { clock } from './clock'

jest.mock('../../modules/bridge-transport', () => ({
    BridgeTransport: { delay: jest.fn() },
}))

it.each([
    [99.2, 100],
    [-5, 0],
])('waits for %d ms as %d whole ones', async (asked, waited) => {
    await clock.delay(asked)

    expect(BridgeTransport.delay).toHaveBeenLastCalledWith(waited)
})
