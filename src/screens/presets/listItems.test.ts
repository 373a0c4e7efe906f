import fc from 'fast-check'
import { aGroup, aPreset } from '../../test/builders'
import { aScene, firstIds } from '../../test/presets'
import { listItems } from './listItems'

const study = aGroup({ id: 'study', kind: 'room', lightIds: ['1', '2'] })
const content = {
    groups: [study],
    presets: [
        aPreset({ id: 'evening' }),
        aPreset({ id: 'focus', name: 'Focus', groupId: study.id }),
    ],
    scenes: [
        aScene({ id: 'old', name: 'Relax on 0', isRecyclable: true }),
        aScene({ id: 'wide', lightIds: ['1', '3'] }),
        aScene({ id: 'relax', bridgeGroupId: study.bridgeGroupId }),
    ],
    search: '',
    showsLeftovers: false,
}

const keysOf = (change: Partial<typeof content>) =>
    listItems({ ...content, ...change }).map(({ key }) => key)

it('lists presets, looks, scenes by room, and one row for the leftovers', () => {
    expect(keysOf({})).toEqual([
        'preset-evening',
        'preset-focus',
        'looks',
        'room-study',
        'scene-relax',
        'room-no-room',
        'scene-wide',
        'leftovers',
    ])
})

it('finds presets and scenes by their room', () => {
    expect(keysOf({ search: 'study' })).toEqual([
        'preset-focus',
        'room-study',
        'scene-relax',
    ])
})

it('lists every scene once, whatever its group and lights', () => {
    const scene = fc.record({
        id: fc.uuid(),
        bridgeGroupId: fc.constantFrom(null, '1', '99'),
        lightIds: fc.subarray(firstIds(3)),
        isRecyclable: fc.boolean(),
    })
    fc.assert(
        fc.property(fc.array(scene.map(aScene)), (scenes) => {
            const listed = listItems({
                ...content,
                scenes,
                showsLeftovers: true,
            }).flatMap((item) => (item.type === 'scene' ? item.scene : []))

            expect(listed).toHaveLength(scenes.length)
            expect(new Set(listed)).toEqual(new Set(scenes))
        }),
        { seed: 1 },
    )
})
