import type { Clock } from '../../src/services/clock'
import type {
    StreamRequest,
    TransportRequest,
    TransportResult,
} from '../../src/services/transport'
import type { FakeBridge } from '../fake-bridge/fakeBridge'
import { nodeRequest, nodeStream } from '../stand-ins/nodeTransport'

interface DeviceRequest extends TransportRequest {
    /** Set for a stream. Its result comes when it ends, and is ignored. */
    stream?: StreamRequest
}

/** Whatever answers at an address. */
export type Device = (request: DeviceRequest) => Promise<TransportResult>

/** A server on this machine, reached over real sockets whatever address the app asked for. */
export function loopbackDevice(port: number): Device {
    return async (request) => {
        const { protocol, pathname } = new URL(request.url)
        const url = `${protocol}//127.0.0.1:${String(port)}${pathname}`
        if (!request.stream) return nodeRequest({ ...request, url })

        await nodeStream({ ...request.stream, url })
        return { outcome: 'failed' }
    }
}

/** A fake bridge with no sockets, for a virtual clock. Its certificate is any text. */
export function inProcessDevice(
    bridge: FakeBridge,
    clock: Clock,
    certificate = `certificate-${bridge.id}`,
): Device {
    return async ({ url, method, body, headers, pin, timeoutMs, stream }) => {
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
            bridge.answer({ method, path, body, headers, secure }),
            timeUp,
        ])
        if (answer === 'reset') return { outcome: 'failed' }
        if (answer === 'silence')
            return timeUp.then(() => ({ outcome: 'timeout' }))
        if (stream) await answer.stream?.(stream)
        return {
            outcome: 'answered',
            status: answer.status,
            body: answer.body,
            fingerprint: secure ? certificate : null,
        }
    }
}
