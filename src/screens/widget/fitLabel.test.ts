import { fitLabel } from './fitLabel'

const USUAL = { fontSize: 12, maxLines: 2 }

it('lets short words wrap at the usual size', () => {
    expect(fitLabel('Living room', 50, USUAL)).toEqual(USUAL)
})

it('shrinks a word that is a little too long', () => {
    expect(fitLabel('Wohnzimmer links', 66, USUAL)).toEqual({
        fontSize: 10,
        maxLines: 2,
    })
})

it('cuts a word off instead of breaking it, where no readable size fits', () => {
    expect(fitLabel('Wohnzimmerbeleuchtung', 66, USUAL).maxLines).toBe(1)
})
