import type { AppThunk } from '../../src/store/types'
import { BRIDGE_HOST, type Harness } from './harness'
import type { RunningApp } from './runningApp'

/** In each, the bridge carries a request out and the app never hears of it. */
export const CUTS = ['kill', 'lostReply', 'lostConnection'] as const
export type Cut = (typeof CUTS)[number]

/** Waits for the rounds that have been asked for, and starts none. */
export const waitForSync: AppThunk = (_dispatch, _getState, { mutexes }) =>
    mutexes.sync.run(() => Promise.resolve())

/**
 * Makes an edit, and cuts the sync that follows at its nth request, counted from 1.
 * False if the sync had fewer requests. The caller restarts the app or rejoins the Wi-Fi.
 */
export async function editWithCut(
    harness: Pick<Harness, 'net' | 'phone' | 'killApp'>,
    app: RunningApp,
    edit: AppThunk,
    { cut, request }: { cut: Cut; request: number },
): Promise<boolean> {
    const { net, phone, killApp } = harness
    const device = net.wifi.get(BRIDGE_HOST)
    if (!device) throw new Error('The bridge is not on the network.')
    let count = 0

    await new Promise<void>((resolve, reject) => {
        net.wifi.set(BRIDGE_HOST, async (sent) => {
            const reply = await device(sent)
            count += 1
            if (count !== request) return reply

            if (cut === 'lostConnection') phone.network.join('none')
            if (cut === 'kill') {
                killApp()
                resolve()
            }
            return { outcome: 'timeout' }
        })
        app.dispatch(edit)
            .then(() => app.dispatch(waitForSync))
            .then(resolve, reject)
    })
    net.wifi.set(BRIDGE_HOST, device)
    return count >= request
}
