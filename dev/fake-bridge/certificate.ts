import { createHash, X509Certificate } from 'node:crypto'
import { generate } from 'selfsigned'

export interface Certificate {
    key: string
    cert: string
    /** SHA-256, as lower-case hex. */
    fingerprint: string
}

/** Like a real bridge's: it names the bridge id, and no host. */
export async function createCertificate(
    bridgeId: string,
): Promise<Certificate> {
    const subject = [{ name: 'commonName', value: bridgeId.toLowerCase() }]
    const { private: key, cert } = await generate(subject, {
        keyType: 'ec',
        curve: 'P-256',
        algorithm: 'sha256',
        extensions: [{ name: 'basicConstraints', cA: false }],
    })
    const { raw } = new X509Certificate(cert)
    return {
        key,
        cert,
        fingerprint: createHash('sha256').update(raw).digest('hex'),
    }
}
