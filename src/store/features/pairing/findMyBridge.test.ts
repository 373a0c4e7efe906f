import {
    aStrangerAt,
    HOME_ADDRESS,
    STRANGER_ID,
} from '../../../test/connection'
import { aPairedHarness } from '../../../test/harness'
import { requireBridge } from '../../core/connection/selectors'
import { followBridge } from './findMyBridge'
import { lookUpBridge } from './pairing'

it.each([
    ['otherBridge', false, 'both'],
    ['newCertificate', true, 'both'],
    ['notEncrypted', true, 'httpOnly'],
] as const)(
    'keeps the old address when a typed one gives %s',
    async (match, hasOurId, generation) => {
        const harness = await aPairedHarness()
        const { app, bridge } = harness
        const host = '192.0.2.37'
        aStrangerAt(harness, host, {
            generation,
            bridgeId: hasOurId ? bridge.id : STRANGER_ID,
        })

        const found = await app.dispatch(lookUpBridge({ host, port: null }))

        expect(await app.dispatch(followBridge(found))).toBe(match)
        expect(requireBridge(app.state()).address).toEqual(HOME_ADDRESS)
    },
)
