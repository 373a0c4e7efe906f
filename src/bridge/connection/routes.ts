import type {
    Bridge,
    FoundBridge,
    RemoteAccess,
    RouteKind,
} from '../../domain/connection/bridge'
import { lacksPlainConsent } from '../../domain/connection/remoteAccess'
import type { Services } from '../../services/services'
import type { Transport } from '../../services/transport'
import type { Endpoint } from '../http/exchange'
import { isBridge, probe } from '../v1/probe'

const LOCAL_TIMEOUT_MS = 2000
const REMOTE_TIMEOUT_MS = 8000

export interface Route extends Endpoint {
    kind: RouteKind
}

export type NoRoute = 'offline' | 'newCertificate'

export function localRoute({ address, pin }: FoundBridge): Route {
    return {
        kind: 'local',
        address,
        pin,
        secure: pin !== null,
        timeoutMs: LOCAL_TIMEOUT_MS,
    }
}

export function remoteRoute(
    { pin }: FoundBridge,
    { address, plain }: RemoteAccess,
): Route {
    return {
        kind: 'remote',
        address,
        pin: plain ? null : pin,
        secure: !plain,
        timeoutMs: REMOTE_TIMEOUT_MS,
    }
}

/** The routes that may carry the credential, in the order in which they are tried. */
export function routesOf(bridge: Bridge): Route[] {
    const { remote } = bridge
    const hasRemote = remote !== null && !lacksPlainConsent(bridge)
    return hasRemote
        ? [localRoute(bridge), remoteRoute(bridge, remote)]
        : [localRoute(bridge)]
}

export async function chooseRoute(
    { transport, network }: Pick<Services, 'transport' | 'network'>,
    bridge: Bridge,
): Promise<Route | NoRoute> {
    const routes = routesOf(bridge)
    // Off Wi-Fi, only a VPN reaches the local address, so both routes are tried at once.
    const rounds =
        (await network.current()) === 'wifi'
            ? routes.map((route) => [route])
            : [routes]

    let failure: NoRoute = 'offline'
    for (const round of rounds) {
        const result = await firstRoute(
            round.map((route) => confirmRoute(transport, route, bridge.id)),
        )
        if (isRoute(result)) return result
        if (result === 'newCertificate') failure = result
    }
    return failure
}

/** The route itself if our bridge answers on it. No credential is sent. */
export async function confirmRoute(
    transport: Transport,
    route: Route,
    bridgeId: string,
): Promise<Route | NoRoute> {
    const answer = await probe(transport, route)
    if (isBridge(answer, bridgeId)) return route

    // An update can give a bridge its first certificate, and block its HTTP.
    const mayBlockHttp =
        route.kind === 'local' &&
        !route.secure &&
        answer.outcome === 'notABridge'
    if (answer.outcome !== 'wrongCertificate' && !mayBlockHttp) return 'offline'

    const unpinned = await probe(transport, {
        ...route,
        secure: true,
        pin: null,
    })
    return isBridge(unpinned, bridgeId) ? 'newCertificate' : 'offline'
}

export function isRoute(result: Route | NoRoute): result is Route {
    return typeof result === 'object'
}

function firstRoute(
    attempts: Promise<Route | NoRoute>[],
): Promise<Route | NoRoute> {
    return new Promise((resolve) => {
        for (const attempt of attempts) {
            void attempt.then((result) => {
                if (isRoute(result)) resolve(result)
            })
        }
        void Promise.all(attempts).then((results) => {
            resolve(
                results.includes('newCertificate')
                    ? 'newCertificate'
                    : 'offline',
            )
        })
    })
}
