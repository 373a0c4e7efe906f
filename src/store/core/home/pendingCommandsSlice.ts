import { createAction, type UnknownAction } from '@reduxjs/toolkit'
import type { LightChange, LightChanges } from '../../../domain/lights/light'
import type { V2Patch } from '../../../domain/v2/resource'

/**
 * Says that the owner only switched or dimmed. A command alone cannot tell: "on" carries
 * a brightness too, and dimming leaves out the lights that are off.
 */
export type Intent =
    { kind: 'switch' } | { kind: 'dim'; lightIds: string[]; bri: number }

export interface PendingChange {
    commandId: string
    change: LightChange
}

export interface IssuedCommand {
    commandId: string
    expected: LightChanges
    intent?: Intent
    patch?: V2Patch
    expiresAt?: number
}

export interface SettledCommand extends IssuedCommand {
    succeeded: boolean
    at: number
}

interface PendingCommands {
    /** The commands under way for each light, the oldest first. */
    byLight: Record<string, PendingChange[]>
    /** The id of the last command that was issued, for each light. */
    lastIssued: Record<string, string>
    /** The id of the last command that ended, for each light. */
    lastSettled: Record<string, string>
    /** When that was. */
    settledAt: Record<string, number>
}

const initialState: PendingCommands = {
    byLight: {},
    lastIssued: {},
    lastSettled: {},
    settledAt: {},
}

export const commandsIssued = createAction<IssuedCommand[]>(
    'pending/commandsIssued',
)
export const commandsSettled = createAction<SettledCommand[]>(
    'pending/commandsSettled',
)

/** A plain reducer, since Immer is too slow for a drag that changes every light at each step. */
export function pendingCommandsReducer(
    state: PendingCommands = initialState,
    action: UnknownAction,
): PendingCommands {
    if (commandsIssued.match(action)) return afterIssued(state, action.payload)
    if (commandsSettled.match(action))
        return afterSettled(state, action.payload)
    return state
}

function afterIssued(
    state: PendingCommands,
    commands: IssuedCommand[],
): PendingCommands {
    const byLight = { ...state.byLight }
    const lastIssued = { ...state.lastIssued }
    for (const { commandId, expected } of commands) {
        for (const [id, change] of Object.entries(expected)) {
            byLight[id] = [...(byLight[id] ?? []), { commandId, change }]
            lastIssued[id] = commandId
        }
    }
    return { ...state, byLight, lastIssued }
}

function afterSettled(
    state: PendingCommands,
    commands: SettledCommand[],
): PendingCommands {
    const byLight = { ...state.byLight }
    const lastSettled = { ...state.lastSettled }
    const settledAt = { ...state.settledAt }
    const lightIds = new Set<string>()
    for (const { commandId, expected, at } of commands) {
        for (const id of Object.keys(expected)) {
            lightIds.add(id)
            lastSettled[id] = commandId
            settledAt[id] = at
        }
    }

    const settledIds = new Set(commands.map(({ commandId }) => commandId))
    for (const id of lightIds) {
        byLight[id] = (byLight[id] ?? []).filter(
            ({ commandId }) => !settledIds.has(commandId),
        )
    }
    return { ...state, byLight, lastSettled, settledAt }
}
