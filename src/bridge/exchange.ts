import { attempt } from 'es-toolkit'
import { formatAddress, type Address } from '../domain/address'
import { ProblemError, type Problem } from '../domain/problem'
import type {
    HttpMethod,
    Transport,
    TransportReply,
    TransportResult,
} from '../services/transport'
import { fieldsOf, listOf, textOf } from './wire'

export interface Endpoint {
    address: Address
    secure: boolean
    pin: string | null
    timeoutMs: number
}

export interface BridgeRequest {
    method: HttpMethod
    path: string
    body?: object
}

const BUSY_STATUSES = [429, 503]

const PROBLEM_BY_ERROR_TYPE = new Map<unknown, Problem>([
    [1, 'notPaired'],
    [3, 'missing'],
    [101, 'linkButton'],
    [201, 'lightOff'],
    [203, 'lightsFull'],
    [301, 'groupsFull'],
    [302, 'groupsFull'],
    [305, 'fixedGroup'],
    [306, 'lightInRoom'],
    [401, 'busy'],
    [402, 'scenesFull'],
    [403, 'sceneLocked'],
    [601, 'rulesFull'],
    [701, 'schedulesFull'],
    [702, 'noTimeZone'],
    [901, 'busy'],
])

export function originOf({ address, secure }: Endpoint): string {
    return `${secure ? 'https' : 'http'}://${formatAddress(address)}`
}

export function exchange(
    transport: Transport,
    endpoint: Endpoint,
    request: BridgeRequest,
): Promise<TransportResult> {
    return transport.request({
        url: originOf(endpoint) + request.path,
        method: request.method,
        body: request.body === undefined ? null : JSON.stringify(request.body),
        timeoutMs: endpoint.timeoutMs,
        pin: endpoint.pin,
    })
}

/** The JSON of a reply. Errors come with HTTP 200 too, even among successes. */
export function readReply({ status, body }: TransportReply): unknown {
    if (BUSY_STATUSES.includes(status)) throw new ProblemError('busy')

    const [unreadable, json] = attempt((): unknown => JSON.parse(body))
    const refusal = listOf(json)
        .map(fieldsOf)
        .find((entry) => 'error' in entry)
    if (refusal) {
        throw new ProblemError(
            PROBLEM_BY_ERROR_TYPE.get(fieldsOf(refusal.error).type) ??
                'refused',
        )
    }
    if (status !== 200) throw new ProblemError('refused')
    if (unreadable) throw new ProblemError('badReply')
    return json
}

/** The value that the reply to a POST reports under `success`. */
export function readSuccess(reply: unknown, field: 'id' | 'username'): string {
    const [entry] = listOf(reply)
    const value = textOf(fieldsOf(fieldsOf(entry).success)[field])
    if (value === null) throw new ProblemError('badReply')
    return value
}
