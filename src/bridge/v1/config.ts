import { AppError } from '../../domain/common/appError'
import type { BridgeIdentity } from '../../domain/connection/bridge'
import { MINUTE } from '../../domain/time/time'
import { bridgeZone, type BridgeClock } from '../../domain/time/wallTime'
import type { Clock } from '../../services/clock'
import type { V1Client } from './client'
import { readIdentity } from './probe'
import { instantOf, textOf } from './wire'

const FRESH_TIME_MS = 2000

export interface BridgeConfig {
    identity: BridgeIdentity
    clock: BridgeClock
}

export async function readConfig(
    client: V1Client,
    phoneClock: Clock,
): Promise<BridgeConfig> {
    const askedAt = phoneClock.now()
    const reply = await client.get('/config')
    // A reply that waited, as it does for a suspended app, tells a time that is long past.
    const isLate = phoneClock.now() - askedAt > FRESH_TIME_MS
    const config = isLate ? await client.get('/config') : reply
    const identity = readIdentity(config)
    if (identity === null) throw new AppError('badReply')

    const phoneNow = phoneClock.now()
    const utc = instantOf(config.UTC) ?? phoneNow
    const local = instantOf(config.localtime) ?? utc
    const name = textOf(config.timezone)
    const zone =
        name === null || name === 'none'
            ? null
            : bridgeZone(name, Math.round((local - utc) / MINUTE), utc)
    return { identity, clock: { zone, skewMs: utc - phoneNow } }
}

export function writeTimeZone(
    client: V1Client,
    timezone: string,
): Promise<void> {
    return client.put('/config', { timezone })
}
