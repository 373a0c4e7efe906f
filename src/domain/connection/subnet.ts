import { partition, range } from 'es-toolkit'

import { isIpv4 } from './address'

/** A range of IPv4 addresses, as numbers. */
interface Block {
    first: number
    last: number
}

const OCTET_WEIGHTS = [2 ** 24, 2 ** 16, 2 ** 8, 1]
const DEFAULT_PREFIX = 24
/** A wider network would take minutes to search. */
const WIDEST_PREFIX = 22

const LOOPBACK = blockAround(toNumber([127, 0, 0, 0]), 8)

const PRIVATE_BLOCKS = [
    blockAround(toNumber([10, 0, 0, 0]), 8),
    blockAround(toNumber([172, 16, 0, 0]), 12),
    blockAround(toNumber([192, 168, 0, 0]), 16),
    blockAround(toNumber([169, 254, 0, 0]), 16),
]

/**
 * The other hosts in the phone's subnet: its own /24 first, and no more than its /22.
 * Empty for a public address, so that the app never probes the internet.
 */
export function neighboursOf(
    address: string | null,
    mask: string | null,
): string[] {
    const phone = parse(address)
    if (phone === null) return []
    if (!PRIVATE_BLOCKS.some((block) => contains(block, phone))) return []

    const subnet = blockAround(phone, prefixOf(mask))
    const widest = blockAround(phone, WIDEST_PREFIX)
    const nearest = blockAround(phone, DEFAULT_PREFIX)
    const hosts = range(widest.first, widest.last + 1).filter(
        (host) => host > subnet.first && host < subnet.last && host !== phone,
    )
    return partition(hosts, (host) => contains(nearest, host))
        .flat()
        .map(format)
}

/** Whether the host is an IPv4 address that the internet does not route. */
export function isPrivateIpv4(host: string): boolean {
    const address = parse(host)
    return (
        address !== null &&
        [...PRIVATE_BLOCKS, LOOPBACK].some((block) => contains(block, address))
    )
}

/** "255.255.255.0" for a prefix of 24 bits. */
export function maskOf(prefix: number): string {
    return format(sizeOf(0) - sizeOf(prefix))
}

// Phones report an unknown mask as null or as 0.0.0.0.
function prefixOf(mask: string | null): number {
    const prefix = range(1, 33).find((length) => maskOf(length) === mask)
    return prefix ?? DEFAULT_PREFIX
}

function sizeOf(prefix: number): number {
    return 2 ** (32 - prefix)
}

function blockAround(host: number, prefix: number): Block {
    const first = host - (host % sizeOf(prefix))
    return { first, last: first + sizeOf(prefix) - 1 }
}

function contains({ first, last }: Block, host: number): boolean {
    return host >= first && host <= last
}

function parse(text: string | null): number | null {
    if (text === null || !isIpv4(text)) return null
    return toNumber(text.split('.').map(Number))
}

function toNumber(octets: number[]): number {
    return octets.reduce((value, octet) => value * 256 + octet, 0)
}

function format(host: number): string {
    return OCTET_WEIGHTS.map((weight) => Math.floor(host / weight) % 256).join(
        '.',
    )
}
