import { createHash } from 'node:crypto'
import { weakMapMemoize } from '@reduxjs/toolkit'
import { memoize } from 'es-toolkit'

const uuidOf = memoize((text: string): string =>
    createHash('sha256')
        .update(text)
        .digest('hex')
        .slice(0, 30)
        .replace(/^(.{8})(.{4})(.{3})(.{3})/, '$1-$2-4$3-8$4-'),
)

/** A resource's UUID follows from its type and its id in the home. */
export function v2Id(type: string, id: string): string {
    return uuidOf(`${type}/${id}`)
}

export const reference = weakMapMemoize(
    (rtype: string, id: string): { rid: string; rtype: string } => ({
        rid: v2Id(rtype, id),
        rtype,
    }),
)

export function identity(
    type: string,
    id: string,
): { id: string; type: string } {
    return { id: v2Id(type, id), type }
}

/** Buttons are counted from 1. */
export function buttonIdOf(address: string, button: number): string {
    return v2Id('button', `${address}/${String(button)}`)
}
