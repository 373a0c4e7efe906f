import hash from '@emotion/hash'

// Each resource that the app writes to the bridge carries a tag: "eg:", a short
// form of its item's uuid, and a letter for the part of that item, perhaps with a
// number. A tag fits the 16 characters of a scene's appdata. Bridges hold tags
// from earlier releases, so these must always be read.
const TAG = /\beg:[a-z\d]{7}:[a-z]\d{0,4}\b/

/** The letter of an item's only part, or of its most important one. */
export const MAIN_PART = 'm'
/** The letter of a schedule or rule that recalls another part's scene a second time. */
export const REPEAT_PART = 'r'
/** The letter of a schedule that only sets the sensor on which the item's rules act. */
export const TRIGGER_PART = 't'
/** The letter of a timer that waits until a rule starts it. */
export const TIMER_PART = 'd'
/** The letter of a scene in which the bridge itself stores the states of the lights. */
export const STORED_PART = 'b'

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

export function letterOf({ tag }: Tagged): string {
    return tag?.charAt(tag.lastIndexOf(':') + 1) ?? ''
}

/**
 * A part with a number only serves the others, so it does not tell when the item fires.
 * The bridge itself starts such a schedule, or lets it run out.
 */
export function isSupportingPart({ tag }: Tagged): boolean {
    return /\d$/.test(tag ?? '')
}

export function isStoredPart(part: Tagged): boolean {
    return letterOf(part) === STORED_PART
}

export function withoutRepeat<Part extends Tagged>(parts: Part[]): Part[] {
    return parts.filter(({ tag }) => !tag?.endsWith(`:${REPEAT_PART}`))
}

export function findTag(text: string | null): string | null {
    return TAG.exec(text ?? '')?.[0] ?? null
}

/** The tag of the nth supporting part with this letter, counted from 0. */
export function numbered(tag: string, index = 0): string {
    return `${tag}${String(index + 1)}`
}
