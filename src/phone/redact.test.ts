import fc from 'fast-check'

import { redact } from './redact'

const RUNS = { seed: 1, numRuns: 100 }

const coordinate = fc
    .integer({ min: -18_000_000, max: 18_000_000 })
    .map((value) => (value / 100_000).toFixed(5))

it.each([
    "Cannot read property 'bri' of undefined",
    'undefined is not a function',
    'JSON Parse error: Unexpected character: <',
    'Light 12 is missing. Try again...',
])('"%s" is left as it is', (message) => {
    expect(redact(message, ['homebridge'])).toBe(message)
})

it.each([
    ['URL', fc.domain().map((host) => `https://${host}/description.xml`)],
    ['request path', fc.stringMatching(/^\/api\/\w{1,9}\/lights$/)],
    ['host name', fc.domain()],
    ['IPv4 address', fc.ipV4()],
    ['IPv6 address', fc.ipV6()],
    ['coordinate', coordinate],
    ['German coordinate', coordinate.map((text) => text.replace('.', ','))],
    ['header', fc.stringMatching(/^hue-application-key=[A-Za-z0-9-]{40}$/)],
    ['credential', fc.stringMatching(/^[A-Za-z0-9-]{40}$/)],
])('any %s is blanked by its shape', (_name, texts) => {
    fc.assert(
        fc.property(texts, (text) => {
            expect(redact(`Failed at "${text}" twice`, [])).toBe(
                'Failed at "[private]" twice',
            )
        }),
        RUNS,
    )
})

it('a private text is blanked in any letter case, whatever surrounds it', () => {
    fc.assert(
        fc.property(fc.string(), fc.string(), (before, after) => {
            const text = redact(`${before}HomeBridge${after}`, ['homebridgE'])

            expect(text).not.toMatch(/homebridge/i)
        }),
        RUNS,
    )
})

it('an empty private text blanks nothing', () => {
    expect(redact('Out of memory', ['', ' '])).toBe('Out of memory')
})
