import { BackupError } from './backupError'

// These checks come before the parser and the schema, whose time and memory grow
// with each entry, valid or not.

/** The format itself is eight levels deep. */
const MAX_DEPTH = 16

/** The most entries that a list or an object may have, by its key. Each is far above real use. */
const MAX_ENTRIES = new Map<unknown, number>([
    ['presets', 2000],
    ['groups', 250],
    ['geoProfiles', 250],
    ['accessories', 250],
    ['widgetSlots', 16],
    ['weekdays', 14],
])
const DEFAULT_MAX_ENTRIES = 1000

type Path = (string | number)[]

export function assertShallow(json: string): void {
    // Other files, such as pictures, have brackets by chance.
    if (!/^[[{]/.test(json)) return

    let depth = 0
    let isInString = false
    let isEscaped = false
    for (const character of json) {
        if (isEscaped) isEscaped = false
        else if (character === '"') isInString = !isInString
        else if (isInString) isEscaped = character === '\\'
        else if ('[{'.includes(character)) depth += 1
        else if (']}'.includes(character)) depth -= 1

        if (depth > MAX_DEPTH) throw new BackupError('tooDeep')
    }
}

export function assertFewEntries(value: object, path: Path = []): void {
    const limit = MAX_ENTRIES.get(path.at(-1)) ?? DEFAULT_MAX_ENTRIES
    const isList = Array.isArray(value)
    if ((isList ? value : Object.keys(value)).length > limit)
        throw new BackupError('tooMany', formatPath(path), limit)

    const entries: Iterable<[string | number, unknown]> = isList
        ? value.entries()
        : Object.entries(value)
    for (const [key, entry] of entries) {
        if (typeof entry === 'object' && entry !== null)
            assertFewEntries(entry, [...path, key])
    }
}

function formatPath(path: Path): string {
    return path
        .map((key) =>
            typeof key === 'number' ? `[${String(key)}]` : `.${key}`,
        )
        .join('')
        .slice(1)
}
