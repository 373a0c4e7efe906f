import type { WireRule } from '../wire'
import { readAttribute } from './attributes'
import {
    durationOf,
    holds,
    isTriggeredBy,
    nextTriggerTime,
    type Changes,
} from './conditions'
import { bridgeTime, type Model } from './model'
import { stamp } from './wallClock'

// What a real bridge does about rules that trigger each other without end is
// not known. Disabling the rule ends the loop and lets a test notice it.
const MOST_FIRINGS_PER_CHAIN = 10

function fire(model: Model, rule: WireRule): void {
    const chain = model.ruleEngine.chain ?? new Map<WireRule, number>()
    const firings = (chain.get(rule) ?? 0) + 1
    if (firings > MOST_FIRINGS_PER_CHAIN) {
        rule.status = 'disabled'
        return
    }
    chain.set(rule, firings)
    rule.lasttriggered = stamp(bridgeTime(model))
    rule.timestriggered += 1

    // Queued, not run, so that every rule is evaluated before any action runs.
    model.events.add(model.now, 'rule actions', () => {
        model.ruleEngine.chain = chain
        for (const { method, address, body } of rule.actions) {
            const path = `/api/${rule.owner}${address}`
            model.perform({ method, path, body, source: 'rule' })
        }
        model.ruleEngine.chain = null
    })
}

function evaluate(model: Model, rule: WireRule, changes: Changes): void {
    if (rule.status !== 'enabled') return
    if (rule.conditions.every((it) => holds(model, it, changes))) {
        fire(model, rule)
    }
}

/** Queues the rule's next evaluation by time: a delay's end or a window's edge. */
export function planRule(model: Model, id: string): void {
    const key = `/rules/${id}`
    model.events.cancel(key)
    const rule = model.rules.get(id)
    if (rule?.status !== 'enabled') return
    // `dx` holds only during a change, so time alone never fires such a rule.
    if (rule.conditions.some(({ operator }) => operator === 'dx')) return
    const times = rule.conditions.flatMap(
        (it) => nextTriggerTime(model, it) ?? [],
    )
    if (times.length === 0) return
    model.events.add(Math.min(...times), key, () => {
        evaluate(model, rule, new Map())
        planRule(model, id)
    })
}

export function planRules(model: Model): void {
    for (const id of model.rules.keys()) planRule(model, id)
}

function triggerRules(model: Model, changes: Changes): void {
    for (const [id, rule] of model.rules) {
        if (rule.status !== 'enabled') continue
        const delayed = rule.conditions.filter(
            ({ operator, address }) =>
                operator === 'ddx' && changes.has(address),
        )
        for (const condition of delayed) {
            const end = model.now + durationOf(condition)
            model.ruleEngine.delayEnds.set(condition, end)
        }
        if (delayed.length > 0) planRule(model, id)
        if (rule.conditions.some((it) => isTriggeredBy(it, changes))) {
            evaluate(model, rule, changes)
        }
    }
}

/** Runs `update`, and triggers the rules on those addresses whose value it changed. */
export function updateAttributes(
    model: Model,
    addresses: string[],
    update: () => void,
): void {
    const changes: Changes = new Map(
        addresses.map((address) => [address, readAttribute(model, address)]),
    )
    update()
    for (const [address, before] of changes) {
        if (readAttribute(model, address) === before) changes.delete(address)
        else model.ruleEngine.changedAt.set(address, model.now)
    }
    if (changes.size > 0) triggerRules(model, changes)
}

/** A real bridge may lose its pending delays in a restart, so this one does. */
export function restartRules(model: Model): void {
    for (const rule of model.rules.values()) {
        rule.timestriggered = 0
        rule.lasttriggered = 'none'
    }
    model.ruleEngine.delayEnds = new WeakMap()
    planRules(model)
}
