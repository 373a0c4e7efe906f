import { range, round } from 'es-toolkit'
import fc from 'fast-check'
import {
    fMeasure,
    quietRoomTrace,
    songTrace,
    type Reading,
    type Song,
} from '../../../dev/stand-ins/microphoneTraces'
import { createBeatDetector, SAMPLE_MS } from './beats'
import { DEFAULT_EFFECT_SETTINGS } from './settings'

const RUNS = { seed: 1, numRuns: 60 }
const MAX_SENSITIVITY = 10
const READINGS_A_SECOND = 20
const TEMPOS = [90, 120, 140, 174]

function beatsIn(
    readings: Reading[],
    sensitivity = DEFAULT_EFFECT_SETTINGS.music.sensitivity,
) {
    const detect = createBeatDetector()
    return readings.flatMap(({ at, levelDb }) => {
        const beat = detect(levelDb, at, sensitivity)
        return beat ? [{ ...beat, at }] : []
    })
}

const traceOf = (levels: number[]) =>
    levels.map((levelDb, index) => ({ at: index * SAMPLE_MS, levelDb }))
const steady = (levelDb: number, count: number) =>
    Array<number>(count).fill(levelDb)

function worstScore(song: Omit<Song, 'seed'>) {
    const scores = range(1, 6).map((seed) => {
        const { readings, beats } = songTrace({ ...song, seed })
        return fMeasure(
            beats,
            beatsIn(readings).map(({ at }) => at),
        )
    })
    return Math.min(...scores)
}

describe.each(['peak', 'average'] as const)(
    'on a meter of %s level',
    (meter) => {
        it.each(TEMPOS)(
            'a song at %i BPM scores an F-measure of 0.95 or more',
            (bpm) => {
                expect(
                    worstScore({ bpm, meter, hiHatDb: -12 }),
                ).toBeGreaterThanOrEqual(0.95)
            },
        )
    },
)

it.each([
    ['peak', -12, [1, 1, 1, 0.994]],
    ['average', -12, [1, 0.983, 0.982, 0.959]],
    ['peak', -6, [0.791, 0.839, 0.971, 0.988]],
    ['average', -6, [0.967, 0.975, 0.975, 0.947]],
] as const)(
    'the %s level with a hi-hat at %i dB scores %j, as the manual says',
    (meter, hiHatDb, figures) => {
        const scores = TEMPOS.map((bpm) => worstScore({ bpm, meter, hiHatDb }))

        expect(scores.map((score) => round(score, 3))).toEqual(figures)
    },
)

it('silence has no beats', () => {
    expect(beatsIn(traceOf(steady(-160, 200)), MAX_SENSITIVITY)).toEqual([])
})

it('a quiet room has no beats', () => {
    expect(beatsIn(quietRoomTrace(1), MAX_SENSITIVITY)).toEqual([])
})

it('a loud, steady hum has no beats', () => {
    expect(beatsIn(traceOf(steady(-15, 200)), MAX_SENSITIVITY)).toEqual([])
})

it.each([
    [1, 1.55],
    [5, 1.35],
    [10, 1.1],
])(
    'at sensitivity %i a beat is above %f times the mean',
    (sensitivity, factor) => {
        const counts = [factor - 0.01, factor + 0.01].map((times) => {
            const levels = [
                ...steady(-20, READINGS_A_SECOND),
                -20 + 20 * Math.log10(times),
            ]
            return beatsIn(traceOf(levels), sensitivity).length
        })

        expect(counts).toEqual([0, 1])
    },
)

it('a loud passage is forgotten after a second', () => {
    const levels = [
        ...steady(-3, READINGS_A_SECOND),
        ...steady(-35, READINGS_A_SECOND),
        -30,
    ]

    expect(beatsIn(traceOf(levels))).toMatchObject([{ at: 2000 }])
})

it('a beat at half the level of the one before has half its strength', () => {
    const levels = [
        ...steady(-40, READINGS_A_SECOND),
        -10,
        ...steady(-40, 9),
        -16,
    ]

    expect(beatsIn(traceOf(levels)).at(-1)?.strength).toBeCloseTo(0.5)
})

it('beats are never less than 250 ms apart', () => {
    const anyLevels = fc.array(fc.integer({ min: -60, max: 0 }), {
        minLength: 60,
    })
    fc.assert(
        fc.property(anyLevels, (levels) => {
            const times = beatsIn(traceOf(levels), MAX_SENSITIVITY).map(
                ({ at }) => at,
            )
            const gaps = times.map(
                (at, index) => at - (times[index - 1] ?? -Infinity),
            )

            expect(Math.min(...gaps)).toBeGreaterThanOrEqual(250)
        }),
        RUNS,
    )
})
