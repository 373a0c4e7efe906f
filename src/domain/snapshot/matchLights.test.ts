import fc from 'fast-check'
import { matchLights, suggestByName } from './matchLights'

const light = (id: string, name: string, uniqueId: string | null = null) => ({
    id,
    name,
    uniqueId,
    bridgeLightId: id,
})

const matcher =
    (...args: Parameters<typeof matchLights>) =>
    (id: string) =>
        matchLights(...args).get(id) ?? null

it('follows a light’s radio address before its name', () => {
    const now = [light('1', 'Desk', 'b'), light('2', 'Renamed', 'a')]

    expect(matcher([light('1', 'Desk', 'a')], now, false)('1')).toBe('2')
})

it('does not take a new light of the same name for the old one', () => {
    const before = [light('1', 'Küche', 'a')]
    const now = [light('7', ' KÜCHE'.normalize('NFD'), 'b')]

    expect(matcher(before, now, true)('1')).toBeNull()
})

it('suggests a new light of the same name', () => {
    const before = [light('1', 'Küche', 'a')]
    const now = [light('7', ' KÜCHE'.normalize('NFD'), 'b')]

    expect(suggestByName(before, now).get('1')).toBe(now[0])
})

it('does not guess between two lights that have the name now', () => {
    const now = [light('1', 'Spot'), light('2', 'Spot')]

    expect(suggestByName([light('1', 'Spot')], now).size).toBe(0)
})

it('does not guess between two lights that had the name', () => {
    const before = [light('1', 'Spot'), light('2', 'Spot')]

    expect(suggestByName(before, [light('1', 'Spot')]).size).toBe(0)
})

it('takes an id that is not described for a number, not for one of the app’s ids', () => {
    const now = [{ ...light('1', 'Desk', 'a'), bridgeLightId: '7' }]

    expect(['1', '7'].map(matcher([], now, false))).toEqual([null, '1'])
})

it('trusts the number of a light with no radio address only on the same bridge', () => {
    const [before, now] = [[light('1', 'Desk')], [light('1', 'Renamed')]]

    expect(matcher(before, now, true)('1')).toBe('1')
    expect(matcher(before, now, false)('1')).toBeNull()
})

it('does not trust a number that the same bridge has given to another light', () => {
    expect(
        matcher(
            [light('1', 'Desk', 'a')],
            [light('1', 'Porch', 'b')],
            true,
        )('1'),
    ).toBeNull()
})

it('finds a light that was deleted and added again under both its numbers', () => {
    const before = [light('3', 'Desk', 'a'), light('13', 'Desk', 'a')]
    const match = matcher(before, [light('1', 'Desk', 'a')], false)

    expect(['3', '13'].map(match)).toEqual(['1', '1'])
})

it('matches by number where the file describes no lights', () => {
    const match = matcher([], [light('1', 'Desk', 'a')], false)

    expect(['1', '2', 'constructor'].map(match)).toEqual(['1', null, null])
})

it('finds each remaining light, and no other, however they are renumbered', () => {
    const uniqueIds = fc.shuffledSubarray(['a', 'b', 'c', 'd', 'e', 'f'])
    const numbered = uniqueIds.map((list) =>
        list.map((radio, index) => light(String(index), radio, radio)),
    )

    fc.assert(
        fc.property(
            numbered,
            numbered,
            fc.boolean(),
            (before, now, isSameBridge) => {
                const match = matcher(before, now, isSameBridge)
                const idsNow = new Map(
                    now.map(({ uniqueId, id }) => [uniqueId, id]),
                )

                expect(before.map(({ id }) => match(id))).toEqual(
                    before.map(({ uniqueId }) => idsNow.get(uniqueId) ?? null),
                )
            },
        ),
        { seed: 1, numRuns: 100 },
    )
})
