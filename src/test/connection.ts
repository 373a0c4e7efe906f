import {
    createFakeBridge,
    type FakeBridge,
    type FakeBridgeOptions,
} from '../../dev/fake-bridge/fakeBridge'
import { inProcessDevice } from '../../dev/harness/devices'
import type { RunningApp } from '../../dev/harness/runningApp'
import { BRIDGE_HOST, pairAt, type Harness } from '../../dev/harness/harness'
import { saveRemote } from '../store/features/remoteAccess/remote'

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
export function recordStatuses({ runtime, state }: RunningApp) {
    const statuses = [state().status]
    runtime.store.subscribe(() => {
        if (state().status !== statuses.at(-1)) statuses.push(state().status)
    })
    return statuses
}
