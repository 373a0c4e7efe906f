import { isEmptyObject, pickBy } from 'es-toolkit'
import { AppError, ignoring } from '../../domain/common/appError'
import type { LightIdMap } from '../../domain/lights/knownLights'
import {
    POWER_ON_MODES,
    type LightReading,
    type PowerOnMode,
} from '../../domain/lights/light'
import { readAbilities } from './abilities'
import type { V1Client } from './client'
import { readState } from './lightState'
import { fieldsOf, mapResources, textOf, type Fields } from './wire'

export async function readLights(client: V1Client): Promise<LightReading[]> {
    // The state tells what a light can do. Without one, it would pass for a plug.
    const hasState = (light: unknown): boolean =>
        !isEmptyObject(fieldsOf(fieldsOf(light).state))
    return mapResources(
        pickBy(await client.get('/lights'), hasState),
        readLight,
    )
}

export function readLight(id: string, light: Fields): LightReading {
    const state = fieldsOf(light.state)
    const abilities = readAbilities(light)
    return {
        bridgeLightId: id,
        name: textOf(light.name) ?? `#${id}`,
        uniqueId: readUniqueId(light),
        reachable: state.reachable !== false,
        state: readState(state, abilities),
        abilities,
        maker: textOf(light.manufacturername),
        model: textOf(light.productname) ?? textOf(light.modelid),
        firmware: textOf(light.swversion),
        powerOn: readPowerOn(fieldsOf(light.config)),
    }
}

export function lightPath(id: string, lightIds: LightIdMap): string {
    const bridgeLightId = lightIds.toBridge(id)
    if (bridgeLightId === null) throw new AppError('missing')
    return `/lights/${bridgeLightId}`
}

export async function writeLightName(
    client: V1Client,
    id: string,
    name: string,
): Promise<void> {
    await client.put(lightPath(id, client.lightIds()), { name })
}

export async function writePowerOn(
    client: V1Client,
    id: string,
    mode: PowerOnMode,
): Promise<void> {
    await client.put(`${lightPath(id, client.lightIds())}/config`, {
        startup: { mode },
    })
}

export async function blinkLight(client: V1Client, id: string): Promise<void> {
    await client.put(`${lightPath(id, client.lightIds())}/state`, {
        alert: 'select',
    })
}

export async function hasLight(client: V1Client, id: string): Promise<boolean> {
    const bridgeLightId = client.lightIds().toBridge(id)
    if (bridgeLightId === null) return false
    const light = await client
        .get(`/lights/${bridgeLightId}`)
        .catch(ignoring('missing'))
    return light !== undefined
}

export async function deleteLight(client: V1Client, id: string): Promise<void> {
    await client.remove(lightPath(id, client.lightIds()))
}

export function startLightSearch(
    client: V1Client,
    serials: string[],
): Promise<void> {
    return client.post(
        '/lights',
        serials.length > 0 ? { deviceid: serials } : {},
    )
}

export interface LightSearch {
    isRunning: boolean
    foundBridgeLightIds: string[]
}

export async function readLightSearch(client: V1Client): Promise<LightSearch> {
    const { lastscan, ...found } = await client.get('/lights/new')
    return {
        isRunning: lastscan === 'active',
        foundBridgeLightIds: Object.keys(found),
    }
}

// A radio address of all "ff" or all zeros is a placeholder, and tells no light from another.
function readUniqueId(light: Fields): string | null {
    const uniqueId = textOf(light.uniqueid)?.toLowerCase() ?? null
    return /^(ff|00)(:\1){7}/.test(uniqueId ?? '') ? null : uniqueId
}

function readPowerOn(config: Fields): PowerOnMode | null {
    const mode = textOf(fieldsOf(config.startup).mode)
    if (mode === null) return null
    return POWER_ON_MODES.find((known) => known === mode) ?? 'custom'
}
