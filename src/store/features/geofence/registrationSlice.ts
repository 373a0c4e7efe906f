import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { MINUTE } from '../../../domain/time/time'

/** Android can take six minutes over a report. */
export const LONGEST_REPORT_DELAY_MS = 10 * MINUTE

/**
 * After the app is opened or the phone is restarted, the phone reports its side. That
 * looks like a crossing if it had missed one.
 */
interface Registration {
    /** When the app was last opened, unless a report has come since. */
    openedAt: number | null
    /** When the last report came. */
    reportedAt: number | null
}

const initialState: Registration = { openedAt: null, reportedAt: null }

export function isFirstReportSinceOpening(
    { openedAt }: Registration,
    now: number,
): boolean {
    return (
        openedAt !== null && Math.abs(now - openedAt) < LONGEST_REPORT_DELAY_MS
    )
}

export function isFirstReportSinceRestart(
    { reportedAt }: Registration,
    bootedAt: number,
): boolean {
    return reportedAt !== null && reportedAt <= bootedAt
}

export const registrationSlice = createSlice({
    name: 'geofenceRegistration',
    initialState,
    reducers: {
        appOpened(state, { payload: at }: PayloadAction<number>) {
            state.openedAt = at
        },
        reportReceived: (_state, { payload: at }: PayloadAction<number>) => ({
            openedAt: null,
            reportedAt: at,
        }),
    },
})

export const { appOpened, reportReceived } = registrationSlice.actions
