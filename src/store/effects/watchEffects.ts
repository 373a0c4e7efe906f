import { ignoreProblems, problemOf, type Problem } from '../../domain/problem'
import { MINUTE, SECOND } from '../../domain/time'
import { selectIsReadOnly, selectStatus } from '../connection/selectors'
import { selectIsLoaded } from '../persistence/savedData'
import { createRepeater } from '../repeater'
import type { AppThunk, RootState } from '../types'
import type { Watcher } from '../watcher'
import { PLAYERS } from './players'
import { verifyPurchases } from './purchases'
import {
    selectIsOverruled,
    selectIsRefunded,
    selectIsRestoreOwed,
    selectLiveShow,
    selectRunningShow,
    selectShow,
} from './selectors'
import { retryRestore, stopEffect } from './show'
import { showForgotten, type Show } from './showSlice'

const RESTORE_RETRY_MS = 3 * SECOND
const OWNERSHIP_CHECK_MS = MINUTE
/** A busy bridge answers a recall at once, and gets round to the scene seconds later. */
const SCENE_GRACE_MS = 12 * SECOND

export const watchEffects: Watcher = (context) =>
    [watchPlaying, watchEndings, watchAftermath, watchOwnership].flatMap(
        (watch) => watch(context),
    )

const watchPlaying: Watcher = ({ dispatch, onChange, services }) => {
    const { keepAwake, microphone } = services
    let playing = new AbortController()

    function play({ effect, lamps }: Show): void {
        playing = new AbortController()
        const { signal } = playing
        void keepAwake.hold()
        dispatch(PLAYERS[effect](lamps, signal)).catch((error: unknown) => {
            // A player that fails while winding down must not end the next show.
            if (!signal.aborted) dispatch(interrupt(problemOf(error)))
        })
    }

    function stopPlaying(): void {
        playing.abort()
        void keepAwake.release()
    }

    void microphone.deleteLeftovers()

    return [
        stopPlaying,
        onChange(selectRunningShow, (show) => {
            if (show) play(show)
            else stopPlaying()
        }),
    ]
}

const watchEndings: Watcher = ({ dispatch, getState, onChange, services }) => [
    services.lifecycle.onForegroundChange((isInForeground) => {
        if (!isInForeground) dispatch(interrupt(null))
    }),
    onChange(selectIsOverruled, (isOverruled) => {
        if (isOverruled) dispatch(interrupt(null))
    }),
    onChange(selectIsRefunded, (isRefunded) => {
        if (isRefunded) dispatch(interrupt('notOwned'))
    }),
    onChange(selectStatus, (status) => {
        if (selectIsReadOnly(getState()))
            dispatch(interrupt(status === 'offline' ? 'noAnswer' : 'notPaired'))
    }),
]

/** Repeats a restore that failed, and in the end lets the show's scene go. */
const watchAftermath: Watcher = ({
    dispatch,
    getState,
    onChange,
    services,
}) => {
    const { lifecycle, transport } = services
    const retrying = createRepeater(services, RESTORE_RETRY_MS, () =>
        dispatch(retryRestore()),
    )
    const selectCanRetry = (state: RootState): boolean =>
        selectIsRestoreOwed(state) && !selectIsReadOnly(state)

    function retryIfPossible(): void {
        if (lifecycle.isInForeground() && selectCanRetry(getState()))
            retrying.restart()
        else retrying.stop()
    }

    async function forgetLater(show: Show): Promise<void> {
        await transport.delay(SCENE_GRACE_MS)
        if (selectShow(getState()) === show) dispatch(showForgotten())
    }

    return [
        retrying.stop,
        lifecycle.onForegroundChange(retryIfPossible),
        onChange(selectCanRetry, retryIfPossible),
        onChange(selectShow, (show) => {
            if (show?.phase === 'over') void forgetLater(show)
        }),
    ]
}

/** A store announces no refund, so it is asked on each return to the app and while an effect runs. */
const watchOwnership: Watcher = ({
    dispatch,
    getState,
    onChange,
    services,
}) => {
    const { lifecycle } = services
    const verifying = createRepeater(services, OWNERSHIP_CHECK_MS, verify)

    async function verify(): Promise<void> {
        if (lifecycle.isInForeground() && selectIsLoaded(getState()))
            await dispatch(verifyPurchases()).catch(ignoreProblems)
    }

    return [
        verifying.stop,
        lifecycle.onForegroundChange(() => void verify()),
        onChange(selectIsLoaded, () => void verify()),
        onChange(selectRunningShow, (show) => {
            if (show) verifying.restart()
            else verifying.stop()
        }),
    ]
}

// A restore that fails shows in the state.
function interrupt(problem: Problem | null): AppThunk<void> {
    return (dispatch, getState) => {
        if (selectLiveShow(getState()))
            void dispatch(stopEffect(problem)).catch(ignoreProblems)
    }
}
