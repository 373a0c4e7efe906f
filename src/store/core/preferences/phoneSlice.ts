import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { isEqual } from 'es-toolkit'
import { UTC, type Zone } from '../../../domain/time/wallTime'
import type { PhoneLocale } from '../../../services/locale'

/** The phone's own settings, as last seen. */
export interface PhoneSettings extends Omit<PhoneLocale, 'timeZone'> {
    zone: Zone
}

const initialState: PhoneSettings = {
    languages: [],
    zone: UTC,
    uses24HourClock: true,
    firstWeekday: 1,
}

export const phoneSlice = createSlice({
    name: 'phone',
    initialState,
    reducers: {
        phoneSettingsRead: (
            state,
            { payload }: PayloadAction<PhoneSettings>,
        ) => (isEqual(state, payload) ? state : payload),
    },
})

export const { phoneSettingsRead } = phoneSlice.actions
