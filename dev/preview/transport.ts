import { noop } from 'es-toolkit'
import type {
    StreamRequest,
    Transport,
    TransportRequest,
    TransportResult,
} from '../../src/services/transport'

// A browser cannot pin a certificate. So what the app sends over HTTPS travels as HTTP,
// with a header that makes the fake bridge treat it as encrypted.

const FINGERPRINT = '0'.repeat(64)
/** The fake bridge's answer to that header while it has no HTTPS. */
const NO_TLS_STATUS = 204

const isSecure = (url: string): boolean => url.startsWith('https:')

function send(
    url: string,
    headers: TransportRequest['headers'],
    options: RequestInit,
): Promise<Response> {
    return fetch(url.replace(/^https:/, 'http:'), {
        ...options,
        headers: {
            ...headers,
            ...(isSecure(url) && { 'X-Forwarded-Proto': 'https' }),
        },
        redirect: 'manual',
        cache: 'no-store',
    })
}

async function request({
    url,
    method,
    body,
    headers,
    timeoutMs,
}: TransportRequest): Promise<TransportResult> {
    const signal = AbortSignal.timeout(timeoutMs)
    try {
        const response = await send(url, headers, { method, body, signal })
        if (response.status === NO_TLS_STATUS) return { outcome: 'notTls' }
        return {
            outcome: 'answered',
            status: response.status,
            body: await response.text(),
            fingerprint: isSecure(url) ? FINGERPRINT : null,
        }
    } catch {
        return { outcome: signal.aborted ? 'timeout' : 'failed' }
    }
}

async function readStream({
    url,
    headers,
    onText,
    signal,
}: StreamRequest): Promise<void> {
    const { status, body } = await send(url, headers, { signal })
    if (status !== 200) return
    await body
        ?.pipeThrough(new TextDecoderStream())
        .pipeTo(new WritableStream({ write: onText }), { signal })
}

export const browserTransport: Transport = {
    request,
    stream: (stream) => readStream(stream).catch(noop),
}
