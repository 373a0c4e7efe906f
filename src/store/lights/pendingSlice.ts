import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { LightChange, LightChanges } from '../../domain/light'

export interface PendingChange {
    ticket: string
    change: LightChange
}

interface Ticketed {
    ticket: string
    expected: LightChanges
}

interface PendingState {
    /** The commands under way for each light, the oldest first. */
    byLight: Record<string, PendingChange[]>
    /** The ticket of the last command that was given, for each light. */
    lastIssued: Record<string, string>
    /** The ticket of the last command that ended, for each light. */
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
            { payload }: PayloadAction<Ticketed[]>,
        ) {
            for (const { ticket, expected } of payload) {
                for (const [id, change] of Object.entries(expected)) {
                    byLight[id] = [...(byLight[id] ?? []), { ticket, change }]
                    lastIssued[id] = ticket
                }
            }
        },
        commandSettled(
            { byLight, lastSettled },
            { payload }: PayloadAction<Ticketed & { wasObeyed: boolean }>,
        ) {
            for (const id of Object.keys(payload.expected)) {
                byLight[id] = (byLight[id] ?? []).filter(
                    ({ ticket }) => ticket !== payload.ticket,
                )
                lastSettled[id] = payload.ticket
            }
        },
    },
})

export const { commandsIssued, commandSettled } = pendingSlice.actions
