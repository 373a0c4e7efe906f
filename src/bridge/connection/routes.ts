import type {
    Bridge,
    FoundBridge,
    RemoteAccess,
    RouteKind,
} from '../../domain/connection/bridge'
import { lacksPlainConsent } from '../../domain/connection/remoteAccess'
import type { Services } from '../../services/services'
import type { Endpoint } from '../http/exchange'
import { isBridge, probe, type ProbeServices } from '../v1/probe'

const LOCAL_TIMEOUT_MS = 2000
const REMOTE_TIMEOUT_MS = 8000

export interface Route extends Endpoint {
    kind: RouteKind
}

/** Why a route cannot be used. Those that tell the owner more come first. */
const NO_ROUTES = ['newCertificate', 'busy', 'offline'] as const

export type NoRoute = (typeof NO_ROUTES)[number]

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
    services: ProbeServices & Pick<Services, 'network'>,
    bridge: Bridge,
): Promise<Route | NoRoute> {
    const routes = routesOf(bridge)
    // Off Wi-Fi, only a VPN reaches the local address, so both routes are tried at once.
    const rounds =
        (await services.network.current()) === 'wifi'
            ? routes.map((route) => [route])
            : [routes]

    const failures: NoRoute[] = []
    for (const round of rounds) {
        const result = await firstRoute(
            round.map((route) => confirmRoute(services, route, bridge.id)),
        )
        if (isRoute(result)) return result
        failures.push(result)
    }
    return mainFailure(failures)
}

/** The route itself if our bridge answers on it. No credential is sent. */
export async function confirmRoute(
    services: ProbeServices,
    route: Route,
    bridgeId: string,
): Promise<Route | NoRoute> {
    const answer = await probe(services, route)
    if (isBridge(answer, bridgeId)) return route
    if (answer.outcome === 'busy') return 'busy'

    // An update can give a bridge its first certificate, and block its HTTP.
    const mayBlockHttp =
        route.kind === 'local' &&
        !route.secure &&
        answer.outcome === 'notABridge'
    if (answer.outcome !== 'wrongCertificate' && !mayBlockHttp) return 'offline'

    const unpinned = await probe(services, {
        ...route,
        secure: true,
        pin: null,
    })
    return isBridge(unpinned, bridgeId) ? 'newCertificate' : 'offline'
}

export function isRoute(result: Route | NoRoute): result is Route {
    return typeof result === 'object'
}

function mainFailure(results: (Route | NoRoute)[]): NoRoute {
    return NO_ROUTES.find((failure) => results.includes(failure)) ?? 'offline'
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
            resolve(mainFailure(results))
        })
    })
}
