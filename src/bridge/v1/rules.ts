import { isNotNil } from 'es-toolkit'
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
): BridgeRule {
    return {
        type: 'rule',
        id,
        name: textOf(rule.name) ?? `#${id}`,
        tag: findTag(textOf(rule.name)),
        hasOurCredential: isOwnedBy(rule, credential),
        enabled: rule.status === 'enabled',
        createdAt: instantOf(rule.created),
        conditions: readAll(rule.conditions, readCondition),
        actions: readAll(rule.actions, readAction),
    }
}

export async function createRule(
    client: V1Client,
    { tag, conditions, actions }: DesiredRule,
): Promise<string> {
    return client.create('/rules', {
        name: nameFor(tag, await client.credential()),
        status: 'enabled',
        conditions: conditions.map(writeCondition),
        actions: actions.map(writeAction),
    })
}

export function updateRule(
    client: V1Client,
    held: BridgeResource,
    desired: DesiredRule,
): Promise<void> {
    return client.put(`/rules/${held.id}`, {
        // Writing the conditions, even unchanged, may end a delay that is running.
        conditions: firesOnTime(held, desired)
            ? undefined
            : desired.conditions.map(writeCondition),
        actions: desired.actions.map(writeAction),
    })
}

/** Null unless every entry of the list can be read. */
function readAll<T>(
    list: unknown,
    read: (entry: Fields) => T | null,
): T[] | null {
    const entries = listOf(list).map((entry) => read(fieldsOf(entry)))
    return entries.every(isNotNil) ? entries : null
}
