import hash from '@emotion/hash'

// Each resource that the app writes to the bridge carries a tag: "eg:", a short
// form of its item's uuid, and a letter for the part of that item. A tag fits
// the 16 characters of a scene's appdata. Bridges hold tags from earlier
// releases, so this form must never change.
const TAG = /\beg:[a-z\d]{7}:[a-z]\b/

/** The letter of an item's only part, or of its most important one. */
export const MAIN_PART = 'm'
/** The letter of a schedule or rule that recalls another part's scene a second time. */
export const REPEAT_PART = 'r'

interface Tagged {
    tag: string | null
}

/** What the tags of all an item's parts begin with. */
export function tagPrefixFor(itemId: string): string {
    return `eg:${hash(itemId).padStart(7, '0')}`
}

export function tagFor(itemId: string, part: string = MAIN_PART): string {
    return `${tagPrefixFor(itemId)}:${part}`
}

export function hasTag({ tag }: Tagged): boolean {
    return tag !== null
}

/** Empty for a resource that has no tag. */
export function tagPrefixOf({ tag }: Tagged): string {
    return tag?.slice(0, tag.lastIndexOf(':')) ?? ''
}

export function isMainPart({ tag }: Tagged): boolean {
    return tag?.endsWith(`:${MAIN_PART}`) ?? false
}

export function withoutRepeat<Part extends Tagged>(parts: Part[]): Part[] {
    return parts.filter(({ tag }) => !tag?.endsWith(`:${REPEAT_PART}`))
}

export function findTag(text: string | null): string | null {
    return TAG.exec(text ?? '')?.[0] ?? null
}
