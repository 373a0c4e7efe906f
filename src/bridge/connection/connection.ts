import { AppError, errorCodeOf } from '../../domain/common/appError'
import type { Bridge, ConnectionStatus } from '../../domain/connection/bridge'
import type { Services } from '../../services/services'
import { exchange, type BridgeRequest } from '../http/exchange'
import { readReply } from '../v1/replies'
import {
    chooseRoute,
    confirmRoute,
    isRoute,
    localRoute,
    type Route,
} from './routes'

/** Plain HTTP has no certificate to prove who answers, so the bridge's id is checked this often. */
const PLAIN_TRUST_MS = 2000
/** Longer than all timeouts together, so only an app that was suspended takes this long to find a route. */
const SUSPENDED_AFTER_MS = 30_000
const LOCAL_RETRY_MS = 10_000
/** A bridge that is known to be there may take this long over a large reply. */
const MIN_REQUEST_TIMEOUT_MS = 5000

/** Sends a request whose path follows `/api/<credential>`. */
export type Send = (request: BridgeRequest) => Promise<unknown>

export interface Connection {
    /** Finds a route to the bridge, or keeps the one in use. One call at a time. */
    open: () => Promise<Send>
    /** Makes the next request choose its route afresh. */
    forget: () => void
    credential: () => Promise<string>
}

export interface ConnectionOwner {
    /** Throws while no bridge is paired. */
    bridge: () => Bridge
    onStatus: (status: ConnectionStatus) => void
}

interface Link {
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
    owner: ConnectionOwner,
): Connection {
    const { transport, secrets, clock } = services
    let current: Link | null = null
    let timesForgotten = 0

    function forget(): void {
        current = null
        timesForgotten += 1
    }

    async function readCredential(bridge: Bridge): Promise<string> {
        const credential = await secrets.read(bridge.id).catch(() => {
            owner.onStatus('offline')
            throw new AppError('secretsLocked')
        })
        if (credential !== null) return credential

        owner.onStatus('revoked')
        throw new AppError('notPaired')
    }

    async function connect(): Promise<Link> {
        const startedAfter = timesForgotten
        const bridge = owner.bridge()
        const credential = await readCredential(bridge)
        const route = await chooseRoute(services, bridge)
        // What was learnt on another network, or of another address, no longer holds.
        if (timesForgotten !== startedAfter) return connect()

        if (!isRoute(route)) {
            owner.onStatus(route)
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

    async function isStillGood(link: Link): Promise<boolean> {
        if (link.route.secure || !hasPassed(PLAIN_TRUST_MS, link.confirmedAt))
            return true

        const route = await confirmRoute(transport, link.route, link.bridge.id)
        link.confirmedAt = clock.now()
        return isRoute(route) && link === current
    }

    async function moveHomeIfPossible(link: Link): Promise<void> {
        if (
            link.route.kind === 'local' ||
            !hasPassed(LOCAL_RETRY_MS, link.localTriedAt)
        )
            return

        link.localTriedAt = clock.now()
        const route = await confirmRoute(
            transport,
            localRoute(link.bridge),
            link.bridge.id,
        )
        if (isRoute(route) && link === current) {
            current = { ...link, route, confirmedAt: clock.now() }
            owner.onStatus('local')
        }
    }

    async function send(link: Link, request: BridgeRequest): Promise<unknown> {
        const { route, credential } = link
        const result = await exchange(
            transport,
            {
                ...route,
                timeoutMs: Math.max(route.timeoutMs, MIN_REQUEST_TIMEOUT_MS),
            },
            { ...request, path: `/api/${credential}${request.path}` },
        )
        if (result.outcome !== 'answered') {
            if (link === current) current = null
            throw new AppError('noAnswer')
        }

        try {
            const reply = readReply(result)
            if (link === current && needsCredential(request))
                owner.onStatus(route.kind)
            return reply
        } catch (error) {
            // A write earns the same error where a good credential lacks one right.
            const isRevoked =
                errorCodeOf(error) === 'notPaired' && request.method === 'GET'
            if (link === current && isRevoked) owner.onStatus('revoked')
            throw error
        }
    }

    async function open(): Promise<Send> {
        const startedAt = clock.now()
        if (current && !(await isStillGood(current))) current = null
        const link = current ?? (await connect())
        // The bridge may then have answered on a network that the phone has since left.
        if (hasPassed(SUSPENDED_AFTER_MS, startedAt)) {
            forget()
            return open()
        }
        void moveHomeIfPossible(link)
        return (request) => send(link, request)
    }

    return {
        open,
        forget,
        credential: async () =>
            current?.credential ?? readCredential(owner.bridge()),
    }
}

// A bridge shows its config to anyone, also to a phone that it has revoked.
function needsCredential({ method, path }: BridgeRequest): boolean {
    return method !== 'GET' || path !== '/config'
}
