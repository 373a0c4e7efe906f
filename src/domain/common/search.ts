import { deburr } from 'es-toolkit'

/** Whether each word of a search is in one of the names, ignoring case and accents. */
export function matchesSearch(search: string, names: string[]): boolean {
    const words = normalize(search).match(/\S+/g) ?? []
    return words.every((word) =>
        names.some((name) => normalize(name).includes(word)),
    )
}

function normalize(text: string): string {
    return deburr(text).toLowerCase()
}
