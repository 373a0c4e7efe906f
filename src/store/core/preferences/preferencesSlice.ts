import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { xor } from 'es-toolkit'
import type { LanguageChoice } from '../../../i18n/languages'

interface Preferences {
    language: LanguageChoice
    collapsedRoomIds: string[]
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
        roomToggled(state, { payload: groupId }: PayloadAction<string>) {
            state.collapsedRoomIds = xor(state.collapsedRoomIds, [groupId])
        },
    },
})

export const { languageChosen, resetDismissed, roomToggled } =
    preferencesSlice.actions
