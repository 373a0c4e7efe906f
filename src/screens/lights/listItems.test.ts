import { keyBy } from 'es-toolkit'
import type { Group } from '../../domain/lights/group'
import { aGroup, aLight } from '../../test/builders'
import { listItems } from './listItems'

const lights = keyBy([aLight({ id: '1' }), aLight({ id: '2' })], ({ id }) => id)
const room = aGroup({ id: 'room', kind: 'room', lightIds: ['2'] })

function outline(groups: Group[], collapsedIds: string[] = []) {
    return listItems({ lights, groups }, collapsedIds).map((item) =>
        item.type === 'light' ? item.id : item.key,
    )
}

it('lists rooms with their lights, then lights without a room, then other groups', () => {
    expect(outline([aGroup({ id: 'zone', kind: 'zone' }), room])).toEqual([
        'room',
        '2',
        'noRoom',
        '1',
        'otherGroups',
        'zone',
    ])
})

it('needs no heading in a home without rooms', () => {
    expect(outline([])).toEqual(['1', '2'])
})

it('hides the lights of a collapsed room', () => {
    expect(outline([room], ['room'])).toEqual(['room', 'noRoom', '1'])
})

it('offers nothing to expand in a room whose lights the bridge does not list', () => {
    const [row] = listItems(
        { lights, groups: [{ ...room, lightIds: ['77'] }] },
        [],
    )

    expect(row).toMatchObject({ isCollapsed: null, isLast: true })
})

it('keeps the rows of a light apart that two rooms claim', () => {
    const items = listItems(
        { lights, groups: [room, { ...room, id: 'other' }] },
        [],
    )

    expect(new Set(items.map(({ key }) => key)).size).toBe(items.length)
})

describe('in a home with named lights', () => {
    const names = ['Spot 10', 'Spot 2', 'Counter', 'Porch']
    const layout = {
        lights: keyBy(
            names.map((name) => aLight({ id: name, name })),
            ({ id }) => id,
        ),
        groups: [
            aGroup({
                id: 'Kitchen',
                name: 'Kitchen',
                kind: 'room',
                lightIds: names.slice(0, 3),
            }),
            aGroup({ id: 'Upstairs', name: 'Upstairs', kind: 'zone' }),
        ],
    }
    const rows = (collapsedIds: string[], search: string) =>
        listItems(layout, collapsedIds, search).map((item) =>
            item.type === 'light' ? item.id : item.key,
        )

    it('lists the lights in order of name', () => {
        expect(rows([], '').slice(1, 4)).toEqual([
            'Counter',
            'Spot 2',
            'Spot 10',
        ])
    })

    it.each([
        ['a light in a folded room', 'count', ['Kitchen', 'Counter']],
        [
            'a room with its lights',
            'kit',
            ['Kitchen', 'Counter', 'Spot 2', 'Spot 10'],
        ],
        ['a light without a room', 'PORCH', ['noRoom', 'Porch']],
        ['a zone', 'up', ['otherGroups', 'Upstairs']],
        ['nothing by an unknown name', 'attic', []],
    ])('finds %s', (_, search, expected) => {
        expect(rows(['Kitchen'], search)).toEqual(expected)
    })
})
