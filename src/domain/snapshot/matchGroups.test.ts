import { aGroup } from '../../test/builders'
import type { Group } from '../lights/group'
import { matchGroups } from './matchGroups'

const matchGroup = (group: Group, existing: Group[]) =>
    matchGroups([group], existing).get(group)

const study = aGroup({ kind: 'room', lightIds: ['1', '2'] })
const onBridge = (changes: Partial<Group>) => ({
    ...study,
    id: 'other',
    bridgeGroupId: '9',
    ...changes,
})

it.each<[string, Partial<Group>]>([
    [
        'the very same group, however it has changed',
        { id: study.id, name: 'Den', lightIds: ['5'] },
    ],
    [
        'a group of the same name that shares a light',
        { name: 'STUDY ', lightIds: ['2', '3'] },
    ],
    [
        'a renamed group with its number and lights',
        { name: 'Den', bridgeGroupId: study.bridgeGroupId },
    ],
    ['a copy to whose name the bridge added a number', { name: 'Study 1' }],
])('matches %s', (_, changes) => {
    const group = onBridge(changes)

    expect(matchGroup(study, [group])).toBe(group)
})

it.each<[string, Partial<Group>]>([
    ['a group of the same name with other lights', { lightIds: ['3'] }],
    [
        'a light group of the same name that shares a light',
        { kind: 'group', lightIds: ['2', '3'] },
    ],
    ['an entertainment area of the same name and lights', { kind: 'fixed' }],
    ['another group of the same lights', { name: 'Upstairs' }],
    [
        'another group with its number',
        { name: 'Den', bridgeGroupId: study.bridgeGroupId, lightIds: ['1'] },
    ],
])('does not match %s', (_, changes) => {
    expect(matchGroup(study, [onBridge(changes)])).toBeUndefined()
})

it('prefers the room to a zone of the same name and lights', () => {
    const room = onBridge({})

    expect(matchGroup(study, [onBridge({ kind: 'zone' }), room])).toBe(room)
})

it('does not take any empty room for a group whose lights are all gone', () => {
    const attic = onBridge({
        name: 'Attic',
        bridgeGroupId: study.bridgeGroupId,
        lightIds: [],
    })

    expect(matchGroup({ ...study, lightIds: [] }, [attic])).toBeUndefined()
})

it('never gives two groups the same one', () => {
    const twin = { ...study, id: 'twin', kind: 'group' as const }
    const room = onBridge({})

    expect(matchGroups([twin, study], [room])).toEqual(new Map([[study, room]]))
})
