import { sumBy } from 'es-toolkit'
import type { ById, WireRule } from '../wire'
import { bridgeTime, lowestFreeId, type Model } from '../simulation/model'
import {
    deleteResource,
    resourceAt,
    resourcesUsedBy,
} from '../simulation/resources'
import { planRule } from '../simulation/ruleEngine'
import { stamp } from '../simulation/wallClock'
import {
    enabledOrDisabled,
    flag,
    readCreation,
    readEdit,
    type Checks,
} from './checks'
import { validName } from './names'
import { ownerAsRead } from './quirks'
import { created, deleted, Refusal, type Entry } from './replies'
import { find, viewAll, type Call, type Routes } from './route'
import { validActions, validConditions } from './ruleChecks'

function viewRule(model: Model, rule: WireRule): WireRule {
    return { ...rule, owner: ownerAsRead(model, rule.owner) }
}

export function viewRules(model: Model): ById<WireRule> {
    return viewAll(model.rules, (rule) => viewRule(model, rule))
}

export function countRuleItems(
    model: Model,
    list: 'conditions' | 'actions',
): number {
    return sumBy([...model.rules.values()], (rule) => rule[list].length)
}

function requireSpace(
    { model, address }: Call,
    wanted: Partial<WireRule>,
    replaced?: WireRule,
): void {
    for (const list of ['conditions', 'actions'] as const) {
        const more =
            (wanted[list]?.length ?? 0) - (replaced?.[list].length ?? 0)
        const free = model.limits[list] - countRuleItems(model, list)
        if (more > Math.max(0, free)) throw new Refusal(601, address)
    }
}

function ruleChecks(model: Model): Checks<WireRule> {
    return {
        name: validName,
        status: enabledOrDisabled,
        conditions: validConditions(model),
        actions: validActions(model),
    }
}

function create(call: Call): Entry[] {
    const { model, address, username } = call
    const checks: Checks<WireRule> = { ...ruleChecks(model), recycle: flag }
    const fields = readCreation(call, checks, ['conditions', 'actions'])
    if (model.rules.size >= model.limits.rules) throw new Refusal(601, address)
    requireSpace(call, fields)
    const id = lowestFreeId(model.rules)
    model.rules.set(id, {
        name: `Rule ${id}`,
        owner: username,
        status: 'enabled',
        created: stamp(bridgeTime(model)),
        lasttriggered: 'none',
        timestriggered: 0,
        recycle: false,
        ...fields,
    })
    planRule(model, id)
    return created(id)
}

/** One request may both replace what is missing and enable the rule. */
function canBeEnabled(call: Call, rule: WireRule): boolean {
    const { accepted } = readEdit(call, ruleChecks(call.model))
    return resourcesUsedBy({ ...rule, ...accepted }).every((address) =>
        resourceAt(call.model, address),
    )
}

function edit(call: Call): Entry[] {
    const { model, id } = call
    const rule = find(model.rules, call)
    const { accepted, reply } = readEdit<WireRule>(call, {
        ...ruleChecks(model),
        status: (status) =>
            status === 'enabled' && !canBeEnabled(call, rule)
                ? 609
                : enabledOrDisabled(status),
    })
    requireSpace(call, accepted, rule)
    Object.assign(rule, accepted)
    planRule(model, id)
    return reply
}

function remove(call: Call): Entry[] {
    const { model, id, address } = call
    find(model.rules, call)
    deleteResource(model, 'rules', id)
    return deleted(address)
}

export const ruleRoutes: Routes = {
    'GET /rules': ({ model }) => viewRules(model),
    'GET /rules/:id': (call) =>
        viewRule(call.model, find(call.model.rules, call)),
    'POST /rules': create,
    'PUT /rules/:id': edit,
    'DELETE /rules/:id': remove,
}
