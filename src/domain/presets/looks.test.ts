import { aLight } from '../../test/builders'
import { GAMUTS } from '../lights/gamut'
import type { Abilities } from '../lights/light'
import { lookStates, type Look } from './looks'

const white: Look = { id: 'ember', bri: 70, ct: 480, colors: [] }
const colorful: Look = { ...white, colors: ['#ff0000', '#0000ff'] }

function stateOf(look: Look, abilities: Partial<Abilities>) {
    const light = aLight({
        abilities: { dims: true, ct: null, gamut: null, ...abilities },
    })
    return lookStates(look, [light])[light.id]
}

it('leaves a plug out', () => {
    expect(stateOf(white, { dims: false })).toBeUndefined()
})

it('gives a dimmable light only the brightness', () => {
    expect(stateOf(colorful, {})).toEqual({ on: true, bri: 70 })
})

it('gives a white light the nearest white that it has', () => {
    expect(stateOf(colorful, { ct: { min: 153, max: 454 } })).toEqual({
        on: true,
        bri: 70,
        ct: 454,
    })
})

it('mixes a warm white on a light that has only colours', () => {
    expect(stateOf(white, { gamut: GAMUTS.A })?.xy).toEqual([
        expect.closeTo(0.52, 1),
        expect.closeTo(0.41, 1),
    ])
})

it('assigns its colours to the colour lights round-robin', () => {
    const states = lookStates(
        colorful,
        ['1', '2', '3'].map((id) => aLight({ id })),
    )

    expect(states[2]).not.toEqual(states[1])
    expect(states[3]).toEqual(states[1])
})
