import { without } from 'es-toolkit'
import type { Clock } from '../../src/services/clock'
import { parseBody } from './api/router'
import { cloneJson } from './cloneJson'
import { OUTCOMES, type Fault } from './faults'
import {
    htmlReply,
    jsonReply,
    type FakeAnswer,
    type FakeReply,
    type FakeRequest,
    type LoggedRequest,
} from './http'

export type { FakeAnswer, FakeReply, FakeRequest, Fault, LoggedRequest }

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
    /** Without it, API v2 and its event stream earn 404. */
    hasV2: boolean
    /** Each frame of the event stream takes this much longer than a reply. */
    streamLagMs: number
}

/** The bridge behind the network. */
interface Backend {
    callV1: (request: LoggedRequest) => unknown
    /** Gets every request that is not for API v1. */
    callV2: (request: FakeRequest) => FakeReply
    isRestarting: () => boolean
    closeStreams: () => void
}

type Matcher = (request: LoggedRequest) => boolean
type Distortion = (request: LoggedRequest, reply: unknown) => unknown

/** The simulated network in front of the API: latency, faults and a request log. */
export interface Network {
    switches: Switches
    requests: LoggedRequest[]
    peakInFlight: number
    answer: (request: FakeRequest) => Promise<FakeAnswer>
    /** Fails the next matching request, or the next `count` of them. */
    failNext: (fault: Fault, matches?: Matcher, count?: number) => void
    /**
     * Passes the JSON of each v1 GET reply through `edit`. Returns a stop function.
     * No event could tell what then seems to change, so open streams end at both moments.
     */
    distort: (edit: Distortion) => () => void
    /** Drops the queued faults, and ends every distortion. */
    clearFaults: () => void
}

export function createNetwork(
    clock: Clock,
    initial: Pick<Switches, 'generation' | 'hasV2'>,
    backend: Backend,
): Network {
    let faults: { fault: Fault; matches: Matcher; count: number }[] = []
    let distortions: Distortion[] = []
    let inFlight = 0

    function setDistortions(next: Distortion[]): void {
        if (next.length !== distortions.length) backend.closeStreams()
        distortions = next
    }

    function takeFault(request: LoggedRequest): keyof typeof OUTCOMES {
        const { switches } = network
        if (switches.unreachable || backend.isRestarting()) return 'lostRequest'
        if (!request.secure && switches.generation === 'httpBlocked') {
            return switches.redirectsHttp ? 'redirect' : 'blocked'
        }
        const queued = faults.find(({ matches }) => matches(request))
        if (queued) {
            queued.count -= 1
            faults = faults.filter(({ count }) => count > 0)
            return queued.fault
        }
        return switches.refusing && request.method !== 'GET'
            ? 'refusal'
            : 'none'
    }

    function carryOut(sent: FakeRequest, request: LoggedRequest): FakeReply {
        if (!/^\/api(\/|$)/.test(request.path)) {
            return sent.secure && network.switches.hasV2
                ? backend.callV2(sent)
                : htmlReply(404, 'Not Found')
        }
        let reply = backend.callV1(request)
        if (request.method === 'GET') {
            for (const edit of distortions)
                reply = edit(request, cloneJson(reply))
        }
        return jsonReply(reply)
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
        const outcome = OUTCOMES[fault](sent, () => carryOut(sent, request))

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
            ...initial,
            streamLagMs: 0,
            latencyMs: 0,
            slow: false,
            unreachable: false,
            refusing: false,
            redirectsHttp: false,
        },
        requests: [],
        peakInFlight: 0,
        answer,
        failNext: (fault, matches = () => true, count = 1) => {
            faults.push({ fault, matches, count })
        },
        distort: (edit) => {
            setDistortions([...distortions, edit])
            return () => {
                setDistortions(without(distortions, edit))
            }
        },
        clearFaults: () => {
            setDistortions([])
            faults = []
        },
    }
    return network
}
