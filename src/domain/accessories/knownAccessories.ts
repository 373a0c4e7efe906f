import { isSubset, sortBy, unionBy } from 'es-toolkit'
import { CONFIRM_ABSENCE_MS } from '../lights/absence'
import type { Accessory } from './accessory'

export interface KnownAccessory extends Accessory {
    /** Since when the bridge has not listed all its sensors. */
    absentSince: number | null
}

/** A reading can be incomplete, so an accessory stays as it was until its absence is confirmed. */
export function recogniseAccessories(
    known: KnownAccessory[],
    listed: Accessory[],
    now: number,
): KnownAccessory[] {
    const isListedWhole = ({ id, sensorIds }: Accessory): boolean =>
        listed.some(
            (each) =>
                each.id === id &&
                isSubset(Object.keys(each.sensorIds), Object.keys(sensorIds)),
        )
    const absent = known
        .filter((each) => !isListedWhole(each))
        .map((each) => ({ ...each, absentSince: each.absentSince ?? now }))
        .filter(({ absentSince }) => now - absentSince < CONFIRM_ABSENCE_MS)
    const present = listed.map((each): KnownAccessory => ({
        ...each,
        absentSince: null,
    }))
    return sortBy(
        unionBy(absent, present, ({ id }) => id),
        ['id'],
    )
}
