import fc from 'fast-check'
import { formatAddress, parseAddress } from './address'

const SEEDED = { seed: 20270112 }

const addresses = fc.record(
    {
        host: fc.oneof(fc.ipV4(), fc.domain()),
        port: fc.option(fc.integer({ min: 1, max: 65535 })),
    },
    { noNullPrototype: true },
)

it.each([
    ['192.0.2.20', '192.0.2.20', null],
    ['home.example:8443', 'home.example', 8443],
    ['192. 0. 2. 20 : 8080', '192.0.2.20', 8080],
    ['\uFEFF Home.Example\r\n', 'home.example', null],
    ['HTTPS://192.0.2.20/debug/clip.html', '192.0.2.20', null],
    ['https://home.example:8443?from=mail', 'home.example', 8443],
    ['philips-hue', 'philips-hue', null],
])('reads %j', (text, host, port) => {
    expect(parseAddress(text).address).toEqual({ host, port })
})

it.each([
    ['  ', 'empty'],
    ['https://', 'empty'],
    ['home.example:0', 'badPort'],
    ['home.example:70000', 'badPort'],
    ['home.example:', 'badPort'],
    ['home.example:1e3', 'badPort'],
    ['192.0.2', 'badHost'],
    ['192.0.2.256', 'badHost'],
    ['192.0.2.020', 'badHost'],
    ['my home.example', 'badHost'],
    ['home..example', 'badHost'],
    ['-home.example', 'badHost'],
    ['home.example@other.example', 'badHost'],
    ['[2001:db8::1]', 'badHost'],
])('refuses %j as %s', (text, errorCode) => {
    expect(parseAddress(text).errorCode).toBe(errorCode)
})

it('reads back every address that it writes', () => {
    fc.assert(
        fc.property(addresses, (address) => {
            expect(parseAddress(formatAddress(address)).address).toEqual(
                address,
            )
        }),
        SEEDED,
    )
})

it('lets nothing into a host that could change the meaning of a URL', () => {
    const texts = fc.tuple(fc.domain(), fc.string(), fc.domain())
    fc.assert(
        fc.property(texts, (parts) => {
            const { address } = parseAddress(parts.join(''))
            expect(address?.host ?? '').toMatch(/^[a-z\d.-]*$/)
        }),
        SEEDED,
    )
})
