import { MINUTE } from '../../../domain/time/time'
import { whenChanged } from '../../core/async/predicates'
import { sleep } from '../../core/async/repeat'
import type { StartListening } from '../../types'
import { bridgeUpdateEnded } from './firmwareSlice'
import { selectIsBridgeUpdating } from './selectors'
import { FIRMWARE_POLL_MS, pollFirmware } from './updates'

/** A bridge that is silent for longer than this counts as offline again. */
const LONGEST_UPDATE_MS = 15 * MINUTE

/** Follows the bridge's own update to its end, whichever screen is open. */
export function addFirmwareListeners(startListening: StartListening): void {
    startListening({
        predicate: whenChanged(selectIsBridgeUpdating),
        effect: async (_action, api) => {
            api.cancelActiveListeners()
            if (!selectIsBridgeUpdating(api.getState())) return

            const { clock } = api.extra.services
            const deadline = clock.now() + LONGEST_UPDATE_MS
            while (clock.now() < deadline) {
                await sleep(api, FIRMWARE_POLL_MS)
                await api.pause(api.dispatch(pollFirmware()))
            }
            api.dispatch(bridgeUpdateEnded())
        },
    })
}
