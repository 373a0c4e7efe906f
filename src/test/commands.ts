import type { FakeBridge } from '../../dev/fake-bridge/fakeBridge'
import { isCommand } from './harness'

/** The commands that reached the bridge, with paths such as `/lights/1/state`. */
export function sentCommands(bridge: FakeBridge) {
    return bridge.requests.filter(isCommand).map(({ at, path, body }) => ({
        at,
        path: path.replace(/^\/api\/[^/]+/, ''),
        body,
    }))
}

/** The paths of the commands that the work sends. */
export async function pathsSentBy(
    bridge: FakeBridge,
    work: () => Promise<unknown>,
) {
    const before = sentCommands(bridge).length
    await work()
    return sentCommands(bridge)
        .slice(before)
        .map(({ path }) => path)
}

export function gapsBetween(events: { at: number }[]) {
    return events.slice(1).map(({ at }, index) => at - (events[index]?.at ?? 0))
}
