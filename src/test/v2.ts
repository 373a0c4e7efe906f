import type { FakeBridge } from '../../dev/fake-bridge/fakeBridge'
import { requestTo } from './harness'

/** Long enough for the event stream, and far too short for a poll. */
export const EVENT_MS = 10

export const isV2Request = ({ path }: { path: string }) =>
    path.includes('/clip/v2')

export function countRequests({ requests }: FakeBridge, ending: string) {
    return requests.filter(({ path }) => path.endsWith(ending)).length
}

export const writesV2 = requestTo('PUT', '/clip/v2')
