export interface Clock {
    /** Milliseconds since 1970. */
    now: () => number
    /** A native timer, because Android freezes JavaScript's timers in the background. */
    delay: (ms: number) => Promise<void>
}
