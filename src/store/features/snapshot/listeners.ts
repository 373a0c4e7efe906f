import { isAnyOf } from '@reduxjs/toolkit'
import { ignoreAppErrors } from '../../../domain/common/appError'
import { pollSucceeded } from '../../core/home/actions'
import { userDataReplaced } from '../../core/userData/actions'
import type { StartListening } from '../../types'
import { createDueGroups } from './pendingGroups'

export function addSnapshotListeners(startListening: StartListening): void {
    startListening({
        matcher: isAnyOf(userDataReplaced, pollSucceeded),
        effect: (_action, { dispatch }) =>
            dispatch(createDueGroups()).catch(ignoreAppErrors),
    })
}
