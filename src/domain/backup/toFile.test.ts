import fc from 'fast-check'
import { someBelongings } from '../../test/backup'
import { anyBelongings } from '../../test/backupArbitraries'
import { aPreset } from '../../test/builders'
import type { Preset } from '../preset'
import type { Belongings } from './belongings'
import { fromFile } from './fromFile'
import { parseBackup } from './parse'
import { toFile } from './toFile'

const roundTrip = (belongings: Belongings) =>
    fromFile(parseBackup(JSON.stringify(toFile(belongings, 0))))

const presetAfterRoundTrip = (changes: Partial<Preset>) =>
    roundTrip(someBelongings({ presets: [aPreset(changes)] })).belongings
        .library.presets[0]

it('loses nothing between export and import', () => {
    fc.assert(
        fc.property(anyBelongings, (belongings) => {
            expect(roundTrip(belongings)).toEqual({
                belongings,
                danglingCount: 0,
            })
        }),
        { seed: 1, numRuns: 150 },
    )
})

it.each(['💡', 'ü', '\u0958'])('keeps a name of 32 times %s', (letter) => {
    const name = letter.repeat(32)

    expect(presetAfterRoundTrip({ name })?.name).toBe(name)
})

it('keeps a preset that has lost all its lamps', () => {
    expect(presetAfterRoundTrip({ states: {} })).toEqual(
        aPreset({ states: {} }),
    )
})

it('writes odd readings of lamps as the nearest values that import', () => {
    const states = {
        1: { on: true, bri: 0, ct: 65535 },
        2: { on: true, bri: 255, ct: 50 },
        3: { on: true, bri: 99.6, hue: 100.4, sat: 255 },
    }

    expect(presetAfterRoundTrip({ states })?.states).toEqual({
        1: { on: true, bri: 1, ct: 500 },
        2: { on: true, bri: 254, ct: 153 },
        3: { on: true, bri: 100, hue: 100, sat: 254 },
    })
})
