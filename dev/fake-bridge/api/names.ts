import { text, type Check } from './checks'

const LONGEST_NAME = 32

export const validName: Check = text(1, LONGEST_NAME)

/** Appends a number where the name is taken: "Tea" becomes "Tea 1". */
export function distinctName(name: string, others: { name: string }[]): string {
    const taken = new Set(others.map((other) => other.name))
    let candidate = name
    let number = 0
    while (taken.has(candidate)) {
        number += 1
        const suffix = ` ${String(number)}`
        candidate = name.slice(0, LONGEST_NAME - suffix.length) + suffix
    }
    return candidate
}
