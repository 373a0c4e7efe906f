import type { Address } from '../../domain/connection/address'
import { probe, type Probe, type ProbeServices } from '../v1/probe'

const HTTP_PORT = 80

/**
 * Probes over HTTPS, and over HTTP only where the port plainly has no TLS. A
 * timeout does not count: anyone on the path could cause one.
 */
export async function identify(
    services: ProbeServices,
    { host, port }: Address,
    timeoutMs: number,
): Promise<Probe> {
    // A typed port 80 is ignored. It never has TLS, so the bridge's port 443 would go untried.
    const address = { host, port: port === HTTP_PORT ? null : port }
    const endpoint = { address, pin: null, timeoutMs }
    const secure = await probe(services, { ...endpoint, secure: true })
    const hasNoTls = secure.outcome === 'refused' || secure.outcome === 'notTls'
    return hasNoTls ? probe(services, { ...endpoint, secure: false }) : secure
}
