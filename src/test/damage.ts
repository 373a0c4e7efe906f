import fc from 'fast-check'

const junk = fc.oneof(
    fc.constantFrom<unknown>(
        undefined,
        null,
        '',
        '__proto__',
        'constructor',
        'toString',
        '1',
        -1,
        0,
        0.5,
        1e21,
        [],
        ['constructor'],
        {},
    ),
    fc.jsonValue({ maxDepth: 1 }),
)

/** The JSON text cut short, or with one character or one value replaced. */
export function anyDamageTo(text: string) {
    const withValue = (place: number, value: unknown) => {
        let count = 0
        const damaged = JSON.stringify(
            JSON.parse(text),
            (_key, old: unknown) => (count++ === place ? value : old),
        )
        return { damaged, count }
    }
    const offset = fc.noBias(fc.nat(text.length - 1))
    const place = fc.noBias(
        fc.integer({ min: 1, max: withValue(-1, null).count - 1 }),
    )
    return fc.oneof(
        offset.map((end) => text.slice(0, end)),
        fc
            .tuple(offset, fc.string({ maxLength: 1 }))
            .map(([at, typo]) => text.slice(0, at) + typo + text.slice(at + 1)),
        {
            weight: 8,
            arbitrary: fc
                .tuple(place, junk)
                .map(([at, value]) => withValue(at, value).damaged),
        },
    )
}
