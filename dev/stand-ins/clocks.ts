/** The time that the phone's stand-ins and the fake bridge share. */
export interface DevClock {
    now: () => number
    delay: (ms: number) => Promise<void>
}

export const realClock: DevClock = {
    now: () => Date.now(),
    delay: (ms) => new Promise((resolve) => setTimeout(resolve, ms)),
}
