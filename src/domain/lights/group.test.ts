import { omit } from 'es-toolkit'
import { aGroup } from '../../test/builders'
import { roomsLosingLights, type Group } from './group'
import { presentGroup, recogniseGroups } from './knownGroups'

const study = aGroup({ id: 'study', kind: 'room', lightIds: ['1', '2'] })

function idAfter(change: Partial<Group>) {
    const reading = { ...omit(study, ['id']), ...change }
    return recogniseGroups([presentGroup(study)], [reading], 0, () => 'new')[0]
        ?.group.id
}

it('recognises a group under another name', () => {
    expect(idAfter({ name: 'Office', lightIds: ['2', '1'] })).toBe('study')
})

it('recognises a group with other lights', () => {
    expect(idAfter({ lightIds: ['3'] })).toBe('study')
})

it('takes another name with other lights for a new group', () => {
    expect(idAfter({ name: 'Garage', lightIds: ['3'] })).toBe('new')
})

it('takes another kind for a new group', () => {
    expect(idAfter({ kind: 'zone' })).toBe('new')
})

it('lets a new room take lights from another', () => {
    const draft = aGroup({ kind: 'room', lightIds: ['2', '3'] })

    expect(roomsLosingLights(draft, null, [study])).toEqual([study])
})

it('takes no lights from a room for a zone', () => {
    const draft = aGroup({ kind: 'zone', lightIds: ['2'] })

    expect(roomsLosingLights(draft, null, [study])).toEqual([])
})

it('takes no lights from the room that is edited', () => {
    expect(roomsLosingLights(study, study.id, [study])).toEqual([])
})
