import {
    AppError,
    errorCodeOf,
    type ErrorCode,
} from '../../../domain/common/appError'
import type { AppThunk } from '../../types'
import { byDeadline } from '../async/deadline'

/** After these, a command that was sent may well have been carried out. */
const UNANSWERED: ErrorCode[] = ['offline', 'noAnswer', 'tooLate', 'badReply']

/** Fails as "unconfirmed" if one of the work's commands left the phone, and no reply came in time. */
export function sendByDeadline(work: AppThunk, deadline: number): AppThunk {
    return async (dispatch, _getState, { services, bridge }) => {
        const sentBefore = bridge.sentCount()
        try {
            await byDeadline(services.clock, deadline, dispatch(work))
        } catch (error) {
            const wasSent = bridge.sentCount() > sentBefore
            if (wasSent && UNANSWERED.includes(errorCodeOf(error)))
                throw new AppError('unconfirmed')
            throw error
        }
    }
}
