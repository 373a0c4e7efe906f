export interface Haptics {
    /** A light tick under the finger, where the phone and its settings allow one. */
    tap: () => void
}
