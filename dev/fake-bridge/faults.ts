import { failure, type ErrorType } from './api/replies'
import {
    htmlReply,
    jsonReply,
    type FakeAnswer,
    type FakeReply,
    type FakeRequest,
} from './http'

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

type Outcome = (request: FakeRequest, carryOut: () => FakeReply) => FakeAnswer

function errorReply(type: ErrorType, path: string): FakeReply {
    return jsonReply([failure(type, path.replace(/^\/api(\/[^/]+)?/, ''))])
}

export const OUTCOMES: Record<Fault | 'blocked' | 'none', Outcome> = {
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
    refusal: ({ path }) =>
        path.startsWith('/api')
            ? errorReply(8, path)
            : jsonReply(
                  { errors: [{ description: 'refused' }], data: [] },
                  400,
              ),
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
