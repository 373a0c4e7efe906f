import type { LoggedRequest } from '../../dev/fake-bridge/network'
import {
    createHarness,
    type Harness,
    type HarnessOptions,
} from '../../dev/harness/harness'
import type { RunningApp } from '../../dev/harness/runningApp'
import { createVirtualClock } from '../../dev/harness/virtualClock'
import { SECOND } from '../domain/time/time'
import type { RootState } from '../store/types'

/** A Tuesday, 19:00 in Berlin, where the fake bridge and the fake phone are. */
export const TEST_START = '2027-01-12T18:00:00Z'

export interface TestHarnessOptions extends HarnessOptions {
    /** ISO instant. */
    now?: string
}

const harnesses: Harness[] = []

afterEach(() => {
    for (const harness of harnesses.splice(0)) harness.killApp()
})

/** A home and a phone with no screens. Time is virtual: `await clock.delay(DAY)` takes none. */
export function aHarness({
    now = TEST_START,
    ...options
}: TestHarnessOptions = {}) {
    const harness = createHarness(createVirtualClock(Date.parse(now)), options)
    harnesses.push(harness)
    return harness
}

/** A harness whose app is open and paired, and whose bridge is idle. */
export async function aPairedHarness(options?: TestHarnessOptions) {
    const harness = aHarness(options)
    const app = await harness.pair()
    await harness.clock.delay(SECOND)
    return { ...harness, app }
}

/** Lets time pass with a few polls at each end, which is far quicker than polling throughout. */
export async function leaveAppFor(
    { clock, phone }: Pick<Harness, 'clock' | 'phone'>,
    ms: number,
) {
    await clock.delay(5 * SECOND)
    phone.lifecycle.setForeground(false)
    await clock.delay(ms)
    phone.lifecycle.setForeground(true)
    await clock.delay(5 * SECOND)
}

/** A request that changes what lights show. */
export function isCommand({ method, path }: LoggedRequest) {
    return method === 'PUT' && /\/(state|action)$/.test(path)
}

/** For `bridge.failNext`. */
export function requestTo(method: string, pathPart: string) {
    return (request: Pick<LoggedRequest, 'method' | 'path'>) =>
        request.method === method && request.path.includes(pathPart)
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
