import { BridgeTransport } from '../../modules/bridge-transport'
import type { Clock } from '../services/clock'

export const clock: Clock = {
    now: () => Date.now(),
    delay: (ms) => BridgeTransport.delay(Math.max(0, Math.ceil(ms))),
}
