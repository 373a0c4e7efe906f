import type { Clock } from '../../src/services/clock'
import { SILENCE_DB, type Microphone } from '../../src/services/microphone'

/** The level in dBFS, so many milliseconds after listening began. */
export type LevelTrace = (ms: number) => number

export interface FakeMicrophone extends Microphone {
    grant: () => void
    deny: () => void
    /** As when another app takes it. */
    fail: () => void
    play: (trace: LevelTrace) => void
    isListening: () => boolean
    /** How often `deleteLeftovers` was called. */
    cleanUps: () => number
}

const BEAT_DB = -6
const BACKING_DB = -28
const DECAY_DB_PER_MS = 0.12

/** A drum that starts at 0 ms and dies away over a steady backing. */
export function drumAt(bpm: number): LevelTrace {
    const beatMs = 60_000 / bpm
    return (ms) =>
        Math.max(BEAT_DB - (ms % beatMs) * DECAY_DB_PER_MS, BACKING_DB)
}

export function createFakeMicrophone(
    clock: Pick<Clock, 'now'>,
): FakeMicrophone {
    const recordings = new Set<{ startedAt: number }>()
    let isGranted = true
    let hasFailed = false
    let trace = drumAt(120)
    let cleanUps = 0

    return {
        hasAccess: () => Promise.resolve(isGranted),
        requestAccess: () => Promise.resolve(isGranted),
        listen: () => {
            if (!isGranted || hasFailed) {
                return Promise.reject(new Error('The microphone is not free.'))
            }
            const recording = { startedAt: clock.now() }
            recordings.add(recording)
            return Promise.resolve({
                level: () => {
                    if (hasFailed) return null
                    return recordings.has(recording)
                        ? trace(clock.now() - recording.startedAt)
                        : SILENCE_DB
                },
                stop: () => {
                    recordings.delete(recording)
                    return Promise.resolve()
                },
            })
        },
        deleteLeftovers: () => {
            cleanUps += 1
            return Promise.resolve()
        },
        grant: () => {
            isGranted = true
        },
        deny: () => {
            isGranted = false
        },
        fail: () => {
            hasFailed = true
        },
        play: (next) => {
            trace = next
        },
        isListening: () => recordings.size > 0,
        cleanUps: () => cleanUps,
    }
}
