import type { DevClock } from '../stand-ins/clocks'
import { failure, type ErrorType } from './api/replies'
import { parseBody } from './api/router'

const SLOW_MS = 1500

export const GENERATIONS = ['httpOnly', 'both', 'httpBlocked'] as const
export type Generation = (typeof GENERATIONS)[number]

export interface Switches {
    generation: Generation
    /** A request is carried out at once, and its reply takes this long. */
    latencyMs: number
    /** Each reply takes 1.5 s more. */
    slow: boolean
    unreachable: boolean
    /** Every write earns error 8. */
    refusing: boolean
    /** Blocked HTTP earns 301, as on a Pro, in place of 403. */
    redirectsHttp: boolean
}

/** Only with 'truncated', 'lostReply' and 'slowReply' is the request carried out. */
export type Fault =
    | 'http503'
    | 'http429'
    | 'error901'
    | 'redirect'
    | 'html'
    | 'truncated'
    | 'lostReply'
    | 'lostRequest'
    | 'reset'
    | 'slowReply'
    | 'refusal'

export interface FakeRequest {
    method: string
    path: string
    body: string | null
    secure: boolean
    /** The Host header, where a redirect points. */
    host?: string
}

export interface LoggedRequest extends Omit<FakeRequest, 'body' | 'host'> {
    at: number
    /** Parsed; null where there was none. */
    body: unknown
}

export interface FakeReply {
    status: number
    body: string
    headers?: Record<string, string>
}

export type FakeAnswer = FakeReply | 'silence' | 'reset'
type Matcher = (request: LoggedRequest) => boolean
type Outcome = (request: FakeRequest, carryOut: () => FakeReply) => FakeAnswer

/** All that lies between an app and the bridge's API. */
export interface Network {
    switches: Switches
    requests: LoggedRequest[]
    peakInFlight: number
    answer: (request: FakeRequest) => Promise<FakeAnswer>
    failNext: (fault: Fault, matches?: Matcher) => void
    clearFaults: () => void
}

export function jsonReply(content: unknown, status = 200): FakeReply {
    const headers = { 'Content-Type': 'application/json' }
    return { status, body: JSON.stringify(content), headers }
}

function htmlReply(
    status: number,
    title: string,
    headers: FakeReply['headers'] = {},
): FakeReply {
    const body = `<html><body><h1>${title}</h1></body></html>`
    return {
        status,
        body,
        headers: { 'Content-Type': 'text/html', ...headers },
    }
}

function errorReply(type: ErrorType, path: string): FakeReply {
    return jsonReply([failure(type, path.replace(/^\/api(\/[^/]+)?/, ''))])
}

const OUTCOMES: Record<Fault | 'blocked' | 'none', Outcome> = {
    none: (_, carryOut) => carryOut(),
    slowReply: (_, carryOut) => carryOut(),
    blocked: () => htmlReply(403, 'HTTP access is blocked'),
    http503: () => htmlReply(503, 'Service Unavailable'),
    http429: () => htmlReply(429, 'Too Many Requests'),
    html: () => htmlReply(200, 'Welcome'),
    redirect: ({ host = 'bridge.invalid', path }) =>
        htmlReply(301, 'Moved Permanently', {
            Location: `https://${host}${path}`,
        }),
    error901: ({ path }) => errorReply(901, path),
    refusal: ({ path }) => errorReply(8, path),
    reset: () => 'reset',
    lostRequest: () => 'silence',
    lostReply: (_, carryOut) => {
        carryOut()
        return 'silence'
    },
    truncated: (_, carryOut) => {
        const reply = carryOut()
        return { ...reply, body: reply.body.slice(0, reply.body.length / 2) }
    },
}

export function createNetwork(
    clock: DevClock,
    generation: Generation,
    callApi: (request: LoggedRequest) => unknown,
): Network {
    let faults: { fault: Fault; matches: Matcher }[] = []
    let inFlight = 0

    function takeFault(request: LoggedRequest): keyof typeof OUTCOMES {
        const { switches } = network
        if (switches.unreachable) return 'lostRequest'
        if (!request.secure && switches.generation === 'httpBlocked') {
            return switches.redirectsHttp ? 'redirect' : 'blocked'
        }
        const queued = faults.find(({ matches }) => matches(request))
        faults = faults.filter((other) => other !== queued)
        if (queued) return queued.fault
        return switches.refusing && request.method !== 'GET'
            ? 'refusal'
            : 'none'
    }

    function carryOut(request: LoggedRequest): FakeReply {
        const isApi = /^\/api(\/|$)/.test(request.path)
        return isApi ? jsonReply(callApi(request)) : htmlReply(404, 'Not Found')
    }

    async function answer(sent: FakeRequest): Promise<FakeAnswer> {
        const { switches } = network
        if (sent.secure && switches.generation === 'httpOnly') {
            return switches.unreachable ? 'silence' : 'reset'
        }
        const { method, path, secure } = sent
        const body = parseBody(sent.body)
        const request = { at: clock.now(), method, path, body, secure }
        const fault = takeFault(request)
        if (fault !== 'lostRequest') network.requests.push(request)
        const outcome = OUTCOMES[fault](sent, () => carryOut(request))

        const isSlow = switches.slow || fault === 'slowReply'
        const ms = switches.latencyMs + (isSlow ? SLOW_MS : 0)
        inFlight += 1
        network.peakInFlight = Math.max(network.peakInFlight, inFlight)
        await (ms > 0 ? clock.delay(ms) : Promise.resolve())
        inFlight -= 1
        return outcome
    }

    const network: Network = {
        switches: {
            generation,
            latencyMs: 0,
            slow: false,
            unreachable: false,
            refusing: false,
            redirectsHttp: false,
        },
        requests: [],
        peakInFlight: 0,
        answer,
        failNext: (fault, matches = () => true) => {
            faults.push({ fault, matches })
        },
        clearFaults: () => {
            faults = []
        },
    }
    return network
}
