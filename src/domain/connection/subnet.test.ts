import fc from 'fast-check'
import { BlockList } from 'node:net'
import { isPrivateIpv4, neighboursOf } from './subnet'

const RUNS = { seed: 1, numRuns: 60 }

const ip = (...octets: number[]) => octets.join('.')

function maskOf(prefix: number) {
    const bits = '1'.repeat(prefix).padEnd(32, '0')
    return ip(
        ...[0, 8, 16, 24].map((at) => parseInt(bits.slice(at, at + 8), 2)),
    )
}

function subnetOf(address: string, prefix: number) {
    const list = new BlockList()
    list.addSubnet(address, prefix)
    return (host: string) => list.check(host)
}

const PHONE = ip(192, 168, 1, 20)

const octet = fc.nat(255)
const localAddress = fc
    .tuple(
        fc.oneof(
            fc.tuple(fc.constant(10), octet),
            fc.tuple(fc.constant(172), fc.integer({ min: 16, max: 31 })),
            fc.constantFrom([192, 168], [169, 254]),
        ),
        octet,
        octet,
    )
    .map((parts) => ip(...parts.flat()))
const anyPrefix = fc.integer({ min: 8, max: 32 })

it('a /24 leaves out the phone, the network and the broadcast address', () => {
    const expected = Array.from({ length: 254 }, (_, index) =>
        ip(192, 168, 1, index + 1),
    ).filter((host) => host !== PHONE)

    expect(neighboursOf(PHONE, maskOf(24))).toEqual(expected)
})

it('a small network ends where its mask says', () => {
    expect(neighboursOf(PHONE, maskOf(29))).toEqual(
        [17, 18, 19, 21, 22].map((last) => ip(192, 168, 1, last)),
    )
})

it('a /22 is searched whole, with its hosts that end in 0 or 255', () => {
    const hosts = neighboursOf(PHONE, maskOf(22))

    expect(hosts).toHaveLength(1021)
    expect(hosts).toContain(ip(192, 168, 1, 255))
    expect(hosts).toContain(ip(192, 168, 2, 0))
})

it.each([null, '', ip(0, 0, 0, 0), ip(255, 0, 255, 0), 'ffffff00'])(
    'the mask %p is taken for a /24',
    (mask) => {
        expect(neighboursOf(PHONE, mask)).toEqual(
            neighboursOf(PHONE, maskOf(24)),
        )
    },
)

it.each([null, '', ip(0, 0, 0, 0), ip(192, 168, 1), ip(192, 168, 1, 256)])(
    'the unusable address %p has no neighbours',
    (address) => {
        expect(neighboursOf(address, maskOf(24))).toEqual([])
    },
)

it.each([
    ip(11, 0, 0, 1),
    ip(100, 64, 0, 1),
    ip(127, 0, 0, 1),
    ip(172, 15, 255, 1),
    ip(172, 32, 0, 1),
    ip(192, 169, 0, 1),
])('%s is not private, and has no neighbours', (address) => {
    expect(neighboursOf(address, maskOf(24))).toEqual([])
})

it('neighbours lie in the subnet, and within the /22 of the phone', () => {
    fc.assert(
        fc.property(localAddress, anyPrefix, (phone, prefix) => {
            const hosts = neighboursOf(phone, maskOf(prefix))

            expect(hosts.every(subnetOf(phone, Math.max(prefix, 22)))).toBe(
                true,
            )
        }),
        RUNS,
    )
})

it('no host comes twice, and the phone never', () => {
    fc.assert(
        fc.property(localAddress, anyPrefix, (phone, prefix) => {
            const hosts = neighboursOf(phone, maskOf(prefix))

            expect(new Set([phone, ...hosts]).size).toBe(hosts.length + 1)
        }),
        RUNS,
    )
})

it('in a wide network, the /24 of the phone comes first', () => {
    fc.assert(
        fc.property(
            localAddress,
            fc.integer({ min: 8, max: 23 }),
            (phone, prefix) => {
                const isNear = neighboursOf(phone, maskOf(prefix)).map(
                    subnetOf(phone, 24),
                )

                expect(isNear.indexOf(false)).toBeGreaterThanOrEqual(254)
                expect(isNear.lastIndexOf(true)).toBe(isNear.indexOf(false) - 1)
            },
        ),
        RUNS,
    )
})

it.each([
    [[10, 1, 2, 3], true],
    [[172, 31, 0, 9], true],
    [[172, 32, 0, 9], false],
    [[192, 168, 1, 20], true],
    [[203, 0, 113, 7], false],
])('tells whether %j is private', (octets, isPrivate) => {
    expect(isPrivateIpv4(octets.join('.'))).toBe(isPrivate)
})
