import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { LightChange, LightChanges } from '../../../domain/lights/light'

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

interface IssuedCommand {
    commandId: string
    expected: LightChanges
    intent?: Intent
}

interface PendingState {
    /** The commands under way for each light, the oldest first. */
    byLight: Record<string, PendingChange[]>
    /** The id of the last command that was issued, for each light. */
    lastIssued: Record<string, string>
    /** The id of the last command that ended, for each light. */
    lastSettled: Record<string, string>
}

const initialState: PendingState = {
    byLight: {},
    lastIssued: {},
    lastSettled: {},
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
            { byLight, lastSettled },
            { payload }: PayloadAction<IssuedCommand & { succeeded: boolean }>,
        ) {
            for (const id of Object.keys(payload.expected)) {
                byLight[id] = (byLight[id] ?? []).filter(
                    ({ commandId }) => commandId !== payload.commandId,
                )
                lastSettled[id] = payload.commandId
            }
        },
    },
})

export const { commandsIssued, commandSettled } = pendingSlice.actions
