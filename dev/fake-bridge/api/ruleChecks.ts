import { uniqBy } from 'es-toolkit'
import { readAttribute } from '../simulation/attributes'
import { hasApi, type Model } from '../simulation/model'
import { resourceAt, resourcesUsedBy } from '../simulation/resources'
import { parseDuration } from '../simulation/timePattern'
import { parseWindow, windowLength } from '../simulation/timeWindow'
import { MINUTE_MS } from '../simulation/wallClock'
import type { WireCommand, WireCondition } from '../wire'
import { isBody, isCommand, isList, text, type Check } from './checks'

const MOST_ITEMS = 8
const LONGEST_ADDRESS = 32
const LONGEST_VALUE = 64
const LONGEST_BODY = 90
const LONGEST_WINDOW_MS = 23 * 60 * MINUTE_MS

const ACTION_ADDRESS = /^\/(lights|groups|scenes|schedules|sensors)\//
// Told by name, since an attribute reads null until its sensor first reports.
const BOOLEAN_ATTRIBUTE =
    /\/(on|any_on|all_on|daylight|dark|flag|presence|open)$/

function fits(value: string, longest: number): boolean {
    return text(0, longest)(value) === null
}

function isCondition(value: unknown): value is WireCondition {
    return (
        isBody(value) &&
        typeof value.address === 'string' &&
        typeof value.operator === 'string' &&
        (value.value === undefined || typeof value.value === 'string')
    )
}

function isValidOnClock(
    model: Model,
    { operator, value = '' }: WireCondition,
): boolean {
    if (operator !== 'in' && operator !== 'not in') return false
    if (!hasApi(model, 14) || model.timeZone === 'none') return false
    const window = parseWindow(value)
    return window !== null && windowLength(window) <= LONGEST_WINDOW_MS
}

function isValidComparison({
    address,
    operator,
    value = '',
}: WireCondition): boolean {
    if (BOOLEAN_ATTRIBUTE.test(address)) {
        return operator === 'eq' && (value === 'true' || value === 'false')
    }
    return !address.endsWith('/lastupdated') && /^-?\d+$/.test(value)
}

function isValidOnAttribute(model: Model, condition: WireCondition): boolean {
    const { address, operator, value } = condition
    if (readAttribute(model, address) === undefined) return false
    switch (operator) {
        case 'eq':
        case 'gt':
        case 'lt':
            return isValidComparison(condition)
        case 'dx':
            return value === undefined
        case 'ddx':
        case 'stable':
        case 'not stable':
            return hasApi(model, 13) && parseDuration(value ?? '') !== null
        default:
            return false
    }
}

function isValidCondition(model: Model, condition: WireCondition): boolean {
    const { address, value = '' } = condition
    // A dial's address is always longer than the documented limit, yet bridges hold rules on it.
    const isDial = address.endsWith('/expectedrotation')
    if (!isDial && !fits(address, LONGEST_ADDRESS)) return false
    if (!fits(value, LONGEST_VALUE)) return false
    return address === '/config/localtime'
        ? isValidOnClock(model, condition)
        : isValidOnAttribute(model, condition)
}

function canBeCombined(conditions: WireCondition[]): boolean {
    const count = (operator: string): number =>
        conditions.filter((it) => it.operator === operator).length
    if (count('dx') > 0 && count('ddx') > 0) return false
    if (count('in') > 0 && count('not in') > 0) return false
    return count('in') <= 1
}

function isValidAction(model: Model, action: WireCommand): boolean {
    const used = resourcesUsedBy({ conditions: [], actions: [action] })
    return (
        ACTION_ADDRESS.test(action.address) &&
        fits(action.address, LONGEST_ADDRESS) &&
        fits(JSON.stringify(action.body), LONGEST_BODY) &&
        used.every((address) => resourceAt(model, address))
    )
}

export function validConditions(model: Model): Check {
    return (conditions) => {
        if (!isList(conditions) || conditions.length === 0) return 607
        if (conditions.length > MOST_ITEMS) return 11
        const isValid =
            conditions.every(isCondition) &&
            conditions.every((it) => isValidCondition(model, it)) &&
            canBeCombined(conditions)
        return isValid ? null : 607
    }
}

export function validActions(model: Model): Check {
    return (actions) => {
        if (!isList(actions) || actions.length === 0) return 608
        if (actions.length > MOST_ITEMS) return 11
        const isValid =
            actions.every(isCommand) &&
            actions.every((it) => isValidAction(model, it)) &&
            uniqBy(actions, (it) => it.address).length === actions.length
        return isValid ? null : 608
    }
}
