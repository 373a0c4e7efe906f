import type { Lights, LightState } from '../../domain/light'

/** A list suits the form better than a record: it would read numeric keys as array indices. */
export interface LampEntry {
    id: string
    state: LightState
}

/** The entries of these lamps. One that is new to the preset starts as it shines now. */
export function chooseLamps(
    ids: string[],
    entries: LampEntry[],
    lights: Lights,
): LampEntry[] {
    return ids.flatMap((id) => {
        const state =
            entries.find((entry) => entry.id === id)?.state ?? lights[id]?.state
        return state ? [{ id, state }] : []
    })
}
