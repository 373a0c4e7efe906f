import { noop } from 'es-toolkit'
import { BridgeTransport } from '../../modules/bridge-transport'
import type {
    StreamRequest,
    Transport,
    TransportRequest,
    TransportResult,
} from '../services/transport'

// No native error leaves this file: it can quote the URL or a header, which hold the credential.

async function request({
    url,
    method,
    body,
    timeoutMs,
    pin,
    headers = {},
}: TransportRequest): Promise<TransportResult> {
    if (timeoutMs <= 0) return { outcome: 'timeout' }
    try {
        const result = await BridgeTransport.request(
            url,
            method,
            body,
            Math.ceil(timeoutMs),
            pin,
            headers,
        )
        return result.outcome === 'answered'
            ? { ...result, fingerprint: result.fingerprint ?? null }
            : result
    } catch {
        return { outcome: 'failed' }
    }
}

let streamCount = 0

async function stream({
    url,
    pin,
    headers,
    onText,
    signal,
}: StreamRequest): Promise<void> {
    if (signal.aborted) return

    streamCount += 1
    const id = streamCount
    const opening = BridgeTransport.openStream(id, url, pin, headers)
    await new Promise<void>((resolve) => {
        const subscription = BridgeTransport.addListener(
            'onStream',
            (event) => {
                if (event.id !== id) return
                if (typeof event.text === 'string') onText(event.text)
                else end()
            },
        )
        function end(): void {
            subscription.remove()
            resolve()
        }
        signal.addEventListener('abort', end)
        opening.catch(end)
    })
    // On iOS, native calls can overtake each other.
    await opening.then(() => BridgeTransport.closeStream(id)).catch(noop)
}

export const transport: Transport = { request, stream }
