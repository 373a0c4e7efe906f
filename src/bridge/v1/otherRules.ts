import { isEmptyObject } from 'es-toolkit'
import {
    inputSensorIds,
    type AccessoryReading,
} from '../../domain/accessories/accessory'
import type {
    OtherRule,
    RuleIdentity,
} from '../../domain/accessories/otherSetups'
import { AppError, ignoring } from '../../domain/common/appError'
import { findTag } from '../../domain/sync/tag'
import type { V1Client } from './client'
import { sensorIdsReadBy } from './conditions'
import { instantOf, mapResources, textOf, type Fields } from './wire'

/** The enabled rules of other apps that these accessories set off. */
export function otherRulesIn(
    rules: Fields,
    readings: AccessoryReading[],
): OtherRule[] {
    return mapResources(rules, (id, rule): OtherRule[] => {
        if (rule.status !== 'enabled' || findTag(textOf(rule.name)) !== null)
            return []
        const sensorIds = sensorIdsReadBy(rule)
        const accessoryIds = readings
            .filter(({ accessory }) =>
                inputSensorIds(accessory).some((each) =>
                    sensorIds.includes(each),
                ),
            )
            .map(({ accessory }) => accessory.id)
        return accessoryIds.length > 0
            ? [{ id, createdAt: instantOf(rule.created), accessoryIds }]
            : []
    }).flat()
}

/** Leaves alone a rule that is gone, or that the bridge has stopped for lack of a resource. */
export async function writeRuleStatus(
    client: V1Client,
    { id, createdAt }: RuleIdentity,
    enabled: boolean,
): Promise<void> {
    const rule = await client.get(`/rules/${id}`).catch(ignoring('missing'))
    if (!rule) return
    if (isEmptyObject(rule)) throw new AppError('badReply')
    const { created, status } = rule
    const [from, to] = enabled
        ? ['disabled', 'enabled']
        : ['enabled', 'disabled']
    if (instantOf(created) === createdAt && status === from)
        await client
            .put(`/rules/${id}`, { status: to })
            .catch(ignoring('missing'))
}
