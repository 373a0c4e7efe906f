import fc from 'fast-check'
import { freeName } from './name'

it('numbers a copy with the lowest number that is free', () => {
    expect(freeName('Evening', ['Evening', 'Evening 2'])).toBe('Evening 3')
})

it('cuts no emoji in half to make space for the number', () => {
    const stem = 'a'.repeat(29)

    expect(freeName(`${stem}🌙`, [])).toBe(`${stem} 2`)
})

it('gives any number of copies different names of at most 32 characters', () => {
    const names = fc.string({ minLength: 1, maxLength: 32, size: 'max' })
    fc.assert(
        fc.property(names, fc.nat(12), (name, copies) => {
            const taken = [name]
            while (taken.length <= copies) taken.push(freeName(name, taken))

            expect(new Set(taken).size).toBe(copies + 1)
            expect(taken.filter((each) => each.length > 32)).toEqual([])
        }),
        { seed: 1 },
    )
})
