import { AppError } from '../../domain/common/appError'
import type { BridgeIdentity } from '../../domain/connection/bridge'
import { equivalentZone } from '../../domain/time/equivalentZone'
import { HOUR, MINUTE } from '../../domain/time/time'
import {
    bridgeZone,
    type BridgeClock,
    type Zone,
} from '../../domain/time/wallTime'
import type { Clock } from '../../services/clock'
import { readTimeZoneNames } from './capabilities'
import type { V1Client } from './client'
import { readIdentity } from './probe'
import { instantOf, textOf, type Fields } from './wire'

const FRESH_TIME_MS = 2000
const MAX_OFFSET_MS = 14 * HOUR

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
    return {
        identity,
        clock: { zone: readZone(config), skewMs: utc - phoneNow },
    }
}

/** Null also where the two times do not fit together: a wrong offset would move each event. */
function readZone(config: Fields): Zone | null {
    const name = textOf(config.timezone) ?? 'none'
    const [utc, local] = [instantOf(config.UTC), instantOf(config.localtime)]
    if (name === 'none' || utc === null || local === null) return null
    if (Math.abs(local - utc) > MAX_OFFSET_MS) return null
    return bridgeZone(name, Math.round((local - utc) / MINUTE), utc)
}

export async function writeTimeZone(
    client: V1Client,
    name: string,
): Promise<void> {
    const accepted = await readTimeZoneNames(client)
    const timezone =
        accepted.length > 0
            ? equivalentZone(name, accepted, client.clock.now())
            : name
    if (timezone === undefined) throw new AppError('unknownTimeZone')
    await client.put('/config', { timezone })
}
