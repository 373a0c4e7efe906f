import { range } from 'es-toolkit'
import fc from 'fast-check'
import { parseSerials } from './serials'

it('reads serials whatever their letter case and separators', () => {
    const anySerials = fc.uniqueArray(fc.stringMatching(/^[0-9A-F]{6}$/), {
        maxLength: 10,
    })

    fc.assert(
        fc.property(
            anySerials,
            fc.constantFrom(' ', ', ', ';', '\r\n'),
            (serials, gap) => {
                expect(
                    parseSerials(` ${serials.join(gap).toLowerCase()}${gap}`),
                ).toEqual(serials)
            },
        ),
        { seed: 2027 },
    )
})

it('names a repeated serial once', () => {
    expect(parseSerials('0a1b2c 0A1B2C')).toEqual(['0A1B2C'])
})

it.each(['0A1B2', '0A1B2C3', '0A1B2C ??????'])('refuses %s', (text) => {
    expect(parseSerials(text)).toBeNull()
})

it('refuses more serials than a bridge takes', () => {
    expect(parseSerials(range(100_000, 100_011).join(' '))).toBeNull()
})
