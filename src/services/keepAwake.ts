/** Keeps the screen on. Neither call rejects, and one release ends every hold. */
export interface KeepAwake {
    hold: () => Promise<void>
    release: () => Promise<void>
}
