import { uniq } from 'es-toolkit'

/** The most that a bridge accepts in one search. */
const MAX_SERIALS = 10

/** Reads the six-character codes printed on lights. Null if the text holds anything else. */
export function parseSerials(text: string): string[] | null {
    const serials = uniq(
        text
            .toUpperCase()
            .split(/[\s,;]+/)
            .filter((word) => word !== ''),
    )
    const isValid =
        serials.length <= MAX_SERIALS &&
        serials.every((serial) => /^[\dA-Z]{6}$/.test(serial))
    return isValid ? serials : null
}
