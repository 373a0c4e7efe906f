import { inProcessDevice } from '../../../../dev/harness/devices'
import { BRIDGE_HOST } from '../../../../dev/harness/harness'
import { SECOND } from '../../../domain/time/time'
import { credentialOf, HOME_ADDRESS } from '../../../test/connection'
import {
    aPairedHarness,
    aHarness,
    type TestHarnessOptions,
} from '../../../test/harness'
import { lookUpBridge, pairBridge } from './pairing'
import { selectBridge, selectIsPaired } from '../../core/connection/selectors'

async function aWaitForTheButton(options?: TestHarnessOptions) {
    const harness = aHarness(options)
    const app = await harness.launch()
    const found = await app.dispatch(lookUpBridge(HOME_ADDRESS))
    const step = new AbortController()
    const pairing = app.dispatch(pairBridge(found, step.signal))
    return { ...harness, app, step, pairing }
}

describe('the link button', () => {
    it('is polled every 2 seconds for 30 seconds', async () => {
        const { bridge, clock, pairing } = await aWaitForTheButton()
        const start = clock.now()

        await expect(pairing).rejects.toThrow('linkButton')

        const polls = bridge.requests.filter(({ method }) => method === 'POST')
        expect(polls.map(({ at }) => (at - start) / SECOND)).toEqual([
            0, 2, 4, 6, 8, 10, 12, 14, 16, 18, 20, 22, 24, 26, 28, 30,
        ])
    })

    it('counts when it is pressed in the last second', async () => {
        const { app, bridge, clock, pairing } = await aWaitForTheButton()

        await clock.delay(29.5 * SECOND)
        bridge.pressLinkButton()
        await pairing

        expect(selectIsPaired(app.state())).toBe(true)
    })

    it.each(['lostRequest', 'http503', 'html'] as const)(
        'is still awaited after the fault %s',
        async (fault) => {
            const { app, bridge, clock, pairing } = await aWaitForTheButton()
            bridge.failNext(fault)

            await clock.delay(5 * SECOND)
            bridge.pressLinkButton()
            await pairing

            expect(selectIsPaired(app.state())).toBe(true)
        },
    )

    it('is no longer polled after a cancel', async () => {
        const { bridge, clock, step } = await aWaitForTheButton()
        await clock.delay(SECOND)
        const asked = bridge.requests.length

        step.abort()
        await clock.delay(30 * SECOND)

        expect(bridge.requests).toHaveLength(asked)
    })

    it('pairs nothing when the credential arrives after a cancel', async () => {
        const { app, bridge, clock, step, pairing } = await aWaitForTheButton()
        await clock.delay(SECOND)
        bridge.switches.slow = true
        bridge.pressLinkButton()

        await clock.delay(2 * SECOND)
        step.abort()
        await pairing

        expect(selectIsPaired(app.state())).toBe(false)
    })
})

describe('encryption', () => {
    it.each([
        ['403', false],
        ['301', true],
    ])('pairs over HTTPS where HTTP answers %s', async (_, redirectsHttp) => {
        const { bridge, pair } = aHarness({ generation: 'httpBlocked' })
        bridge.switches.redirectsHttp = redirectsHttp

        const app = await pair()

        expect(app.state().status).toBe('local')
    })

    it('uses only HTTPS where the bridge serves both', async () => {
        const { bridge } = await aPairedHarness({ generation: 'both' })

        expect(bridge.requests.filter(({ secure }) => !secure)).toEqual([])
    })

    it('pairs over HTTP where port 443 is closed', async () => {
        const { app } = await aPairedHarness({
            generation: 'httpOnly',
            apiVersion: '1.16.0',
        })

        expect(app.state().status).toBe('local')
        expect(selectBridge(app.state())?.pin).toBeNull()
    })

    it.each(['lostRequest', 'reset'] as const)(
        'does not try HTTP after HTTPS met the fault %s',
        async (fault) => {
            const { bridge, launch } = aHarness({ generation: 'both' })
            const app = await launch()
            bridge.failNext(fault)

            const lookUp = app.dispatch(lookUpBridge(HOME_ADDRESS))

            await expect(lookUp).rejects.toThrow('noAnswer')
        },
    )

    it('is kept for an address that was typed with port 80', async () => {
        const { bridge, clock, net, launch } = aHarness({ generation: 'both' })
        const device = inProcessDevice(bridge, clock, 'certificate')
        net.wifi.set(BRIDGE_HOST, (request) =>
            request.url.startsWith(`https://${BRIDGE_HOST}:80/`)
                ? Promise.resolve({ outcome: 'notTls' })
                : device(request),
        )
        const app = await launch()

        const found = await app.dispatch(
            lookUpBridge({ host: BRIDGE_HOST, port: 80 }),
        )

        expect(found.pin).toBe('certificate')
    })
})

describe('the result', () => {
    it('tells a web page from a bridge', async () => {
        const { bridge, launch } = aHarness()
        const app = await launch()
        bridge.failNext('html')

        const lookUp = app.dispatch(lookUpBridge(HOME_ADDRESS))

        await expect(lookUp).rejects.toThrow('notABridge')
    })

    it('outlives an app that is ended right after pairing', async () => {
        const { bridge, pairing, launch } = await aWaitForTheButton()
        bridge.pressLinkButton()
        await pairing

        const app = await launch()

        expect(selectIsPaired(app.state())).toBe(true)
    })

    it('holds the credential in secure storage only', async () => {
        const harness = await aPairedHarness()

        const elsewhere = [harness.app.state(), ...harness.phone.storage.items]

        expect(JSON.stringify(elsewhere)).not.toContain(credentialOf(harness))
    })

    it('is no pairing when the credential cannot be stored', async () => {
        const { app, bridge, phone, pairing } = await aWaitForTheButton()
        phone.secrets.setLocked(true)
        bridge.pressLinkButton()

        await expect(pairing).rejects.toThrow('secretsLocked')
        expect(selectIsPaired(app.state())).toBe(false)
    })
})
