import { cloneDeep, without } from 'es-toolkit'
import type { Clock } from '../../src/services/clock'
import { parseBody } from './api/router'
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
}

type Matcher = (request: LoggedRequest) => boolean
type Distortion = (request: LoggedRequest, reply: unknown) => unknown

/** The simulated network in front of the API: latency, faults and a request log. */
export interface Network {
    switches: Switches
    requests: LoggedRequest[]
    peakInFlight: number
    answer: (request: FakeRequest) => Promise<FakeAnswer>
    failNext: (fault: Fault, matches?: Matcher) => void
    /** Passes the JSON of each GET reply through `edit`. Returns a stop function. */
    distort: (edit: Distortion) => () => void
    /** Drops the queued faults, and ends every distortion. */
    clearFaults: () => void
}

export function createNetwork(
    clock: Clock,
    generation: Generation,
    callApi: (request: LoggedRequest) => unknown,
): Network {
    let faults: { fault: Fault; matches: Matcher }[] = []
    let distortions: Distortion[] = []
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
        if (!isApi) return htmlReply(404, 'Not Found')
        let reply = callApi(request)
        if (request.method === 'GET') {
            for (const edit of distortions)
                reply = edit(request, cloneDeep(reply))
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
        distort: (edit) => {
            distortions.push(edit)
            return () => {
                distortions = without(distortions, edit)
            }
        },
        clearFaults: () => {
            distortions = []
            faults = []
        },
    }
    return network
}
