import { parseInstant } from '../../domain/time/time'

// Bridges and lights of many makes and ages leave fields out or fill them with
// nonsense, so a reply is read field by field and an odd one counts as absent.

export type Fields = Record<string, unknown>

/** For parsed JSON, in which any object that is no list is plain. */
export function isFields(value: unknown): value is Fields {
    return typeof value === 'object' && value !== null && !Array.isArray(value)
}

export function fieldsOf(value: unknown): Fields {
    return isFields(value) ? value : {}
}

export function listOf(value: unknown): unknown[] {
    return Array.isArray(value) ? value : []
}

export function textOf(value: unknown): string | null {
    return typeof value === 'string' && value.trim() !== '' ? value : null
}

export function textsOf(value: unknown): string[] {
    return listOf(value).flatMap((item) => textOf(item) ?? [])
}

export function numberOf(value: unknown): number | null {
    return typeof value === 'number' ? value : null
}

/** The bridge writes UTC without a "Z". */
export function instantOf(value: unknown): number | null {
    const instant = parseInstant(`${textOf(value) ?? ''}Z`)
    return Number.isNaN(instant) ? null : instant
}

/** Reads each resource of a reply that is keyed by id. */
export function mapResources<T>(
    reply: Fields,
    read: (id: string, fields: Fields) => T,
): T[] {
    return Object.entries(reply).map(([id, value]) => read(id, fieldsOf(value)))
}
