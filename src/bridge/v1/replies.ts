import { attempt } from 'es-toolkit'
import { AppError, type ErrorCode } from '../../domain/common/appError'
import type { TransportReply } from '../../services/transport'
import { fieldsOf, listOf, textOf } from './wire'

const BUSY_STATUSES = [429, 503]
const BAD_GATEWAY = 502

/** The bridge is busy, but unlike with other busy replies, it may have carried the request out. */
export class BadGatewayError extends AppError {
    constructor() {
        super('busy')
    }
}

const ERROR_CODE_BY_TYPE = new Map<unknown, ErrorCode>([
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
    [502, 'sensorsFull'],
    [601, 'rulesFull'],
    [609, 'missing'],
    [701, 'schedulesFull'],
    [702, 'noTimeZone'],
    [901, 'busy'],
])

export function throwIfBusy(status: number): void {
    if (BUSY_STATUSES.includes(status)) throw new AppError('busy')
    if (status === BAD_GATEWAY) throw new BadGatewayError()
}

/** The JSON of a reply. Errors come with HTTP 200 too, even among successes. */
export function readReply({ status, body }: TransportReply): unknown {
    throwIfBusy(status)

    const [unreadable, json] = attempt((): unknown => JSON.parse(body))
    const refusal = listOf(json)
        .map(fieldsOf)
        .find((entry) => 'error' in entry)
    if (refusal) {
        throw new AppError(
            ERROR_CODE_BY_TYPE.get(fieldsOf(refusal.error).type) ?? 'refused',
        )
    }
    // After a server error, nobody knows whether the request was carried out.
    if (status >= 500) throw new AppError('badReply')
    if (status !== 200) throw new AppError('refused')
    if (unreadable) throw new AppError('badReply')
    return json
}

/** The value that the reply to a POST reports under `success`. */
export function readSuccess(reply: unknown, field: 'id' | 'username'): string {
    const [entry] = listOf(reply)
    const value = textOf(fieldsOf(fieldsOf(entry).success)[field])
    if (value === null) throw new AppError('badReply')
    return value
}
