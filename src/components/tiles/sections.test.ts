import { keyBy } from 'es-toolkit'
import fc from 'fast-check'
import { groupTarget } from '../../domain/lights/target'
import { LOOKS } from '../../domain/presets/looks'
import {
    lookTiles,
    presetTile,
    sceneTile,
    type Tile,
} from '../../domain/presets/tile'
import type { TileRef } from '../../domain/presets/tileRef'
import { createTranslator } from '../../i18n/translator'
import { aGroup, aLight, aPreset } from '../../test/builders'
import { aScene, firstIds } from '../../test/presets'
import { tileListItems } from './listItems'
import { LEFTOVERS_SECTION, tileSections } from './sections'

const t = createTranslator().getFixedT('en')
const study = aGroup({ id: 'study', kind: 'room', lightIds: ['1', '2'] })
const layout = {
    lights: keyBy(
        firstIds(3).map((id) => aLight({ id })),
        ({ id }) => id,
    ),
    groups: [study],
}
const looks = lookTiles(LOOKS.slice(0, 2), groupTarget('study'), layout, (id) =>
    t(`presets.look.${id}`),
)
const tiles = [
    presetTile(aPreset(), layout),
    sceneTile(
        aScene({ id: 'old', name: 'Relax on 0', isRecyclable: true }),
        layout,
    ),
    sceneTile(
        aScene({ id: 'wide', name: 'Wide', lightIds: ['1', '3'] }),
        layout,
    ),
    ...looks,
]

function namesOf(
    all: Tile[],
    { search = '', hidden = [] as TileRef[], openKeys = [] as string[] } = {},
) {
    return tileSections(all, layout.groups, hidden, t)
        .flatMap((section) =>
            tileListItems(section, { columns: 3, search, openKeys }),
        )
        .flatMap((item) => {
            if (item.type === 'heading') return [`# ${item.title}`]
            return item.type === 'row' ? item.tiles.map(({ name }) => name) : []
        })
}

it('lists each tile under the room of its lights, and folds the leftovers away', () => {
    expect(namesOf(tiles)).toEqual([
        '# Around the home',
        'Wide',
        '# Study',
        'Evening',
        'Work light',
        'Reading',
        '# Left by other apps',
    ])
})

it('finds tiles by their room and name', () => {
    expect(namesOf(tiles, { search: 'study read' })).toEqual([
        '# Study',
        'Reading',
    ])
})

it('shows a hidden tile only on request', () => {
    const hidden: TileRef[] = [{ kind: 'preset', presetId: 'preset' }]

    expect(namesOf(tiles, { hidden })).not.toContain('Evening')
    expect(namesOf(tiles, { hidden, openKeys: ['study'] })).toContain('Evening')
})

it('lists every scene once, whatever its group and lights', () => {
    const scene = fc.record({
        name: fc.uuid(),
        bridgeGroupId: fc.constantFrom(null, '1', '99'),
        lightIds: fc.subarray(firstIds(3)),
        isRecyclable: fc.boolean(),
    })
    fc.assert(
        fc.property(fc.array(scene.map(aScene)), (scenes) => {
            const listed = namesOf(
                scenes.map((each) => sceneTile(each, layout)),
                { openKeys: [LEFTOVERS_SECTION] },
            ).filter((name) => !name.startsWith('#'))

            expect(listed).toHaveLength(scenes.length)
            expect(new Set(listed)).toEqual(
                new Set(scenes.map(({ name }) => name)),
            )
        }),
        { seed: 1 },
    )
})
