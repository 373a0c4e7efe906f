import { meanBy } from 'es-toolkit'

export const SAMPLE_MS = 50

const WINDOW_MS = 1000
const MIN_BEAT_GAP_MS = 250
/** Below this, the rustle of a quiet room would count as beats. */
const SILENCE_FLOOR_DB = -45

export interface Beat {
    /** Its level against the loudest of the last second, from 0 to 1. */
    strength: number
    /** Infinite for the first beat. */
    sinceLastMs: number
}

/** Takes the level in dBFS at an instant, and tells whether it is a beat. */
export type BeatDetector = (
    levelDb: number,
    at: number,
    sensitivity: number,
) => Beat | null

export function createBeatDetector(): BeatDetector {
    let samples: { at: number; level: number }[] = []
    let lastBeatAt = -Infinity

    return (levelDb, at, sensitivity) => {
        // Decibels are negative, so a factor on their mean would lower the threshold.
        const level = 10 ** (levelDb / 20)
        const recent = samples.filter((sample) => at - sample.at <= WINDOW_MS)
        samples = [...recent, { at, level }]
        if (recent.length === 0 || levelDb <= SILENCE_FLOOR_DB) return null

        const threshold =
            meanBy(recent, (sample) => sample.level) *
            (1.6 - sensitivity * 0.05)
        const sinceLastMs = at - lastBeatAt
        if (level <= threshold || sinceLastMs < MIN_BEAT_GAP_MS) return null

        lastBeatAt = at
        return {
            strength:
                level / Math.max(...samples.map((sample) => sample.level)),
            sinceLastMs,
        }
    }
}
