import type {
    Transport,
    TransportRequest,
    TransportResult,
} from '../../src/services/transport'

// A browser cannot pin a certificate, so to the app every HTTPS port is closed.
async function request({
    url,
    method,
    body,
    timeoutMs,
}: TransportRequest): Promise<TransportResult> {
    if (url.startsWith('https:')) return { outcome: 'refused' }

    const signal = AbortSignal.timeout(timeoutMs)
    try {
        const response = await fetch(url, {
            method,
            body,
            signal,
            redirect: 'manual',
            cache: 'no-store',
        })
        return {
            outcome: 'answered',
            status: response.status,
            body: await response.text(),
            fingerprint: null,
        }
    } catch {
        return { outcome: signal.aborted ? 'timeout' : 'failed' }
    }
}

export const browserTransport: Transport = {
    request,
}
