import { isNotNil } from 'es-toolkit'
import { AppError, errorCodeOf } from '../../domain/common/appError'
import type { LightIdMap } from '../../domain/lights/knownLights'
import { firesOnTime } from '../../domain/sync/compare'
import type {
    BridgeResource,
    BridgeRule,
    DesiredRule,
} from '../../domain/sync/resource'
import { findTag } from '../../domain/sync/tag'
import { readAction, writeAction } from './actions'
import type { V1Client } from './client'
import { readCondition, writeCondition } from './conditions'
import { isOwnedBy, nameFor } from './owner'
import { fieldsOf, instantOf, listOf, textOf, type Fields } from './wire'

export function readRule(
    id: string,
    rule: Fields,
    credential: string,
    lightIds: LightIdMap,
): BridgeRule {
    return {
        type: 'rule',
        id,
        name: textOf(rule.name) ?? `#${id}`,
        tag: findTag(textOf(rule.name)),
        hasOurCredential: isOwnedBy(rule, credential),
        enabled: rule.status === 'enabled',
        createdAt: instantOf(rule.created),
        conditions: readAll(rule.conditions, (each) =>
            readCondition(each, lightIds),
        ),
        actions: readAll(rule.actions, (each) => readAction(each, lightIds)),
    }
}

export async function createRule(
    client: V1Client,
    desired: DesiredRule,
): Promise<string> {
    return client
        .create('/rules', {
            name: nameFor(desired.tag, await client.credential()),
            status: 'enabled',
            ...writeRule(desired, client.lightIds()),
        })
        .catch(asRuleRefusal)
}

export async function updateRule(
    client: V1Client,
    held: BridgeResource,
    desired: DesiredRule,
): Promise<void> {
    const { conditions, actions } = writeRule(desired, client.lightIds())
    await client
        .put(`/rules/${held.id}`, {
            // Writing the conditions, even unchanged, may end a delay that is running.
            conditions: firesOnTime(held, desired) ? undefined : conditions,
            actions,
        })
        .catch(asRuleRefusal)
}

/** For `catch`: a bridge that refuses a rule, or a sensor for one, may still take something simpler. */
export function asRuleRefusal(error: unknown): never {
    throw errorCodeOf(error) === 'refused' ? new AppError('ruleRefused') : error
}

function writeRule(
    { conditions, actions }: DesiredRule,
    lightIds: LightIdMap,
): { conditions: object[]; actions: object[] } {
    return {
        conditions: conditions.map((each) => writeCondition(each, lightIds)),
        actions: actions.map((each) => writeAction(each, lightIds)),
    }
}

/** Null unless every entry of the list can be read. */
function readAll<T>(
    list: unknown,
    read: (entry: Fields) => T | null,
): T[] | null {
    const entries = listOf(list).map((entry) => read(fieldsOf(entry)))
    return entries.every(isNotNil) ? entries : null
}
