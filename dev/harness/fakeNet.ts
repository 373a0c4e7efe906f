import type { Clock } from '../../src/services/clock'
import type { Discovery } from '../../src/services/discovery'
import type { Network } from '../../src/services/network'
import type { Transport } from '../../src/services/transport'
import type { Device } from './devices'

/** A stream has no timeout of its own, but the system gives up connecting. */
const CONNECT_TIMEOUT_MS = 30_000

/** A made-up network. Nothing sent on it leaves this machine, and an address with no device is silent. */
export interface FakeNet {
    /** By host. The phone reaches these only on Wi-Fi, and its search tries just these. */
    wifi: Map<string, Device>
    /** By host. The phone reaches these on any network. */
    internet: Map<string, Device>
    transport: Transport
    discovery: Discovery
}

export function createFakeNet(network: Network, clock: Clock): FakeNet {
    const wifi = new Map<string, Device>()
    const internet = new Map<string, Device>()

    const request: Device = async (sent) => {
        const kind = await network.current()
        if (kind === 'none') return { outcome: 'failed' }

        const { hostname } = new URL(sent.url)
        const device =
            internet.get(hostname) ??
            (kind === 'wifi' ? wifi.get(hostname) : undefined)
        if (device) return device(sent)

        await clock.delay(sent.timeoutMs)
        return { outcome: 'timeout' }
    }

    return {
        wifi,
        internet,
        transport: {
            request,
            async stream(stream) {
                const { url, pin, headers } = stream
                await request({
                    url,
                    pin,
                    headers,
                    stream,
                    method: 'GET',
                    body: null,
                    timeoutMs: CONNECT_TIMEOUT_MS,
                })
            },
        },
        discovery: {
            candidates: () =>
                Promise.resolve(
                    [...wifi.keys()].map((host) => ({ host, port: null })),
                ),
        },
    }
}
