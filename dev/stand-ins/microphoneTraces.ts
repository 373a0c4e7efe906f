import { mean, range, sumBy } from 'es-toolkit'
import fc from 'fast-check'
import { SAMPLE_MS } from '../../src/domain/effects/beats'
import { MINUTE } from '../../src/domain/time/time'

export interface Reading {
    at: number
    levelDb: number
}

export interface Song {
    bpm: number
    /** Android reports the peak since the last reading, and iOS the average power. */
    meter: 'peak' | 'average'
    /** The off-beat hi-hat, against the kick. */
    hiHatDb: number
    seed: number
}

interface Hit {
    at: number
    level: number
    decayMs: number
}

// Jest's sandbox makes each look-up of a global slow.
const { exp, sin } = Math

const KICK_DB = -10
const BACKING_DB = -24
const TOLERANCE_MS = 70

const linear = (db: number): number => 10 ** (db / 20)

/** Returns a seeded generator of random numbers between -spread and +spread. */
function createJitter(seed: number): (spread: number) => number {
    const draws = fc.sample(fc.noBias(fc.integer({ min: -1000, max: 1000 })), {
        seed,
        numRuns: 4000,
    })
    return (spread) => (spread * (draws.pop() ?? 0)) / 1000
}

/**
 * A minute of an uneven drummer over a swelling backing, as a noisy meter reads
 * it with a timer that is up to 12 ms late.
 */
export function songTrace({ bpm, meter, hiHatDb, seed }: Song): {
    readings: Reading[]
    beats: number[]
} {
    const jitter = createJitter(seed)
    const beatMs = MINUTE / bpm
    const leadMs = jitter(SAMPLE_MS / 2)
    const hitsOf = (offset: number, db: number, decayMs: number): Hit[] =>
        range(1, bpm).map((count) => ({
            at: leadMs + (count + offset) * beatMs + jitter(10),
            level: linear(db + jitter(2)),
            decayMs,
        }))
    const kicks = hitsOf(0, KICK_DB, 100)
    const hits = [...kicks, ...hitsOf(0.5, KICK_DB + hiHatDb, 35)]

    const instants = range(SAMPLE_MS, MINUTE, SAMPLE_MS).map(
        (due) => due + Math.round(6 + jitter(6)),
    )
    const readings = instants.map((at, index) => {
        const from = instants[index - 1] ?? 0
        const ringing = hits.filter((hit) => hit.at < at && hit.at > at - 600)
        const powers = range(from, at).map((ms) => powerAt(ms, ringing))
        const power = meter === 'peak' ? Math.max(...powers) : mean(powers)
        return { at, levelDb: 10 * Math.log10(power) + jitter(1.5) }
    })
    return { readings, beats: kicks.map(({ at }) => at) }
}

function powerAt(ms: number, hits: Hit[]): number {
    const backing = linear(BACKING_DB + 3 * sin(ms / 1300))
    const drums = sumBy(hits, ({ at, level, decayMs }) =>
        ms < at ? 0 : (level * exp((at - ms) / decayMs)) ** 2,
    )
    return backing ** 2 + drums
}

/** A minute of rustling between -62 and -46 dB. */
export function quietRoomTrace(seed: number): Reading[] {
    const jitter = createJitter(seed)
    return range(0, MINUTE, SAMPLE_MS).map((at) => ({
        at,
        levelDb: -54 + jitter(8),
    }))
}

/** From 0 to 1. A beat counts as found if it was heard within 70 ms. */
export function fMeasure(beats: number[], heard: number[]): number {
    const found = beats.filter((beat) =>
        heard.some((at) => Math.abs(at - beat) <= TOLERANCE_MS),
    )
    return (2 * found.length) / (beats.length + heard.length)
}
