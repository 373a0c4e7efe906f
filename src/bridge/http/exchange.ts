import { formatAddress, type Address } from '../../domain/connection/address'
import type {
    HttpMethod,
    Transport,
    TransportResult,
} from '../../services/transport'

export interface Endpoint {
    address: Address
    secure: boolean
    pin: string | null
    timeoutMs: number
}

export interface BridgeRequest {
    method: HttpMethod
    path: string
    body?: object
    /** Without it, the request is for API v1. */
    isV2?: boolean
}

export interface HttpRequest extends BridgeRequest {
    headers?: Record<string, string>
}

export function originOf({ address, secure }: Endpoint): string {
    return `${secure ? 'https' : 'http'}://${formatAddress(address)}`
}

export function exchange(
    transport: Transport,
    endpoint: Endpoint,
    request: HttpRequest,
): Promise<TransportResult> {
    return transport.request({
        url: originOf(endpoint) + request.path,
        method: request.method,
        body: request.body === undefined ? null : JSON.stringify(request.body),
        headers: request.headers,
        timeoutMs: endpoint.timeoutMs,
        pin: endpoint.pin,
    })
}
