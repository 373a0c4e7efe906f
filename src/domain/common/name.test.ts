import fc from 'fast-check'
import { freeName, matchesSearch, MAX_NAME_LENGTH, sortByName } from './name'

it('numbers a copy with the lowest number that is free', () => {
    expect(freeName('Evening', ['Evening', 'Evening 2'])).toBe('Evening 3')
})

it('cuts no emoji in half to make space for the number', () => {
    const stem = 'a'.repeat(29)

    expect(freeName(`${stem}🌙`, [])).toBe(`${stem} 2`)
})

it('gives any number of copies different names that fit', () => {
    const names = fc.string({ minLength: 1, maxLength: 32, size: 'max' })
    fc.assert(
        fc.property(names, fc.nat(12), (name, copies) => {
            const taken = [name]
            while (taken.length <= copies) taken.push(freeName(name, taken))

            expect(new Set(taken).size).toBe(copies + 1)
            expect(
                taken.filter((each) => each.length > MAX_NAME_LENGTH),
            ).toEqual([])
        }),
        { seed: 1 },
    )
})

it('sorts numbers by value, and ignores case and accents', () => {
    const names = ['Zen', 'Scene 10', 'Éclair', 'Scene 2', 'dawn']

    expect(
        sortByName(names.map((name) => ({ name }))).map(({ name }) => name),
    ).toEqual(['dawn', 'Éclair', 'Scene 2', 'Scene 10', 'Zen'])
})

it.each(['', ' RELAX ', 'kuche', 'küche rel', 'Ku\u0308che'])(
    'finds Relax in the Küche by "%s"',
    (search) => {
        expect(matchesSearch(search, ['Relax', 'Küche'])).toBe(true)
    },
)

it.each(['relax hall', '.*'])('does not find it by "%s"', (search) => {
    expect(matchesSearch(search, ['Relax', 'Küche'])).toBe(false)
})
