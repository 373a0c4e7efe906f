import { colord } from 'colord'
import { mean } from 'es-toolkit'
import type { LightState } from '../../domain/lights/light'
import { tileColors } from './tileColors'

const brightnessOf = (bri: number) =>
    mean(
        tileColors([{ on: true, bri, ct: 400 }]).map((color) =>
            colord(color).brightness(),
        ),
    )

it('has no colour while every light is off', () => {
    expect(tileColors([{ on: false, bri: 254, ct: 400 }])).toEqual([])
})

it('is darker for a dimmer light', () => {
    expect(brightnessOf(30)).toBeLessThan(brightnessOf(130))
    expect(brightnessOf(130)).toBeLessThan(brightnessOf(254))
})

it('takes no colour from a plug beside a colour light', () => {
    const blue: LightState = { on: true, bri: 200, xy: [0.15, 0.08] }

    expect(tileColors([{ on: true }, blue])).toEqual(tileColors([blue]))
})
