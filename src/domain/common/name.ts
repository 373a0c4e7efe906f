import { deburr } from 'es-toolkit'

/** The bridge's limit, which the app's own names share. */
export const MAX_NAME_LENGTH = 32

/** The name with the lowest number after it that makes it unlike those taken. */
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

const collator = new Intl.Collator(undefined, { numeric: true })

/** In the order of the alphabet, with "Light 2" before "Light 10". */
export function sortByName<Item extends { name: string }>(
    items: Item[],
): Item[] {
    return [...items].sort((a, b) => collator.compare(a.name, b.name))
}

/** Whether each word of a search is in one of the names, whatever its case and accents. */
export function matchesSearch(search: string, names: string[]): boolean {
    const words = plain(search).match(/\S+/g) ?? []
    return words.every((word) =>
        names.some((name) => plain(name).includes(word)),
    )
}

function plain(text: string): string {
    return deburr(text).toLowerCase()
}
