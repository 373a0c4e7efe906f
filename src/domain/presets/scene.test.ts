import { aGroup } from '../../test/builders'
import { aScene } from '../../test/presets'
import { groupOfScene, isLeftover } from './scene'

const zone = aGroup({ bridgeGroupId: '1', kind: 'zone', lightIds: ['2', '3'] })
const room = aGroup({ bridgeGroupId: '2', kind: 'room', lightIds: ['1', '2'] })
const groups = [zone, room]

it('puts a scene with the group that it names', () => {
    expect(groupOfScene(aScene({ bridgeGroupId: '1' }), groups)).toBe(zone)
})

it('puts an old scene in its room, also after the room gained a light', () => {
    expect(groupOfScene(aScene({ lightIds: ['2'] }), groups)).toBe(room)
})

it('puts an old scene with a zone of just its lights', () => {
    expect(groupOfScene(aScene({ lightIds: ['3', '2'] }), groups)).toBe(zone)
})

it('gives a scene that spans rooms no group', () => {
    expect(
        groupOfScene(aScene({ lightIds: ['1', '3'] }), groups),
    ).toBeUndefined()
})

it('gives a scene with no lights no group', () => {
    expect(groupOfScene(aScene({ lightIds: [] }), groups)).toBeUndefined()
})

it('calls a recyclable scene with no group a leftover', () => {
    expect(isLeftover(aScene({ isRecyclable: true }))).toBe(true)
})

it('does not call the recyclable scene of a room a leftover', () => {
    expect(isLeftover(aScene({ isRecyclable: true, bridgeGroupId: '2' }))).toBe(
        false,
    )
})
