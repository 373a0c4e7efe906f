import type { Clock } from '../../src/services/clock'

export const realClock: Clock = {
    now: () => Date.now(),
    delay: (ms) => new Promise((resolve) => setTimeout(resolve, ms)),
}
