import { partition } from 'es-toolkit'
import { resourceOf, type Operation } from '../sync/diff'
import { letterOf } from '../sync/tag'

/** The letter of a switch's parts that switch lights off. They rely on no other part. */
export const OFF_PART = 'o'

export function isOffPart(part: { tag: string | null }): boolean {
    return letterOf(part) === OFF_PART
}

/**
 * Orders a write so that the switch can switch its lights off wherever the write is cut off.
 *
 * Old and new rules on one button both fire, in an unknown order. So the new off rules come
 * first, and the old ones go last. If an off rule goes at all, the other old rules go before
 * the other new ones come, or each version could undo the other's off.
 */
export function orderSwitchOperations(operations: Operation[]): Operation[] {
    const steps = operations.flatMap((operation): Operation[] =>
        operation.kind === 'update' && isOffRule(operation)
            ? [
                  { kind: 'create', desired: operation.desired },
                  { kind: 'delete', held: operation.held },
              ]
            : [operation],
    )
    const [deletions, writes] = partition(
        steps,
        ({ kind }): boolean => kind === 'delete',
    )
    const [old, next] = [byRole(deletions), byRole(writes)]
    const otherRules =
        old.offRules.length > 0
            ? [...old.otherRules, ...next.otherRules]
            : [...next.otherRules, ...old.otherRules]
    return [
        ...next.rest,
        ...next.offRules,
        ...otherRules,
        ...old.offRules,
        ...old.rest,
    ]
}

function byRole(
    operations: Operation[],
): Record<'offRules' | 'otherRules' | 'rest', Operation[]> {
    const [rules, rest] = partition(
        operations,
        (each) => resourceOf(each).type === 'rule',
    )
    const [offRules, otherRules] = partition(rules, isOffRule)
    return { offRules, otherRules, rest }
}

function isOffRule(operation: Operation): boolean {
    const resource = resourceOf(operation)
    return resource.type === 'rule' && isOffPart(resource)
}
