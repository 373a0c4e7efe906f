import fc from 'fast-check'
import { matchLights } from './matchLights'

const light = (id: string, name: string, uniqueId: string | null = null) => ({
    id,
    name,
    uniqueId,
})

it('follows a light’s radio address before its name', () => {
    const now = [light('1', 'Desk', 'b'), light('2', 'Renamed', 'a')]

    expect(matchLights([light('1', 'Desk', 'a')], now, false)('1')).toBe('2')
})

it('takes a new light of the same name for the old one', () => {
    const now = [light('7', ' KÜCHE'.normalize('NFD'), 'b')]

    expect(matchLights([light('1', 'Küche', 'a')], now, true)('1')).toBe('7')
})

it('does not guess between two lights that have the name now', () => {
    const now = [light('1', 'Spot'), light('2', 'Spot')]

    expect(matchLights([light('1', 'Spot')], now, false)('1')).toBeNull()
})

it('does not guess between two lights that had the name', () => {
    const match = matchLights(
        [light('1', 'Spot'), light('2', 'Spot')],
        [light('1', 'Spot')],
        false,
    )

    expect(['1', '2'].map(match)).toEqual([null, null])
})

it('trusts the number of a light with no radio address only on the same bridge', () => {
    const [before, now] = [[light('1', 'Desk')], [light('1', 'Renamed')]]

    expect(matchLights(before, now, true)('1')).toBe('1')
    expect(matchLights(before, now, false)('1')).toBeNull()
})

it('does not trust a number that the same bridge has given to another light', () => {
    expect(
        matchLights(
            [light('1', 'Desk', 'a')],
            [light('1', 'Porch', 'b')],
            true,
        )('1'),
    ).toBeNull()
})

it('finds a light that was deleted and added again under both its numbers', () => {
    const before = [light('3', 'Desk', 'a'), light('13', 'Desk', 'a')]
    const match = matchLights(before, [light('1', 'Desk', 'a')], false)

    expect(['3', '13'].map(match)).toEqual(['1', '1'])
})

it('matches by number where the file describes no lights', () => {
    const match = matchLights([], [light('1', 'Desk', 'a')], false)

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
                const match = matchLights(before, now, isSameBridge)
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
