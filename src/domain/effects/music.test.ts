import { range } from 'es-toolkit'
import { aLight } from '../../test/builders'
import { lightsPerBeat, musicFrame } from './music'

const RED_AND_BLUE = ['#ff0000', '#0000ff']
const beat = { strength: 1, sinceLastMs: 500 }

it('a beat sets a brightness by its strength, with no transition', () => {
    const frame = musicFrame(
        aLight(),
        RED_AND_BLUE,
        { ...beat, strength: 0.5 },
        0,
    )

    expect(frame).toMatchObject({ on: true, bri: 127, transitionMs: 0 })
})

it('a light goes round the palette', () => {
    const isRed = range(4).map((round) => {
        const [x = 0] = musicFrame(aLight(), RED_AND_BLUE, beat, round).xy ?? []
        return x > 0.6
    })

    expect(isRed).toEqual([true, false, true, false])
})

it('a light without colour pulses under an even beat', () => {
    const light = aLight({ abilities: { dims: true, ct: null, gamut: null } })

    const levels = range(4).map(
        (round) => musicFrame(light, RED_AND_BLUE, beat, round).bri,
    )

    expect(levels).toEqual([254, 76, 254, 76])
})

it.each([
    [250, 2],
    [430, 3],
    [500, 4],
    [Infinity, 4],
])(
    'a beat %p ms after the last changes %i of many lights',
    (sinceLastMs, count) => {
        expect(lightsPerBeat({ ...beat, sinceLastMs }, 40)).toBe(count)
    },
)
