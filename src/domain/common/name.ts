/** The bridge's limit, which the app's own names share. */
export const MAX_NAME_LENGTH = 32

/** Appends the lowest number, from 2, that makes the name unique. */
export function freeName(name: string, taken: string[]): string {
    for (let number = 2; ; number += 1) {
        const suffix = ` ${String(number)}`
        // The cut must not leave half an emoji.
        const stem = name
            .slice(0, MAX_NAME_LENGTH - suffix.length)
            .replace(/[\uD800-\uDBFF]$/, '')
            .trimEnd()
        if (!taken.includes(stem + suffix)) return stem + suffix
    }
}

/** Ignores letter case, outer spaces, and how an accent is encoded. */
export function comparableName({ name }: { name: string }): string {
    return name.normalize().trim().toLowerCase()
}
