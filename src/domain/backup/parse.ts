import { attempt, compact, isPlainObject, mapValues } from 'es-toolkit'
import { ValidationError } from 'yup'
import { BackupError, type BackupErrorCode } from './backupError'
import { itemsShape } from './fileItems'
import { assertUsableEnds } from './fileScheduleOptions'
import { fileSchema, KNOWN_VERSIONS, type BackupFile } from './fileSchema'
import { assertStates } from './fileStates'
import { assertFewEntries, assertShallow } from './limits'

export const MAX_BACKUP_BYTES = 5 * 1024 * 1024

const ERROR_CODE_BY_TEST = new Map<unknown, BackupErrorCode>([
    ['optionality', 'missing'],
    ['nullable', 'missing'],
    ['required', 'missing'],
    ['typeError', 'wrongType'],
    ['matches', 'wrongForm'],
    ['integer', 'wrongForm'],
    ['oneOf', 'unknownValue'],
    ['duplicate', 'duplicate'],
    ['nameLength', 'nameTooLong'],
])

/** Throws a BackupError that names the cause and the path. */
export function parseBackup(text: string): BackupFile {
    // Trimming also takes off a byte order mark.
    const json = text.trim()
    assertShallow(json)
    const [notJson, data] = attempt((): unknown => JSON.parse(json))
    if (notJson) throw new BackupError('notJson')
    if (!isPlainObject(data) || !('version' in data && 'exportedAt' in data))
        throw new BackupError('otherApp')
    if (
        typeof data.version === 'number' &&
        !KNOWN_VERSIONS.includes(data.version)
    )
        throw new BackupError('unknownVersion', 'version', data.version)
    if (!('presets' in data || 'alarms' in data))
        throw new BackupError('otherApp')

    assertFewEntries(data)
    const file = validate(data)
    const {
        presets,
        alarms,
        groups,
        geoProfiles,
        lights = [],
        widgetSlots,
    } = file
    for (const [index, { states }] of presets.entries())
        assertStates(states, `presets[${String(index)}].states`)
    assertUsableEnds(alarms)
    // Tags on the bridge are made from these ids, so they must be unique across these lists.
    assertUnique('id', {
        presets,
        ...mapValues(itemsShape, (_schema, listName) => file[listName] ?? []),
        away: compact([file.away]),
    })
    assertUnique('id', { groups })
    assertUnique('id', { geoProfiles })
    assertUnique('id', { lights })
    assertUnique('index', { widgetSlots })
    return file
}

function validate(data: unknown): BackupFile {
    try {
        return fileSchema.validateSync(data, { strict: true })
    } catch (error) {
        if (!(error instanceof ValidationError)) throw error
        throw new BackupError(
            ERROR_CODE_BY_TEST.get(error.type) ?? 'outOfRange',
            error.path,
            error.params?.value,
        )
    }
}

function assertUnique<Key extends string>(
    key: Key,
    lists: Record<string, Record<Key, unknown>[]>,
): void {
    const seen = new Set<unknown>()
    for (const [listName, items] of Object.entries(lists)) {
        for (const [index, item] of items.entries()) {
            if (seen.has(item[key]))
                throw new BackupError(
                    'duplicate',
                    `${listName}[${String(index)}].${key}`,
                    item[key],
                )
            seen.add(item[key])
        }
    }
}
