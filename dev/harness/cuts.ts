import type { TransportRequest } from '../../src/services/transport'
import type { AppThunk } from '../../src/store/types'
import { BRIDGE_HOST, type Harness } from './harness'
import { waitForSync, type RunningApp } from './runningApp'

/** In each, the bridge carries a request out and the app never hears of it. */
export const CUTS = ['kill', 'lostReply', 'lostConnection'] as const
export type Cut = (typeof CUTS)[number]

interface CutOptions {
    cut: Cut
    /** Counted from 1. */
    request: number
    /** The requests that are counted. By default, all. */
    counts?: (sent: TransportRequest) => boolean
}

/** False for the lists that every sync reads first, whatever the edit was. */
export function dependsOnEdit({ method, url }: TransportRequest): boolean {
    return (
        method !== 'GET' ||
        !/\/(config|lights|groups|scenes|schedules|rules|sensors)$/.test(url)
    )
}

/**
 * Makes an edit, and cuts the sync that follows at one of its requests.
 * False if the sync had fewer requests. The caller restarts the app or rejoins the Wi-Fi.
 */
export async function editWithCut(
    harness: Pick<Harness, 'net' | 'phone' | 'killApp'>,
    app: RunningApp,
    edit: AppThunk,
    { cut, request, counts = () => true }: CutOptions,
): Promise<boolean> {
    const { net, phone, killApp } = harness
    const device = net.wifi.get(BRIDGE_HOST)
    if (!device) throw new Error('The bridge is not on the network.')
    let count = 0

    await new Promise<void>((resolve, reject) => {
        net.wifi.set(BRIDGE_HOST, async (sent) => {
            const reply = await device(sent)
            if (!counts(sent)) return reply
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
