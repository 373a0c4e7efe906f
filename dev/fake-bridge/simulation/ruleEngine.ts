import type { Body, WireCondition, WireRule } from '../wire'
import { bridgeTime, type Model } from './model'
import { parseDuration } from './timePattern'
import {
    DAY_MS,
    isOnWeekday,
    midnightOf,
    parseTimeOfDay,
    parseWeekdays,
    stamp,
    wallTimeAt,
} from './wallClock'

interface Interval {
    mask: number
    from: number
    to: number
}

/** `T20:00:00/T08:00:00`, perhaps after `W124/`. */
export function parseInterval(text: string): Interval | null {
    const [, days = 'W127', start = '', end = ''] =
        /^(?:(W\d+)\/)?T([\d:]+)\/T([\d:]+)$/.exec(text) ?? []
    const mask = parseWeekdays(days)
    const from = parseTimeOfDay(start)
    const to = parseTimeOfDay(end)
    return mask === null || from === null || to === null
        ? null
        : { mask, from, to }
}

function isWithin({ mask, from, to }: Interval, wallTime: number): boolean {
    const time = wallTime - midnightOf(wallTime)
    const startedToday = time >= from && isOnWeekday(wallTime, mask)
    if (from <= to) return startedToday && time < to
    return startedToday || (time < to && isOnWeekday(wallTime - DAY_MS, mask))
}

/** The value at `/sensors/<id>/state/<name>`; undefined where there is none. */
export function sensorValue(model: Model, address: string): unknown {
    const [, id = '', name = ''] =
        /^\/sensors\/(\w+)\/state\/(\w+)$/.exec(address) ?? []
    const state: Body = model.sensors.get(id)?.state ?? {}
    return Object.hasOwn(state, name) ? state[name] : undefined
}

function holds(
    model: Model,
    condition: WireCondition,
    changed: string[],
): boolean {
    const { address, operator, value = '' } = condition
    if (operator === 'dx' || operator === 'ddx')
        return changed.includes(address)
    if (operator === 'eq') return String(sensorValue(model, address)) === value
    const interval = parseInterval(value)
    if (!interval) return false
    const within = isWithin(interval, wallTimeAt(model.now, model.timeZone))
    return operator === 'in' ? within : !within
}

function tryRule(model: Model, rule: WireRule, changed: string[]): void {
    if (rule.status !== 'enabled') return
    if (!rule.conditions.every((it) => holds(model, it, changed))) return
    rule.lasttriggered = stamp(bridgeTime(model))
    rule.timestriggered += 1
    for (const { method, address, body } of rule.actions) {
        model.perform({
            method,
            path: `/api/${rule.owner}${address}`,
            body,
            source: 'rule',
        })
    }
}

export function cancelDelay(model: Model, ruleId: string): void {
    model.events.cancel(`rule ${ruleId}`)
}

/** Tries each rule that watches a changed address, after its delay if any. */
export function triggerRules(model: Model, changed: string[]): void {
    for (const [id, rule] of model.rules) {
        const watching = rule.conditions.filter((it) =>
            changed.includes(it.address),
        )
        if (watching.length === 0) continue
        const delayed = watching.find((it) => it.operator === 'ddx')
        const delayMs = parseDuration(delayed?.value ?? '') ?? 0
        cancelDelay(model, id)
        model.events.add(model.now + delayMs, `rule ${id}`, () => {
            tryRule(model, rule, changed)
        })
    }
}
