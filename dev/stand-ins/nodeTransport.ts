import { Buffer } from 'node:buffer'
import { createHash } from 'node:crypto'
import http from 'node:http'
import https from 'node:https'
import { clearTimeout, setTimeout } from 'node:timers'
import { TLSSocket } from 'node:tls'
import type {
    StreamRequest,
    TransportFailure,
    TransportRequest,
    TransportResult,
} from '../../src/services/transport'

const LARGEST_REPLY_BYTES = 4 * 1024 * 1024

const FAILURES: Record<string, TransportFailure> = {
    ECONNREFUSED: 'refused',
    ERR_SSL_WRONG_VERSION_NUMBER: 'notTls',
    ERR_SSL_PACKET_LENGTH_TOO_LONG: 'notTls',
    ETIMEDOUT: 'timeout',
}

// No authority vouches for a bridge's certificate, so the pin is checked in its
// place. Sessions are not resumed, since a resumed one shows no certificate.
const pinningAgent = new https.Agent({
    rejectUnauthorized: false,
    maxCachedSessions: 0,
})

class WrongCertificate extends Error {}

function open({
    url,
    method,
    body,
    pin,
    headers: given,
}: TransportRequest): http.ClientRequest {
    const headers =
        body === null
            ? given
            : {
                  ...given,
                  'Content-Type': 'application/json',
                  'Content-Length': Buffer.byteLength(body),
              }
    if (url.startsWith('https:')) {
        return https.request(url, { method, headers, agent: pinningAgent })
    }
    if (pin !== null) throw new Error('Plain HTTP cannot honour a pin')
    return http.request(url, { method, headers, agent: false })
}

/** Nothing is written before `end`, which waits for the certificate. */
function send(
    outgoing: http.ClientRequest,
    { body, pin }: TransportRequest,
): Promise<{ response: http.IncomingMessage; fingerprint: string | null }> {
    return new Promise((resolve, reject) => {
        let fingerprint: string | null = null
        outgoing.on('error', reject)
        outgoing.on('response', (response) => {
            resolve({ response, fingerprint })
        })
        outgoing.on('socket', (socket) => {
            if (!(socket instanceof TLSSocket)) {
                outgoing.end(body)
                return
            }
            socket.once('secureConnect', () => {
                const { raw } = socket.getPeerCertificate()
                fingerprint = createHash('sha256').update(raw).digest('hex')
                if (pin === null || pin === fingerprint) outgoing.end(body)
                else reject(new WrongCertificate())
            })
        })
    })
}

async function readBody(response: AsyncIterable<Buffer>): Promise<string> {
    const chunks: Buffer[] = []
    let size = 0
    for await (const chunk of response) {
        size += chunk.length
        if (size > LARGEST_REPLY_BYTES) throw new Error('Oversized reply')
        chunks.push(chunk)
    }
    return Buffer.concat(chunks).toString()
}

async function exchange(
    outgoing: http.ClientRequest,
    request: TransportRequest,
): Promise<TransportResult> {
    const { response, fingerprint } = await send(outgoing, request)
    const status = response.statusCode ?? 0
    const body = await readBody(response)
    return { outcome: 'answered', status, body, fingerprint }
}

function failureOf(error: unknown): TransportFailure {
    if (error instanceof WrongCertificate) return 'wrongCertificate'
    const { code = '' } = error as NodeJS.ErrnoException
    return FAILURES[code] ?? 'failed'
}

/** The transport's `request`, on Node's sockets. */
export async function nodeRequest(
    request: TransportRequest,
): Promise<TransportResult> {
    let outgoing: http.ClientRequest | undefined
    let timer: NodeJS.Timeout | undefined
    const timeout = new Promise<TransportResult>((resolve) => {
        timer = setTimeout(() => {
            resolve({ outcome: 'timeout' })
        }, request.timeoutMs)
    })
    try {
        outgoing = open(request)
        return await Promise.race([exchange(outgoing, request), timeout])
    } catch (error) {
        return { outcome: failureOf(error) }
    } finally {
        clearTimeout(timer)
        outgoing?.destroy()
    }
}

/** The transport's `stream`, on Node's sockets. */
export async function nodeStream({
    onText,
    signal,
    ...target
}: StreamRequest): Promise<void> {
    const request: TransportRequest = {
        ...target,
        method: 'GET',
        body: null,
        timeoutMs: 0,
    }
    let outgoing: http.ClientRequest | undefined
    signal.addEventListener('abort', () => outgoing?.destroy())
    try {
        signal.throwIfAborted()
        outgoing = open(request)
        const { response } = await send(outgoing, request)
        if (response.statusCode !== 200) return
        for await (const text of response.setEncoding('utf8')) {
            if (!signal.aborted) onText(text as string)
        }
    } catch {
        // A stream ends in the same way, whatever the reason.
    } finally {
        outgoing?.destroy()
    }
}
