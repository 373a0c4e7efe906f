import type { LightIdMap } from '../../domain/lights/knownLights'
import type { LightRequest, RuleRun } from '../../domain/sync/lightRequest'
import { findTag } from '../../domain/sync/tag'
import { sensorIdsReadBy } from './conditions'
import { readSceneChange } from './lightState'
import {
    fieldsOf,
    instantOf,
    listOf,
    mapResources,
    textOf,
    type Fields,
} from './wire'

/** Undefined for a request to anything but a light's state or a group's action. */
export function readLightRequest(
    request: Fields,
    { toApp }: LightIdMap,
): LightRequest | undefined {
    const [, collection, id] =
        /\/(lights|groups)\/(\w+)\/(?:state|action)$/.exec(
            textOf(request.address) ?? '',
        ) ?? []
    if (id === undefined) return undefined

    const body = fieldsOf(request.body)
    return {
        lightId: collection === 'lights' ? toApp(id) : null,
        bridgeGroupId: collection === 'groups' ? id : null,
        sceneId: textOf(body.scene),
        change: readSceneChange(body),
    }
}

/** When each rule that changes lights has last fired. A bridge forgets that in a restart. */
export function readRuleRuns(
    rules: Fields,
    sensors: Fields,
    lightIds: LightIdMap,
): RuleRun[] {
    return mapResources(rules, (ruleId, rule): RuleRun[] => {
        const at = instantOf(rule.lasttriggered)
        const requests = listOf(rule.actions).flatMap(
            (action) => readLightRequest(fieldsOf(action), lightIds) ?? [],
        )
        if (at === null || requests.length === 0) return []

        const name = textOf(rule.name) ?? `#${ruleId}`
        return [
            {
                ruleId,
                name,
                tag: findTag(name),
                sensorName: sensorNameOf(rule, sensors),
                at,
                requests,
            },
        ]
    }).flat()
}

function sensorNameOf(rule: Fields, sensors: Fields): string | null {
    const device = sensorIdsReadBy(rule)
        .map((id) => fieldsOf(sensors[id]))
        .find(({ type }) => /^(ZLL|ZGP)/.test(textOf(type) ?? ''))
    return textOf(device?.name)
}
