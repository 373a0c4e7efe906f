import { errorCodeOf, ignoreAppErrors } from '../../../domain/common/appError'
import { isOnline } from '../../../domain/connection/bridge'
import { MINUTE, SECOND } from '../../../domain/time/time'
import {
    appActivated,
    appStarted,
    foregroundChanged,
} from '../../core/async/phoneEvents'
import { whenAny, whenChanged } from '../../core/async/predicates'
import { repeat, sleep } from '../../core/async/repeat'
import { selectIsReadOnly, selectStatus } from '../../core/connection/selectors'
import { selectIsLoaded } from '../../core/persistence/savedData'
import type { AppThunk, RootState, StartListening } from '../../types'
import { addLightChangeListeners } from './lightListeners'
import { PLAYERS } from './players'
import { verifyPurchases } from './purchases'
import {
    selectEffectLights,
    selectIsRefunded,
    selectRunningSession,
    selectStartError,
} from './selectors'
import { interruptEffect } from './session'
import { restoreSceneReleased, startErrorCleared } from './sessionSlice'

const OWNERSHIP_CHECK_MS = MINUTE
/**
 * How long a restore scene is kept: a busy bridge confirms a recall at once, but runs it
 * seconds later.
 */
const SCENE_GRACE_MS = 12 * SECOND

export function addEffectListeners(startListening: StartListening): void {
    playWhileRunning(startListening)
    stopWhenInterrupted(startListening)
    addLightChangeListeners(startListening)
    clearStartErrors(startListening)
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
                    api.dispatch(interruptEffect(errorCodeOf(error)))
            }
        },
    })
}

function stopWhenInterrupted(startListening: StartListening): void {
    startListening({
        actionCreator: foregroundChanged,
        effect: ({ payload: isInForeground }, { dispatch }) => {
            if (!isInForeground) dispatch(interruptEffect(null))
        },
    })
    startListening({
        predicate: whenChanged(selectIsRefunded, selectStatus),
        effect: (_action, api) => {
            const { dispatch } = api
            const state = api.getState()
            if (selectIsRefunded(state)) dispatch(interruptEffect('notOwned'))
            else if (selectIsReadOnly(state))
                dispatch(
                    interruptEffect(
                        state.status === 'offline' ? 'noAnswer' : 'notPaired',
                    ),
                )
        },
    })
}

/** The reason why an effect did not start goes when its cause does. */
function clearStartErrors(startListening: StartListening): void {
    startListening({
        actionCreator: appActivated,
        effect: async (_action, api) => {
            if (
                selectStartError(api.getState())?.errorCode ===
                    'noMicrophone' &&
                (await api.extra.services.microphone.hasAccess())
            )
                api.dispatch(startErrorCleared())
        },
    })
    startListening({
        predicate: (_action, state, before) => {
            const error = selectStartError(state)
            if (!error || error.errorCode === 'noMicrophone') return false
            return error.errorCode === 'noLights'
                ? selectEffectLights(state, error.effect).length > 0
                : isOnline(state.status) && !isOnline(before.status)
        },
        effect: (_action, { dispatch }) => {
            dispatch(startErrorCleared())
        },
    })
}

function cleanUpAfterwards(startListening: StartListening): void {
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
