import fc from 'fast-check'
import { freeName, MAX_NAME_LENGTH } from './name'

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
