import { POWER_ON_MODES, type Light, type PowerOnMode } from '../domain/light'
import { readAbilities } from './abilities'
import type { BridgeClient } from './client'
import { readState } from './lightState'
import { fieldsOf, mapResources, textOf, type Fields } from './wire'

export async function readLights(client: BridgeClient): Promise<Light[]> {
    return mapResources(await client.get('/lights'), readLight)
}

export function readLight(id: string, light: Fields): Light {
    const state = fieldsOf(light.state)
    const abilities = readAbilities(light)
    return {
        id,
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

export function writeLightName(
    client: BridgeClient,
    id: string,
    name: string,
): Promise<void> {
    return client.put(`/lights/${id}`, { name })
}

export function writePowerOn(
    client: BridgeClient,
    id: string,
    mode: PowerOnMode,
): Promise<void> {
    return client.put(`/lights/${id}/config`, { startup: { mode } })
}

export function pulseLight(client: BridgeClient, id: string): Promise<void> {
    return client.put(`/lights/${id}/state`, { alert: 'select' })
}

export function deleteLight(client: BridgeClient, id: string): Promise<void> {
    return client.remove(`/lights/${id}`)
}

export function startLightScan(
    client: BridgeClient,
    serials: string[],
): Promise<void> {
    return client.post(
        '/lights',
        serials.length > 0 ? { deviceid: serials } : {},
    )
}

export interface LightScan {
    isRunning: boolean
    foundIds: string[]
}

export async function readLightScan(client: BridgeClient): Promise<LightScan> {
    const { lastscan, ...found } = await client.get('/lights/new')
    return { isRunning: lastscan === 'active', foundIds: Object.keys(found) }
}

// A radio address of all "ff" is a placeholder that many lamps share.
function readUniqueId(light: Fields): string | null {
    const uniqueId = textOf(light.uniqueid)?.toLowerCase() ?? null
    return /^(ff:){7}ff/.test(uniqueId ?? '') ? null : uniqueId
}

function readPowerOn(config: Fields): PowerOnMode | null {
    const mode = textOf(fieldsOf(config.startup).mode)
    if (mode === null) return null
    return POWER_ON_MODES.find((known) => known === mode) ?? 'custom'
}
