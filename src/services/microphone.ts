/** The lowest level that a phone reports. */
export const SILENCE_DB = -160

export interface Listening {
    /**
     * In dBFS, from SILENCE_DB to 0, or null once the microphone has failed.
     * Android gives the peak since the last call, so read it in one place only.
     */
    level: () => number | null
    stop: () => Promise<void>
}

export interface Microphone {
    /** Shows no prompt. */
    hasAccess: () => Promise<boolean>
    requestAccess: () => Promise<boolean>
    /** Music that plays on the phone keeps playing. */
    listen: () => Promise<Listening>
    /** Deletes the recording that a killed app left behind. */
    deleteLeftovers: () => Promise<void>
}
