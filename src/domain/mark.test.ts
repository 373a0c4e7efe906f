import fc from 'fast-check'
import { findMark, markOf, ownerMark, ownerOf } from './mark'

const RUNS = { seed: 1, numRuns: 200 }
const part = fc.constantFrom('start', 'main', 'end')

it('keeps the form that bridges already hold', () => {
    const id = '3f2b8c1e-7a4d-4e9b-9c55-0d6e1f2a3b4c'

    expect([
        markOf(id, 'start'),
        markOf(id, 'main'),
        markOf(id, 'end'),
    ]).toEqual(['eg:19pz2ja:s', 'eg:19pz2ja:m', 'eg:19pz2ja:e'])
})

it('pads a short form to the same length', () => {
    expect(markOf('00000000-0000-4000-8000-000000000007', 'main')).toBe(
        'eg:00efzs7:m',
    )
})

it('fits the 16 characters of a scene’s appdata', () => {
    fc.assert(
        fc.property(fc.string(), part, (id, which) => {
            expect(markOf(id, which).length).toBeLessThanOrEqual(16)
        }),
        RUNS,
    )
})

it('leads back to its item from a name that the bridge has numbered', () => {
    fc.assert(
        fc.property(fc.uuid(), part, (id, which) => {
            const mark = findMark(`Evenglow ${markOf(id, which)} 2`)

            expect(ownerOf({ mark })).toBe(ownerMark(id))
        }),
        RUNS,
    )
})

it.each([null, 'Wake up', 'leg:1234567:m', 'eg:12345678:m', 'eg:1234567:main'])(
    'finds no mark in %j',
    (text) => {
        expect(findMark(text)).toBeNull()
    },
)
