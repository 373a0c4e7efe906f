import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { MINUTE } from '../../../domain/time/time'

/** Android can take six minutes over a report. */
const LONGEST_REPORT_DELAY_MS = 10 * MINUTE

/**
 * Opening the app and restarting the phone both register the geofence again. The phone
 * then reports its side, which looks like a crossing if it had missed one.
 */
interface Registration {
    /** When the app was last opened, unless a report has come since. */
    openedAt: number | null
    /** The phone's uptime at the last report. */
    uptimeMs: number | null
}

const initialState: Registration = { openedAt: null, uptimeMs: null }

export function isFirstReportAfterRegistering(
    registration: Registration,
    now: number,
    uptimeMs: number | null,
): boolean {
    const { openedAt } = registration
    const wasOpened =
        openedAt !== null && Math.abs(now - openedAt) < LONGEST_REPORT_DELAY_MS
    const wasRestarted =
        uptimeMs !== null && uptimeMs < (registration.uptimeMs ?? 0)
    return wasOpened || wasRestarted
}

export const registrationSlice = createSlice({
    name: 'geofenceRegistration',
    initialState,
    reducers: {
        appOpened(state, { payload: at }: PayloadAction<number>) {
            state.openedAt = at
        },
        reportReceived: (
            _state,
            { payload: uptimeMs }: PayloadAction<number | null>,
        ) => ({ openedAt: null, uptimeMs }),
    },
})

export const { appOpened, reportReceived } = registrationSlice.actions
