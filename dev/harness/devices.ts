import type { Clock } from '../../src/services/clock'
import type {
    TransportRequest,
    TransportResult,
} from '../../src/services/transport'
import type { FakeBridge } from '../fake-bridge/fakeBridge'
import { nodeRequest } from '../stand-ins/nodeTransport'

/** Whatever answers at an address. */
export type Device = (request: TransportRequest) => Promise<TransportResult>

/** A server on this machine, reached over real sockets whatever address the app asked for. */
export function loopbackDevice(port: number): Device {
    return (request) => {
        const { protocol, pathname } = new URL(request.url)
        return nodeRequest({
            ...request,
            url: `${protocol}//127.0.0.1:${String(port)}${pathname}`,
        })
    }
}

/** A fake bridge with no sockets, for a virtual clock. Its certificate is any text. */
export function inProcessDevice(
    bridge: FakeBridge,
    clock: Clock,
    certificate = `certificate-${bridge.id}`,
): Device {
    return async ({ url, method, body, pin, timeoutMs }) => {
        const { protocol, pathname: path } = new URL(url)
        const secure = protocol === 'https:'
        if (secure && !bridge.switches.unreachable) {
            if (bridge.switches.generation === 'httpOnly')
                return { outcome: 'refused' }
            if (pin !== null && pin !== certificate)
                return { outcome: 'wrongCertificate' }
        }

        const timeUp = clock.delay(timeoutMs).then(() => 'silence' as const)
        const answer = await Promise.race([
            bridge.answer({ method, path, body, secure }),
            timeUp,
        ])
        if (answer === 'reset') return { outcome: 'failed' }
        if (answer === 'silence')
            return timeUp.then(() => ({ outcome: 'timeout' }))
        return {
            outcome: 'answered',
            status: answer.status,
            body: answer.body,
            fingerprint: secure ? certificate : null,
        }
    }
}
