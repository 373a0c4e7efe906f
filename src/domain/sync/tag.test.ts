import fc from 'fast-check'
import { findTag, tagFor, tagPrefixFor, tagPrefixOf } from './tag'

const RUNS = { seed: 1, numRuns: 200 }
const part = fc.constantFrom('s', 'm', 'e')

it('keeps the form that bridges already hold', () => {
    const id = '3f2b8c1e-7a4d-4e9b-9c55-0d6e1f2a3b4c'

    expect([tagFor(id, 's'), tagFor(id, 'm'), tagFor(id, 'e')]).toEqual([
        'eg:19pz2ja:s',
        'eg:19pz2ja:m',
        'eg:19pz2ja:e',
    ])
})

it('pads a short form to the same length', () => {
    expect(tagFor('00000000-0000-4000-8000-000000000007', 'm')).toBe(
        'eg:00efzs7:m',
    )
})

it('fits the 16 characters of a scene’s appdata', () => {
    fc.assert(
        fc.property(fc.string(), part, (id, which) => {
            expect(tagFor(id, which).length).toBeLessThanOrEqual(16)
        }),
        RUNS,
    )
})

it('leads back to its item from a name that the bridge has numbered', () => {
    fc.assert(
        fc.property(fc.uuid(), part, (id, which) => {
            const tag = findTag(`Evenglow ${tagFor(id, which)} 2`)

            expect(tagPrefixOf({ tag })).toBe(tagPrefixFor(id))
        }),
        RUNS,
    )
})

it.each([null, 'Wake up', 'leg:1234567:m', 'eg:12345678:m', 'eg:1234567:main'])(
    'finds no tag in %j',
    (text) => {
        expect(findTag(text)).toBeNull()
    },
)
