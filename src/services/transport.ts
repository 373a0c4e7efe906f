export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'DELETE'

export interface TransportRequest {
    url: string
    method: HttpMethod
    body: string | null
    headers?: Record<string, string>
    /** Covers the whole exchange, from name look-up to the last byte. */
    timeoutMs: number
    /**
     * SHA-256 of the only certificate to accept, as lower-case hex. With null
     * any is accepted, so an HTTPS request must then carry no credential.
     */
    pin: string | null
}

export type TransportFailure =
    /** The port is closed. */
    | 'refused'
    /** The port answered the handshake with something other than TLS. */
    | 'notTls'
    /** The certificate is not the pinned one. Nothing was sent. */
    | 'wrongCertificate'
    | 'timeout'
    /** Anything else: no network, an unknown name, a reset, an oversized reply. */
    | 'failed'

export interface TransportReply {
    outcome: 'answered'
    status: number
    body: string
    /** SHA-256 of the certificate seen; null over plain HTTP. */
    fingerprint: string | null
}

export type TransportResult = TransportReply | { outcome: TransportFailure }

export interface StreamRequest {
    url: string
    headers: Record<string, string>
    pin: string
    /** Gets the body of a 200 reply, in pieces of any length that split no character. */
    onText: (text: string) => void
    /** Closes the stream. No text is passed on afterwards. */
    signal: AbortSignal
}

export interface Transport {
    /** One exchange with no redirect, cache, cookie or retry. Never rejects. */
    request: (request: TransportRequest) => Promise<TransportResult>
    /** A GET with no timeout. Resolves when it ends, for whatever reason. Never rejects. */
    stream: (request: StreamRequest) => Promise<void>
}
