import { aLight } from '../../test/builders'
import { GAMUTS } from './gamut'
import { combinedAbilities, combinedState, isSwitchedOn } from './lightSet'

const dark = aLight({ state: { on: false, bri: 10 } })
const unpowered = aLight({ reachable: false })
const white = (min: number, max: number) =>
    aLight({ abilities: { dims: true, ct: { min, max }, gamut: null } })

it('does not count an unreachable light as lit', () => {
    expect(isSwitchedOn([unpowered, dark])).toBe(false)
})

it('lets the switch of an unreachable light show what it was told', () => {
    expect(isSwitchedOn([unpowered])).toBe(true)
})

it('shows the mean brightness of the lights that are lit', () => {
    const lit = [100, 200].map((bri) => aLight({ state: { on: true, bri } }))

    expect(combinedState([dark, unpowered, ...lit]).bri).toBe(150)
})

it('shows the colour of a colour light rather than of a white one', () => {
    const blue = aLight({ state: { on: true, bri: 9, xy: [0.16, 0.06] } })

    expect(combinedState([white(153, 454), blue]).xy).toEqual([0.16, 0.06])
})

it('offers every white that one of the lights has', () => {
    expect(combinedAbilities([white(153, 370), white(250, 454)]).ct).toEqual({
        min: 153,
        max: 454,
    })
})

it('keeps the gamut that all the colour lights share', () => {
    const old = aLight({ abilities: { dims: true, ct: null, gamut: GAMUTS.B } })

    expect(combinedAbilities([old, old, white(153, 454)]).gamut).toEqual(
        GAMUTS.B,
    )
})
