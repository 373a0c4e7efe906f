import fc from 'fast-check'
import { findTag, tagFor, tagPrefixFor, tagPrefixOf } from './tag'

const ITEM_ID = '3f2b8c1e-7a4d-4e9b-9c55-0d6e1f2a3b4c'
const RUNS = { seed: 1, numRuns: 200 }
const part = fc.constantFrom('s', 'm', 'e')

it('keeps the form that bridges already hold', () => {
    expect(['s', 'm', 'e'].map((which) => tagFor(ITEM_ID, which))).toEqual([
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

it('has one form, which fits a scene’s appdata, whatever the id', () => {
    fc.assert(
        fc.property(fc.string(), part, (id, which) => {
            expect(tagFor(id, which)).toMatch(/^eg:[a-z0-9]{7}:[sme]$/)
        }),
        RUNS,
    )
})

it('is found in a name that the bridge has numbered', () => {
    fc.assert(
        fc.property(fc.stringMatching(/^eg:[a-z0-9]{7}:[sme]$/), (tag) => {
            expect(findTag(`Evenglow ${tag} 2`)).toBe(tag)
        }),
        RUNS,
    )
})

it('leads back to its item', () => {
    expect(tagPrefixOf({ tag: 'eg:19pz2ja:s' })).toBe(tagPrefixFor(ITEM_ID))
})

it.each([null, 'Wake up', 'leg:1234567:m', 'eg:12345678:m', 'eg:1234567:main'])(
    'finds no tag in %j',
    (text) => {
        expect(findTag(text)).toBeNull()
    },
)
