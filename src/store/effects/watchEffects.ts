import { ignoreProblems, problemOf, type Problem } from '../../domain/problem'
import { selectIsReadOnly } from '../connection/selectors'
import { selectIsLoaded } from '../persistence/savedData'
import type { Watcher } from '../watcher'
import { PLAYERS } from './players'
import { verifyPurchases } from './purchases'
import { selectIsOverruled, selectRunningShow, selectShow } from './selectors'
import { stopEffect } from './show'
import type { Show } from './showSlice'

/** Plays the running show, and ends it when the app is left, the bridge is lost or a person steps in. */
export const watchEffects: Watcher = ({
    dispatch,
    getState,
    onChange,
    services,
}) => {
    const { lifecycle, keepAwake } = services
    let playing = new AbortController()

    function stop(interruption: Problem | null = null): void {
        if (selectShow(getState()))
            void dispatch(stopEffect(interruption)).catch(ignoreProblems)
    }

    function play(show: Show): void {
        playing = new AbortController()
        void keepAwake.hold()
        dispatch(PLAYERS[show.effect](show.lamps, playing.signal)).catch(
            (error: unknown) => {
                stop(problemOf(error))
            },
        )
    }

    function stopPlaying(): void {
        playing.abort()
        void keepAwake.release()
    }

    function verify(): void {
        if (lifecycle.isInForeground() && selectIsLoaded(getState()))
            void dispatch(verifyPurchases()).catch(ignoreProblems)
    }

    void services.microphone.deleteLeftovers()

    return [
        stopPlaying,
        onChange(selectIsLoaded, verify),
        onChange(selectRunningShow, (show) => {
            if (show) play(show)
            else stopPlaying()
        }),
        onChange(selectIsOverruled, (isOverruled) => {
            if (isOverruled) stop()
        }),
        // Once the bridge is back, stopping again restores what could not be restored.
        onChange(selectIsReadOnly, () => {
            stop('offline')
        }),
        lifecycle.onForegroundChange((isInForeground) => {
            if (isInForeground) verify()
            else stop()
        }),
    ]
}
