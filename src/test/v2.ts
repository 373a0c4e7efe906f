import type { FakeBridge } from '../../dev/fake-bridge/fakeBridge'
import type { RunningApp } from '../../dev/harness/runningApp'
import type { RootState } from '../store/types'

/** Long enough for the event stream, and far too short for a poll. */
export const EVENT_MS = 10

export const isV2Request = ({ path }: { path: string }) =>
    path.includes('/clip/v2')

export function countRequests({ requests }: FakeBridge, ending: string) {
    return requests.filter(({ path }) => path.endsWith(ending)).length
}

/** The list grows by each value that the screen goes through from now on. */
export function recordValues<T>(
    { runtime, state }: RunningApp,
    select: (state: RootState) => T,
) {
    const values = [select(state())]
    runtime.store.subscribe(() => {
        if (select(state()) !== values.at(-1)) values.push(select(state()))
    })
    return values
}
