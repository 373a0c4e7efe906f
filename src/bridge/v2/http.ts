import { attempt } from 'es-toolkit'
import { AppError } from '../../domain/common/appError'
import type { StreamRequest, TransportReply } from '../../services/transport'
import {
    originOf,
    type BridgeRequest,
    type Endpoint,
    type HttpRequest,
} from '../http/exchange'
import { throwIfBusy } from '../v1/replies'
import { fieldsOf, listOf } from '../v1/wire'

const KEY_HEADER = 'hue-application-key'
const ACCEPTED_STATUSES = [200, 201, 207]
/** The bridge took the command, but doubts that a light got it. API v1 calls that a success. */
const WARNINGS: unknown[] = [
    'communication_error',
    'attribute_may_have_no_effect',
]

function requirePin({ secure, pin }: Endpoint): string {
    if (!secure || pin === null) throw new AppError('notEncrypted')
    return pin
}

/** Completes a request whose path follows `/clip/v2/resource`. */
export function v2Request(
    request: BridgeRequest,
    endpoint: Endpoint,
    credential: string,
): HttpRequest {
    requirePin(endpoint)
    return {
        ...request,
        path: `/clip/v2/resource${request.path}`,
        headers: { [KEY_HEADER]: credential },
    }
}

export function eventStreamRequest(
    endpoint: Endpoint,
    credential: string,
): Pick<StreamRequest, 'url' | 'pin' | 'headers'> {
    return {
        url: `${originOf(endpoint)}/eventstream/clip/v2`,
        pin: requirePin(endpoint),
        headers: { [KEY_HEADER]: credential, Accept: 'text/event-stream' },
    }
}

/** The `data` of a reply. Only API v1 decides whether the credential was revoked. */
export function readV2Reply({ status, body }: TransportReply): unknown[] {
    throwIfBusy(status)
    if (status === 404) throw new AppError('missing')
    if (status >= 500) throw new AppError('badReply')

    const [, json] = attempt((): unknown => JSON.parse(body))
    const { data, errors } = fieldsOf(json)
    const hasError = listOf(errors).some(
        (error) => !WARNINGS.includes(fieldsOf(error).error_code),
    )
    if (hasError || !ACCEPTED_STATUSES.includes(status))
        throw new AppError('refused')
    if (!Array.isArray(data)) throw new AppError('badReply')
    return listOf(data)
}
