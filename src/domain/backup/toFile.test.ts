import fc from 'fast-check'
import { aSnapshot } from '../../test/backup'
import { anySnapshot } from '../../test/backupArbitraries'
import { aPreset } from '../../test/builders'
import type { Preset } from '../presets/preset'
import type { Snapshot } from '../snapshot/snapshot'
import { fromFile } from './fromFile'
import { parseBackup } from './parse'
import { toFile } from './toFile'

const roundTrip = (snapshot: Snapshot) =>
    fromFile(parseBackup(JSON.stringify(toFile(snapshot, 0))))

const presetAfterRoundTrip = (changes: Partial<Preset>) =>
    roundTrip(aSnapshot({ presets: [aPreset(changes)] })).snapshot.userData
        .presets[0]

it('loses nothing between export and import', () => {
    fc.assert(
        fc.property(anySnapshot, (snapshot) => {
            expect(roundTrip(snapshot)).toEqual({
                snapshot,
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

it('keeps a preset that has lost all its lights', () => {
    expect(presetAfterRoundTrip({ states: {} })).toEqual(
        aPreset({ states: {} }),
    )
})

it('clamps out-of-range light states, so that the file imports', () => {
    const states = {
        1: { on: true, bri: 0, ct: 65535 },
        2: { on: true, bri: 255, ct: 10 },
        3: { on: true, bri: 99.6, hue: 100.4, sat: 255 },
    }

    expect(presetAfterRoundTrip({ states })?.states).toEqual({
        1: { on: true, bri: 1, ct: 1000 },
        2: { on: true, bri: 254, ct: 50 },
        3: { on: true, bri: 100, hue: 100, sat: 254 },
    })
})
