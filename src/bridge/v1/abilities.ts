import { enclosesColors, GAMUTS } from '../../domain/lights/gamut'
import {
    USUAL_CT_RANGE,
    WIDEST_CT_RANGE,
    type Abilities,
    type CtRange,
    type Gamut,
} from '../../domain/lights/light'
import { readXy } from './lightState'
import { fieldsOf, listOf, numberOf, textOf, type Fields } from './wire'

const GAMUT_BY_LETTER = new Map<unknown, Gamut>(Object.entries(GAMUTS))

/** What a light can do shows in the fields of its state: the others are absent. */
export function readAbilities(light: Fields): Abilities {
    // Some plugs report a brightness that means nothing.
    if (/^on\/off/i.test(textOf(light.type) ?? ''))
        return { dims: false, ct: null, gamut: null }

    const state = fieldsOf(light.state)
    const control = fieldsOf(fieldsOf(light.capabilities).control)
    const isByIkea = /^ikea/i.test(textOf(light.manufacturername) ?? '')
    return {
        dims: 'bri' in state,
        ct: 'ct' in state ? readCtRange(fieldsOf(control.ct)) : null,
        gamut: 'xy' in state || 'hue' in state ? readGamut(control) : null,
        ...(isByIkea && { fadesOneAtATime: true }),
    }
}

function readCtRange(range: Fields): CtRange {
    const min = readCtLimit(range.min) ?? USUAL_CT_RANGE.min
    const max = readCtLimit(range.max) ?? USUAL_CT_RANGE.max
    return min < max ? { min, max } : USUAL_CT_RANGE
}

function readCtLimit(value: unknown): number | null {
    const ct = numberOf(value) ?? 0
    return ct >= WIDEST_CT_RANGE.min && ct <= WIDEST_CT_RANGE.max ? ct : null
}

function readGamut(control: Fields): Gamut {
    const [red, green, blue] = listOf(control.colorgamut).map(readXy)
    if (red && green && blue && enclosesColors([red, green, blue]))
        return [red, green, blue]
    return GAMUT_BY_LETTER.get(control.colorgamuttype) ?? GAMUTS.C
}
