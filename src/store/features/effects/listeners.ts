import {
    errorCodeOf,
    ignoreAppErrors,
    type ErrorCode,
} from '../../../domain/common/appError'
import { MINUTE, SECOND } from '../../../domain/time/time'
import { appStarted, foregroundChanged } from '../../core/async/phoneEvents'
import { whenAny, whenChanged } from '../../core/async/predicates'
import { repeat, sleep } from '../../core/async/repeat'
import { selectIsReadOnly, selectStatus } from '../../core/connection/selectors'
import { selectIsLoaded } from '../../core/persistence/savedData'
import type { AppThunk, RootState, StartListening } from '../../types'
import { PLAYERS } from './players'
import { verifyPurchases } from './purchases'
import {
    selectIsOverridden,
    selectIsRefunded,
    selectIsRestorePending,
    selectLiveSession,
    selectRunningSession,
} from './selectors'
import { retryRestore, stopEffect } from './session'
import { restoreSceneReleased } from './sessionSlice'

const RESTORE_RETRY_MS = 3 * SECOND
const OWNERSHIP_CHECK_MS = MINUTE
/**
 * How long a restore scene is kept: a busy bridge confirms a recall at once, but runs it
 * seconds later.
 */
const SCENE_GRACE_MS = 12 * SECOND

export function addEffectListeners(startListening: StartListening): void {
    playWhileRunning(startListening)
    stopWhenInterrupted(startListening)
    cleanUpAfterwards(startListening)
    checkOwnership(startListening)
}

function playWhileRunning(startListening: StartListening): void {
    startListening({
        predicate: whenChanged(selectRunningSession),
        effect: async (_action, api) => {
            const { keepAwake } = api.extra.services
            api.cancelActiveListeners()
            const session = selectRunningSession(api.getState())
            if (!session) return keepAwake.release()

            void keepAwake.hold()
            try {
                await api.dispatch(
                    PLAYERS[session.effect](session.lights, api.signal),
                )
            } catch (error) {
                // A player that fails while winding down must not end the next session.
                if (!api.signal.aborted)
                    api.dispatch(interrupt(errorCodeOf(error)))
            }
        },
    })
}

function stopWhenInterrupted(startListening: StartListening): void {
    startListening({
        actionCreator: foregroundChanged,
        effect: ({ payload: isInForeground }, { dispatch }) => {
            if (!isInForeground) dispatch(interrupt(null))
        },
    })
    startListening({
        predicate: whenChanged(
            selectIsOverridden,
            selectIsRefunded,
            selectStatus,
        ),
        effect: (_action, api) => {
            const { dispatch } = api
            const state = api.getState()
            if (selectIsOverridden(state)) dispatch(interrupt(null))
            else if (selectIsRefunded(state)) dispatch(interrupt('notOwned'))
            else if (selectIsReadOnly(state))
                dispatch(
                    interrupt(
                        state.status === 'offline' ? 'noAnswer' : 'notPaired',
                    ),
                )
        },
    })
}

function cleanUpAfterwards(startListening: StartListening): void {
    const selectCanRetry = (state: RootState): boolean =>
        selectIsRestorePending(state) && !selectIsReadOnly(state)
    const selectUnfinishedId = ({
        effectSession: { current },
    }: RootState): string | undefined =>
        current?.phase === 'over' ? undefined : current?.id

    startListening({
        actionCreator: appStarted,
        effect: (_action, { extra }) =>
            extra.services.microphone.deleteLeftovers(),
    })
    startListening({
        predicate: whenAny(
            foregroundChanged.match,
            whenChanged(selectCanRetry),
        ),
        effect: async (_action, api) => {
            api.cancelActiveListeners()
            if (
                api.extra.services.lifecycle.isInForeground() &&
                selectCanRetry(api.getState())
            )
                await repeat(api, retryRestore(), () => RESTORE_RETRY_MS)
        },
    })
    startListening({
        predicate: whenChanged(selectUnfinishedId),
        effect: async (_action, api) => {
            const finishedId = selectUnfinishedId(api.getOriginalState())
            if (finishedId === undefined) return
            await sleep(api, SCENE_GRACE_MS)
            api.dispatch(restoreSceneReleased(finishedId))
        },
    })
}

// An app store announces no refund, so it is asked on each return to the app and while an effect runs.
function checkOwnership(startListening: StartListening): void {
    const verify: AppThunk = async (dispatch, getState, { services }) => {
        if (services.lifecycle.isInForeground() && selectIsLoaded(getState()))
            await dispatch(verifyPurchases()).catch(ignoreAppErrors)
    }

    startListening({
        predicate: whenAny(
            foregroundChanged.match,
            whenChanged(selectIsLoaded),
        ),
        effect: (_action, { dispatch }) => dispatch(verify),
    })
    startListening({
        predicate: whenChanged(selectRunningSession),
        effect: async (_action, api) => {
            api.cancelActiveListeners()
            if (selectRunningSession(api.getState()))
                await repeat(api, verify, () => OWNERSHIP_CHECK_MS)
        },
    })
}

// A restore that fails shows in the state.
function interrupt(errorCode: ErrorCode | null): AppThunk<void> {
    return (dispatch, getState) => {
        if (selectLiveSession(getState()))
            void dispatch(stopEffect(errorCode)).catch(ignoreAppErrors)
    }
}
