export interface Address {
    /** A host name or an IPv4 address. */
    host: string
    /** Null stands for the usual ports, 443 and 80. */
    port: number | null
}

export type AddressErrorCode = 'empty' | 'badHost' | 'badPort'

export type ParsedAddress =
    | { address: Address; errorCode: null }
    | { address: null; errorCode: AddressErrorCode }

const MAX_PORT = 65535
const MAX_HOST_LENGTH = 253
const HOST_LABEL = /^(?!-)[a-z\d-]{1,63}$/

/** Reads an address as people type or paste it: with spaces, capitals, or as a URL. */
export function parseAddress(text: string): ParsedAddress {
    const authority = authorityOf(text)
    if (authority === '') return { address: null, errorCode: 'empty' }

    const [host = '', port, ...rest] = authority.split(':').map(withoutSpaces)
    if (rest.length > 0 || !(isIpv4(host) || isHostName(host))) {
        return { address: null, errorCode: 'badHost' }
    }
    if (port !== undefined && !isPort(port))
        return { address: null, errorCode: 'badPort' }
    return {
        address: { host, port: port === undefined ? null : Number(port) },
        errorCode: null,
    }
}

export function formatAddress({ host, port }: Address): string {
    return port === null ? host : `${host}:${String(port)}`
}

// A leading zero is refused because some systems read such a number as octal.
export function isIpv4(text: string): boolean {
    const parts = text.split('.')
    return (
        parts.length === 4 &&
        parts.every(
            (part) => /^(0|[1-9]\d{0,2})$/.test(part) && Number(part) <= 255,
        )
    )
}

function authorityOf(text: string): string {
    const withoutScheme = text
        .trim()
        .toLowerCase()
        .replace(/^https?:\/\//, '')
    return withoutScheme.split(/[/?#]/)[0] ?? ''
}

// Phone keyboards add a space after each dot.
function withoutSpaces(text: string): string {
    return text
        .split('.')
        .map((part) => part.trim())
        .join('.')
}

function isHostName(host: string): boolean {
    const labels = host.replace(/\.$/, '').split('.')
    const endsInNumber = /^\d+$/.test(labels.at(-1) ?? '')
    return (
        host.length <= MAX_HOST_LENGTH &&
        !endsInNumber &&
        labels.every((label) => HOST_LABEL.test(label) && !label.endsWith('-'))
    )
}

function isPort(text: string): boolean {
    return /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_PORT
}
