import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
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

interface SettledCommand extends IssuedCommand {
    succeeded: boolean
    at: number
}

interface PendingState {
    /** The commands under way for each light, the oldest first. */
    byLight: Record<string, PendingChange[]>
    /** The id of the last command that was issued, for each light. */
    lastIssued: Record<string, string>
    /** The id of the last command that ended, for each light. */
    lastSettled: Record<string, string>
    /** When that was. */
    settledAt: Record<string, number>
}

const initialState: PendingState = {
    byLight: {},
    lastIssued: {},
    lastSettled: {},
    settledAt: {},
}

export const pendingSlice = createSlice({
    name: 'pending',
    initialState,
    reducers: {
        commandsIssued(
            { byLight, lastIssued },
            { payload }: PayloadAction<IssuedCommand[]>,
        ) {
            for (const { commandId, expected } of payload) {
                for (const [id, change] of Object.entries(expected)) {
                    byLight[id] = [
                        ...(byLight[id] ?? []),
                        { commandId, change },
                    ]
                    lastIssued[id] = commandId
                }
            }
        },
        commandSettled(
            { byLight, lastSettled, settledAt },
            { payload }: PayloadAction<SettledCommand>,
        ) {
            for (const id of Object.keys(payload.expected)) {
                byLight[id] = (byLight[id] ?? []).filter(
                    ({ commandId }) => commandId !== payload.commandId,
                )
                lastSettled[id] = payload.commandId
                settledAt[id] = payload.at
            }
        },
    },
})

export const { commandsIssued, commandSettled } = pendingSlice.actions
