import { AppError, errorCodeOf } from '../../domain/common/appError'
import type { Bridge, ConnectionStatus } from '../../domain/connection/bridge'
import type { Services } from '../../services/services'
import type { StreamRequest } from '../../services/transport'
import { exchange, type BridgeRequest } from '../http/exchange'
import { eventStreamRequest } from '../v2/http'
import { needsCredential, readReplyTo, withCredential } from './requests'
import {
    chooseRoute,
    confirmRoute,
    isRoute,
    localRoute,
    type Route,
} from './routes'

/** Plain HTTP has no certificate to prove who answers, so the bridge's id is checked this often. */
const PLAIN_TRUST_MS = 2000
/** Longer than all timeouts together. If finding a route took this long, the app was suspended. */
const SUSPENDED_AFTER_MS = 30_000
const LOCAL_RETRY_MS = 10_000
/** Longer than a probe's timeout, since a large reply takes the bridge a while. */
const MIN_REQUEST_TIMEOUT_MS = 5000

/** Adds the credential to a request, and sends it. */
export type Send = (request: BridgeRequest) => Promise<unknown>

export interface Connection {
    /** Finds a route to the bridge, or keeps the one in use. Calls must not overlap. */
    open: () => Promise<Send>
    /** Like `open`, for a route that needs no check. Null for any other. */
    reuse: () => Send | null
    /** Reads the event stream on the route in use, until it ends. */
    stream: (reader: Pick<StreamRequest, 'onText' | 'signal'>) => Promise<void>
    /** Makes the next request choose its route again. */
    forget: () => void
    credential: () => Promise<string>
}

export interface ConnectionContext {
    /** Throws while no bridge is paired. */
    bridge: () => Bridge
    onStatus: (status: ConnectionStatus) => void
}

interface ActiveRoute {
    bridge: Bridge
    credential: string
    route: Route
    confirmedAt: number
    localTriedAt: number
}

type ConnectionServices = Pick<
    Services,
    'transport' | 'network' | 'secrets' | 'clock'
>

export function createConnection(
    services: ConnectionServices,
    context: ConnectionContext,
): Connection {
    const { transport, secrets, clock } = services
    let current: ActiveRoute | null = null
    let generation = 0

    function forget(): void {
        current = null
        generation += 1
    }

    async function readCredential(bridge: Bridge): Promise<string> {
        const credential = await secrets.read(bridge.id).catch(() => {
            context.onStatus('offline')
            throw new AppError('secretsLocked')
        })
        if (credential !== null) return credential

        context.onStatus('revoked')
        throw new AppError('notPaired')
    }

    async function connect(): Promise<ActiveRoute> {
        const startGeneration = generation
        const bridge = context.bridge()
        const credential = await readCredential(bridge)
        const route = await chooseRoute(services, bridge)
        // `forget` was called meanwhile, so this route may belong to an old network or address.
        if (generation !== startGeneration) return connect()

        if (route === 'busy') throw new AppError('busy')
        if (!isRoute(route)) {
            context.onStatus(route)
            throw new AppError(route === 'offline' ? 'offline' : 'notPaired')
        }
        current = {
            bridge,
            credential,
            route,
            confirmedAt: clock.now(),
            localTriedAt: 0,
        }
        return current
    }

    function hasPassed(ms: number, since: number): boolean {
        // The phone's clock can also be set back.
        return Math.abs(clock.now() - since) >= ms
    }

    async function isStillValid(active: ActiveRoute): Promise<boolean> {
        if (
            active.route.secure ||
            !hasPassed(PLAIN_TRUST_MS, active.confirmedAt)
        )
            return true

        const route = await confirmRoute(
            services,
            active.route,
            active.bridge.id,
        )
        active.confirmedAt = clock.now()
        return isRoute(route) && active === current
    }

    async function switchToLocalIfPossible(active: ActiveRoute): Promise<void> {
        if (
            active.route.kind === 'local' ||
            !hasPassed(LOCAL_RETRY_MS, active.localTriedAt)
        )
            return

        active.localTriedAt = clock.now()
        const route = await confirmRoute(
            services,
            localRoute(active.bridge),
            active.bridge.id,
        )
        if (isRoute(route) && active === current) {
            current = { ...active, route, confirmedAt: clock.now() }
            context.onStatus('local')
        }
    }

    async function send(
        active: ActiveRoute,
        request: BridgeRequest,
    ): Promise<unknown> {
        const { route, credential } = active
        const result = await exchange(
            transport,
            {
                ...route,
                timeoutMs: Math.max(route.timeoutMs, MIN_REQUEST_TIMEOUT_MS),
            },
            withCredential(request, route, credential),
        )
        if (result.outcome !== 'answered') {
            if (active === current) current = null
            throw new AppError('noAnswer')
        }

        try {
            const reply = readReplyTo(request, result)
            if (active === current && needsCredential(request))
                context.onStatus(route.kind)
            return reply
        } catch (error) {
            // Only a read proves revocation: a write gets the same error if a valid
            // credential lacks a permission.
            const isRevoked =
                errorCodeOf(error) === 'notPaired' && request.method === 'GET'
            if (active === current && isRevoked) context.onStatus('revoked')
            throw error
        }
    }

    async function open(): Promise<Send> {
        const startedAt = clock.now()
        if (current && !(await isStillValid(current))) current = null
        const active = current ?? (await connect())
        // While the app was suspended, the phone may have left the network on which the
        // bridge answered.
        if (hasPassed(SUSPENDED_AFTER_MS, startedAt)) {
            forget()
            return open()
        }
        void switchToLocalIfPossible(active)
        return (request) => send(active, request)
    }

    function reuse(): Send | null {
        const active = current
        return active?.route.secure && active.route.kind === 'local'
            ? (request) => send(active, request)
            : null
    }

    return {
        open,
        reuse,
        async stream(reader) {
            if (!current) throw new AppError('offline')
            const target = eventStreamRequest(current.route, current.credential)
            await transport.stream({ ...target, ...reader })
        },
        forget,
        credential: async () =>
            current?.credential ?? readCredential(context.bridge()),
    }
}
