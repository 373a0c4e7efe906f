import { mapValues, omit, without } from 'es-toolkit'
import type { FakeBridge } from '../../dev/fake-bridge/fakeBridge'
import type { FakeHome } from '../../dev/fake-bridge/wire'

// Each of these lasts until `bridge.clearFaults()`. The home itself does not change.

function editList<List extends 'lights' | 'groups'>(
    bridge: FakeBridge,
    list: List,
    edit: (reply: FakeHome[List]) => object,
) {
    bridge.distort(({ path }, reply) =>
        path.endsWith(`/${list}`) ? edit(reply as FakeHome[List]) : reply,
    )
}

export function hideAll(bridge: FakeBridge, list: 'lights' | 'groups') {
    editList(bridge, list, () => ({}))
}

export function hideLight(bridge: FakeBridge, id: string) {
    editList(bridge, 'lights', (lights) => omit(lights, [id]))
}

export function hideMember(bridge: FakeBridge, id: string) {
    editList(bridge, 'groups', (groups) =>
        mapValues(groups, (group) => ({
            ...group,
            lights: without(group.lights, id),
        })),
    )
}

export function misreportLight(bridge: FakeBridge, id: string, fields: object) {
    editList(bridge, 'lights', (lights) => ({
        ...lights,
        [id]: { ...lights[id], ...fields },
    }))
}

export function zeroUniqueId(bridge: FakeBridge, id: string) {
    misreportLight(bridge, id, { uniqueid: '00:00:00:00:00:00:00:00-0b' })
}
