import fc from 'fast-check'
import { parseInstant } from './time'

it('reads back any instant that the app writes', () => {
    fc.assert(
        fc.property(fc.integer({ min: 0, max: 4e12 }), (instant) => {
            expect(parseInstant(new Date(instant).toISOString())).toBe(instant)
        }),
        { seed: 2027 },
    )
})

it.each(['2027-99-01T07:00:00Z', '2027-02-30T07:00:00Z', 'noneZ', 'Z'])(
    'finds no instant in %s',
    (text) => {
        expect(parseInstant(text)).toBeNaN()
    },
)
