import {
    createFakeBridge,
    type FakeBridge,
    type FakeBridgeOptions,
} from '../../dev/fake-bridge/fakeBridge'
import type { Fault, LoggedRequest } from '../../dev/fake-bridge/network'
import { inProcessDevice } from '../../dev/harness/devices'
import { BRIDGE_HOST, pairAt, type Harness } from '../../dev/harness/harness'
import type { RunningApp } from '../../dev/harness/runningApp'
import { saveRemote } from '../store/features/remoteAccess/remote'
import { recordValues, requestTo } from './harness'

export const HOME_ADDRESS = { host: BRIDGE_HOST, port: null }
export const REMOTE_HOST = 'home.example'
export const REMOTE_ADDRESS = { host: REMOTE_HOST, port: null }
export const STRANGER_ID = '020000FFFE999999'

type HarnessParts = Pick<Harness, 'bridge' | 'clock' | 'net' | 'phone'>

export function credentialOf({ phone, bridge }: HarnessParts) {
    const credential = phone.secrets.items.get(bridge.id)
    if (credential === undefined) throw new Error('The app is not paired.')
    return credential
}

/** Each different request that a bridge has had, as "GET /api/config". */
export function requestsSeenBy({ requests }: FakeBridge) {
    return [...new Set(requests.map(({ method, path }) => `${method} ${path}`))]
}

/** Puts someone else's bridge at a host on the Wi-Fi, or behind the remote host. */
export function aStrangerAt(
    { net, clock }: HarnessParts,
    host: string,
    options: FakeBridgeOptions = {},
) {
    const stranger = createFakeBridge({
        clock,
        bridgeId: STRANGER_ID,
        name: 'Next door',
        generation: 'both',
        ...options,
    })
    const devices = host === REMOTE_HOST ? net.internet : net.wifi
    devices.set(host, inProcessDevice(stranger, clock, 'strange-certificate'))
    return stranger
}

export function forwardPorts({ net, bridge, clock }: HarnessParts) {
    net.internet.set(REMOTE_HOST, inProcessDevice(bridge, clock))
}

export async function setUpRemote(
    harness: HarnessParts & { app: RunningApp },
    { plain = false } = {},
) {
    forwardPorts(harness)
    await harness.app.dispatch(saveRemote({ address: REMOTE_ADDRESS, plain }))
}

export function pairAgain({ app, bridge }: HarnessParts & { app: RunningApp }) {
    return pairAt(BRIDGE_HOST, app, bridge)
}

/** The list grows by each status that the badge goes through from now on. */
export function recordStatuses(app: RunningApp) {
    return recordValues(app, ({ status }) => status)
}

/** Answers the next such request with HTTP 502, whether or not the bridge has carried it out. */
export function badGatewayAtNext(
    { net }: HarnessParts,
    matches: ReturnType<typeof requestTo>,
    { isCarriedOut = false } = {},
) {
    const device = net.wifi.get(BRIDGE_HOST)
    if (!device) throw new Error('The bridge is not on the network.')
    net.wifi.set(BRIDGE_HOST, async (request) => {
        if (!matches({ method: request.method, path: request.url }))
            return device(request)
        net.wifi.set(BRIDGE_HOST, device)
        if (isCarriedOut) await device(request)
        return {
            outcome: 'answered',
            status: 502,
            body: '<h1>Bad Gateway</h1>',
            fingerprint: request.pin,
        }
    })
}

/** Fails every such request, until `bridge.clearFaults()`. */
export function keepFailing(
    bridge: FakeBridge,
    fault: Fault,
    matches: (request: LoggedRequest) => boolean,
) {
    bridge.failNext(fault, matches, Infinity)
}
