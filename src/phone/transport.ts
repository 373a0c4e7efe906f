import { BridgeTransport } from '../../modules/bridge-transport'
import type { Transport } from '../services/transport'

export const transport: Transport = {
    request: async ({ url, method, body, timeoutMs, pin }) => {
        if (timeoutMs <= 0) return { outcome: 'timeout' }
        try {
            const result = await BridgeTransport.request(
                url,
                method,
                body,
                Math.ceil(timeoutMs),
                pin,
            )
            return result.outcome === 'answered'
                ? { ...result, fingerprint: result.fingerprint ?? null }
                : result
        } catch {
            // A native error can quote the URL, which holds the credential.
            return { outcome: 'failed' }
        }
    },
}
