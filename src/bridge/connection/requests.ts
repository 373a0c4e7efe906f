import type { TransportReply } from '../../services/transport'
import type { BridgeRequest, Endpoint, HttpRequest } from '../http/exchange'
import { readReply } from '../v1/replies'
import { readV2Reply, v2Request } from '../v2/http'

/** API v1 takes the credential in the path, and API v2 in a header. */
export function withCredential(
    request: BridgeRequest,
    endpoint: Endpoint,
    credential: string,
): HttpRequest {
    return request.isV2
        ? v2Request(request, endpoint, credential)
        : { ...request, path: `/api/${credential}${request.path}` }
}

export function readReplyTo(
    request: BridgeRequest,
    reply: TransportReply,
): unknown {
    return request.isV2 ? readV2Reply(reply) : readReply(reply)
}

// A bridge shows its config to anyone, also to a phone that it has revoked.
export function needsCredential({ method, path }: BridgeRequest): boolean {
    return method !== 'GET' || path !== '/config'
}
