import { attempt } from 'es-toolkit'
import fc from 'fast-check'
import { AppError } from '../../domain/common/appError'
import { readReply, readSuccess } from './replies'

const reading =
    (body: string, status = 200) =>
    () =>
        readReply({ outcome: 'answered', status, body, fingerprint: null })

const anError = (type: number) => ({
    error: { type, description: 'resource, /api/the-key/x, not available' },
})

it.each([
    [1, 'notPaired'],
    [101, 'linkButton'],
    [901, 'busy'],
    [4711, 'refused'],
] as const)(
    'names error %i as %s, without the bridge’s wording',
    (type, errorCode) => {
        expect(reading(JSON.stringify([anError(type)]))).toThrow(
            new AppError(errorCode),
        )
    },
)

it('finds an error among successes', () => {
    const reply = [{ success: { '/lights/1/state/on': true } }, anError(201)]

    expect(reading(JSON.stringify(reply))).toThrow('lightOff')
})

it('goes by the error where a bridge also sets an HTTP status', () => {
    expect(reading(JSON.stringify([anError(101)]), 403)).toThrow('linkButton')
})

it.each([
    [200, 'badReply'],
    [301, 'refused'],
    [403, 'refused'],
    [429, 'busy'],
    [500, 'badReply'],
    [502, 'busy'],
    [503, 'busy'],
])('takes an HTML page with status %i as %s', (status, errorCode) => {
    expect(reading('<h1>Hello</h1>', status)).toThrow(errorCode)
})

it('meets any JSON in place of a success with a named error', () => {
    fc.assert(
        fc.property(fc.json(), (body) => {
            const [error] = attempt(() => readSuccess(reading(body)(), 'id'))
            expect(error).toBeInstanceOf(AppError)
        }),
        { seed: 20270112 },
    )
})
