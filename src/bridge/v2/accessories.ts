import { AppError, ignoring } from '../../domain/common/appError'
import type { Behavior, V2Resource } from '../../domain/v2/resource'
import { readBehavior } from './behaviors'
import type { V2Client } from './client'
import { learnResources } from './resources'
import { putRequest, resourcePath } from './wire'

const SETUP_PATHS = ['/device', '/zigbee_connectivity', '/behavior_instance']

/** The official app's set-ups, and all that tells which accessory each is for. */
export async function readOfficialSetups(
    client: V2Client,
): Promise<V2Resource[]> {
    const lists = await Promise.all(SETUP_PATHS.map(client.get))
    // These are kept out of `client.known`, where the event stream may have put newer ones.
    return learnResources(new Map(), lists.flat())
}

export async function silenceBehavior(
    client: V2Client,
    { id, silentConfiguration }: Behavior,
): Promise<void> {
    if (silentConfiguration === null) throw new AppError('accessoryInUse')
    await writeConfiguration(client, id, silentConfiguration)
}

/** Does nothing if the official app has deleted the set-up since, or has made a newer one. */
export async function restoreBehavior(
    client: V2Client,
    { id, configuration }: Pick<Behavior, 'id' | 'configuration'>,
): Promise<void> {
    const found = await client
        .get(resourcePath('behavior_instance', id))
        .catch(ignoring('missing'))
    if (!found) return
    if (!found[0]) throw new AppError('badReply')
    const current = readBehavior(id, found[0])
    if (current.configuration === current.silentConfiguration)
        await writeConfiguration(client, id, configuration)
}

export async function writeDeviceName(
    client: V2Client,
    id: string,
    name: string,
): Promise<void> {
    await client.call(putRequest('device', id, { metadata: { name } }))
}

export async function deleteDevice(
    client: V2Client,
    id: string,
): Promise<void> {
    await client
        .call({
            method: 'DELETE',
            path: resourcePath('device', id),
            isV2: true,
        })
        .catch(ignoring('missing'))
}

async function writeConfiguration(
    client: V2Client,
    id: string,
    json: string,
): Promise<void> {
    const configuration: unknown = JSON.parse(json)
    await client.call(putRequest('behavior_instance', id, { configuration }))
}
