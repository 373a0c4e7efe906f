import { keyBy } from 'es-toolkit'
import { aGroup, aLight, aPreset } from '../../test/builders'
import type { Light } from '../lights/light'
import { presetChanges, showsStates } from './preset'

const lit = { on: true, bri: 200 }
const preset = aPreset({ states: { 1: lit, 2: lit } })

function homeWith(...lights: Light[]) {
    return { lights: keyBy(lights, ({ id }) => id), groups: [aGroup()] }
}

it('leaves out a light that the bridge no longer has', () => {
    expect(presetChanges(preset, homeWith(aLight()))).toEqual({ 1: lit })
})

it('leaves out a light that has left the preset’s group', () => {
    const home = homeWith(aLight(), aLight({ id: '2' }))

    expect(presetChanges({ ...preset, groupId: 'group' }, home)).toEqual({
        1: lit,
    })
})

it('sends a light that is to be off nothing but off', () => {
    const dark = aPreset({ states: { 1: { on: false, bri: 127, ct: 300 } } })

    expect(presetChanges(dark, homeWith(aLight()))).toEqual({
        1: { on: false },
    })
})

it('counts as applied where a light rounded its brightness', () => {
    const home = homeWith(aLight({ state: { on: true, bri: 199 } }))

    expect(showsStates(preset.states, home)).toBe(true)
})

it('does not count as applied while one light differs', () => {
    const home = homeWith(aLight({ state: lit }), aLight({ id: '2' }))

    expect(showsStates(preset.states, home)).toBe(false)
})

it('counts as applied whatever an unreachable light reports', () => {
    const home = homeWith(
        aLight({ state: lit }),
        aLight({ id: '2', reachable: false }),
    )

    expect(showsStates(preset.states, home)).toBe(true)
})

it('does not count as applied with no light left', () => {
    expect(showsStates(preset.states, homeWith())).toBe(false)
})
