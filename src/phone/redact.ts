const BLANK = '[private]'

const WORD = /[^\s"'()]+/g

const PRIVATE_SHAPES = [
    // A URL, or the path of a bridge request.
    /:\/\/|api\//,
    // A host name, an IPv4 address or a coordinate.
    /[^.]\.[a-z\d]/,
    // A coordinate with a decimal comma.
    /\d,\d\d/,
    // An IPv6 or hardware address, or a host with its port.
    /:[\da-f:]/,
    // A credential or a certificate's fingerprint.
    /[a-z\d-]{32}/,
]

/** Blanks each word that holds one of the private texts, or looks as if it might. */
export function redact(text: string, privateTexts: string[]): string {
    const privateWords = privateTexts.join(' ').toLowerCase().match(WORD) ?? []
    const isPrivate = (word: string): boolean =>
        privateWords.some((privateWord) => word.includes(privateWord)) ||
        PRIVATE_SHAPES.some((shape) => shape.test(word))

    return text.replace(WORD, (word) =>
        isPrivate(word.toLowerCase()) ? BLANK : word,
    )
}
