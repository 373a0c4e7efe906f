import type { UnknownAction } from '@reduxjs/toolkit'
import { AppError } from '../../../domain/common/appError'
import type { UserData } from '../../../domain/userData/userData'
import type { AppThunk } from '../../types'
import { MAX_DOCUMENT_LENGTH } from '../persistence/document'
import { userDataSlice } from './userDataSlice'

/** Kept free for the app's own records, which grow after an edit. */
const HEADROOM = 200_000

/**
 * Makes an edit, and resolves once it is stored. One that would not fit is refused.
 * redux-persist alone never tells of a failed write, and the owner must hear of it.
 */
export function saveEdit(...actions: UnknownAction[]): AppThunk {
    return async (dispatch, getState, { persistence }) => {
        const { userData } = getState().saved
        const edited = actions.reduce(
            (data, action) => userDataSlice.reducer(data, action),
            userData,
        )
        if (edited !== userData && sizeOf(edited) > sizeOf(userData))
            assertFits(edited)

        for (const action of actions) dispatch(action)
        await persistence.flush()
    }
}

export function assertFits(userData: UserData): void {
    if (sizeOf(userData) > MAX_DOCUMENT_LENGTH - HEADROOM)
        throw new AppError('storageFull')
}

function sizeOf(userData: UserData): number {
    return JSON.stringify(userData).length
}
