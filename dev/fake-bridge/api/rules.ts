import type { ById, WireRule } from '../wire'
import { bridgeTime, lowestFreeId, type Model } from '../simulation/model'
import {
    cancelDelay,
    parseInterval,
    sensorValue,
} from '../simulation/ruleEngine'
import { parseDuration } from '../simulation/timePattern'
import { stamp } from '../simulation/wallClock'
import {
    enabledOrDisabled,
    flag,
    isBody,
    isCommand,
    isList,
    readCreation,
    readEdit,
    type Check,
    type Checks,
} from './checks'
import { validName } from './names'
import { ownerAsRead } from './quirks'
import {
    created,
    deleted,
    Refusal,
    type Entry,
    type ErrorType,
} from './replies'
import { find, viewAll, type Call, type Routes } from './route'

const MOST_ITEMS = 8
const ACTION_ADDRESS = /^\/(lights|groups|scenes|schedules|sensors)\//

function viewRule(model: Model, rule: WireRule): WireRule {
    return { ...rule, owner: ownerAsRead(model, rule.owner) }
}

export function viewRules(model: Model): ById<WireRule> {
    return viewAll(model.rules, (rule) => viewRule(model, rule))
}

function isCondition(model: Model, condition: unknown): boolean {
    if (!isBody(condition)) return false
    const { address, operator, value } = condition
    const reading = sensorValue(model, String(address))
    if (operator === 'dx') return reading !== undefined && value === undefined
    if (typeof value !== 'string') return false
    if (address === '/config/localtime') {
        const isInterval = operator === 'in' || operator === 'not in'
        return (
            isInterval &&
            model.timeZone !== 'none' &&
            parseInterval(value) !== null
        )
    }
    if (reading === undefined) return false
    if (operator === 'ddx') return parseDuration(value) !== null
    return operator === 'eq' && /^(true|false|\d+)$/.test(value)
}

function isAction(action: unknown): boolean {
    return isCommand(action) && ACTION_ADDRESS.test(action.address)
}

function listOf(isItem: (item: unknown) => boolean, error: ErrorType): Check {
    return (items) => {
        if (!isList(items) || items.length === 0) return error
        if (items.length > MOST_ITEMS) return 11
        return items.every(isItem) ? null : error
    }
}

function ruleChecks(model: Model): Checks<WireRule> {
    return {
        name: validName,
        status: enabledOrDisabled,
        conditions: listOf((condition) => isCondition(model, condition), 607),
        actions: listOf(isAction, 608),
    }
}

function create(call: Call): Entry[] {
    const { model, address, username } = call
    const checks: Checks<WireRule> = { ...ruleChecks(model), recycle: flag }
    const fields = readCreation(call, checks, ['conditions', 'actions'])
    if (model.rules.size >= model.limits.rules) throw new Refusal(601, address)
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
    return created(id)
}

function edit(call: Call): Entry[] {
    const { model, id } = call
    const rule = find(model.rules, call)
    const { accepted, reply } = readEdit(call, ruleChecks(model))
    Object.assign(rule, accepted)
    if (accepted.conditions) cancelDelay(model, id)
    return reply
}

function remove(call: Call): Entry[] {
    const { model, id, address } = call
    find(model.rules, call)
    model.rules.delete(id)
    cancelDelay(model, id)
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
