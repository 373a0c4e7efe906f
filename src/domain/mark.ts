import hash from '@emotion/hash'

// A mark is "eg:", a short form of an item's uuid, and a letter for the part of
// that item. It fits the 16 characters of a scene's appdata. Bridges hold marks
// from earlier releases, so this form must never change.
const MARK = /\beg:[a-z\d]{7}:[a-z]\b/

const PART_LETTERS = { start: 's', main: 'm', end: 'e' }

/** A fade has a start and an end beside its main part. */
export type Part = keyof typeof PART_LETTERS

/** What the marks of all an item's parts begin with. */
export function ownerMark(itemId: string): string {
    return `eg:${hash(itemId).padStart(7, '0')}`
}

export function markOf(itemId: string, part: Part): string {
    return `${ownerMark(itemId)}:${PART_LETTERS[part]}`
}

/** The `ownerMark` within a mark; empty for what has none. */
export function ownerOf({ mark }: { mark: string | null }): string {
    return mark?.slice(0, mark.lastIndexOf(':')) ?? ''
}

export function isMainPart({ mark }: { mark: string | null }): boolean {
    return mark?.endsWith(PART_LETTERS.main) ?? false
}

export function findMark(text: string | null): string | null {
    return MARK.exec(text ?? '')?.[0] ?? null
}
