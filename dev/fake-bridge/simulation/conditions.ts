import type { WireCondition } from '../wire'
import { readAttribute } from './attributes'
import { bridgeTime, type Model } from './model'
import { parseDuration } from './timePattern'
import { isWithin, nextEnd, nextStart, parseWindow } from './timeWindow'
import { wallTimeAt } from './wallClock'

/** The attributes that have just changed: each one's previous value, by address. */
export type Changes = Map<string, unknown>

/** The `PT…` value of a `ddx`, `stable` or `not stable` condition, in ms. */
export function durationOf({ value = '' }: WireCondition): number {
    return parseDuration(value) ?? 0
}

function satisfies(
    { operator, value }: WireCondition,
    reading: unknown,
): boolean {
    if (operator === 'eq') return String(reading) === value
    if (typeof reading !== 'number') return false
    return operator === 'gt' ? reading > Number(value) : reading < Number(value)
}

function isStable(model: Model, condition: WireCondition): boolean {
    const changedAt = model.ruleEngine.changedAt.get(condition.address)
    return (
        changedAt === undefined ||
        model.now - changedAt >= durationOf(condition)
    )
}

function isInWindow(model: Model, { value = '' }: WireCondition): boolean {
    const window = parseWindow(value)
    const wallTime = wallTimeAt(bridgeTime(model), model.timeZone)
    return window !== null && isWithin(window, wallTime)
}

/** `changes` is empty where the passing of time has triggered the rule. */
export function holds(
    model: Model,
    condition: WireCondition,
    changes: Changes,
): boolean {
    switch (condition.operator) {
        case 'eq':
        case 'gt':
        case 'lt':
            return satisfies(condition, readAttribute(model, condition.address))
        case 'dx':
            return changes.has(condition.address)
        case 'ddx':
            return (
                changes.size === 0 &&
                model.ruleEngine.delayEnds.get(condition) === model.now
            )
        case 'stable':
            return isStable(model, condition)
        case 'not stable':
            return !isStable(model, condition)
        case 'in':
            return isInWindow(model, condition)
        case 'not in':
            return !isInWindow(model, condition)
        default:
            return false
    }
}

/** A comparison that was already true before the change triggers nothing. */
export function isTriggeredBy(
    condition: WireCondition,
    changes: Changes,
): boolean {
    const { address, operator } = condition
    if (!changes.has(address)) return false
    if (operator === 'dx') return true
    const isComparison = ['eq', 'gt', 'lt'].includes(operator)
    return isComparison && !satisfies(condition, changes.get(address))
}

/** When time alone next makes the condition true, on the injected clock. */
export function nextTriggerTime(
    model: Model,
    condition: WireCondition,
): number | null {
    const { operator, value = '' } = condition
    if (operator === 'ddx') {
        const end = model.ruleEngine.delayEnds.get(condition)
        return end !== undefined && end > model.now ? end : null
    }
    const window = parseWindow(value)
    if (!window) return null
    const nextEdge = operator === 'in' ? nextStart : nextEnd
    const at = nextEdge(window, bridgeTime(model), model.timeZone)
    return at === null ? null : at - model.clockSkewMs
}
