import { noop } from 'es-toolkit'
import type { Runtime } from '../../src/context/runtime'
import { createRuntime } from '../../src/createRuntime'
import type { Services } from '../../src/services/services'
import { saveNow } from '../../src/store/core/persistence/savedData'
import type { AppDispatch, AppThunk, RootState } from '../../src/store/types'

/** One run of the app's process. */
export interface RunningApp {
    runtime: Runtime
    dispatch: AppDispatch
    state: () => RootState
    /** As when the system ends the process: from now on it sends, stores and finishes nothing. */
    kill: () => void
}

/** Waits until no sync is running or waiting, and starts none. */
export const waitForSync: AppThunk = async (
    dispatch,
    _getState,
    { mutexes: { sync } },
) => {
    const isMoreWaiting = await sync.run(() =>
        Promise.resolve(sync.isContended()),
    )
    if (isMoreWaiting) await dispatch(waitForSync)
}

export function runApp(services: Services): RunningApp {
    const life = new AbortController()
    const { transport, clock, storage } = services
    const frozen = (): Promise<never> => new Promise(noop)
    const unlessKilled = <Result>(result: Result): Result | Promise<never> =>
        life.signal.aborted ? frozen() : result

    function mortal<Args extends unknown[], Result>(
        call: (...args: Args) => Promise<Result>,
    ): (...args: Args) => Promise<Result> {
        return (...args) =>
            life.signal.aborted ? frozen() : call(...args).then(unlessKilled)
    }

    const runtime = createRuntime({
        ...services,
        transport: {
            request: mortal(transport.request),
            stream: mortal(transport.stream),
        },
        clock: { now: clock.now, delay: mortal(clock.delay) },
        storage: {
            getItem: mortal(storage.getItem),
            setItem: mortal(storage.setItem),
        },
    })
    return {
        runtime,
        dispatch: runtime.store.dispatch,
        state: () => runtime.store.getState(),
        kill() {
            life.abort()
            runtime.stop()
            // This stores nothing any more, but ends redux-persist's timer.
            runtime.store.dispatch(saveNow()).catch(noop)
        },
    }
}
