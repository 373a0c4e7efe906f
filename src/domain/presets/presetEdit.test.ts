import { aGroup, aLight, aPreset } from '../../test/builders'
import {
    captureLook,
    chooseGroup,
    chooseLights,
    chosenStates,
    startPresetEdit,
} from './presetEdit'

const SHINING = aLight().state
const STORED = { 1: { on: true, bri: 40 } }

const home = {
    lights: {
        1: aLight({ id: '1' }),
        2: aLight({ id: '2' }),
        3: aLight({ id: '3' }),
        plug: aLight({
            id: 'plug',
            abilities: { dims: false, ct: null, gamut: null },
        }),
        unreachable: aLight({ id: 'unreachable', reachable: false }),
    },
    groups: [
        aGroup({ id: 'study', lightIds: ['1', '2', 'plug'] }),
        aGroup({ id: 'hall', lightIds: ['3', 'plug'] }),
    ],
}
const edit = startPresetEdit(aPreset({ groupId: 'study', states: STORED }))

it('changes nothing when the preset’s own group is picked again', () => {
    expect(chosenStates(chooseGroup(edit, 'study', home))).toEqual(STORED)
})

it('ticks the lights of another group, but not its plug', () => {
    expect(chosenStates(chooseGroup(edit, 'hall', home))).toEqual({
        3: SHINING,
    })
})

it.each(['hall', null])('keeps the look after a visit to %s', (groupId) => {
    const away = chooseGroup(edit, groupId, home)

    expect(chosenStates(chooseGroup(away, 'study', home))).toEqual(STORED)
})

it('keeps the state of a light that is unticked and ticked again', () => {
    const unticked = chooseLights(edit, [], home)

    expect(chosenStates(chooseLights(unticked, ['1'], home))).toEqual(STORED)
})

it('starts an unreachable light as off', () => {
    expect(
        chosenStates(chooseLights(edit, ['unreachable'], home)),
    ).toMatchObject({ unreachable: { on: false } })
})

it('captures only the lights that the bridge can reach', () => {
    const dim = { on: true, bri: 9 }
    const started = startPresetEdit(
        aPreset({ states: { 1: dim, unreachable: dim } }),
    )

    expect(chosenStates(captureLook(started, home))).toEqual({
        1: SHINING,
        unreachable: dim,
    })
})
