import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { without } from 'es-toolkit'
import type { LanguageChoice } from '../../../i18n/languages'
import { scheduleSaved } from '../userData/userDataSlice'

export interface Preferences {
    language: LanguageChoice
    /** A room in neither list is folded or not by the size of the home. */
    collapsedRoomIds: string[]
    expandedRoomIds?: string[]
    isWakeUpCardDismissed?: boolean
    /** When the owner last said that the bridge was not reset. */
    resetDismissedAt?: number
}

const initialState: Preferences = { language: 'system', collapsedRoomIds: [] }

export const preferencesSlice = createSlice({
    name: 'preferences',
    initialState,
    reducers: {
        languageChosen(state, { payload }: PayloadAction<LanguageChoice>) {
            state.language = payload
        },
        resetDismissed(state, { payload: at }: PayloadAction<number>) {
            state.resetDismissedAt = at
        },
        roomFolded(
            state,
            {
                payload: { id, isCollapsed },
            }: PayloadAction<{ id: string; isCollapsed: boolean }>,
        ) {
            state.collapsedRoomIds = without(state.collapsedRoomIds, id)
            state.expandedRoomIds = without(state.expandedRoomIds ?? [], id)
            if (isCollapsed) state.collapsedRoomIds.push(id)
            else state.expandedRoomIds.push(id)
        },
        wakeUpCardDismissed(state) {
            state.isWakeUpCardDismissed = true
        },
    },
    extraReducers: (builder) =>
        // The card must not return when the first alarm is deleted.
        builder.addCase(scheduleSaved, (state, { payload }) => {
            if (payload.kind === 'alarm') state.isWakeUpCardDismissed = true
        }),
})

export const {
    languageChosen,
    resetDismissed,
    roomFolded,
    wakeUpCardDismissed,
} = preferencesSlice.actions
