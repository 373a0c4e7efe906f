import { hasApi, type BridgeIdentity } from '../domain/bridge'
import type { HomeClock } from '../domain/homeTime'
import { ProblemError } from '../domain/problem'
import type { Scene, SceneSpace } from '../domain/scene'
import { MINUTE } from '../domain/time'
import type { Clock } from '../services/clock'
import type { BridgeClient } from './client'
import { readIdentity } from './identify'
import { fieldsOf, instantOf, numberOf, textOf } from './wire'

const FRESH_TIME_MS = 2000
const CAPABILITIES_SINCE = 15
/** The documented limits, for bridges that do not tell theirs. */
const MAX_SCENES = 200
const MAX_SCENE_STATES = 2048

export interface BridgeConfig {
    identity: BridgeIdentity
    clock: HomeClock
}

export async function readConfig(
    client: BridgeClient,
    phoneClock: Clock,
): Promise<BridgeConfig> {
    const askedAt = phoneClock.now()
    const reply = await client.get('/config')
    // A reply that waited, as it does for a suspended app, tells a time that is long past.
    const isLate = phoneClock.now() - askedAt > FRESH_TIME_MS
    const config = isLate ? await client.get('/config') : reply
    const identity = readIdentity(config)
    if (identity === null) throw new ProblemError('badReply')

    const phoneNow = phoneClock.now()
    const utc = instantOf(config.UTC) ?? phoneNow
    const local = instantOf(config.localtime) ?? utc
    const name = textOf(config.timezone)
    const zone =
        name === null || name === 'none'
            ? null
            : { name, offsetMin: Math.round((local - utc) / MINUTE) }
    return { identity, clock: { zone, skewMs: utc - phoneNow } }
}

export function writeTimeZone(
    client: BridgeClient,
    timezone: string,
): Promise<void> {
    return client.put('/config', { timezone })
}

export async function readSceneSpace(
    client: BridgeClient,
    bridge: BridgeIdentity,
    scenes: Scene[],
): Promise<SceneSpace> {
    const capabilities = hasApi(bridge, CAPABILITIES_SINCE)
        ? await client.get('/capabilities')
        : {}
    const free = fieldsOf(capabilities.scenes)
    return {
        scenes: numberOf(free.available) ?? MAX_SCENES - scenes.length,
        lightStates:
            numberOf(fieldsOf(free.lightstates).available) ??
            MAX_SCENE_STATES - scenes.flatMap((scene) => scene.lightIds).length,
    }
}
