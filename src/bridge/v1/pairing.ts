import { AppError } from '../../domain/common/appError'
import type { Transport } from '../../services/transport'
import { exchange, type Endpoint } from '../http/exchange'
import { readReply, readSuccess } from './replies'

export async function requestCredential(
    transport: Transport,
    endpoint: Endpoint,
): Promise<string> {
    const result = await exchange(transport, endpoint, {
        method: 'POST',
        path: '/api',
        body: { devicetype: 'evenglow#phone' },
    })
    if (result.outcome !== 'answered') throw new AppError('noAnswer')
    return readSuccess(readReply(result), 'username')
}
